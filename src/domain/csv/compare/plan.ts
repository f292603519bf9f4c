// Compares what a file holds with the logbook: each row is new, a duplicate, or a correction.
import { homeDayOf } from '@/src/domain/readings/reading-id';
import { wasEdited } from '@/src/domain/sync/edits';
import { type DayRange, minuteOfDay, type Zone } from '@/src/domain/time/wall-clock';
import type { Import, ImportedRow } from '@/src/validators/csv/import';
import { MAX_NOTE_LENGTH, type Pill } from '@/src/validators/records';

import { type Applied, type Found, joinedNotes, type Notes } from '../apply/found';
import { type Pace, ROWS_PER_STEP } from '../pace';
import { OLDER_IMPORTS, type Recipe } from '../recipe';
import { corrected, untouchedOlder } from './corrections';
import { type Held, IMPORTED_KINDS, wallTimeOfHeld } from './held';
import { ImportedIds, importedRowOf } from './ids';
import { PillMatcher } from './pill-matcher';
import { recordMaker, restOfNote, rowOf } from './records';
import { isOtherPass, isSame, isSameMedicine, type Values } from './same';

type Kind = Found['kind'];

/** The profile that a file goes into. */
export interface Logbook {
  profileId: string;
  pills: readonly Pill[];
  imports: readonly Import[];
  daysOf(kind: Kind, range: DayRange): readonly number[];
  /** For each day, the live records on it, and those first stored on it whose date was then changed. */
  heldOn(kind: Kind, days: readonly number[]): Promise<{ present: readonly Held[]; movedAway?: readonly Held[] }[]>;
}

export interface Plan {
  importId: string;
  /** Oldest first. */
  added: Record<Kind, Found[]>;
  /** Records are made only as they are stored, and readings before their doses. */
  recordOf(item: Found): Held;
  changes: { kind: Kind; before: Held; after: Held }[];
  /** Rows that give another value than before, whether they replace it or stand beside it. */
  correctionCount: number;
  /** By import: what it put on this file's days that this file lacks, and nobody has edited. */
  leftovers: Map<string, Held[]>;
  /** By import: how many of its rows this file has too. */
  repeated: Map<string, number>;
  range: DayRange | null;
  notes: Notes;
  pills: PillMatcher;
}

/** More different records than this in one minute have lost their dates or times. It also bounds the comparing. */
const MAX_IN_MINUTE = 500;
const byMinute = (a: { minute: number }, b: { minute: number }): number => a.minute - b.minute;
const isOutOfOrder = ({ minute }: { minute: number }, at: number, all: readonly { minute: number }[]): boolean =>
  at > 0 && minute < all[at - 1].minute;
const offsetOf = (record: Held): number | undefined => ('takenAt' in record ? record.utcOffsetMinutes : undefined);

/** What a stored record says, or what its row said. */
interface Claim {
  minute: number;
  values: Values;
  record: Held;
  row: ImportedRow | undefined;
}

function claimsOn(day: number, present: readonly Held[], movedAway: readonly Held[] = []): Claim[] {
  const claims: Claim[] = [];
  for (const record of movedAway.length > 0 ? [...present, ...movedAway] : present) {
    const row = record.source === 'csv' && homeDayOf(record.id) === day ? importedRowOf(record) : undefined;
    if (row) claims.push({ minute: row.minute, values: row, record, row });
    if (!movedAway.includes(record))
      claims.push({ minute: minuteOfDay(wallTimeOfHeld(record)), values: record, record, row: undefined });
  }
  return claims.some(isOutOfOrder) ? claims.sort(byMinute) : claims;
}

/** Like the ids of its records, so that one file imported on two devices is one import. */
function importIdFor(found: readonly Found[], ids: ImportedIds, imports: readonly Import[]): string {
  let sum = 0;
  for (let at = 0; at < found.length; at += 1) {
    const item = found[at];
    sum =
      (Math.imul(sum, 31) + item.day * 1440 + item.minute + (item.kind === 'readings' ? item.glucoseMgdl * 100 : 0)) |
      0;
  }
  let id = ids.named(`import ${found.length} ${sum}`);
  while (imports.some((each) => each.id === id)) id = ids.named(id);
  return id;
}

