import { lowEpisodes, type LowGroup } from '@/src/domain/charts/lows';
import { dayOfMoment, minuteOfDay, wallTimeOf } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import type { Formatter } from '@/src/i18n/formatter';
import { glucoseText } from '@/src/i18n/glucose-text';
import { readingCountText } from '@/src/i18n/phrases';
import type { Reading } from '@/src/validators/records';

import { type Markup, markup } from './markup';
import { type Report } from './report';
import { longTable, type Row } from './table';

/** Every low with its note. An unbroken run takes one row, so that a sensor's lows can be taken in at a glance. */
export function lowsTable({ data: { lows }, profile }: Report, format: Formatter): Markup {
  const heading = markup`<h2>${t('reports.document.lows.title')}</h2>`;
  if (lows.length === 0) return markup`${heading}<p>${t('reports.document.lows.none')}</p>`;

  const timeOf = (reading: Reading): string => format.time(minuteOfDay(wallTimeOf(reading)));
  function row({ readings, lowest }: LowGroup): Row {
    const [first, last] = [readings[0], readings[readings.length - 1]];
    const run =
      readings.length > 1
        ? markup`<small>${t('reports.document.lows.run', { shown: format.number(readings.length), until: timeOf(last) })}</small> `
        : '';
    const notes = [...new Set(readings.map(({ note }) => note))].filter(Boolean).join('\n');
    const html = markup`<tr><td class="date">${format.dateWithWeekday(dayOfMoment(first))}</td><td class="time">${timeOf(first)}</td>\
<td class="period">${t(`readings.period.${first.period}`)}</td>\
<td class="glucose low">${glucoseText(lowest, profile.glucoseUnit, format)}</td><td class="note">${run}${notes && markup`<bdi>${notes}</bdi>`}</td></tr>\n`;
    return { html, freeText: notes };
  }

  return longTable({
    kind: 'lows',
    title: markup`${heading} ${readingCountText(lows.length, format)}`,
    patient: profile.name,
    columns: {
      date: t('common.date'),
      time: t('common.time'),
      period: t('reports.document.period'),
      glucose: t('reports.document.glucose'),
      note: t('reports.document.note'),
    },
    rows: lowEpisodes(lows).map(row),
  });
}
