import { allRecords } from '@/src/db/all-records';
import type { Store } from '@/src/db/store';
import type { Transaction } from '@/src/db/transaction';
import { loadRecordsBy, NO_RECORDS, RECORD_KINDS } from '@/src/validators/record-sets';
import type { AnyRecord, Profile, RecordKind, Records } from '@/src/validators/records';

export type OutboxPart = 'all' | 'deletions' | 'nothing';

export interface OutboxPage {
  records: Records;
  isFull: boolean;
  /** False when live records were held back. */
  isWhole: boolean;
}

export const mayHaveQueued = (store: Store): boolean => RECORD_KINDS.some((kind) => store.table(kind).mayHaveQueued);

/**
 * Up to `size` queued records, owners first. A profile's deletion goes last, so whatever another device still holds
 * of that profile when it arrives is something that the deletion did not know of.
 */
export async function readOutbox(store: Store, size = Infinity, part: OutboxPart = 'all'): Promise<OutboxPage> {
  if (part === 'nothing') return { records: NO_RECORDS, isFull: false, isWhole: false };
  const onlyDeletions = part === 'deletions';
  let room = size;
  async function take(kind: RecordKind, test?: (record: AnyRecord) => boolean): Promise<AnyRecord[]> {
    const waiting = await store.table(kind).queued(test ? Infinity : room);
    const taken = (test ? waiting.filter(test) : waiting).slice(0, room);
    room -= taken.length;
    return taken;
  }
  const isDeletion = (record: AnyRecord): boolean => record.deleted;
  const records = await loadRecordsBy((kind) =>
    kind === 'profiles'
      ? take(kind, ({ deleted }) => !deleted && !onlyDeletions)
      : take(kind, onlyDeletions ? isDeletion : undefined),
  );
  const profiles = [...records.profiles, ...((await take('profiles', isDeletion)) as Profile[])];
  return { records: { ...records, profiles }, isFull: room === 0, isWhole: !onlyDeletions };
}

export async function queueEverything(store: Store, transaction: Transaction): Promise<void> {
  await transaction.setQueued(await allRecords(store, ({ queued }) => !queued), true);
}
