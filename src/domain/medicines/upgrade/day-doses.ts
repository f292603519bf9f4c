// Which doses release 0.3.0 counted on a day whose schedule changed. The upgrade writes the result down.

import { isDueOn } from '@/src/domain/reminders/recurrence';
import { DAY_MS, minuteFromText, wallTimeFrom } from '@/src/domain/time/wall-clock';

import type { SchedulePeriod } from './old-pills';

/** For this long after a change, an answer to the old time, from a device that had not synced, counts for the new. */
const OLD_TIME_REACH_MS = 7 * DAY_MS;

export interface DayDose {
  wallTime: number;
  /** Its times under the day's other schedules. An answer to one is this dose's. */
  otherTimes: number[];
}

interface Tracked {
  /** Under each schedule so far, the latest first. */
  times: number[];
  dueAt?: number;
  /** Its time came while it held, so it may have been taken, and no later change moves it. */
  hasCome: boolean;
}

/** Setting such a reminder again after it has rung asks for another dose. */
const isOnce = ({ firstDate, lastDate, times }: SchedulePeriod): boolean =>
  firstDate !== null && firstDate === lastDate && times.length === 1;

/** The dose that each of the times continues, nearest first. */
function continued(doses: readonly Tracked[], times: readonly number[]): Map<number, Tracked> {
  const pairs = doses.flatMap((dose) => times.map((time) => ({ dose, time, gap: Math.abs(dose.times[0] - time) })));
  const byTime = new Map<number, Tracked>();
  const free = new Set(doses);
  for (const { dose, time } of pairs.sort((a, b) => a.gap - b.gap || a.time - b.time))
    if (!byTime.has(time) && free.delete(dose)) byTime.set(time, dose);
  return byTime;
}

/** `periods` are oldest first, and their bounds are wall times. */
export function dosesOn(day: number, periods: readonly SchedulePeriod[]): DayDose[] {
  const start = wallTimeFrom(day, 0);
  const doses: Tracked[] = [];
  for (const period of periods) {
    const { after, until } = period;
    if (until < start - OLD_TIME_REACH_MS || after >= start + DAY_MS || !isDueOn(period, day)) continue;
    const times = [...new Set(period.times)].map((time) => wallTimeFrom(day, minuteFromText(time)));
    const earlier = continued(isOnce(period) ? doses.filter(({ hasCome }) => !hasCome) : doses, times);
    for (const time of times) {
      const dose = earlier.get(time) ?? { times: [], hasCome: false };
      if (dose.times.length === 0) doses.push(dose);
      // One that was still to come, and is moved to a time that has gone by, is due at once.
      const isOwed = dose.times[0] > after || dose.dueAt !== undefined;
      dose.times.unshift(time);
      if (dose.hasCome) continue;
      dose.hasCome = time > after && time <= until;
      dose.dueAt = dose.hasCome || (isOwed && time <= after) ? time : undefined;
    }
  }
  const dueTimes = new Set(doses.map(({ dueAt }) => dueAt));
  return [...new Map(doses.map(({ dueAt, times }) => [dueAt, times]))].flatMap(([wallTime, times]) =>
    wallTime === undefined ? [] : { wallTime, otherTimes: times.filter((time) => !dueTimes.has(time)) },
  );
}
