import { activeProfile } from '@/src/db/profiles';
import type { Latest } from '@/src/db/reading-table';
import type { Store } from '@/src/db/store';

export const FIRST_ROWS = 40;

let held: { profileId: string; readingsVersion: number; rows: Latest } | undefined;

/** Reads what Logs opens with, so that the app's first frame has rows and no skeleton. */
export async function readFirstRows(store: Store): Promise<void> {
  const { readingsVersion } = store;
  try {
    const profileId = activeProfile(store)?.id;
    if (profileId) held = { profileId, readingsVersion, rows: await store.readings.latest(profileId, FIRST_ROWS) };
  } catch {
    // Logs meets the same failure and shows it, while the rest of the app stays usable.
  }
}

/** Undefined for another profile, and once any reading has changed. */
export const firstRows = (store: Store, profileId: string): Latest | undefined =>
  held?.profileId === profileId && held.readingsVersion === store.readingsVersion ? held.rows : undefined;
