import * as z from 'zod';

import { firingInstant } from '@/src/domain/reminders/occurrences';
import { dayFromText, minuteFromText, wallTimeFrom, type Zone } from '@/src/domain/wall-clock';

import { reject, textWithin } from './problems';
import { isClockTime, MAX_LABEL_LENGTH, MAX_PILL_TIMES, REMINDER_TYPES, reminderSchema } from './records';

export function reminderFormSchema(now: () => number, zone: Zone) {
  return z
    .object({
      type: z.enum(REMINDER_TYPES),
      title: z.string().transform(textWithin(MAX_LABEL_LENGTH, 'reminders.problem.title')),
      time: z.string().refine(isClockTime, 'common.problem.time'),
      repeat: z.enum(['days', 'once']),
      repeatDays: z.array(z.number()),
      date: z.string(),
    })
    .transform(({ repeat, repeatDays, date, ...rest }, context) => {
      if (repeat === 'days') {
        if (repeatDays.length === 0) reject(context, { key: 'reminders.problem.days' }, 'repeatDays');
        return { ...rest, repeatDays: [...repeatDays].sort(), date: null };
      }
      if (!reminderSchema.shape.date.safeParse(date).success)
        return reject(context, { key: 'common.problem.date' }, 'date');
      if (firingInstant(wallTimeFrom(dayFromText(date), minuteFromText(rest.time)), zone) <= now()) {
        reject(context, { key: 'reminders.problem.past' }, 'time');
      }
      return { ...rest, repeatDays: [], date };
    });
}

export type ReminderFormValues = z.input<ReturnType<typeof reminderFormSchema>>;

export const pillFormSchema = z.object({
  name: z.string().transform(textWithin(MAX_LABEL_LENGTH, 'pills.problem.name')),
  dose: z.string().transform(textWithin(MAX_LABEL_LENGTH)),
  times: z
    .array(z.string())
    .max(MAX_PILL_TIMES)
    .refine((times) => times.every(isClockTime), 'pills.problem.time')
    .refine((times) => new Set(times).size === times.length, 'pills.problem.sameTime')
    .transform((times) => [...times].sort()),
  active: z.boolean(),
  labelRef: z.string().nullable(),
});

export type PillFormValues = z.input<typeof pillFormSchema>;
