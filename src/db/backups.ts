import { compareVersions } from '@/src/domain/merge';
import { BACKUP_VERSION, type BackupFile } from '@/src/validators/backup';
import { NO_RECORDS, RECORD_KINDS } from '@/src/validators/record-sets';
import { instantSchema, type Records } from '@/src/validators/records';

import { NO_MARK, syncMarkKey } from './account';
import { allRecords } from './all-records';
import { deviceKey } from './device-values';
import { localEdit } from './entry';
import { healthLinkKey } from './health-link';
import { FORGOTTEN_AT } from './outbox';
import type { Store } from './store';
import type { ResolveAny, Transaction } from './transaction';

export const REPLACED_FILE = 'replaced-logbook';
/** When the logbook in REPLACED_FILE was replaced. */
export const replacedAtKey = deviceKey('replacedAt', instantSchema.nullable(), null);

const forget: ResolveAny = (record) => ({
  record: { ...record, deleted: true, updatedAt: FORGOTTEN_AT },
  queued: false,
});

const liveRecords = (store: Store): Promise<Records> => allRecords(store, ({ record }) => !record.deleted);

/** What was deleted stays out of the file, except pills, whose names old readings still show. */
function backupTextOf(store: Store, live: Records): string {
  const profileIds = new Set(live.profiles.map((profile) => profile.id));
  const isOwned = (record: { profileId: string }): boolean => profileIds.has(record.profileId);
  return JSON.stringify({
    version: BACKUP_VERSION,
    exportedAt: store.now(),
    profiles: live.profiles,
    pills: store.pills
      .entries()
      .map((entry) => entry.record)
      .filter((pill) => isOwned(pill) && pill.updatedAt !== FORGOTTEN_AT),
    reminders: live.reminders.filter(isOwned),
    readings: live.readings.filter(isOwned),
  } satisfies BackupFile);
}

export const backupText = (store: Store): Promise<string> =>
  store.write(async () => backupTextOf(store, await liveRecords(store)));

/** Keeps a copy of the logbook, and gives its live records that `replacement` lacks, as deleted. */
async function setAside(store: Store, transaction: Transaction, replacement: Records): Promise<Records> {
  const live = await liveRecords(store);
  if (live.profiles.length > 0) {
    transaction.setDeviceFile(REPLACED_FILE, backupTextOf(store, live));
    transaction.setDeviceValue(replacedAtKey, store.now());
  }
  const lacking = RECORD_KINDS.map((kind) => {
    const keptIds = new Set(replacement[kind].map((record) => record.id));
    return [kind, live[kind].filter(({ id }) => !keptIds.has(id)).map((record) => ({ ...record, deleted: true }))];
  });
  const removed = Object.fromEntries(lacking) as Records;

  // The user did not reject the health samples that go with the rest, so the next import may bring them back.
  const link = store.device.get(healthLinkKey);
  if (link) transaction.setDeviceValue(healthLinkKey, { ...link, cursors: {} });
  return { ...removed, readings: removed.readings.map((reading) => ({ ...reading, healthSampleId: null })) };
}

/** Replaces the logbook with edits made now, which sync carries to every device. */
export async function replaceEverywhere(store: Store, transaction: Transaction, replacement: Records): Promise<void> {
  await transaction.save(await setAside(store, transaction, replacement));
  // What already equals the backup is left alone, or every device would fetch, and write to its health store, all of it again.
  await transaction.put(replacement, (record, held) =>
    held && compareVersions(held.record, { ...record, updatedAt: held.record.updatedAt }) === 0
      ? null
      : localEdit<typeof record>(store.now())(record, held),
  );
}

/**
 * Replaces the logbook on this device alone. Records keep their age and no deletions are queued,
 * so signing in later cannot let an old backup undo newer edits in the account. Only a deletion that this device
 * knows of is outranked: undoing one is the usual reason to restore.
 */
export async function replaceHere(store: Store, transaction: Transaction, replacement: Records): Promise<void> {
  await transaction.put(await setAside(store, transaction, replacement), forget);
  await transaction.put(replacement, (record, held) => ({
    record:
      held?.record.deleted && !record.deleted
        ? { ...record, updatedAt: Math.max(record.updatedAt, held.record.updatedAt + 1) }
        : record,
    queued: true,
  }));
  transaction.setDeviceValue(syncMarkKey, NO_MARK);
}

/** Leaves nothing that sync would send, not even deletions, which still hold their content. */
export async function forgetLogbook(store: Store, transaction: Transaction): Promise<void> {
  await setAside(store, transaction, NO_RECORDS);
  await transaction.put(await allRecords(store, () => true), forget);
}
