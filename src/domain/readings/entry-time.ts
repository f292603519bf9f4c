import { dayFromText, dayOf, dayToText, minuteFromText, minuteOfDay, minuteToText } from '@/src/domain/time/wall-clock';

import { type Habit, usualMinute, usualPeriod } from './habit';
import { type Period, PERIODS } from './periods';

export interface EntryTime {
  /** YYYY-MM-DD. */
  date: string;
  /** HH:mm. */
  time: string;
  period: Period;
}

/** What has been chosen for a reading so far. The rest follows the clock and the person's habit. */
export interface ChosenTime extends Partial<EntryTime> {
  /** It follows another entry of a paper log, so even today it need not have been taken just now. */
  isCopied?: boolean;
}

/** `now` is a wall time. */
export function entryTime(chosen: ChosenTime, habit: Habit, now: number): EntryTime {
  const today = dayToText(dayOf(now));
  const date = chosen.date ?? today;
  const minuteNow = minuteOfDay(now);
  const period = chosen.period ?? usualPeriod(habit, chosen.time ? minuteFromText(chosen.time) : minuteNow);
  const usual = usualMinute(habit, period);
  const minute = date < today ? usual : chosen.isCopied ? Math.min(usual, minuteNow) : minuteNow;
  return { date, time: chosen.time ?? minuteToText(minute), period };
}

/** The entry after this one in a paper log. Bedtime leads to the next morning, if that has come. */
export function nextEntry({ date, period }: EntryTime, now: number): ChosenTime {
  if (period === 'other') return { date, period, isCopied: true };
  if (period !== 'bedtime') return { date, period: PERIODS[PERIODS.indexOf(period) + 1], isCopied: true };
  const nextDay = dayFromText(date) + 1;
  return {
    isCopied: true,
    ...(nextDay <= dayOf(now) ? { date: dayToText(nextDay), period: PERIODS[0] } : { date, period }),
  };
}
