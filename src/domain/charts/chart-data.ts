import { bandOf, type Targets } from '@/src/domain/readings/bands';
import { type Period, type Series, seriesOfPeriod } from '@/src/domain/readings/periods';
import type { OffScale } from '@/src/domain/readings/units';
import { DAY_MS, dayOf, wallTimeOf } from '@/src/domain/time/wall-clock';
import type { Reading } from '@/src/validators/records';

import { type Bucket, type ChartWindow, daysOfBucket } from './chart-range';
import { statsByPeriod, statsOf, type StatsResult } from './stats';

export const MIN_POINTS_FOR_LINE = 2;

export interface ChartPoint {
  /** Wall time of the reading, or of the middle of its day or month. */
  at: number;
  /** The mean, in the stored unit. */
  value: number;
  count: number;
  /** Wall times of the first and the last value in it. */
  firstAt: number;
  lastAt: number;
  offScaleCounts: Record<OffScale, number>;
}

export interface ChartData {
  window: ChartWindow;
  stats: StatsResult;
  byPeriod: Record<Period, StatsResult>;
  glucose: Record<Series, ChartPoint[]>;
  /** Every low reading, whatever its period, oldest first. */
  lows: Reading[];
  weight: ChartPoint[];
}

function bucketAround(wallTime: number, bucket: Bucket): { start: number; end: number } {
  if (bucket === 'reading') return { start: wallTime, end: wallTime };
  const { firstDay, lastDay } = daysOfBucket(dayOf(wallTime), bucket);
  return { start: firstDay * DAY_MS, end: (lastDay + 1) * DAY_MS };
}

class Line {
  private readonly sums: (Omit<ChartPoint, 'value'> & { sum: number })[] = [];
  private bucketEnd = -Infinity;

  constructor(private readonly bucket: Bucket) {}

  add(wallTime: number, value: number, offScale?: OffScale | null): void {
    if (wallTime >= this.bucketEnd) {
      const { start, end } = bucketAround(wallTime, this.bucket);
      this.bucketEnd = end;
      this.sums.push({
        at: (start + end) / 2,
        firstAt: wallTime,
        lastAt: wallTime,
        sum: 0,
        count: 0,
        offScaleCounts: { low: 0, high: 0 },
      });
    }
    const last = this.sums[this.sums.length - 1];
    last.sum += value;
    last.count += 1;
    last.lastAt = wallTime;
    if (offScale) last.offScaleCounts[offScale] += 1;
  }

  points(): ChartPoint[] {
    return this.sums.map(({ sum, ...point }) => ({ ...point, value: sum / point.count }));
  }
}

/** Every number on a page of charts. `readings` are the window's live ones in wall-clock order, as the store gives them. */
export function chartDataOf(readings: readonly Reading[], window: ChartWindow, targets: Targets): ChartData {
  const line = (): Line => new Line(window.bucket);
  const lines = { beforeMeal: line(), afterMeal: line(), bedtime: line(), weight: line() };
  const lows: Reading[] = [];
  for (const reading of readings) {
    const series = seriesOfPeriod[reading.period];
    if (series) lines[series].add(wallTimeOf(reading), reading.glucoseMgdl, reading.offScale);
    if (reading.weightKg !== null) lines.weight.add(wallTimeOf(reading), reading.weightKg);
    if (bandOf(reading, targets) === 'low') lows.push(reading);
  }
  return {
    window,
    stats: statsOf(readings, targets),
    byPeriod: statsByPeriod(readings, targets),
    glucose: {
      beforeMeal: lines.beforeMeal.points(),
      afterMeal: lines.afterMeal.points(),
      bedtime: lines.bedtime.points(),
    },
    lows,
    weight: lines.weight.points(),
  };
}
