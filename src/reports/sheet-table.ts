import { addToGroup } from '@/src/domain/groups';
import { timelineOf, type TimelineRow } from '@/src/domain/logs/timeline';
import { bandOf } from '@/src/domain/readings/bands';
import { glucoseScales } from '@/src/domain/readings/units';
import { cellOf, SHEET_PERIODS } from '@/src/domain/sheet/cells';
import { type SheetCell, sheetOf } from '@/src/domain/sheet/sheet';
import { dayOf, minuteOfDay, wallTimeOf } from '@/src/domain/time/wall-clock';
import { measureTexts } from '@/src/i18n/entries/entry-text';
import type { Formatter } from '@/src/i18n/formatter';
import { averageText, BAND_SIGNS, glucoseAmountText } from '@/src/i18n/glucose-text';
import { unitsText } from '@/src/i18n/medicines/dose-text';
import type { Profile } from '@/src/validators/records';

import { NO_FIGURE } from './figures';
import { type Markup, markup } from './markup';
import type { Report } from './report';
import { longTable, type Row } from './table';

/** A month. */
const MOST_ROWS_KEPT_WHOLE = 31;

/** Each row's weights, lab results and notes, in the order of the day. */
function remarksByDay(timeline: readonly TimelineRow[], profile: Profile, format: Formatter): Map<number, string[]> {
  const remarks = new Map<number, string[]>();
  for (const row of timeline) {
    if (row.kind !== 'reading' && row.kind !== 'entry') continue;
    const record = row.kind === 'reading' ? { a1c: null, ...row.reading } : row.entry;
    const day = row.kind === 'reading' ? cellOf(row.reading).day : dayOf(row.wallTime);
    const note = record.note && `${format.time(minuteOfDay(row.wallTime))} ${record.note}`;
    for (const text of [...measureTexts(record, profile.weightSystem, format), note]) {
      if (text) addToGroup(remarks, day, text);
    }
  }
  return remarks;
}

function cellMarkup({ period, readings, insulin }: SheetCell, profile: Profile, format: Formatter): Markup {
  const timeAt = (wallTime: number): Markup =>
    markup` <small class="when">${format.time(minuteOfDay(wallTime))}</small>`;
  const values = readings.map((reading) => {
    const band = bandOf(reading, profile);
    const hasTime = readings.length > 1 || period === 'other';
    const time = hasTime ? timeAt(wallTimeOf(reading)) : '';
    const sign = band === 'inRange' ? '' : ` ${BAND_SIGNS[band]}`;
    return markup`<div><span class="${band}">${glucoseAmountText(reading, profile.glucoseUnit, format)}${sign}</span>${time}</div>`;
  });
  const doses = insulin.map(({ name, units, wallTime }) => {
    const amount = units === null ? '' : unitsText(units, format);
    return markup`<div><small><bdi>${name}</bdi> <b>${amount}</b></small>${period === 'other' ? timeAt(wallTime) : ''}</div>`;
  });
  return markup`<td class="cell" data-title="${format.t(`readings.period.${period}`)}">${values}${doses}</td>`;
}

/** A row for each day that has anything, and a column for each period that has readings. */
export function sheetTable(report: Report, format: Formatter): Markup {
  const { profile, range, dayAfter } = report;
  const lastNight = dayAfter?.readings.filter((reading) => cellOf(reading).day <= range.lastDay) ?? [];
  const timeline = [...report.timeline, ...timelineOf({ readings: lastNight, entries: [], taken: [] })];
  const readings = timeline.flatMap((row) => (row.kind === 'reading' ? row.reading : []));
  const remarks = remarksByDay(timeline, profile, format);
  const periods = SHEET_PERIODS.filter((period) => readings.some((reading) => reading.period === period));
  const taken = [...report.taken, ...(dayAfter?.taken ?? [])];
  const sheet = sheetOf({ readings, taken }, [...remarks.keys()], periods, profile, range.lastDay);
  if (sheet.rows.length === 0) return markup``;

  const rows = sheet.rows.map(({ day, cells }): Row => {
    const freeText = (remarks.get(day) ?? []).join('\n');
    const html = markup`<tr><td class="date">${format.dateWithWeekday(day)}</td>\
${cells.map((cell) => cellMarkup(cell, profile, format))}<td class="note" dir="auto">${freeText}</td></tr>\n`;
    const tallest = Math.max(...cells.map(({ readings: own, insulin }) => own.length + insulin.length));
    return { html, freeText, extraLines: Math.max(0, tallest - 1) };
  });
  const averages = sheet.columns.map(({ period, stats }) => {
    const average = stats.status === 'ready' ? averageText(stats, profile.glucoseUnit, format) : NO_FIGURE;
    return markup`<td class="cell" data-title="${format.t(`readings.period.${period}`)}">${average}</td>`;
  });
  const total = markup`<tr class="total"><td class="date">${format.t('charts.stats.average')}</td>${averages}<td class="note"></td></tr>\n`;
  return longTable({
    kind: 'sheet',
    title: markup`<h2>${format.t('reports.document.log.sheet', { unit: glucoseScales[profile.glucoseUnit].symbol })}</h2> ${format.t('reports.document.sheetKey')}`,
    patient: profile.name,
    columns: {
      date: format.t('common.date'),
      ...Object.fromEntries(
        sheet.columns.map(({ period }) => [`cell ${period}`, format.t(`readings.period.${period}`)]),
      ),
      note: format.t('reports.document.notes'),
    },
    rows: [...rows, { html: total, freeText: '' }],
    isKeptWhole: rows.length <= MOST_ROWS_KEPT_WHOLE,
  });
}
