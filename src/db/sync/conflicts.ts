import type { Store } from '@/src/db/store';
import { withOutvotedValue } from '@/src/domain/sync/conflicts';
import type { AnyRecord, Profile } from '@/src/validators/records';

import { saveChange } from './change';
import { type ConflictNotice, noticesKey } from './notices';

/** A record that two devices changed in the same field: as it stands, and as the other change would have it. */
export interface Conflict {
  notice: ConflictNotice;
  profile: Profile;
  kept: AnyRecord;
  other: AnyRecord;
}

/** Leaves out those that an edit or a deletion has settled since. */
export async function readConflicts(store: Store): Promise<Conflict[]> {
  const conflicts: Conflict[] = [];
  for (const notice of store.device.get(noticesKey)) {
    if (notice.about !== 'conflict') continue;
    const profile = store.profiles.get(store.ownerAfterMerges(notice.profileId));
    const kept = profile && (await store.table(notice.kind).find(profile.id, [notice.id])).get(notice.id);
    const other = kept && withOutvotedValue(notice.kind, kept, notice);
    if (other) conflicts.push({ notice, profile, kept, other });
  }
  return conflicts;
}

export async function takeOtherValue(store: Store, { notice, kept, other }: Conflict): Promise<void> {
  // A field that the other value lacks is to be cleared.
  const cleared = Object.fromEntries(Object.keys(kept).map((field) => [field, undefined]));
  await store.write((transaction) => saveChange(store, transaction, notice.kind, kept, { ...cleared, ...other }));
}
