import { type Period, type Series, seriesOfPeriod } from './periods';
import { glucoseScales, type GlucoseUnit, type GlucoseValue, shownValue } from './units';

export const BANDS = ['low', 'inRange', 'high'] as const;
export type Band = (typeof BANDS)[number];

export interface TargetRange {
  targetLowMgdl: number;
  targetHighMgdl: number;
}

/** A profile's general range, the ranges that replace it around meals and at bedtime, and the unit that shows them. */
export interface Targets extends TargetRange {
  mealTargets?: Partial<Record<Series, TargetRange>>;
  glucoseUnit: GlucoseUnit;
}

export const DEFAULT_TARGETS: TargetRange = { targetLowMgdl: 70, targetHighMgdl: 180 };

export const targetOfSeries = (series: Series | null, targets: Targets): TargetRange =>
  (series && targets.mealTargets?.[series]) ?? targets;

export const targetOfPeriod = (period: Period, targets: Targets): TargetRange =>
  targetOfSeries(seriesOfPeriod[period], targets);

/** Compares the reading and its period's target as they are shown, so a value that reads as a limit is in range. */
export function bandOf(reading: GlucoseValue & { period: Period }, targets: Targets): Band {
  if (reading.offScale) return reading.offScale;
  const { glucoseMgdl } = reading;
  const { targetLowMgdl, targetHighMgdl } = targetOfPeriod(reading.period, targets);
  // Rounding keeps order, so only a value outside the stored limits needs it.
  if (glucoseMgdl >= targetLowMgdl && glucoseMgdl <= targetHighMgdl) return 'inRange';
  const scale = glucoseScales[targets.glucoseUnit];
  const shown = shownValue(glucoseMgdl, scale);
  if (shown < shownValue(targetLowMgdl, scale)) return 'low';
  return shown > shownValue(targetHighMgdl, scale) ? 'high' : 'inRange';
}

export type Extreme = 'veryLow' | 'veryHigh';

/** What clinics count apart, whatever the target: under 54 and over 250 mg/dL, which show as 3.0 and 13.9 mmol/L. */
export const EXTREME_LIMITS_MGDL: Record<Extreme, number> = { veryLow: 54, veryHigh: 250 };

/** Compared as shown, like a band. */
export function extremeOf(glucoseMgdl: number, unit: GlucoseUnit): Extreme | null {
  const { veryLow, veryHigh } = EXTREME_LIMITS_MGDL;
  if (glucoseMgdl >= veryLow && glucoseMgdl <= veryHigh) return null;
  const scale = glucoseScales[unit];
  const side = glucoseMgdl < veryLow ? 'veryLow' : 'veryHigh';
  return shownValue(glucoseMgdl, scale) === shownValue(EXTREME_LIMITS_MGDL[side], scale) ? null : side;
}

/** What is in range under all of these at once, if anything is. */
export function commonRange(ranges: readonly TargetRange[]): TargetRange | undefined {
  const targetLowMgdl = Math.max(...ranges.map((range) => range.targetLowMgdl));
  const targetHighMgdl = Math.min(...ranges.map((range) => range.targetHighMgdl));
  return targetLowMgdl < targetHighMgdl ? { targetLowMgdl, targetHighMgdl } : undefined;
}
