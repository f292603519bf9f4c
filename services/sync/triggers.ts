import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Store } from '@/src/db/store';
import { countRecords } from '@/src/validators/record-sets';

import { syncQuietly, syncStatus } from './runner';

// Leaves room, within the 30 s that a reading may take to reach another device, for one poll to fail.
const POLL_MS = 12_000;
const AFTER_EDIT_MS = 500;

const isInBackground = (): boolean => AppState.currentState === 'background';

/** Syncs at once, after edits, on reconnecting, on opening and leaving the app, and by polling, until stopped. */
export function keepSyncing(store: Store): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const syncIn = (delay: number): void => {
    clearTimeout(timer);
    timer = setTimeout(sync, delay);
  };
  function sync(): void {
    clearTimeout(timer);
    if (!isInBackground()) syncIn(POLL_MS);
    void syncQuietly(store);
  }

  // By default NetInfo tests the connection against a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let wasConnected: boolean | null = true;
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !wasConnected) sync();
    wasConnected = isConnected;
  });
  // Timers may stand still in the background, so an edit made there, or just before, is sent without waiting.
  const appState = AppState.addEventListener('change', (state) => state !== 'inactive' && sync());
  const stopWatchingEdits = store.subscribe((changed) => {
    if (countRecords(changed) === 0) return;
    if (isInBackground()) sync();
    else syncIn(AFTER_EDIT_MS);
  });
  syncIn(0);

  return () => {
    clearTimeout(timer);
    stopWatchingNetwork();
    appState.remove();
    stopWatchingEdits();
    syncStatus.set({ state: 'off' });
  };
}
