import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { ChoiceField, MultiChoiceField } from '@/components/ui/Choices';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useNotifier } from '@/hooks/use-notifier';
import { useReminderForm } from '@/hooks/use-reminder-form';
import { useWeekdays } from '@/hooks/use-reminders';
import { t } from '@/src/i18n';
import { type Profile, type Reminder, REMINDER_TYPES } from '@/src/validators/records';

export function ReminderEditor({ profile, reminder }: { profile: Profile; reminder?: Reminder }): ReactNode {
  const form = useReminderForm(profile.id, reminder);
  const notifier = useNotifier();
  const weekdays = useWeekdays();
  const { values, errors } = form;
  const deletion = reminder && {
    label: t('reminders.delete'),
    title: t('reminders.deleteTitle', { title: reminder.title }),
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
          onChange={(type) => form.set('type', type)}
        />
        <TextField
          label={t('reminders.titleField')}
          value={values.title}
          error={errors.title}
          onChangeText={(title) => form.set('title', title)}
        />
        <DateTimeField
          mode="time"
          label={t('common.time')}
          value={values.time}
          error={errors.time}
          onChange={(time) => form.set('time', time)}
        />
        <ChoiceField
          paired
          label={t('reminders.repeat.label')}
          options={(['days', 'once'] as const).map((value) => ({ value, label: t(`reminders.repeat.${value}`) }))}
          value={values.repeat}
          onChange={(repeat) => form.set('repeat', repeat)}
        />
        {values.repeat === 'days' ? (
          <MultiChoiceField
            label={t('reminders.days')}
            options={weekdays}
            values={values.repeatDays}
            error={errors.repeatDays}
            onChange={(days) => form.set('repeatDays', days)}
          />
        ) : (
          <DateTimeField
            mode="date"
            label={t('common.date')}
            value={values.date}
            error={errors.date}
            onChange={(date) => form.set('date', date)}
          />
        )}
      </Card>
    </FormScreen>
  );
}
