import { useEffect } from 'react';

import { useSignal } from '@/hooks/storage/use-signal';
import { createSignal } from '@/services/signal';

const openCount = createSignal(0);

/** Every dialog and sheet calls this, so that nothing navigates away from under one. */
export function useCountAsOpen(): void {
  useEffect(() => {
    openCount.set(openCount.get() + 1);
    return () => openCount.set(openCount.get() - 1);
  }, []);
}

export const useIsOverlayOpen = (): boolean => useSignal(openCount) > 0;
