import { useState } from 'react';
import type * as z from 'zod';

import { type Form, useForm } from '@/hooks/forms/use-form';
import { usePills } from '@/hooks/medicines/use-pills';
import { useStore } from '@/hooks/storage/use-store';
import { useToday } from '@/hooks/ui/use-clock';
import { newId } from '@/services/ids';
import { deviceZone } from '@/services/time-zone';
import { addPill } from '@/src/db/medicines/pills';
import { bringBackIfDeleted } from '@/src/db/profiles/recovery';
import { replaceRetest } from '@/src/db/reminders/reminders';
import { looksLikeInsulin } from '@/src/domain/medicines/amounts';
import { PILL_DEFAULTS } from '@/src/domain/medicines/pill-history';
import { DAILY, recurrenceOf } from '@/src/domain/reminders/recurrence';
import { dayToText } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import { reminderTitle } from '@/src/i18n/reminders/title-text';
import { pillNamed } from '@/src/validators/medicines/pill-form';
import type { Profile, Reminder } from '@/src/validators/records';
import { RECURRENCE_FIELDS, recurrenceValues } from '@/src/validators/reminders/recurrence-form';
import { reminderFormSchema, type ReminderFormValues } from '@/src/validators/reminders/reminder-form';

import { useNotifier } from './use-notifier';

/** Edits `existing`, or adds a reminder. One of the type Medicine is stored as a pill. */
export function useReminderForm(profile: Profile, existing?: Reminder): Form<ReminderFormValues> {
  const store = useStore();
  const notifier = useNotifier();
  const today = useToday();
  const [reminder] = useState(existing);
  const retest = reminder?.retest ? reminder : undefined;
  const [id] = useState(() => (reminder && !retest ? reminder.id : newId()));
  const [pillId] = useState(newId);
  const schema = reminderFormSchema(Date.now, deviceZone, reminder);
  const pills = usePills(profile.id);
  const form = useForm<ReminderFormValues, z.output<typeof schema>>({
    initial: {
      ...recurrenceValues(reminder ?? DAILY),
      type: reminder?.type ?? 'measure',
      title: reminder ? reminderTitle(reminder) : t('reminders.usualTitle.measure'),
      time: reminder?.time ?? '08:00',
      date: reminder?.date ?? dayToText(today),
      enabled: reminder?.enabled ?? true,
      followUp: false,
    },
    schema,
    stored: reminder,
    together: [[...RECURRENCE_FIELDS, 'date']],
    async save({ followUp, ...fields }, { followUp: _followUp, ...changes }) {
      await bringBackIfDeleted(store, profile);
      const owned = { id, profileId: profile.id, deleted: false };
      const { type, title: name, time, date, enabled: active } = fields;
      if (type === 'medicine') {
        const days = date === null ? recurrenceOf(fields) : { firstDate: date, lastDate: date };
        const pill = { ...PILL_DEFAULTS, ...owned, ...days, id: pillId, name, times: [time], active, followUp };
        const marks = { isInsulin: looksLikeInsulin(pill), isSecondEntry: pillNamed(name, pills) !== undefined };
        await addPill(store, { ...pill, ...marks }, deviceZone, reminder?.id);
      } else if (retest) await replaceRetest(store, retest, { ...fields, ...owned, type });
      else if (reminder) await notifier.schedule(reminder, changes as Partial<Reminder>);
      else await notifier.schedule({ ...fields, ...owned, type });
      if (fields.enabled) void notifier.askPermission();
    },
  });
  return {
    ...form,
    set(field, value) {
      form.set(field, value);
      if (field !== 'type') return;
      const type = value as ReminderFormValues['type'];
      if (form.values.title === t(`reminders.usualTitle.${form.values.type}`))
        form.set('title', t(`reminders.usualTitle.${type}`));
      if (type === 'doctor' && !reminder && form.values.repeat === 'daily') form.set('repeat', 'once');
    },
  };
}
