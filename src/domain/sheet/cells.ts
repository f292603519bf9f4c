import { addToGroup } from '@/src/domain/groups';
import { type Habit, usualMinute } from '@/src/domain/readings/habit';
import { isAfterMidnight, type Period, PERIODS } from '@/src/domain/readings/periods';
import { dayOf, dayOfMoment, minuteOfDay, wallTimeFrom, wallTimeOf } from '@/src/domain/time/wall-clock';
import type { Reading } from '@/src/validators/records';

/** A row and a column of the sheet. */
export interface Cell {
  day: number;
  period: Period;
}

/** A bedtime at 00:20 stands in the row of the evening that it ends. */
export const cellAt = (wallTime: number, period: Period): Cell => ({
  day: dayOf(wallTime) - Number(isAfterMidnight(period, minuteOfDay(wallTime))),
  period,
});

export const cellOf = (reading: Reading): Cell => cellAt(wallTimeOf(reading), reading.period);

export const usualWallTime = ({ day, period }: Cell, habit: Habit): number =>
  wallTimeFrom(day, usualMinute(habit, period));

/** "Other" is no time of day, so it is never a column to fill in. */
export const SHEET_PERIODS: readonly Period[] = PERIODS.filter((period) => period !== 'other');

const COMMON_PERIODS: readonly Period[] = ['before_breakfast', 'before_lunch', 'before_dinner', 'bedtime'];
const DAYS_TO_GO_BY = 3;

/** The periods logged on more than one day. Until there is enough to go by, the common four and any that were logged. */
export function periodsInUse(recent: readonly Reading[]): Period[] {
  const days = new Map<Period, number[]>();
  for (const reading of recent) if (reading.period !== 'other') addToGroup(days, reading.period, dayOfMoment(reading));
  const repeated = SHEET_PERIODS.filter((period) => new Set(days.get(period)).size > 1);
  if (repeated.length > 0 && new Set([...days.values()].flat()).size >= DAYS_TO_GO_BY) return repeated;
  return SHEET_PERIODS.filter((period) => days.has(period) || COMMON_PERIODS.includes(period));
}

/** A paper log ends where the logbook has a whole week without a gap. */
export const DAYS_LOOKED_AHEAD = 7;

export interface SheetState {
  periods: readonly Period[];
  habit: Habit;
  /** Of the days looked at, and of the night after them. */
  readings: readonly Reading[];
  /** A wall time. */
  now: number;
}

/** The first empty cell after this one, in reading order, whose usual time has come. */
export function nextEmptyCell(after: Cell, { periods, habit, readings, now }: SheetState): Cell | null {
  const keyOf = ({ day, period }: Cell): string => `${day} ${period}`;
  const filled = new Set(readings.map((reading) => keyOf(cellOf(reading))));
  // A reading at another time comes between cells, so the day is looked through from its start.
  const column = after.period === 'other' ? -1 : PERIODS.indexOf(after.period);
  for (let day = after.day; day <= after.day + DAYS_LOOKED_AHEAD; day += 1) {
    for (const period of periods) {
      const cell = { day, period };
      if (day === after.day && PERIODS.indexOf(period) <= column) continue;
      if (!filled.has(keyOf(cell)) && usualWallTime(cell, habit) <= now) return cell;
    }
  }
  return null;
}
