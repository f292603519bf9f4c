import Papa from 'papaparse';

import type { Pace } from '../pace';
import { MAX_COLUMNS, MAX_LINES, MAX_ROWS, UnusableFileError } from './limits';

/** Rows of trimmed cells, and the line on which each starts. Blank rows are left out. */
export interface Rows {
  rows: string[][];
  lines: number[];
}

/** A text file, one of an archive's, or a workbook's sheet. */
export interface Sheet extends Rows {
  /** Empty for a lone text file. */
  name: string;
  /** A decimal comma or a comma in a note may then have shifted its cells. */
  isCommaSeparated: boolean;
}

const BATCH_CHARACTERS = 32_768;

const SAMPLE_CHARACTERS = 16_384;
// Of two that fit equally well, the first is less likely to be there by chance.
const DELIMITERS = ['\t', ';', ',', '|'];
const FIGURES = /^\s*\d[\d\s.,:/-]*$/;

function countOf(character: string, text: string): number {
  let count = 0;
  for (let at = text.indexOf(character); at >= 0 && count <= MAX_LINES; at = text.indexOf(character, at + 1))
    count += 1;
  return count;
}

const lineFeedsIn = (text: string): number => countOf('\n', text);

/** Without byte order marks, and with the old Mac CR made a line feed. LF, CRLF and a mix are read as they are. */
function plainLines(fileText: string): string {
  const text = fileText.replace(/^\ufeff+/, '');
  const lineEnd = /^[^\r\n]*\r+[^\r\n]/.test(text) ? '\r' : '\n';
  if (text.length > MAX_LINES && countOf(lineEnd, text) > MAX_LINES) throw new UnusableFileError('tooManyRows');
  return lineEnd === '\r' ? text.replace(/\r\n?/g, '\n') : text;
}

/** Where the line that is `count` lines after the one at `from` starts. */
function afterLines(text: string, from: number, count: number): number {
  let at = from;
  for (let left = count; left > 0 && at < text.length; left -= 1) at = text.indexOf('\n', at) + 1 || text.length;
  return at;
}

/**
 * Parses a slice at a time. A stray quote would make the parser take the rows after it for one cell,
 * so its line is read with the quotes as plain text, and parsing starts afresh on the next.
 */
function* rowBatches(text: string, delimiter: string): Generator<Rows & { end: number }> {
  let line = 1;
  let size = BATCH_CHARACTERS;
  for (let start = 0; start < text.length;) {
    let end = afterLines(text, Math.min(start + size, text.length), 1);
    const slice = text.slice(start, end);
    const { data: rows, errors } = Papa.parse<string[]>(slice, { newline: '\n', delimiter });
    const [error] = errors;
    if (error) rows.length = error.row ?? 0;
    else if (slice.endsWith('\n')) rows.pop();

    const sliceLine = line;
    const hasTallRows = slice.includes('"') && (error !== undefined || lineFeedsIn(slice) !== rows.length);
    const lines = rows.map((row) => {
      const own = line;
      line += hasTallRows ? 1 + lineFeedsIn(row.join('')) : 1;
      return own;
    });

    const isCutShort = error?.code === 'MissingQuotes' && end < text.length;
    if (error) end = afterLines(text, start, line - sliceLine);
    if (error && !isCutShort) {
      const lineEnd = afterLines(text, end, 1);
      rows.push(text.slice(end, lineEnd).split(delimiter));
      lines.push(line);
      line += 1;
      end = lineEnd;
      // Small slices keep a file full of stray quotes from being parsed over and over.
      size = 1;
    } else size = end === start ? 2 * slice.length : Math.min(2 * slice.length, BATCH_CHARACTERS);

    yield { rows, lines, end };
    start = end;
  }
}

/** The one that cuts the opening lines into the most rows of several cells, and the most whole figures. */
function delimiterOf(text: string): string {
  const scores = DELIMITERS.map((delimiter) =>
    Papa.parse<string[]>(text.slice(0, SAMPLE_CHARACTERS), { newline: '\n', delimiter })
      .data.filter((cells) => cells.length > 1)
      .reduce((sum, cells) => sum + 1 + cells.filter((cell) => FIGURES.test(cell)).length, 0),
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Trims the cells and adds them to `sheet`, unless all are blank. */
export function addRow(sheet: Rows, cells: string[], line: number): void {
  let filled = 0;
  for (let at = 0; at < cells.length; at += 1) if (cells[at] && (cells[at] = cells[at].trim())) filled = at + 1;
  if (filled === 0) return;
  if (filled > MAX_COLUMNS) throw new UnusableFileError('tooManyColumns');
  if (sheet.rows.push(cells) > MAX_ROWS) throw new UnusableFileError('tooManyRows');
  sheet.lines.push(line);
}

export async function sheetOfText(name: string, fileText: string, pace: Pace): Promise<Sheet> {
  const text = plainLines(fileText);
  const delimiter = delimiterOf(text);
  const sheet: Sheet = { name, rows: [], lines: [], isCommaSeparated: delimiter === ',' };
  for (const { rows, lines, end } of rowBatches(text, delimiter)) {
    for (let at = 0; at < rows.length; at += 1) addRow(sheet, rows[at], lines[at]);
    await pace(end / text.length);
  }
  return sheet;
}
