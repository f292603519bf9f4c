import { accountKey } from '@/src/db/account/account';
import { allRecords } from '@/src/db/all-records';
import { forgetOlderImport } from '@/src/db/csv/imports';
import { deviceKey } from '@/src/db/engine/device-values';
import type { Store } from '@/src/db/store';
import { saveChange } from '@/src/db/sync/change';
import { asAutomatic, asEdit } from '@/src/db/sync/stamps';
import { isSame } from '@/src/domain/sync/content';
import { blanked } from '@/src/validators/record-kinds';
import { filterRecords, recordsBy } from '@/src/validators/record-sets';
import { type AnyRecord, idSchema, type Profile, type RecordKind, type Records } from '@/src/validators/records';

import { recheckProfileAfterSync } from './recovery';
import { shownProfiles } from './shown-profiles';

export const activeProfileKey = deviceKey('activeProfileId', idSchema.nullable(), null);

export const oldestFirst = (profiles: readonly Profile[]): Profile[] =>
  [...profiles].sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));

/** The chosen profile, or the oldest when that one is gone. With none, the app shows onboarding. */
export function activeProfile(store: Store): Profile | undefined {
  const chosenId = store.ownerAfterMerges(store.device.get(activeProfileKey) ?? '');
  const shown = shownProfiles(store);
  return shown.find((profile) => profile.id === chosenId) ?? oldestFirst(shown)[0];
}

/** `profile` is as the person saw it. One that another device has deleted since comes back. */
export const updateProfile = (store: Store, profile: Profile, fields: Partial<Profile>): Promise<Profile> =>
  store.write((transaction) => saveChange(store, transaction, 'profiles', profile, fields));

/** The deletions of records whose profile goes too, down to the names that its deleted pills had kept. */
export function blankedWithProfiles(records: Records): Records {
  const hasContent = (record: AnyRecord, kind: RecordKind): boolean =>
    !record.deleted || !isSame(record, blanked(kind, record));
  const left = filterRecords(records, hasContent);
  return recordsBy((kind) => left[kind].map((record) => blanked(kind, record)));
}

/** The profiles that were merged into it go too. */
export function deleteProfile(store: Store, id: string): Promise<void> {
  return store.write(async (transaction) => {
    const isSignedIn = store.device.get(accountKey)?.session === 'active';
    for (const profile of store.profiles.all.filter((each) => store.ownerAfterMerges(each.id) === id)) {
      // The next sync may bring readings that were logged to it elsewhere, and then it is needed again.
      if (!profile.deleted && isSignedIn) recheckProfileAfterSync(transaction, profile.id, profile);
      const stamp = (profile.id === id ? asEdit : asAutomatic)(store.now());
      await transaction.save(blankedWithProfiles(await allRecords(store, undefined, profile.id)), stamp);
      forgetOlderImport(transaction, profile.id);
    }
  });
}
