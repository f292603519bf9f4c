import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import type { ReadingForm } from '@/hooks/use-reading-form';
import { glucoseScales, OFF_SCALE } from '@/src/domain/units';

import { BandBadge } from './BandBadge';

const WORDS: string[] = [OFF_SCALE.low.word, OFF_SCALE.high.word];

interface Props {
  form: ReadingForm;
  onSubmit(): void;
  ref?: Ref<TextInput>;
}

/** The number, or the meter's HI or LO, which is offered whenever the number is refused. */
export function GlucoseField({ form, onSubmit, ref }: Props): ReactNode {
  const { t } = useTranslation();
  const { values, errors, profile, band } = form;
  return (
    <View className="gap-2">
      {/* The pad has a decimal key in mg/dL too: without one, a mmol/L meter's 5.6 would go in as 56. */}
      <TextField
        ref={ref}
        large
        autoFocus={!form.reading}
        inputMode="decimal"
        autoComplete="off"
        selectTextOnFocus={WORDS.includes(values.glucose)}
        label={t('readings.editor.glucose', { unit: glucoseScales[profile.glucoseUnit].symbol })}
        value={values.glucose}
        error={errors.glucose}
        onChangeText={(text) => form.set('glucose', text)}
        onSubmitEditing={onSubmit}
        accessory={
          <View aria-live="polite" className="min-w-24 items-center">
            {band && <BandBadge band={band} />}
          </View>
        }
      />
      {errors.glucose !== undefined && (
        <View className="flex-row flex-wrap gap-2">
          {WORDS.map((word) => (
            <Button
              key={word}
              grow
              kind="secondary"
              label={t('readings.entry.offScale', { word })}
              onPress={() => form.set('glucose', word)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
