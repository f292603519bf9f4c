import { accountKey, startSyncOver } from '@/src/db/account/account';
import { allRecords } from '@/src/db/all-records';
import { listCopiesAgain } from '@/src/db/backup/copies';
import { JOURNAL_KEY } from '@/src/db/engine/journal';
import { recoverMissingProfiles } from '@/src/db/profiles/recovery';
import type { Store } from '@/src/db/store';
import { addNotice } from '@/src/db/sync/notices';
import type { Transaction } from '@/src/db/transaction';
import { addToGroup } from '@/src/domain/groups';
import { RECORD_KINDS } from '@/src/validators/record-sets';
import type { AnyRecord } from '@/src/validators/records';

/** Follows the finding of a damaged value. Sync starts over, which brings back what the account has of it. */
export async function repairAfterDamage(store: Store, transaction: Transaction): Promise<void> {
  await recoverMissingProfiles(store, transaction);
  await listCopiesAgain(store, transaction);
  // With its owner forgotten, the logbook must not go to the next account unasked.
  startSyncOver(transaction, store.disk.damage.keys.includes(accountKey.key) ? 'alone' : 'resend');
  addNotice(transaction, { about: 'damage' });
}

/** Few enough that a write needs no journal. */
const IDS_PER_WRITE = 150;

/** Brings the indexes into step with the records. Of one that is on two days, the newer stays. */
async function storeAnew(store: Store): Promise<void> {
  const held = await allRecords(store);
  for (const kind of RECORD_KINDS) {
    const byId = new Map<string, AnyRecord[]>();
    for (const record of [...held[kind]].sort((a, b) => a.updatedAt - b.updatedAt)) addToGroup(byId, record.id, record);
    const versions = [...byId.values()];
    for (let start = 0; start < versions.length; start += IDS_PER_WRITE) {
      const some = versions.slice(start, start + IDS_PER_WRITE).flat();
      await store.write((transaction) => transaction.put({ [kind]: some }, (record) => ({ record, queued: true })));
    }
  }
}

/** Follows a large write that was cut off and, its journal being damaged, cannot be taken back. */
export async function repairHalfWrite(store: Store, journal: string): Promise<void> {
  await store.write(async (transaction) => {
    await repairAfterDamage(store, transaction);
    // It may have been a change of account, so nothing is synced until a person has signed in and chosen.
    const account = store.device.get(accountKey);
    if (account?.session === 'active') transaction.setDeviceValue(accountKey, { ...account, session: 'expired' });
    startSyncOver(transaction, 'alone');
  });
  await storeAnew(store);
  // Set aside last, so that a repair which is cut off is done again.
  await store.write(() => store.disk.damage.report(JOURNAL_KEY, journal));
}
