import { homeDayOf } from '@/src/domain/reading-id';
import { glucoseScales, shownValue } from '@/src/domain/units';
import { minuteOfDay, wallTimeOf } from '@/src/domain/wall-clock';
import type { Reading } from '@/src/validators/records';

import { type AsImported, hundredths, type ImportedIds } from './imported-id';
import type { FileReading } from './read-file';

const byMinute = (a: { minute: number }, b: { minute: number }): number => a.minute - b.minute;

function isSame(row: FileReading, other: AsImported): boolean {
  if (row.period !== other.period && row.draft.tag.period !== null) return false;
  // Values this close would share an id, even where they round apart.
  if (row.glucoseMgdl === other.glucoseMgdl || hundredths(row.glucoseMgdl) === hundredths(other.glucoseMgdl))
    return true;
  const scale = glucoseScales[row.draft.evidence.unit];
  return shownValue(row.glucoseMgdl, scale) === shownValue(other.glucoseMgdl, scale);
}

/** The live readings that a day's rows are compared with. */
export interface HeldDay {
  /** Those now on that day, oldest first. */
  present: readonly Reading[];
  /** Those first stored on that day, whose date was then changed. */
  movedAway: readonly Reading[];
}

export interface SortedDay {
  fresh: FileReading[];
  duplicates: FileReading[];
}

/** Whether any of `list`, from `start` and for as long as the minute is the row's, is the same reading. */
function hasSame(list: readonly AsImported[], start: number, step: 1 | -1, row: FileReading): boolean {
  for (let at = start; at >= 0 && at < list.length && list[at].minute === row.minute; at += step) {
    if (isSame(row, list[at])) return true;
  }
  return false;
}

/** Tells, for rows given in order of time, whether a list in the same order holds each. */
function finderIn(list: readonly AsImported[]): (row: FileReading) => boolean {
  let start = 0;
  return (row) => {
    while (start < list.length && list[start].minute < row.minute) start += 1;
    return hasSame(list, start, 1, row);
  };
}

/** Sorts one day's rows by time, and into new readings and duplicates. */
export function sortDay(
  day: number,
  rows: FileReading[],
  { present, movedAway }: HeldDay,
  ids: ImportedIds,
): SortedDay {
  const isPresent = finderIn(
    present.map((reading) => ({
      minute: minuteOfDay(wallTimeOf(reading)),
      period: reading.period,
      glucoseMgdl: reading.glucoseMgdl,
    })),
  );
  let wasImported: ReturnType<typeof finderIn> | undefined;
  const asImported = (): AsImported[] =>
    [...present, ...movedAway].flatMap(({ id }) => (homeDayOf(id) === day && ids.read(id)) || []).sort(byMinute);

  const sorted: SortedDay = { fresh: [], duplicates: [] };
  const isEmpty = present.length + movedAway.length === 0;
  rows.sort(byMinute).forEach((row) => {
    const isHeld = !isEmpty && (isPresent(row) || (wasImported ??= finderIn(asImported()))(row));
    if (isHeld || hasSame(sorted.fresh, sorted.fresh.length - 1, -1, row)) sorted.duplicates.push(row);
    else sorted.fresh.push(row);
  });
  return sorted;
}
