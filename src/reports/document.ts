import { glucoseScales } from '@/src/domain/readings/units';
import { dayOfMoment } from '@/src/domain/time/wall-clock';
import type { Formatter } from '@/src/i18n/formatter';
import { targetTexts } from '@/src/i18n/glucose-text';

import { labResultList } from './lab-results';
import { logTables } from './log-tables';
import { lowsTable } from './lows-table';
import { type Markup, markup } from './markup';
import { medicineList } from './medicines';
import { type ChartPicture, daysIn, type Report, type ReportSource } from './report';
import { sensorTable } from './sensor-table';
import { sheetTable } from './sheet-table';
import { statsTable } from './stats-table';
import { STYLES } from './styles';

export const reportTitle = ({ profile, range }: ReportSource, format: Formatter): string =>
  [format.t('reports.document.title'), profile.name, format.dayRange(range)].join(', ');

function heading({ profile, range, readings }: Report, format: Formatter): Markup {
  const days = { logged: format.number(new Set(readings.map(dayOfMoment)).size), all: format.number(daysIn(range)) };
  const facts = [
    [format.t('reports.document.range'), format.dayRange(range)],
    [format.t('reports.document.unit'), glucoseScales[profile.glucoseUnit].symbol],
    [format.t('reports.document.days'), format.t('reports.document.daysOf', days)],
    [format.t('reports.document.target'), targetTexts(profile, format).join(' · ')],
  ];
  return markup`<h1>${format.t('reports.document.title')}: <bdi>${profile.name}</bdi>${profile.reference ? markup` <small><bdi>${profile.reference}</bdi></small>` : ''}</h1>
<dl>${facts.map(([name, value]) => markup`<div><dt>${name}</dt><dd>${value}</dd></div>`)}</dl>`;
}

function charts(pictures: readonly ChartPicture[], format: Formatter): Markup {
  if (pictures.length === 0) return markup``;
  const images = pictures.map(
    ({ chart, size, uri }) =>
      markup`<img class="${size}" src="${uri}" alt="${format.t(`reports.document.picture.${chart}`)}">`,
  );
  return markup`<div class="charts">${images}</div>`;
}

/** What follows the first page. A clinic that asks for the sheet reads it before the other charts. */
function details(report: Report, moreCharts: Markup, format: Formatter): Markup {
  if (report.isSummaryOnly) return markup``;
  const parts =
    report.grouping === 'sheet' ? [sheetTable(report, format), moreCharts] : [moreCharts, logTables(report, format)];
  return markup`${parts}\n${sensorTable(report, format)}`;
}

/** The one self-contained page behind the preview, the HTML file, the PDF and print. */
export function reportDocument(report: Report, pictures: readonly ChartPicture[], format: Formatter): string {
  const isLeading = ({ chart }: ChartPicture): boolean => chart === pictures[0].chart;
  const moreCharts = charts(
    pictures.filter((picture) => !isLeading(picture)),
    format,
  );
  return markup`<!doctype html>
<html lang="${format.language}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="only light">
<meta name="format-detection" content="telephone=no, date=no">
<title>${reportTitle(report, format)}</title>
<style>${STYLES}</style></head>
<body><main aria-label="${format.t('reports.document.title')}">
${heading(report, format)}
${statsTable(report, format)}
${labResultList(report, format)}
${charts(pictures.filter(isLeading), format)}
${medicineList(report, format)}
${lowsTable(report, format)}
${details(report, moreCharts, format)}
</main></body></html>
`.source;
}
