import * as z from 'zod';

import { A1C_UNITS } from '@/src/domain/entries/a1c';
import { PERIODS } from '@/src/domain/readings/periods';
import { idSchema, instantSchema, note, synced } from '@/src/validators/record-fields';

export const MAX_FILE_NAME_LENGTH = 200;
export const MAX_RECIPE_LENGTH = 40_000;
export const MAX_EARLIER_ROWS = 20;
export const MAX_IMPORTED_PILLS = 500;

const label = z.string().max(200);

/** What a file's row held, under the names of its record's fields. Blank cells are left out. */
const rowSchema = z.strictObject({
  /** Absent on a row that a release before 0.4 imported. */
  importId: idSchema.optional(),
  /** Its position among that import's headers, unless it is the first. */
  header: z.int().min(1).optional(),
  /** On the day that the record's id names. */
  minute: z.int().min(0).max(1439),
  period: z.enum(PERIODS),
  ...z
    .object({
      glucoseMgdl: z.number(),
      offScale: z.enum(['high', 'low']),
      weightKg: z.number(),
      a1c: z.strictObject({ value: z.number(), unit: z.enum(A1C_UNITS) }),
      note,
      pillIds: z.array(idSchema).max(100),
      name: label,
      amount: z.number(),
      dose: label,
      answer: z.enum(['taken', 'skipped']),
    })
    .partial().shape,
});

/** For a reading, a dose or an entry that came from a file. */
export const importedFields = {
  /** `earlier` has the rows that later files corrected, oldest first, so that each import can be undone. */
  imported: rowSchema.extend({ earlier: z.array(rowSchema).max(MAX_EARLIER_ROWS).optional() }).optional(),
};

const count = z.int().min(0);

/** One confirmed import. It syncs and is backed up, so that any device can list it, undo it and read its sheet alike. */
export const importSchema = z.object({
  ...synced,
  profileId: idSchema,
  fileName: z.string().max(MAX_FILE_NAME_LENGTH),
  importedAt: instantSchema,
  /** The date on the device at the time. */
  day: z.int().min(0).max(3_000_000),
  counts: z.strictObject({ readings: count, doses: count, entries: count, changed: count }),
  /** The days of its rows. */
  firstDay: z.int(),
  lastDay: z.int(),
  /** A key for each different header in the file. */
  headers: z.array(z.string().max(8)).max(500),
  /** The pills that its rows name, of those that an import added. */
  pillIds: z.array(idSchema).max(MAX_IMPORTED_PILLS),
  /** It took the place of an earlier import, which its Undo does not bring back. */
  hasReplaced: z.boolean(),
  /** What a person settled about the file, as JSON. One that this release cannot read only costs its questions again. */
  recipe: z.string().max(MAX_RECIPE_LENGTH),
});

export type Import = z.infer<typeof importSchema>;
export type ImportedRow = z.infer<typeof rowSchema>;
export type Imported = NonNullable<z.infer<typeof importedFields.imported>>;
