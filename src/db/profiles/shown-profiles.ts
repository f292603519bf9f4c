import * as z from 'zod';

import { deviceKey } from '@/src/db/engine/device-values';
import type { Store } from '@/src/db/store';
import { idSchema, type Profile } from '@/src/validators/records';

/** Whom this device shows and reminds. Null until someone has chosen, which is everyone. */
export const shownProfilesKey = deviceKey(
  'shownProfiles',
  z.union([z.array(idSchema), z.literal('everyone')]).nullable(),
  null,
);

/** Never empty while there are profiles: once all the chosen are gone, it is everyone again. */
export function shownProfiles(store: Store): readonly Profile[] {
  const chosen = store.device.get(shownProfilesKey);
  const shown = Array.isArray(chosen)
    ? store.profiles.live.filter(({ id }) => chosen.some((each) => store.ownerAfterMerges(each) === id))
    : [];
  return shown.length > 0 ? shown : store.profiles.live;
}

/** Choosing all of them includes whoever is added later. */
export const showProfiles = (store: Store, ids: readonly string[]): Promise<void> =>
  store.setDeviceValue(
    shownProfilesKey,
    store.profiles.live.every(({ id }) => ids.includes(id)) ? 'everyone' : [...ids],
  );
