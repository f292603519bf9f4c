import { useLayoutEffect } from 'react';

import { shieldedSpot, type Spot, tapShield } from '@/services/tap-shield';

import { useSignal } from './use-signal';

export const useTapShield = (): typeof tapShield => tapShield;
export const useShieldedSpot = (): Spot | null => useSignal(shieldedSpot);

/** Keeps a double tap's second half from what is uncovered when the caller comes or goes, or `shown` changes. */
export function useShieldOnChange(shown?: unknown): void {
  useLayoutEffect(() => {
    tapShield.raise();
    return tapShield.raise;
  }, [shown]);
}
