import { type ChartData, type ChartPoint, MIN_POINTS_FOR_LINE } from '@/src/domain/charts/chart-data';
import type { ChartWindow } from '@/src/domain/charts/chart-range';
import { type LowGroup, lowsWithin } from '@/src/domain/charts/lows';
import { glucoseScales, type GlucoseUnit } from '@/src/domain/readings/units';
import { dayOf, minuteOfDay, wallTimeOf } from '@/src/domain/time/wall-clock';
import type { Formatter } from '@/src/i18n/formatter';
import { glucoseText, offScaleNote } from '@/src/i18n/glucose-text';
import { lowCountText, readingCountText } from '@/src/i18n/phrases';

import type { Plotted } from './lines';
import type { Mark } from './marks';

export function tickText(at: number, { bucket, firstDay, lastDay }: ChartWindow, format: Formatter): string {
  if (bucket === 'month') return lastDay - firstDay > 366 ? format.monthAndYear(dayOf(at)) : format.month(dayOf(at));
  if (firstDay === lastDay) return format.time(minuteOfDay(at));
  return lastDay - firstDay < 7 ? format.weekday(dayOf(at)) : format.dayAndMonth(dayOf(at));
}

const momentText = (at: number, format: Formatter): string =>
  `${format.dayAndMonth(dayOf(at))}, ${format.time(minuteOfDay(at))}`;

function lowText({ readings, lowest }: LowGroup, { glucoseUnit }: Plotted, format: Formatter): string {
  return format.t('charts.lowMark', {
    count: readings.length,
    shown: format.number(readings.length),
    when: momentText(wallTimeOf(lowest), format),
    period: format.t(`readings.period.${lowest.period}`),
    value: glucoseText(lowest, glucoseUnit, format),
  });
}

/** A point that is a single HI or LO reads as the word. */
function valueText({ value, count, offScaleCounts }: ChartPoint, plotted: Plotted, format: Formatter): string {
  const offScale = (['high', 'low'] as const).find((side) => count === 1 && offScaleCounts[side] === 1);
  return offScale
    ? glucoseText({ glucoseMgdl: value, offScale }, plotted.glucoseUnit, format)
    : format.quantity(value, plotted.scale);
}

export function markText(mark: Mark, plotted: Plotted, format: Formatter): string {
  if (mark.name === 'low') return lowText(mark, plotted, format);
  const when = {
    reading: () => momentText(mark.at, format),
    day: () => format.dateWithWeekday(dayOf(mark.at)),
    month: () => format.monthAndYear(dayOf(mark.at)),
  }[plotted.window.bucket]();
  const text = format.t('charts.point', {
    when,
    series: format.t(`charts.series.${mark.name}`),
    value: valueText(mark, plotted, format),
    readings: readingCountText(mark.count, format),
  });
  const note = mark.count > 1 && offScaleNote(mark.offScaleCounts, plotted.glucoseUnit, format);
  return note ? `${text} · ${note}` : text;
}

/** What a screen reader says in place of the picture. */
export function plotText(plotted: Plotted, format: Formatter): string {
  const sentences = plotted.lines.map(({ name, points }) => {
    const series = format.t(`charts.series.${name}`);
    if (points.length < MIN_POINTS_FOR_LINE) return format.t('charts.lineSummaryShort', { series });
    const byValue = [...points].sort((a, b) => a.value - b.value);
    const [min, max, last] = [byValue[0], byValue[points.length - 1], points[points.length - 1]].map((point) =>
      valueText(point, plotted, format),
    );
    return format.t('charts.lineSummary', { series, points: points.length, min, max, last });
  });
  const lows = lowsWithin(plotted.lows, Infinity).map(({ readings, lowest }) =>
    format.t('charts.lowsSummary', {
      lows: lowCountText(readings.length, format),
      lowest: glucoseText(lowest, plotted.glucoseUnit, format),
    }),
  );
  return [...sentences, ...lows].join(' ');
}

/** When the highest and the lowest reading were taken. */
export function extremesText({ extremes }: ChartData, unit: GlucoseUnit, format: Formatter): string {
  if (!extremes) return '';
  const sides = extremes.highest === extremes.lowest ? (['highest'] as const) : (['highest', 'lowest'] as const);
  return sides
    .map((side) =>
      format.t(`charts.timeOfDay.${side}`, {
        value: glucoseText(extremes[side], unit, format),
        when: momentText(wallTimeOf(extremes[side]), format),
      }),
    )
    .join(' ');
}

const HOURS_BETWEEN_SPOKEN = 3;

/** What a screen reader says in place of the time-of-day picture. */
export function timeOfDayText(data: ChartData, unit: GlucoseUnit, format: Formatter): string {
  const medians = data.timeOfDay.runs
    .flat()
    .filter(({ hour }) => hour % HOURS_BETWEEN_SPOKEN === 0)
    .map(({ hour, percentiles }) =>
      format.t('charts.timeOfDay.medianAt', {
        time: format.time(hour * 60),
        value: format.quantity(percentiles[50], glucoseScales[unit]),
      }),
    );
  return [format.t('charts.timeOfDay.spoken'), extremesText(data, unit, format), ...medians].join(' ');
}
