import { isSignedIn } from '@/services/account/session';
import { syncNow } from '@/services/sync/runner';
import { replaceEverywhere, replaceHere } from '@/src/db/backups';
import type { Store } from '@/src/db/store';
import { BackupError, type BackupFile } from '@/src/validators/backup';

export async function restore(store: Store, backup: BackupFile): Promise<void> {
  if (!isSignedIn(store)) return store.write((transaction) => replaceHere(store, transaction, backup));
  // To win everywhere, whatever the clocks say, the restore must be stamped above all that the account holds.
  await syncNow(store).catch((cause: unknown) => Promise.reject(new BackupError('notCaughtUp', cause)));
  await store.write((transaction) => replaceEverywhere(store, transaction, backup));
}
