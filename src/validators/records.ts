import * as z from 'zod';

import { PERIODS, SERIES } from '@/src/domain/readings/periods';
import { GLUCOSE_UNITS, glucoseScales, storedLimits, WEIGHT_SYSTEMS } from '@/src/domain/readings/units';

import { entrySchema } from './entries/entry';
import { idSchema, instantSchema, momentFields, note, originFields, synced, weightKg, within } from './record-fields';

export { EARLIEST_TAKEN_AT, idSchema, instantSchema, MAX_NOTE_LENGTH, READING_SOURCES } from './record-fields';

export const MAX_PROFILE_NAME_LENGTH = 40;
export const MAX_REFERENCE_LENGTH = 60;
/** For a pill's name and dose, and a reminder's title. */
export const MAX_LABEL_LENGTH = 120;
export const MAX_PILLS_PER_READING = 100;
export const MAX_PILL_TIMES = 48;
/** How many former labels, and how many former schedules, a pill remembers. */
export const MAX_PILL_CHANGES = 200;
/** In days or months. */
export const MAX_INTERVAL = 999;

export const REMINDER_TYPES = ['medicine', 'doctor', 'measure', 'other'] as const;
export const DOSE_ANSWERS = ['taken', 'skipped'] as const;

export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const isClockTime = (time: string): boolean => clockTimeSchema.safeParse(time).success;

const glucoseMgdl = within(storedLimits(glucoseScales));
const targetRange = { targetLowMgdl: glucoseMgdl, targetHighMgdl: glucoseMgdl };
const label = z.string().max(MAX_LABEL_LENGTH);

const pillLabelSchema = z.strictObject({ name: label.min(1), dose: label });
const takenPillSchema = pillLabelSchema.extend({ pillId: idSchema });

/** The days on which a pill or a reminder is due. */
const recurrenceSchema = z.strictObject({
  /** 0 is Sunday. */
  repeatDays: z
    .array(z.int().min(0).max(6))
    .max(7)
    .default(() => [0, 1, 2, 3, 4, 5, 6]),
  /** Takes the place of `repeatDays`, counting from `firstDate`. */
  interval: z
    .strictObject({ count: z.int().min(1).max(MAX_INTERVAL), unit: z.enum(['days', 'months']) })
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
  mealTargets: z.partialRecord(z.enum(SERIES), z.strictObject(targetRange)).optional(),
  /** A birth date or record number, for the top of a report. */
  reference: z.string().max(MAX_REFERENCE_LENGTH).optional(),
  /** The columns of the sheet, once chosen. Until then they are the periods in use. */
  sheetPeriods: z.array(z.enum(PERIODS)).min(1).max(PERIODS.length).optional(),
  createdAt: instantSchema,
  /** The older profile that this one's records have moved to, and that any which turn up later follow. */
  mergedInto: idSchema.optional(),
  /** Written only by release 0.3.0: when it came back from a deletion. */
  revivedAt: instantSchema.optional(),
});

export const readingSchema = z.object({
  ...synced,
  profileId: idSchema,
  ...momentFields,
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
  note,
  ...originFields,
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
  history: z.strictObject({ formerLabels, formerSchedules }).optional(),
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
export const dueItemSchema = z.object({
  ...pillLabelSchema.shape,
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
  entries: entrySchema,
};

export type Profile = z.infer<typeof profileSchema>;
export type Reading = z.infer<typeof readingSchema>;
export type Pill = z.infer<typeof pillSchema>;
export type Reminder = z.infer<typeof reminderSchema>;
export type Dose = z.infer<typeof doseSchema>;
export type LogEntry = z.infer<typeof entrySchema>;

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
