import * as z from 'zod';

import { a1cScales } from '@/src/domain/entries/a1c';
import { importedFields } from '@/src/validators/csv/import';
import { idSchema, momentFields, note, originFields, synced, weightKg, within } from '@/src/validators/record-fields';

const a1cSchema = z.discriminatedUnion('unit', [
  z.strictObject({ value: within(a1cScales.percent), unit: z.literal('percent') }),
  z.strictObject({ value: within(a1cScales.mmolMol), unit: z.literal('mmolMol') }),
]);

/** What is logged without a glucose value: any of a weight, a lab A1c and a note. */
export const entrySchema = z.object({
  ...synced,
  profileId: idSchema,
  ...momentFields,
  weightKg: weightKg.nullable().default(null),
  a1c: a1cSchema.nullable().default(null),
  note: note.default(''),
  ...originFields,
  ...importedFields,
});
