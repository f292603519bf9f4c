import { MIN_READINGS_FOR_SPREAD, type Stats, type StatsResult } from '@/src/domain/charts/stats';
import { BANDS } from '@/src/domain/readings/bands';
import { PERIODS } from '@/src/domain/readings/periods';
import { glucoseScales } from '@/src/domain/readings/units';
import { t } from '@/src/i18n';
import type { Formatter } from '@/src/i18n/formatter';
import { glucoseAmountText, offScaleNote } from '@/src/i18n/glucose-text';

import { type Markup, markup } from './markup';
import type { Report } from './report';

const NO_FIGURE = '–';
const FOOTNOTE_MARK = '*';

export function statsTable({ data, profile }: Report, format: Formatter): Markup {
  const scale = glucoseScales[profile.glucoseUnit];
  const amount = (mgdl: number): string => format.amount(mgdl, scale);
  const noteOf = (stats: Stats): string | undefined => offScaleNote(stats.offScaleCounts, profile.glucoseUnit, format);
  const columns: [title: string, figure: (stats: Stats) => string][] = [
    [t('charts.stats.count'), ({ count }) => format.number(count)],
    [t('charts.stats.average'), (stats) => amount(stats.meanMgdl) + (noteOf(stats) ? FOOTNOTE_MARK : '')],
    [t('charts.stats.min'), ({ lowest }) => glucoseAmountText(lowest, profile.glucoseUnit, format)],
    [t('charts.stats.max'), ({ highest }) => glucoseAmountText(highest, profile.glucoseUnit, format)],
    [t('reports.document.sd'), ({ spread }) => (spread.status === 'ready' ? amount(spread.sdMgdl) : NO_FIGURE)],
    [
      t('reports.document.cv'),
      ({ spread }) => (spread.status === 'ready' ? format.percent(spread.cvPercent, 100) : NO_FIGURE),
    ],
    ...BANDS.map((band): (typeof columns)[number] => [
      t(`readings.band.${band}`),
      ({ bandCounts, count }) => `${format.percent(bandCounts[band], count)} (${format.number(bandCounts[band])})`,
    ]),
  ];

  function row(name: string, stats: StatsResult): Markup {
    const figures = columns.map(
      ([title, figure]) =>
        markup`<td data-title="${title}">${stats.status === 'ready' ? figure(stats) : NO_FIGURE}</td>`,
    );
    return markup`<tr class="${stats.status}"><th scope="row">${name}</th>${figures}</tr>\n`;
  }

  const title = t('charts.stats.title', { unit: scale.symbol });
  const footnote = data.stats.status === 'ready' && noteOf(data.stats);
  const titles = [t('reports.document.period'), ...columns.map(([name]) => name)];
  return markup`<h2>${title}</h2>
<table class="stats">
<thead><tr>${titles.map((name) => markup`<th scope="col">${name}</th>`)}</tr></thead>
<tbody>${row(t('reports.document.all'), data.stats)}${PERIODS.map((period) => row(t(`readings.period.${period}`), data.byPeriod[period]))}</tbody>
</table>
${footnote ? markup`<p>${FOOTNOTE_MARK} ${footnote}</p>` : ''}
<p><small>${t('reports.document.statsNote', { needed: MIN_READINGS_FOR_SPREAD })}</small></p>`;
}
