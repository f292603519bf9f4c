import { saveTicks } from '@/src/db/medicines/ticks';
import type { Store } from '@/src/db/store';
import { saveChange } from '@/src/db/sync/change';
import type { Ticks } from '@/src/domain/medicines/due-choices';
import type { Reading, Unstamped } from '@/src/validators/records';

/** `reading` is as the person saw it. One that has been deleted since comes back. */
export const updateReading = (store: Store, reading: Reading, fields: Partial<Reading>): Promise<Reading> =>
  store.write((transaction) => saveChange(store, transaction, 'readings', reading, fields));

/** Adds the reading or, given `changes`, edits it, together with the doses that its ticks stand for. */
export function saveReading(
  store: Store,
  reading: Unstamped<Reading>,
  changes?: Partial<Reading>,
  ticks?: Ticks,
): Promise<Reading> {
  return store.write(async (transaction) => {
    if (!changes) await transaction.save({ readings: [reading] });
    const saved = changes
      ? await saveChange(store, transaction, 'readings', reading as Reading, changes)
      : transaction.changed.readings[0];
    await saveTicks(store, transaction, saved, ticks);
    return saved;
  });
}
