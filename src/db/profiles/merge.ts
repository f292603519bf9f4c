import { allRecords, isLive } from '@/src/db/all-records';
import { StoreError } from '@/src/db/engine/errors';
import { healthLinkKey } from '@/src/db/health/link';
import type { Store } from '@/src/db/store';
import { asAutomatic, queued } from '@/src/db/sync/stamps';
import type { Transaction } from '@/src/db/transaction';
import type { ProfilePair } from '@/src/domain/profiles/namesakes';
import { withoutTwins } from '@/src/domain/profiles/twins';
import { recordKinds } from '@/src/validators/record-kinds';
import { recordsBy } from '@/src/validators/record-sets';
import type { AnyRecord } from '@/src/validators/records';

/** Records keep their ids, so what another device did to one meanwhile still finds it. */
export async function moveToSurvivingProfile(
  store: Store,
  transaction: Transaction,
  fromId: string,
  profileId: string,
): Promise<void> {
  const [leaving, staying] = [await allRecords(store, undefined, fromId), await allRecords(store, isLive, profileId)];
  const moved = recordsBy((kind) => {
    if (kind === 'profiles') return [];
    const own: readonly AnyRecord[] = leaving[kind];
    const live = own.filter(({ deleted }) => !deleted);
    const stillShown = recordKinds[kind].keptWhenDeleted ? own.filter(({ deleted }) => deleted) : [];
    const records = [...withoutTwins(kind, live, staying[kind], store.profiles.get(profileId)), ...stillShown];
    return records.map((record) => ({ ...record, profileId }));
  });
  // A record that took in its twin is already a new version.
  const asMoved = asAutomatic(store.now());
  await transaction.put(moved, (record, held, kind) =>
    held && record.updatedAt > held.record.updatedAt ? queued(record) : asMoved(record, held, kind),
  );
  const link = store.device.get(healthLinkKey);
  if (link?.profileId === fromId) transaction.setDeviceValue(healthLinkKey, { ...link, profileId });
}

/** The older always survives, so that merges made on two devices cannot point at each other. It takes `name`. */
export function mergeProfiles(store: Store, { older, newer }: ProfilePair, name = older.name): Promise<void> {
  return store.write(async (transaction) => {
    const [survivor, merged] = [older, newer].map(({ id }) => store.profiles.live.find((each) => each.id === id));
    if (!survivor || !merged) throw new StoreError('profileGone', newer.id);
    await transaction.save({
      profiles: [
        { ...survivor, name, reference: survivor.reference || merged.reference },
        { ...merged, mergedInto: survivor.id },
      ],
    });
    await moveToSurvivingProfile(store, transaction, merged.id, survivor.id);
  });
}
