import { router, usePathname } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useAccount } from '@/hooks/account/use-account';
import { useAction } from '@/hooks/storage/use-action';
import { useSignal } from '@/hooks/storage/use-signal';
import { useStore, useStoreValue } from '@/hooks/storage/use-store';
import { useIsOverlayOpen } from '@/hooks/ui/use-open-overlays';
import { accountFailureText } from '@/services/account/failure-text';
import { syncQuietly, syncStatus } from '@/services/sync/runner';
import { keepSyncing } from '@/services/sync/triggers';
import { isStillFetching } from '@/src/db/account/account';
import { mayHaveQueued } from '@/src/db/sync/outbox';

/** Keeps the logbook in sync while signed in. Says whether the server has ended the session since the app opened. */
export function useBackgroundSync(): boolean {
  const store = useStore();
  const session = useAccount()?.session;
  const [wasActive, setWasActive] = useState(false);
  if (session === 'active' && !wasActive) setWasActive(true);
  useEffect(() => (session === 'active' ? keepSyncing(store) : undefined), [store, session]);
  return wasActive && session === 'expired';
}

/** Screens on which nothing is being typed or imported. */
const RESTING_PATHS = ['/', '/charts', '/more', '/settings', '/settings/sync', '/settings/backup', '/sign-in'];

/** Goes to sign-in once, as soon as that interrupts nothing. */
export function useReturnToSignIn(): void {
  const isResting = RESTING_PATHS.includes(usePathname());
  const isFree = !useIsOverlayOpen() && isResting;
  const [hasBeenFree, setHasBeenFree] = useState(false);
  if (isFree && !hasBeenFree) setHasBeenFree(true);
  useEffect(() => {
    if (hasBeenFree) router.navigate('/sign-in');
  }, [hasBeenFree]);
}

export type ShownSyncStatus =
  { state: 'syncing' | 'slow' } | { state: 'idle'; syncedAt: number } | { state: 'error'; message: string };

/** For screens that show only while signed in. */
export function useSyncStatus(): ShownSyncStatus {
  const status = useSignal(syncStatus);
  const hasQueued = useStoreValue(mayHaveQueued);
  if (status.state === 'error') return { state: 'error', message: accountFailureText(status.error) };
  if (status.state === 'idle' && !hasQueued) return status;
  return { state: status.state === 'slow' ? 'slow' : 'syncing' };
}

/** Why the logbook is not being synced although its owner expects it to be. */
export function useSyncTrouble(): 'error' | 'slow' | 'expired' | null {
  const session = useAccount()?.session;
  const state = useSyncExternalStore(syncStatus.subscribe, () => {
    const { state: current } = syncStatus.get();
    return current === 'error' || current === 'slow' ? current : null;
  });
  return session === 'expired' ? session : session === 'active' ? state : null;
}

export const useIsStillFetching = (): boolean => useStoreValue(isStillFetching);

export function useSyncNow(): { isBusy: boolean; run(): void } {
  const store = useStore();
  const { isBusy, run } = useAction(() => syncQuietly(store));
  return { isBusy, run: () => void run() };
}
