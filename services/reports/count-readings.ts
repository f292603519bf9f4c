import type { Store } from '@/src/db/store';
import type { DayRange } from '@/src/domain/time/wall-clock';

const DAYS_PER_STEP = 64;

/** Stops reading once the count has passed `limit`, so a huge range is refused without being loaded. */
export async function countReadings(store: Store, profileId: string, range: DayRange, limit: number): Promise<number> {
  const days = store.readings.days(profileId).filter((day) => day >= range.firstDay && day <= range.lastDay);
  let count = 0;
  for (let start = 0; start < days.length && count <= limit; start += DAYS_PER_STEP) {
    const pages = await store.readings.load(profileId, days.slice(start, start + DAYS_PER_STEP));
    for (const page of pages) count += page.live.length;
  }
  return count;
}
