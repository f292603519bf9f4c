import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField, MultiChoiceField } from '@/components/ui/Choices';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import type { Form } from '@/hooks/forms/use-form';
import { useWeekdays } from '@/hooks/reminders/use-reminders';
import { useToday } from '@/hooks/ui/use-clock';
import { dayToText } from '@/src/domain/time/wall-clock';
import {
  firstDateShown,
  hasPassed,
  isInterval,
  type RecurrenceValues,
  type Repeat,
} from '@/src/validators/reminders/recurrence-form';

const USUAL_COURSE_DAYS = 7;

interface Props {
  form: Pick<Form<RecurrenceValues>, 'values' | 'errors' | 'set'>;
  repeats: readonly Repeat[];
}

/** The days on which a pill or a reminder is due. */
export function RecurrenceFields({ form, repeats }: Props): ReactNode {
  const { t } = useTranslation();
  const weekdays = useWeekdays();
  const today = useToday();
  const { values, errors } = form;
  const { repeat, lastDate } = values;
  const firstDate = firstDateShown(values, today);
  const dateField = (field: 'firstDate' | 'lastDate', value: string | null): ReactNode =>
    value !== null && (
      <DateTimeField
        mode="date"
        label={t(`reminders.${field}`)}
        value={value}
        error={errors[field]}
        onChange={(date) => form.set(field, date)}
      />
    );
  return (
    <>
      <ChoiceField
        paired
        label={t('reminders.repeat.label')}
        options={repeats.map((value) => ({ value, label: t(`reminders.repeat.${value}`) }))}
        value={repeat}
        onChange={(chosen) => form.set('repeat', chosen)}
      />
      {repeat === 'weekdays' && (
        <MultiChoiceField
          label={t('reminders.days')}
          options={weekdays}
          values={values.repeatDays}
          error={errors.repeatDays}
          onChange={(days) => form.set('repeatDays', days)}
        />
      )}
      {isInterval(repeat) && (
        <TextField
          label={t(`reminders.count.${repeat}`)}
          hint={t(`reminders.countHint.${repeat}`)}
          inputMode="numeric"
          value={values.count}
          error={errors.count}
          onChangeText={(count) => form.set('count', count)}
        />
      )}
      {repeat !== 'once' && (
        <>
          {!isInterval(repeat) && (
            <Toggle
              label={t('reminders.hasFirstDate')}
              isOn={firstDate !== null}
              onChange={(isOn) => form.set('firstDate', isOn ? dayToText(today) : null)}
            />
          )}
          {dateField('firstDate', firstDate)}
          <Toggle
            label={t('reminders.hasLastDate')}
            isOn={lastDate !== null}
            onChange={(isOn) => form.set('lastDate', isOn ? dayToText(today + USUAL_COURSE_DAYS - 1) : null)}
          />
          {dateField('lastDate', lastDate)}
          {hasPassed(lastDate, today) && (errors.lastDate !== undefined || values.isOver) && (
            <Toggle label={t('reminders.isOver')} isOn={values.isOver} onChange={(isOn) => form.set('isOver', isOn)} />
          )}
        </>
      )}
    </>
  );
}
