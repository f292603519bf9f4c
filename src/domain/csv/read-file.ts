import type { WeightSystem } from '@/src/domain/readings/units';
import { dayOf, type Zone } from '@/src/domain/time/wall-clock';

import type { ClockKind } from './answers';
import { type ColumnGuess, guessColumns } from './columns';
import { type DateOrderFinding, findDateOrder } from './date-order';
import type { DateOrder } from './dates';
import type { CsvText } from './decode';
import { type FileDays, listByDay } from './file-days';
import { MAX_ROWS, UnusableFileError } from './file-limits';
import type { FileUnit } from './file-units';
import type { Lines, PassedOverReason, Remark, SkipReason } from './findings';
import { type ClockFinding, settleHalfDays } from './half-days';
import { type LaidOut, layoutOf } from './layout';
import { markOwners } from './log-owners';
import type { ReadTable } from './logs';
import { type Pace, ROWS_PER_STEP, stageOf } from './pace';
import { People, type PersonFinding } from './people';
import type { ColumnUse } from './roles';
import type { RowDate } from './row-dates';
import { RowReader } from './row-reader';
import { RowResults } from './row-results';
import { summariesOf, type TableSummary } from './table-summary';
import { type ArchivedFile, tablesOf } from './tables';
import { namesTimeOfDay } from './tags';
import { settleUnits, type UnitFinding } from './unit-finding';
import { createWhenReader, type WhenReader } from './when';
import { settleDays, type YearFinding } from './years';

/** The user's answers. Whatever is left out is taken from the file, and one that no longer applies is not used. */
export interface Choices {
  /** By the key of each table. */
  columns?: Record<string, readonly ColumnUse[]>;
  person?: string;
  dateOrder?: DateOrder;
  /** Of the earliest reading. */
  year?: number;
  clock?: ClockKind;
  unit?: FileUnit;
  periodsByClock?: boolean;
}

export interface ReadOptions {
  /** The profile's, for weights without a unit. */
  weightSystem: WeightSystem;
  now: number;
  zone: Zone;
  pace: Pace;
}

/** How the file is being read, as far as that has been worked out. A finding is null where there is no choice. */
export interface FileFindings {
  tables: TableSummary[];
  person?: PersonFinding | null;
  dates?: DateOrderFinding;
  year?: YearFinding | null;
  clock?: ClockFinding | null;
  unit?: UnitFinding;
}

export interface Question extends FileFindings {
  status: 'question';
  about: 'columns' | 'person' | 'dateOrder' | 'year' | 'clock' | 'unit';
}

export interface ReadFile extends Required<FileFindings>, FileDays {
  status: 'read';
  archived: ArchivedFile[];
  skipped: Lines<SkipReason>;
  passedOver: Lines<PassedOverReason>;
  remarks: Lines<Remark>;
  mayAssignPeriods: boolean;
}

async function readRows(
  tables: readonly LaidOut[],
  results: RowResults,
  readWhen: WhenReader,
  { weightSystem, pace }: ReadOptions,
): Promise<ReadTable[]> {
  const total = tables.reduce((sum, { table }) => sum + table.rows.length, 0);
  let done = 0;
  const read: ReadTable[] = [];
  for (const { table, layout } of tables) {
    const { rows, lines } = table;
    const reader = new RowReader(table, layout, results, readWhen, weightSystem);
    for (let start = 0; start < rows.length; start += ROWS_PER_STEP) {
      const end = Math.min(start + ROWS_PER_STEP, rows.length);
      for (let at = start; at < end; at += 1) reader.read(rows[at], lines[at]);
      // A grid holds several readings in a row.
      if (results.drafts.length > MAX_ROWS) throw new UnusableFileError('tooManyRows');
      await pace((done += end - start) / total);
    }
    read.push({ table, layout, drafts: reader.finish() });
  }
  return read;
}

