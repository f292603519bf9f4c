import { bandOf } from '@/src/domain/bands';
import { PERIODS } from '@/src/domain/periods';
import { glucoseScales, weightScales } from '@/src/domain/units';
import { minuteOfDay, wallTimeOf } from '@/src/domain/wall-clock';
import { t } from '@/src/i18n';
import type { Formatter } from '@/src/i18n/formatter';
import { readingCountText } from '@/src/i18n/phrases';
import type { Reading } from '@/src/validators/records';

import { type Markup, markup } from './markup';
import { dayOfReading, type Report } from './report';
import { blocksOf, sectionsOf } from './sections';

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

  return (reading, previous) => {
    const day = dayOfReading(reading);
    const date = format.dateWithWeekday(day);
    const band = bandOf(reading, profile);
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

export function logTables(report: Report, format: Formatter): Markup {
  const { profile, grouping } = report;
  const columns = Object.entries({
    date: t('common.date'),
    time: t('common.time'),
    ...(grouping === 'date' && { period: t('reports.document.period') }),
    glucose: t('reports.document.glucose'),
    weight: t('reports.document.weight'),
    pills: t('reports.document.pills'),
    note: t('reports.document.note'),
  });
  const header = markup`<thead><tr>${columns.map(([name, label]) => markup`<th scope="col" class="${name}">${label}</th>`)}</tr></thead>`;
  const row = rowWriter(report, format);
  const continued = t('reports.document.continued');
  const logTitle = markup`<h2>${t(`reports.document.log.${grouping}`)}</h2>`;

  const blocks = sectionsOf(report, format).flatMap(({ title, readings }, sectionIndex) => {
    // The name is on every block, so that a loose page can be traced to its patient.
    const whose = markup`· <bdi>${profile.name}</bdi>`;
    const opening = markup`${sectionIndex === 0 ? logTitle : ''}<div class="title"><h3>${title}</h3> ${readingCountText(readings.length, format)} ${whose}</div>`;
    const reminder = markup`<div class="title continued"><b>${title}</b> ${continued} ${whose}</div>`;
    return blocksOf(readings).map((block, blockIndex) => {
      const rows = block.map((reading, index) => row(reading, block[index - 1]));
      return markup`<div class="block">${blockIndex === 0 ? opening : reminder}
<table class="log by-${grouping}">${header}<tbody>\n${rows}</tbody></table></div>\n`;
    });
  });
  return markup`${blocks}`;
}
