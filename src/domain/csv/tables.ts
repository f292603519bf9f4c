// Cuts a file into tables: a header each, with all the rows that stand under it.
import { readName } from './column-names';
import { readMonthTitle } from './dates';
import type { CsvText } from './decode';
import { MAX_COLUMNS, MAX_HEADERS, MAX_ROWS, UnusableFileError } from './file-limits';
import {
  findHeader,
  type HeaderPlace,
  isDataCell,
  isTwoRowHeader,
  joinedNames,
  mayBeHeader,
  namesDate,
} from './header';
import { headerlessFormatOf } from './headerless';
import { type Pace, stageOf } from './pace';
import type { Role } from './roles';
import { filledCells, isBlankRow, plainLines, rowBatches, type Rows } from './rows';
import type { WhenReader } from './when';

export interface Table extends Rows {
  /** The same each time that the file is read. */
  key: string;
  names: string[];
  delimiter: string;
  /** What is written above the rows, where a month may be named. */
  titles: string[];
  /** Each line on which its header stands, with the row above it where a person may be named. */
  headers: { line: number; rowAbove: string[] }[];
  /** Outside an archive, it has no name. */
  file: { name: string; firstLine: number };
  /** Counted from 1. Set where tables stand side by side. */
  firstColumn?: number;
  /** Set where the format leaves no doubt. */
  roles?: Role[];
}

/** A file of an archive. Lines are numbered on through all of them, and `firstLine` is where this one starts. */
export interface ArchivedFile {
  name: string;
  /** Null for a file that holds no readings. */
  firstLine: number | null;
}

export interface Tables {
  tables: Table[];
  /** Lines that hold titles or the names of columns. */
  headingLines: number[];
  archived: ArchivedFile[];
}

async function filledRows(text: string, delimiter: string, firstLine: number, pace: Pace): Promise<Rows> {
  const filled: Rows = { rows: [], lines: [] };
  for (const { rows, lines, end } of rowBatches(text, delimiter, firstLine)) {
    for (let at = 0; at < rows.length; at += 1) {
      if (isBlankRow(rows[at])) continue;
      filled.rows.push(rows[at]);
      filled.lines.push(lines[at]);
    }
    // With room for the header.
    if (filled.rows.length > MAX_ROWS + 1) throw new UnusableFileError('tooManyRows');
    await pace(end / text.length);
  }
  return filled;
}

/** Unlike a remark, a later header names a date or repeats names, and has one above each cell of the next row. */
function isLaterHeader(
  cells: readonly string[],
  next: readonly string[],
  firstNames: ReadonlySet<string>,
  readWhen: WhenReader,
): boolean {
  const names = filledCells(cells).map((cell) => cell.trim());
  if (names.length < 2) return false;
  const repeated = names.filter((name) => firstNames.has(name)).length;
  const coversNext = next.every((cell, at) => cell.trim() === '' || cells[at]?.trim());
  return (
    (repeated === names.length || (coversNext && (repeated * 2 > names.length || namesDate(names)))) &&
    mayBeHeader(cells, readWhen)
  );
}

/** Two months side by side, each with its own column of dates, are two tables. */
function sideBySide(table: Table): Table[] {
  const { names, rows, lines, key } = table;
  const dateName = names.find((name) => readName(name).role === 'date');
  const starts = names.flatMap((name, at) => (name === dateName ? at - names.indexOf(dateName) : []));
  if (starts.length < 2 || starts[1] < 2) return [table];
  return starts.map((start, nth) => {
    const cut = (cells: string[]): string[] => cells.slice(start, starts[nth + 1]);
    const kept = rows.map(cut).flatMap((cells, at) => (isBlankRow(cells) ? [] : { cells, line: lines[at] }));
    return {
      ...table,
      key: `${key}\n${nth}`,
      names: cut(names),
      headers: table.headers.map(({ line, rowAbove }) => ({ line, rowAbove: cut(rowAbove) })),
      firstColumn: start + 1,
      rows: kept.map(({ cells }) => cells),
      lines: kept.map(({ line }) => line),
    };
  });
}

/** Looks past a month title. A row that follows readings and has blank ones after it is a remark on those readings. */
function rowAboveHeader({ rows, lines }: Rows, top: number): string[] {
  const isUnderMonth = rows[top - 1]?.some(readMonthTitle) && !rows[top - 1].some(isDataCell);
  const at = top - (isUnderMonth ? 2 : 1);
  const isRemark = lines[at - 1] === lines[at] - 1 && lines[at + 1] > lines[at] + 1 && rows[at - 1].some(isDataCell);
  return isRemark ? [] : (rows[at] ?? []);
}

