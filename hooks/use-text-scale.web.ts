import { useMemo } from 'react';

const STANDARD_FONT_PX = 16;

export const useTextScale = (): number =>
  useMemo(() => parseFloat(getComputedStyle(document.documentElement).fontSize) / STANDARD_FONT_PX, []);
