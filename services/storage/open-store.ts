import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { startLanguage } from '@/services/language';
import { createSignal } from '@/services/signal';
import { DATABASE_NAME } from '@/src/db/storage/format';
import { loadStore } from '@/src/db/storage/open';
import type { Store } from '@/src/db/store';

import { claimStorage, type Obstacle } from './claim';
import { refreshQueries } from './queries';
import { readAhead } from './read-ahead';

export type StoreStatus =
  | { status: 'opening' }
  | { status: Obstacle }
  | { status: 'failed'; error: unknown }
  | { status: 'open'; store: Store };

export const storeStatus = createSignal<StoreStatus>({ status: 'opening' });

let claimed: Promise<void> | undefined;
let opened: Promise<Store> | undefined;

async function open(): Promise<Store> {
  try {
    storeStatus.set({ status: 'opening' });
    const language = startLanguage();
    await (claimed ??= claimStorage((status) => storeStatus.set({ status })));
    const store = await loadStore(createAsyncStorage(DATABASE_NAME));
    store.subscribe(refreshQueries);
    // Whatever works with the store may need words, also without a screen.
    await Promise.all([readAhead(store, 'week'), language]);
    storeStatus.set({ status: 'open', store });
    return store;
  } catch (error) {
    opened = undefined;
    storeStatus.set({ status: 'failed', error });
    throw error;
  }
}

/** The one store that screens and background work share. After a failure, the next call tries again. */
export const openStore = (): Promise<Store> => (opened ??= open());
