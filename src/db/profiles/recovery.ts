// A live record whose profile is deleted or missing would be on no screen, so its profile comes back.
import * as z from 'zod';

import { isLive } from '@/src/db/all-records';
import { deviceKey } from '@/src/db/engine/device-values';
import type { Store } from '@/src/db/store';
import { addNotice } from '@/src/db/sync/notices';
import { queued } from '@/src/db/sync/stamps';
import type { Transaction } from '@/src/db/transaction';
import { DEFAULT_TARGETS } from '@/src/domain/readings/bands';
import { mergedVersions, outlasting } from '@/src/domain/sync/merge';
import { RECORD_KINDS } from '@/src/validators/record-sets';
import { idSchema, type Profile, profileSchema } from '@/src/validators/records';

import { moveToSurvivingProfile } from './merge';

/** The profiles to look at when the next whole sync ends, each as it was before its deletion where that is known. */
export const profilesToRecheckKey = deviceKey('profilesInDoubt', z.record(idSchema, profileSchema.nullable()), {});

/** It is stored and synced, so it is in no language. Release 0.3.0 wrote the second. */
const STAND_IN_NAMES = ['?', 'Recovered profile'];
export const isStandIn = (profile: Profile): boolean =>
  STAND_IN_NAMES.includes(profile.name) && profile.createdAt === 0;

/** For a profile whose name is no longer known. The real one outranks it wherever it turns up. */
const standInFor = (id: string, deletion: Profile | undefined): Profile => ({
  id,
  name: STAND_IN_NAMES[0],
  glucoseUnit: deletion?.glucoseUnit ?? 'mgdl',
  weightSystem: deletion?.weightSystem ?? 'si',
  ...DEFAULT_TARGETS,
  createdAt: 0,
  updatedAt: 0,
  deleted: false,
  automatic: true,
});

export function recheckProfileAfterSync(transaction: Transaction, id: string, lastKnown: Profile | null = null): void {
  const listed = transaction.deviceValue(profilesToRecheckKey);
  if (lastKnown || !(id in listed)) transaction.setDeviceValue(profilesToRecheckKey, { ...listed, [id]: lastKnown });
}

async function ownsLiveRecords(store: Store, id: string): Promise<boolean> {
  for (const kind of RECORD_KINDS) if ((await store.table(kind).entries(id)).some(isLive)) return true;
  return false;
}

async function bringBack(store: Store, transaction: Transaction, profile: Profile): Promise<void> {
  const held = store.profiles.get(profile.id);
  const back = held && (held.deleted ? outlasting(profile, held, true) : mergedVersions('profiles', profile, held));
  await transaction.put({ profiles: [profile] }, () => queued(back ?? profile));
  if (held) addNotice(transaction, { about: 'profileBack', profileId: profile.id });
}

async function recover(store: Store, transaction: Transaction, id: string, lastKnown: Profile | null): Promise<void> {
  const held = store.profiles.get(id);
  const isNeeded = held?.deleted === false ? lastKnown !== null && isStandIn(held) : await ownsLiveRecords(store, id);
  if (isNeeded) await bringBack(store, transaction, lastKnown ?? standInFor(id, held));
}

/** For saving a draft whose profile another device has deleted meanwhile. `profile` is as the form last saw it. */
export function bringBackIfDeleted(store: Store, profile: Profile): Promise<void> {
  return store.write(async (transaction) => {
    if (store.profiles.get(profile.id)?.deleted) await bringBack(store, transaction, profile);
  });
}

/** Only a whole sync shows what a profile still owns: its records' deletions may be on a later page. */
export async function recheckProfiles(store: Store): Promise<void> {
  // One write each, since a profile that comes back may be a merged one, whose records then need their survivor.
  for (;;) {
    const isDone = await store.write(async (transaction) => {
      const [first, ...others] = Object.entries(store.device.get(profilesToRecheckKey));
      if (!first) return true;
      const [id, lastKnown] = first;
      const survivorId = store.ownerAfterMerges(id);
      transaction.setDeviceValue(profilesToRecheckKey, Object.fromEntries(others));
      if (survivorId === id) await recover(store, transaction, id, lastKnown);
      else await moveToSurvivingProfile(store, transaction, id, survivorId);
      const back = transaction.changed.profiles[0];
      if (survivorId !== id || back?.mergedInto) recheckProfileAfterSync(transaction, back?.id ?? survivorId);
      return false;
    });
    if (isDone) return;
  }
}

/** For after a stored profile was damaged. */
export async function recoverMissingProfiles(store: Store, transaction: Transaction): Promise<void> {
  const ownerIds = new Set(RECORD_KINDS.flatMap((kind) => store.table(kind).profileIds()));
  for (const id of ownerIds) if (!store.profiles.get(id)) await recover(store, transaction, id, null);
}
