import { deviceZone } from '@/services/time-zone';
import { activeProfile } from '@/src/db/profiles/profiles';
import type { Store } from '@/src/db/store';
import { chartWindow } from '@/src/domain/charts/chart-range';
import { dayOf, wallTimeAt } from '@/src/domain/time/wall-clock';

/** Brings recent days into memory, so that a screen is drawn once and not again when they arrive. Never rejects. */
export async function readAhead(store: Store, span: 'week' | 'month'): Promise<void> {
  const profile = activeProfile(store);
  const days = chartWindow(span, dayOf(wallTimeAt(store.now(), deviceZone)), 0);
  if (profile)
    await Promise.allSettled([store.readings, store.entries, store.doses].map((table) => table.live(profile.id, days)));
}
