import { joinWeights } from '@/src/domain/join-weights';
import { wallTimeFrom } from '@/src/domain/wall-clock';
import type { Reading } from '@/src/validators/records';

import type { FileReading, FileWeight } from './read-file';

/** Each weight is held against the whole day, so a file with thousands on one day would take hours. */
const MAX_WEIGHTS_PER_DAY = 50;

/** Gives a day's lone weights to its new readings. Readings already in the logbook are never changed. */
export function placeWeights(
  day: number,
  weights: readonly FileWeight[],
  fresh: readonly FileReading[],
  present: readonly Reading[],
): { joined: Map<FileReading, number>; leftOutLines: number[] } {
  const targets = fresh.map((row) => ({
    row,
    takenAt: wallTimeFrom(day, row.minute),
    utcOffsetMinutes: 0,
    weightKg: row.draft.weightKg,
  }));
  const candidates = [...targets, ...present.filter((reading) => reading.weightKg !== null)];
  const joined = new Map<FileReading, number>();
  // One at a time, to know the line of each that is left out.
  const leftOut = weights.filter((weight, nth) => {
    if (nth >= MAX_WEIGHTS_PER_DAY) return true;
    const outcome = joinWeights([weight], candidates);
    for (const [target, weightKg] of outcome.joined) {
      if (!('row' in target)) continue;
      target.weightKg = weightKg;
      joined.set(target.row, weightKg);
    }
    return outcome.leftOut > 0;
  });
  return { joined, leftOutLines: leftOut.map(({ line }) => line) };
}
