import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorScheme, palettes } from '@/constants/colors';
import { SchemeContext, useScheme } from '@/hooks/use-theme';

const variables = { light: vars(palettes.light), dark: vars(palettes.dark) };

interface Props {
  /** Defaults to the surrounding scheme, which a modal needs set again because the browser draws it elsewhere. */
  scheme?: ColorScheme;
  className?: string;
  children: ReactNode;
}

export function ThemeScope({ scheme, className = 'flex-1', children }: Props): ReactNode {
  const inherited = useScheme();
  return (
    <SchemeContext value={scheme ?? inherited}>
      <View className={className} style={variables[scheme ?? inherited]}>
        {children}
      </View>
    </SchemeContext>
  );
}
