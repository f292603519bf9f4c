import * as z from 'zod';

import { storedLimits, weightScales } from '@/src/domain/readings/units';
import { DAY_MS } from '@/src/domain/time/wall-clock';

export const MAX_NOTE_LENGTH = 500;
/** Stands where a deleted record's schema requires text. */
export const NO_NAME = '-';
/** A day's margin keeps the wall-clock day from going negative in any zone. */
export const EARLIEST_TAKEN_AT = DAY_MS;
const LATEST_INSTANT = Date.UTC(9999, 0, 1);

export const READING_SOURCES = ['manual', 'health', 'csv', 'watch'] as const;

// Every stored row is checked against it, and spelled out it matches a third quicker than with counts such as {8}.
const UUID = new RegExp(`^${[8, 4, 4, 4, 12].map((digits) => '[0-9a-f]'.repeat(digits)).join('-')}$`);
export const idSchema = z.string().regex(UUID);
/** Milliseconds since 1970 UTC. */
export const instantSchema = z.int().min(0).max(LATEST_INSTANT);

export const within = ({ min, max }: { min: number; max: number }): z.ZodNumber => z.number().min(min).max(max);
export const weightKg = within(storedLimits(weightScales));
export const note = z.string().max(MAX_NOTE_LENGTH);

export const MAX_EDITS = 200;

const editSchema = z.strictObject({
  id: z.string().max(40),
  at: instantSchema,
  automatic: z.literal(true).optional(),
  /** Those that the record still has from this edit: see `partsOf`. */
  parts: z.array(z.string().max(40)).max(50),
  /** By part, the values that it set and that lost to an edit which had not seen them. */
  outvoted: z.record(z.string().max(40), z.record(z.string(), z.unknown())).optional(),
});
export type Edit = z.infer<typeof editSchema>;

/** What tells one version of a record from another. Every other field is content, and is merged. */
export const synced = {
  id: idSchema,
  updatedAt: instantSchema,
  deleted: z.boolean(),
  /** Absent until the record is first changed. Read it through `editsOf`. */
  edits: z.array(editSchema).max(MAX_EDITS).readonly().optional(),
  /** On a record without `edits`: no person typed it. */
  automatic: z.literal(true).optional(),
  /** Written only by release 0.3.0: the `updatedAt` of the version that was deleted. */
  deletedVersion: instantSchema.optional(),
};

export const momentFields = {
  takenAt: z.int().min(EARLIEST_TAKEN_AT).max(LATEST_INSTANT),
  utcOffsetMinutes: z.int().min(-1080).max(1080),
};

export const originFields = { source: z.enum(READING_SOURCES), healthSampleId: z.string().max(200).nullable() };
