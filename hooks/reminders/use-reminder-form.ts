import { useState } from 'react';
import type * as z from 'zod';

import { type Form, useForm } from '@/hooks/forms/use-form';
import { useStore } from '@/hooks/storage/use-store';
import { useToday } from '@/hooks/ui/use-clock';
import { newId } from '@/services/ids';
import { deviceZone } from '@/services/time-zone';
import { bringBackIfDeleted } from '@/src/db/profiles/recovery';
import { replaceRetest } from '@/src/db/reminders/reminders';
import { DAILY } from '@/src/domain/reminders/recurrence';
import { isRetest } from '@/src/domain/reminders/retest';
import { dayToText } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import type { Profile, Reminder } from '@/src/validators/records';
import { RECURRENCE_FIELDS, recurrenceValues } from '@/src/validators/reminders/recurrence-form';
import { reminderFormSchema, type ReminderFormValues } from '@/src/validators/reminders/reminder-form';

import { useNotifier } from './use-notifier';

/** Edits `existing`, or adds a reminder. */
export function useReminderForm(profile: Profile, existing?: Reminder): Form<ReminderFormValues> {
  const store = useStore();
  const notifier = useNotifier();
  const today = useToday();
  const [reminder] = useState(existing);
  const retest = reminder && isRetest(reminder) ? reminder : undefined;
  const [id] = useState(() => (reminder && !retest ? reminder.id : newId()));
  const schema = reminderFormSchema(Date.now, deviceZone);
  const form = useForm<ReminderFormValues, z.output<typeof schema>>({
    initial: {
      ...recurrenceValues(reminder ?? DAILY),
      type: reminder?.type ?? 'measure',
      title: reminder?.title ?? t('reminders.usualTitle.measure'),
      time: reminder?.time ?? '08:00',
      date: reminder?.date ?? dayToText(today),
      enabled: reminder?.enabled ?? true,
      followUp: reminder?.followUp ?? false,
    },
    schema,
    stored: reminder,
    together: [[...RECURRENCE_FIELDS, 'date']],
    async save(fields, changes) {
      await bringBackIfDeleted(store, profile);
      const edited = { ...fields, id, profileId: profile.id, pillId: null, deleted: false };
      await (retest ? replaceRetest(store, retest, edited) : notifier.schedule(edited, changes));
      if (fields.enabled) void notifier.askPermission();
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
      if (type === 'doctor' && !reminder && form.values.repeat === 'daily') form.set('repeat', 'once');
    },
  };
}
