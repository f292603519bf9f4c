import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeScope } from '@/components/ui/ThemeScope';

import { GestureRoot } from './GestureRoot';

export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureRoot>
      {/* The header is dark in the light scheme and light in the dark one. */}
      <StatusBar style={scheme === 'dark' ? 'dark' : 'light'} />
      <ThemeScope scheme={scheme} className="flex-1 bg-page">
        {children}
      </ThemeScope>
    </GestureRoot>
  );
}
