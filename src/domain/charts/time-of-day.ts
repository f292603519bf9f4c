import { type Band, bandOf, type Targets } from '@/src/domain/readings/bands';
import { MIN_SENSOR_READINGS } from '@/src/domain/readings/sensor';
import { minuteOfDay, wallTimeOf } from '@/src/domain/time/wall-clock';
import type { Reading } from '@/src/validators/records';

import { LONGEST_SENSOR_PAUSE_MS } from './lows';

export const PERCENTILES = [5, 25, 50, 75, 95] as const;
export type Percentile = (typeof PERCENTILES)[number];

export interface DenseHour {
  hour: number;
  /** In mg/dL. */
  percentiles: Record<Percentile, number>;
}

export interface Dot {
  minute: number;
  glucoseMgdl: number;
  band: Band;
}

export interface TimeOfDay {
  /** Runs of hours that have readings enough for percentiles. */
  runs: DenseHour[][];
  /** Of a single day: each unbroken stretch of a sensor's readings. */
  curves: Dot[][];
  /** Every reading that is on no curve and outside the outer band. Those too close to tell apart share a dot. */
  dots: Dot[];
}

/** With fewer, the 5th and 95th percentiles would be little more than the lowest and the highest. */
const MIN_PER_HOUR = 24;
/** A meter's readings crowd into an hour or two around each meal, and are clearer as dots. */
const MIN_HOURS_IN_RUN = 3;
const MIN_ON_CURVE = 3;
const DOT_SIZE = { minutes: 8, mgdl: 3 };

/** Interpolates between the two nearest ranks, as spreadsheets do. */
function percentileOf(sorted: Float64Array, percent: number): number {
  const rank = (percent / 100) * (sorted.length - 1);
  const below = Math.floor(rank);
  return sorted[below] + (rank - below) * (sorted[Math.ceil(rank)] - sorted[below]);
}

function runsWhere<Item>(items: readonly Item[], follows: (item: Item, last: Item) => boolean): Item[][] {
  const runs: Item[][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && follows(item, run[run.length - 1])) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

const minuteOf = (reading: Reading): number => minuteOfDay(wallTimeOf(reading));

function denseRuns(readings: readonly Reading[]): DenseHour[][] {
  const byHour = Array.from({ length: 24 }, (): number[] => []);
  for (const reading of readings) byHour[Math.floor(minuteOf(reading) / 60)].push(reading.glucoseMgdl);
  const hours = byHour.flatMap((values, hour): DenseHour | [] => {
    if (values.length < MIN_PER_HOUR) return [];
    const sorted = Float64Array.from(values).sort();
    const percentiles = Object.fromEntries(PERCENTILES.map((percent) => [percent, percentileOf(sorted, percent)]));
    return { hour, percentiles: percentiles as DenseHour['percentiles'] };
  });
  return runsWhere(hours, (next, last) => next.hour === last.hour + 1).filter((run) => run.length >= MIN_HOURS_IN_RUN);
}

function sensorStretches(day: readonly Reading[]): Reading[][] {
  const untagged = day.filter(({ period }) => period === 'other');
  if (untagged.length < MIN_SENSOR_READINGS) return [];
  return runsWhere(untagged, (next, last) => wallTimeOf(next) - wallTimeOf(last) <= LONGEST_SENSOR_PAUSE_MS).filter(
    (run) => run.length >= MIN_ON_CURVE,
  );
}

/** `readings` are in wall-clock order. */
export function timeOfDayOf(readings: readonly Reading[], isOneDay: boolean, targets: Targets): TimeOfDay {
  const dotOf = (reading: Reading): Dot => ({
    minute: minuteOf(reading),
    glucoseMgdl: reading.glucoseMgdl,
    band: bandOf(reading, targets),
  });
  const runs = isOneDay ? [] : denseRuns(readings);
  const stretches = isOneDay ? sensorStretches(readings) : [];
  const onCurve = new Set(stretches.flat());
  const bandAt = new Map(runs.flat().map(({ hour, percentiles }) => [hour, percentiles]));

  const dots = new Map<string, Dot>();
  for (const reading of readings) {
    const { glucoseMgdl } = reading;
    const band = bandAt.get(Math.floor(minuteOf(reading) / 60));
    if (onCurve.has(reading) || (band && glucoseMgdl >= band[5] && glucoseMgdl <= band[95])) continue;
    const dot = dotOf(reading);
    dots.set(
      `${Math.floor(dot.minute / DOT_SIZE.minutes)} ${Math.floor(glucoseMgdl / DOT_SIZE.mgdl)} ${dot.band}`,
      dot,
    );
  }
  return { runs, curves: stretches.map((stretch) => stretch.map(dotOf)), dots: [...dots.values()] };
}
