import { type Cell, cellAt, usualWallTime } from '@/src/domain/sheet/cells';
import {
  dayFromText,
  dayOf,
  dayToText,
  HOUR_MS,
  minuteFromText,
  minuteOfDay,
  MINUTES_IN_DAY,
  minuteToText,
  wallTimeFrom,
} from '@/src/domain/time/wall-clock';

import { type Habit, periodAt, usualMinute, usualPeriod } from './habit';
import { isAfterMidnight, type Period } from './periods';

export interface EntryTime {
  /** YYYY-MM-DD. */
  date: string;
  /** HH:mm. */
  time: string;
  period: Period;
}

/** What has been chosen for a reading so far. The rest follows the clock and the person's habit. */
export interface ChosenTime extends Partial<EntryTime> {
  /** The row of the sheet that it is for, until a date is chosen. */
  sheetDay?: number;
}

/** The time of a cell's reading: the usual one, or now while the cell's hour has not passed. */
function timeInCell(cell: Cell, habit: Habit, now: number): number {
  const usual = usualWallTime(cell, habit);
  return now < usual + HOUR_MS && cellAt(now, cell.period).day === cell.day ? now : usual;
}

/** `now` is a wall time. */
export function entryTime(chosen: ChosenTime, habit: Habit, now: number): EntryTime {
  const { sheetDay, time } = chosen;
  if (sheetDay !== undefined && chosen.date === undefined && chosen.period) {
    const { period } = chosen;
    const at = timeInCell({ day: sheetDay, period }, habit, now);
    const day = time === undefined ? dayOf(at) : sheetDay + Number(isAfterMidnight(period, minuteFromText(time)));
    return { date: dayToText(day), time: time ?? minuteToText(minuteOfDay(at)), period };
  }
  const today = dayToText(dayOf(now));
  const date = chosen.date ?? today;
  const minute = time ? minuteFromText(time) : minuteOfDay(now);
  // On another day, the clock says nothing about what was logged before this reading.
  const period =
    chosen.period ??
    (time || date === today ? periodAt(habit, wallTimeFrom(dayFromText(date), minute)) : usualPeriod(habit, minute));
  const untouched = date < today ? Math.min(usualMinute(habit, period), MINUTES_IN_DAY - 1) : minute;
  return { date, time: time ?? minuteToText(untouched), period };
}

/** So long after a period's usual time, its reading is more likely being caught up on than just taken. */
const LATE_MS = 4 * HOUR_MS;

/** For today's reading with an untouched time, the other minute of the day that it may well have been taken at. */
export function otherLikelyMinute(chosen: ChosenTime, habit: Habit, now: number): number | undefined {
  const { date, time, period } = entryTime(chosen, habit, now);
  if (chosen.time !== undefined || !chosen.period || period === 'other' || date !== dayToText(dayOf(now))) return;
  const minuteNow = minuteOfDay(now);
  if (minuteFromText(time) !== minuteNow) return minuteNow;
  const usual = usualWallTime({ day: dayOf(now), period }, habit);
  return now - usual >= LATE_MS ? minuteOfDay(usual) : undefined;
}
