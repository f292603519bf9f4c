import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { DRUG_PREFIX_LENGTH } from '@/src/validators/api';
import { MAX_LABEL_LENGTH } from '@/src/validators/records';

import { drugs } from '../schema';

const MAX_NAMES = 500;
const querySchema = z.object({
  prefix: z
    .string()
    .min(DRUG_PREFIX_LENGTH)
    .max(MAX_LABEL_LENGTH)
    .regex(/^\P{Cc}+$/u)
    .toLowerCase(),
});

export function drugRoutes(api: FastifyInstance): void {
  api.get('/drugs', async ({ db, query }) => {
    const wordStart = ` ${querySchema.parse(query).prefix}`;
    const found = await db
      .select({ name: drugs.name, labelRef: drugs.labelRef })
      .from(drugs)
      .where(sql`strpos(' ' || ${drugs.key}, ${wordStart}) > 0`)
      .orderBy(sql`length(${drugs.key})`, drugs.key)
      .limit(MAX_NAMES);
    return { drugs: found };
  });
}
