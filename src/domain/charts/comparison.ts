import type { Targets } from '@/src/domain/readings/bands';
import type { Period } from '@/src/domain/readings/periods';
import { dayOfMoment, type DayRange } from '@/src/domain/time/wall-clock';
import type { Reading } from '@/src/validators/records';

import { type Stats, statsByPeriod, statsOf, type StatsResult } from './stats';

/** Days that others are held against. */
export interface Compared {
  range: DayRange;
  stats: Stats;
  byPeriod: Record<Period, StatsResult>;
}

/** Undefined when the range has no readings. */
export function comparedOf(readings: readonly Reading[], range: DayRange, targets: Targets): Compared | undefined {
  const inside = readings.filter((each) => dayOfMoment(each) >= range.firstDay && dayOfMoment(each) <= range.lastDay);
  const stats = statsOf(inside, targets);
  return stats.status === 'ready' ? { range, stats, byPeriod: statsByPeriod(inside, targets) } : undefined;
}

export const DAYS_AT_EACH_END = 14;

/** The 14 days from the first reading and the 14 up to the last, unless they would overlap. */
export function endsOf(readings: readonly Reading[], targets: Targets): Record<'first' | 'last', Compared> | undefined {
  if (readings.length === 0) return undefined;
  const [firstDay, lastDay] = [readings[0], readings[readings.length - 1]].map(dayOfMoment);
  if (lastDay - firstDay + 1 < 2 * DAYS_AT_EACH_END) return undefined;
  const first = comparedOf(readings, { firstDay, lastDay: firstDay + DAYS_AT_EACH_END - 1 }, targets);
  const last = comparedOf(readings, { firstDay: lastDay - DAYS_AT_EACH_END + 1, lastDay }, targets);
  return first && last && { first, last };
}
