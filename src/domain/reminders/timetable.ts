import type { DueItem, Pill, PillLabel, Reminder } from '@/src/validators/records';

import { type DayRange, dayOf, minuteFromText, wallTimeAt, wallTimeFrom, type Zone } from '../wall-clock';
import { firingInstant } from './firing-time';
import { schedulePeriodsOf } from './pill-history';
import { labelAt } from './pill-labels';
import { type DayRule, nextDueDay } from './recurrence';

type Schedule = DayRule & { times: readonly string[]; after: number; until: number };

function wallTimesIn(range: DayRange, schedule: Schedule, zone: Zone): number[] {
  const after = wallTimeAt(schedule.after, zone);
  const until = schedule.until === Infinity ? Infinity : wallTimeAt(schedule.until, zone);
  const lastDay = Math.min(range.lastDay, dayOf(until));
  const minutes = [...new Set(schedule.times)].map(minuteFromText);
  const wallTimes: number[] = [];
  let day = nextDueDay(schedule, Math.max(range.firstDay, dayOf(after)));
  for (; day <= lastDay; day = nextDueDay(schedule, day + 1)) {
    for (const minute of minutes) wallTimes.push(wallTimeFrom(day, minute));
  }
  return wallTimes.filter((wallTime) => wallTime > after && wallTime <= until);
}

/** When a pill was or will be due, by the schedule and under the label of each day. */
export function pillTimetable(pill: Pill, range: DayRange, zone: Zone): DueItem[] {
  const labelOf = (wallTime: number): PillLabel =>
    pill.formerLabels.length > 0 ? labelAt(pill, firingInstant(wallTime, zone)) : { name: pill.name, dose: pill.dose };
  return schedulePeriodsOf(pill)
    .flatMap((period) => wallTimesIn(range, period, zone))
    .map((wallTime) => ({
      sourceId: pill.id,
      profileId: pill.profileId,
      type: 'medicine',
      wallTime,
      ...labelOf(wallTime),
    }));
}

/** For a reminder that has no pill. It keeps no history, so it is due only since it was last saved. */
export function reminderTimetable(reminder: Reminder, range: DayRange, zone: Zone): DueItem[] {
  const { id: sourceId, profileId, type, title: name, time, updatedAt, enabled } = reminder;
  const schedule = { ...reminder, times: enabled ? [time] : [], after: updatedAt, until: Infinity };
  return wallTimesIn(range, schedule, zone).map((wallTime) => ({
    sourceId,
    profileId,
    type,
    wallTime,
    name,
    dose: '',
  }));
}
