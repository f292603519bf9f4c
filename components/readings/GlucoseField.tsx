import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { memoControl } from '@/components/ui/memo-control';
import { TextField } from '@/components/ui/TextField';
import type { Band } from '@/src/domain/readings/bands';
import { glucoseScales, type GlucoseUnit, OFF_SCALE, otherGlucoseUnit } from '@/src/domain/readings/units';

import { BandBadge } from './BandBadge';

const WORDS: string[] = [OFF_SCALE.low.word, OFF_SCALE.high.word];

interface Props {
  value: string;
  unit: GlucoseUnit;
  band: Band | null;
  error?: string;
  onChange(value: string): void;
  onSubmit(): void;
  /** Given when the refused number looks like the other unit's. */
  onSwitchUnit?(): void;
  ref?: Ref<TextInput>;
}

/** The number, or the meter's HI or LO, which is offered whenever the number is refused. */
export const GlucoseField = memoControl(function GlucoseField({
  value,
  unit,
  band,
  error,
  onChange,
  onSubmit,
  onSwitchUnit,
  ref,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      {/* The pad has a decimal key in mg/dL too: without one, a mmol/L meter's 5.6 would go in as 56. */}
      <TextField
        ref={ref}
        large
        inputMode="decimal"
        autoComplete="off"
        selectTextOnFocus={WORDS.includes(value)}
        label={t('readings.editor.glucose', { unit: glucoseScales[unit].symbol })}
        value={value}
        error={error}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        // The next number of a paper log may be typed before the save ends.
        blurOnSubmit={false}
        accessory={
          <View aria-live="polite" className="min-w-24 items-center">
            {band && <BandBadge band={band} />}
          </View>
        }
      />
      {onSwitchUnit && (
        <Button
          kind="secondary"
          label={t('readings.entry.switchUnit', { unit: glucoseScales[otherGlucoseUnit(unit)].symbol })}
          onPress={onSwitchUnit}
        />
      )}
      {error !== undefined && (
        <View className="flex-row flex-wrap gap-2">
          {WORDS.map((word) => (
            <Button
              key={word}
              grow
              kind="secondary"
              label={t('readings.entry.offScale', { word })}
              onPress={() => onChange(word)}
            />
          ))}
        </View>
      )}
    </View>
  );
});
