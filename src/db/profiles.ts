import { compareVersions } from '@/src/domain/merge';
import { blanked } from '@/src/validators/record-kinds';
import { filterRecords, recordsBy } from '@/src/validators/record-sets';
import { type AnyRecord, idSchema, type Profile, type RecordKind, type Unstamped } from '@/src/validators/records';

import { allRecords } from './all-records';
import { deviceKey } from './engine/device-values';
import { StoreError } from './engine/errors';
import type { Store } from './store';
import type { Transaction } from './transaction';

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
    if (profile?.deleted !== false) throw new StoreError('profileGone', id);
    await transaction.save({ profiles: [{ ...profile, ...fields }] });
  });
}

/** Deletes a profile with all that it owns, down to the names that its deleted pills had kept. */
export async function deleteProfileIn(store: Store, transaction: Transaction, id: string): Promise<void> {
  const owned = await allRecords(store, undefined, id);
  const hasContent = (record: AnyRecord, kind: RecordKind): boolean =>
    !record.deleted || compareVersions(record, blanked(kind, record)) !== 0;
  const left = filterRecords(owned, hasContent);
  await transaction.save(recordsBy((kind) => left[kind].map((record) => blanked(kind, record))));
}

export const deleteProfile = (store: Store, id: string): Promise<void> =>
  store.write((transaction) => deleteProfileIn(store, transaction, id));
