import { holdsNumber } from './amounts';
import { type ColumnGuess, guessColumns, namesDateOrTime } from './columns';
import { Refusal } from './refusal';
import { hasWhatIsNeeded } from './roles';
import { afterLines, rowBatches } from './rows';
import { createWhenReader } from './when';

export interface Header extends ColumnGuess {
  names: string[];
  delimiter: string;
  /** The first rows under the header. */
  sample: string[][];
  /** Where the rows under the header start: a position in the text, and its line. */
  bodyStart: number;
  bodyLine: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEAD_LINES = 120;
const HEAD_CHARACTERS = 200_000;
const SAMPLE_ROWS = 40;
const MAX_COLUMNS = 1000;

export const isBlankRow = (cells: readonly string[]): boolean => cells.every((cell) => cell.trim() === '');

interface Head {
  delimiter: string;
  rows: string[][];
  lines: number[];
}

function headOf(text: string, delimiter: string): Head {
  const batches = [...rowBatches(text, delimiter)];
  return { delimiter, rows: batches.flatMap(({ rows }) => rows), lines: batches.flatMap(({ lines }) => lines) };
}

/** A header has no numbers among its names, which a title such as "Generated on 3/20/2026" or a reading has. */
export const mayBeHeader = (cells: readonly string[]): boolean =>
  cells.length > 1 && cells.length <= MAX_COLUMNS && !cells.some((cell) => /^\s*\d[\d\s.,:/-]{2,}$/.test(cell));

function headerAt(text: string, { delimiter, rows, lines }: Head, index: number): Header {
  const names = rows[index].map((name) => name.trim());
  const sample = rows.slice(index + 1, index + 1 + SAMPLE_ROWS).filter((row) => !isBlankRow(row));
  const bodyLine = lines[index + 1] ?? lines[index] + rows[index].join('').split('\n').length;
  const bodyStart = afterLines(text, 0, bodyLine - 1);
  return { ...guessColumns(names, sample), names, delimiter, sample, bodyStart, bodyLine };
}

/** For names that are not known: the widest row of words that has a row with a date and a number under it. */
function unknownHeader(text: string, heads: readonly Head[]): Header | undefined {
  const { read } = createWhenReader();
  const hasDate = (cells: string[]): boolean => cells.some((cell) => read(cell).date);
  let best: { head: Head; index: number; width: number } | undefined;
  for (const head of heads) {
    head.rows.forEach((cells, index) => {
      const width = cells.filter((cell) => cell.trim() !== '').length;
      if (width < 2 || width <= (best?.width ?? 0) || !mayBeHeader(cells) || hasDate(cells)) return;
      const below = head.rows.slice(index + 1, index + 1 + SAMPLE_ROWS);
      if (below.some((row) => hasDate(row) && row.some(holdsNumber))) best = { head, index, width };
    });
  }
  return best && headerAt(text, best.head, best.index);
}

/** Finds the header under any title rows, and with it the separator. */
export function findHeader(text: string): Header {
  const firstFilled = text.search(/[^\s,;"]/);
  if (firstFilled < 0) throw new Refusal('empty');
  const opening = text.slice(0, Math.min(afterLines(text, firstFilled, HEAD_LINES), HEAD_CHARACTERS));

  const heads: Head[] = [];
  for (const delimiter of DELIMITERS.filter((each) => opening.includes(each))) {
    const head = headOf(opening, delimiter);
    heads.push(head);
    for (let index = 0; index < head.rows.length; index += 1) {
      const cells = head.rows[index];
      if (!mayBeHeader(cells) || !cells.some(namesDateOrTime)) continue;
      const header = headerAt(text, head, index);
      if (hasWhatIsNeeded(header.roles)) return header;
    }
  }
  if (opening.includes('\0')) throw new Refusal('notText');
  const header = unknownHeader(text, heads);
  if (!header) throw new Refusal('noHeader');
  return header;
}
