import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { oneAtATime } from '@/src/domain/one-at-a-time';

import { appDatabase } from './app-database';
import type { Secrets } from './types';

// The system may start the app while the phone is locked, for the watch or a background task.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// Each call has two steps, and a read between the steps of a write would wipe the new value.
const inTurn = oneAtATime();

/** The iOS keychain outlives the app, so a value counts only when this installation noted writing it. */
export const secrets: Secrets = {
  get: (name) =>
    inTurn(async () => {
      if (await appDatabase.get(name)) return getItemAsync(name, OPTIONS);
      await deleteItemAsync(name, OPTIONS);
      return null;
    }),
  set: (name, value) =>
    inTurn(async () => {
      await setItemAsync(name, value, OPTIONS);
      await appDatabase.set(name, 'written');
    }),
  remove: (name) =>
    inTurn(async () => {
      await appDatabase.remove(name);
      await deleteItemAsync(name, OPTIONS);
    }),
};
