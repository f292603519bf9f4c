import type { ReactNode } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';

import { useTextScale } from '@/hooks/ui/use-text-scale';

const TWO_PANES_WIDTH = 720;

export const useHasSidePane = (): boolean => useWindowDimensions().width / useTextScale() >= TWO_PANES_WIDTH;

/** A list, with `side` next to it when there is one. */
export function SidePane({ side, children }: { side: ReactNode; children: ReactNode }): ReactNode {
  return (
    <View className="flex-1 flex-row">
      {side && (
        <View className="w-5/12">
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={Platform.OS === 'web' ? 0 : undefined}>
            {side}
          </ScrollView>
        </View>
      )}
      <View className="flex-1">{children}</View>
    </View>
  );
}
