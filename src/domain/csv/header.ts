// Finds the header under any title rows, and with it the separator.
import { holdsAmount } from './amounts';
import { namedRole, readName } from './column-names';
import { MAX_COLUMNS, UnusableFileError } from './file-limits';
import { afterLines, filledCells, isBlankRow, rowBatches } from './rows';
import { meaningsOf } from './tags';
import type { WhenReader } from './when';
import { squash } from './words';

const DELIMITERS = [',', ';', '\t', '|'];
const HEAD_LINES = 200;
const HEAD_CHARACTERS = 200_000;
const ROWS_BELOW = 40;

// A number, or something with the digits of a date. "3 AM" and "07:00" may be names, and so may "7.00" after a word.
const DATA_CELL = /^\s*[+-]?\d+(?:[.,]\d+)?\s*$|^[\s"']*\d+[-/.] ?\w+[-/.] ?\d+/;
const DOTTED_HOUR = /^\s*\d\d?\.[03]0\s*$/;

export const isDataCell = (cell: string): boolean => DATA_CELL.test(cell);

/** Two or more names, and neither a number nor a date among them. */
export function mayBeHeader(cells: readonly string[], readWhen: WhenReader): boolean {
  const filled = filledCells(cells);
  const mayNameHours = filled.length > 2 && namedRole(filled[0]).role === 'date';
  const isData = (cell: string): boolean =>
    (isDataCell(cell) && !(mayNameHours && DOTTED_HOUR.test(cell))) || readWhen(cell).date?.hasYear === true;
  return filled.length > 1 && !filled.some(isData);
}

export const namesDate = (cells: readonly string[]): boolean =>
  cells.some((cell) => /^(date|day|time)$/.test(namedRole(cell).role ?? ''));

const namesReadings = (cells: readonly string[]): boolean =>
  cells.some((cell) => !/^(unknown|somethingElse)$/.test(readName(cell).values));

/** Whether the lower of two rows of names divides up the upper, as "Before" and "After" do "Lunch". */
export function isTwoRowHeader(upper: readonly string[], lower: readonly string[], readWhen: WhenReader): boolean {
  const [above, below] = [filledCells(upper), filledCells(lower)];
  const isNames = (cells: string[]): boolean => cells.length > 0 && mayBeHeader([...cells, 'name'], readWhen);
  if (!isNames(above) || !isNames(below) || String(above) === String(below)) return false;
  // A title stands alone in the first column, and so does a remark.
  if ([upper, lower].some((cells) => filledCells(cells.slice(1)).length === 0)) return false;
  const isKnown = (cell: string): boolean => {
    const { role, label, values } = readName(cell);
    return role !== null || label !== null || values !== 'unknown';
  };
  const isShared = (at: number): boolean => Boolean(upper[at]?.trim() && lower[at]?.trim());
  const isRepeated = (at: number): boolean => below.filter((cell) => cell === lower[at]).length > 1;
  const hasGroups =
    lower.some((_, at) => isShared(at) && isRepeated(at)) &&
    upper.every((cell, at) => at === 0 || !isShared(at) || isRepeated(at) || isKnown(cell));
  const fillsGaps = lower.some((cell, at) => cell.trim() !== '' && !upper[at]?.trim());
  const isUnits = below.every(
    (cell) => readName(cell).label !== null || /^\s*(\(.*\)|\[.*]|kg|lbs?|g|u|units)\s*$/i.test(cell),
  );
  return (
    hasGroups ||
    isUnits ||
    (fillsGaps && above.every(isKnown) && below.some(isKnown) && !(namesDate(above) && namesDate(below)))
  );
}

/** One name for each column. A name in the upper row also covers the parts to its right, as a merged cell did. */
export function joinedNames(upper: readonly string[], lower: readonly string[]): string[] {
  const parts = lower.map((cell) => (/^\s*-*\s*$/.test(cell) ? '' : cell.trim()));
  const isPart = (name: string): boolean =>
    parts.indexOf(name) !== parts.lastIndexOf(name) || (meaningsOf(squash(name)) ?? []).join() === 'after';
  let group = '';
  let inGroup: string[] = [];
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, at) => {
    const [own, part] = [upper[at]?.trim() ?? '', parts[at] ?? ''];
    const isQuantity = /^(glucose|somethingElse)$/.test(readName(group).values) && readName(part).role === null;
    if (own || !part || inGroup.includes(part) || !(isPart(part) || isQuantity)) [group, inGroup] = [own, []];
    inGroup.push(part);
    // A date or a note stays one, whatever is written above it.
    return /^(date|note|weight|pills)$/.test(readName(part).role ?? '') ? part : `${group} ${part}`.trim();
  });
}

