import { mealPeriodByClock, type Period } from '@/src/domain/readings/periods';
import { glucoseScales, storedLimits, weightScales } from '@/src/domain/readings/units';

export const SAMPLE_KINDS = ['glucose', 'weight'] as const;
export type SampleKind = (typeof SAMPLE_KINDS)[number];

export const MEALS = ['breakfast', 'lunch', 'dinner'] as const;

/** Apple Health says only which side of a meal; Health Connect may also name it. */
export interface MealTag {
  side: 'before' | 'after';
  meal?: (typeof MEALS)[number] | 'snack';
}

interface Sample {
  takenAt: number;
  /** In mg/dL or kg. */
  amount: number;
  tag?: MealTag;
}

export interface IncomingSample extends Sample {
  id: string;
  /** The id that the writing app gave it, if any. */
  syncId?: string;
  utcOffsetMinutes?: number;
}

export interface OutgoingSample extends Sample {
  /** The store keeps one sample per sync id: the one with the highest version. */
  syncId: string;
  version: number;
}

const OWN_PREFIX = 'glucose-log/';
export const syncIdOf = (readingId: string, kind: SampleKind): string => `${OWN_PREFIX}${readingId}/${kind}`;
export const isOwnSample = ({ syncId }: IncomingSample): boolean => syncId?.startsWith(OWN_PREFIX) ?? false;

export function tagOfPeriod(period: Period): MealTag | undefined {
  const [side, name] = period.split('_');
  const meal = MEALS.find((each) => each === name);
  return meal && { side: side as MealTag['side'], meal };
}

export function periodOfTag(tag: MealTag | undefined, minuteOfDay: number): Period {
  if (!tag || tag.meal === 'snack') return 'other';
  return tag.meal ? `${tag.side}_${tag.meal}` : mealPeriodByClock(tag.side, minuteOfDay);
}

const LIMITS = { glucose: storedLimits(glucoseScales), weight: storedLimits(weightScales) };
// Stores convert with factors of their own: Health Connect's 1.1 mmol/L is a thousandth under ours.
const CONVERSION_SLACK = 0.001;

/** The amount to store, or null when it is outside the valid range. */
export function validAmount(kind: SampleKind, amount: number): number | null {
  const { min, max } = LIMITS[kind];
  const nearest = Math.min(max, Math.max(min, amount));
  return Math.abs(amount - nearest) <= nearest * CONVERSION_SLACK ? nearest : null;
}
