import { homeDayOf } from '@/src/domain/readings/reading-id';
import { glucoseScales, shownValue } from '@/src/domain/readings/units';
import type { Reading } from '@/src/validators/records';

import type { FileReading } from './file-days';
import { HALF_DAY, isOpen } from './half-days';
import { type AsImported, hundredths, type ImportedIds } from './imported-id';
import { NO_TAG } from './tags';

const MAX_HAND_KEPT_IN_DAY = 24;

const byMinute = (a: { minute: number }, b: { minute: number }): number => a.minute - b.minute;

type Compared = AsImported & { utcOffsetMinutes: number | null };

/** Clocks go back by an hour between 23:00 and 04:00. At other times, two offsets only mean that someone travelled. */
const mayOccurTwice = ({ minute, utcOffsetMinutes }: Compared): boolean =>
  utcOffsetMinutes !== null && (minute < 4 * 60 || minute >= 23 * 60);

function hasSameValue(row: FileReading, other: Compared): boolean {
  // Values this close would share an id, even where they round apart.
  if (row.glucoseMgdl === other.glucoseMgdl || hundredths(row.glucoseMgdl) === hundredths(other.glucoseMgdl))
    return true;
  const scale = glucoseScales[row.evidence.unit === 'mmol' ? 'mmol' : 'mgdl'];
  return shownValue(row.glucoseMgdl, scale) === shownValue(other.glucoseMgdl, scale);
}

function isSame(row: FileReading, other: Compared): boolean {
  const shift = (row.utcOffsetMinutes ?? NaN) - (other.utcOffsetMinutes ?? NaN);
  if (Math.abs(shift) === 60 && mayOccurTwice(row)) return false;
  return (row.period === other.period || row.tag.period === null) && hasSameValue(row, other);
}

/** What an import needs to know of a stored reading. */
export type HeldReading = AsImported & Pick<Reading, 'id' | 'utcOffsetMinutes' | 'weightKg' | 'joinedWeightKg'>;
type MovedReading = Pick<Reading, 'id' | 'utcOffsetMinutes'>;

/** Whether any of `list`, from `start` and for as long as the minute is the row's, is the same reading. */
function hasSame(list: readonly Compared[], start: number, step: 1 | -1, row: FileReading): boolean {
  for (let at = start; at >= 0 && at < list.length && list[at].minute === row.minute; at += step) {
    if (isSame(row, list[at])) return true;
  }
  return false;
}

/** The rows that `list` does not hold. Both are in order of time. Adds the lines of the others to `duplicateLines`. */
function without(rows: FileReading[], list: readonly Compared[], duplicateLines: number[]): FileReading[] {
  if (list.length === 0) return rows;
  const left: FileReading[] = [];
  for (let at = 0, start = 0; at < rows.length; at += 1) {
    const row = rows[at];
    while (start < list.length && list[start].minute < row.minute) start += 1;
    if (start < list.length && list[start].minute === row.minute && hasSame(list, start, 1, row))
      duplicateLines.push(row.line);
    else left.push(row);
  }
  return left;
}

/** What the rows said from which any of these readings were imported on this day, in order of time. */
function asImported(day: number, readings: readonly MovedReading[], ids: ImportedIds): Compared[] {
  const rows: Compared[] = [];
  for (let at = 0; at < readings.length; at += 1) {
    const row = ids.read(readings[at].id);
    if (row && homeDayOf(readings[at].id) === day)
      rows.push({ ...row, utcOffsetMinutes: readings[at].utcOffsetMinutes });
  }
  return rows.length > 1 ? rows.sort(byMinute) : rows;
}

/** Its time rests on how its column is read, and on the period given to it. */
const hasLooseTime = ({ clock, isInGrid }: FileReading): boolean => clock === null || isInGrid;

/** Whether another answer about the row's columns or clock would have given it the reading's time. */
const mayHaveTimeOf = (row: FileReading, held: Compared): boolean =>
  hasLooseTime(row) ||
  (row.minute === held.minute && held.period === 'other' && row.period !== 'other') ||
  (Math.abs(row.minute - held.minute) === HALF_DAY && isOpen(row));

/** Counts the days on which a file does and does not repeat what was imported before. */
export class Overlap {
  repeated = 0;
  different = 0;
  /** Days whose only value recurs at another time. That may be chance, in a log of another time of day. */
  doubtful = 0;

