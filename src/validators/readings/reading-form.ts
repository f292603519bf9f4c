import * as z from 'zod';

import type { Ticks } from '@/src/domain/medicines/due-choices';
import { type ChosenTime, type EntryTime, entryTime } from '@/src/domain/readings/entry-time';
import type { Habit } from '@/src/domain/readings/habit';
import { PERIODS } from '@/src/domain/readings/periods';
import { type GlucoseUnit, type GlucoseValue, OFF_SCALE, weightScales } from '@/src/domain/readings/units';
import { wallTimeAt } from '@/src/domain/time/wall-clock';
import {
  orReject,
  type Problem,
  reject,
  type Shown,
  textWithin,
  typedAmount,
  typedGlucose,
} from '@/src/validators/forms/problems';
import { MAX_NOTE_LENGTH, type Profile } from '@/src/validators/records';

import { dateAndTimeFields, type MomentContext, typedMoment } from './moment-form';

export interface ReadingFormContext extends MomentContext {
  profile: Pick<Profile, 'glucoseUnit' | 'weightSystem'>;
  habit?: Habit;
  shownGlucose?: Shown;
  shownWeight?: Shown;
}

/** A number as `typedGlucose` reads it, or a meter's HI or LO. */
export function typedReading(text: string, unit: GlucoseUnit, shown?: Shown): Required<GlucoseValue> | Problem {
  const offScale = (['high', 'low'] as const).find((side) => OFF_SCALE[side].word === text.trim().toUpperCase());
  if (offScale) return { glucoseMgdl: OFF_SCALE[offScale].glucoseMgdl, offScale };
  const typed = typedGlucose(text, unit, 'readings.problem.glucoseMissing', shown);
  if (typeof typed === 'number') return { glucoseMgdl: typed, offScale: null };
  if (typed.key !== 'common.problem.otherUnit') return typed;
  // 15 is as likely to be a dangerous low as a value in mmol/L. 5.6 is not.
  const mayBeLow = unit === 'mgdl' && !/[.,٫]/.test(text);
  return { ...typed, key: mayBeLow ? 'readings.entry.problem.lowOrOtherUnit' : 'readings.entry.problem.otherUnit' };
}

interface Typed {
  glucose: string;
  weight: string;
  pillIds: string[];
  /** They become dose records, and are no field of the reading. */
  ticks?: Ticks;
  note: string;
}
export type ReadingDraft = Typed & ChosenTime;
/** A draft with what was not chosen filled in. */
export type ReadingFormValues = Typed & EntryTime;

export function readingFormSchema(form: ReadingFormContext) {
  const { profile, habit = [], shownGlucose, shownWeight, now, zone } = form;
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
      ...dateAndTimeFields,
      period: z.enum(PERIODS),
      pillIds: z.array(z.string()),
      note: z.string().transform(textWithin(MAX_NOTE_LENGTH)),
    })
    .transform(({ glucose, weight, date, time, ...rest }, context) => {
      return { ...rest, ...glucose, ...typedMoment({ date, time }, form, context), weightKg: weight };
    });
  return z
    .custom<ReadingDraft>()
    .transform((draft): ReadingFormValues => ({ ...draft, ...entryTime(draft, habit, wallTimeAt(now(), zone)) }))
    .pipe(fields);
}

export type ReadingFields = z.output<ReturnType<typeof readingFormSchema>>;
