import { setImmediate } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';

import type { Database, Db } from './database';
import { faultSummary } from './errors';

// SQLite works on the thread that answers requests, so large deletions go in steps, with a pause after each.
const POSITIONS_PER_STEP = 5000;

async function removeExpired(db: Db): Promise<void> {
  const now = Date.now();
  for (const table of ['sessions', 'attempts'] as const)
    await db.deleteFrom(table).where('expiresAt', '<', now).execute();
  for (const { id } of await db.selectFrom('files').select('id').where('expiresAt', '<', now).execute()) {
    await db.deleteFrom('files').where('id', '=', id).execute();
    await setImmediate();
  }
}

async function removeHistory(db: Db, { id, head }: { id: string; head: number }): Promise<void> {
  for (let start = 0; start < head; start += POSITIONS_PER_STEP) {
    for (const table of ['records', 'commits'] as const) {
      await db
        .deleteFrom(table)
        .where('accountId', '=', id)
        .where('position', '>', start)
        .where('position', '<=', start + POSITIONS_PER_STEP)
        .execute();
    }
    await setImmediate();
  }
}

async function removeExpiredAndClosed({ db, compact }: Database): Promise<void> {
  const closed = await db.selectFrom('accounts').select(['id', 'head']).where('closedAt', 'is not', null).execute();
  await removeExpired(db);
  if (closed.length === 0) return;
  for (const account of closed) await removeHistory(db, account);
  await compact();
  // These rows hold nothing personal any more. They go last, so that an interrupted erasure is taken up again.
  for (const { id } of closed) await db.deleteFrom('accounts').where('id', '=', id).execute();
}

/** Removes what has expired, and erases closed accounts. What fails is logged and left for the next time. */
export function tidy(database: Database, log: FastifyBaseLogger): Promise<void> {
  return removeExpiredAndClosed(database).catch((error: unknown) =>
    log.error({ fault: faultSummary(error) }, 'Tidying failed'),
  );
}
