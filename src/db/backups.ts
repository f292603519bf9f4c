import { compareVersions } from '@/src/domain/merge';
import { BACKUP_VERSION, type BackupFile } from '@/src/validators/backup';
import { recordKinds } from '@/src/validators/record-kinds';
import { byKind, filterRecords, ownerOf, recordsBy } from '@/src/validators/record-sets';
import { instantSchema, type Records } from '@/src/validators/records';

import { NO_MARK, syncMarkKey } from './account';
import { allRecords } from './all-records';
import { deviceKey } from './engine/device-values';
import { healthLinkKey } from './health-link';
import { asEdit } from './stamps';
import type { Store } from './store';
import type { Transaction } from './transaction';

export const REPLACED_FILE = 'replaced-logbook';
/** When the logbook in REPLACED_FILE was replaced. */
export const replacedAtKey = deviceKey('replacedAt', instantSchema.nullable(), null);

/** What was deleted stays out of a backup, except records that live ones still show. */
export function backupOf(held: Records, exportedAt: number): BackupFile {
  const profileIds = new Set(held.profiles.flatMap(({ id, deleted }) => (deleted ? [] : id)));
  const kept = filterRecords(
    held,
    (record, kind) => profileIds.has(ownerOf(record)) && (!record.deleted || 'keptWhenDeleted' in recordKinds[kind]),
  );
  return { version: BACKUP_VERSION, exportedAt, ...kept };
}

export const backupText = (store: Store): Promise<string> =>
  store.write(async () => JSON.stringify(backupOf(await allRecords(store), store.now())));

/** Keeps a copy of the logbook, and gives all its records. */
async function setAside(store: Store, transaction: Transaction): Promise<Records> {
  const held = await allRecords(store);
  if (store.profiles.live.length > 0) {
    transaction.setDeviceFile(REPLACED_FILE, JSON.stringify(backupOf(held, store.now())));
    transaction.setDeviceValue(replacedAtKey, store.now());
  }
  // The user did not reject the health samples that go with the rest, so the next import may bring them back.
  const link = store.device.get(healthLinkKey);
  if (link) transaction.setDeviceValue(healthLinkKey, { ...link, cursors: {} });
  return held;
}

/** Replaces the logbook with edits made now, which sync carries to every device. */
export async function replaceEverywhere(store: Store, transaction: Transaction, replacement: Records): Promise<void> {
  const keptIds = byKind((kind) => new Set(replacement[kind].map(({ id }) => id)));
  const lacking = filterRecords(
    await setAside(store, transaction),
    ({ id, deleted }, kind) => !deleted && !keptIds[kind].has(id),
  );
  const removed = recordsBy((kind) => lacking[kind].map((record) => ({ ...record, deleted: true })));
  await transaction.save({ ...removed, readings: removed.readings.map((each) => ({ ...each, healthSampleId: null })) });
  // What already equals the backup is left alone, or every device would fetch, and write to its health store, all of it again.
  const edit = asEdit(store.now());
  await transaction.put(replacement, (record, held, kind) =>
    held && compareVersions(held.record, { ...record, updatedAt: held.record.updatedAt }) === 0
      ? null
      : edit(record, held, kind),
  );
}

/** Replaces the logbook on this device alone. Records keep their age, so an old backup cannot undo newer edits. */
export async function replaceHere(store: Store, transaction: Transaction, replacement: Records): Promise<void> {
  await forgetLogbook(store, transaction);
  await transaction.put(replacement, (record) => ({ record, queued: true }));
  transaction.setDeviceValue(syncMarkKey, NO_MARK);
}

export async function forgetLogbook(store: Store, transaction: Transaction): Promise<void> {
  await transaction.erase(await setAside(store, transaction));
}
