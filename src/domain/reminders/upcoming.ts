import { addToGroup } from '@/src/domain/groups';
import { dayOf, minuteFromText, wallTimeAt, wallTimeFrom, type Zone } from '@/src/domain/time/wall-clock';
import type { Reminder } from '@/src/validators/records';

import { firingInstant } from './firing-time';
import { nextDueDay } from './recurrence';

interface DueTime {
  wallTime: number;
  at: number;
  reminders: Reminder[];
}

/** Each minute still to come at which something is due, in order. A day costs one pass over the reminders. */
export function* upcomingTimes(reminders: readonly Reminder[], now: number, zone: Zone): Generator<DueTime> {
  const wallNow = wallTimeAt(now, zone);
  let day = dayOf(wallNow);
  const dueDays = reminders.map((reminder) => nextDueDay(reminder, day));
  while (day < Infinity) {
    const byMinute = new Map<number, Reminder[]>();
    let nextDay = Infinity;
    for (let index = 0; index < reminders.length; index += 1) {
      const reminder = reminders[index];
      if (dueDays[index] === day) {
        addToGroup(byMinute, minuteFromText(reminder.time), reminder);
        dueDays[index] = nextDueDay(reminder, day + 1);
      }
      nextDay = Math.min(nextDay, dueDays[index]);
    }
    for (const [minute, due] of [...byMinute].sort(([a], [b]) => a - b)) {
      const wallTime = wallTimeFrom(day, minute);
      const at = wallTime > wallNow ? firingInstant(wallTime, zone) : now;
      if (at > now) yield { wallTime, at, reminders: due };
    }
    day = nextDay;
  }
}
