import { notifyManager, QueryClient, type QueryFilters } from '@tanstack/react-query';

import type { Records } from '@/src/validators/records';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { kinds: readonly (keyof Records)[] };
  }
}

// By default each result waits for a timer, which puts a frame of stale screen after every save.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

/**
 * For the store, which is local: it answers offline, and says itself when an answer is out of date.
 * Nothing outlives its screen, and nothing is persisted. Drug names have a client of their own.
 */
export const storeQueries = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false, structuralSharing: false },
    mutations: { networkMode: 'always', gcTime: 1000 },
  },
});

export function refreshQueries(changed: Records): void {
  const affected: QueryFilters = { predicate: ({ meta }) => !!meta?.kinds.some((kind) => changed[kind].length > 0) };
  // A first load that began before the write would otherwise be taken for the fresh answer.
  void storeQueries.cancelQueries(affected);
  void storeQueries.invalidateQueries(affected);
}

/** For a screen that has come to the front: loads what changed while it was behind. */
export const refreshOutdated = (): void =>
  void storeQueries.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
