import * as z from 'zod';

import { deviceKey } from '@/src/db/engine/device-values';
import type { Store } from '@/src/db/store';
import { saveChange } from '@/src/db/sync/change';
import { type A1c, A1C_UNITS } from '@/src/domain/entries/a1c';
import type { LogEntry } from '@/src/validators/records';

/** The unit of the last A1c that was typed on this device. */
export const a1cUnitKey = deviceKey('a1cUnit', z.enum(A1C_UNITS).nullable(), null);

export type LabResult = LogEntry & { a1c: A1c };

const DAYS_PER_STEP = 128;

/** The last A1c results up to a day, however long before it, newest first. */
export async function lastLabResults(
  store: Store,
  profileId: string,
  lastDay: number,
  count: number,
): Promise<LabResult[]> {
  const days = [...store.entries.days(profileId, { firstDay: -Infinity, lastDay })];
  const results: LabResult[] = [];
  while (days.length > 0 && results.length < count) {
    const entries = (await store.entries.load(profileId, days.splice(-DAYS_PER_STEP))).flatMap((page) => page.live);
    results.push(...entries.filter((entry): entry is LabResult => entry.a1c !== null).reverse());
  }
  return results.slice(0, count);
}

/** `entry` is as the person saw it. One that has been deleted since comes back. */
export const updateEntry = (store: Store, entry: LogEntry, fields: Partial<LogEntry>): Promise<LogEntry> =>
  store.write((transaction) => saveChange(store, transaction, 'entries', entry, fields));
