import type { Stats } from '@/src/domain/charts/stats';
import type { Band } from '@/src/domain/readings/bands';
import { glucoseScales, type GlucoseUnit } from '@/src/domain/readings/units';
import type { Formatter } from '@/src/i18n/formatter';
import { averageText, glucoseAmountText } from '@/src/i18n/glucose-text';

export const NO_FIGURE = '–';

export interface Figure {
  title: string;
  text(stats: Stats): string;
}

type FigureName = 'count' | 'average' | 'min' | 'max' | 'sd' | 'cv' | Band;

/** "12% (3)". */
export const shareOf = (part: number, whole: number, format: Formatter): string =>
  `${format.percent(part, whole)} (${format.number(part)})`;

/** The columns that a report's tables choose from. */
export function figuresOf(unit: GlucoseUnit, format: Formatter): Record<FigureName, Figure> {
  const amount = (mgdl: number): string => format.amount(mgdl, glucoseScales[unit]);
  const share = (band: Band): Figure => ({
    title: format.t(`readings.band.${band}`),
    text: ({ bandCounts, count }) => shareOf(bandCounts[band], count, format),
  });
  return {
    count: { title: format.t('charts.stats.count'), text: ({ count }) => format.number(count) },
    average: { title: format.t('charts.stats.average'), text: (stats) => averageText(stats, unit, format) },
    min: { title: format.t('charts.stats.min'), text: ({ lowest }) => glucoseAmountText(lowest, unit, format) },
    max: { title: format.t('charts.stats.max'), text: ({ highest }) => glucoseAmountText(highest, unit, format) },
    sd: {
      title: format.t('reports.document.sd'),
      text: ({ spread }) => (spread.status === 'ready' ? amount(spread.sdMgdl) : NO_FIGURE),
    },
    cv: {
      title: format.t('reports.document.cv'),
      text: ({ spread }) => (spread.status === 'ready' ? format.percent(spread.cvPercent, 100) : NO_FIGURE),
    },
    low: share('low'),
    inRange: share('inRange'),
    high: share('high'),
  };
}
