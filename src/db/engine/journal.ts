// A batch too large for one atomic call first stores what its keys held. Erasing that journal commits the batch;
// while it is there, the batch counts as not written and is taken back.
import * as z from 'zod';

import { parsedJson } from '@/src/domain/parsed-json';

import { StoreError } from './errors';
import { addValue, getWhole, partKeys } from './long-values';
import { type Batch, erasing, getAll, inCalls, type KeyValueStorage, removeErased, setAll } from './storage';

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

/** Last call first, writing only what differs, so that it needs no room that the batch did not have. */
async function putBack(storage: KeyValueStorage, before: Batch): Promise<void> {
  for (const call of inCalls(Object.keys(before)).reverse()) {
    const entries = call.map((key) => [key, before[key]]);
    // Removing what the batch added makes room. Only a write is sure to last, so what is left of it is written over.
    await removeErased(storage, Object.fromEntries(entries));
    const stored = await getAll(storage, call);
    await setAll(storage, Object.fromEntries(entries.filter(([, text], at) => text !== stored[at])));
  }
}

function refuseDamaged(): never {
  throw new StoreError('damaged', JOURNAL_KEY);
}

/** Takes back an unfinished batch, if there is one. Safe to interrupt and repeat. A damaged journal changes nothing. */
export async function rollBack(
  storage: KeyValueStorage,
  onDamaged: (text: string) => void = refuseDamaged,
): Promise<void> {
  const [stored] = await getAll(storage, [JOURNAL_KEY]);
  if (!stored) return;
  const [text] = await getWhole(storage, [JOURNAL_KEY]);
  const before = journalSchema.safeParse(parsedJson(text)).data;
  if (!before) return onDamaged(text);
  await putBack(storage, before);
  await eraseJournal(storage, stored);
}
