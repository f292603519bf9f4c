import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTextScale } from '@/hooks/ui/use-text-scale';

const FIELD_WIDTH = 140;

/** Fields side by side, stacked when large text needs the room. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const cell = { flexBasis: FIELD_WIDTH * useTextScale(), flexGrow: 1, flexShrink: 1 };
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </View>
  );
}
