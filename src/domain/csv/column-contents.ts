// What the cells of a column hold, whatever it is called.
import { holdsAmount, isBlank, readAmounts, readUnitCell } from './amounts';
import { type NameHint, readNames } from './column-names';
import { filledCells } from './rows';
import { NO_WORDS, YES_WORDS } from './vocabulary';
import type { WhenReader } from './when';
import { oneOf, remembering } from './words';

const CONTENTS = ['date', 'number', 'clock', 'meridiem', 'unit', 'yesNo', 'text'] as const;
export type Content = (typeof CONTENTS)[number] | 'empty';

export interface Column {
  index: number;
  name: string;
  hint: NameHint;
  /** Filled cells from all over the column, trimmed and in order. */
  cells: string[];
  /** The share of rows in which it is filled. */
  filledShare: number;
  content: Content;
  numbers: number[];
}

const SAMPLE_ROWS = 72;
const MIN_SAMPLE_CELLS = 20;
const MAX_CELL_LENGTH = 120;

const isYesWord = oneOf(YES_WORDS);
const isNoWord = oneOf(NO_WORDS);
export const isYes = (cell: string): boolean => isYesWord(cell) || /^\s*[✓✔☑√]/.test(cell);
const isYesOrNo = (cell: string): boolean => !/\d\W\d/.test(cell) && (isYes(cell) || isNoWord(cell));

export const shareOf = <Item>(items: readonly Item[], test: (item: Item) => unknown): number =>
  items.length === 0 ? 0 : items.filter(test).length / items.length;

/** Short runs of rows from all over a table, so that no rhythm of its rows is missed. */
export function sampleOf<Row>(rows: readonly Row[]): readonly Row[] {
  const RUN = 12;
  if (rows.length <= SAMPLE_ROWS) return rows;
  const gap = (rows.length - RUN) / (SAMPLE_ROWS / RUN - 1);
  return Array.from({ length: SAMPLE_ROWS }, (_, at) => rows[Math.floor(Math.floor(at / RUN) * gap) + (at % RUN)]);
}

/** A remark or a title says nothing about the column that it happens to stand in. */
const holdsData = (cells: readonly string[]): boolean =>
  cells.some((cell) => /\d/.test(cell)) && filledCells(cells).length > 1;

/** Up to `limit` filled cells of a column. */
export function cellsOf(rows: readonly string[][], index: number, limit = Infinity): string[] {
  const cells: string[] = [];
  for (let at = 0; at < rows.length && cells.length < limit; at += 1) {
    const cell = rows[at][index];
    if (cell && cell !== '\r' && !isBlank(cell) && holdsData(rows[at]))
      cells.push(cell.trim().slice(0, MAX_CELL_LENGTH));
  }
  return cells;
}

function contentOfCell(cell: string, readWhen: WhenReader): Content {
  const { date, clock } = readWhen(cell);
  if (date?.hasYear || (date && clock)) return 'date';
  // Before the next two, because "8.05" is also a time and a day.
  if (holdsAmount(cell)) return 'number';
  if (date || clock) return date ? 'date' : 'clock';
  if (/^[ap]\.? ?m\.?$/i.test(cell)) return 'meridiem';
  return readUnitCell(cell) === 'unknown' ? 'text' : 'unit';
}

function contentOf(cells: readonly string[], readWhen: WhenReader): Content {
  if (cells.length === 0) return 'empty';
  if (cells.every(isYesOrNo)) return 'yesNo';
  const contents = cells.map(remembering((cell) => contentOfCell(cell, readWhen)));
  // Remarks such as "forgot" stand among any cells, so text counts for half.
  const weights = CONTENTS.map(
    (content) => shareOf(contents, (each) => each === content) / (content === 'text' ? 2 : 1),
  );
  return CONTENTS[weights.indexOf(Math.max(...weights))];
}

export function describeColumns(names: readonly string[], rows: readonly string[][], readWhen: WhenReader): Column[] {
  const sample = sampleOf(rows).filter(holdsData);
  const hints = readNames(names);
  return names.map((name, index) => {
    const sampled = cellsOf(sample, index);
    // A column that is seldom filled is searched from end to end.
    const cells =
      sampled.length < MIN_SAMPLE_CELLS && rows.length > SAMPLE_ROWS ? cellsOf(rows, index, MIN_SAMPLE_CELLS) : sampled;
    // A date that is written once a day may have a row to itself.
    if (cells.length === 0)
      cells.push(
        ...sampleOf(rows)
          .map((row) => row[index]?.trim() ?? '')
          .filter((cell) => readWhen(cell).date),
      );
    const content = contentOf(cells, readWhen);
    const amounts = content === 'number' || content === 'text' ? cells.flatMap(remembering(readAmounts)) : [];
    const numbers = amounts.filter(({ kind }) => kind === 'number').map(({ value }) => value);
    return { index, name, hint: hints[index], cells, filledShare: sampled.length / sample.length, content, numbers };
  });
}
