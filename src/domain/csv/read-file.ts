import type { LoneWeight } from '@/src/domain/join-weights';
import { glucoseScales, type GlucoseUnit, type WeightSystem } from '@/src/domain/units';
import {
  dayOf,
  isInFuture,
  MINUTE_MS,
  minuteOfDay,
  momentAtWallTime,
  wallTimeFrom,
  type Zone,
} from '@/src/domain/wall-clock';

import { type DateOrder, type DateOrderFinding, findDateOrder } from './dates';
import type { Lines, Remark, SkipReason } from './findings';
import { findHeader, type Header } from './header';
import { type Pace, ROWS_PER_STEP, stageOf } from './pace';
import { MAX_ROWS, Refusal } from './refusal';
import { hasWhatIsNeeded, type Role } from './roles';
import { hasTooManyRows, rowBatches, withLineFeeds } from './rows';
import { type Dated, type Draft, Scanner } from './scanner';
import { NO_TAG, periodOf } from './tags';
import { settleUnits, type UnitFinding } from './unit-finding';
import { cutTo } from './words';

/** The user's answers. Whatever is left out is taken from the file. */
export interface Choices {
  roles?: readonly Role[];
  dateOrder?: DateOrder;
  unit?: GlucoseUnit;
  periodsByClock?: boolean;
}

export interface Surroundings {
  weightSystem: WeightSystem;
  now: number;
  zone: Zone;
  pace: Pace;
}

/** A valid reading from the file, on the day under which it is listed. */
export type FileReading = Readonly<Draft>;

export type FileWeight = LoneWeight & { line: number };

export interface Columns {
  names: readonly string[];
  roles: readonly Role[];
  /** Some of each column's cells. */
  examples: readonly string[][];
}

/** How the file is being read, as far as that has been worked out. */
export interface Understanding {
  columns: Columns;
  dates?: DateOrderFinding;
  unit?: UnitFinding;
}

export interface Question extends Understanding {
  status: 'question';
  about: 'columns' | 'dateOrder' | 'unit';
}

export interface ReadFile extends Required<Understanding> {
  status: 'read';
  /** Each day's readings in the order of the file. */
  readingsByDay: Map<number, FileReading[]>;
  /** Weights from rows that have no glucose. */
  weightsByDay: Map<number, FileWeight[]>;
  skipped: Lines<SkipReason>;
  remarks: Lines<Remark>;
  /** Rows that are not glucose readings. */
  ignored: number;
  mayAssignPeriods: boolean;
}

const EXAMPLES_PER_COLUMN = 2;
const EXAMPLE_LENGTH = 40;

function columnsOf({ names, sample }: Header, roles: readonly Role[]): Columns {
  const cellsOf = (column: number): string[] =>
    sample.map((row) => cutTo(row[column]?.trim() ?? '', EXAMPLE_LENGTH)).filter(Boolean);
  return { names, roles, examples: names.map((_, column) => cellsOf(column).slice(0, EXAMPLES_PER_COLUMN)) };
}

async function scan(text: string, header: Header, scanner: Scanner, pace: Pace): Promise<void> {
  for (const { rows, lines, end } of rowBatches(text, header.delimiter, header.bodyStart, header.bodyLine)) {
    for (let at = 0; at < rows.length; at += 1) scanner.readRow(rows[at], lines[at]);
    // A grid holds several readings in a row.
    if (scanner.drafts.length > MAX_ROWS) throw new Refusal('tooManyRows');
    await pace(end / text.length);
  }
}

function listOn<Item>(byDay: Map<number, Item[]>, day: number): Item[] {
  let items = byDay.get(day);
  if (!items) byDay.set(day, (items = []));
  return items;
}

