import { addToGroup } from '@/src/domain/groups';
import { MAX_LATENESS_MS } from '@/src/domain/reminders/occurrences';
import { dayOf } from '@/src/domain/time/wall-clock';
import type { DueItem } from '@/src/validators/records';

import type { DoseStatus } from './doses';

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

/** How long a medicine that is not taken daily is asked for, unless its next dose comes first. */
export const DAYS_ASKED_FOR = 6;

/**
 * Unanswered doses whose time has come. Never a stopped medicine. Once a later day
 * has a dose of it, an earlier one stays only for twelve hours, or it would invite taking both.
 */
export function awaitingAnswer(statuses: readonly DoseStatus[], wallNow: number): DoseStatus[] {
  const lastDays = new Map<string, number>();
  for (const { sourceId, wallTime } of statuses) {
    const day = dayOf(wallTime);
    if (day <= dayOf(wallNow) && day > (lastDays.get(sourceId) ?? 0)) lastDays.set(sourceId, day);
  }
  return statuses.filter(
    ({ sourceId, answer, wallTime, isStopped }) =>
      answer === null &&
      !isStopped &&
      wallTime <= wallNow &&
      (dayOf(wallTime) === lastDays.get(sourceId) || wallTime > wallNow - MAX_LATENESS_MS),
  );
}
