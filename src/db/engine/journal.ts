// A batch too large for one atomic call first stores what its keys held. Erasing that journal commits the batch;
// while it is there, the batch counts as not written and is taken back.
import * as z from 'zod';

import { addValue, getWhole, partKeys } from './long-values';
import { type Batch, erasing, getAll, type KeyValueStorage, removeErased, setAll } from './storage';

export const JOURNAL_KEY = 'journal';
const journalSchema = z.record(z.string(), z.string());

async function eraseJournal(storage: KeyValueStorage, stored: string): Promise<void> {
  const batch = erasing([JOURNAL_KEY, ...partKeys(JOURNAL_KEY, stored)]);
  await storage.setMany(batch);
  await removeErased(storage, batch);
}

/** After a failure, `rollBack` must succeed before the storage is used again. */
export async function setWithJournal(
  storage: KeyValueStorage,
  batch: Batch,
  isStored: (key: string) => boolean,
): Promise<void> {
  const before = erasing(Object.keys(batch));
  const overwritten = Object.keys(batch).filter(isStored);
  (await getAll(storage, overwritten)).forEach((value, at) => (before[overwritten[at]] = value));
  const journal: Batch = {};
  addValue(journal, JOURNAL_KEY, JSON.stringify(before));
  await storage.setMany(journal);
  await setAll(storage, batch);
  await eraseJournal(storage, journal[JOURNAL_KEY]);
}

/** Takes back an unfinished batch, if there is one. Safe to interrupt and repeat. */
export async function rollBack(storage: KeyValueStorage): Promise<void> {
  const [stored] = await getAll(storage, [JOURNAL_KEY]);
  if (!stored) return;
  const before = journalSchema.parse(JSON.parse((await getWhole(storage, [JOURNAL_KEY]))[0]));
  // On a full disk, removing what the batch added makes room for the rest.
  await removeErased(storage, before);
  await setAll(storage, before);
  await removeErased(storage, before);
  await eraseJournal(storage, stored);
}
