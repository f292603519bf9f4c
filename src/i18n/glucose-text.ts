import type { Stats } from '@/src/domain/charts/stats';
import {
  type Extreme,
  EXTREME_LIMITS_MGDL,
  targetOfSeries,
  type TargetRange,
  type Targets,
} from '@/src/domain/readings/bands';
import { SERIES } from '@/src/domain/readings/periods';
import { glucoseScales, type GlucoseUnit, type GlucoseValue, OFF_SCALE } from '@/src/domain/readings/units';

import type { Formatter } from './formatter';

/** "7.0", or "HI". */
export const glucoseAmountText = (value: GlucoseValue, unit: GlucoseUnit, format: Formatter): string =>
  value.offScale ? OFF_SCALE[value.offScale].word : format.amount(value.glucoseMgdl, glucoseScales[unit]);

/** "7.0 mmol/L", or "HI", which has no unit. */
export const glucoseText = (value: GlucoseValue, unit: GlucoseUnit, format: Formatter): string =>
  value.offScale ? OFF_SCALE[value.offScale].word : format.quantity(value.glucoseMgdl, glucoseScales[unit]);

/** Beside a value where there is no room for the band's word. */
export const BAND_SIGNS = { low: '▼', high: '▲' } as const;

/** "7.0", with an asterisk that leads to `offScaleNote` if it includes a HI or a LO. */
export const averageText = ({ meanMgdl, offScaleCounts }: Stats, unit: GlucoseUnit, format: Formatter): string =>
  format.amount(meanMgdl, glucoseScales[unit]) + (offScaleCounts.low + offScaleCounts.high > 0 ? '*' : '');

/** What must stand beside an average that includes a HI or a LO, if it does. */
export function offScaleNote(
  counts: Record<keyof typeof OFF_SCALE, number>,
  unit: GlucoseUnit,
  format: Formatter,
): string | undefined {
  const parts = (['high', 'low'] as const)
    .filter((side) => counts[side] > 0)
    .map((side) =>
      format.t('charts.offScale.part', {
        shown: format.number(counts[side]),
        word: OFF_SCALE[side].word,
        limit: format.quantity(OFF_SCALE[side].glucoseMgdl, glucoseScales[unit]),
      }),
    );
  if (parts.length === 0) return undefined;
  return format.t(parts.length === 1 ? 'charts.offScale.single' : 'charts.offScale.both', {
    first: parts[0],
    second: parts[1],
  });
}

/** "54 mg/dL", or "3.0 mmol/L". */
export const extremeLimitText = (side: Extreme, unit: GlucoseUnit, format: Formatter): string =>
  format.quantity(EXTREME_LIMITS_MGDL[side], glucoseScales[unit]);

/** "70–180". */
export const limitsText = (range: TargetRange, unit: GlucoseUnit, format: Formatter): string =>
  [range.targetLowMgdl, range.targetHighMgdl].map((limit) => format.amount(limit, glucoseScales[unit])).join('–');

/** "70–180 mg/dL". */
export const rangeText = (range: TargetRange, unit: GlucoseUnit, format: Formatter): string =>
  `${limitsText(range, unit, format)} ${glucoseScales[unit].symbol}`;

/** The one range, or a line for each range by meal and one for the rest. */
export function targetTexts(targets: Targets, format: Formatter): string[] {
  const general = rangeText(targets, targets.glucoseUnit, format);
  const byMeal = SERIES.filter((series) => targets.mealTargets?.[series]).map(
    (series) =>
      `${format.t(`charts.series.${series}`)} ${rangeText(targetOfSeries(series, targets), targets.glucoseUnit, format)}`,
  );
  return byMeal.length === 0 ? [general] : [...byMeal, format.t('charts.targetOtherwise', { range: general })];
}
