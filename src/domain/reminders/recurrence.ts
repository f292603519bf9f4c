import { addMonths } from 'date-fns/addMonths';

import { DAY_MS, dayFromText, dayOf, dayToText, monthOf, weekdayOf } from '@/src/domain/time/wall-clock';
import type { Recurrence } from '@/src/validators/reminders/recurrence';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const DAILY: Recurrence = { repeatDays: EVERY_DAY, interval: null, firstDate: null, lastDate: null };

/** A reminder's recurrence can also be one `date`. */
export type DayRule = Recurrence & { date?: string | null };

export const recurrenceOf = ({ repeatDays, interval, firstDate, lastDate }: Recurrence): Recurrence => ({
  repeatDays,
  interval,
  firstDate,
  lastDate,
});

export const isOneOff = (rule: DayRule): boolean => rule.interval === null && rule.repeatDays.length === 0;

/** The 31st becomes the last day of a shorter month. date-fns counts in local time, where noon always exists. */
function monthsAfter(day: number, months: number): number {
  const date = new Date(day * DAY_MS);
  const later = addMonths(new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 12), months);
  return dayOf(Date.UTC(later.getFullYear(), later.getMonth(), later.getDate()));
}

function nextInInterval({ count, unit }: NonNullable<Recurrence['interval']>, first: number, from: number): number {
  if (unit === 'days') return first + Math.ceil((from - first) / count) * count;
  // Counted from the first date each time, so that February does not move every later month to the 28th.
  const months = Math.ceil((monthOf(from) - monthOf(first)) / count) * count;
  const day = monthsAfter(first, months);
  return day >= from ? day : monthsAfter(first, months + count);
}

function nextIgnoringEnd(rule: DayRule, fromDay: number): number {
  if (isOneOff(rule)) return rule.date && dayFromText(rule.date) >= fromDay ? dayFromText(rule.date) : Infinity;
  const first = rule.firstDate === null ? 0 : dayFromText(rule.firstDate);
  let day = Math.max(fromDay, first);
  if (rule.interval) return nextInInterval(rule.interval, first, day);
  while (!rule.repeatDays.includes(weekdayOf(day))) day += 1;
  return day;
}

/** The first day from `fromDay` on that the rule names, or Infinity when there is none. */
export function nextDueDay(rule: DayRule, fromDay: number): number {
  const day = nextIgnoringEnd(rule, fromDay);
  return rule.lastDate !== null && day > dayFromText(rule.lastDate) ? Infinity : day;
}

export const isDueOn = (rule: DayRule, day: number): boolean => nextDueDay(rule, day) === day;

export const hasEnded = (rule: DayRule, today: number): boolean => nextDueDay(rule, today) === Infinity;

/** A changed interval counts from the day on which it was last due, unless the first date was changed with it. */
export function recounted(rule: Recurrence, before: Recurrence, lastDay?: number): Recurrence {
  const hasChanged = rule.interval?.count !== before.interval?.count || rule.interval?.unit !== before.interval?.unit;
  const isRecounted = rule.interval !== null && hasChanged && rule.firstDate === before.firstDate;
  return isRecounted && lastDay !== undefined ? { ...rule, firstDate: dayToText(lastDay) } : rule;
}
