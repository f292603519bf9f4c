import type { DueItem } from '@/src/validators/records';

import { dayOf } from '../wall-clock';
import type { DoseStatus } from './doses';
import { MAX_LATENESS_MS } from './occurrences';
import { addToGroup } from './upcoming';

/** What one notification covers: one person's medicines at one minute, or one other reminder. */
export interface AgendaEntry {
  key: string;
  profileId: string;
  type: DueItem['type'];
  wallTime: number;
  items: DoseStatus[];
}

/** Keeps the order of `items`. */
export function agendaOf(items: readonly DoseStatus[]): AgendaEntry[] {
  const groups = new Map<string, DoseStatus[]>();
  for (const item of items)
    addToGroup(groups, `${item.type === 'medicine' ? item.profileId : item.sourceId}@${item.wallTime}`, item);
  return [...groups].map(([key, grouped]) => {
    const { profileId, type, wallTime } = grouped[0];
    return { key, profileId, type, wallTime, items: grouped };
  });
}

/** Unanswered doses whose time has come: today's, and last night's for twelve hours. Never a stopped medicine. */
export const awaitingAnswer = (statuses: readonly DoseStatus[], wallNow: number): DoseStatus[] =>
  statuses.filter(
    ({ answer, wallTime, isStopped }) =>
      answer === null &&
      !isStopped &&
      wallTime <= wallNow &&
      (dayOf(wallTime) === dayOf(wallNow) || wallTime > wallNow - MAX_LATENESS_MS),
  );
