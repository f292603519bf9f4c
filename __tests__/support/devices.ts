import { allRecords } from '@/src/db/all-records';
import { MemoryStorage } from '@/src/db/engine/memory-storage';
import { loadStore } from '@/src/db/storage/open';
import type { Store } from '@/src/db/store';

export const newStore = (now?: () => number) => loadStore(new MemoryStorage(), now);

/** Every record that passes `test`, by kind and id. */
export async function heldBy(store: Store, test = (_entry) => true) {
  const kinds = Object.entries(await allRecords(store, test));
  return Object.fromEntries(
    kinds.flatMap(([kind, records]) => records.map((record) => [`${kind}/${record.id}`, record])),
  );
}

export const liveIn = (store: Store) => heldBy(store, ({ record }) => !record.deleted);
export const queuedIn = async (store: Store) => Object.values(await heldBy(store, (entry) => entry.queued));

export const withoutStamps = (held) =>
  Object.fromEntries(
    Object.entries(held).map(([key, record]) => [
      key,
      { ...record, updatedAt: undefined, edits: undefined, automatic: undefined },
    ]),
  );
