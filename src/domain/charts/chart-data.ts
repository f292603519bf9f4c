import type { Logged } from '@/src/domain/logs/timeline';
import { bandOf, type Targets } from '@/src/domain/readings/bands';
import { type Period, SERIES, type Series, seriesOfPeriod } from '@/src/domain/readings/periods';
import type { OffScale } from '@/src/domain/readings/units';
import { DAY_MS, dayOf, type Moment, wallTimeOf } from '@/src/domain/time/wall-clock';
import type { Reading } from '@/src/validators/records';

import { type Bucket, type ChartWindow, daysOfBucket } from './chart-range';
import type { Compared } from './comparison';
import { statsByPeriod, statsOf, type StatsResult } from './stats';
import { type TimeOfDay, timeOfDayOf } from './time-of-day';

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

/** Moments to mark on the glucose chart, and what the marks mean. */
export interface ChartEvents {
  marks: readonly { at: number; label: string }[];
  legend: string;
}

export interface ChartData {
  window: ChartWindow;
  stats: StatsResult;
  byPeriod: Record<Period, StatsResult>;
  glucose: Record<Series, ChartPoint[]>;
  /** Every low reading, whatever its period, oldest first. */
  lows: Reading[];
  weight: ChartPoint[];
  timeOfDay: TimeOfDay;
  /** The readings at the two ends of the scale. */
  extremes?: Record<'lowest' | 'highest', Reading>;
  /** The glucose lines to name. */
  series: readonly Series[];
  /** Whether there is a weight chart. */
  showsWeight: boolean;
  /** The range before this one, if it has readings. */
  before?: Compared;
  events?: ChartEvents;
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

type Weighed = Moment & { weightKg: number | null };

function weightLine({ readings, entries }: Pick<Logged, 'readings' | 'entries'>, bucket: Bucket): ChartPoint[] {
  const line = new Line(bucket);
  const weighed = [readings, entries].flatMap((records: readonly Weighed[]) => records.filter((each) => each.weightKg));
  for (const each of weighed.sort((a, b) => wallTimeOf(a) - wallTimeOf(b))) line.add(wallTimeOf(each), each.weightKg!);
  return line.points();
}

/** Every number on a page of charts, from what was logged in its window. */
export function chartDataOf(
  logged: Pick<Logged, 'readings' | 'entries'>,
  window: ChartWindow,
  targets: Targets,
): ChartData {
  const { readings } = logged;
  const line = (): Line => new Line(window.bucket);
  const lines = { beforeMeal: line(), afterMeal: line(), bedtime: line() };
  const lows: Reading[] = [];
  let [lowest, highest] = [readings[0], readings[0]];
  for (const reading of readings) {
    const series = seriesOfPeriod[reading.period];
    if (series) lines[series].add(wallTimeOf(reading), reading.glucoseMgdl, reading.offScale);
    if (bandOf(reading, targets) === 'low') lows.push(reading);
    if (reading.glucoseMgdl < lowest.glucoseMgdl || reading.offScale === 'low') lowest = reading;
    if (reading.glucoseMgdl > highest.glucoseMgdl || reading.offScale === 'high') highest = reading;
  }
  const glucose = {
    beforeMeal: lines.beforeMeal.points(),
    afterMeal: lines.afterMeal.points(),
    bedtime: lines.bedtime.points(),
  };
  const weight = weightLine(logged, window.bucket);
  return {
    window,
    stats: statsOf(readings, targets),
    byPeriod: statsByPeriod(readings, targets),
    glucose,
    lows,
    weight,
    showsWeight: weight.length > 0,
    timeOfDay: timeOfDayOf(readings, window.firstDay === window.lastDay, targets),
    extremes: lowest && { lowest, highest },
    series: SERIES.filter((name) => glucose[name].length > 0),
  };
}

export type GlucoseChartName = 'glucose' | 'timeOfDay';

/**
 * The chart that shows more of the readings comes first. The lines leave out "Other", which is all of a sensor's.
 * For one period whose readings are each a point already, the time of day adds nothing.
 */
export function glucoseChartsOf({ glucose, stats, byPeriod }: ChartData): GlucoseChartName[] {
  if (stats.status !== 'ready') return ['glucose'];
  const lines = SERIES.map((name) => glucose[name].length);
  if (byPeriod.other.status === 'ready') {
    const leads = byPeriod.other.count > stats.count / 2 || lines.every((points) => points < MIN_POINTS_FOR_LINE);
    return leads ? ['timeOfDay', 'glucose'] : ['glucose', 'timeOfDay'];
  }
  const isOnePeriod = Object.values(byPeriod).filter(({ status }) => status === 'ready').length === 1;
  return isOnePeriod && lines.includes(stats.count) ? ['glucose'] : ['glucose', 'timeOfDay'];
}
