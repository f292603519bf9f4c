import { statsOf } from '@/src/domain/charts/stats';
import { insulinByDay } from '@/src/domain/medicines/amounts';
import { BANDS } from '@/src/domain/readings/bands';
import { glucoseScales } from '@/src/domain/readings/units';
import { dayOf } from '@/src/domain/time/wall-clock';
import type { Formatter } from '@/src/i18n/formatter';
import { unitsText } from '@/src/i18n/medicines/dose-text';

import { figuresOf } from './figures';
import { type Markup, markup } from './markup';
import type { Report } from './report';
import { longTable, type Row } from './table';

const FIGURES = ['count', 'average', 'min', 'max', ...BANDS] as const;

/** A row for each of a sensor's days, whose readings would fill hundreds of pages. */
export function sensorTable({ timeline, profile, taken }: Report, format: Formatter): Markup {
  const figures = figuresOf(profile.glucoseUnit, format);
  const insulin = insulinByDay(taken);
  const rows = timeline.flatMap((row): Row | [] => {
    const stats = row.kind === 'sensor' && statsOf(row.readings, profile);
    if (!stats || stats.status !== 'ready') return [];
    const cells = FIGURES.map((name) => {
      const isLow = (name === 'low' || name === 'min') && stats.bandCounts.low > 0;
      return markup`<td class="figure${isLow ? ' low' : ''}" data-title="${figures[name].title}">${figures[name].text(stats)}</td>`;
    });
    if (insulin.size > 0) {
      const total = insulin.get(dayOf(row.wallTime));
      const units = total && `${total.isPartial ? '≥ ' : ''}${unitsText(total.units, format)}`;
      cells.push(markup`<td class="figure" data-title="${format.t('reports.document.insulin')}">${units ?? ''}</td>`);
    }
    const date = format.dateWithWeekday(dayOf(row.wallTime));
    return { html: markup`<tr><td class="date">${date}</td>${cells}</tr>\n`, freeText: '' };
  });
  if (rows.length === 0) return markup``;
  return longTable({
    kind: 'sensor',
    title: markup`<h2>${format.t('reports.document.sensorDays', { unit: glucoseScales[profile.glucoseUnit].symbol })}</h2>`,
    patient: profile.name,
    columns: {
      date: format.t('common.date'),
      ...Object.fromEntries(FIGURES.map((name) => [`figure of-${name}`, figures[name].title])),
      ...(insulin.size > 0 && { 'figure of-insulin': format.t('reports.document.insulin') }),
    },
    rows,
  });
}
