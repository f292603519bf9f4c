import { isSignedIn } from '@/services/account/session';
import { syncNow } from '@/services/sync/runner';
import { leaveAccountIfEmpty } from '@/src/db/account/ownership';
import { replaceEverywhere, replaceHere } from '@/src/db/backup/replace-logbook';
import type { Store } from '@/src/db/store';
import { BackupError, type BackupFile } from '@/src/validators/backup/backup';

const whenAborted = (signal?: AbortSignal): Promise<never> =>
  new Promise((_, reject) => signal?.addEventListener('abort', reject));

/** `signal` gives up the wait for the server. Once the logbook is being replaced, it is too late. */
export async function restore(store: Store, backup: BackupFile, signal?: AbortSignal): Promise<void> {
  if (!isSignedIn(store)) {
    return store.write(async (transaction) => {
      await leaveAccountIfEmpty(store, transaction);
      await replaceHere(store, transaction, backup);
    });
  }
  // To win everywhere, the restore must be made from all that the account holds.
  await Promise.race([syncNow(store), whenAborted(signal)]).catch((cause: unknown) =>
    Promise.reject(new BackupError('notCaughtUp', cause)),
  );
  await store.write((transaction) => replaceEverywhere(store, transaction, backup));
}
