import { useEffect } from 'react';

import { useStore } from '@/hooks/storage/use-store';
import { readAhead } from '@/services/storage/read-ahead';

type Load = () => Promise<unknown>;

const EDITOR_AFTER_MS = 1000;
const THE_REST_AFTER_MS = 3000;

/** Loads code and recent readings before a tap needs them. What fails now is loaded again when it is used. */
export function usePreload(editor: Load, screens: readonly Load[]): void {
  const store = useStore();
  useEffect(() => {
    const after = (ms: number, ...loads: Load[]): ReturnType<typeof setTimeout> =>
      setTimeout(() => void Promise.allSettled(loads.map((load) => load())), ms);
    const timers = [
      after(EDITOR_AFTER_MS, editor),
      after(THE_REST_AFTER_MS, () => readAhead(store, 'month'), ...screens),
    ];
    return () => timers.forEach(clearTimeout);
  }, [editor, screens, store]);
}
