// The one step that guesses. It gives a whole recipe, and says which parts of it a person must confirm.
import type { WeightSystem } from '@/src/domain/readings/units';
import { DAY_MS } from '@/src/domain/time/wall-clock';

import { digestOf } from '../cells/words';
import type { OpenedFile } from '../file/open';
import { type Answers, type Column, type DateOrder, EVERYONE, type Header, positionsOf, type Recipe } from '../recipe';
import { guessAmounts } from './amounts';
import { type ClockFinding, findClock } from './clock';
import { type DateOrderFinding, findDateOrder } from './date-order';
import { askAboutMornings, markLateColumns, settleGrid } from './grid';
import { type ColumnDoubt, type Guess, guessRoles } from './roles';
import { type Sample, sampleOf, shareOf } from './samples';
import { findTables } from './tables';
import { findUnit, type UnitFinding } from './unit';
import { readDate, readMonthTitle, type WrittenDate } from '../cells/dates';
import { medicineIn } from '../cells/names';
import { createWhenReader, type WhenReader } from '../cells/when';
import { OTHER_FILE_COLUMNS } from '../write/doses-and-entries';

/** In the order in which one answer may change the next question. */
export const TOPICS = ['encoding', 'columns', 'person', 'dateOrder', 'year', 'clock', 'unit'] as const;
export type Topic = (typeof TOPICS)[number];

/** A confirmed recipe, as the next file with one of these headers finds it. */
export interface Remembered {
  headers: readonly string[];
  /** Digests of the first rows. A year holds only for a file that starts much the same. */
  opening: readonly string[];
  answers: Answers;
}

/** What a person needs to give a column its role. */
export interface ColumnHint {
  /** Those of the first rows or, where they are blank, its first filled ones. None for an empty column. */
  cells: string[];
  /** What its name says, for any role that can use it. */
  named: Pick<Column, 'slot' | 'minute' | 'unit' | 'medicine'>;
}

export interface Proposal {
  recipe: Recipe;
  unsure: Topic[];
  unsureColumns: { header: number; column: number; doubt: ColumnDoubt }[];
  /** For each header, by column. */
  hints: ColumnHint[][];
  /** Headers that have amounts and no date. */
  undated: number[];
  people: string[];
  dates: DateOrderFinding['choice'];
  /** The first date, where it has no year. */
  yearless: string | null;
  clock: ClockFinding;
  unit: UnitFinding;
  remembered: Remembered;
}

export interface Setting {
  now: number;
  weightSystem: WeightSystem;
  /** The latest first. */
  memory: readonly Remembered[];
}

const MAX_PEOPLE = 50;
const EXAMPLES = 3;
const OPENING_ROWS = 6;
export const STORED_ROLES = ['glucose', 'dose', 'weight', 'a1c'] as const;

function guessColumns(
  names: readonly string[],
  sample: Sample,
  given: Record<string, Column>,
  isOnlyHeader: boolean,
  setting: Setting,
  whenOf: WhenReader,
): Guess[] {
  const own = Object.entries(OTHER_FILE_COLUMNS);
  if (own.every(([name]) => names.includes(name)))
    return names.map((name) => ({ role: own.find((each) => each[0] === name)?.[1] ?? 'unused' }));
  const guessed = guessAmounts(sample, guessRoles(sample, whenOf), isOnlyHeader, setting.weightSystem);
  // What belongs to which reading depends on the roles that a person has given.
  const guesses = guessed.map((guess, at) => (given[at] && given[at].role !== guess.role ? { ...given[at] } : guess));
  settleGrid(guesses, sample, whenOf);
  return guesses;
}

function peopleIn(file: OpenedFile, headers: readonly Header[], tables: Recipe['tables']): string[] {
  const people = new Map<string, string>();
  for (const { sheet, header, firstRow, endRow } of tables) {
    const { columns } = headers[header];
    const [[person], values] = [positionsOf(columns, 'person'), positionsOf(columns, ...STORED_ROLES)];
    for (let row = firstRow; person !== undefined && row < endRow && people.size < MAX_PEOPLE; row += 1) {
      const cells = file.sheets[sheet].rows[row];
      const name = cells[person];
      if (name && !people.has(name.toLowerCase()) && values.some((at) => cells[at]))
        people.set(name.toLowerCase(), name);
    }
  }
  return [...people.values()];
}

const hintsOf = ({ columns, rows }: Sample): ColumnHint[] =>
  columns.map(({ written, name: { slot, minute, unit }, cells }, at) => {
    const first = rows.slice(0, EXAMPLES).map((row) => row[at] ?? '');
    return {
      cells: first.some(Boolean) ? first : cells.slice(0, EXAMPLES),
      named: { slot, minute, unit, medicine: medicineIn(written) },
    };
  });

function isNewestFirst(dates: readonly WrittenDate[], order: DateOrder): boolean {
  return (
    dates.reduce((sum, date, at) => sum + (at > 0 ? Math.sign(date[order] - dates[at - 1][order]) || 0 : 0), 0) < 0
  );
}

