import type { Config } from 'tailwindcss';

import { palettes } from './constants/colors';
import { textSizes } from './constants/typography';

const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 11, 12, 14, 16, 20, 24, 28, 32, 36, 40, 48, 64];
// Each of these puts its variables on every element in a browser, used or not, which slows styling.
const COSTLY_PLUGINS =
  'backdropFilter borderSpacing boxShadow contain filter fontVariantNumeric gradientColorStops ringWidth scrollSnapType touchAction transform';
const rem = (pixels: number): string => `${pixels / 16}rem`;

export default {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: Object.fromEntries(COSTLY_PLUGINS.split(' ').map((name) => [name, false])),
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palettes.light).map((token) => [token, `var(--${token})`])),
    },
    // Text is in rem and spacing in px, so a browser's font setting acts like a phone's text size setting.
    fontSize: Object.fromEntries(
      Object.entries(textSizes).map(([name, { size, line }]) => [name, [rem(size), rem(line)]]),
    ),
    spacing: { px: '1px', ...Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])) },
    borderRadius: { none: '0px', sm: '4px', md: '8px', xl: '12px', '2xl': '16px', full: '9999px' },
    extend: { maxWidth: { dialog: '440px', form: '680px', wide: '1200px' } },
  },
} satisfies Config;
