import { addToGroup } from '@/src/domain/groups';
import { dayOf, minuteFromText, wallTimeAt, wallTimeFrom, type Zone } from '@/src/domain/time/wall-clock';

import { type Alarm, holdsAt } from './alarms';
import { firingInstant } from './firing-time';
import { nextDueDay } from './recurrence';

interface DueTime {
  wallTime: number;
  at: number;
  alarms: Alarm[];
}

function dueDayFrom(alarm: Alarm, fromDay: number): number {
  if (alarm.until === undefined) return nextDueDay(alarm, fromDay);
  const day = nextDueDay(alarm, Math.max(fromDay, dayOf(alarm.after ?? 0)));
  return day > dayOf(alarm.until) ? Infinity : day;
}

/** Each minute still to come at which something is due, in order. A day costs one pass over the alarms. */
export function* upcomingTimes(all: readonly Alarm[], now: number, zone: Zone): Generator<DueTime> {
  const wallNow = wallTimeAt(now, zone);
  let day = dayOf(wallNow);
  const dueDays = all.map((alarm) => dueDayFrom(alarm, day));
  while (day < Infinity) {
    const byMinute = new Map<number, Alarm[]>();
    let nextDay = Infinity;
    for (let index = 0; index < all.length; index += 1) {
      const alarm = all[index];
      if (dueDays[index] === day) {
        addToGroup(byMinute, minuteFromText(alarm.time), alarm);
        dueDays[index] = dueDayFrom(alarm, day + 1);
      }
      nextDay = Math.min(nextDay, dueDays[index]);
    }
    for (const [minute, due] of [...byMinute].sort(([a], [b]) => a - b)) {
      const wallTime = wallTimeFrom(day, minute);
      const at = wallTime > wallNow ? firingInstant(wallTime, zone) : now;
      const alarms = at > now ? due.filter((alarm) => holdsAt(alarm, wallTime)) : [];
      if (alarms.length > 0) yield { wallTime, at, alarms };
    }
    day = nextDay;
  }
}
