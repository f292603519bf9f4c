import { AppState } from 'react-native';

import { secrets } from '@/services/secrets';

import { Lock } from './lock';

export const lock = new Lock(secrets);

let isWatching = false;

/** The listener stays for good, because Android can rebuild the screens while this code lives on. */
export function startLock(): void {
  void lock.load();
  if (isWatching) return;
  isWatching = true;
  if (AppState.currentState === 'background') lock.noteAppState('background');
  AppState.addEventListener('change', (appState) => {
    lock.noteAppState(appState);
    // The keychain is unreadable when the system starts the app before the phone's first unlock.
    if (appState === 'active' && lock.state.get().status === 'failed') void lock.load();
  });
}
