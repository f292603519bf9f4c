import type { PillSchedule } from '@/src/validators/records';

import { type DuePeriod, lastDueTime, nextDueTime } from './timetable';

export interface LastDose {
  dueAt: number;
  /** When it was taken, where that is known; otherwise when it was due. */
  takenAt: number;
}

export interface NextDoses {
  /** In time order. The first may have gone by, and is then due at once. */
  options: number[];
  likely?: number;
}

/** Which of a new schedule's times can be its first, when it follows `former` at the wall time `from`. */
export function nextDoses(
  schedule: PillSchedule,
  former: readonly DuePeriod[],
  from: number,
  last?: LastDose,
): NextDoses {
  const periods = [{ ...schedule, after: 0, until: Infinity }];
  const first = nextDueTime(periods, from);
  if (first === Infinity) return { options: [] };
  if (!last) return { options: [first], likely: first };

  const second = nextDueTime(periods, first);
  const before = lastDueTime(periods, from);
  const expected = nextDueTime(former, from);
  const hasGoneBy = before !== undefined && before > Math.max(last.dueAt, last.takenAt);
  // The dose that was still to come has been moved to a time that has passed.
  if (hasGoneBy && expected < Infinity && expected - before < Math.abs(first - expected))
    return { options: [before, first], likely: before };
  if (second === Infinity) return { options: [first], likely: first };
  const usualGap = before === undefined ? second - first : first - before;
  const isTooSoon = first !== expected && first - last.takenAt < usualGap / 2;
  return { options: hasGoneBy ? [before, first] : [first, second], likely: isTooSoon ? second : first };
}
