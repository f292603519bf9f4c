import { useState } from 'react';
import type * as z from 'zod';

import { newId } from '@/services/ids';
import { deviceZone } from '@/services/time-zone';
import { EVERY_DAY } from '@/src/domain/reminders/pill-schedule';
import { dayToText } from '@/src/domain/wall-clock';
import { t } from '@/src/i18n';
import type { Reminder } from '@/src/validators/records';
import { reminderFormSchema, type ReminderFormValues } from '@/src/validators/reminder-form';

import { useToday } from './use-clock';
import { type Form, useForm } from './use-form';
import { useNotifier } from './use-notifier';

/** Edits `reminder`, or adds one. Saving turns it on, as it does an alarm clock. */
export function useReminderForm(profileId: string, reminder?: Reminder): Form<ReminderFormValues> {
  const notifier = useNotifier();
  const today = useToday();
  const [id] = useState(() => reminder?.id ?? newId());
  const schema = reminderFormSchema(Date.now, deviceZone);
  const form = useForm<ReminderFormValues, z.output<typeof schema>>({
    initial: {
      type: reminder?.type ?? 'measure',
      title: reminder?.title ?? t('reminders.usualTitle.measure'),
      time: reminder?.time ?? '08:00',
      repeat: reminder?.repeatDays.length === 0 ? 'once' : 'days',
      repeatDays: reminder?.repeatDays.length ? reminder.repeatDays : EVERY_DAY,
      date: reminder?.date ?? dayToText(today),
    },
    schema,
    async save(fields) {
      await notifier.schedule({ ...fields, id, profileId, enabled: true, pillId: null, deleted: false });
      void notifier.askPermission();
    },
  });
  return {
    ...form,
    set(field, value) {
      form.set(field, value);
      if (field !== 'type') return;
      const type = value as Reminder['type'];
      if (form.values.title === t(`reminders.usualTitle.${form.values.type}`))
        form.set('title', t(`reminders.usualTitle.${type}`));
      if (type === 'doctor' && !reminder) form.set('repeat', 'once');
    },
  };
}
