import { syncProgressKey } from '@/src/db/account/account';
import type { Entry } from '@/src/db/engine/table';
import { recheckProfileAfterSync, isStandIn } from '@/src/db/profiles/recovery';
import type { Store } from '@/src/db/store';
import type { Transaction } from '@/src/db/transaction';
import { compareVersions, hasSameContent } from '@/src/domain/sync/merge';
import { ownerOf, RECORD_KINDS } from '@/src/validators/record-sets';
import type { AnyRecord, Profile, Reading, RecordKind, Records } from '@/src/validators/records';

import { addNotice } from './notices';
import { broughtBack, isUnknownTo, wasTyped } from './stamps';

/** Takes in what the account sent. The newer version wins, but a deletion takes only what its device knew of. */
export async function takeIn(store: Store, transaction: Transaction, changes: Records): Promise<void> {
  const { catchingUp } = store.device.get(syncProgressKey);
  const keptCounts = { keptFromDeletion: 0, mergedBack: 0 };
  const tellOfProfile = ({ id }: AnyRecord): void => addNotice(transaction, { about: 'profileBack', profileId: id });

  function keepFrom(incoming: AnyRecord, held: AnyRecord, kind: RecordKind): Entry<AnyRecord> | null {
    const isMerging = (catchingUp === 'merge' || catchingUp === 'alone') && incoming.deleted;
    if (!isMerging && !isUnknownTo(incoming, held)) return null;
    if (isMerging) keptCounts.mergedBack += 1;
    else if (kind === 'profiles') tellOfProfile(held);
    else if (wasTyped(held)) keptCounts.keptFromDeletion += 1;
    return broughtBack(held, incoming);
  }

  function takeProfile(incoming: Profile, held: Profile): Entry<AnyRecord> | null {
    const replacesRealOne = !held.deleted && !isStandIn(held) && (incoming.deleted || isStandIn(incoming));
    if (replacesRealOne || incoming.deleted)
      recheckProfileAfterSync(transaction, held.id, replacesRealOne ? held : null);
    // A withdrawn deletion and a stand-in have no stamp, and are expected to give way.
    if (incoming.deleted || held.updatedAt === 0) return null;
    const isAnnounced = (incoming.revivedAt ?? 0) > Math.max(held.revivedAt ?? 0, held.deleted ? held.updatedAt : 0);
    if (isAnnounced || held.deleted) tellOfProfile(held);
    // An edit has beaten the deletion, and the device that made it does not know why the profile is now empty.
    return held.deleted && !isAnnounced ? broughtBack(incoming, incoming) : null;
  }

  /** While catching up everything is queued, so being queued does not mean that it was changed here. */
  function tellOfLostChange(incoming: AnyRecord, held: AnyRecord, kind: RecordKind): void {
    if (catchingUp || incoming.deleted || !wasTyped(held)) return;
    if (held.deleted) keptCounts.keptFromDeletion += 1;
    else if (kind === 'readings' && !hasSameContent(held, incoming)) {
      addNotice(transaction, { about: 'editReplaced', reading: held as Reading });
    }
  }

  await transaction.put(changes, (incoming, held, kind) => {
    const taken = { record: incoming, queued: false };
    if (!held) return taken;
    if (compareVersions(incoming, held.record) <= 0) return null;
    const kept = !held.record.deleted && keepFrom(incoming, held.record, kind);
    if (kept) return kept;
    if (kind === 'profiles') return takeProfile(incoming as Profile, held.record as Profile) ?? taken;
    if (held.queued) tellOfLostChange(incoming, held.record, kind);
    return taken;
  });

  const { changed } = transaction;
  const owners = RECORD_KINDS.flatMap((kind) => changed[kind].flatMap((each) => (each.deleted ? [] : ownerOf(each))));
  for (const id of new Set(owners))
    if (store.profiles.get(id)?.deleted !== false) recheckProfileAfterSync(transaction, id);
  for (const about of ['keptFromDeletion', 'mergedBack'] as const) {
    if (keptCounts[about] > 0) addNotice(transaction, { about, count: keptCounts[about] });
  }
}
