import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { accountFailureText } from '@/services/account/failure-text';
import { syncQuietly, syncStatus } from '@/services/sync/runner';
import { keepSyncing } from '@/services/sync/triggers';

import { useAccount } from './use-account';
import { useAction } from './use-action';
import { useSignal } from './use-signal';
import { useStore } from './use-store';

/** Keeps the logbook in sync while signed in, and returns to sign-in when the server ends the session. */
export function useBackgroundSync(): void {
  const store = useStore();
  const session = useAccount()?.session;
  const previous = useRef(session);
  useEffect(() => {
    if (previous.current === 'active' && session === 'expired') router.navigate('/sign-in');
    previous.current = session;
    return session === 'active' ? keepSyncing(store) : undefined;
  }, [store, session]);
}

export type ShownSyncStatus =
  { state: 'syncing' } | { state: 'idle'; syncedAt: number } | { state: 'error'; message: string };

/** For screens that show only while signed in. */
export function useSyncStatus(): ShownSyncStatus {
  const status = useSignal(syncStatus);
  if (status.state === 'error') return { state: 'error', message: accountFailureText(status.error) };
  return status.state === 'idle' ? status : { state: 'syncing' };
}

export function useSyncNow(): { isBusy: boolean; run(): void } {
  const store = useStore();
  const { isBusy, run } = useAction(() => syncQuietly(store));
  return { isBusy, run: () => void run() };
}
