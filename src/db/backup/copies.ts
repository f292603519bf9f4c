import * as z from 'zod';

import { accountKey } from '@/src/db/account/account';
import { deviceKey, FILE_PREFIX } from '@/src/db/engine/device-values';
import type { Store } from '@/src/db/store';
import { takeIn } from '@/src/db/sync/incoming';
import type { Transaction } from '@/src/db/transaction';
import { type BackupFile, BackupError, parseBackup } from '@/src/validators/backup/backup';
import { countLive } from '@/src/validators/record-sets';
import { idSchema, instantSchema } from '@/src/validators/records';

/** For a copy made by release 0.2.0, which noted no owner, or one whose entry in the list was damaged. */
export const UNKNOWN_OWNER = 'unknown';

const copySchema = z.object({
  id: z.int(),
  madeAt: instantSchema,
  /** A whole logbook that was replaced, or the unsent changes that release 0.3.0 kept of a removed one. */
  holds: z.enum(['replaced', 'unsent']),
  /** An account's id. Null for a logbook without one, until an account takes it up. */
  owner: z.string().nullable(),
  profileIds: z.array(idSchema),
  counts: z.record(z.string(), z.int()),
});

/** Records that left the logbook without being deleted, kept on this device as a backup file. */
export type Copy = z.infer<typeof copySchema>;
export const copiesKey = deviceKey('copies', z.array(copySchema), []);
const COPY_FOLDER = 'copy/';
export const copyFile = (id: number): string => COPY_FOLDER + id;

export function copyEntry(id: number, backup: BackupFile, owner: Copy['owner']): Copy {
  const profileIds = backup.profiles.map((profile) => profile.id);
  return { id, madeAt: backup.exportedAt, holds: 'replaced', owner, profileIds, counts: countLive(backup) };
}

export function keepCopy(transaction: Transaction, backup: BackupFile): void {
  const copies = transaction.deviceValue(copiesKey);
  const id = Math.max(backup.exportedAt, ...copies.map((copy) => copy.id + 1));
  const owner = transaction.deviceValue(accountKey)?.accountId ?? null;
  transaction.setDeviceFile(copyFile(id), JSON.stringify(backup));
  transaction.setDeviceValue(copiesKey, [copyEntry(id, backup, owner), ...copies]);
}

/** The copies that whoever's logbook is on the device may see, newest first. */
export function ownCopies(store: Store): Copy[] {
  const accountId = store.device.get(accountKey)?.accountId ?? null;
  const isOwn = ({ owner, profileIds }: Copy): boolean =>
    owner === UNKNOWN_OWNER
      ? accountId === null || profileIds.some((id) => store.profiles.get(id))
      : owner === accountId;
  return store.device.get(copiesKey).filter(isOwn);
}

export async function readCopy(store: Store, { id }: Pick<Copy, 'id'>): Promise<BackupFile> {
  const text = await store.readDeviceFile(copyFile(id));
  if (text === null) throw new BackupError('notFound');
  return parseBackup(text);
}

export function eraseCopy(transaction: Transaction, { id }: Copy): void {
  transaction.setDeviceFile(copyFile(id), null);
  const others = transaction.deviceValue(copiesKey).filter((copy) => copy.id !== id);
  transaction.setDeviceValue(copiesKey, others);
}

export function eraseCopiesOf(transaction: Transaction, owner: Copy['owner']): void {
  for (const copy of transaction.deviceValue(copiesKey)) if (copy.owner === owner) eraseCopy(transaction, copy);
}

export function handOverCopies(transaction: Transaction, from: Copy['owner'], to: Copy['owner']): void {
  const copies = transaction
    .deviceValue(copiesKey)
    .map((copy) => (copy.owner === from ? { ...copy, owner: to } : copy));
  transaction.setDeviceValue(copiesKey, copies);
}

/** Merges a copy of unsent changes into the logbook, and erases it. */
export function addCopyToLogbook(store: Store, copy: Copy): Promise<void> {
  return store.write(async (transaction) => {
    await takeIn(store, transaction, await readCopy(store, copy), 'copy');
    eraseCopy(transaction, copy);
  });
}

/** For after the list was damaged: the copies themselves are still there. */
export async function listCopiesAgain(store: Store, transaction: Transaction): Promise<void> {
  const listed = transaction.deviceValue(copiesKey);
  const found: Copy[] = [];
  for (const key of store.disk.keys.keysIn(FILE_PREFIX + COPY_FOLDER)) {
    const id = Number(key.split('/').pop());
    const backup = !listed.some((copy) => copy.id === id) && (await readCopy(store, { id }).catch(() => null));
    if (backup) found.push(copyEntry(id, backup, UNKNOWN_OWNER));
  }
  const newestFirst = [...listed, ...found].sort((a, b) => b.id - a.id);
  if (found.length > 0) transaction.setDeviceValue(copiesKey, newestFirst);
}
