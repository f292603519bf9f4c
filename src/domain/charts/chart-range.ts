import { type DayRange, firstDayOfMonth, monthOf } from '@/src/domain/time/wall-clock';

export const CHART_RANGES = ['day', 'week', 'month', 'year'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

/** What one point of a line stands for. */
export type Bucket = 'reading' | 'day' | 'month';

export interface ChartWindow extends DayRange {
  bucket: Bucket;
}

const DAYS_IN_RANGE = { day: 1, week: 7, month: 30 };

/** The window that ends today, or the one `stepsBack` whole windows before it. */
export function chartWindow(range: ChartRange, today: number, stepsBack: number): ChartWindow {
  if (range === 'year') {
    const nextMonth = monthOf(today) + 1 - 12 * stepsBack;
    return { firstDay: firstDayOfMonth(nextMonth - 12), lastDay: firstDayOfMonth(nextMonth) - 1, bucket: 'month' };
  }
  const length = DAYS_IN_RANGE[range];
  const lastDay = today - length * stepsBack;
  return { firstDay: lastDay - length + 1, lastDay, bucket: range === 'day' ? 'reading' : 'day' };
}

/** How many windows back from today's lies the one that holds `day`. */
export function stepsBackTo(day: number, range: ChartRange, today: number): number {
  const steps = range === 'year' ? (monthOf(today) - monthOf(day)) / 12 : (today - day) / DAYS_IN_RANGE[range];
  return Math.max(0, Math.floor(steps));
}

/** The days whose readings make up a point that is drawn on `day`. */
export function daysOfBucket(day: number, bucket: Bucket): DayRange {
  if (bucket !== 'month') return { firstDay: day, lastDay: day };
  const month = monthOf(day);
  return { firstDay: firstDayOfMonth(month), lastDay: firstDayOfMonth(month + 1) - 1 };
}
