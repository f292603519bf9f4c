import * as z from 'zod';

import { PERIODS } from '@/src/domain/readings/periods';
import { importedFields } from '@/src/validators/csv/import';
import { idSchema, instantSchema, synced } from '@/src/validators/record-fields';
import { clockTimeSchema, recurrenceSchema } from '@/src/validators/reminders/recurrence';

/** For a pill's name and dose, and a reminder's title. */
export const MAX_LABEL_LENGTH = 120;
export const MAX_PILL_TIMES = 48;
export const MAX_AMOUNT = 100_000;

export const DOSE_ANSWERS = ['taken', 'skipped'] as const;
export const DOSE_SOURCES = ['manual', 'tick', 'csv'] as const;

export const label = z.string().max(MAX_LABEL_LENGTH);
export const pillLabelSchema = z.strictObject({ name: label.min(1), dose: label });
const times = z.array(clockTimeSchema).max(MAX_PILL_TIMES);
export const pillScheduleSchema = recurrenceSchema.extend({ times });

const dosageSchema = z.strictObject({
  /** In the person's own words, such as "500 mg". Of an amount that varies, only the unit. */
  dose: label,
  /** Takes the place of `dose`. A due time has the dose of the nearest entry, so moving it keeps its amount. */
  doseByTime: z
    .array(z.strictObject({ time: clockTimeSchema, dose: label }))
    .max(MAX_PILL_TIMES)
    .default([]),
  /** The amount is asked for each time. */
  varies: z.boolean().default(false),
});

/** Its dosage, its schedule and `active` are as first entered. What has changed since is in `pillChanges`. */
export const pillSchema = z.object({
  ...synced,
  profileId: idSchema,
  name: label.min(1),
  ...dosageSchema.shape,
  ...pillScheduleSchema.shape,
  active: z.boolean(),
  /** Whether an unanswered dose rings once more. */
  followUp: z.boolean().default(false),
  labelRef: z.string().max(200).nullable(),
  /** Counts towards a day's insulin total. */
  isInsulin: z.boolean().default(false),
  /** Times that are due without ringing. */
  silentTimes: times.default([]),
  /** A person said that it is not the same as another pill of its name. */
  isSecondEntry: z.boolean().default(false),
  /** The pill that has its doses and its past, and any that turn up later. */
  mergedInto: idSchema.optional(),
});

export const pillChangeSchema = z.object({
  ...synced,
  profileId: idSchema,
  pillId: idSchema,
  /** A wall time. The change holds for doses after it. */
  from: instantSchema,
  change: z.discriminatedUnion('of', [
    z.strictObject({ of: z.literal('start') }),
    /** Holds for as long as the pill is deleted or merged. */
    z.strictObject({ of: z.literal('end') }),
    z.strictObject({ of: z.literal('name'), formerName: label.min(1) }),
    dosageSchema.extend({ of: z.literal('dose') }),
    /** Nothing is due between `from` and `firstDue`. */
    pillScheduleSchema.extend({ of: z.literal('schedule'), firstDue: instantSchema.nullable() }),
    z.strictObject({ of: z.literal('pause'), active: z.boolean() }),
  ]),
});

/** What was taken or skipped. A dose that was due and has no answer has no record. */
export const doseSchema = z.object({
  ...synced,
  profileId: idSchema,
  pillId: idSchema,
  /** As the person read them. */
  ...pillLabelSchema.shape,
  /** A number that was given in place of the one in `dose`. */
  amount: z.number().positive().max(MAX_AMOUNT).nullable().default(null),
  /** The due time that it answers. Null for an extra dose. */
  dueWallTime: instantSchema.nullable(),
  /** Release 0.3.0 listed it beside the doses that were due, so it counts for none of them. */
  isOffSchedule: z.literal(true).optional(),
  answer: z.enum(DOSE_ANSWERS),
  answeredAt: instantSchema,
  /** Null for a skip, and for a dose that was filled in later without its time. */
  takenWallTime: instantSchema.nullable().default(null),
  readingId: idSchema.nullable().default(null),
  period: z.enum(PERIODS).nullable().default(null),
  /** A `tick` was made in the reading editor, and counts for as long as that reading names the pill. */
  source: z.enum(DOSE_SOURCES).default('manual'),
  ...importedFields,
});

export type Pill = z.infer<typeof pillSchema>;
export type PillChange = z.infer<typeof pillChangeSchema>;
export type Dose = z.infer<typeof doseSchema>;
export type PillLabel = z.infer<typeof pillLabelSchema>;
export type PillSchedule = z.infer<typeof pillScheduleSchema>;
export type Dosage = z.infer<typeof dosageSchema>;
