import { MIN_POINTS_FOR_LINE } from '@/src/domain/chart-data';
import type { ChartWindow } from '@/src/domain/chart-range';
import { dayOf, minuteOfDay } from '@/src/domain/wall-clock';
import { t } from '@/src/i18n';
import type { Formatter } from '@/src/i18n/formatter';
import { readingCountText } from '@/src/i18n/phrases';

import type { LinePoint, Plotted } from './lines';

export function tickText(at: number, { bucket, firstDay, lastDay }: ChartWindow, format: Formatter): string {
  if (bucket === 'month') return lastDay - firstDay > 366 ? format.monthAndYear(dayOf(at)) : format.month(dayOf(at));
  if (firstDay === lastDay) return format.time(minuteOfDay(at));
  return lastDay - firstDay < 7 ? format.weekday(dayOf(at)) : format.dayAndMonth(dayOf(at));
}

export function pointText(point: LinePoint, { window, scale }: Plotted, format: Formatter): string {
  const day = dayOf(point.at);
  const when = {
    reading: () => `${format.dayAndMonth(day)}, ${format.time(minuteOfDay(point.at))}`,
    day: () => format.dateWithWeekday(day),
    month: () => format.monthAndYear(day),
  }[window.bucket]();
  return t('charts.point', {
    when,
    series: t(`charts.series.${point.name}`),
    value: format.quantity(point.value, scale),
    readings: readingCountText(point.count, format),
  });
}

/** What a screen reader says in place of the picture. */
export function plotText({ lines, scale }: Plotted, format: Formatter): string {
  const sentences = lines.map(({ name, points }) => {
    const series = t(`charts.series.${name}`);
    if (points.length < MIN_POINTS_FOR_LINE) return t('charts.lineSummaryShort', { series });
    const values = points.map((point) => point.value);
    return t('charts.lineSummary', {
      series,
      points: points.length,
      min: format.amount(Math.min(...values), scale),
      max: format.quantity(Math.max(...values), scale),
      last: format.amount(values[values.length - 1], scale),
    });
  });
  return sentences.join(' ');
}
