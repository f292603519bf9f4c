import { sql } from 'kysely';

import { RECORDS_PER_PAGE, type SyncRequest } from '@/src/validators/api';
import { countRecords, RECORD_KINDS } from '@/src/validators/record-sets';

import { withAccountLocked } from '../account/accounts';
import type { Caller } from '../account/sessions';
import type { Db } from '../database';
import { storeChanges, type StoredRecords } from './changes';
import { cursorText, type Head, positionOf } from './cursor';

export interface Page {
  lastSyncAt: string;
  hasMore: boolean;
  stored: StoredRecords[];
}

// One text for each kind is far quicker to fetch than a row for each record.
const JSON_OF_EACH_KIND = RECORD_KINDS.map((kind) =>
  sql<string | null>`string_agg(body, ',') filter (where kind = ${sql.lit(kind)})`.as(kind),
);

/** Reads up to `end`. What lies between `end` and `latest` came from this device, and is not sent back to it. */
async function readPage(db: Db, accountId: string, start: number, end: number, latest: Head): Promise<Page> {
  // Positions are unique, so a window of them bounds the work whatever plan the database picks.
  const stored: StoredRecords[] = [];
  let [reached, count] = [start, 0];
  while (reached < end && count < RECORDS_PER_PAGE / 2) {
    const next = Math.min(end, reached + RECORDS_PER_PAGE - count);
    const inWindow = await db
      .selectFrom('records')
      .select([sql<number>`count(*)`.as('count'), ...JSON_OF_EACH_KIND])
      .where('accountId', '=', accountId)
      .where('position', '>', reached)
      .where('position', '<=', next)
      .executeTakeFirstOrThrow();
    for (const kind of RECORD_KINDS) if (inWindow[kind] !== null) stored.push({ kind, json: inWindow[kind] });
    count += inWindow.count;
    reached = next;
  }
  const hasMore = reached < end;
  return { stored, hasMore, lastSyncAt: cursorText({ ...latest, position: hasMore ? reached : latest.head }) };
}

/** Takes in one page of a device's changes, and gives one page of what that device lacks. */
export async function exchange(db: Db, caller: Caller, { lastSyncAt, changes }: SyncRequest): Promise<Page> {
  const { accountId, quotaBytes } = caller;
  const start = await positionOf(db, caller, lastSyncAt);
  if (countRecords(changes) === 0) return readPage(db, accountId, start, caller.head, caller);

  return withAccountLocked(db, accountId, async (tx, account) => {
    const { latest, differing } = await storeChanges(tx, account, quotaBytes, changes);
    const page = await readPage(tx, accountId, start, account.head, latest);
    return { ...page, stored: [...page.stored, ...differing] };
  });
}
