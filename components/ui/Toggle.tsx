import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { SwitchKnob } from './SwitchKnob';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  /** Shows only the switch, where a row beside it says what it is for. */
  bare?: boolean;
  disabled?: boolean;
}

export function Toggle({ label, hint, isOn, onChange, bare, disabled }: Props): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      className={`min-h-11 flex-row items-center gap-3 active:opacity-70 ${disabled ? 'opacity-40' : ''}`}
    >
      {!bare && (
        <View className="flex-1">
          <Text variant="strong">{label}</Text>
          {hint !== undefined && (
            <Text variant="small" tone="muted">
              {hint}
            </Text>
          )}
        </View>
      )}
      <SwitchKnob isOn={isOn} />
    </Pressable>
  );
}
