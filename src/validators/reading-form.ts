import * as z from 'zod';

import { PERIODS } from '@/src/domain/periods';
import { weightScales } from '@/src/domain/units';
import {
  dayFromText,
  dayOf,
  dayToText,
  isInFuture,
  MINUTE_MS,
  minuteFromText,
  minuteOfDay,
  minuteToText,
  type Moment,
  momentAtWallTime,
  wallTimeFrom,
  wallTimeOf,
  type Zone,
} from '@/src/domain/wall-clock';

import { orReject, reject, type Shown, textWithin, typedAmount, typedGlucose } from './problems';
import { EARLIEST_TAKEN_AT, isClockTime, MAX_NOTE_LENGTH, type Profile } from './records';

export interface ReadingFormContext {
  profile: Pick<Profile, 'glucoseUnit' | 'weightSystem'>;
  /** The reading's own moment, or for a new one when the editor opened. */
  moment: Moment;
  shownGlucose?: Shown;
  shownWeight?: Shown;
  now: () => number;
  zone: Zone;
}

export const dateAndTimeOf = (moment: Moment): { date: string; time: string } => ({
  date: dayToText(dayOf(wallTimeOf(moment))),
  time: minuteToText(minuteOfDay(wallTimeOf(moment))),
});

/** A reading taken in another zone stays in that zone when its time is corrected. */
function movedTo(wallTime: number, from: Moment, zone: Zone): Moment {
  const { utcOffsetMinutes } = from;
  if (zone(from.takenAt) === utcOffsetMinutes) return momentAtWallTime(wallTime, zone);
  return { takenAt: wallTime - utcOffsetMinutes * MINUTE_MS, utcOffsetMinutes };
}

export function readingFormSchema({ profile, moment, shownGlucose, shownWeight, now, zone }: ReadingFormContext) {
  const opened = dateAndTimeOf(moment);
  return z
    .object({
      glucose: z
        .string()
        .transform((text, context) =>
          orReject<number>(
            context,
            typedGlucose(text, profile.glucoseUnit, 'readings.problem.glucoseMissing', shownGlucose),
          ),
        ),
      weight: z
        .string()
        .transform((text, context) =>
          orReject<number | null>(context, typedAmount(text, weightScales[profile.weightSystem], shownWeight)),
        ),
      date: z.iso.date('common.problem.date'),
      time: z.string().refine(isClockTime, 'common.problem.time'),
      period: z.enum(PERIODS),
      pillIds: z.array(z.string()),
      note: z.string().transform(textWithin(MAX_NOTE_LENGTH)),
    })
    .transform(({ glucose, weight, date, time, ...rest }, context) => {
      const isMoved = date !== opened.date || time !== opened.time;
      const { takenAt, utcOffsetMinutes } = isMoved
        ? movedTo(wallTimeFrom(dayFromText(date), minuteFromText(time)), moment, zone)
        : moment;
      if (isMoved && isInFuture(takenAt, now())) reject(context, { key: 'readings.problem.future' }, 'time');
      if (takenAt < EARLIEST_TAKEN_AT) reject(context, { key: 'readings.problem.tooEarly' }, 'date');
      return { ...rest, takenAt, utcOffsetMinutes, glucoseMgdl: glucose, weightKg: weight };
    });
}

export type ReadingFormValues = z.input<ReturnType<typeof readingFormSchema>>;
export type ReadingFields = z.output<ReturnType<typeof readingFormSchema>>;
