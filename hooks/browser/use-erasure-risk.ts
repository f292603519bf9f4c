import { useSyncExternalStore } from 'react';

import { useIsSignedIn } from '@/hooks/account/use-account';
import { useSignal } from '@/hooks/storage/use-signal';
import { useStore, useStoreValue } from '@/hooks/storage/use-store';
import { noteIfErasable } from '@/services/browser/safeguards';
import { appleInstallState, installPrompt, mayEraseStorage } from '@/services/browser/state';
import { syncStatus } from '@/services/sync/runner';
import { isRecent } from '@/src/db/browser/safeguards';

export { appleInstallState };

export const useMayEraseStorage = (): boolean => useSignal(mayEraseStorage);
export const useInstallPrompt = (): (() => void) | null => useSignal(installPrompt);

/** Null while the logbook has a recent copy elsewhere, or its owner has lately declined to make one. */
export function useUnprotectedLogbook(): { decline(): void } | null {
  const store = useStore();
  const isSignedIn = useIsSignedIn();
  const isSyncFailing = useSyncExternalStore(syncStatus.subscribe, () => syncStatus.get().state === 'error');
  const isQuiet = useStoreValue(
    (held) =>
      isRecent(held, 'backedUp') ||
      isRecent(held, 'declined') ||
      (isSignedIn && (!isSyncFailing || isRecent(held, 'synced'))),
  );
  return isQuiet ? null : { decline: () => noteIfErasable(store, 'declined') };
}
