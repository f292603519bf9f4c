import type { FastifyInstance } from 'fastify';

import { namedVersionSchema, outdatedSide, syncRequestSchema } from '@/src/validators/api';
import { RECORD_KINDS } from '@/src/validators/record-sets';
import { SCHEMA_VERSION } from '@/src/validators/records';

import { exchange, type Page } from '../history';
import { Refusal } from '../refusal';

// A full page of the largest records that the schemas allow is under 9 MB.
const MAX_SYNC_BYTES = 10_000_000;

/** Records are stored as JSON, so they go out without being parsed. */
function replyText({ lastSyncAt, hasMore, stored }: Page): string {
  const lists = RECORD_KINDS.map(
    (kind) => `"${kind}":[${stored.flatMap((record) => (record.kind === kind ? record.body : [])).join()}]`,
  );
  return `{"schemaVersion":${SCHEMA_VERSION},"lastSyncAt":"${lastSyncAt}","hasMore":${hasMore},"changes":{${lists.join()}}}`;
}

export function syncRoutes(api: FastifyInstance): void {
  api.post('/sync', { bodyLimit: MAX_SYNC_BYTES }, async ({ db, caller, body }, reply) => {
    const outdated = outdatedSide(namedVersionSchema.parse(body).schemaVersion, SCHEMA_VERSION);
    if (outdated) throw new Refusal(outdated, `Update the ${outdated === 'appOutdated' ? 'app' : 'server'} to sync`);
    const page = await exchange(db, caller, syncRequestSchema.parse(body));
    return reply.type('application/json').send(replyText(page));
  });
}
