import { BANDS } from '@/src/domain/bands';
import { PERIODS } from '@/src/domain/periods';
import { MIN_READINGS_FOR_SPREAD, type Stats, type StatsResult } from '@/src/domain/stats';
import { glucoseScales } from '@/src/domain/units';
import { t } from '@/src/i18n';
import type { Formatter } from '@/src/i18n/formatter';
import { glucoseAmountText } from '@/src/i18n/glucose-text';

import { type Markup, markup } from './markup';
import type { Report } from './report';

const NO_FIGURE = '–';

export function statsTable({ data, profile }: Report, format: Formatter): Markup {
  const scale = glucoseScales[profile.glucoseUnit];
  const amount = (mgdl: number): string => format.amount(mgdl, scale);
  const columns: [title: string, figure: (stats: Stats) => string][] = [
    [t('charts.stats.count'), ({ count }) => format.number(count)],
    [t('charts.stats.average'), ({ meanMgdl }) => amount(meanMgdl)],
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

  function cells(name: string, stats: StatsResult): Markup {
    const figures = columns.map(
      ([, figure]) => markup`<td>${stats.status === 'ready' ? figure(stats) : NO_FIGURE}</td>`,
    );
    return markup`<th scope="row">${name}</th>${figures}`;
  }

  const title = t('charts.stats.title', { unit: scale.symbol });
  const titles = [t('reports.document.period'), ...columns.map(([name]) => name)];
  return markup`<h2>${title}</h2>
<div class="stats" role="group" aria-label="${title}" tabindex="0"><table>
<thead><tr>${titles.map((name) => markup`<th scope="col">${name}</th>`)}</tr></thead>
<tbody><tr class="all">${cells(t('reports.document.all'), data.stats)}</tr>
${PERIODS.map((period) => markup`<tr>${cells(t(`readings.period.${period}`), data.byPeriod[period])}</tr>\n`)}</tbody>
</table></div>
<p><small>${t('reports.document.statsNote', { needed: MIN_READINGS_FOR_SPREAD })}</small></p>`;
}
