import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';

import { openStore, type StoreStatus, storeStatus } from '@/services/storage/open-store';
import type { Store } from '@/src/db/store';

import { useSignal } from './use-signal';

export const StoreContext = createContext<Store | null>(null);

// A failure is shown through the status.
const tryOpening = (): void => void openStore().catch(() => undefined);

export function useStoreOpening(): StoreStatus & { retry: () => void } {
  useEffect(tryOpening, []);
  return { ...useSignal(storeStatus), retry: tryOpening };
}

/** For other hooks. Screens use the hook for their subject. */
export function useStore(): Store {
  const store = useContext(StoreContext);
  if (!store) throw new Error('The store is used outside StoreGate');
  return store;
}

/** `select` must give something the store holds, or a primitive: a fresh object each time would render forever. */
export function useStoreValue<Value>(select: (store: Store) => Value): Value {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => select(store));
}
