import * as z from 'zod';

import { PART_NAMES } from '@/src/domain/logs/filter';
import { PERIODS } from '@/src/domain/readings/periods';
import { dayFromText } from '@/src/domain/time/wall-clock';

import { idSchema } from './records';

/** Without `id`, an editor adds a record. Without `profileId`, it is for the active profile. */
export const editorParamsSchema = z.object({ id: idSchema.optional(), profileId: idSchema.optional() });

export const daySchema = z.iso.date().transform(dayFromText);

const wallTimeSchema = z.string().regex(/^\d+$/).transform(Number);

/** With `to` alone, the list starts at that date. `from` ends it, and needs `to`. The rest name a `Part`. */
export const findParamsSchema = z
  .object({
    from: daySchema.optional(),
    to: daySchema.optional(),
    part: z.enum(PART_NAMES).optional(),
    firstAt: wallTimeSchema.default(0),
    lastAt: wallTimeSchema.default(Number.MAX_SAFE_INTEGER),
  })
  .refine(({ from, to }) => from === undefined || (to !== undefined && from <= to))
  .transform(({ from, to, part, ...times }) => ({
    firstDay: from,
    lastDay: to,
    part: part && { name: part, ...times },
  }));

/** Both or neither: the cell of the sheet that a new reading is for. */
export const cellParamsSchema = z
  .object({ date: daySchema.optional(), period: z.enum(PERIODS).optional() })
  .refine(({ date, period }) => (date === undefined) === (period === undefined))
  .transform(({ date, period }) => (date !== undefined && period ? { day: date, period } : undefined));
