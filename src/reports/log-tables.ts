import { bandOf } from '@/src/domain/readings/bands';
import { weightScales } from '@/src/domain/readings/units';
import { dayOf, minuteOfDay } from '@/src/domain/time/wall-clock';
import { a1cText } from '@/src/i18n/entries/entry-text';
import type { Formatter } from '@/src/i18n/formatter';
import { glucoseText } from '@/src/i18n/glucose-text';
import { insulinTotalText, pillTextsOf, takenText } from '@/src/i18n/medicines/dose-text';
import { readingCountText } from '@/src/i18n/phrases';

import { type Markup, markup } from './markup';
import { type Report } from './report';
import { type LogRow, sectionsOf } from './sections';
import { longTable, type Row } from './table';

/** What a row holds after its date and time. A cell left out stays empty. */
interface Cells {
  period?: string;
  glucose?: Markup;
  weightKg?: number | null;
  pills?: string;
  note?: string;
}

const NO_GLUCOSE = markup`<td class="glucose"></td>`;

function cellReader({ profile, pillById }: Report, format: Formatter): (row: LogRow) => Cells {
  const flags = {
    low: markup` <b>▼ ${format.t('readings.band.low')}</b>`,
    inRange: '',
    high: markup` <b>▲ ${format.t('readings.band.high')}</b>`,
  };
  return (row) => {
    switch (row.kind) {
      case 'reading': {
        const { reading } = row;
        const band = bandOf(reading, profile);
        return {
          period: format.t(`readings.period.${reading.period}`),
          glucose: markup`<td class="glucose ${band}">${glucoseText(reading, profile.glucoseUnit, format)}${flags[band]}</td>`,
          weightKg: reading.weightKg,
          pills: pillTextsOf(row, pillById, format).join('\n'),
          note: reading.note,
        };
      }
      case 'doseDay': {
        const lines = row.doses.map((dose) => `${format.time(minuteOfDay(dose.wallTime))} ${takenText(dose, format)}`);
        return { pills: lines.join('\n'), note: row.total ? insulinTotalText(row.total, format) : '' };
      }
      case 'entry': {
        const { a1c, weightKg, note } = row.entry;
        const result =
          a1c && markup`<td class="glucose"><b>${format.t('entries.a1c', { value: a1cText(a1c, format) })}</b></td>`;
        return { glucose: result ?? undefined, weightKg, note };
      }
    }
  };
}

function rowWriter(report: Report, format: Formatter): (row: LogRow, previous?: LogRow) => Row {
  const weightScale = weightScales[report.profile.weightSystem];
  const cellsOf = cellReader(report, format);
  return (row, previous) => {
    const { period = '', glucose = NO_GLUCOSE, weightKg, pills = '', note = '' } = cellsOf(row);
    const day = dayOf(row.wallTime);
    const date = format.dateWithWeekday(day);
    const start =
      previous && dayOf(previous.wallTime) === day
        ? markup`<tr><td class="date again">${date}</td>`
        : markup`<tr class="day"><td class="date">${date}</td>`;
    const time = row.kind === 'doseDay' ? '' : format.time(minuteOfDay(row.wallTime));
    const periodCell = report.grouping === 'date' ? markup`<td class="period">${period}</td>` : '';
    const html = markup`${start}<td class="time">${time}</td>${periodCell}\
${glucose}<td class="weight">${weightKg ? format.quantity(weightKg, weightScale) : ''}</td>\
<td class="pills" dir="auto">${pills}</td><td class="note" dir="auto">${note}</td></tr>\n`;
    return { html, freeText: `${pills}\n${note}` };
  };
}

export function logTables(report: Report, format: Formatter): Markup {
  const { profile, grouping } = report;
  const columns = {
    date: format.t('common.date'),
    time: format.t('common.time'),
    ...(grouping === 'date' && { period: format.t('reports.document.period') }),
    glucose: format.t('reports.document.glucose'),
    weight: format.t('reports.document.weight'),
    pills: format.t('reports.document.pills'),
    note: format.t('reports.document.note'),
  };
  const write = rowWriter(report, format);
  const tables = sectionsOf(report, format).map(({ title, rows }) => {
    const count = rows.filter(({ kind }) => kind === 'reading').length;
    return longTable({
      kind: 'log',
      title: markup`<h3>${title}</h3> ${count > 0 ? readingCountText(count, format) : ''}`,
      patient: profile.name,
      columns,
      rows: rows.map((row, index) => write(row, rows[index - 1])),
    });
  });
  if (tables.length === 0) return markup``;
  return markup`<h2>${format.t(`reports.document.log.${grouping === 'period' ? 'period' : 'date'}`)}</h2>\n<div class="by-${grouping}">${tables}</div>`;
}
