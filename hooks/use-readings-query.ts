import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Store } from '@/src/db/store';
import { failureText } from '@/src/i18n/phrases';

import { useStore, useStoreValue } from './use-store';

export type Loaded<Data> =
  { status: 'loading' } | { status: 'error'; message: string; retry: () => void } | { status: 'ready'; data: Data };

const LOADING = { status: 'loading' } as const;

/**
 * Runs `load` (which must be memoised) again whenever it or any reading changes, while the screen is in front.
 * The last result stays up meanwhile, unless `subject` has changed: one person's readings never show under another's name.
 * `atHand` gives what `load` would, when that is already known as the screen opens.
 */
export function useReadingsQuery<Data>(
  subject: string,
  load: (store: Store) => Promise<Data>,
  atHand?: (store: Store) => Data | undefined,
): Loaded<Data> {
  const store = useStore();
  const isFocused = useIsFocused();
  const version = useStoreValue(({ readingsVersion }) => (isFocused ? readingsVersion : null));
  const [attempt, setAttempt] = useState(0);
  const [opening] = useState(() => ({ load, version, data: atHand?.(store) }));
  const [last, setLast] = useState<{ subject: string; result: Loaded<Data> }>({
    subject,
    result: opening.data === undefined ? LOADING : { status: 'ready', data: opening.data },
  });
  const isKnown = opening.data !== undefined && opening.load === load && opening.version === version;

  useEffect(() => {
    if (version === null || isKnown) return;
    let isCurrent = true;
    const retry = (): void => setAttempt(attempt + 1);
    void load(store)
      .then(
        (data): Loaded<Data> => ({ status: 'ready', data }),
        (error: unknown): Loaded<Data> => ({ status: 'error', message: failureText(error), retry }),
      )
      .then((result) => isCurrent && setLast({ subject, result }));
    return () => {
      isCurrent = false;
    };
  }, [store, subject, load, version, attempt, isKnown]);

  return last.subject === subject ? last.result : LOADING;
}
