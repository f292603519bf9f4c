import * as z from 'zod';

import { DAILY } from '@/src/domain/reminders/recurrence';
import { reject, textWithin } from '@/src/validators/forms/problems';
import { isClockTime, MAX_LABEL_LENGTH, MAX_PILL_TIMES, type Pill } from '@/src/validators/records';
import { recurrenceFields, typedRecurrence } from '@/src/validators/reminders/recurrence-form';

/** What is wrong with each of a pill's times, if anything. Of two that are the same, the later is marked. */
export const timeProblems = (times: readonly string[]) =>
  times.map((time, index) => {
    if (!isClockTime(time)) return 'pills.problem.time';
    return times.indexOf(time) < index ? 'pills.problem.sameTime' : null;
  });

export const pillNamed = (name: string, pills: readonly Pill[]): Pill | undefined =>
  pills.find((pill) => pill.name.toLowerCase() === name.trim().toLowerCase());

/** `namesakes` are the pills whose name this one may take only on purpose. */
export function pillFormSchema(today: number, namesakes: readonly Pill[]) {
  return z
    .object({
      ...recurrenceFields,
      name: z.string().transform(textWithin(MAX_LABEL_LENGTH, 'pills.problem.name')),
      dose: z.string().transform(textWithin(MAX_LABEL_LENGTH)),
      times: z.array(z.string()).max(MAX_PILL_TIMES),
      active: z.boolean(),
      followUp: z.boolean(),
      labelRef: z.string().nullable(),
      isCorrection: z.boolean(),
      isSecondEntry: z.boolean(),
    })
    .transform((values, context) => {
      const { name, dose, times, active, followUp, labelRef, isCorrection } = values;
      if (!values.isSecondEntry && pillNamed(name, namesakes)) reject(context, { key: 'pills.problem.listed' }, 'name');
      for (const key of timeProblems(times)) if (key) reject(context, { key }, 'times');
      // Without times, the schedule's fields are not on the screen to be put right.
      const recurrence = times.length > 0 ? typedRecurrence(values, today, context) : DAILY;
      return { name, dose, times: [...times].sort(), active, followUp, labelRef, isCorrection, ...recurrence };
    });
}

export type PillFormValues = z.input<ReturnType<typeof pillFormSchema>>;
