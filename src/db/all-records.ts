import { loadRecordsBy } from '@/src/validators/record-sets';
import type { AnyRecord, Records } from '@/src/validators/records';

import type { Entry } from './engine/table';
import type { Store } from './store';

export type EntryTest = (entry: Entry<AnyRecord>) => boolean;

export const isLive: EntryTest = ({ record }) => !record.deleted;

/** Reads the whole logbook, or one profile's part of it. Call it inside a write, so that nothing changes meanwhile. */
export const allRecords = (store: Store, test: EntryTest = () => true, profileId?: string): Promise<Records> =>
  loadRecordsBy(async (kind) => (await store.table(kind).entries(profileId)).filter(test).map(({ record }) => record));
