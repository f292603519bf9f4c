import { sql } from 'kysely';

import { RECORDS_PER_PAGE, type SyncRequest } from '@/src/validators/api';
import { countRecords } from '@/src/validators/record-sets';

import { withAccountLocked } from '../accounts';
import type { Caller } from '../auth/sessions';
import type { Db } from '../database';
import { storeChanges, type StoredRecords } from './changes';
import { cursorText, type Head, positionOf } from './cursor';

export interface Page {
  lastSyncAt: string;
  hasMore: boolean;
  stored: StoredRecords[];
}

/** Reads up to `end`. What lies between `end` and `latest` came from this device, and is not sent back to it. */
async function readPage(db: Db, accountId: string, start: number, end: number, latest: Head): Promise<Page> {
  // Positions are unique, so a window of them bounds the work whatever plan the database picks.
  const stored: StoredRecords[] = [];
  let [reached, count] = [start, 0];
  while (reached < end && count < RECORDS_PER_PAGE / 2) {
    const next = Math.min(end, reached + RECORDS_PER_PAGE - count);
    const inWindow = await db
      .selectFrom('records')
      .select(['kind', sql<string>`string_agg(body, ',')`.as('json'), sql<number>`count(*)`.as('count')])
      .where('accountId', '=', accountId)
      .where('position', '>', reached)
      .where('position', '<=', next)
.groupBy('kind').execute();
    stored.push(...inWindow);
    for (const ofKind of inWindow) count += ofKind.count;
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
    const { latest, newerStored } = await storeChanges(tx, account, quotaBytes, changes);
    const page = await readPage(tx, accountId, start, account.head, latest);
    return { ...page, stored: [...page.stored, ...newerStored] };
  });
}
