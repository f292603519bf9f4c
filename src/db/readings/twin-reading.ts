import type { Store } from '@/src/db/store';
import { type Scale, shownValue } from '@/src/domain/readings/units';
import { dayOfMoment, HOUR_MS } from '@/src/domain/time/wall-clock';
import type { Reading } from '@/src/validators/records';

type Entry = Pick<Reading, 'profileId' | 'takenAt' | 'utcOffsetMinutes' | 'period' | 'glucoseMgdl' | 'offScale'>;

/** A stored reading that this entry may repeat: the same day, period and shown value, within an hour of it. */
export async function findTwin(store: Store, entry: Entry, scale: Scale): Promise<Reading | undefined> {
  const day = dayOfMoment(entry);
  return (await store.readings.live(entry.profileId, { firstDay: day, lastDay: day })).find(
    (held) =>
      held.period === entry.period &&
      held.offScale === entry.offScale &&
      shownValue(held.glucoseMgdl, scale) === shownValue(entry.glucoseMgdl, scale) &&
      Math.abs(held.takenAt - entry.takenAt) <= HOUR_MS,
  );
}
