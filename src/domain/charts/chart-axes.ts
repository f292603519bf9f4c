import { DAY_MS, firstDayOfMonth, HOUR_MS, monthOf } from '@/src/domain/time/wall-clock';

import type { ChartWindow } from './chart-range';

const VALUE_STEPS = [0.5, 1, 2, 5, 10, 20, 25, 50, 100, 200, 500];
const MAX_VALUE_INTERVALS = 5;

/** Round, evenly spaced values whose first and last enclose `min` and `max`. */
export function valueTicks(min: number, max: number): number[] {
  const step = VALUE_STEPS.find((candidate) => (max - min) / candidate <= MAX_VALUE_INTERVALS - 1) ?? max - min;
  const first = Math.ceil(min / step) - 1;
  const last = Math.floor(max / step) + 1;
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
}

export const wallTimeSpan = ({ firstDay, lastDay }: ChartWindow): [number, number] => [
  firstDay * DAY_MS,
  (lastDay + 1) * DAY_MS,
];

/** At most `room` wall times to label, placed where the points are and counted back from the newest. */
export function timeTicks(window: ChartWindow, room: number): number[] {
  const { firstDay, lastDay, bucket } = window;
  if (bucket === 'reading' && firstDay === lastDay) {
    const hours = room >= 5 ? [4, 8, 12, 16, 20] : room >= 3 ? [6, 12, 18] : [6, 18];
    return hours.map((hour) => firstDay * DAY_MS + hour * HOUR_MS);
  }
  const [first, last] = bucket === 'month' ? [monthOf(firstDay), monthOf(lastDay)] : [firstDay, lastDay];
  const middleOf = (index: number): number =>
    (bucket === 'month' ? (firstDayOfMonth(index) + firstDayOfMonth(index + 1)) / 2 : index + 0.5) * DAY_MS;
  const stride = Math.ceil((last - first + 1) / Math.max(1, room));
  const ticks: number[] = [];
  for (let index = last - Math.floor((stride - 1) / 2); index >= first; index -= stride) ticks.unshift(middleOf(index));
  return ticks;
}
