import * as z from 'zod';

import { PERIODS, SERIES } from '@/src/domain/readings/periods';
import { GLUCOSE_UNITS, glucoseScales, storedLimits, WEIGHT_SYSTEMS, weightScales } from '@/src/domain/readings/units';
import { DAY_MS } from '@/src/domain/time/wall-clock';

export const MAX_PROFILE_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;
/** For a pill's name and dose, and a reminder's title. */
export const MAX_LABEL_LENGTH = 120;
export const MAX_PILLS_PER_READING = 100;
export const MAX_PILL_TIMES = 48;
/** How many former labels, and how many former schedules, a pill remembers. */
export const MAX_PILL_CHANGES = 200;
/** In days or months. */
export const MAX_INTERVAL = 999;
/** A day's margin keeps the wall-clock day from going negative in any zone. */
export const EARLIEST_TAKEN_AT = DAY_MS;
const LATEST_INSTANT = Date.UTC(9999, 0, 1);

export const READING_SOURCES = ['manual', 'health', 'csv', 'watch'] as const;
export const REMINDER_TYPES = ['medicine', 'doctor', 'measure', 'other'] as const;
export const DOSE_ANSWERS = ['taken', 'skipped'] as const;

// Every stored row is checked against it, and spelled out it matches a third quicker than with counts such as {8}.
const UUID = new RegExp(`^${[8, 4, 4, 4, 12].map((digits) => '[0-9a-f]'.repeat(digits)).join('-')}$`);
export const idSchema = z.string().regex(UUID);
/** Milliseconds since 1970 UTC. */
export const instantSchema = z.int().min(0).max(LATEST_INSTANT);
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const isClockTime = (time: string): boolean => clockTimeSchema.safeParse(time).success;

const within = ({ min, max }: { min: number; max: number }): z.ZodNumber => z.number().min(min).max(max);
const glucoseMgdl = within(storedLimits(glucoseScales));
const targetRange = { targetLowMgdl: glucoseMgdl, targetHighMgdl: glucoseMgdl };
const label = z.string().max(MAX_LABEL_LENGTH);
const weightKg = within(storedLimits(weightScales));
const synced = {
  id: idSchema,
  updatedAt: instantSchema,
  deleted: z.boolean(),
  /** On a deletion, and on a row imported again after one: the `updatedAt` of the version that was deleted. */
  deletedVersion: instantSchema.optional(),
};

const pillLabelSchema = z.object({ name: label.min(1), dose: label });
const takenPillSchema = pillLabelSchema.extend({ pillId: idSchema });

/** The days on which a pill or a reminder is due. */
const recurrenceSchema = z.object({
  /** 0 is Sunday. */
  repeatDays: z
    .array(z.int().min(0).max(6))
    .max(7)
    .default(() => [0, 1, 2, 3, 4, 5, 6]),
  /** Takes the place of `repeatDays`, counting from `firstDate`. */
  interval: z
    .object({ count: z.int().min(1).max(MAX_INTERVAL), unit: z.enum(['days', 'months']) })
    .nullable()
    .default(null),
  firstDate: z.iso.date().nullable().default(null),
  lastDate: z.iso.date().nullable().default(null),
});
const pillScheduleSchema = recurrenceSchema.extend({ times: z.array(clockTimeSchema).max(MAX_PILL_TIMES) });
/** Oldest first, each with the instant at which it was replaced. A mistake is read as the label after it. */
const formerLabels = z
  .array(pillLabelSchema.extend({ until: instantSchema, wasMistake: z.boolean() }))
  .max(MAX_PILL_CHANGES);
const formerSchedules = z.array(pillScheduleSchema.extend({ until: instantSchema })).max(MAX_PILL_CHANGES);
/** Whether an unanswered medicine rings once more. */
const followUp = z.boolean().default(false);

export const profileSchema = z.object({
  ...synced,
  name: z.string().min(1).max(MAX_PROFILE_NAME_LENGTH),
  glucoseUnit: z.enum(GLUCOSE_UNITS),
  weightSystem: z.enum(WEIGHT_SYSTEMS),
  ...targetRange,
  /** Each replaces the general range for its periods. */
  mealTargets: z.partialRecord(z.enum(SERIES), z.object(targetRange)).optional(),
  createdAt: instantSchema,
  /** When it last came back from a deletion, which each device tells its user. */
  revivedAt: instantSchema.optional(),
});

