// Finds the headers in a file, and the rows under each.
import { readDate, readMonthTitle } from '../cells/dates';
import { type Name, readName } from '../cells/names';
import { isSide } from '../cells/slots';
import { quantityOf } from '../cells/units';
import type { WhenReader } from '../cells/when';
import { cutTo, digestOf, remembering } from '../cells/words';
import { MAX_HEADERS, UnusableFileError } from '../file/limits';
import type { Sheet } from '../file/rows';
import type { Header, Table } from '../recipe';

type Cells = readonly string[];
const PLAIN_NUMBER = /^[+-]?\d+([.,]\d+)?$/;
const MAX_HEADER_ROWS = 3;
/** Of the rows without figures that stand between two with them, only the last so many may be a header. */
const MAX_LABEL_ROWS = 20;
const MAX_OPENING_ROWS = 200;
const MAX_TITLE_LENGTH = 60;

const filledIn = (cells: Cells): string[] => cells.filter(Boolean);
const isWhen = ({ role }: Name): boolean => role === 'date' || role === 'day' || role === 'time';
const isValue = ({ role, quantity }: Name): boolean =>
  role === 'weight' || role === 'note' || (quantity !== undefined && quantity !== 'other');
const isForRow = ({ role, quantity }: Name): boolean => !!role && role !== 'time' && role !== 'unit' && !quantity;

class HeaderFinder {
  private readonly nameOf = remembering(readName);

  constructor(private readonly whenOf: WhenReader) {}

  hasDate = (cells: Cells): boolean => cells.some((cell) => this.isDate(cell));
  isDate = (cell: string): boolean => /\d/.test(cell) && this.whenOf(cell).date !== null && !PLAIN_NUMBER.test(cell);

  /** Holds no date, and numbers only as the names of numbered tests. */
  isLabels(cells: Cells): boolean {
    if (this.hasDate(cells)) return false;
    const numbers = cells.filter((cell) => PLAIN_NUMBER.test(cell) && !/^\d\d\.[03]0$/.test(cell));
    return numbers.length === 0 || (numbers.every((cell, at) => +cell === at + 1) && isWhen(this.nameOf(cells[0])));
  }

  /** The header among rows of labels, as its first row and its names. `next` is the row of figures under them. */
  headerIn(
    labels: readonly Cells[],
    next: Cells,
    isFirst: boolean,
  ): { at: number; end: number; names: string[] } | null {
    const scores = labels.map((cells) => {
      const known = filledIn(cells)
        .map(this.nameOf)
        .filter((name) => name.role ?? name.quantity);
      return cells.findLastIndex(Boolean) > 0 ? known.length * 1000 + filledIn(cells).length : 0;
    });
    const best = Math.max(0, ...scores);
    if (best === 0) return null;
    let at = scores.lastIndexOf(best);
    let end = at + 1;
    while (end - at < MAX_HEADER_ROWS && this.isPartOfHeader(labels[end])) end += 1;
    while (end - at < MAX_HEADER_ROWS && this.isPartOfHeader(labels[at - 1], labels[at])) at -= 1;
    const names = labels.slice(at, end).reduceRight((lower, upper) => this.joined(upper, lower)) as string[];

    const read = names.map(this.nameOf);
    const covers = next.filter((cell, column) => cell && names[column]).length >= filledIn(next).length * 0.7;
    const hasValue = read.slice(read.some(isWhen) ? 0 : 1).some(isValue);
    const isHeader = isFirst
      ? hasValue || (covers && next.some((cell) => PLAIN_NUMBER.test(cell)))
      : covers && read.some(isWhen);
    return isHeader ? { at, end, names } : null;
  }

  /** Meals above "Before" and "After", units under names, or any labels above names that repeat. */
  private isPartOfHeader(cells: Cells | undefined, below: Cells = []): boolean {
    const labels = filledIn(cells?.slice(1) ?? []);
    if (labels.length === 0 || labels.some((cell) => readMonthTitle(cell))) return false;
    const isKnown = (cell: string): boolean =>
      !!quantityOf(cell) ||
      (isValue(this.nameOf(cell)) && (!this.nameOf(cell).hasUnknownWords || this.nameOf(cell).quantity === 'dose'));
    return labels.some(isKnown) || (labels.length > 1 && new Set(filledIn(below)).size < filledIn(below).length);
  }

