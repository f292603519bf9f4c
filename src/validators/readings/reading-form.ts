import * as z from 'zod';

import { type ChosenTime, type EntryTime, entryTime } from '@/src/domain/readings/entry-time';
import type { Habit } from '@/src/domain/readings/habit';
import { PERIODS } from '@/src/domain/readings/periods';
import { type GlucoseUnit, type GlucoseValue, OFF_SCALE, weightScales } from '@/src/domain/readings/units';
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
  wallTimeAt,
  wallTimeFrom,
  wallTimeOf,
  type Zone,
} from '@/src/domain/time/wall-clock';
import {
  orReject,
  type Problem,
  reject,
  type Shown,
  textWithin,
  typedAmount,
  typedGlucose,
} from '@/src/validators/forms/problems';
import { EARLIEST_TAKEN_AT, isClockTime, MAX_NOTE_LENGTH, type Profile } from '@/src/validators/records';

export interface ReadingFormContext {
  profile: Pick<Profile, 'glucoseUnit' | 'weightSystem'>;
  /** The moment of the reading being edited. A new one is taken at the moment of saving. */
  moment?: Moment;
  habit?: Habit;
  shownGlucose?: Shown;
  shownWeight?: Shown;
  now: () => number;
  zone: Zone;
}

export const dateAndTimeOf = (moment: Moment): { date: string; time: string } => ({
  date: dayToText(dayOfMoment(moment)),
  time: minuteToText(minuteOfDay(wallTimeOf(moment))),
});

/** A reading taken in another zone stays in that zone when its time is corrected. */
function movedTo(wallTime: number, from: Moment, zone: Zone): Moment {
  const { utcOffsetMinutes } = from;
  if (zone(from.takenAt) === utcOffsetMinutes) return momentAtWallTime(wallTime, zone);
  return { takenAt: wallTime - utcOffsetMinutes * MINUTE_MS, utcOffsetMinutes };
}

/** A number as `typedGlucose` reads it, or a meter's HI or LO. */
export function typedReading(text: string, unit: GlucoseUnit, shown?: Shown): Required<GlucoseValue> | Problem {
  const offScale = (['high', 'low'] as const).find((side) => OFF_SCALE[side].word === text.trim().toUpperCase());
  if (offScale) return { glucoseMgdl: OFF_SCALE[offScale].glucoseMgdl, offScale };
  const typed = typedGlucose(text, unit, 'readings.problem.glucoseMissing', shown);
  if (typeof typed === 'number') return { glucoseMgdl: typed, offScale: null };
  // 15 is as likely to be a dangerous low as a value in mmol/L. 5.6 is not.
  const mayBeLow = unit === 'mgdl' && typed.key === 'common.problem.otherUnit' && !/[.,٫]/.test(text);
  return mayBeLow ? { ...typed, key: 'readings.entry.problem.lowOrOtherUnit' } : typed;
}

interface Typed {
  glucose: string;
  weight: string;
  pillIds: string[];
  note: string;
}
export type ReadingDraft = Typed & ChosenTime;
/** A draft with what was not chosen filled in. */
export type ReadingFormValues = Typed & EntryTime;

export function readingFormSchema(form: ReadingFormContext) {
  const { profile, moment, habit = [], shownGlucose, shownWeight, now, zone } = form;
  const fields = z
    .object({
      glucose: z.string().transform((text, context) => {
        const typed = typedReading(text, profile.glucoseUnit, shownGlucose);
        return 'key' in typed ? reject(context, typed) : typed;
      }),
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
      return { ...rest, ...glucose, takenAt, utcOffsetMinutes, weightKg: weight };
    });
  return z
    .custom<ReadingDraft>()
    .transform((draft): ReadingFormValues => ({ ...draft, ...entryTime(draft, habit, wallTimeAt(now(), zone)) }))
    .pipe(fields);
}

export type ReadingFields = z.output<ReturnType<typeof readingFormSchema>>;
