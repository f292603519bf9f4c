import { joinWeights } from '@/src/domain/readings/join-weights';
import { wallTimeFrom } from '@/src/domain/time/wall-clock';

import type { HeldReading } from './duplicates';
import type { FileReading, FileWeight } from './file-days';

/** Each weight is held against the whole day, so a file with thousands on one day would take hours. */
const MAX_WEIGHTS_PER_DAY = 50;

/** A weight for a reading that is already in the logbook. */
export interface AddedWeight {
  id: string;
  weightKg: number;
}

export interface PlacedWeights {
  onFresh: Map<FileReading, number>;
  onStored: (AddedWeight & { line: number })[];
  leftOutLines: number[];
}

/** Gives a day's lone weights to its readings, new or stored. */
export function placeWeights(
  day: number,
  weights: readonly FileWeight[],
  fresh: readonly FileReading[],
  present: readonly HeldReading[],
): PlacedWeights {
  // A day that has or had a weight may hold the user's correction of this one, so its stored readings take no more.
  const wasWeighed = present.some((each) => each.weightKg !== null || each.joinedWeightKg !== null);
  const stored = wasWeighed ? present.filter((each) => each.weightKg !== null) : present;
  const targets = [...fresh, ...stored].map((reading) => ({
    reading,
    takenAt: wallTimeFrom(day, reading.minute),
    utcOffsetMinutes: 0,
    weightKg: reading.weightKg,
  }));
  const placed: PlacedWeights = { onFresh: new Map(), onStored: [], leftOutLines: [] };
  // One at a time, to know what becomes of each line.
  weights.forEach((weight, nth) => {
    const outcome = nth < MAX_WEIGHTS_PER_DAY ? joinWeights([weight], targets) : undefined;
    if (!outcome || outcome.leftOut > 0) return placed.leftOutLines.push(weight.line);
    for (const [target, weightKg] of outcome.joined) {
      target.weightKg = weightKg;
      if ('id' in target.reading) placed.onStored.push({ id: target.reading.id, weightKg, line: weight.line });
      else placed.onFresh.set(target.reading, weightKg);
    }
  });
  return placed;
}
