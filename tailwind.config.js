const defaultTheme = require('tailwindcss/defaultTheme');
const tokens = require('./src/constants/tokens');

function mapEntries(object, mapEntry) {
  return Object.fromEntries(Object.entries(object).map(mapEntry));
}

// Only scalable text uses rem. The preview emulates the system text size by
// changing the root font size, which must leave every other length unchanged.
module.exports = {
  content: ['./App.jsx', './src/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(tokens.PALETTES.light, ([key]) => [
        tokens.getTokenName(key),
        `var(--${tokens.getTokenName(key)})`,
      ]),
    },
    spacing: mapEntries(defaultTheme.spacing, ([key, length]) => [
      key,
      length.endsWith('rem') ? `${parseFloat(length) * 16}px` : length,
    ]),
    fontSize: {
      ...mapEntries(tokens.SCALABLE_TEXT_SIZES, ([key, sizes]) => [
        key,
        sizes.map(size => `${size / 16}rem`),
      ]),
      ...mapEntries(tokens.FIXED_TEXT_SIZES, ([key, sizes]) => [
        key,
        sizes.map(size => `${size}px`),
      ]),
    },
    extend: {
      fontFamily: mapEntries(tokens.FONT_FAMILIES, ([weight, family]) => [
        `sans-${weight}`,
        [family],
      ]),
      borderRadius: mapEntries(tokens.RADII, ([key, radius]) => [
        key,
        `${radius}px`,
      ]),
    },
  },
};
