import { compareVersions } from '@/src/domain/merge';
import type { AnyRecord, Reading, Records } from '@/src/validators/records';

import { allRecords, type EntryTest, recordsWhere } from './all-records';
import type { Entry } from './entry';
import { OUTBOX_PREFIX, outboxBlock } from './outbox-keys';
import { ERASED } from './storage';
import type { Store } from './store';
import type { ResolveAny, Transaction } from './transaction';

export interface OutboxPage {
  records: Records;
  /** The outbox keys that were looked through. */
  blocks: string[];
  isFull: boolean;
}

/** The stamp of a record that is removed from this device only. It is never sent, and any real version beats it. */
export const FORGOTTEN_AT = 0;

const isQueued: EntryTest = (entry) => entry.queued;

function entriesOf(store: Store, block: string): Promise<Entry<Reading>[]> {
  const { profileId, range } = outboxBlock(block);
  return store.readings.entries(profileId, range);
}

/** Up to `size` queued records, owners first. */
export async function readOutbox(store: Store, size: number): Promise<OutboxPage> {
  let room = size;
  const take = <Held extends AnyRecord>(entries: Entry<Held>[]): Held[] => {
    const taken = recordsWhere(entries, isQueued).slice(0, room);
    room -= taken.length;
    return taken;
  };
  const records = {
    profiles: take(store.profiles.entries()),
    pills: take(store.pills.entries()),
    reminders: take(store.reminders.entries()),
    readings: [] as Reading[],
  };
  const blocks: string[] = [];
  for (const block of store.disk.keysUnder(OUTBOX_PREFIX)) {
    if (room === 0) break;
    records.readings.push(...take(await entriesOf(store, block)));
    blocks.push(block);
  }
  return { records, blocks, isFull: room === 0 };
}

/** Takes a sent page out of the queue. A record that was edited since it was read stays in. */
export async function acknowledge(store: Store, transaction: Transaction, page: OutboxPage): Promise<void> {
  await transaction.mark(page.records, false);
  const sentAt = new Map(page.records.readings.map((reading) => [reading.id, reading.updatedAt]));
  const isSettled: EntryTest = ({ record, queued }) => !queued || sentAt.get(record.id) === record.updatedAt;
  for (const block of page.blocks) {
    if ((await entriesOf(store, block)).every(isSettled)) transaction.batch[block] = ERASED;
  }
}

export const newerWins: ResolveAny = (incoming, held) =>
  !held || compareVersions(incoming, held.record) > 0 ? { record: incoming, queued: false } : null;

export function queueEverything(store: Store): Promise<void> {
  const wasSent: EntryTest = ({ record, queued }) => !queued && record.updatedAt !== FORGOTTEN_AT;
  return store.write(async (transaction) => transaction.mark(await allRecords(store, wasSent), true));
}
