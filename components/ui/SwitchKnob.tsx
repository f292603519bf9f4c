import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { usePalette } from '@/hooks/ui/use-theme';

/** Only the picture of a switch: `Toggle` takes the presses. */
export function SwitchKnob({ isOn }: { isOn: boolean }): ReactNode {
  const { primary, outline } = usePalette();
  return (
    <View aria-hidden pointerEvents="none">
      <Switch value={isOn} trackColor={{ true: primary, false: outline }} thumbColor="white" />
    </View>
  );
}
