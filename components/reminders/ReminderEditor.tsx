import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OpenPageNote } from '@/components/browser/OpenPageNote';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/Choices';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import { useNotifier } from '@/hooks/reminders/use-notifier';
import { useReminderForm } from '@/hooks/reminders/use-reminder-form';
import { reminderTitle } from '@/src/i18n/reminders/title-text';
import { type Profile, type Reminder, REMINDER_TYPES } from '@/src/validators/records';
import { REPEATS } from '@/src/validators/reminders/recurrence-form';

import { RecurrenceFields } from './RecurrenceFields';

export function ReminderEditor({ profile, reminder }: { profile: Profile; reminder?: Reminder }): ReactNode {
  const { t } = useTranslation();
  const form = useReminderForm(profile, reminder);
  const notifier = useNotifier();
  const { values, errors } = form;
  const deletion = reminder && {
    label: t('reminders.delete'),
    title: t('reminders.deleteTitle', { title: reminderTitle(reminder) }),
    body: t('reminders.deleteBody'),
    run: () => notifier.cancel([reminder.id]),
  };
  return (
    <FormScreen title={t(reminder ? 'reminders.edit' : 'reminders.add')} form={form} deletion={deletion}>
      <Card title={t('readings.editor.forProfile', { name: profile.name })}>
        <ChoiceField
          paired
          label={t('reminders.type.label')}
          options={REMINDER_TYPES.map((value) => ({ value, label: t(`reminders.type.${value}`) }))}
          value={values.type}
          hint={values.type === 'medicine' ? t('reminders.medicineHint') : undefined}
          onChange={(type) => form.set('type', type)}
        />
        <TextField
          label={t('reminders.titleField')}
          value={values.title}
          error={errors.title}
          onChangeText={(title) => form.set('title', title)}
        />
        {reminder && (
          <Toggle
            label={t('reminders.isOn')}
            hint={values.enabled ? undefined : t('reminders.isOffHint')}
            isOn={values.enabled}
            onChange={(enabled) => form.set('enabled', enabled)}
          />
        )}
      </Card>
      <Card title={t('pills.times')}>
        <DateTimeField
          mode="time"
          label={t('common.time')}
          value={values.time}
          error={errors.time}
          onChange={(time) => form.set('time', time)}
        />
        <OpenPageNote />
        <RecurrenceFields form={form} repeats={[...REPEATS, 'once']} />
        {values.repeat === 'once' && (
          <DateTimeField
            mode="date"
            label={t('common.date')}
            value={values.date}
            error={errors.date}
            onChange={(date) => form.set('date', date)}
          />
        )}
        {values.type === 'medicine' && (
          <Toggle
            label={t('reminders.followUp')}
            hint={t('reminders.followUpHint')}
            isOn={values.followUp}
            onChange={(followUp) => form.set('followUp', followUp)}
          />
        )}
      </Card>
    </FormScreen>
  );
}
