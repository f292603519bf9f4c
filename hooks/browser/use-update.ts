import { useSyncExternalStore } from 'react';

import { useHasDraft } from '@/hooks/forms/use-drafts';
import { useSignal } from '@/hooks/storage/use-signal';
import { readyUpdate } from '@/services/browser/state';
import { isTooOldToSync } from '@/services/browser/updates';
import { syncStatus } from '@/services/sync/runner';

/** A newer build of the web app, for as long as reloading into it would lose nothing. */
export function useUpdate(): { isNeededToSync: boolean; apply(): void } | null {
  const apply = useSignal(readyUpdate);
  const isNeededToSync = useSyncExternalStore(syncStatus.subscribe, isTooOldToSync);
  const hasDraft = useHasDraft();
  return apply && !hasDraft ? { isNeededToSync, apply } : null;
}