/** `answers` always hold. What is remembered for the file's header holds for its columns, and wherever the file leaves doubt. */
export function proposeRecipe(file: OpenedFile, answers: Answers, setting: Setting): Proposal {
  const whenOf = createWhenReader();
  const { headers: named, tables } = findTables(file.sheets, whenOf);
  const memoryOf = (key: string): Remembered | undefined => setting.memory.find(({ headers }) => headers.includes(key));
  const memory = named.map(({ key }) => memoryOf(key)).find(Boolean);
  const before = memory?.answers ?? {};
  const tablesOff = answers.tablesOff ?? before.tablesOff ?? [];
  const tablesOn = tables.filter(({ key }) => !tablesOff.includes(key));
  const unsureColumns: Proposal['unsureColumns'] = [];
  const settled: NonNullable<Answers['columns']> = {};

  const read = named.map(({ key, names }, header) => {
    const sample = sampleOf(
      names,
      tablesOn.filter((table) => table.header === header),
      file.sheets,
    );
    const given = (settled[key] = { ...memoryOf(key)?.answers.columns?.[key], ...answers.columns?.[key] });
    const guesses = guessColumns(names, sample, given, named.length === 1, setting, whenOf).map((guess, at): Guess => ({
      ...(given[at] ?? guess),
    }));
    markLateColumns(guesses);
    askAboutMornings(guesses);
    const columns = guesses.map(({ doubt, ...column }, at): Column => {
      if (doubt && sample.columns[at].cells.length > 0) unsureColumns.push({ header, column: at, doubt });
      const host = column.of === undefined ? 'glucose' : guesses[column.of]?.role;
      return host === 'glucose' ? column : host === 'unused' ? { role: host } : { ...column, of: undefined };
    });
    return { key, names, columns, sample };
  });
  const headers = read.map(({ key, names, columns }) => ({ key, names, columns }));
  const storing = read.filter(({ columns, sample }) =>
    positionsOf(columns, ...STORED_ROLES, 'note', 'pills').some((at) => sample.columns[at].cells.length > 0),
  );
  const undated = storing
    .filter(({ columns }) => positionsOf(columns, 'date', 'day').length === 0)
    .map((each) => read.indexOf(each));

  const written = storing.flatMap(({ columns, sample }) =>
    positionsOf(columns, 'date').flatMap((at) => sample.columns[at].cells),
  );
  const dates = [
    ...new Map(
      written.flatMap((cell) => whenOf(cell).date ?? readDate(cell) ?? []).map((date) => [date.text, date]),
    ).values(),
  ];
  const { order, choice } = findDateOrder(dates);
  const dateOrder = answers.dateOrder ?? order ?? before.dateOrder;
  const newestFirst = isNewestFirst(dates, dateOrder ?? 'dmy');

  const [first] = storing;
  const firstTable = tablesOn.find(({ header }) => read[header] === first);
  const firstSheet = file.sheets[firstTable?.sheet ?? 0];
  const firstDated = first?.sample.rows.find((cells) =>
    positionsOf(first.columns, 'date', 'day').some((at) => /\d/.test(cells[at] ?? '') && !readMonthTitle(cells[at])),
  );
  const titles = [
    [firstSheet.name.replace(/\.\w+$/, '')],
    ...firstSheet.rows.slice(0, firstDated && firstSheet.rows.indexOf(firstDated as string[])),
  ].slice(0, 300);
  const hasYear =
    !firstDated ||
    (dates[0]?.hasYear ?? positionsOf(first.columns, 'year').length > 0) ||
    titles.some((cells) => [cells.join(' '), ...cells].some((cell) => readMonthTitle(cell)?.year));
  const opening = hasYear
    ? []
    : first.sample.rows.slice(0, OPENING_ROWS).map((cells) => digestOf(`${dates[0]?.text} ${cells}`));
  const isSameSheet = shareOf(memory?.opening ?? [], (row) => opening.includes(row)) >= 0.5;
  const year = answers.year ?? (isSameSheet ? before.year : undefined);

  const people = peopleIn(file, headers, tablesOn);
  const isPerson = (name: string | undefined): boolean =>
    name === EVERYONE || people.some((each) => each.toLowerCase() === name?.toLowerCase());
  const person = people.length > 1 ? [answers.person, before.person].find(isPerson) : EVERYONE;
  const clockFinding = findClock(storing, newestFirst, whenOf);
  const clock =
    answers.clock ??
    (clockFinding.example ? before.clock : undefined) ??
    (clockFinding.isSure ? clockFinding.likely : undefined);
  const unitFinding = findUnit(storing);
  const unit = answers.unit ?? (unitFinding.isSure ? unitFinding.likely : before.unit);

  const isUnsure: Record<Topic, boolean> = {
    encoding: file.spellings.length > 0 && !answers.encoding && before.encoding !== file.encoding,
    columns: unsureColumns.length + undated.length > 0 || (storing.length === 0 && tablesOn.length > 0),
    person: person === undefined,
    dateOrder: !dateOrder,
    year: !hasYear && !year,
    clock: !clock,
    unit: !unit,
  };
  const periodsByClock = answers.periodsByClock ?? before.periodsByClock ?? false;
  const encoding = file.spellings.length > 0 ? file.encoding : before.encoding;
  return {
    recipe: {
      encoding: file.encoding,
      headers,
      tables,
      tablesOff,
      dateOrder: dateOrder ?? 'dmy',
      isNewestFirst: newestFirst,
      year: year ?? new Date(setting.now - 183 * DAY_MS).getUTCFullYear(),
      clock: clock ?? clockFinding.likely,
      unit: unit ?? unitFinding.likely,
      wrongUnit: unitFinding.wrongUnit,
      person: person ?? people[0],
      periodsByClock,
    },
    unsure: TOPICS.filter((topic) => isUnsure[topic]),
    unsureColumns,
    hints: read.map(({ sample }) => hintsOf(sample)),
    undated,
    people,
    dates: choice,
    yearless: hasYear ? null : (dates[0]?.text ?? firstDated?.find(Boolean) ?? ''),
    clock: clockFinding,
    unit: unitFinding,
    remembered: {
      headers: headers.map(({ key }) => key),
      opening,
      answers: {
        ...before,
        ...answers,
        encoding,
        dateOrder: choice ? dateOrder : before.dateOrder,
        year,
        columns: settled,
      },
    },
  };
}
