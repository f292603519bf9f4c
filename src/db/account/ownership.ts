// What happens to the logbook on this device as accounts come and go.

import { allRecords } from '@/src/db/all-records';
import { backupOf } from '@/src/db/backup/backups';
import { addressOf, copiesKey, type Copy, eraseCopy, handOverCopies, keepCopy, readCopy } from '@/src/db/backup/copies';
import { eraseLogbook, keepCopyOfLogbook } from '@/src/db/backup/replace-logbook';
import { DAMAGED_PREFIX } from '@/src/db/engine/damage';
import type { Store } from '@/src/db/store';
import { addNotice } from '@/src/db/sync/notices';
import { readOutbox } from '@/src/db/sync/outbox';
import { withdrawn } from '@/src/db/sync/stamps';
import type { Transaction } from '@/src/db/transaction';
import { compareVersions } from '@/src/domain/sync/merge';
import { BackupError } from '@/src/validators/backup/backup';
import { countLive, countRecords, filterRecords, ownerOf, RECORD_KINDS, sumOf } from '@/src/validators/record-sets';
import type { Records } from '@/src/validators/records';

import { type Account, accountKey, type Identity, startSyncOver, syncProgressKey } from './account';

type LogbookQuestion =
  | { about: 'otherAccount'; previousEmail: string; unsent: number }
  | { about: 'ownLogbook' }
  | { about: 'deletions'; counts: Record<string, number> };

/** "earlierAccount" is about what the device keeps hidden for a deleted account that had the same address. */
export type SignInQuestion = LogbookQuestion | { about: 'earlierAccount'; next: LogbookQuestion | null };

/** "keep" deletes nothing, on the device or in the account. "remove" takes the logbook off the device first. */
export type SignInChoice = 'keep' | 'remove' | 'sendDeletions';

/** As after a signed-out restore: the logbook is not what its account, if it has one, has seen. */
const isUnknownToAccount = (store: Store): boolean => store.device.get(syncProgressKey).catchingUp === 'alone';

/** The live records that the account may not have. */
export async function unsentRecords(store: Store): Promise<Records> {
  const hasSynced = store.device.get(syncProgressKey).lastSyncAt !== null;
  const records = hasSynced ? (await readOutbox(store)).records : await allRecords(store);
  return filterRecords(records, ({ deleted }) => !deleted);
}

const unsentDeletions = async (store: Store): Promise<Records> =>
  filterRecords((await readOutbox(store)).records, ({ deleted, updatedAt }) => deleted && updatedAt > 0);

/** What must be asked before this account takes up the logbook. */
export async function logbookQuestion(
  store: Store,
  accountId: string,
  isNew: boolean,
): Promise<LogbookQuestion | null> {
  const previous = store.device.get(accountKey);
  const hasLogbook = store.profiles.live.length > 0;
  if (previous && previous.accountId !== accountId) {
    const unsent = countRecords(await unsentRecords(store));
    return hasLogbook ? { about: 'otherAccount', previousEmail: previous.email, unsent } : null;
  }
  if (isUnknownToAccount(store)) return hasLogbook && !isNew ? { about: 'ownLogbook' } : null;
  const deletions = await unsentDeletions(store);
  if (!previous || countRecords(deletions) === 0) return null;
  return { about: 'deletions', counts: Object.fromEntries(RECORD_KINDS.map((kind) => [kind, deletions[kind].length])) };
}

/** Takes the logbook off this device and deletes nothing in its account. What only this device has is kept for it. */
export async function removeLogbook(store: Store, transaction: Transaction): Promise<void> {
  const [held, unsent] = [await allRecords(store), await unsentRecords(store)];
  if (isUnknownToAccount(store) && store.profiles.live.length > 0) {
    keepCopyOfLogbook(store, transaction, held);
  } else if (countRecords(unsent) > 0) {
    const ownerIds = new Set(RECORD_KINDS.flatMap((kind) => unsent[kind].map(ownerOf)));
    const profiles = store.profiles.live.filter(({ id }) => ownerIds.has(id));
    keepCopy(transaction, 'unsent', backupOf({ ...unsent, profiles }, store.now()), countLive(unsent));
  }
  await eraseLogbook(store, transaction, held);
  transaction.eraseFolder(DAMAGED_PREFIX);
  transaction.setDeviceValue(accountKey, null);
  transaction.setDeviceValue(syncProgressKey, { lastSyncAt: null });
}

async function bringBackUnsent(store: Store, transaction: Transaction, accountId: string): Promise<void> {
  for (const copy of transaction.deviceValue(copiesKey)) {
    if (copy.holds !== 'unsent' || copy.owner !== accountId) continue;
    // A damaged one stays where it is, and must not block signing in.
    const records = await readCopy(store, copy).catch((error: unknown) =>
      error instanceof BackupError ? null : Promise.reject(error),
    );
    if (!records) {
      addNotice(transaction, { about: 'damage' });
      continue;
    }
    await transaction.put(records, (record, held) =>
      held && compareVersions(record, held.record) <= 0 ? null : { record, queued: true },
    );
    eraseCopy(transaction, copy);
    addNotice(transaction, { about: 'unsentBack', count: sumOf(copy.counts) });
  }
}

/** A server has one account for an address, so any other that had it has been deleted. It may have been another person's. */
const isOfEarlierAccount = ({ owner, address }: Copy, account: Identity): boolean =>
  address === addressOf(account) && owner !== account.accountId;

export const hasEarlierCopies = (store: Store, account: Identity): boolean =>
  store.device.get(copiesKey).some((copy) => isOfEarlierAccount(copy, account));

export const claimEarlierCopies = (store: Store, account: Identity): Promise<void> =>
  store.write((transaction) => handOverCopies(transaction, (copy) => isOfEarlierAccount(copy, account), account));

/** Makes the logbook this account's. */
export function linkAccount(store: Store, account: Account, choice: SignInChoice): Promise<void> {
  return store.write(async (transaction) => {
    const previousId = store.device.get(accountKey)?.accountId;
    const isSameAccount = previousId === account.accountId;
    const isAnothersEmptyLogbook = previousId && !isSameAccount && store.profiles.live.length === 0;
    if (choice === 'remove' || isAnothersEmptyLogbook) await removeLogbook(store, transaction);
    else if (choice === 'keep') {
      const deletions = isSameAccount
        ? await unsentDeletions(store)
        : await allRecords(store, ({ record }) => record.deleted);
      await transaction.put(deletions, withdrawn);
    }
    if (!isSameAccount || transaction.deviceValue(syncProgressKey).catchingUp === 'alone') {
      transaction.setDeviceValue(syncProgressKey, { lastSyncAt: null, catchingUp: 'merge' });
    }
    if (!previousId) handOverCopies(transaction, ({ owner }) => owner === null, account);
    await bringBackUnsent(store, transaction, account.accountId);
    transaction.setDeviceValue(accountKey, account);
  });
}

/** For once the account no longer exists. The logbook and its copies stay, and belong to nobody. */
export function unlinkAccount(store: Store): Promise<void> {
  return store.write((transaction) => {
    const account = store.device.get(accountKey);
    if (account) handOverCopies(transaction, ({ owner }) => owner === account.accountId, null);
    transaction.setDeviceValue(accountKey, null);
    startSyncOver(transaction, 'alone');
  });
}
