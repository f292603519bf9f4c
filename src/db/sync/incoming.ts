import { syncProgressKey } from '@/src/db/account/account';
import { isStandIn, recheckProfileAfterSync } from '@/src/db/profiles/recovery';
import type { Store } from '@/src/db/store';
import type { Transaction } from '@/src/db/transaction';
import { asUnseenEdit } from '@/src/domain/sync/edits';
import { mergedVersions, outlasting } from '@/src/domain/sync/merge';
import { isLiveRecord, ownerOf, RECORD_KINDS } from '@/src/validators/record-sets';
import type { Records } from '@/src/validators/records';

import { addNotice, tellOfOutvoted } from './notices';

/**
 * What the account sends was made from all that this device sent earlier, so only queued records are merged with it.
 * That is not so of a version without `edits`, which the server of an earlier release chose by its stamp alone.
 */
export async function takeIn(
  store: Store,
  transaction: Transaction,
  changes: Records,
  from: 'account' | 'copy' = 'account',
): Promise<void> {
  const { catchingUp } = store.device.get(syncProgressKey);
  const isCopy = from === 'copy';
  // What a logbook brings to an account is not subject to what the account deleted. What it has fetched since is.
  const isJoining = catchingUp === 'merge' || catchingUp === 'alone';
  let keptCount = 0;
  await transaction.put(changes, (incoming, held, kind) => {
    if (!held) {
      // A new device is spared the conflicts of years past.
      if (!catchingUp) tellOfOutvoted(transaction, kind, incoming);
      return { record: incoming, queued: isCopy };
    }
    let record = incoming;
    if (isJoining && held.queued && incoming.deleted && !held.record.deleted) {
      record = outlasting(held.record, incoming, false);
      if (record !== held.record) keptCount += 1;
    } else if (held.queued || isCopy || !incoming.edits) {
      // While catching up, everything is queued, whether or not it was changed here.
      const losesByStamp =
        held.queued &&
        !catchingUp &&
        !incoming.edits &&
        !incoming.deleted &&
        incoming.updatedAt > held.record.updatedAt;
      record = mergedVersions(kind, incoming, losesByStamp ? asUnseenEdit(held.record) : held.record);
    }
    tellOfOutvoted(transaction, kind, record, held.record);
    return { record, queued: isCopy || record !== incoming };
  });
  if (keptCount > 0) addNotice(transaction, { about: 'mergedBack', count: keptCount });

  const { changed } = transaction;
  for (const profile of changed.profiles) {
    const before = store.profiles.get(profile.id);
    const real = before && !before.deleted && !isStandIn(before) ? before : null;
    if (!isLiveRecord(profile) || (real && isStandIn(profile))) recheckProfileAfterSync(transaction, profile.id, real);
  }
  const owners = RECORD_KINDS.flatMap((kind) => changed[kind].flatMap((each) => (each.deleted ? [] : ownerOf(each))));
  for (const id of new Set(owners)) {
    if (!store.profiles.live.some((profile) => profile.id === id)) recheckProfileAfterSync(transaction, id);
  }
}
