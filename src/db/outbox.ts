import { compareVersions } from '@/src/domain/merge';
import { loadRecordsBy, RECORD_KINDS } from '@/src/validators/record-sets';
import type { Records } from '@/src/validators/records';

import { allRecords } from './all-records';
import type { Store } from './store';
import type { ResolveAny, Transaction } from './transaction';

export interface OutboxPage {
  records: Records;
  isFull: boolean;
}

export const mayHaveQueued = (store: Store): boolean => RECORD_KINDS.some((kind) => store.table(kind).mayHaveQueued);

/**
 * Up to `size` queued records, owners first. A profile's deletion goes last, so whatever another device still holds
 * of that profile when it arrives is something that the deletion did not know of.
 */
export async function readOutbox(store: Store, size = Infinity): Promise<OutboxPage> {
  const profiles = await store.profiles.queued(Infinity);
  let room = size;
  const records = await loadRecordsBy(async (kind) => {
    const waiting =
      kind === 'profiles' ? profiles.filter(({ deleted }) => !deleted) : await store.table(kind).queued(room);
    const taken = waiting.slice(0, room);
    room -= taken.length;
    return taken;
  });
  const deletions = profiles.filter(({ deleted }) => deleted).slice(0, room);
  return { records: { ...records, profiles: [...records.profiles, ...deletions] }, isFull: room === deletions.length };
}

/** Takes a sent page out of the queue. A record that was edited since it was read stays in. */
export async function acknowledge(transaction: Transaction, sent: Records): Promise<void> {
  await transaction.setQueued(sent, false);
  await transaction.tidyOutbox();
}

export const newerWins: ResolveAny = (incoming, held) =>
  !held || compareVersions(incoming, held.record) > 0 ? { record: incoming, queued: false } : null;

export async function queueEverything(store: Store, transaction: Transaction): Promise<void> {
  await transaction.setQueued(await allRecords(store, ({ queued }) => !queued), true);
}
