const { COLORS, FONT_FAMILIES, RADII } = require('./src/theme/tokens');

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );
}

module.exports = {
  content: ['./src/**/*.js'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is its own font family, so `font-bold` must not also set a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(COLORS.light, (_, name) => `var(--${name})`),
    },
    extend: {
      fontFamily: FONT_FAMILIES,
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
    },
  },
};