/** Applies the file's date order and unit to each draft, and sorts out those that are then no valid reading. */
async function settle(
  scanner: Scanner,
  order: DateOrder,
  isByClock: boolean,
  { now, zone, pace }: Surroundings,
): Promise<Pick<ReadFile, 'readingsByDay' | 'weightsByDay'>> {
  const { drafts, skipped, remarks, hasTimes } = scanner;
  const readingsByDay = new Map<number, FileReading[]>();
  const weightsByDay = new Map<number, FileWeight[]>();
  const surelyPast = dayOf(now) - 2;
  let listedDay = NaN;
  let listed: FileReading[] = [];

  function localFromUtc({ date, clock }: Dated): { day: number; minute: number; offset: number } {
    const instant = wallTimeFrom(date[order], clock?.minute ?? 0);
    const offset = zone(instant);
    const wallTime = instant + offset * MINUTE_MS;
    return { day: dayOf(wallTime), minute: minuteOfDay(wallTime), offset };
  }

  function isFuture(day: number, minute: number, offset: number | null): boolean {
    const wallTime = wallTimeFrom(day, minute);
    return isInFuture(offset === null ? momentAtWallTime(wallTime, zone).takenAt : wallTime - offset * MINUTE_MS, now);
  }

  function settleDraft(draft: Draft): void {
    const { line, clock, tag, value } = draft;
    const scale = glucoseScales[draft.evidence.unit];
    let day = draft.date[order];
    // Where other rows have a time, a missing one is a gap and not a paper log's habit.
    if (!(day > 0) || (!clock && hasTimes)) return void skipped.badDate.push(line);
    let minute = clock ? clock.minute : tag.usualMinute;
    let offset = clock ? clock.offset : null;
    if (offset === 'utc') ({ day, minute, offset } = localFromUtc(draft));
    if (day > surelyPast && isFuture(day, minute, offset)) return void skipped.future.push(line);
    if (value < scale.min || value > scale.max) return void skipped.outOfRange.push(line);
    if (!clock) remarks.usualTime.push(line);
    else if (clock.offset === 'utc') remarks.utcTime.push(line);
    draft.minute = minute;
    draft.utcOffsetMinutes = offset;
    draft.period = periodOf(tag, minute, isByClock);
    draft.glucoseMgdl = scale.toStored(value);
    if (day !== listedDay) listed = listOn(readingsByDay, (listedDay = day));
    listed.push(draft);
  }

  for (let start = 0; start < drafts.length; start += ROWS_PER_STEP) {
    drafts.slice(start, start + ROWS_PER_STEP).forEach(settleDraft);
    await pace(start / drafts.length);
  }
  for (const weighing of scanner.weighings) {
    const { line, date, clock, weightKg } = weighing;
    const written = { day: date[order], minute: clock?.minute ?? NO_TAG.usualMinute };
    const { day, minute } = clock?.offset === 'utc' ? localFromUtc(weighing) : written;
    if (day > 0) listOn(weightsByDay, day).push({ line, wallTime: wallTimeFrom(day, minute), weightKg });
    else remarks.badWeight.push(line);
  }
  return { readingsByDay, weightsByDay };
}

/** Reads the whole file, or stops at the first thing that only the user can settle. Throws a `Refusal`. */
export async function readFile(fileText: string, choices: Choices, around: Surroundings): Promise<Question | ReadFile> {
  const text = withLineFeeds(fileText.replace(/^\ufeff+/, ''));
  const header = findHeader(text);
  if (hasTooManyRows(text, header.bodyStart)) throw new Refusal('tooManyRows');
  const columns = columnsOf(header, choices.roles ?? header.roles);
  if (!(choices.roles ? hasWhatIsNeeded(choices.roles) : header.isSure)) {
    return { status: 'question', about: 'columns', columns };
  }

  const scanner = new Scanner(header, columns.roles, around.weightSystem);
  await scan(text, header, scanner, stageOf(around.pace, 0, 0.85));

  const found = findDateOrder(scanner.when.dates);
  const dates = { ...found, order: (found.doubt && choices.dateOrder) ?? found.order };
  if (!dates.order) return { status: 'question', about: 'dateOrder', columns, dates };
  const unit = settleUnits(Object.values(scanner.evidence), choices.unit);
  if (unit.doubt && !unit.doubt.unit) return { status: 'question', about: 'unit', columns, dates, unit };

  const { skipped, remarks, ignored, hasTimes, hasPeriods } = scanner;
  const mayAssignPeriods = hasTimes && !hasPeriods;
  const isByClock = mayAssignPeriods && choices.periodsByClock === true;
  const days = await settle(scanner, dates.order, isByClock, { ...around, pace: stageOf(around.pace, 0.85, 1) });
  return { status: 'read', columns, dates, unit, ...days, skipped, remarks, ignored, mayAssignPeriods };
}