export const readingSchema = z.object({
  ...synced,
  profileId: idSchema,
  takenAt: z.int().min(EARLIEST_TAKEN_AT).max(LATEST_INSTANT),
  utcOffsetMinutes: z.int().min(-1080).max(1080),
  period: z.enum(PERIODS),
  glucoseMgdl,
  /** A meter's HI or LO, for which `glucoseMgdl` holds the limit. */
  offScale: z.enum(['high', 'low']).nullable().default(null),
  weightKg: weightKg.nullable(),
  /** The weight that an import gave this reading. It is not written to a health store, nor joined again once cleared. */
  joinedWeightKg: weightKg.nullable().default(null),
  pillIds: z.array(idSchema).max(MAX_PILLS_PER_READING),
  /** What the editor showed for the ticked pills. Read both through `pillsTakenWith`. */
  pillLabels: z.array(takenPillSchema).max(MAX_PILLS_PER_READING).optional(),
  note: z.string().max(MAX_NOTE_LENGTH),
  source: z.enum(READING_SOURCES),
  healthSampleId: z.string().max(200).nullable(),
});

export const pillSchema = z.object({
  ...synced,
  profileId: idSchema,
  ...pillLabelSchema.shape,
  ...pillScheduleSchema.shape,
  active: z.boolean(),
  followUp,
  labelRef: z.string().max(200).nullable(),
  formerLabels: formerLabels.default([]),
  formerSchedules: formerSchedules.default([]),
});

/** The ids of a reminder's notifications belong to one device, so they are not part of the record. */
export const reminderSchema = z.object({
  ...synced,
  profileId: idSchema,
  type: z.enum(REMINDER_TYPES),
  title: label.min(1),
  time: clockTimeSchema,
  ...recurrenceSchema.shape,
  /** With no `repeatDays` and no `interval`, the reminder fires once, on this date. */
  date: z.iso.date().nullable(),
  enabled: z.boolean(),
  followUp,
  pillId: idSchema.nullable(),
  /** Of a medicine that has no pill: its past, as a pill keeps it. */
  history: z.object({ formerLabels, formerSchedules }).optional(),
});

/** The answer to one dose. A dose that has none has no record. */
export const doseSchema = z.object({
  ...synced,
  profileId: idSchema,
  /** The pill, or a medicine reminder that has none. */
  sourceId: idSchema,
  ...pillLabelSchema.shape,
  dueWallTime: instantSchema,
  answer: z.enum(DOSE_ANSWERS),
  answeredAt: instantSchema,
});

/** A dose or another reminder at one wall time. It is no record, but notifications carry it. */
export const dueItemSchema = pillLabelSchema.extend({
  sourceId: idSchema,
  profileId: idSchema,
  type: z.enum(REMINDER_TYPES),
  wallTime: instantSchema,
});

/** Names these schemas in sync and in backup files. Raise it in any release that changes one. */
export const SCHEMA_VERSION = 3;

/** Owners come before what they own. */
export const recordSchemas = {
  profiles: profileSchema,
  pills: pillSchema,
  reminders: reminderSchema,
  readings: readingSchema,
  doses: doseSchema,
};

export type Profile = z.infer<typeof profileSchema>;
export type Reading = z.infer<typeof readingSchema>;
export type Pill = z.infer<typeof pillSchema>;
export type Reminder = z.infer<typeof reminderSchema>;
export type Dose = z.infer<typeof doseSchema>;

export type PillLabel = z.infer<typeof pillLabelSchema>;
export type TakenPill = z.infer<typeof takenPillSchema>;
export type Recurrence = z.infer<typeof recurrenceSchema>;
export type PillSchedule = z.infer<typeof pillScheduleSchema>;
export type DueItem = z.infer<typeof dueItemSchema>;

export type RecordKind = keyof typeof recordSchemas;
export type RecordOf<Kind extends RecordKind> = z.infer<(typeof recordSchemas)[Kind]>;
export type AnyRecord = RecordOf<RecordKind>;
export type Records = { [Kind in RecordKind]: readonly RecordOf<Kind>[] };

/** A record before the store has stamped it. */
export type Unstamped<Stamped extends AnyRecord> = Omit<Stamped, 'updatedAt'>;
