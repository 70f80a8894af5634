const { FONT_FAMILIES, PALETTES, RADII, TEXT_VARIANTS } = require('./constants/theme');

const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]));

// On a phone both units are points. In a browser, only rem follows the text size setting.
function getFontSize({ size, lineHeight, maxScale }) {
  const formatLength = (points) => (maxScale ? `${points}px` : `${points / 16}rem`);
  return [formatLength(size), formatLength(lineHeight)];
}

const SPACING_STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 16, 20, 24, 28, 32, 40, 48,
];

module.exports = {
  content: { relative: true, files: ['./{app,components,context,features}/**/*.{js,jsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Android ignores fontWeight for a font loaded at run time, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(PALETTES.light, (_, name) => `var(--color-${name})`),
    },
    spacing: Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
    fontFamily: FONT_FAMILIES,
    fontSize: mapValues(TEXT_VARIANTS, getFontSize),
    extend: { borderRadius: mapValues(RADII, (radius) => `${radius}px`) },
  },
};
