import * as z from 'zod';

import { lastDueTime } from '@/src/domain/medicines/timetable';
import { firingInstant } from '@/src/domain/reminders/firing-time';
import { DAILY, recounted } from '@/src/domain/reminders/recurrence';
import { dayFromText, dayOf, minuteFromText, wallTimeAt, wallTimeFrom, type Zone } from '@/src/domain/time/wall-clock';
import { reject, textWithin } from '@/src/validators/forms/problems';
import { isClockTime, MAX_LABEL_LENGTH, type Reminder, REMINDER_TYPES } from '@/src/validators/records';

import { isUsableDate, recurrenceFields, typedRecurrence } from './recurrence-form';

export function reminderFormSchema(now: () => number, zone: Zone, stored?: Reminder) {
  return z
    .object({
      ...recurrenceFields,
      type: z.enum(REMINDER_TYPES),
      title: z.string().transform(textWithin(MAX_LABEL_LENGTH, 'reminders.problem.title')),
      time: z.string().refine(isClockTime, 'common.problem.time'),
      date: z.string(),
      enabled: z.boolean(),
      followUp: z.boolean(),
    })
    .transform((values, context) => {
      const { type, title, time, date, enabled } = values;
      const fields = { type, title, time, enabled, followUp: values.followUp && type === 'medicine' };
      if (values.repeat !== 'once') {
        const wallNow = wallTimeAt(now(), zone);
        const typed = typedRecurrence(values, dayOf(wallNow), context, stored);
        const last =
          stored?.interval && lastDueTime([{ ...stored, times: [stored.time], after: 0, until: Infinity }], wallNow);
        return { ...fields, ...(last ? recounted(typed, stored, dayOf(last)) : typed), date: null };
      }
      if (!isUsableDate(date)) return reject(context, { key: 'common.problem.date' }, 'date');
      if (firingInstant(wallTimeFrom(dayFromText(date), minuteFromText(time)), zone) <= now())
        reject(context, { key: 'reminders.problem.past' }, 'time');
      return { ...fields, ...DAILY, repeatDays: [], date };
    });
}

export type ReminderFormValues = z.input<ReturnType<typeof reminderFormSchema>>;
