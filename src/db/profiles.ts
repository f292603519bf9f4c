import { idSchema, type Profile, type Unstamped } from '@/src/validators/records';

import { deviceKey } from './device-values';
import type { Store } from './store';

export const activeProfileKey = deviceKey('activeProfileId', idSchema.nullable(), null);

export const oldestFirst = (profiles: readonly Profile[]): Profile[] =>
  [...profiles].sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));

/** The chosen profile, or the oldest when that one is gone. With none, the app shows onboarding. */
export function activeProfile(store: Store): Profile | undefined {
  const chosenId = store.device.get(activeProfileKey);
  return store.profiles.live.find((profile) => profile.id === chosenId) ?? oldestFirst(store.profiles.live)[0];
}

export function addProfile(store: Store, profile: Unstamped<Profile>): Promise<void> {
  return store.write(async (transaction) => {
    await transaction.save({ profiles: [profile] });
    transaction.setDeviceValue(activeProfileKey, profile.id);
  });
}

/** Changes only the given fields, on the newest version of the profile. */
export function updateProfile(store: Store, id: string, fields: Partial<Profile>): Promise<void> {
  return store.write(async (transaction) => {
    const profile = store.profiles.get(id);
    if (profile) await transaction.save({ profiles: [{ ...profile, ...fields }] });
  });
}

export function deleteProfile(store: Store, id: string): Promise<void> {
  const asDeleted = <Held>(record: Held): Held => ({ ...record, deleted: true });
  const isOwned = (record: { profileId: string }): boolean => record.profileId === id;
  return store.write(async (transaction) =>
    transaction.save({
      profiles: store.profiles.live.filter((profile) => profile.id === id).map(asDeleted),
      pills: store.pills.live.filter(isOwned).map(asDeleted),
      reminders: store.reminders.live.filter(isOwned).map(asDeleted),
      readings: (await store.readings.live(id)).map(asDeleted),
    }),
  );
}
