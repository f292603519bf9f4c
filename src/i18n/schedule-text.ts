import type { DoseCounts } from '@/src/domain/medicines/doses';
import { EVERY_DAY, type DayRule, isOneOff } from '@/src/domain/reminders/recurrence';
import { dayFromText } from '@/src/domain/time/wall-clock';

import type { Formatter } from './formatter';

// Day 3 of the count was a Sunday.
const A_SUNDAY = 3;

/** 0 is Sunday. */
export const weekdayText = (weekday: number, format: Formatter): string => format.weekday(A_SUNDAY + weekday);

export const weekdaysFrom = (firstWeekday: number): number[] => EVERY_DAY.map((day) => (firstWeekday + day) % 7);

function repeatText({ repeatDays, interval }: DayRule, format: Formatter, firstWeekday: number): string {
  if (interval) return format.t(`reminders.every.${interval.unit}`, { count: interval.count });
  const days = weekdaysFrom(firstWeekday).filter((day) => repeatDays.includes(day));
  return days.length === 7
    ? format.t('reminders.repeat.daily')
    : days.map((day) => weekdayText(day, format)).join(', ');
}

/** "Every day", "Mon, Thu", "Every 2 days, 3 Mar 2026 – 12 Mar 2026", or the one date. */
export function recurrenceText(rule: DayRule, format: Formatter, firstWeekday = 1): string {
  if (isOneOff(rule)) return rule.date ? format.date(dayFromText(rule.date)) : format.t('reminders.repeat.once');
  const repeat = repeatText(rule, format, firstWeekday);
  const [first, last] = [rule.firstDate, rule.lastDate].map((date) => date && format.date(dayFromText(date)));
  if (first && last) return format.t('reminders.course.between', { repeat, first, last });
  if (first) return format.t('reminders.course.from', { repeat, first });
  return last ? format.t('reminders.course.until', { repeat, last }) : repeat;
}

/** "3 of 5 taken, 1 skipped". */
export const doseCountText = (counts: DoseCounts, format: Formatter): string =>
  format.t(counts.skipped > 0 ? 'doses.progressWithSkips' : 'doses.progress', { ...counts });
