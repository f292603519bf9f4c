import type { DayPages } from '@/src/db/engine/day-pages';
import type { Store } from '@/src/db/store';
import type { Found } from '@/src/domain/csv/apply/found';
import { withoutImport } from '@/src/domain/csv/compare/corrections';
import { type Held, IMPORTED_KINDS, wallTimeOfHeld } from '@/src/domain/csv/compare/held';
import type { Logbook } from '@/src/domain/csv/compare/plan';
import { homeDayOf } from '@/src/domain/readings/reading-id';
import { dayOf } from '@/src/domain/time/wall-clock';

import { importsOf } from './imports';

export const pagesOf = (store: Store, kind: Found['kind']): DayPages<Held> => store[kind] as unknown as DayPages<Held>;

/** The live, imported records whose date has been changed. */
export async function movedRecords(store: Store, profileId: string, kind: Found['kind']): Promise<Held[]> {
  const pages = pagesOf(store, kind);
  return [...(await pages.find(profileId, await pages.moved.ids())).values()].filter(
    (record) => !record.deleted && record.source === 'csv' && dayOf(wallTimeOfHeld(record)) !== homeDayOf(record.id),
  );
}

/** A profile's logbook as it would be with the `replaced` imports undone. */
export async function logbookOf(store: Store, profileId: string, replaced: readonly string[]): Promise<Logbook> {
  const left = (kind: Found['kind'], records: readonly Held[]): readonly Held[] =>
    replaced.reduce(
      (rest, id) => rest.map((record) => withoutImport(kind, record, id)).filter(({ deleted }) => !deleted),
      records,
    );
  const moved = new Map<string, Held[]>();
  for (const kind of IMPORTED_KINDS) {
    for (const record of left(kind, await movedRecords(store, profileId, kind))) {
      const key = `${kind} ${homeDayOf(record.id)}`;
      moved.set(key, [...(moved.get(key) ?? []), record]);
    }
  }
  return {
    profileId,
    pills: store.pills.all.filter((pill) => pill.profileId === profileId && !pill.deleted),
    imports: importsOf(store, profileId),
    daysOf: (kind, range) => pagesOf(store, kind).days(profileId, range),
    heldOn: async (kind, days) =>
      (await pagesOf(store, kind).load(profileId, days)).map(({ live }, at) => ({
        present: left(kind, live),
        movedAway: moved.size > 0 ? moved.get(`${kind} ${days[at]}`) : undefined,
      })),
  };
}
