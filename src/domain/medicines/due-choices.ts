import { DAY_MS, dayOf, HOUR_MS } from '@/src/domain/time/wall-clock';
import type { PillLabel } from '@/src/validators/records';

import { DAYS_ASKED_FOR } from './agenda';
import type { DoseStatus } from './doses';
import { type Medicine, stateAt } from './medicine';
import { skipsDays } from './timetable';

/** A dose that was marked taken this near to a reading is the one that the reading's tick means. */
const SAME_DOSE_MS = 2 * HOUR_MS;
const DAILY_REACH = { back: 12 * HOUR_MS, ahead: 6 * HOUR_MS };
const WEEKLY_REACH = { back: DAYS_ASKED_FOR * DAY_MS, ahead: 3 * DAY_MS };

/** What the person chose for a ticked pill. A null `dueWallTime` is an extra dose, and none is the likely one. */
export interface Tick {
  dueWallTime?: number | null;
  amount?: number;
  /** For a pill that has lost its name since, with its profile. */
  shown?: PillLabel;
}
export type Ticks = Readonly<Record<string, Tick>>;

export interface DueChoices {
  /** In time order. "An extra dose" is always a further choice. */
  options: DoseStatus[];
  /** None means an extra dose. */
  likely?: DoseStatus;
}

/**
 * The due times that a dose taken at `wallTime` may answer, given the medicine's own statuses in time order.
 * Only a reading's tick can be a dose that is already marked taken, or is likely to be one much later that day.
 * That silences its reminder, so it is not assumed while a dose that was taken is nearer.
 */
export function dueChoices(
  medicine: Medicine,
  wallTime: number,
  statuses: readonly DoseStatus[],
  isTick: boolean,
): DueChoices {
  const reach = skipsDays(stateAt(medicine, wallTime)) ? WEEKLY_REACH : DAILY_REACH;
  const distance = (status: DoseStatus): number => Math.abs((status.record?.wallTime ?? status.wallTime) - wallTime);
  const toNearestTaken = Math.min(...statuses.filter(({ answer }) => answer === 'taken').map(distance));
  const isInReach = ({ wallTime: due }: DoseStatus): boolean =>
    (dayOf(due) === dayOf(wallTime) && (due <= wallTime || (isTick && due - wallTime < toNearestTaken))) ||
    (due >= wallTime - reach.back && due <= wallTime + reach.ahead);
  const isFree = ({ answer, record }: DoseStatus): boolean =>
    answer !== 'taken' || (isTick && record?.readingId === null);
  const near = statuses
    .filter((status) => isInReach(status) && isFree(status))
    .sort((a, b) => distance(a) - distance(b));
  const likely =
    near.find((status) => status.answer === 'taken' && distance(status) <= SAME_DOSE_MS) ??
    near.find(({ answer }) => answer === null);
  const neighbours = [
    statuses.findLast((status) => status.wallTime <= wallTime),
    statuses.find((status) => status.wallTime > wallTime),
  ].filter((status) => status && isFree(status) && Math.abs(status.wallTime - wallTime) <= WEEKLY_REACH.back);
  return { likely, options: statuses.filter((status) => status === likely || neighbours.includes(status)) };
}
