import { depthOf, lowEpisodes, type LowGroup } from '@/src/domain/charts/lows';
import { dayOfMoment, minuteOfDay, wallTimeOf } from '@/src/domain/time/wall-clock';
import type { Formatter } from '@/src/i18n/formatter';
import { glucoseText } from '@/src/i18n/glucose-text';
import { readingCountText } from '@/src/i18n/phrases';
import type { Reading } from '@/src/validators/records';

import { type Markup, markup } from './markup';
import { type Report } from './report';
import { longTable, type Row } from './table';

const MOST_SENSOR_RUNS = 10;

/** Every low with its note. A sensor's unbroken run takes one row, and of many such runs only the lowest are listed. */
export function lowsTable({ data: { lows }, profile, timeline }: Report, format: Formatter): Markup {
  const heading = markup`<h2>${format.t('reports.document.lows.title')}</h2>`;
  if (lows.length === 0) return markup`${heading}<p>${format.t('reports.document.lows.none')}</p>`;

  const timeOf = (reading: Reading): string => format.time(minuteOfDay(wallTimeOf(reading)));
  function row({ readings, lowest }: LowGroup): Row {
    const [first, last] = [readings[0], readings[readings.length - 1]];
    const run =
      readings.length > 1
        ? markup`<small>${format.t('reports.document.lows.run', { shown: format.number(readings.length), until: timeOf(last) })}</small> `
        : '';
    const notes = [...new Set(readings.map(({ note }) => note))].filter(Boolean).join('\n');
    const html = markup`<tr><td class="date">${format.dateWithWeekday(dayOfMoment(first))}</td><td class="time">${timeOf(first)}</td>\
<td class="period">${format.t(`readings.period.${first.period}`)}</td>\
<td class="glucose low">${glucoseText(lowest, profile.glucoseUnit, format)}</td><td class="note">${run}${notes && markup`<bdi>${notes}</bdi>`}</td></tr>\n`;
    return { html, freeText: notes };
  }

  const sensed = new Set(timeline.flatMap((each) => (each.kind === 'sensor' ? each.readings : [])));
  const episodes = lowEpisodes(lows);
  const sensorRuns = episodes.filter(({ readings }) => readings.every((reading) => sensed.has(reading)));
  const leftOut = new Set(
    [...sensorRuns].sort((a, b) => depthOf(a.lowest) - depthOf(b.lowest)).slice(MOST_SENSOR_RUNS),
  );
  const cut = format.t('reports.document.lows.lowestRuns', {
    listed: MOST_SENSOR_RUNS,
    all: format.number(sensorRuns.length),
  });

  return longTable({
    kind: 'lows',
    title: markup`${heading} ${readingCountText(lows.length, format)}${leftOut.size > 0 ? ` · ${cut}` : ''}`,
    patient: profile.name,
    columns: {
      date: format.t('common.date'),
      time: format.t('common.time'),
      period: format.t('reports.document.period'),
      glucose: format.t('reports.document.glucose'),
      note: format.t('reports.document.note'),
    },
    rows: episodes.filter((episode) => !leftOut.has(episode)).map(row),
  });
}
