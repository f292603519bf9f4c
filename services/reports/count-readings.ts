import type { Store } from '@/src/db/store';
import { splitSensorDays } from '@/src/domain/readings/sensor';
import type { DayRange } from '@/src/domain/time/wall-clock';

export interface RangeSize {
  /** Exact unless the range is too large. */
  readings: number;
  isTooLarge: boolean;
}

const DAYS_PER_STEP = 64;

/** Stops reading once a limit is passed, so a huge range is refused without being loaded. A sensor's day is one row. */
export async function countReadings(
  store: Store,
  profileId: string,
  range: DayRange,
  limits: Record<'rows' | 'readings', number>,
): Promise<RangeSize> {
  const days = store.readings.days(profileId, range);
  let readings = 0;
  let rows = 0;
  for (let start = 0; start < days.length; start += DAYS_PER_STEP) {
    for (const { live } of await store.readings.load(profileId, days.slice(start, start + DAYS_PER_STEP))) {
      const { singles, sensorDays } = splitSensorDays(live);
      readings += live.length;
      rows += singles.length + sensorDays.length;
    }
    if (rows > limits.rows || readings > limits.readings) return { readings, isTooLarge: true };
  }
  return { readings, isTooLarge: false };
}
