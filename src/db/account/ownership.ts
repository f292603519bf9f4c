// A logbook belongs to one account or to none. It goes to no other until a person has been asked.
import { allRecords, isLive } from '@/src/db/all-records';
import { eraseCopiesOf, handOverCopies } from '@/src/db/backup/copies';
import { eraseLogbook } from '@/src/db/backup/replace-logbook';
import { DAMAGED_PREFIX } from '@/src/db/engine/damage';
import { madeLinksKey } from '@/src/db/reports/links';
import type { Store } from '@/src/db/store';
import { readOutbox } from '@/src/db/sync/outbox';
import { queued } from '@/src/db/sync/stamps';
import type { Transaction } from '@/src/db/transaction';
import { asVersion, wasEdited } from '@/src/domain/sync/edits';
import { byKind, countLive, countRecords, filterRecords } from '@/src/validators/record-sets';
import type { Records } from '@/src/validators/records';

import { type Account, accountKey, startSyncOver, syncProgressKey } from './account';

type Counts = Record<string, number>;

export type SignInQuestion =
  /** `ownerEmail` is that of another account which the logbook belongs to. */
  | { about: 'logbook'; names: string[]; counts: Counts; ownerEmail: string | null }
  | { about: 'deletions'; counts: Counts };

/** "keep" deletes nothing, on the device or in the account. "remove" takes the logbook off the device first. */
export type SignInChoice = 'keep' | 'remove' | 'sendDeletions';

/** False also after a signed-out restore, when the logbook is no longer the one that its account has seen. */
const isKnownTo = (store: Store, accountId: string | undefined): boolean =>
  accountId !== undefined &&
  store.device.get(accountKey)?.accountId === accountId &&
  store.device.get(syncProgressKey).catchingUp !== 'alone';

/** Those that a person made. A profile is deleted by nobody else, though it may go with the one it was merged into. */
const unsentDeletions = async (store: Store): Promise<Records> =>
  filterRecords(
    (await readOutbox(store)).records,
    (record, kind) => record.deleted && (kind === 'profiles' || wasEdited(record)),
  );

/** How many changes, deletions included, only this device has. */
export async function countUnsent(store: Store): Promise<number> {
  const hasSynced = store.device.get(syncProgressKey).lastSyncAt !== null;
  const isKnown = hasSynced && isKnownTo(store, store.device.get(accountKey)?.accountId);
  return countRecords(isKnown ? (await readOutbox(store)).records : await allRecords(store, isLive));
}

/** What must be asked before this account takes up the logbook. */
export async function signInQuestion(store: Store, accountId: string): Promise<SignInQuestion | null> {
  if (isKnownTo(store, accountId)) {
    const deletions = await unsentDeletions(store);
    if (countRecords(deletions) === 0) return null;
    return { about: 'deletions', counts: byKind((kind) => deletions[kind].length) };
  }
  const names = store.profiles.live.map(({ name }) => name);
  if (names.length === 0) return null;
  const owner = store.device.get(accountKey);
  const ownerEmail = owner && owner.accountId !== accountId ? owner.email : null;
  return { about: 'logbook', names, counts: countLive(await allRecords(store, isLive)), ownerEmail };
}

/** Takes the logbook off this device and deletes nothing in its account, whose copies stay out of others' sight. */
export async function removeLogbook(store: Store, transaction: Transaction): Promise<void> {
  await eraseLogbook(store, transaction, await allRecords(store));
  if (!store.device.get(accountKey)) eraseCopiesOf(transaction, null);
  transaction.setDeviceValue(madeLinksKey, []);
  transaction.eraseFolder(DAMAGED_PREFIX);
  transaction.setDeviceValue(accountKey, null);
  transaction.setDeviceValue(syncProgressKey, { lastSyncAt: null });
}

/** Comes before a logbook is begun or restored from Welcome: whoever does that may not be the last account's owner. */
export async function leaveAccountIfEmpty(store: Store, transaction: Transaction): Promise<void> {
  const account = store.device.get(accountKey);
  if (account && account.session !== 'active' && store.profiles.live.length === 0)
    await removeLogbook(store, transaction);
}

/** Makes the logbook this account's. */
export function linkAccount(store: Store, account: Account, choice: SignInChoice): Promise<void> {
  return store.write(async (transaction) => {
    const previousId = store.device.get(accountKey)?.accountId;
    const isKnown = isKnownTo(store, account.accountId);
    if (choice === 'remove' || (previousId && !isKnown && store.profiles.live.length === 0)) {
      await removeLogbook(store, transaction);
    } else if (choice === 'keep') {
      const deletions = isKnown
        ? await unsentDeletions(store)
        : await allRecords(store, ({ record }) => record.deleted);
      // A deletion that names no edit takes nothing, so the account's version comes back.
      await transaction.put(deletions, (record) => queued(asVersion(record, record.updatedAt, [])));
      if (!previousId) handOverCopies(transaction, null, account.accountId);
    }
    if (!isKnown) transaction.setDeviceValue(syncProgressKey, { lastSyncAt: null, catchingUp: 'merge' });
    transaction.setDeviceValue(accountKey, account);
  });
}

/** For once the account no longer exists. The logbook and its copies stay, and belong to nobody. */
export function unlinkAccount(store: Store): Promise<void> {
  return store.write((transaction) => {
    const account = store.device.get(accountKey);
    if (account) handOverCopies(transaction, account.accountId, null);
    transaction.setDeviceValue(accountKey, null);
    startSyncOver(transaction);
  });
}
