/** Font size and line height in pixels, at the system's default text size. */
export const textSizes = {
  xs: { size: 13, line: 18 },
  sm: { size: 14, line: 20 },
  base: { size: 16, line: 23 },
  lg: { size: 19, line: 25 },
  xl: { size: 26, line: 32 },
  '2xl': { size: 40, line: 48 },
};
