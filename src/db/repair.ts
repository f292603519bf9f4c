import { startSyncOver } from './account';
import { addNotice } from './notices';
import { recoverMissingProfiles } from './profile-recovery';
import type { Store } from './store';
import type { Transaction } from './transaction';

/** Follows the finding of a damaged value. Sync starts over, which brings back what the account has of it. */
export async function repairAfterDamage(store: Store, transaction: Transaction): Promise<void> {
  await recoverMissingProfiles(store, transaction);
  startSyncOver(transaction);
  addNotice(transaction, { about: 'damage' });
}
