// When a logbook that its browser may erase last had a copy made elsewhere.
import * as z from 'zod';

import { deviceKey } from '@/src/db/engine/device-values';
import type { Store } from '@/src/db/store';
import { DAY_MS } from '@/src/domain/time/wall-clock';
import { idSchema, instantSchema } from '@/src/validators/records';

/** How long each keeps the offer away. */
const QUIET_DAYS = { synced: 7, backedUp: 14, declined: 30 };
export type Safeguard = keyof typeof QUIET_DAYS;

// The profiles tell this logbook from that of the browser's next user.
const noteSchema = z.object({ at: instantSchema, profileIds: z.array(idSchema) });
const safeguardsKey = deviceKey(
  'safeguards',
  z.partialRecord(z.enum(['synced', 'backedUp', 'declined']), noteSchema),
  {},
);

function ageOf(store: Store, safeguard: Safeguard): number {
  const note = store.device.get(safeguardsKey)[safeguard];
  const isOfThisLogbook = note?.profileIds.some((id) => store.profiles.get(id)?.deleted === false);
  return note && isOfThisLogbook ? Math.abs(store.now() - note.at) : Infinity;
}

export const isRecent = (store: Store, safeguard: Safeguard): boolean =>
  ageOf(store, safeguard) < QUIET_DAYS[safeguard] * DAY_MS;

/** Writes once a day at most, however often sync runs. */
export async function noteSafeguard(store: Store, safeguard: Safeguard): Promise<void> {
  if (ageOf(store, safeguard) < DAY_MS || store.profiles.live.length === 0) return;
  await store.write((transaction) => {
    const note = { at: store.now(), profileIds: store.profiles.live.map(({ id }) => id) };
    transaction.setDeviceValue(safeguardsKey, { ...transaction.deviceValue(safeguardsKey), [safeguard]: note });
  });
}
