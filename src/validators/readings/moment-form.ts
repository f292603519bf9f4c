import * as z from 'zod';

import {
  dayFromText,
  dayOfMoment,
  dayToText,
  isInFuture,
  MINUTE_MS,
  minuteFromText,
  minuteOfDay,
  minuteToText,
  type Moment,
  momentAt,
  momentAtWallTime,
  wallTimeFrom,
  wallTimeOf,
  type Zone,
} from '@/src/domain/time/wall-clock';
import { reject } from '@/src/validators/forms/problems';
import { EARLIEST_TAKEN_AT, isClockTime } from '@/src/validators/records';

export interface MomentContext {
  /** The moment of the record being edited. A new one is taken at the moment of saving. */
  moment?: Moment;
  now: () => number;
  zone: Zone;
}

export interface DateAndTime {
  date: string;
  time: string;
}

export const dateAndTimeFields = {
  date: z.iso.date('common.problem.date'),
  time: z.string().refine(isClockTime, 'common.problem.time'),
};

export const dateAndTimeOf = (moment: Moment): DateAndTime => ({
  date: dayToText(dayOfMoment(moment)),
  time: minuteToText(minuteOfDay(wallTimeOf(moment))),
});

/** What was logged in another zone stays in that zone when its time is corrected. */
function movedTo(wallTime: number, from: Moment, zone: Zone): Moment {
  const { utcOffsetMinutes } = from;
  if (zone(from.takenAt) === utcOffsetMinutes) return momentAtWallTime(wallTime, zone);
  return { takenAt: wallTime - utcOffsetMinutes * MINUTE_MS, utcOffsetMinutes };
}

/** The moment that a form's date and time name. Left as they were shown, they keep its seconds. */
export function typedMoment({ date, time }: DateAndTime, form: MomentContext, context: z.RefinementCtx): Moment {
  const { moment, now, zone } = form;
  const from = moment ?? momentAt(now(), zone);
  const unmoved = dateAndTimeOf(from);
  const isMoved = date !== unmoved.date || time !== unmoved.time;
  const { takenAt, utcOffsetMinutes } = isMoved
    ? movedTo(wallTimeFrom(dayFromText(date), minuteFromText(time)), from, zone)
    : from;
  if (isMoved && isInFuture(takenAt, now())) {
    const today = dateAndTimeOf({ takenAt: now(), utcOffsetMinutes }).date;
    if (date > today) reject(context, { key: 'readings.entry.problem.futureDate' }, 'date');
    else reject(context, { key: 'readings.problem.future' }, 'time');
  }
  if (takenAt < EARLIEST_TAKEN_AT) reject(context, { key: 'readings.problem.tooEarly' }, 'date');
  return { takenAt, utcOffsetMinutes };
}
