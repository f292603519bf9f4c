import { type ChartData, chartDataOf, type GlucoseChartName, glucoseChartsOf } from '@/src/domain/charts/chart-data';
import { type ChartWindow, daysOfBucket } from '@/src/domain/charts/chart-range';
import { endsOf } from '@/src/domain/charts/comparison';
import type { A1c } from '@/src/domain/entries/a1c';
import { type Logged, timelineOf, type TimelineRow } from '@/src/domain/logs/timeline';
import type { DoseStatus } from '@/src/domain/medicines/doses';
import type { Medicine } from '@/src/domain/medicines/medicine';
import type { PillById } from '@/src/domain/medicines/pill-labels';
import { type DayRange, dayOfMoment, type Moment } from '@/src/domain/time/wall-clock';
import type { Formatter } from '@/src/i18n/formatter';
import type { Profile } from '@/src/validators/records';
import type { ReportOptions } from '@/src/validators/reports/report-form';

import { doseChangeEvents } from './dose-changes';

/**
 * Ten years of four readings a day, or a year of a sensor at a row a day. Laying out more would look like a hang.
 * CSV has no limit.
 */
export const DOCUMENT_LIMITS = { rows: 15_000, readings: 110_000 };
const MAX_DAYS_AS_POINTS = 93;

/** What was logged in the range includes at least one reading. */
export interface ReportSource extends Pick<ReportOptions, 'range' | 'grouping' | 'isSummaryOnly'>, Logged {
  profile: Profile;
  /** A wall time. */
  now: number;
  /** All of the person's, deleted ones too. */
  medicines: readonly Medicine[];
  /** The range's doses that have been due so far, in time order. */
  doses: readonly DoseStatus[];
  pillById: PillById;
  /** For the sheet, whose last row may end after midnight. */
  dayAfter?: Logged;
  /** The last two up to the end of the range, newest first. */
  labResults: readonly (Moment & { a1c: A1c })[];
}

export interface Report extends ReportSource {
  data: ChartData;
  timeline: readonly TimelineRow[];
  ends: ReturnType<typeof endsOf>;
}

export type ReportChart = GlucoseChartName | 'histogram' | 'weight';

export interface ChartPicture {
  chart: ReportChart;
  /** A wide chart has a narrow twin, which takes its place on a phone's screen. */
  size: 'wide' | 'narrow' | 'half';
  /** A data URI. */
  uri: string;
}

/** The charts that have something to show. The first is the one for the first page. */
export function chartsOf({ data, isSummaryOnly }: Report): ReportChart[] {
  const hasSeries = data.series.length > 0;
  const shows = { glucose: hasSeries, timeOfDay: true, histogram: hasSeries, weight: data.showsWeight };
  const charts = [...glucoseChartsOf(data), 'histogram' as const, 'weight' as const].filter((chart) => shows[chart]);
  return isSummaryOnly ? charts.slice(0, 1) : charts;
}

export const daysIn = ({ firstDay, lastDay }: DayRange): number => lastDay - firstDay + 1;

function chartWindowOf({ range, readings }: ReportSource): ChartWindow {
  // A long range that is mostly empty would squeeze the readings into a corner.
  const logged = { firstDay: dayOfMoment(readings[0]), lastDay: dayOfMoment(readings[readings.length - 1]) };
  const shown = daysIn(range) > MAX_DAYS_AS_POINTS ? logged : range;
  if (daysIn(shown) <= MAX_DAYS_AS_POINTS) return { ...shown, bucket: daysIn(shown) === 1 ? 'reading' : 'day' };
  // A month's point sits in its middle, so the axis must cover whole months.
  return {
    firstDay: daysOfBucket(shown.firstDay, 'month').firstDay,
    lastDay: daysOfBucket(shown.lastDay, 'month').lastDay,
    bucket: 'month',
  };
}

export function reportOf(source: ReportSource, format: Formatter): Report {
  const { profile, range, medicines } = source;
  const window = chartWindowOf(source);
  const charted = {
    firstDay: Math.max(range.firstDay, window.firstDay),
    lastDay: Math.min(range.lastDay, window.lastDay),
  };
  return {
    ...source,
    timeline: timelineOf(source),
    ends: endsOf(source.readings, profile),
    data: { ...chartDataOf(source, window, profile), events: doseChangeEvents(medicines, charted, format) },
  };
}
