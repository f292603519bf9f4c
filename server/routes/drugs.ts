import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import * as z from 'zod';

import { DRUG_PREFIX_LENGTH } from '@/src/validators/api';
import { MAX_LABEL_LENGTH } from '@/src/validators/records';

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
    const literal = querySchema.parse(query).prefix.replace(/[!%_]/g, '!$&');
    const found = await db
      .selectFrom('drugs')
      .select(['name', 'labelRef'])
      .where(sql<boolean>`' ' || key like ${`% ${literal}%`} escape '!'`)
      .orderBy(sql`length(key)`)
      .orderBy('key')
      .limit(MAX_NAMES)
      .execute();
    return { drugs: found };
  });
}