function splitAtHeaders(
  { rows, lines }: Rows,
  { delimiter, index }: HeaderPlace,
  file: Table['file'],
  found: Tables,
  readWhen: WhenReader,
): void {
  const byKey = new Map<string, Table>();
  const firstNames = new Set(rows[index].map((name) => name.trim()));
  let table: Table | undefined;

  /** Returns the position of the header's last row. */
  function openTable(at: number): number {
    const isOver = (upper: number): boolean =>
      Boolean(rows[upper] && rows[upper + 1]) && isTwoRowHeader(rows[upper], rows[upper + 1], readWhen);
    const [top, bottom] = isOver(at) ? [at, at + 1] : isOver(at - 1) ? [at - 1, at] : [at, at];
    if (table && top < at && table.rows[table.rows.length - 1] === rows[top])
      [table.rows, table.lines].forEach((list) => list.pop());
    const names = (top < bottom ? joinedNames(rows[top], rows[bottom]) : rows[at].map((name) => name.trim())).slice(
      0,
      MAX_COLUMNS,
    );
    const key = names.join('\n');
    const above = table ? table.rows.slice(-1) : rows.slice(0, top);
    lines.slice(table ? top : 0, bottom + 1).forEach((line) => found.headingLines.push(line));
    table = byKey.get(key) ?? {
      key,
      names,
      delimiter,
      titles: [...above.flat(), names[0]],
      headers: [],
      file,
      rows: [],
      lines: [],
    };
    table.headers.push({ line: lines[top], rowAbove: rowAboveHeader({ rows, lines }, top) });
    if (byKey.set(key, table).size > MAX_HEADERS) throw new UnusableFileError('tooManyColumns');
    return bottom;
  }

  // The column that showed the last row to hold data nearly always shows it for the next.
  let dataColumn = 0;
  let dataCell: string | undefined;
  for (let at = openTable(index) + 1; at < rows.length; at += 1) {
    const cells = rows[at];
    const cell = cells[dataColumn] ?? '';
    if (cell !== dataCell && isDataCell(cell)) dataCell = cell;
    if (cell !== dataCell) dataColumn = cells.findIndex(isDataCell);
    if (dataColumn < 0 && isLaterHeader(cells, rows[at + 1] ?? [], firstNames, readWhen)) at = openTable(at);
    else {
      table?.rows.push(cells);
      table?.lines.push(lines[at]);
    }
  }
  // A title such as "Blood sugar,Date:" passes for a header until the real one follows.
  const tables = [...byKey.values()];
  const filled = tables.filter((each) => each.rows.some((cells) => cells.some((cell) => /\d/.test(cell))));
  for (const each of tables) {
    if (filled.length === 0 || filled.includes(each)) found.tables.push(...sideBySide(each));
    else each.lines.forEach((line) => found.headingLines.push(line));
  }
}

/** In an archive, a file that is no table is passed over. */
function headerOf({ name, text }: CsvText, readWhen: WhenReader): HeaderPlace | null {
  try {
    const format = headerlessFormatOf(text);
    return format ? { delimiter: format.delimiter, index: 0, isKnown: true } : findHeader(text, readWhen);
  } catch (error) {
    if (name === '' || !(error instanceof UnusableFileError)) throw error;
    return null;
  }
}

/** Of an archive's files, those that name glucose are read; where none does, any that holds a table. */
export async function tablesOf(files: readonly CsvText[], readWhen: WhenReader, pace: Pace): Promise<Tables> {
  const found: Tables = { tables: [], headingLines: [], archived: [] };
  const texts = files.map(({ name, text }) => ({ name, text: plainLines(text) }));
  const places = texts.map((file) => headerOf(file, readWhen));
  const hasKnown = places.some((place) => place?.isKnown);
  let firstLine = 1;
  let rowCount = 0;
  for (const [nth, { name, text }] of texts.entries()) {
    const header = places[nth];
    const isRead = header !== null && header.isKnown === hasKnown;
    if (name !== '') found.archived.push({ name, firstLine: isRead ? firstLine : null });
    if (!isRead) continue;
    const rows = await filledRows(
      text,
      header.delimiter,
      firstLine,
      stageOf(pace, nth / texts.length, (nth + 1) / texts.length),
    );
    if ((rowCount += rows.rows.length - 1) > MAX_ROWS) throw new UnusableFileError('tooManyRows');
    const format = headerlessFormatOf(text);
    const file = { name, firstLine };
    const headers = [{ line: firstLine, rowAbove: [] }];
    if (format) found.tables.push({ ...format.tableOf(rows), delimiter: format.delimiter, titles: [], headers, file });
    else splitAtHeaders(rows, header, file, found, readWhen);
    firstLine = rows.lines[rows.lines.length - 1] + 1;
  }
  if (found.tables.length === 0) throw new UnusableFileError('noCsvInArchive');
  return found;
}
