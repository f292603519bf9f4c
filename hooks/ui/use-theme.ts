import { createContext, useContext } from 'react';

import { type ColorScheme, type Palette, palettes } from '@/constants/colors';

export const SchemeContext = createContext<ColorScheme>('light');

export const useScheme = (): ColorScheme => useContext(SchemeContext);

/** Colours as values, for what cannot take a class name: icons, charts and native controls. */
export const usePalette = (): Palette => palettes[useScheme()];
