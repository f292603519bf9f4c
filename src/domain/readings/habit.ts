import { HOUR_MS, MINUTE_MS, minuteOfDay, MINUTES_IN_DAY, type Moment, wallTimeOf } from '@/src/domain/time/wall-clock';

import { isAfterMidnight, likelyPeriod, type Period, PERIODS, seriesOfPeriod } from './periods';
import { isTyped } from './sensor';

/** When one person has lately tested, and for which period. */
export type Habit = readonly { wallTime: number; minute: number; period: Period }[];

/** About a month at four tests a day. */
export const HABIT_READINGS = 120;
const NEAR_MINUTES = 60;
const ENOUGH = 3;
/** A second test sooner than this checks the first, and one later than that is for the next meal. */
const MEAL_MS = { min: 45 * MINUTE_MS, max: 4 * HOUR_MS };

const COMMON_HOURS: Record<Period, number> = {
  before_breakfast: 7,
  after_breakfast: 9.5,
  before_lunch: 12,
  after_lunch: 14.5,
  before_dinner: 18,
  after_dinner: 20.5,
  bedtime: 22.5,
  other: 12,
};

/** An import says "other" when its source named no period, which is nobody's choice. */
export const habitOf = (readings: readonly (Moment & { period: Period; source: string })[]): Habit =>
  readings
    .filter((reading) => reading.period !== 'other' || isTyped(reading))
    .map((reading) => ({
      wallTime: wallTimeOf(reading),
      minute: minuteOfDay(wallTimeOf(reading)),
      period: reading.period,
    }));

/** The period of most readings within an hour of this time, or else the clock's. */
export function usualPeriod(habit: Habit, minute: number): Period {
  const near = habit.filter((each) => {
    const apart = Math.abs(each.minute - minute);
    return Math.min(apart, MINUTES_IN_DAY - apart) <= NEAR_MINUTES;
  });
  const counts = new Map<Period, number>();
  for (const { period } of near) counts.set(period, (counts.get(period) ?? 0) + 1);
  const usual = [...counts].find(([, count]) => count >= ENOUGH && count > near.length / 2);
  return usual?.[0] ?? likelyPeriod(minute);
}

/** The usual period, unless that is before a meal which has had its test already. */
export function periodAt(habit: Habit, wallTime: number): Period {
  const usual = usualPeriod(habit, minuteOfDay(wallTime));
  const isLogged = habit.some(
    (each) =>
      each.period === usual && wallTime - each.wallTime >= MEAL_MS.min && wallTime - each.wallTime <= MEAL_MS.max,
  );
  return isLogged && seriesOfPeriod[usual] === 'beforeMeal' ? PERIODS[PERIODS.indexOf(usual) + 1] : usual;
}

/** The median time of this period's readings, or else a common one. Past midnight, it counts on from the day before. */
export function usualMinute(habit: Habit, period: Period): number {
  const minutes = habit
    .filter((each) => each.period === period)
    .map(({ minute }) => (isAfterMidnight(period, minute) ? MINUTES_IN_DAY + minute : minute))
    .sort((a, b) => a - b);
  return minutes.length >= ENOUGH ? minutes[Math.floor(minutes.length / 2)] : COMMON_HOURS[period] * 60;
}
