import type { Medicine } from '@/src/domain/medicines/medicine';
import { duePeriods, dueTimes, type Span, spanOf } from '@/src/domain/medicines/timetable';
import { type DayRange, wallTimeAt, type Zone } from '@/src/domain/time/wall-clock';
import type { DueItem, Reminder } from '@/src/validators/records';

import type { DayRule } from './recurrence';

/** What rings at one time of day: a reminder, or one of a pill's times while one schedule holds. */
export interface Alarm extends DayRule, Partial<Span>, Pick<Reminder, 'profileId' | 'time' | 'title' | 'retest'> {
  /** Of the reminder or the pill. */
  id: string;
  type: DueItem['type'];
  followUp?: boolean;
}

/** A medicine is the same object until it changes, and every refill asks for all of them. */
const known = new WeakMap<Medicine, (Alarm & Span)[]>();

function everyAlarmOf(medicine: Medicine): (Alarm & Span)[] {
  const { id, profileId, name: title, followUp, silentTimes } = medicine;
  return duePeriods(medicine).flatMap(({ times, repeatDays, interval, firstDate, lastDate, after, until }) =>
    times
      .filter((time) => !silentTimes.includes(time))
      .map((time) => ({
        id,
        profileId,
        type: 'medicine' as const,
        title,
        time,
        followUp,
        repeatDays,
        interval,
        firstDate,
        lastDate,
        after,
        until,
      })),
  );
}

/** One for each time that rings, in the stretches that end after the wall time `since`. */
export function alarmsOf(medicine: Medicine, since: number): Alarm[] {
  if (!known.has(medicine)) known.set(medicine, everyAlarmOf(medicine));
  return known.get(medicine)!.filter(({ until }) => until > since);
}

export const holdsAt = ({ after = -Infinity, until = Infinity }: Alarm, wallTime: number): boolean =>
  wallTime > after && wallTime <= until;

/** A reminder keeps no history, so it is listed only since it was last saved. */
export function reminderTimetable(reminder: Reminder, range: DayRange, zone: Zone): DueItem[] {
  const { id: sourceId, profileId, type, title: name, time, updatedAt } = reminder;
  const period = { ...reminder, times: [time], after: wallTimeAt(updatedAt, zone), until: Infinity };
  return dueTimes([period], spanOf(range)).map((wallTime) => ({ sourceId, profileId, type, name, dose: '', wallTime }));
}
