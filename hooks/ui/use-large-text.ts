import { useTextScale } from './use-text-scale';

const LARGE_TEXT = 1.3;

export const useIsTextLarge = (): boolean => useTextScale() >= LARGE_TEXT;
