import { leaveAccountIfEmpty } from '@/src/db/account/ownership';
import type { Store } from '@/src/db/store';
import type { Profile, Unstamped } from '@/src/validators/records';

import { activeProfileKey } from './profiles';
import { shownProfilesKey } from './shown-profiles';

export function addProfile(store: Store, profile: Unstamped<Profile>): Promise<void> {
  return store.write(async (transaction) => {
    await leaveAccountIfEmpty(store, transaction);
    await transaction.save({ profiles: [profile] });
    transaction.setDeviceValue(activeProfileKey, profile.id);
    const shown = store.device.get(shownProfilesKey);
    if (Array.isArray(shown)) transaction.setDeviceValue(shownProfilesKey, [...shown, profile.id]);
  });
}
