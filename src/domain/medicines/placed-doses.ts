import { addToGroup } from '@/src/domain/groups';
import { dayOf, dayOfMoment } from '@/src/domain/time/wall-clock';
import type { Reading } from '@/src/validators/records';

import type { TakenDose } from './doses';

interface PlacedDoses {
  ofReading: Map<string, TakenDose[]>;
  byMinute: Map<number, TakenDose[]>;
}

/** A dose stands on its reading's row, unless that is on another day, whose total it does not belong to. */
export function placedDoses(taken: readonly TakenDose[], readings: readonly Reading[]): PlacedDoses {
  const placed: PlacedDoses = { ofReading: new Map(), byMinute: new Map() };
  const hasLinks = taken.some(({ readingId }) => readingId !== null);
  const dayOfReading = new Map(hasLinks ? readings.map((reading) => [reading.id, dayOfMoment(reading)]) : []);
  for (const dose of taken) {
    const { readingId, wallTime } = dose;
    if (readingId !== null && dayOfReading.get(readingId) === dayOf(wallTime))
      addToGroup(placed.ofReading, readingId, dose);
    else addToGroup(placed.byMinute, wallTime, dose);
  }
  return placed;
}
