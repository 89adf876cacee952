import { Text } from 'react-native';

const VARIANT_CLASSES = {
  title: 'font-sans-bold text-title',
  subtitle: 'font-sans-bold text-subtitle',
  heading: 'font-sans-bold text-heading',
  body: 'font-sans-regular text-body',
  bodyMedium: 'font-sans-medium text-body',
  bodyBold: 'font-sans-semibold text-body',
  label: 'font-sans-semibold text-label',
  secondary: 'font-sans-regular text-label',
  caption: 'font-sans-regular text-caption',
  captionBold: 'font-sans-semibold text-caption',
};

// For text inside a shape of fixed size: a ring, a day cell, a tab. It does not scale,
// because Android applies `maxFontSizeMultiplier` to the font size but not to the line height.
const FIXED_VARIANT_CLASSES = {
  timer: 'font-sans-medium text-timer',
  display: 'font-sans-bold text-display',
  navigationTitle: 'font-sans-bold text-navigation',
  figure: 'font-sans-bold text-figure',
  cell: 'font-sans-semibold text-cell',
  cellRegular: 'font-sans-regular text-cell',
  tab: 'font-sans-semibold text-tab',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  foregroundMuted: 'text-foreground-muted',
  onToast: 'text-on-toast',
  accent: 'text-accent',
  onAccent: 'text-on-accent',
  amber: 'text-amber',
  violet: 'text-violet',
  teal: 'text-teal',
  indigo: 'text-indigo',
  brown: 'text-brown',
};

const AppText = ({
  variant = 'body',
  color = 'foreground',
  className = '',
  ...textProps
}) => (
  <Text
    allowFontScaling={variant in VARIANT_CLASSES}
    maxFontSizeMultiplier={2}
    className={`${VARIANT_CLASSES[variant] ?? FIXED_VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
    {...textProps}
  />
);

export default AppText;
