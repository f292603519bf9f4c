import { accountKey } from '@/src/db/account/account';
import { allRecords } from '@/src/db/all-records';
import { forgetImport } from '@/src/db/csv/undo';
import { deviceKey } from '@/src/db/engine/device-values';
import { StoreError } from '@/src/db/engine/errors';
import type { Store } from '@/src/db/store';
import type { Transaction } from '@/src/db/transaction';
import { compareVersions } from '@/src/domain/sync/merge';
import { blanked } from '@/src/validators/record-kinds';
import { filterRecords, recordsBy } from '@/src/validators/record-sets';
import {
  type AnyRecord,
  idSchema,
  type Profile,
  type RecordKind,
  type Records,
  type Unstamped,
} from '@/src/validators/records';

import { recheckProfileAfterSync } from './recovery';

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
export function updateProfile(
  store: Store,
  id: string,
  fields: Partial<Profile> | ((newest: Profile) => Partial<Profile>),
): Promise<void> {
  return store.write(async (transaction) => {
    const profile = store.profiles.get(id);
    if (profile?.deleted !== false) throw new StoreError('profileGone', id);
    await transaction.save({
      profiles: [{ ...profile, ...(typeof fields === 'function' ? fields(profile) : fields) }],
    });
  });
}

/** The deletions of records whose profile goes too, down to the names that its deleted pills had kept. */
export function blankedWithProfiles(records: Records): Records {
  const hasContent = (record: AnyRecord, kind: RecordKind): boolean =>
    !record.deleted || compareVersions(record, blanked(kind, record)) !== 0;
  const left = filterRecords(records, hasContent);
  return recordsBy((kind) => left[kind].map((record) => blanked(kind, record)));
}

export async function deleteProfileIn(store: Store, transaction: Transaction, id: string): Promise<void> {
  const profile = store.profiles.get(id);
  // The next sync may bring readings that were logged to it elsewhere, and then it is needed again.
  if (profile?.deleted === false && store.device.get(accountKey)?.session === 'active')
    recheckProfileAfterSync(transaction, id, profile);
  await transaction.save(blankedWithProfiles(await allRecords(store, undefined, id)));
  forgetImport(transaction, id);
}

export const deleteProfile = (store: Store, id: string): Promise<void> =>
  store.write((transaction) => deleteProfileIn(store, transaction, id));
