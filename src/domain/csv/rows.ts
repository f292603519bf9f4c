import Papa from 'papaparse';

import { MAX_ROWS } from './refusal';

/** Some rows, the line on which each starts, and how far into the text they reach. */
export interface RowBatch {
  rows: string[][];
  lines: number[];
  end: number;
}

const BATCH_CHARACTERS = 32_768;

/** Rows are split at "\n" alone and cells are trimmed, which reads LF, CRLF and a mix. This adds the old Mac CR. */
export const withLineFeeds = (text: string): string =>
  /^[^\r\n]*\r+[^\r\n]/.test(text) ? text.replace(/\r\n?/g, '\n') : text;

/** Where the line that is `count` lines after the one at `from` starts. */
export function afterLines(text: string, from: number, count: number): number {
  let at = from;
  for (let left = count; left > 0 && at < text.length; left -= 1) at = text.indexOf('\n', at) + 1 || text.length;
  return at;
}

function lineFeedsIn(text: string): number {
  let count = 0;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) count += 1;
  return count;
}

/** Counts without parsing, so that the answer is quick. Blank lines and line breaks inside quotes are not rows. */
export function hasTooManyRows(text: string, from: number): boolean {
  if (text.length - from < 2 * MAX_ROWS) return false;
  let rows = 0;
  let quote = text.indexOf('"', from);
  let isQuoted = false;
  for (let at = from; at < text.length && rows <= MAX_ROWS;) {
    const next = text.indexOf('\n', at) + 1 || text.length;
    for (; quote >= 0 && quote < next; quote = text.indexOf('"', quote + 1)) isQuoted = !isQuoted;
    if (!isQuoted && next - at > 2) rows += 1;
    at = next;
  }
  return rows > MAX_ROWS;
}

/**
 * Parses a slice at a time. A stray quote would make the parser take the rows after it for one cell,
 * so its line is read with the quotes as plain text, and parsing starts afresh on the next.
 */
export function* rowBatches(text: string, delimiter: string, from = 0, firstLine = 1): Generator<RowBatch> {
  let line = firstLine;
  let size = BATCH_CHARACTERS;
  for (let start = from; start < text.length;) {
    let end = afterLines(text, Math.min(start + size, text.length), 1);
    const slice = text.slice(start, end);
    const { data: rows, errors } = Papa.parse<string[]>(slice, { delimiter, newline: '\n' });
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
