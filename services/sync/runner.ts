import { isSignedIn, withSession } from '@/services/account/session';
import { ApiError } from '@/services/api/request';
import { createSignal } from '@/services/signal';
import { accountKey } from '@/src/db/account';
import type { Store } from '@/src/db/store';
import { sharingRuns } from '@/src/domain/one-at-a-time';

import { exchangeChanges } from './exchange';

export type SyncStatus =
  { state: 'off' } | { state: 'syncing' } | { state: 'idle'; syncedAt: number } | { state: 'error'; error: unknown };

export const syncStatus = createSignal<SyncStatus>({ state: 'off' });

async function syncOnce(store: Store): Promise<void> {
  const account = store.device.get(accountKey);
  const isCurrent = (): boolean => store.device.get(accountKey) === account && isSignedIn(store);
  const report = (status: SyncStatus): void => syncStatus.set(isCurrent() ? status : { state: 'off' });
  if (syncStatus.get().state === 'off') report({ state: 'syncing' });
  try {
    let pages = 0;
    await withSession(store, (api) =>
      exchangeChanges(store, {
        sync(page) {
          // Signing out stops a long upload at the next page.
          if (!isCurrent()) throw new ApiError('signedOut');
          // A routine check leaves the last result showing, so that the status does not flicker.
          pages += 1;
          if (pages === 2) report({ state: 'syncing' });
          return api.sync(page);
        },
      }),
    );
    report({ state: 'idle', syncedAt: store.now() });
  } catch (error) {
    report({ state: 'error', error });
    throw error;
  }
}

/** Resolves after a whole sync that began no earlier than this call. Only one runs at a time. */
export const syncNow = sharingRuns(syncOnce);

/** For callers that leave the outcome to `syncStatus`. */
export const syncQuietly = (store: Store): Promise<void> => syncNow(store).catch(() => undefined);
