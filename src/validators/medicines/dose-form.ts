import * as z from 'zod';

import { ANSWER_REACH_DAYS } from '@/src/domain/medicines/doses';
import { dayFromText, dayOf, isInFuture, minuteFromText, wallTimeFrom } from '@/src/domain/time/wall-clock';
import { reject } from '@/src/validators/forms/problems';
import { isClockTime } from '@/src/validators/reminders/recurrence';
import { isUsableDate } from '@/src/validators/reminders/recurrence-form';

import { MAX_AMOUNT } from './records';

/** Null when it is empty and may be. Comma and point are both decimal marks. */
export const amountField = (isNeeded: boolean) =>
  z.string().transform((text, context) => {
    const typed = text.trim();
    if (typed === '' && !isNeeded) return null;
    const amount = /^\d*([.,]\d{1,2})?$/.test(typed) ? Number(typed.replace(',', '.')) : 0;
    return amount > 0 && amount <= MAX_AMOUNT ? amount : reject(context, { key: 'doses.problem.amount' });
  });

export const typedWallTime = ({ date, time }: { date: string; time: string }): number | undefined =>
  isUsableDate(date) && isClockTime(time) ? wallTimeFrom(dayFromText(date), minuteFromText(time)) : undefined;

export interface DoseFormContext {
  needsAmount: boolean;
  dueWallTime: number | null;
  /** Of a stored dose, which may stay as it is in any zone. */
  storedWallTime?: number;
  wallNow(): number;
}

export function doseFormSchema({ needsAmount, dueWallTime, storedWallTime, wallNow }: DoseFormContext) {
  return z
    .object({
      amount: amountField(needsAmount),
      date: z.string().refine(isUsableDate, 'common.problem.date'),
      time: z.string().refine(isClockTime, 'common.problem.time'),
    })
    .transform(({ amount, ...when }, context) => {
      const wallTime = typedWallTime(when) as number;
      if (wallTime !== storedWallTime && isInFuture(wallTime, wallNow()))
        reject(context, { key: 'doses.problem.future' }, dayOf(wallTime) > dayOf(wallNow()) ? 'date' : 'time');
      if (dueWallTime !== null && Math.abs(dayOf(wallTime) - dayOf(dueWallTime)) > ANSWER_REACH_DAYS)
        reject(context, { key: 'doses.problem.farFromDue' }, 'date');
      return { amount, wallTime };
    });
}

export type DoseFormValues = z.input<ReturnType<typeof doseFormSchema>>;
