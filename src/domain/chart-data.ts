import type { Reading } from '@/src/validators/records';

import type { Targets } from './bands';
import type { Bucket, ChartWindow } from './chart-range';
import { type Period, type Series, seriesOfPeriod } from './periods';
import { statsByPeriod, statsOf, type StatsResult } from './stats';
import { DAY_MS, dayOf, firstDayOfMonth, monthOf, wallTimeOf } from './wall-clock';

export const MIN_POINTS_FOR_LINE = 2;

export interface ChartPoint {
  /** Wall time of the reading, or of the middle of its day or month. */
  at: number;
  /** The mean, in the stored unit. */
  value: number;
  count: number;
}

export interface ChartData {
  window: ChartWindow;
  stats: StatsResult;
  byPeriod: Record<Period, StatsResult>;
  glucose: Record<Series, ChartPoint[]>;
  weight: ChartPoint[];
}

function bucketAround(wallTime: number, bucket: Bucket): { start: number; end: number } {
  if (bucket === 'reading') return { start: wallTime, end: wallTime };
  const day = dayOf(wallTime);
  if (bucket === 'day') return { start: day * DAY_MS, end: (day + 1) * DAY_MS };
  const month = monthOf(day);
  return { start: firstDayOfMonth(month) * DAY_MS, end: firstDayOfMonth(month + 1) * DAY_MS };
}

class Line {
  private readonly sums: { at: number; sum: number; count: number }[] = [];
  private bucketEnd = -Infinity;

  constructor(private readonly bucket: Bucket) {}

  add(wallTime: number, value: number): void {
    if (wallTime >= this.bucketEnd) {
      const { start, end } = bucketAround(wallTime, this.bucket);
      this.bucketEnd = end;
      this.sums.push({ at: (start + end) / 2, sum: 0, count: 0 });
    }
    const last = this.sums[this.sums.length - 1];
    last.sum += value;
    last.count += 1;
  }

  points(): ChartPoint[] {
    return this.sums.map(({ at, sum, count }) => ({ at, value: sum / count, count }));
  }
}

/** Every number on a page of charts. `readings` are the window's live ones in wall-clock order, as the store gives them. */
export function chartDataOf(readings: readonly Reading[], window: ChartWindow, targets: Targets): ChartData {
  const line = (): Line => new Line(window.bucket);
  const lines = { beforeMeal: line(), afterMeal: line(), bedtime: line(), weight: line() };
  for (const reading of readings) {
    const series = seriesOfPeriod[reading.period];
    if (series) lines[series].add(wallTimeOf(reading), reading.glucoseMgdl);
    if (reading.weightKg !== null) lines.weight.add(wallTimeOf(reading), reading.weightKg);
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
    weight: lines.weight.points(),
  };
}
