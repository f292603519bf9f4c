import { useEffect } from 'react';

import { useStore } from '@/hooks/storage/use-store';
import { readAhead } from '@/services/storage/read-ahead';

const AFTER_LAUNCH_MS = 3000;

/** Loads code and recent readings before a tap needs them. What fails now is loaded again when it is used. */
export function usePreload(screens: readonly (() => Promise<unknown>)[]): void {
  const store = useStore();
  useEffect(() => {
    const loads = [() => readAhead(store, 'month'), ...screens];
    const preload = (): void => void Promise.allSettled(loads.map((load) => load()));
    const timer = setTimeout(preload, AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, [screens, store]);
}
