import { accountKey, startSyncOver } from './account';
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
  startSyncOver(transaction, store.damage.keys.includes(accountKey.key) ? 'alone' : 'resend');
  addNotice(transaction, { about: 'damage' });
}
