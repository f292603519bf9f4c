import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/Choices';
import { memoControl } from '@/components/ui/memo-control';
import { TextField } from '@/components/ui/TextField';
import type { ReadingForm } from '@/hooks/readings/use-reading-form';
import { useFormat } from '@/hooks/ui/use-format';
import { PERIODS } from '@/src/domain/readings/periods';
import { weightScales } from '@/src/domain/readings/units';
import { minuteToText } from '@/src/domain/time/wall-clock';
import { MAX_NOTE_LENGTH } from '@/src/validators/records';

import { MomentFields } from './MomentFields';
import { PillPicker } from './PillPicker';

interface Props
  extends Omit<ReadingForm['values'], 'glucose'>, Pick<ReadingForm, 'errors' | 'profile' | 'reading' | 'otherMinute'> {
  onChange: ReadingForm['set'];
}

/** Everything about a reading but its value, so that typing the value draws none of it again. */
export const ReadingFields = memoControl(function ReadingFields({
  errors,
  profile,
  reading,
  onChange,
  otherMinute,
  ...values
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <ChoiceField
        paired
        label={t('readings.editor.period')}
        options={PERIODS.map((value) => ({ value, label: t(`readings.period.${value}`) }))}
        value={values.period}
        onChange={(period) => onChange('period', period)}
      />
      {otherMinute !== undefined && (
        <Button
          kind="secondary"
          label={t('readings.entry.useTime', { time: format.time(otherMinute) })}
          onPress={() => onChange('time', minuteToText(otherMinute))}
        />
      )}
      <MomentFields values={values} errors={errors} onChange={onChange} />
      <PillPicker
        profileId={profile.id}
        reading={reading}
        values={values}
        onChange={(pillIds, ticks) => {
          onChange('pillIds', pillIds);
          onChange('ticks', ticks);
        }}
      />
      <TextField
        inputMode="decimal"
        label={t('readings.editor.weight', { unit: weightScales[profile.weightSystem].symbol })}
        value={values.weight}
        error={errors.weight}
        onChangeText={(text) => onChange('weight', text)}
      />
      <TextField
        multiline
        label={t('readings.editor.note')}
        hint={t('readings.editor.noteLength', { length: values.note.length, max: MAX_NOTE_LENGTH })}
        value={values.note}
        error={errors.note}
        onChangeText={(text) => onChange('note', text)}
      />
    </>
  );
});