  constructor(readonly isSameLog = false) {}

  get rulesOutChance(): boolean {
    return this.doubtful > 0 && this.repeated + this.doubtful > this.different + 1;
  }
}

/**
 * A log that is imported again may be read with other periods or another clock, and so get other times. That is taken to
 * be so where each of the day's imported readings has its own row of the same value. Gives those of `left` that are such rows.
 */
function retimedRows(
  rows: readonly FileReading[],
  left: readonly FileReading[],
  imported: readonly Compared[],
): FileReading[] | null {
  if (imported.length > Math.min(rows.length, MAX_HAND_KEPT_IN_DAY)) return null;
  const retimed: FileReading[] = [];
  for (const held of imported) {
    if (rows.some((row) => row.minute === held.minute && isSame(row, held))) continue;
    const equals = left.filter((row) => mayHaveTimeOf(row, held) && hasSameValue(row, held) && !retimed.includes(row));
    const twin = equals.find((row) => hasSameSlot(row, held)) ?? equals[0];
    if (!twin) return null;
    retimed.push(twin);
  }
  return retimed;
}

const hasSameSlot = (row: FileReading, held: Compared): boolean =>
  row.minute === held.minute || (row.period === held.period && row.period !== 'other');

const isUntagged = ({ minute, period }: Compared): boolean => period === 'other' && minute === NO_TAG.usualMinute;

/** Counts the day, and gives its retimed rows unless they may match by chance. */
function sureRows(retimed: FileReading[] | null, imported: readonly Compared[], overlap: Overlap): FileReading[] {
  const [held] = imported;
  const isSure = (row: FileReading): boolean =>
    overlap.isSameLog || imported.length > 1 || hasSameSlot(row, held) || [row, held].some(isUntagged);
  if (retimed?.every(isSure)) {
    overlap.repeated += 1;
    return retimed;
  }
  overlap[retimed ? 'doubtful' : 'different'] += 1;
  return [];
}

function isRising(rows: readonly FileReading[]): boolean {
  for (let at = 1; at < rows.length; at += 1) if (rows[at].minute <= rows[at - 1].minute) return false;
  return true;
}

/** The live readings that a day's rows are compared with. */
export interface HeldDay {
  /** Those now on that day, oldest first. */
  present: readonly HeldReading[];
  /** Those first stored on that day, whose date was then changed. */
  movedAway?: readonly MovedReading[];
}

/** The new readings among one day's rows, oldest first. Adds the lines of the others to `duplicateLines`. */
export function freshRows(
  day: number,
  rows: FileReading[],
  { present, movedAway }: HeldDay,
  ids: ImportedIds,
  duplicateLines: number[],
  overlap: Overlap,
): FileReading[] {
  const mayRepeat = !isRising(rows);
  let left = without(mayRepeat ? rows.sort(byMinute) : rows, present, duplicateLines);
  if (left.length === 0) overlap.repeated += 1;
  const held = movedAway ? [...present, ...movedAway] : present;
  const imported = left.length > 0 && held.length > 0 ? asImported(day, held, ids) : [];
  if (imported.length > 0) {
    left = without(left, imported, duplicateLines);
    const retimed = sureRows(retimedRows(rows, left, imported), imported, overlap);
    for (const { line } of retimed) duplicateLines.push(line);
    left = left.filter((row) => !retimed.includes(row));
  }
  if (!mayRepeat) return left;

  const fresh: FileReading[] = [];
  for (const row of left) {
    if (hasSame(fresh, fresh.length - 1, -1, row)) duplicateLines.push(row.line);
    else fresh.push(row);
  }
  return fresh;
}

/** The new readings that differ from another only in their offset, and so cannot have the usual id. */
export function secondPassRows(
  day: number,
  fresh: readonly FileReading[],
  { present, movedAway = [] }: HeldDay,
  ids: ImportedIds,
): Set<FileReading> | undefined {
  if (!fresh.some(mayOccurTwice)) return undefined;
  const idOf = ids.on(day);
  const taken = new Set([...present, ...movedAway].map(({ id }) => id));
  return new Set(fresh.filter((row) => mayOccurTwice(row) && taken.size === taken.add(idOf(row)).size));
}
