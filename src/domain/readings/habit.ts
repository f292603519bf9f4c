import { minuteOfDay, MINUTES_IN_DAY, type Moment, wallTimeOf } from '@/src/domain/time/wall-clock';

import { likelyPeriod, type Period } from './periods';

/** When one person has lately tested, and for which period. */
export type Habit = readonly { minute: number; period: Period }[];

/** About a month at four tests a day. */
export const HABIT_READINGS = 120;
const NEAR_MINUTES = 60;
const ENOUGH = 3;
/** A bedtime before this hour belongs to the evening before. */
const NIGHT_ENDS = 4 * 60;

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
    .filter(({ period, source }) => period !== 'other' || source === 'manual' || source === 'watch')
    .map((reading) => ({ minute: minuteOfDay(wallTimeOf(reading)), period: reading.period }));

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

/** The median time of this period's readings, or else a common one. Bedtime stays at the end of its day. */
export function usualMinute(habit: Habit, period: Period): number {
  const minutes = habit
    .filter((each) => each.period === period)
    .map(({ minute }) => (period === 'bedtime' && minute < NIGHT_ENDS ? MINUTES_IN_DAY - 1 : minute))
    .sort((a, b) => a - b);
  return minutes.length >= ENOUGH ? minutes[Math.floor(minutes.length / 2)] : COMMON_HOURS[period] * 60;
}
