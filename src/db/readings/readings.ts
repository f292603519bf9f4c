import type { Store } from '@/src/db/store';
import { saveChange } from '@/src/db/sync/change';
import type { Reading } from '@/src/validators/records';

/** `reading` is as the person saw it. One that has been deleted since comes back. */
export const updateReading = (store: Store, reading: Reading, fields: Partial<Reading>): Promise<Reading> =>
  store.write((transaction) => saveChange(store, transaction, 'readings', reading, fields));
