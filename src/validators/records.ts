import * as z from 'zod';

import { PERIODS, SERIES } from '@/src/domain/readings/periods';
import { GLUCOSE_UNITS, glucoseScales, storedLimits, WEIGHT_SYSTEMS } from '@/src/domain/readings/units';
import { RETEST_REASONS } from '@/src/domain/reminders/retest';

import { importedFields, importSchema } from './csv/import';
import { entrySchema } from './entries/entry';
import { doseSchema, label, pillChangeSchema, pillLabelSchema, pillSchema } from './medicines/records';
import { idSchema, instantSchema, momentFields, note, originFields, synced, weightKg, within } from './record-fields';
import { clockTimeSchema, recurrenceSchema } from './reminders/recurrence';

export { DOSE_ANSWERS, MAX_LABEL_LENGTH, MAX_PILL_TIMES } from './medicines/records';
export type { Dosage, Dose, Pill, PillChange, PillLabel, PillSchedule } from './medicines/records';
export { clockTimeSchema, isClockTime, MAX_INTERVAL, type Recurrence } from './reminders/recurrence';
export { EARLIEST_TAKEN_AT, idSchema, instantSchema, MAX_NOTE_LENGTH, READING_SOURCES } from './record-fields';

export const MAX_PROFILE_NAME_LENGTH = 40;
export const MAX_REFERENCE_LENGTH = 60;
export const MAX_PILLS_PER_READING = 100;

/** A medicine's reminders are its pill's times, so no stored reminder has that type. */
export const REMINDER_TYPES = ['medicine', 'doctor', 'measure', 'other'] as const;

const glucoseMgdl = within(storedLimits(glucoseScales));
const targetRange = { targetLowMgdl: glucoseMgdl, targetHighMgdl: glucoseMgdl };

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
  note,
  ...originFields,
  ...importedFields,
});

/** The ids of a reminder's notifications belong to one device, so they are not part of the record. */
export const reminderSchema = z.object({
  ...synced,
  profileId: idSchema,
  type: z.enum(REMINDER_TYPES).exclude(['medicine']),
  title: label.min(1),
  time: clockTimeSchema,
  ...recurrenceSchema.shape,
  /** With no `repeatDays` and no `interval`, the reminder fires once, on this date. */
  date: z.iso.date().nullable(),
  enabled: z.boolean(),
  /** Set from a reading. It rings at the instant `at`, which a change of the clocks does not move. */
  retest: z.strictObject({ reason: z.enum(RETEST_REASONS), readingId: idSchema, at: instantSchema }).optional(),
});

/** A dose or another reminder at one wall time. It is no record, but notifications carry it. */
export const dueItemSchema = z.object({
  ...pillLabelSchema.shape,
  sourceId: idSchema,
  profileId: idSchema,
  type: z.enum(REMINDER_TYPES),
  wallTime: instantSchema,
  /** Its amount varies, so Taken asks for the number. */
  asksAmount: z.literal(true).optional(),
});

/** Names these schemas in sync and in backup files. Raise it in any release that changes one. */
export const SCHEMA_VERSION = 3;

/** Owners come before what they own. */
export const recordSchemas = {
  profiles: profileSchema,
  pills: pillSchema,
  pillChanges: pillChangeSchema,
  reminders: reminderSchema,
  readings: readingSchema,
  doses: doseSchema,
  entries: entrySchema,
  imports: importSchema,
};

export type Profile = z.infer<typeof profileSchema>;
export type Reading = z.infer<typeof readingSchema>;
export type Reminder = z.infer<typeof reminderSchema>;
export type LogEntry = z.infer<typeof entrySchema>;

export type DueItem = z.infer<typeof dueItemSchema>;

export type RecordKind = keyof typeof recordSchemas;
export type RecordOf<Kind extends RecordKind> = z.infer<(typeof recordSchemas)[Kind]>;
export type AnyRecord = RecordOf<RecordKind>;
export type Records = { [Kind in RecordKind]: readonly RecordOf<Kind>[] };

/** A record before the store has stamped it. */
export type Unstamped<Stamped extends AnyRecord> = Omit<Stamped, 'updatedAt'>;
