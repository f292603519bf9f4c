import { type Band, bandOf, type Extreme, extremeOf, type Targets } from '@/src/domain/readings/bands';
import { type Period, PERIODS } from '@/src/domain/readings/periods';
import type { GlucoseValue, OffScale } from '@/src/domain/readings/units';
import type { Reading } from '@/src/validators/records';

/** Below this, a standard deviation says more about the sample than about the person. */
export const MIN_READINGS_FOR_SPREAD = 30;

export interface Stats {
  count: number;
  meanMgdl: number;
  lowest: GlucoseValue;
  highest: GlucoseValue;
  bandCounts: Record<Band, number>;
  extremeCounts: Record<Extreme, number>;
  /** The HI and LO readings, which the mean and the spread count at the meter's limits. */
  offScaleCounts: Record<OffScale, number>;
  spread: { status: 'ready'; sdMgdl: number; cvPercent: number } | { status: 'notEnoughData' };
}

export type StatsResult = ({ status: 'ready' } & Stats) | { status: 'notEnoughData' };

export function statsOf(readings: readonly Reading[], targets: Targets): StatsResult {
  const count = readings.length;
  if (count === 0) return { status: 'notEnoughData' };

  const bandCounts = { low: 0, inRange: 0, high: 0 };
  const offScaleCounts = { low: 0, high: 0 };
  const extremeCounts = { veryLow: 0, veryHigh: 0 };
  let sum = 0;
  let minMgdl = Infinity;
  let maxMgdl = -Infinity;
  for (const reading of readings) {
    const { glucoseMgdl, offScale } = reading;
    sum += glucoseMgdl;
    if (glucoseMgdl < minMgdl) minMgdl = glucoseMgdl;
    if (glucoseMgdl > maxMgdl) maxMgdl = glucoseMgdl;
    if (offScale) offScaleCounts[offScale] += 1;
    bandCounts[bandOf(reading, targets)] += 1;
    const extreme = extremeOf(glucoseMgdl, targets.glucoseUnit);
    if (extreme) extremeCounts[extreme] += 1;
  }
  const meanMgdl = sum / count;
  // Where every reading is HI, so is the lowest.
  const offScaleAt = (near: OffScale, far: OffScale): OffScale | null =>
    offScaleCounts[near] > 0 ? near : offScaleCounts[far] === count ? far : null;
  return {
    status: 'ready',
    count,
    meanMgdl,
    lowest: { glucoseMgdl: minMgdl, offScale: offScaleAt('low', 'high') },
    highest: { glucoseMgdl: maxMgdl, offScale: offScaleAt('high', 'low') },
    bandCounts,
    extremeCounts,
    offScaleCounts,
    spread: spreadOf(readings, meanMgdl),
  };
}

function spreadOf(readings: readonly Reading[], meanMgdl: number): Stats['spread'] {
  if (readings.length < MIN_READINGS_FOR_SPREAD) return { status: 'notEnoughData' };
  let squares = 0;
  for (const { glucoseMgdl } of readings) squares += (glucoseMgdl - meanMgdl) * (glucoseMgdl - meanMgdl);
  const sdMgdl = Math.sqrt(squares / (readings.length - 1));
  return { status: 'ready', sdMgdl, cvPercent: (100 * sdMgdl) / meanMgdl };
}

export function groupByPeriod(readings: readonly Reading[]): Record<Period, Reading[]> {
  const groups = Object.fromEntries(PERIODS.map((period) => [period, [] as Reading[]])) as Record<Period, Reading[]>;
  for (const reading of readings) groups[reading.period].push(reading);
  return groups;
}

export function statsByPeriod(readings: readonly Reading[], targets: Targets): Record<Period, StatsResult> {
  const groups = groupByPeriod(readings);
  const entries = PERIODS.map((period) => [period, statsOf(groups[period], targets)]);
  return Object.fromEntries(entries) as Record<Period, StatsResult>;
}
