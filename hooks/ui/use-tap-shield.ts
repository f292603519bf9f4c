import { useLayoutEffect } from 'react';

import { useSignal } from '@/hooks/storage/use-signal';
import { shieldedSpot, type Spot, tapShield } from '@/services/ui/tap-shield';

export const useTapShield = (): typeof tapShield => tapShield;
export const useShieldedSpot = (): Spot | null => useSignal(shieldedSpot);

/** Keeps a double tap's second half from what is uncovered when the caller comes or goes, or `shown` changes. */
export function useShieldOnChange(shown?: unknown): void {
  useLayoutEffect(() => {
    tapShield.raise();
    return tapShield.raise;
  }, [shown]);
}
