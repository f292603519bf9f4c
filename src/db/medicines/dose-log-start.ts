// Since when doses could be recorded. It is kept out of the pills: writing to each at an upgrade would overrule
// edits and deletions that another device has not yet sent.

import { deviceKey } from '@/src/db/engine/device-values';
import type { Store } from '@/src/db/store';
import { instantSchema } from '@/src/validators/records';

const firstRunKey = deviceKey('doseLogFirstRun', instantSchema.nullable(), null);

export async function noteFirstRun(store: Store): Promise<void> {
  if (store.device.get(firstRunKey) === null) await store.setDeviceValue(firstRunKey, store.now());
}

/** This device's first run with doses, or the person's first answer if another device gave that earlier. */
export async function doseLogStartOf(store: Store, profileId: string): Promise<number> {
  const firstRun = store.device.get(firstRunKey) ?? store.now();
  for (const day of store.doses.days(profileId)) {
    const doses = await store.doses.live(profileId, { firstDay: day, lastDay: day });
    if (doses.length > 0) return Math.min(firstRun, ...doses.map(({ answeredAt }) => answeredAt));
  }
  return firstRun;
}