export interface HeaderPlace {
  delimiter: string;
  /** Its position among the rows that are not blank. For a header over two rows, that of either. */
  index: number;
  /** It names both a date and readings, which a title or another table's header does not. */
  isKnown: boolean;
}

function headsOf(text: string): { delimiter: string; rows: string[][] }[] {
  const firstFilled = text.search(/[^\s,;"]/);
  if (firstFilled < 0) throw new UnusableFileError('empty');
  const start = text.lastIndexOf('\n', firstFilled) + 1;
  const opening = text.slice(start, Math.min(afterLines(text, start, HEAD_LINES), start + HEAD_CHARACTERS));
  if (/^[^\n]*\0/.test(opening)) throw new UnusableFileError('notText');
  return DELIMITERS.filter((delimiter) => opening.includes(delimiter)).map((delimiter) => ({
    delimiter,
    rows: [...rowBatches(opening, delimiter)].flatMap(({ rows }) => rows).filter((cells) => !isBlankRow(cells)),
  }));
}

/** The first row that names a date and readings, or else the widest row of names that has numbers under it. */
export function findHeader(text: string, readWhen: WhenReader): HeaderPlace {
  const heads = headsOf(text);
  if (heads.some(({ rows }) => rows.some((cells) => filledCells(cells).length > MAX_COLUMNS))) {
    throw new UnusableFileError('tooManyColumns');
  }
  for (const { delimiter, rows } of heads) {
    const index = rows.findIndex((cells) => mayBeHeader(cells, readWhen) && namesDate(cells) && namesReadings(cells));
    if (index >= 0) return { delimiter, index, isKnown: true };
  }

  let best: (HeaderPlace & { score: number }) | undefined;
  let hasReadings = false;
  for (const { delimiter, rows } of heads) {
    const widths = rows.map((cells) => filledCells(cells).length);
    const amounts = rows.map((cells, at) => widths[at] > 1 && cells.some(holdsAmount));
    const readings = rows.map((cells, at) => amounts[at] && cells.some((cell) => readWhen(cell).date));
    hasReadings ||= readings.includes(true);
    rows.forEach((cells, index) => {
      // The column of dates often has no name.
      if (!mayBeHeader([cells[0].trim() || 'name', ...cells.slice(1)], readWhen)) return;
      // Rows of readings above it show a remark, unless they are as narrow as "Born,1/2/1950,Age,76".
      if (widths.some((width, at) => at < index && readings[at] && width >= widths[index])) return;
      const isOverReadings = readings.slice(index + 1, index + 1 + ROWS_BELOW).includes(true);
      if (!isOverReadings && !amounts.slice(index + 1, index + 4).includes(true)) return;
      const score = (isOverReadings ? 2 * MAX_COLUMNS : 0) + (namesDate(cells) ? MAX_COLUMNS : 0) + widths[index];
      if (score >= (best?.score ?? 0)) best = { delimiter, index, isKnown: false, score };
    });
  }
  if (best) return best;
  const isDateRow = (cells: string[]): boolean => {
    const filled = filledCells(cells.slice(1));
    return filled.length > 2 && filled.every((cell) => !holdsAmount(cell) && readWhen(cell).date);
  };
  if (heads.some(({ rows }) => rows.some(isDateRow))) throw new UnusableFileError('datesAcross');
  throw new UnusableFileError(hasReadings ? 'noHeader' : 'noReadings');
}
