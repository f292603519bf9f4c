import { readTakenDoses } from '@/src/db/medicines/doses';
import type { Store } from '@/src/db/store';
import type { Logged } from '@/src/domain/logs/timeline';
import type { DayRange } from '@/src/domain/time/wall-clock';

/** The dated kinds that make a timeline's rows. */
const DATED_KINDS = ['readings', 'entries', 'doses'] as const;
/** A change to any of these changes a timeline. */
export const TIMELINE_KINDS = [...DATED_KINDS, 'pills', 'pillChanges'] as const;

/** The days that may have rows, ascending. It costs no read. */
export function loggedDays(store: Store, profileId: string, range?: DayRange): number[] {
  const lists = DATED_KINDS.map((kind) => store[kind].days(profileId, range)).filter((days) => days.length > 0);
  return lists.length === 1 ? [...lists[0]] : [...new Set(lists.flat())].sort((a, b) => a - b);
}

export async function readLogged(store: Store, profileId: string, range: DayRange): Promise<Logged> {
  const [readings, entries, taken] = await Promise.all([
    store.readings.live(profileId, range),
    store.entries.live(profileId, range),
    readTakenDoses(store, profileId, range),
  ]);
  return { readings, entries, taken };
}
