import type { AnyRecord, Records } from '@/src/validators/records';

import type { Entry } from './entry';
import type { Store } from './store';

export type EntryTest = (entry: Entry<AnyRecord>) => boolean;

export const recordsWhere = <Held extends AnyRecord>(entries: readonly Entry<Held>[], test: EntryTest): Held[] =>
  entries.filter(test).map((entry) => entry.record);

/** Reads the whole logbook. Call it inside a write, so that nothing changes meanwhile. */
export async function allRecords(store: Store, test: EntryTest): Promise<Records> {
  const readings = await Promise.all(store.readings.profileIds().map((id) => store.readings.entries(id)));
  return {
    profiles: recordsWhere(store.profiles.entries(), test),
    pills: recordsWhere(store.pills.entries(), test),
    reminders: recordsWhere(store.reminders.entries(), test),
    readings: readings.flatMap((entries) => recordsWhere(entries, test)),
  };
}
