import type { ReactNode } from 'react';
import { View } from 'react-native';

export interface StowableProps {
  isStowed: boolean;
  children: ReactNode;
}

/** Keeps its children mounted while they take no room, touch or focus. */
export function Stowable({ isStowed, children }: StowableProps): ReactNode {
  return (
    <View collapsable={false} style={{ flexShrink: 1, display: isStowed ? 'none' : 'flex' }}>
      {children}
    </View>
  );
}
