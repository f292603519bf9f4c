import { recordsBy } from '@/src/validators/record-sets';

import { accountKey, startSyncOver } from './account';
import { allRecords } from './all-records';
import { listCopiesAgain } from './copies';
import { addNotice } from './notices';
import { recoverMissingProfiles } from './profile-recovery';
import type { Store } from './store';
import type { Transaction } from './transaction';

/** Follows the finding of a damaged value. Sync starts over, which brings back what the account has of it. */
export async function repairAfterDamage(store: Store, transaction: Transaction): Promise<void> {
  await recoverMissingProfiles(store, transaction);
  await listCopiesAgain(store, transaction);
  // With its owner forgotten, the logbook must not go to the next account unasked.
  startSyncOver(transaction, store.disk.damage.keys.includes(accountKey.key) ? 'alone' : 'resend');
  addNotice(transaction, { about: 'damage' });
}

/** Follows a large write that was cut off and, its journal being damaged, cannot be taken back. */
export async function repairHalfWrite(store: Store): Promise<void> {
  // This sets the journal aside, which must come before another large write.
  await store.write(async (transaction) => {
    await repairAfterDamage(store, transaction);
    // It may have been a change of account, so nothing is synced until a person has signed in and chosen.
    const account = store.device.get(accountKey);
    if (account?.session === 'active') transaction.setDeviceValue(accountKey, { ...account, session: 'expired' });
    startSyncOver(transaction, 'alone');
  });
  // Storing each record anew brings the indexes into step. Of one that is on two days, the newer stays.
  await store.write(async (transaction) => {
    const held = await allRecords(store);
    const oldestFirst = recordsBy((kind) => [...held[kind]].sort((a, b) => a.updatedAt - b.updatedAt));
    await transaction.put(oldestFirst, (record) => ({ record, queued: true }));
  });
}
