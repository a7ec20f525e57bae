const { PALETTES } = require('./src/constants/palettes');

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
);

module.exports = {
  darkMode: 'class',
  content: ['./src/**/*.{ts,tsx}', './dev/services/**/*.tsx'],
  presets: [require('nativewind/preset')],
  theme: {
    // Android resolves a loaded font by family name only, so each weight is a family.
    fontFamily: {
      inter: ['Inter_400Regular'],
      'inter-semibold': ['Inter_600SemiBold'],
      'inter-bold': ['Inter_700Bold'],
    },
    fontSize: {
      xs: ['11px', '14px'],
      sm: ['13px', '18px'],
      base: ['15px', '20px'],
      lg: ['16px', '22px'],
      xl: ['18px', '24px'],
      '2xl': ['21px', '27px'],
      '3xl': ['26px', '32px'],
      '4xl': ['34px', '40px'],
    },
    extend: { colors, borderRadius: { control: '16px', card: '18px', hero: '24px' } },
  },
};
