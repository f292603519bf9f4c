import { firingInstant } from '@/src/domain/reminders/firing-time';
import { nextDueDay } from '@/src/domain/reminders/recurrence';
import { type DayRange, dayOf, wallTimeAt, type Zone } from '@/src/domain/time/wall-clock';
import type { DueItem, Pill, PillLabel, Reminder } from '@/src/validators/records';

import { type DayDose, dosesOn } from './day-doses';
import { schedulePeriodsOf } from './pill-history';
import { labelAt } from './pill-labels';
import { asPill } from './reminder-history';

/** When a pill was or will be due, by the schedule and under the label of each day. */
export function pillTimetable(pill: Pill, range: DayRange, zone: Zone): (DueItem & DayDose)[] {
  const periods = schedulePeriodsOf(pill).map((period) => ({
    ...period,
    after: wallTimeAt(period.after, zone),
    until: period.until === Infinity ? Infinity : wallTimeAt(period.until, zone),
  }));
  const days = new Set<number>();
  for (const period of periods) {
    const lastDay = Math.min(range.lastDay, dayOf(period.until));
    let day = nextDueDay(period, Math.max(range.firstDay, dayOf(period.after)));
    for (; day <= lastDay; day = nextDueDay(period, day + 1)) days.add(day);
  }
  const labelOf = (wallTime: number): PillLabel =>
    pill.formerLabels.length > 0 ? labelAt(pill, firingInstant(wallTime, zone)) : { name: pill.name, dose: pill.dose };
  return [...days]
    .flatMap((day) => dosesOn(day, periods))
    .map((due) => ({
      sourceId: pill.id,
      profileId: pill.profileId,
      type: 'medicine',
      ...due,
      ...labelOf(due.wallTime),
    }));
}

/** For a reminder that is no medicine. It keeps no history, so it is listed only since it was last saved. */
export function reminderTimetable(reminder: Reminder, range: DayRange, zone: Zone): DueItem[] {
  const listed = asPill({ ...reminder, type: 'medicine', history: undefined });
  return pillTimetable(listed, range, zone).map((item) => ({ ...item, type: reminder.type }));
}
