import { bandOf } from '@/src/domain/bands';
import { PERIODS } from '@/src/domain/periods';
import { groupByPeriod } from '@/src/domain/stats';
import { glucoseScales, weightScales } from '@/src/domain/units';
import { firstDayOfMonth, minuteOfDay, monthOf, wallTimeOf } from '@/src/domain/wall-clock';
import { t } from '@/src/i18n';
import type { Formatter } from '@/src/i18n/formatter';
import { readingCountText } from '@/src/i18n/phrases';
import type { Reading } from '@/src/validators/records';

import { type Markup, markup } from './markup';
import { dayOfReading, type Report } from './report';

interface Section {
  title: string;
  readings: Reading[];
}

function periodSections(readings: readonly Reading[]): Section[] {
  const groups = groupByPeriod(readings);
  const logged = PERIODS.filter((period) => groups[period].length > 0);
  return logged.map((period) => ({ title: t(`readings.period.${period}`), readings: groups[period] }));
}

function monthSections(readings: readonly Reading[], format: Formatter): Section[] {
  const sections: Section[] = [];
  let nextMonthStart = -Infinity;
  for (const reading of readings) {
    const day = dayOfReading(reading);
    if (day >= nextMonthStart) {
      nextMonthStart = firstDayOfMonth(monthOf(day) + 1);
      sections.push({ title: format.monthAndYear(day), readings: [] });
    }
    sections[sections.length - 1].readings.push(reading);
  }
  return sections;
}

/** Text is looked up once here, because `t` is too slow to call for each row. */
function rowWriter(report: Report, format: Formatter): (reading: Reading, previous?: Reading) => Markup {
  const { profile, grouping, pillName } = report;
  const [glucoseScale, weightScale] = [glucoseScales[profile.glucoseUnit], weightScales[profile.weightSystem]];
  const flags = {
    low: markup` <b>▼ ${t('readings.band.low')}</b>`,
    inRange: '',
    high: markup` <b>▲ ${t('readings.band.high')}</b>`,
  };
  const periodCells = Object.fromEntries(
    PERIODS.map((period) => [period, grouping === 'date' ? markup`<td>${t(`readings.period.${period}`)}</td>` : '']),
  );

  // Each row has its own date and units, so that it still reads at the top of a page.
  return (reading, previous) => {
    const day = dayOfReading(reading);
    const date = format.dateWithWeekday(day);
    const band = bandOf(reading.glucoseMgdl, profile);
    const weight = reading.weightKg === null ? '' : format.quantity(reading.weightKg, weightScale);
    const pills = reading.pillIds.flatMap((id) => pillName(id) ?? []).join('\n');
    const start =
      previous && dayOfReading(previous) === day
        ? markup`<tr><td class="again">${date}</td>`
        : markup`<tr class="day"><td>${date}</td>`;
    return markup`${start}<td>${format.time(minuteOfDay(wallTimeOf(reading)))}</td>${periodCells[reading.period]}\
<td class="${band}">${format.quantity(reading.glucoseMgdl, glucoseScale)}${flags[band]}</td><td>${weight}</td>\
<td dir="auto">${pills}</td><td dir="auto">${reading.note}</td></tr>\n`;
  };
}

/** One table for each month or each period. Its title is part of the header, so it repeats on every page. */
export function logTables(report: Report, format: Formatter): Markup {
  const { profile, grouping, readings } = report;
  const columns = Object.entries({
    date: t('common.date'),
    time: t('common.time'),
    ...(grouping === 'date' && { period: t('reports.document.period') }),
    glucose: t('reports.document.glucose'),
    weight: t('reports.document.weight'),
    pills: t('reports.document.pills'),
    note: t('reports.document.note'),
  });
  const row = rowWriter(report, format);
  const sections = grouping === 'date' ? monthSections(readings, format) : periodSections(readings);
  const tables = sections.map(
    ({ title, readings: own }) => markup`<table class="log by-${grouping}">
<colgroup>${columns.map(([name]) => markup`<col class="${name}">`)}</colgroup>
<thead><tr><td class="title" colspan="${String(columns.length)}"><h3>${title}</h3> \
${readingCountText(own.length, format)} · <bdi>${profile.name}</bdi></td></tr>
<tr class="columns">${columns.map(([, label]) => markup`<th scope="col">${label}</th>`)}</tr></thead>
<tbody>${own.map((reading, index) => row(reading, own[index - 1]))}</tbody></table>\n`,
  );
  return markup`<h2>${t(`reports.document.log.${grouping}`)}</h2>\n${tables}`;
}
