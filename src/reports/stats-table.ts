import { type Compared, DAYS_AT_EACH_END } from '@/src/domain/charts/comparison';
import { MIN_READINGS_FOR_SPREAD, type Stats, type StatsResult } from '@/src/domain/charts/stats';
import { BANDS } from '@/src/domain/readings/bands';
import { type Period, PERIODS } from '@/src/domain/readings/periods';
import { glucoseScales } from '@/src/domain/readings/units';
import type { Formatter } from '@/src/i18n/formatter';
import { extremeLimitText, offScaleNote } from '@/src/i18n/glucose-text';

import { figuresOf, NO_FIGURE, shareOf } from './figures';
import { type Markup, markup } from './markup';
import type { Report } from './report';

const ENDS = ['first', 'last'] as const;

interface Column {
  title: string;
  text(stats: Stats, period?: Period): string;
  isEnd?: boolean;
}

function columnsOf({ profile, ends }: Report, format: Formatter): Column[] {
  const figures = figuresOf(profile.glucoseUnit, format);
  const atEnds = ENDS.flatMap((end): Column | [] => {
    if (!ends) return [];
    return {
      title: format.t(`reports.document.ends.${end}`, { days: DAYS_AT_EACH_END }),
      isEnd: true,
      text(_stats, period) {
        const stats: StatsResult = period ? ends[end].byPeriod[period] : { status: 'ready', ...ends[end].stats };
        return stats.status === 'ready' ? figures.average.text(stats) : NO_FIGURE;
      },
    };
  });
  const { count, average, min, max, sd, cv } = figures;
  return [count, average, ...atEnds, min, max, sd, cv, ...BANDS.map((band) => figures[band])];
}

/** The shares that the table's averages for the first and last days leave unsaid. */
function endText(end: (typeof ENDS)[number], { range, stats }: Compared, format: Formatter): Markup {
  const { count, bandCounts } = stats;
  const shares = format.t('reports.document.ends.shares', {
    dates: `${format.dayAndMonth(range.firstDay)} – ${format.dayAndMonth(range.lastDay)}`,
    inRange: format.percent(bandCounts.inRange, count),
    low: shareOf(bandCounts.low, count, format),
  });
  return markup`<span><b>${format.t(`reports.document.ends.${end}`, { days: DAYS_AT_EACH_END })}</b> ${shares}</span> `;
}

export function statsTable(report: Report, format: Formatter): Markup {
  const { data, profile, ends } = report;
  const { stats, byPeriod } = data;
  if (stats.status !== 'ready') return markup``;
  const unit = profile.glucoseUnit;
  const columns = columnsOf(report, format);

  function row(name: string, own: StatsResult, period?: Period): Markup {
    if (own.status !== 'ready') return markup``;
    const cells = columns.map(
      ({ title, text, isEnd }) =>
        markup`<td class="${isEnd ? 'end' : ''}" data-title="${title}">${text(own, period)}</td>`,
    );
    return markup`<tr><th scope="row">${name}</th>${cells}</tr>\n`;
  }

  // Readings that name no period, as a sensor's, would only repeat the first row.
  const periods = data.series.length > 0 ? PERIODS : [];
  const extremes = (['veryLow', 'veryHigh'] as const).map((side) => {
    const name = format.t(`charts.stats.${side}`, { limit: extremeLimitText(side, unit, format) });
    return markup`<span><b>${name}</b> ${shareOf(stats.extremeCounts[side], stats.count, format)}</span> `;
  });
  const footnote = offScaleNote(stats.offScaleCounts, unit, format);
  const titles = [format.t('reports.document.period'), ...columns.map(({ title }) => title)];
  const notes = [
    footnote && `* ${footnote}`,
    ends && format.t('reports.document.ends.note', { days: DAYS_AT_EACH_END }),
    format.t('reports.document.statsNote', { needed: MIN_READINGS_FOR_SPREAD }),
  ];
  return markup`<h2>${format.t('charts.stats.title', { unit: glucoseScales[unit].symbol })}</h2>
<table class="stats">
<thead><tr>${titles.map((name) => markup`<th scope="col">${name}</th>`)}</tr></thead>
<tbody>${row(format.t('reports.document.all'), stats)}${periods.map((period) => row(format.t(`readings.period.${period}`), byPeriod[period], period))}</tbody>
</table>
${ends ? markup`<p class="facts">${ENDS.map((end) => endText(end, ends[end], format))}</p>` : ''}
<p class="facts">${extremes}</p>
<p><small>${notes.filter(Boolean).join(' ')}</small></p>`;
}
