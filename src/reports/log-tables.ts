import { pillsTakenWith } from '@/src/domain/medicines/pill-labels';
import { bandOf } from '@/src/domain/readings/bands';
import { PERIODS } from '@/src/domain/readings/periods';
import { weightScales } from '@/src/domain/readings/units';
import { dayOfMoment, minuteOfDay, wallTimeOf } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import type { Formatter } from '@/src/i18n/formatter';
import { glucoseText } from '@/src/i18n/glucose-text';
import { pillText, readingCountText } from '@/src/i18n/phrases';
import type { Reading } from '@/src/validators/records';

import { type Markup, markup } from './markup';
import { type Report } from './report';
import { sectionsOf } from './sections';
import { longTable, type Row } from './table';

/** Text is looked up once here, because `t` is too slow to call for each row. */
function rowWriter(report: Report, format: Formatter): (reading: Reading, previous?: Reading) => Row {
  const { profile, grouping, pillById } = report;
  const weightScale = weightScales[profile.weightSystem];
  const flags = {
    low: markup` <b>▼ ${t('readings.band.low')}</b>`,
    inRange: '',
    high: markup` <b>▲ ${t('readings.band.high')}</b>`,
  };
  const periodCells = Object.fromEntries(
    PERIODS.map((period) => [
      period,
      grouping === 'date' ? markup`<td class="period">${t(`readings.period.${period}`)}</td>` : '',
    ]),
  );

  return (reading, previous) => {
    const day = dayOfMoment(reading);
    const date = format.dateWithWeekday(day);
    const band = bandOf(reading, profile);
    const weight = reading.weightKg === null ? '' : format.quantity(reading.weightKg, weightScale);
    const pills = pillsTakenWith(reading, pillById).map(pillText).join('\n');
    const start =
      previous && dayOfMoment(previous) === day
        ? markup`<tr><td class="date again">${date}</td>`
        : markup`<tr class="day"><td class="date">${date}</td>`;
    const html = markup`${start}<td class="time">${format.time(minuteOfDay(wallTimeOf(reading)))}</td>${periodCells[reading.period]}\
<td class="glucose ${band}">${glucoseText(reading, profile.glucoseUnit, format)}${flags[band]}</td><td class="weight">${weight}</td>\
<td class="pills" dir="auto">${pills}</td><td class="note" dir="auto">${reading.note}</td></tr>\n`;
    return { html, freeText: `${pills}\n${reading.note}` };
  };
}

export function logTables(report: Report, format: Formatter): Markup {
  const { profile, grouping } = report;
  const columns = {
    date: t('common.date'),
    time: t('common.time'),
    ...(grouping === 'date' && { period: t('reports.document.period') }),
    glucose: t('reports.document.glucose'),
    weight: t('reports.document.weight'),
    pills: t('reports.document.pills'),
    note: t('reports.document.note'),
  };
  const row = rowWriter(report, format);
  const tables = sectionsOf(report, format).map(({ title, readings }) =>
    longTable({
      kind: 'log',
      title: markup`<h3>${title}</h3> ${readingCountText(readings.length, format)}`,
      patient: profile.name,
      columns,
      rows: readings.map((reading, index) => row(reading, readings[index - 1])),
    }),
  );
  return markup`<h2>${t(`reports.document.log.${grouping}`)}</h2>\n<div class="by-${grouping}">${tables}</div>`;
}
