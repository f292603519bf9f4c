import { dayOf, dayOfMoment, type Moment, wallTimeOf } from '@/src/domain/time/wall-clock';
import type { Reading } from '@/src/validators/records';

export interface LoneWeight {
  wallTime: number;
  weightKg: number;
}

type Weighable = Moment & { weightKg: number | null };

export interface JoinedWeights<Target> {
  /** The weight in kg that each chosen reading should take. */
  joined: Map<Target, number>;
  /** Weights that a reading of their day already holds, so that importing twice joins once. */
  known: number;
  /** Weights whose day has no reading left to take them. */
  leftOut: number;
}

export const withJoinedWeight = (reading: Reading, weightKg: number): Reading => ({
  ...reading,
  weightKg,
  joinedWeightKg: weightKg,
});

export const withoutJoinedWeight = (reading: Reading): Reading => ({
  ...reading,
  weightKg: null,
  joinedWeightKg: null,
});

// Half the last digit shown in kg, so that a weight that came through another unit still matches.
const SAME_WEIGHT_KG = 0.05;

/** A weight without glucose joins the nearest reading of its day that has no weight. Changes neither argument. */
export function joinWeights<Target extends Weighable>(
  weights: readonly LoneWeight[],
  readings: Iterable<Target>,
): JoinedWeights<Target> {
  const days = new Map(
    weights.map(({ wallTime }) => [dayOf(wallTime), { free: [] as Target[], held: [] as number[] }]),
  );
  for (const reading of readings) {
    const day = days.get(dayOfMoment(reading));
    if (reading.weightKg === null) day?.free.push(reading);
    else day?.held.push(reading.weightKg);
  }

  const result: JoinedWeights<Target> = { joined: new Map(), known: 0, leftOut: 0 };
  for (const { wallTime, weightKg } of weights) {
    const { free, held } = days.get(dayOf(wallTime))!;
    const distance = (reading: Target): number => Math.abs(wallTimeOf(reading) - wallTime);
    if (held.some((kg) => Math.abs(kg - weightKg) < SAME_WEIGHT_KG)) result.known += 1;
    else if (free.length === 0) result.leftOut += 1;
    else {
      const nearest = free.reduce((best, reading) => (distance(reading) < distance(best) ? reading : best));
      free.splice(free.indexOf(nearest), 1);
      held.push(weightKg);
      result.joined.set(nearest, weightKg);
    }
  }
  return result;
}
