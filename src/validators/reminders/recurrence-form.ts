import * as z from 'zod';

import { DAILY, type DayRule, EVERY_DAY, isOneOff, nextDueDay } from '@/src/domain/reminders/recurrence';
import { dayFromText, dayToText } from '@/src/domain/time/wall-clock';
import { reject } from '@/src/validators/forms/problems';
import { MAX_INTERVAL, type Recurrence } from '@/src/validators/records';

export const REPEATS = ['daily', 'weekdays', 'days', 'months'] as const;
export type Repeat = (typeof REPEATS)[number] | 'once';

/** The stored fields that one recurrence is made of. */
export const RECURRENCE_FIELDS = Object.keys(DAILY) as (keyof Recurrence)[];

/** The fields that a pill's form and a reminder's share. A date that is null is not set. */
export const recurrenceFields = {
  repeat: z.enum([...REPEATS, 'once']),
  repeatDays: z.array(z.number()),
  count: z.string(),
  firstDate: z.string().nullable(),
  lastDate: z.string().nullable(),
  /** The person has confirmed a last date that has passed. */
  isOver: z.boolean(),
};

export type RecurrenceValues = z.infer<z.ZodObject<typeof recurrenceFields>>;

export const isInterval = (repeat: Repeat): repeat is 'days' | 'months' => repeat === 'days' || repeat === 'months';
export const isUsableDate = (text: string): boolean => z.iso.date().safeParse(text).success && text >= '1971';

export function recurrenceValues(rule: DayRule): RecurrenceValues {
  const { repeatDays, interval, firstDate, lastDate } = rule;
  const isDaily = EVERY_DAY.every((day) => repeatDays.includes(day));
  const repeat = interval?.unit ?? (isOneOff(rule) ? 'once' : isDaily ? 'daily' : 'weekdays');
  return {
    repeat,
    repeatDays: repeat === 'weekdays' ? repeatDays : [],
    count: String(interval?.count ?? 2),
    firstDate,
    lastDate,
    isOver: false,
  };
}

/** An interval counts from its first date, which is today until another is chosen. */
export const firstDateShown = ({ repeat, firstDate }: RecurrenceValues, today: number): string | null =>
  firstDate ?? (isInterval(repeat) ? dayToText(today) : null);

export const hasPassed = (date: string | null, today: number): boolean => date !== null && dayFromText(date) < today;

/** For a form's transform, where `repeat` is not "once". */
export function typedRecurrence(
  values: RecurrenceValues,
  today: number,
  context: z.RefinementCtx,
  stored?: Recurrence,
): Recurrence {
  const { repeat, repeatDays, lastDate } = values;
  const firstDate = firstDateShown(values, today);
  const problems = context.issues.length;
  const rule = { ...DAILY, firstDate, lastDate };
  if (repeat === 'weekdays') {
    rule.repeatDays = [...repeatDays].sort();
    if (repeatDays.length === 0) reject(context, { key: 'reminders.problem.days' }, 'repeatDays');
  } else if (isInterval(repeat)) {
    const count = Number(values.count);
    rule.interval = { count, unit: repeat };
    if (!Number.isInteger(count) || count < 1 || count > MAX_INTERVAL)
      reject(context, { key: 'reminders.problem.count', values: { max: MAX_INTERVAL } }, 'count');
  }
  for (const field of ['firstDate', 'lastDate'] as const) {
    const date = rule[field];
    if (date !== null && !isUsableDate(date)) reject(context, { key: 'common.problem.date' }, field);
  }
  if (context.issues.length === problems && nextDueDay(rule, firstDate ? dayFromText(firstDate) : 0) === Infinity)
    reject(context, { key: 'reminders.problem.neverDue' }, 'lastDate');
  if (
    context.issues.length === problems &&
    hasPassed(lastDate, today) &&
    lastDate !== stored?.lastDate &&
    !values.isOver
  )
    reject(context, { key: 'reminders.problem.lastDatePassed' }, 'lastDate');
  return rule;
}
