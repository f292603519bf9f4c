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

/** One for each time that rings, in the stretches that end after the wall time `since`. */
export const alarmsOf = (medicine: Medicine, since: number): Alarm[] => {
  const { id, profileId, name: title, followUp, silentTimes } = medicine;
  return duePeriods(medicine)
    .filter(({ until }) => until > since)
    .flatMap(({ times, ...period }) =>
      times
        .filter((time) => !silentTimes.includes(time))
        .map((time) => ({ ...period, id, profileId, type: 'medicine' as const, title, time, followUp })),
    );
};

export const holdsAt = ({ after = -Infinity, until = Infinity }: Alarm, wallTime: number): boolean =>
  wallTime > after && wallTime <= until;

/** A reminder keeps no history, so it is listed only since it was last saved. */
export function reminderTimetable(reminder: Reminder, range: DayRange, zone: Zone): DueItem[] {
  const { id: sourceId, profileId, type, title: name, time, updatedAt } = reminder;
  const period = { ...reminder, times: [time], after: wallTimeAt(updatedAt, zone), until: Infinity };
  return dueTimes([period], spanOf(range)).map((wallTime) => ({ sourceId, profileId, type, name, dose: '', wallTime }));
}
