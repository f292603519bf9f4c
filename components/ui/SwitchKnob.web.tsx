import type { ReactNode } from 'react';
import { View } from 'react-native';

// The browser's Switch is a focusable input, which may not sit inside another control.
export function SwitchKnob({ isOn }: { isOn: boolean }): ReactNode {
  return (
    <View
      className={`h-7 w-12 justify-center rounded-full px-1 ${isOn ? 'items-end bg-primary' : 'items-start bg-outline'}`}
    >
      <View className="h-5 w-5 rounded-full bg-card" />
    </View>
  );
}
