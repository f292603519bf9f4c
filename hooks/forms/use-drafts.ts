import { useEffect, useState, useSyncExternalStore } from 'react';

import { createSignal } from '@/services/signal';

const draftCount = createSignal(0);

/** For a form that holds typed text which is not saved yet. */
export function useCountAsDraft(isDirty: boolean): void {
  useEffect(() => {
    if (!isDirty) return;
    draftCount.set(draftCount.get() + 1);
    return () => draftCount.set(draftCount.get() - 1);
  }, [isDirty]);
}

export const useHasDraft = (): boolean => useSyncExternalStore(draftCount.subscribe, () => draftCount.get() > 0);

/** `live`, or its last version if it went while a draft is open: a deletion elsewhere must not take typed text away. */
export function useKeptForDraft<Value>(live: Value | undefined): Value | undefined {
  const isNeeded = useSyncExternalStore(draftCount.subscribe, () => live === undefined && draftCount.get() > 0);
  const [last, setLast] = useState(live);
  const kept = isNeeded ? last : live;
  if (kept !== last) setLast(kept);
  return kept;
}