export async function planImport(
  { found, notes: applied }: Applied,
  recipe: Recipe,
  logbook: Logbook,
  { keepsBoth, zone, pace }: { keepsBoth: boolean; zone: Zone; pace: Pace },
): Promise<Plan> {
  const ids = new ImportedIds(logbook.profileId);
  const pills = new PillMatcher(logbook.profileId, logbook.pills, ids);
  const makeRecord = recordMaker(logbook.profileId, zone, pills);
  const importId = importIdFor(found, ids, logbook.imports);
  const notes = { ...applied, badDate: [...applied.badDate], duplicate: [], longNote: [], manyPills: [] } as Notes;
  const plan: Plan = {
    importId,
    added: { readings: [], doses: [], entries: [] },
    recordOf(item) {
      const row = rowFor(item);
      item.id ||= ids.of(item.day, row);
      return makeRecord(item, row);
    },
    changes: [],
    correctionCount: 0,
    leftovers: new Map(),
    repeated: new Map(),
    range: null,
    notes,
    pills,
  };
  const headersOf = new Map(logbook.imports.map(({ id, headers }) => [id, headers]));
  const byDay: Record<Kind, Map<number, Found[]>> = { readings: new Map(), doses: new Map(), entries: new Map() };
  const older: Held[] = [];
  /** The records of the day in hand that a row has claimed. */
  const matched = new Set<Held>();
  const range = { firstDay: Infinity, lastDay: -Infinity };

  function enter(item: Found): void {
    item.id = '';
    if (!byDay[item.kind].get(item.day)?.push(item)) byDay[item.kind].set(item.day, [item]);
    if (item.day < range.firstDay) range.firstDay = item.day;
    if (item.day > range.lastDay) range.lastDay = item.day;
  }

  function enterRestOfNote(item: Found): void {
    const rest = restOfNote(item);
    if (rest.length > 0) notes.longNote.push(item);
    rest.forEach(enter);
  }

  const hasSameHeader = (item: Found, row: ImportedRow): boolean =>
    headersOf.get(row.importId ?? '')?.[row.header ?? 0] === recipe.headers[recipe.tables[item.table].header].key;

  /** The rows of one minute, each once. A repeat gives the first whatever more it holds. */
  function withoutRepeats(items: Found[], repeats: [repeat: Found, first: Found][]): Found[] {
    if (items.length === 1) return items;
    const kept: Found[] = [];
    for (const item of items) {
      const first = kept.find((other) => isSame(item, item, other) && !isOtherPass(item, other.utcOffsetMinutes));
      if (first) repeats.push([item, first]);
      (first ? notes.duplicate : kept.length < MAX_IN_MINUTE ? kept : notes.badDate).push(item);
      if (!first || first.kind === 'doses' || item.kind === 'doses') continue;
      const note = joinedNotes(first.note, item.note);
      if (first.kind === 'readings' || note.length <= MAX_NOTE_LENGTH) first.note = note;
      else if (note !== first.note) kept.push({ ...item, weightKg: null, a1c: null } as Found);
      first.weightKg ??= item.weightKg;
      if (
        first.kind === 'readings' &&
        item.kind === 'readings' &&
        item.pills.some((name) => !first.pills.includes(name))
      )
        first.pills = [...new Set([...first.pills, ...item.pills])];
    }
    return kept;
  }

  const rowFor = (item: Found): ImportedRow => rowOf(item, importId, recipe.tables[item.table].header, pills);

  /** Finds its pills, and a place for the rest of its note. False for a dose that can have no pill. */
  function isStorable(item: Found): boolean {
    const lacksPill =
      item.kind === 'doses'
        ? pills.called(item.name, item.isInsulin).length === 0
        : item.kind === 'readings' &&
          item.pills.length > 0 &&
          item.pills.some((name) => pills.called(name).length === 0);
    if (lacksPill) notes.manyPills.push(item);
    if (item.kind === 'readings' && item.note) enterRestOfNote(item);
    return !lacksPill || item.kind !== 'doses';
  }

  function planMinute(items: readonly Found[], claims: readonly Claim[]): void {
    const unmatched: [Found, ImportedRow][] = [];
    const change = (item: Found, { record, row: was }: Claim, row: ImportedRow, keepsValue: boolean): void => {
      const after =
        was && !matched.has(record) && corrected(item.kind, record, row, hasSameHeader(item, was), keepsValue);
      if (after) plan.changes.push({ kind: item.kind, before: record, after });
      else notes.duplicate.push(item);
      matched.add(record);
      item.id = record.id;
    };
    for (const item of items) {
      if (!isStorable(item)) continue;
      const row = rowFor(item);
      const values = item.kind === 'doses' ? { ...row, pillId: pills.called(item.name)[0].id } : row;
      const twin = claims.find(
        (claim) => isSame(item, values, claim.values) && !isOtherPass(item, offsetOf(claim.record)),
      );
      if (twin) change(item, twin, row, true);
      else unmatched.push([item, row]);
    }
    const fresh: string[] = [];
    for (const [item, row] of unmatched) {
      const was = claims.find(
        (claim) =>
          claim.row &&
          !matched.has(claim.record) &&
          claim.row.period === row.period &&
          isSameMedicine(row, claim.row) &&
          hasSameHeader(item, claim.row) &&
          !isOtherPass(item, offsetOf(claim.record)),
      );
      if (was) plan.correctionCount += 1;
      if (was && !keepsBoth) change(item, was, row, false);
      else {
        if (was) matched.add(was.record);
        item.id = ids.of(item.day, row);
        while (fresh.includes(item.id) || claims.some(({ record }) => record.id === item.id))
          item.id = ids.after(item.id);
        plan.added[item.kind].push(item);
        fresh.push(item.id);
      }
    }
  }

  function planDay(items: Found[], claims: readonly Claim[]): void {
    const repeats: [Found, Found][] = [];
    if (matched.size > 0) matched.clear();
    if (items.some(isOutOfOrder)) items.sort(byMinute);
    for (let start = 0, end = 0, from = 0, to = 0; start < items.length; start = end) {
      const { minute } = items[start];
      while (end < items.length && items[end].minute === minute) end += 1;
      for (from = to; from < claims.length && claims[from].minute < minute;) from += 1;
      for (to = from; to < claims.length && claims[to].minute === minute;) to += 1;
      if (end - start > 1 || from < to)
        planMinute(withoutRepeats(items.slice(start, end), repeats), claims.slice(from, to));
      else if (isStorable(items[start])) plan.added[items[start].kind].push(items[start]);
    }
    for (const [repeat, first] of repeats) repeat.id = first.id;
    for (const { record, row } of claims) {
      if (row && !row.importId) older.push(record);
      if (row?.importId && matched.has(record))
        plan.repeated.set(row.importId, (plan.repeated.get(row.importId) ?? 0) + 1);
      if (!row || matched.has(record) || (row.importId && wasEdited(record))) continue;
      const key = row.importId ?? OLDER_IMPORTS;
      if (!plan.leftovers.get(key)?.push(record)) plan.leftovers.set(key, [record]);
    }
  }

  found.forEach(enter);
  [...byDay.entries.values()].flat().forEach(enterRestOfNote);
  if (found.length === 0) return plan;
  let done = 0;
  for (const kind of IMPORTED_KINDS) {
    const days = Array.from(Int32Array.from(new Set([...byDay[kind].keys(), ...logbook.daysOf(kind, range)])).sort());
    const perStep = Math.ceil((ROWS_PER_STEP * days.length) / Math.max(found.length, days.length));
    let next = logbook.heldOn(kind, days.slice(0, perStep));
    for (let start = 0; start < days.length; start += perStep) {
      const current = next;
      // Storage reads the next step's days while these are compared. A failure surfaces when its turn comes.
      next = logbook.heldOn(kind, days.slice(start + perStep, start + 2 * perStep));
      next.catch(() => undefined);
      (await current).forEach(({ present, movedAway }, at) => {
        const items = byDay[kind].get(days[start + at]) ?? [];
        planDay(items, claimsOn(days[start + at], present, movedAway));
        done += items.length;
      });
      await pace(Math.min(1, done / found.length));
    }
  }
  const pillsIn = (item: Found): string[] =>
    item.kind === 'doses' ? [pills.called(item.name)[0].id] : item.kind === 'readings' ? pills.idsOf(item.pills) : [];
  const changedPills = plan.changes.flatMap(({ after }) =>
    'pillIds' in after ? after.pillIds : 'pillId' in after ? after.pillId : [],
  );
  const naming = plan.added.readings.filter((item) => item.kind === 'readings' && item.pills.length > 0);
  pills.keepOnly(naming.concat(plan.added.doses).flatMap(pillsIn).concat(changedPills));
  const untouched = new Set(untouchedOlder(older));
  plan.leftovers.set(OLDER_IMPORTS, plan.leftovers.get(OLDER_IMPORTS)?.filter((record) => untouched.has(record)) ?? []);
  return { ...plan, range };
}
