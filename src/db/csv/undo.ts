import type { Store } from '@/src/db/store';
import { asAutomatic } from '@/src/db/sync/stamps';
import type { Transaction } from '@/src/db/transaction';
import { untouchedOlder, withoutImport } from '@/src/domain/csv/compare/corrections';
import { type Held, IMPORTED_KINDS } from '@/src/domain/csv/compare/held';
import { type Pace, stageOf } from '@/src/domain/csv/pace';
import { wasEdited } from '@/src/domain/sync/edits';

import { forgetOlderImport, importsOf, LAST_OLDER_IMPORT, listImports, olderIdsFile } from './imports';
import { movedRecords, pagesOf } from './logbook';

export interface Undone {
  removed: number;
  /** Corrections that were taken back. */
  restored: number;
  /** Records that a person has changed since. */
  kept: number;
}

const DAYS_PER_STEP = 64;

/** Takes the records of these imports out, or back to what they said before. */
export async function undoRecords(
  store: Store,
  transaction: Transaction,
  profileId: string,
  importIds: readonly string[],
  pace: Pace,
): Promise<Undone> {
  const undone = { removed: 0, restored: 0, kept: 0 };
  const imports = importsOf(store, profileId).filter(({ id }) => importIds.includes(id));
  if (imports.length === 0) return undone;
  const stamp = asAutomatic(store.now());
  const range = {
    firstDay: Math.min(...imports.map(({ firstDay }) => firstDay)),
    lastDay: Math.max(...imports.map(({ lastDay }) => lastDay)),
  };
  for (const [nth, kind] of IMPORTED_KINDS.entries()) {
    const seen = new Set<string>();
    const undo = (records: readonly Held[]): Promise<void> => {
      const changed = records.flatMap((record) => {
        if (!record.imported || seen.size === seen.add(record.id).size) return [];
        const after = importIds.reduce((each, id) => (each.deleted ? each : withoutImport(kind, each, id)), record);
        if (importIds.includes(record.imported.importId ?? ''))
          undone[after.deleted ? 'removed' : after === record ? 'kept' : 'restored'] += 1;
        return after === record ? [] : after;
      });
      return transaction.save({ [kind]: changed }, stamp);
    };
    await undo(await movedRecords(store, profileId, kind));
    const days = pagesOf(store, kind).days(profileId, range);
    for (let start = 0; start < days.length; start += DAYS_PER_STEP) {
      await undo(
        (await pagesOf(store, kind).load(profileId, days.slice(start, start + DAYS_PER_STEP))).flatMap(
          ({ live }) => live,
        ),
      );
      transaction.prepare();
      await stageOf(pace, nth / 3, (nth + 1) / 3)(start / days.length);
    }
  }
  await transaction.save({ imports: imports.map((each) => ({ ...each, deleted: true })) }, stamp);
  return undone;
}

/** Removes the pills that only these imports name, unless a person has changed them. */
export function undoPills(
  store: Store,
  transaction: Transaction,
  profileId: string,
  importIds: readonly string[],
  stillUsed: Iterable<string> = [],
): Promise<void> {
  const pillsOf = (isUndone: boolean): string[] =>
    listImports(store, profileId).flatMap(({ id, pillIds }) => (importIds.includes(id) === isUndone ? pillIds : []));
  const [going, staying] = [new Set(pillsOf(true)), new Set([...pillsOf(false), ...stillUsed])];
  const pills = store.pills.live.filter((pill) => going.has(pill.id) && !staying.has(pill.id) && !wasEdited(pill));
  return transaction.save({ pills: pills.map((pill) => ({ ...pill, deleted: true })) }, asAutomatic(store.now()));
}

async function undoOlderImport(store: Store, transaction: Transaction, profileId: string): Promise<Undone> {
  const ids = (await store.readDeviceFile(olderIdsFile(profileId)))?.match(/[0-9a-f-]{36}/g) ?? [];
  const live = [...(await store.readings.find(profileId, ids)).values()].filter(({ deleted }) => !deleted);
  const untouched = untouchedOlder(live);
  await transaction.save(
    { readings: untouched.map((reading) => ({ ...reading, deleted: true })) },
    asAutomatic(store.now()),
  );
  forgetOlderImport(transaction, profileId);
  return { removed: untouched.length, restored: 0, kept: live.length - untouched.length };
}

/** Takes out what an import added, and puts back what it corrected, except where a person has changed it since. */
export function undoImport(store: Store, profileId: string, importId: string, pace: Pace): Promise<Undone> {
  return store.write(async (transaction) => {
    await undoPills(store, transaction, profileId, [importId]);
    return importId === LAST_OLDER_IMPORT
      ? undoOlderImport(store, transaction, profileId)
      : undoRecords(store, transaction, profileId, [importId], pace);
  });
}
