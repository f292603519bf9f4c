import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui/Choices';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FieldRow } from '@/components/ui/FieldRow';
import { TextField } from '@/components/ui/TextField';
import type { ReadingForm } from '@/hooks/use-reading-form';
import { PERIODS } from '@/src/domain/periods';
import { weightScales } from '@/src/domain/units';
import { MAX_NOTE_LENGTH } from '@/src/validators/records';

import { PillPicker } from './PillPicker';

/** Everything about a reading but its value. */
export function ReadingFields({ form, underDate }: { form: ReadingForm; underDate?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { values, errors, profile } = form;
  return (
    <>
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
      {underDate}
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
