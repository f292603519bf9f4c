import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceField } from '@/components/ui/Choices';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FieldRow } from '@/components/ui/FieldRow';
import { TextField } from '@/components/ui/TextField';
import type { ReadingForm } from '@/hooks/use-reading-form';
import { PERIODS } from '@/src/domain/periods';
import { glucoseScales, weightScales } from '@/src/domain/units';
import { t } from '@/src/i18n';
import { MAX_NOTE_LENGTH } from '@/src/validators/records';

import { BandBadge } from './BandBadge';
import { PillPicker } from './PillPicker';

interface Props {
  form: ReadingForm;
  isNew: boolean;
  onSubmit(): void;
}

export function ReadingFields({ form, isNew, onSubmit }: Props): ReactNode {
  const { values, errors, profile, band } = form;
  return (
    <>
      {/* The pad has a decimal key in mg/dL too: without one, a mmol/L meter's 5.6 would go in as 56. */}
      <TextField
        large
        autoFocus={isNew}
        inputMode="decimal"
        autoComplete="off"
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
      <ChoiceField
        paired
        label={t('readings.editor.period')}
        options={PERIODS.map((value) => ({ value, label: t(`readings.period.${value}`) }))}
        value={values.period}
        onChange={(period) => form.set('period', period)}
      />
      <FieldRow>
        {(['date', 'time'] as const).map((mode) => (
          <DateTimeField
            key={mode}
            mode={mode}
            label={t(`common.${mode}`)}
            value={values[mode]}
            error={errors[mode]}
            onChange={(value) => form.set(mode, value)}
          />
        ))}
      </FieldRow>
      <PillPicker form={form} />
      <TextField
        inputMode="decimal"
        label={t('readings.editor.weight', { unit: weightScales[profile.weightSystem].symbol })}
        value={values.weight}
        error={errors.weight}
        onChangeText={(text) => form.set('weight', text)}
      />
      <TextField
        multiline
        label={t('readings.editor.note')}
        hint={t('readings.editor.noteLength', { length: values.note.length, max: MAX_NOTE_LENGTH })}
        value={values.note}
        error={errors.note}
        onChangeText={(text) => form.set('note', text)}
      />
    </>
  );
}
