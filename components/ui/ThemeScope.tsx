import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorScheme, palettes } from '@/constants/colors';
import { SchemeContext } from '@/hooks/ui/use-theme';

const variables = { light: vars(palettes.light), dark: vars(palettes.dark) };

interface Props {
  scheme: ColorScheme;
  className?: string;
  children: ReactNode;
}

export function ThemeScope({ scheme, className = 'flex-1', children }: Props): ReactNode {
  return (
    <SchemeContext value={scheme}>
      <View className={className} style={variables[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}
