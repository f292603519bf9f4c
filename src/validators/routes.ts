import * as z from 'zod';

import { dayFromText } from '@/src/domain/time/wall-clock';

import { idSchema } from './records';

/** Without `id`, an editor adds a record. Without `profileId`, it is for the active profile. */
export const editorParamsSchema = z.object({ id: idSchema.optional(), profileId: idSchema.optional() });

export const daySchema = z.iso.date().transform(dayFromText);

/** With `to` alone, the list starts at that date. `from` ends it, and needs `to`. */
export const findParamsSchema = z
  .object({ from: daySchema.optional(), to: daySchema.optional() })
  .refine(({ from, to }) => from === undefined || (to !== undefined && from <= to))
  .transform(({ from, to }) => ({ firstDay: from, lastDay: to }));