  /** An upper label reaches right, over the names that need it. */
  private joined(upper: Cells, lower: Cells): string[] {
    let reaching = '';
    return Array.from({ length: Math.max(upper.length, lower.length) }, (_, at) => {
      const [own = '', name = ''] = [upper[at], lower[at]];
      if (own) reaching = isForRow(this.nameOf(own)) ? '' : own;
      const [above, below] = [this.nameOf(reaching), this.nameOf(name)];
      const isComplete = isForRow(below) || (above.slot && below.slot && !isSide(below.slot) && !isSide(above.slot));
      if (!name || own === name || (isComplete && !own) || below.role === 'date') return name || own;
      return `${own || reaching} ${quantityOf(name) && !below.unit ? `(${name})` : name}`.trim();
    });
  }
}

function refusalFor(sheets: readonly Sheet[], finder: HeaderFinder): UnusableFileError {
  const opening = sheets.flatMap(({ rows }) => rows.slice(0, MAX_OPENING_ROWS));
  if (opening.length === 0) return new UnusableFileError('empty');
  const dated = opening.filter(finder.hasDate);
  if (dated[0]?.filter((cell) => readDate(cell)).length > 2 && dated.length * 2 <= opening.length)
    return new UnusableFileError('datesAcross');
  return new UnusableFileError(dated.some((cells) => filledIn(cells).length > 1) ? 'noHeader' : 'noReadings');
}

export function findTables(
  sheets: readonly Sheet[],
  whenOf: WhenReader,
): { headers: Omit<Header, 'columns'>[]; tables: Table[] } {
  const finder = new HeaderFinder(whenOf);
  const headers: Omit<Header, 'columns'>[] = [];
  const tables: Table[] = [];
  const titleCounts = new Map<string, number>();
  sheets.forEach(({ rows, name, isCommaSeparated }, sheet) => {
    let current: Table | undefined;
    // The column of the dates, in which a digit marks a row as no header without a closer look.
    let anchor = -1;
    let labelsFrom = 0;
    for (let row = 0; row < rows.length && (current || row < MAX_OPENING_ROWS); row += 1) {
      const cells = rows[row];
      if (
        !(anchor >= 0 && /\d/.test(cells[anchor] ?? '') && cells[anchor ? 0 : 1] && cells[anchor].length > 5) &&
        finder.isLabels(cells)
      )
        continue;
      const start = Math.max(labelsFrom, row - MAX_LABEL_ROWS);
      labelsFrom = row + 1;
      const labels = start < row ? rows.slice(start, row) : undefined;
      const repeatsOne = labels?.some((each) =>
        headers.some(({ names }) => filledIn(names).join() === filledIn(each).join()),
      );
      const found = labels && finder.headerIn(labels, cells, !current || repeatsOne === true);
      if (found) {
        const key = digestOf(found.names.join('\n').trimEnd().normalize('NFKC').toLowerCase());
        const known = headers.findIndex((each) => each.key === key);
        const header = known < 0 ? headers.push({ key, names: [...found.names] }) - 1 : known;
        if (headers.length > MAX_HEADERS) throw new UnusableFileError('tooManyColumns');
        const above = labels.slice(0, found.at).map((each) => filledIn(each).join(' '));
        const title = cutTo([name, ...above.slice(-2)].filter(Boolean).join(' · '), MAX_TITLE_LENGTH);
        const nth = (titleCounts.get(key + title) ?? 0) + 1;
        titleCounts.set(key + title, nth);
        if (current) current.endRow = start;
        current = {
          key: digestOf(`${key} ${title} ${nth}`),
          title,
          sheet,
          header,
          titleRow: current ? start : 0,
          firstRow: start + found.end,
          endRow: rows.length,
        };
        tables.push(current);
        anchor = -1;
      }
      if (!current) continue;
      if (anchor < 0) anchor = cells.findIndex(finder.isDate);
      // Cells right of the last name are columns too, unless a stray comma can have put them there.
      const { names } = headers[current.header];
      if (
        cells.length > names.length &&
        (!isCommaSeparated || (found && rows.slice(row, row + 20).every((each) => each.length >= cells.length)))
      )
        while (names.length <= cells.findLastIndex(Boolean)) names.push('');
    }
  });
  if (tables.length === 0) throw refusalFor(sheets, finder);
  return { headers, tables };
}
