import { startSyncOver } from '@/src/db/account/account';
import { allRecords } from '@/src/db/all-records';
import { forgetOlderImport } from '@/src/db/csv/imports';
import { healthLinkKey } from '@/src/db/health/link';
import { blankedWithProfiles } from '@/src/db/profiles/profiles';
import { profilesToRecheckKey } from '@/src/db/profiles/recovery';
import { shownProfilesKey } from '@/src/db/profiles/shown-profiles';
import type { Store } from '@/src/db/store';
import { noticesKey } from '@/src/db/sync/notices';
import { asEdit, queued } from '@/src/db/sync/stamps';
import type { Transaction } from '@/src/db/transaction';
import { byKind, filterRecords, ownerOf, recordsBy } from '@/src/validators/record-sets';
import type { Records } from '@/src/validators/records';

import { backupOf } from './backups';
import { keepCopy } from './copies';

function keepCopyOfLogbook(store: Store, transaction: Transaction, held: Records): void {
  if (store.profiles.live.length > 0) keepCopy(transaction, backupOf(held, store.now()));
}

/** The user did not reject the health samples that go with a logbook, so the next import may bring them back. */
function rewindHealthImport(store: Store, transaction: Transaction): void {
  const link = store.device.get(healthLinkKey);
  if (link) transaction.setDeviceValue(healthLinkKey, { ...link, cursors: {} });
}

/** Leaves no record on this device, nor anything noted about one, and tells no other device. `held` is all it has. */
export async function eraseLogbook(store: Store, transaction: Transaction, held: Records): Promise<void> {
  await transaction.erase(held);
  for (const { id } of store.profiles.all) forgetOlderImport(transaction, id);
  transaction.setDeviceValue(noticesKey, []);
  transaction.setDeviceValue(profilesToRecheckKey, {});
  transaction.setDeviceValue(shownProfilesKey, null);
  rewindHealthImport(store, transaction);
}

/** Replaces the logbook with edits made now, which sync carries to every device. */
export async function replaceEverywhere(store: Store, transaction: Transaction, replacement: Records): Promise<void> {
  const previous = await allRecords(store);
  keepCopyOfLogbook(store, transaction, previous);
  rewindHealthImport(store, transaction);
  const keptIds = byKind((kind) => new Set(replacement[kind].map(({ id }) => id)));
  const lacking = filterRecords(previous, ({ id }, kind) => !keptIds[kind].has(id));
  const [ofKeptProfiles, ofOthers] = [true, false].map((isKept) =>
    filterRecords(lacking, (record) => keptIds.profiles.has(ownerOf(record)) === isKept && !(isKept && record.deleted)),
  );
  const removed = recordsBy((kind) => ofKeptProfiles[kind].map((record) => ({ ...record, deleted: true })));
  for (const records of [removed, blankedWithProfiles(ofOthers)]) {
    await transaction.save({
      ...records,
      readings: records.readings.map((each) => ({ ...each, healthSampleId: null })),
    });
  }

  const asRestored = asEdit(store.now());
  await transaction.put(replacement, (record, held, kind) => (held ? asRestored(record, held, kind) : queued(record)));
}

/** Replaces the logbook on this device alone. Records keep their age, so an old backup cannot undo newer edits. */
export async function replaceHere(store: Store, transaction: Transaction, replacement: Records): Promise<void> {
  const previous = await allRecords(store);
  keepCopyOfLogbook(store, transaction, previous);
  await eraseLogbook(store, transaction, previous);
  await transaction.put(replacement, queued);
  startSyncOver(transaction, 'alone');
}
