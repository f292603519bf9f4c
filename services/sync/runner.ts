import { isSignedIn, withSession } from '@/services/account/session';
import { ApiError } from '@/services/api/request';
import { createSignal } from '@/services/signal';
import { accountKey } from '@/src/db/account/account';
import type { Store } from '@/src/db/store';
import { sharingRuns } from '@/src/domain/one-at-a-time';

import { exchangeChanges } from './exchange';

export type SyncStatus =
  { state: 'off' | 'syncing' | 'slow' } | { state: 'idle'; syncedAt: number } | { state: 'error'; error: unknown };

export const syncStatus = createSignal<SyncStatus>({ state: 'off' });

/** A request that takes longer is told of, well before it times out. */
const SLOW_MS = 5000;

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
          const hasFailed = syncStatus.get().state === 'error';
          pages += 1;
          if (pages > 2 || (pages === 2 && !hasFailed)) report({ state: 'syncing' });
          const slowness = setTimeout(() => hasFailed || report({ state: 'slow' }), SLOW_MS);
          return api.sync(page).finally(() => clearTimeout(slowness));
        },
      }),
    );
    report({ state: 'idle', syncedAt: store.now() });
  } catch (error) {
    report({ state: 'error', error });
    throw error;
  }
}

const runners = new WeakMap<Store, () => Promise<void>>();

/** Resolves after a whole sync that began no earlier than this call. Only one runs at a time. */
export function syncNow(store: Store): Promise<void> {
  const run = runners.get(store) ?? sharingRuns(() => syncOnce(store));
  runners.set(store, run);
  return run();
}

/** For callers that leave the outcome to `syncStatus`. */
export const syncQuietly = (store: Store): Promise<void> => syncNow(store).catch(() => undefined);
