export const PERIODS = [
  'before_breakfast',
  'after_breakfast',
  'before_lunch',
  'after_lunch',
  'before_dinner',
  'after_dinner',
  'bedtime',
  'other',
] as const;
export type Period = (typeof PERIODS)[number];

export const SERIES = ['beforeMeal', 'afterMeal', 'bedtime'] as const;
export type Series = (typeof SERIES)[number];

export const seriesOfPeriod: Record<Period, Series | null> = {
  before_breakfast: 'beforeMeal',
  after_breakfast: 'afterMeal',
  before_lunch: 'beforeMeal',
  after_lunch: 'afterMeal',
  before_dinner: 'beforeMeal',
  after_dinner: 'afterMeal',
  bedtime: 'bedtime',
  other: null,
};

const NIGHT_ENDS = 4 * 60;

/** Whether a reading at this time of day belongs to the evening before. */
export const isAfterMidnight = (period: Period, minuteOfDay: number): boolean =>
  minuteOfDay < NIGHT_ENDS && (period === 'bedtime' || period === 'after_dinner');

/** The period that a reading at this time of day most likely belongs to. */
export function likelyPeriod(minuteOfDay: number): Period {
  const hour = minuteOfDay / 60;
  if (hour < 1) return 'bedtime';
  if (hour < 4) return 'other';
  if (hour < 9) return 'before_breakfast';
  if (hour < 11) return 'after_breakfast';
  if (hour < 13) return 'before_lunch';
  if (hour < 16.5) return 'after_lunch';
  if (hour < 19) return 'before_dinner';
  return hour < 21.5 ? 'after_dinner' : 'bedtime';
}

/** For sources that say "before" or "after" a meal without naming the meal. */
export function mealPeriodByClock(side: 'before' | 'after', minuteOfDay: number): Period {
  // An after-meal test comes about two hours after the meal began.
  const mealHour = (minuteOfDay / 60 - (side === 'after' ? 2 : 0) + 24) % 24;
  if (mealHour < 2 || mealHour >= 15.5) return `${side}_dinner`;
  return mealHour < 10.5 ? `${side}_breakfast` : `${side}_lunch`;
}
