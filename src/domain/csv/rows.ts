import Papa from 'papaparse';

import { MAX_LINES, UnusableFileError } from './file-limits';

/** Rows of cells, and the line on which each starts. */
export interface Rows {
  rows: string[][];
  lines: number[];
}

const BATCH_CHARACTERS = 32_768;

/** What the parser is given beside the separator. Rows are split at "\n" alone, and cells are trimmed later. */
export const PARSER_OPTIONS = { newline: '\n' } as const;

function countOf(character: string, text: string): number {
  let count = 0;
  for (let at = text.indexOf(character); at >= 0 && count <= MAX_LINES; at = text.indexOf(character, at + 1))
    count += 1;
  return count;
}

const lineFeedsIn = (text: string): number => countOf('\n', text);

/** Without byte order marks, and with the old Mac CR made a line feed. LF, CRLF and a mix are read as they are. */
export function plainLines(fileText: string): string {
  const text = fileText.replace(/^\ufeff+/, '');
  const lineEnd = /^[^\r\n]*\r+[^\r\n]/.test(text) ? '\r' : '\n';
  if (text.length > MAX_LINES && countOf(lineEnd, text) > MAX_LINES) throw new UnusableFileError('tooManyRows');
  return lineEnd === '\r' ? text.replace(/\r\n?/g, '\n') : text;
}

export const filledCells = (cells: readonly string[]): string[] => cells.filter((cell) => cell.trim() !== '');

export function isBlankRow(cells: readonly string[]): boolean {
  for (let at = 0; at < cells.length; at += 1) if (cells[at] !== '' && cells[at].trim() !== '') return false;
  return true;
}

/** Where the line that is `count` lines after the one at `from` starts. */
export function afterLines(text: string, from: number, count: number): number {
  let at = from;
  for (let left = count; left > 0 && at < text.length; left -= 1) at = text.indexOf('\n', at) + 1 || text.length;
  return at;
}

/**
 * Parses a slice at a time. A stray quote would make the parser take the rows after it for one cell,
 * so its line is read with the quotes as plain text, and parsing starts afresh on the next.
 */
export function* rowBatches(text: string, delimiter: string, firstLine = 1): Generator<Rows & { end: number }> {
  let line = firstLine;
  let size = BATCH_CHARACTERS;
  for (let start = 0; start < text.length;) {
    let end = afterLines(text, Math.min(start + size, text.length), 1);
    const slice = text.slice(start, end);
    const { data: rows, errors } = Papa.parse<string[]>(slice, { ...PARSER_OPTIONS, delimiter });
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
