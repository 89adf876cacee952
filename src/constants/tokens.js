// The single definition of the design tokens. Tailwind, SVG and navigation read it.

export const PALETTES = {
  light: {
    background: '#FAF7F2',
    surface: '#FFFFFF',
    surfaceAlt: '#F1EEE8',
    outline: '#E7E3DB',
    controlOutline: '#868E99',
    foreground: '#111827',
    foregroundMuted: '#5B6472',
    accent: '#2F6F3F',
    accentTint: '#E7F5EC',
    accentSoft: '#A9D3B4',
    onAccent: '#FFFFFF',
    amber: '#855C12',
    amberTint: '#FBF1DC',
    violet: '#6650A4',
    violetTint: '#EFEBFA',
    teal: '#1F6B74',
    tealTint: '#E1F2F3',
    indigo: '#3F569B',
    indigoTint: '#E7ECFA',
    brown: '#77573A',
    brownTint: '#F4ECE1',
    toast: '#111827',
    onToast: '#FFFFFF',
    scrim: '#11182773',
  },
  dark: {
    background: '#0F172A',
    surface: '#1E293B',
    surfaceAlt: '#273549',
    outline: '#334155',
    controlOutline: '#7C8BA1',
    foreground: '#F1F5F9',
    foregroundMuted: '#A3B1C4',
    accent: '#6FCF85',
    accentTint: '#1D3A31',
    accentSoft: '#3F7C55',
    onAccent: '#0C2313',
    amber: '#E5BE73',
    amberTint: '#3A3528',
    violet: '#BDAEF0',
    violetTint: '#322F55',
    teal: '#7FCFD6',
    tealTint: '#1B3B47',
    indigo: '#A3B7F2',
    indigoTint: '#26345C',
    brown: '#D8B999',
    brownTint: '#383333',
    toast: '#3B4A61',
    onToast: '#F1F5F9',
    scrim: '#020617A6',
  },
};

export const SHADOWS = {
  light: {
    card: { boxShadow: '0 2px 10px rgba(60, 50, 30, 0.06)' },
    selection: { boxShadow: '0 1px 4px rgba(60, 50, 30, 0.12)' },
    floating: { boxShadow: '0 8px 24px rgba(60, 50, 30, 0.16)' },
  },
  dark: {
    card: {},
    selection: { boxShadow: `0 0 0 1px ${PALETTES.dark.accentSoft}` },
    floating: { boxShadow: `0 0 0 1px ${PALETTES.dark.outline}` },
  },
};

/** One family per weight: Android ignores `fontWeight` on asset fonts. */
export const FONT_FAMILIES = {
  regular: 'RedditSans-Regular',
  medium: 'RedditSans-Medium',
  semibold: 'RedditSans-SemiBold',
  bold: 'RedditSans-Bold',
};

/** `[fontSize, lineHeight]` of text that follows the system text size. */
export const SCALABLE_TEXT_SIZES = {
  title: [28, 34],
  subtitle: [22, 28],
  heading: [18, 24],
  body: [16, 22],
  label: [14, 20],
  caption: [13, 18],
};

/** `[fontSize, lineHeight]` of text inside shapes that cannot grow. */
export const FIXED_TEXT_SIZES = {
  timer: [72, 94],
  display: [56, 73],
  navigation: [18, 24],
  figure: [16, 22],
  cell: [13, 18],
  tab: [11, 13],
};

export const RADII = { field: 16, card: 20, sheet: 28 };

export const TRANSITION_DURATION_MS = 200;

/** Converts a palette key to its Tailwind and CSS name: `surfaceAlt` gives `surface-alt`. */
export function getTokenName(paletteKey) {
  return paletteKey.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
}
