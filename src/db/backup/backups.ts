import { allRecords } from '@/src/db/all-records';
import type { Store } from '@/src/db/store';
import { BACKUP_VERSION, type BackupFile } from '@/src/validators/backup/backup';
import { recordKinds } from '@/src/validators/record-kinds';
import { filterRecords, ownerOf } from '@/src/validators/record-sets';
import type { Records } from '@/src/validators/records';

/** What was deleted stays out of a backup, except records that live ones still show. */
export function backupOf(held: Records, exportedAt: number): BackupFile {
  const profileIds = new Set(held.profiles.flatMap(({ id, deleted }) => (deleted ? [] : id)));
  const kept = filterRecords(
    held,
    (record, kind) => profileIds.has(ownerOf(record)) && (!record.deleted || 'keptWhenDeleted' in recordKinds[kind]),
  );
  return { version: BACKUP_VERSION, exportedAt, ...kept };
}

export const currentBackup = (store: Store): Promise<BackupFile> =>
  store.write(async () => backupOf(await allRecords(store), store.now()));

export const backupText = async (store: Store): Promise<string> => JSON.stringify(await currentBackup(store));
