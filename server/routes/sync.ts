import type { FastifyInstance } from 'fastify';

import { namedVersionSchema, outdatedSide, syncRequestSchema } from '@/src/validators/api';
import { RECORD_KINDS } from '@/src/validators/record-sets';
import { SCHEMA_VERSION } from '@/src/validators/records';

import { HttpError } from '../errors';
import { exchange, type Page } from '../sync/exchange';
import { countJsonValues } from '../sync/json-size';

// A device whose page is refused as too large sends smaller ones.
const MAX_SYNC_BYTES = 10_000_000;
const MAX_SYNC_VALUES = 200_000;

/** Records are stored as JSON, so they go out without being parsed. As one text, a page would be copied twice more. */
function replyBytes({ lastSyncAt, hasMore, stored }: Page): Buffer {
  const parts = [`{"schemaVersion":${SCHEMA_VERSION},"lastSyncAt":"${lastSyncAt}","hasMore":${hasMore},"changes":{`];
  for (const kind of RECORD_KINDS) {
    const texts = stored.filter((records) => records.kind === kind).map(({ json }) => json);
    parts.push(`"${kind}":[`, texts.join(), kind === RECORD_KINDS.at(-1) ? ']}}' : '],');
  }
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

function parsePage(json: Buffer): unknown {
  if (json.length > 2 * MAX_SYNC_VALUES && countJsonValues(json) > MAX_SYNC_VALUES) {
    throw new HttpError('tooLarge', 'This is more than a page of records');
  }
  try {
    return JSON.parse(json.toString());
  } catch {
    throw new HttpError('badRequest', 'The body is not JSON');
  }
}

export async function syncRoutes(api: FastifyInstance): Promise<void> {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('application/json', { parseAs: 'buffer' }, async (_request: unknown, json: Buffer) =>
    parsePage(json),
  );

  api.post('/sync', { bodyLimit: MAX_SYNC_BYTES }, async ({ db, caller, body }, reply) => {
    const outdated = outdatedSide(namedVersionSchema.parse(body).schemaVersion, SCHEMA_VERSION);
    if (outdated) throw new HttpError(outdated, `Update the ${outdated === 'appOutdated' ? 'app' : 'server'} to sync`);
    const page = await exchange(db, caller, syncRequestSchema.parse(body));
    return reply.type('application/json; charset=utf-8').send(replyBytes(page));
  });
}
