import type { Store } from '@/src/db/store';
import { matcherOf, type ReadingFilter } from '@/src/domain/logs/reading-filter';
import { pillsTakenWith } from '@/src/domain/medicines/pill-labels';
import type { DayRange } from '@/src/domain/time/wall-clock';
import { pillText } from '@/src/i18n/phrases';
import type { Profile, Reading } from '@/src/validators/records';

export interface Search extends ReadingFilter, Partial<DayRange> {}

export interface Found {
  /** Newest first. */
  readings: Reading[];
  /** Older days are left to search. */
  hasMore: boolean;
}

const FIRST_STEP_DAYS = 4;
/** Few enough to read and check between two key presses. */
const READINGS_PER_STEP = 2000;
const FRAME_MS = 16;

const nextTask = (): Promise<void> => new Promise((resume) => setTimeout(resume));

export const pillsTextOf = (store: Store, reading: Reading): string =>
  pillsTakenWith(reading, (id) => store.pills.get(id))
    .map(pillText)
    .join(', ');

/** Searches back in whole days until at least `count` readings match, so its cost follows how far it has to look. */
export async function searchReadings(
  store: Store,
  profile: Profile,
  search: Search,
  count: number,
  signal?: AbortSignal,
): Promise<Found> {
  const { firstDay = -Infinity, lastDay = Infinity } = search;
  const days = store.readings.days(profile.id, { firstDay, lastDay }).slice();
  const matches = matcherOf<Reading>(search, profile, (reading) =>
    reading.pillIds.length === 0 ? reading.note : `${reading.note} ${pillsTextOf(store, reading)}`,
  );
  const readings: Reading[] = [];
  let step = FIRST_STEP_DAYS;
  let pausedAt = performance.now();
  while (days.length > 0 && readings.length < count) {
    if (signal?.aborted) throw new Error('The search was replaced by another');
    // Days that are in memory arrive at once, which would leave no room for a key press.
    const pause = performance.now() - pausedAt > FRAME_MS && nextTask().then(() => (pausedAt = performance.now()));
    const [pages] = await Promise.all([store.readings.load(profile.id, days.splice(-step)), pause]);
    const read = pages.flatMap((page) => page.live).reverse();
    for (const reading of read) if (matches(reading)) readings.push(reading);
    step = Math.ceil(step * Math.min(4, READINGS_PER_STEP / read.length));
  }
  return { readings, hasMore: days.length > 0 };
}
