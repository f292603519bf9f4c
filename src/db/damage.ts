import { NO_MARK, syncMarkKey } from './account';
import { StoreError } from './errors';
import { pageKey } from './reading-table';
import { ERASED } from './storage';
import type { Store } from './store';

const isDamage = (loading: Promise<unknown>): Promise<boolean> =>
  loading.then(
    () => false,
    (error: unknown) => (error instanceof StoreError && error.failure === 'damaged') || Promise.reject(error),
  );

/**
 * Moves days of readings that cannot be read out of the way, keeping their text under `damaged/`.
 * Sync then starts over, which brings back what the account has of those days.
 */
export function setDamagedDaysAside(store: Store): Promise<void> {
  return store.write(async (transaction) => {
    for (const profileId of store.readings.profileIds()) {
      const days = store.readings.days(profileId);
      if (!(await isDamage(store.readings.load(profileId, days)))) continue;
      for (const day of days) {
        if (!(await isDamage(store.readings.load(profileId, [day])))) continue;
        for (const [key, text] of await store.disk.read([pageKey(profileId, day)])) {
          Object.assign(transaction.batch, { [key]: ERASED, [`damaged/${key}/${store.now()}`]: text });
        }
        transaction.setDeviceValue(syncMarkKey, NO_MARK);
      }
    }
  });
}