/** The dates that readings and weights stand under, in the order of the file. */
function datesOf({ drafts, weighings }: RowResults): RowDate[] {
  const dates: RowDate[] = [];
  const all = weighings.length > 0 ? [...drafts, ...weighings].sort((a, b) => a.line - b.line) : drafts;
  for (let at = 0; at < all.length; at += 1)
    if (at === 0 || all[at].date !== all[at - 1].date) dates.push(all[at].date);
  return dates;
}

const orderOf = (dates: readonly RowDate[]): DateOrderFinding =>
  findDateOrder([...new Set(dates.map((date) => date.written))]);

/** Good enough to tell which dates are the same day, before the user is asked about their order or year. */
const guessDays = (dates: readonly RowDate[], today: number): void =>
  void settleDays(dates, orderOf(dates).order ?? 'dmy', undefined, today);

/** Reads the whole file, or stops at the first thing that only the user can settle. Throws an `UnusableFileError`. */
export async function readFile(
  files: readonly CsvText[],
  choices: Choices,
  options: ReadOptions,
): Promise<Question | ReadFile> {
  const { pace, now } = options;
  const readWhen = createWhenReader();
  const found = await tablesOf(files, readWhen, stageOf(pace, 0, 0.4));
  const guesses: ColumnGuess[] = [];
  for (const table of found.tables) {
    guesses.push(guessColumns(table, readWhen));
    await pace(0.4);
  }
  const tables = summariesOf(found.tables, guesses, choices.columns);
  if (tables.some(({ doubts }) => doubts.length > 0)) return { status: 'question', about: 'columns', tables };

  const laidOut = found.tables.map((table, nth) => ({
    table,
    layout: layoutOf(table, guesses[nth].columns, tables[nth].columns),
  }));
  let results = new RowResults(new People(choices.person));
  const read = await readRows(laidOut, results, readWhen, { ...options, pace: stageOf(pace, 0.4, 0.8) });
  // It takes the readings to show that there are several people. Then only the wanted one's may settle dates and unit.
  if (markOwners(read, () => guessDays(datesOf(results), dayOf(now)))) {
    results = new RowResults(new People(choices.person));
    await readRows(laidOut, results, readWhen, { ...options, pace: stageOf(pace, 0.8, 0.85) });
  }
  const { drafts, skipped, remarks } = results;
  const person = results.people.finding();
  if (person && person.chosen === null) return { status: 'question', about: 'person', tables, person };

  const rowDates = datesOf(results);
  const written = orderOf(rowDates);
  const chosenOrder = written.doubt?.orders.find((order) => order === choices.dateOrder);
  const dates = { ...written, order: chosenOrder ?? written.order };
  if (!dates.order) return { status: 'question', about: 'dateOrder', tables, person, dates };
  const year = settleDays(rowDates, dates.order, choices.year, dayOf(now));
  if (year && !year.year) return { status: 'question', about: 'year', tables, person, dates, year };
  const clock = settleHalfDays(drafts, choices.clock, remarks.laterHalfDay);
  if (clock && !clock.kind) return { status: 'question', about: 'clock', tables, person, dates, year, clock };
  const unit = settleUnits(Object.values(results.evidence), choices.unit);
  const findings = { tables, person, dates, year, clock, unit };
  if (unit.doubt && !unit.doubt.unit) return { status: 'question', about: 'unit', ...findings };

  if (!year && rowDates.some((date) => !date.written.hasYear)) {
    for (const { date, line } of drafts) if (!date.written.hasYear) remarks.yearFromRows.push(line);
  }
  const mayAssignPeriods =
    !drafts.some(({ tag }) => tag.side || (tag.period ?? 'other') !== 'other') &&
    drafts.some((draft) => !draft.tag.period && (draft.clock || namesTimeOfDay(draft.tag)));
  const days = await listByDay(results, mayAssignPeriods && choices.periodsByClock === true, {
    ...options,
    pace: stageOf(pace, 0.85, 1),
  });
  const passedOver = { ...results.passedOver, heading: [...found.headingLines, ...results.passedOver.heading] };
  return {
    status: 'read',
    ...findings,
    ...days,
    archived: found.archived,
    skipped,
    passedOver,
    remarks,
    mayAssignPeriods,
  };
}
