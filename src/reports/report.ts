import { type ChartData, chartDataOf } from '@/src/domain/charts/chart-data';
import { type ChartWindow, daysOfBucket } from '@/src/domain/charts/chart-range';
import { type Logged, timelineOf, type TimelineRow } from '@/src/domain/logs/timeline';
import type { DoseStatus } from '@/src/domain/medicines/doses';
import type { PillById } from '@/src/domain/medicines/pill-labels';
import { type DayRange, dayOfMoment } from '@/src/domain/time/wall-clock';
import type { Pill, Profile } from '@/src/validators/records';
import type { ReportOptions } from '@/src/validators/reports/report-form';

/** Ten years of four readings a day. Laying out more pages than that would look like a hang. CSV has no limit. */
export const MAX_DOCUMENT_READINGS = 15_000;
const MAX_DAYS_AS_POINTS = 93;

/** What was logged in the range includes at least one reading. */
export interface ReportSource extends Pick<ReportOptions, 'range' | 'grouping'>, Logged {
  profile: Profile;
  /** The pills that the person takes now. */
  medicines: readonly Pill[];
  /** The range's doses that have been due so far, in time order. */
  doses: readonly DoseStatus[];
  pillById: PillById;
}

export interface Report extends ReportSource {
  data: ChartData;
  timeline: readonly TimelineRow[];
}

export interface ChartPicture {
  /** The narrow glucose chart takes the place of the wide one on a phone's screen. */
  chart: 'glucose' | 'narrowGlucose' | 'histogram' | 'weight';
  /** A data URI. */
  uri: string;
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

export const reportOf = (source: ReportSource): Report => ({
  ...source,
  timeline: timelineOf(source),
  data: chartDataOf(source.readings, chartWindowOf(source), source.profile),
});
