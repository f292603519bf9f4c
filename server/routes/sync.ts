import type { FastifyInstance } from 'fastify';

import { syncRequestSchema } from '@/src/validators/api';
import { RECORD_KINDS } from '@/src/validators/record-sets';

import { exchange, type Page } from '../history';

// A full page of the largest records that the schemas allow is under 9 MB.
const MAX_SYNC_BYTES = 10_000_000;

/** Records are stored as JSON, so they go out without being parsed. */
function replyText({ lastSyncAt, hasMore, stored }: Page): string {
  const lists = RECORD_KINDS.map(
    (kind) => `"${kind}":[${stored.flatMap((record) => (record.kind === kind ? record.body : [])).join()}]`,
  );
  return `{"lastSyncAt":"${lastSyncAt}","hasMore":${hasMore},"changes":{${lists.join()}}}`;
}

export function syncRoutes(api: FastifyInstance): void {
  api.post('/sync', { bodyLimit: MAX_SYNC_BYTES }, async ({ db, caller, body }, reply) => {
    const page = await exchange(db, caller, syncRequestSchema.parse(body));
    return reply.type('application/json').send(replyText(page));
  });
}
