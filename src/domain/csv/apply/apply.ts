// Follows a recipe through a file's rows. Nothing here looks at the file as a whole to decide how to read it.
import type { Zone } from '@/src/domain/time/wall-clock';

import { isBlank, isYes } from '../cells/amounts';
import { readTag, type Tag } from '../cells/slots';
import { SUMMARY_WORDS } from '../cells/vocabulary';
import { createWhenReader } from '../cells/when';
import { mentioning, remembering } from '../cells/words';
import { MAX_ROWS, UnusableFileError } from '../file/limits';
import type { Sheet } from '../file/rows';
import { type Pace, ROWS_PER_STEP } from '../pace';
import { type Column, EVERYONE, positionsOf, type Recipe } from '../recipe';
import { Calendar } from './calendar';
import { type Applied, type Found, noNotes, type Reason } from './found';
import type { Job, Row } from './times';
import { Values } from './values';

const mentionsSummary = mentioning(SUMMARY_WORDS);
const isSummary = (cell: string): boolean => /[^\d\s.,:/+TZ-]{2}/.test(cell) && mentionsSummary(cell);
const DITTO = /^(["〃″„”]|''|-"-)$/;
const UNUSED: Column = { role: 'unused' };
const DAYS_IN_YEAR = 366;

/** Tables side by side each start at a date. Each is given the header's columns, with the others' unused. */
function sideBySide(columns: readonly Column[]): Column[][] {
  const dates = positionsOf(columns, 'date');
  const starts = [0, ...(dates.length > 0 ? dates : positionsOf(columns, 'day')).slice(1), Infinity];
  return starts
    .slice(1)
    .map((end, nth) => columns.map((column, at) => (at >= starts[nth] && at < end ? column : UNUSED)));
}

/** Gives a function that reads one row. It remembers the date and the person of the row above. */
function rowReader(
  columns: readonly Column[],
  names: readonly string[],
  sheet: Sheet,
  calendar: Calendar,
  job: Job,
  found: Found[],
): (table: number, row: number) => void {
  const { recipe, notes, whenOf } = job;
  const [date, day, month, year, person] = (['date', 'day', 'month', 'year', 'person'] as const).map(
    (role) => positionsOf(columns, role)[0] ?? -1,
  );
  const dating = date >= 0 ? date : day;
  const tags = positionsOf(columns, 'period', 'kind');
  const flags = positionsOf(columns, 'flag');
  const wording = tags.map((at) => columns[at].wording).find(Boolean);
  const tagOf = remembering((text): Tag => readTag(text, wording));
  const summaryIn = remembering((cell) => isSummary(cell.replace(/\d/g, '')));
  const values = new Values(columns, names, job, found);
  // An unquoted "5,6" leaves its decimal in the next column.
  const spillsInto = positionsOf(columns, 'unit', 'note', 'pills', 'period').filter(
    (at) => sheet.isCommaSeparated && columns[at - 1]?.role === 'glucose',
  );
  const endsInNote = columns[columns.length - 1].role === 'note';
  const row: Row = {
    table: 0,
    row: 0,
    cells: [],
    day: NaN,
    stamp: null,
    isDateFromAbove: false,
    isLastOfDay: false,
    slot: undefined,
  };
  let [dateAbove, whose] = ['', ''];

  /** What keeps a row without a date from being read. Null for a month title, and for a blank. */
  function undatedReason(cells: readonly string[], mayCarry: boolean): Reason | null | undefined {
    const filled = cells.filter((cell, at) => cell && columns[at] !== UNUSED);
    if (filled.length === 0 || (filled.length <= 2 && calendar.takeTitle(filled.join(' ')))) return null;
    if (columns[cells.indexOf(filled[0])]?.role !== 'note' && isSummary(filled[0])) return 'summary';
    if (values.isOtherKind(cells) && !(mayCarry && row.day > 0)) return 'otherKind';
    const hasNumber = values.hasNumber(cells);
    if (mayCarry && row.day > 0 && (hasNumber || filled.length > 1)) return undefined;
    return hasNumber || /^[\d./-]{6}/.test(cells[dating] ?? '') ? 'badDate' : 'remark';
  }

  function reasonToPass(cells: readonly string[]): Reason | null | undefined {
    const text = cells[dating] ?? '';
    const isDitto = text.length < 4 && DITTO.test(text);
    row.isDateFromAbove = text === '' || isDitto;
    if (row.isDateFromAbove) return undatedReason(cells, isDitto || columns[dating]?.carriesDown === true);
    if (text !== dateAbove || date < 0) {
      const read =
        date >= 0 ? calendar.dayOfDate(text) : calendar.dayOfParts(text, cells[month] ?? '', cells[year] ?? '');
      if (!(read > 0) || (text.length > 10 && !text.includes(':') && summaryIn(text))) {
        const reason = undatedReason(cells, false);
        if (reason === 'badDate') [row.day, dateAbove] = [NaN, ''];
        return reason;
      }
      dateAbove = text;
      row.day = read;
      row.stamp = date >= 0 && !columns[date].ignoresTimes ? whenOf(text).clock : null;
    }
    return undefined;
  }

  function isShifted(cells: readonly string[]): boolean {
    for (let at = columns.length; at < cells.length && !endsInNote; at += 1) if (cells[at]) return true;
    for (let nth = 0; nth < spillsInto.length; nth += 1) {
      const at = spillsInto[nth];
      if (cells[at]?.length === 1 && /^\d\d?,\d$/.test(`${cells[at - 1]},${cells[at]}`)) return true;
    }
    return false;
  }

  function reasonNotRead(cells: readonly string[]): Reason | undefined {
    if (person >= 0 && recipe.person !== EVERYONE) {
      whose = cells[person] || whose;
      if (whose.toLowerCase() !== recipe.person.toLowerCase()) return 'otherPerson';
    }
    if (isShifted(cells)) return 'unreadable';
    let text = tags.length === 1 ? (cells[tags[0]] ?? '') : tags.map((at) => cells[at] ?? '').join();
    for (const at of flags) if (isYes(cells[at] ?? '')) text += `,${columns[at].slot ?? names[at]}`;
    const tag = tagOf(text);
    if (tag.isControlTest) return 'controlTest';
    for (let nth = 0; nth < tags.length && !tag.isKnown; nth += 1) {
      const column = tags[nth];
      if (columns[column].role === 'period' && !isBlank(cells[column] ?? ''))
        notes.unknownTag.push({ table: row.table, row: row.row, column });
    }
    const last = columns.length - 1;
    row.slot = tag.slot;
    row.cells =
      endsInNote && cells.length > last + 1
        ? [...cells.slice(0, last), cells.slice(last).filter(Boolean).join(', ')]
        : cells;
    return values.read(row) ? undefined : 'nothing';
  }

  return (table, at) => {
    const cells = sheet.rows[at];
    row.table = table;
    row.row = at;
    row.isLastOfDay =
      recipe.clock === 'evening' && ![cells[dating] || dateAbove, ''].includes(sheet.rows[at + 1]?.[dating]);
    const passed = reasonToPass(cells);
    const reason = passed === undefined ? reasonNotRead(cells) : passed;
    if (reason) notes[reason].push({ table, row: at, column: reason === 'badDate' ? dating : -1 });
  };
}

/** The records on a day or two that lie more than a year from all the rest, as a mistyped year does. */
function onOddDates(found: readonly Found[]): Found[] {
  const days = new Set<number>();
  for (let at = 0; at < found.length; at += 1) if (found[at].day !== found[at - 1]?.day) days.add(found[at].day);
  const runs: number[][] = [];
  Int32Array.from(days)
    .sort()
    .forEach((day, at, all) =>
      at > 0 && day - all[at - 1] < DAYS_IN_YEAR - 60 ? runs[runs.length - 1].push(day) : runs.push([day]),
    );
  const odd = new Set(runs.filter((run) => run.length <= 2 && runs.some((other) => other.length > run.length)).flat());
  return odd.size > 0 ? found.filter(({ day }) => odd.has(day)) : [];
}

export async function applyRecipe(
  sheets: readonly Sheet[],
  recipe: Recipe,
  { zone, now, pace }: { zone: Zone; now: number; pace: Pace },
): Promise<Applied> {
  const job: Job = { recipe, whenOf: createWhenReader(), notes: noNotes(), zone, now };
  const found: Found[] = [];
  const calendars: Calendar[] = [];
  const readers = new Map<string, ReturnType<typeof rowReader>[]>();
  const total = recipe.tables.reduce((sum, { firstRow, endRow }) => sum + endRow - firstRow, 0);
  let done = 0;
  for (const [at, table] of recipe.tables.entries()) {
    if (recipe.tablesOff.includes(table.key)) continue;
    const sheet = sheets[table.sheet];
    const { columns, names } = recipe.headers[table.header];
    const blocks = sideBySide(columns);
    const titles = [[sheet.name.replace(/\.\w+$/, '')], ...sheet.rows.slice(table.titleRow, table.firstRow)];
    blocks.forEach((block, nth) => {
      calendars[nth] ??= new Calendar(recipe, job.whenOf);
      for (const cells of titles.slice(table.titleRow > 0 ? 1 : 0)) {
        const own = cells.filter((cell, column) => cell && (blocks.length === 1 || block[column] !== UNUSED));
        if (own.length <= 2) [own.join(' '), ...own].some((text) => calendars[nth].takeTitle(text));
      }
    });
    // A header that is repeated down a sheet goes on where it left off.
    const key = `${table.sheet} ${table.header}`;
    const read =
      readers.get(key) ?? blocks.map((block, nth) => rowReader(block, names, sheet, calendars[nth], job, found));
    readers.set(key, read);
    for (let row = table.firstRow; row < table.endRow; row += 1) {
      for (let nth = 0; nth < read.length; nth += 1) read[nth](at, row);
      if (found.length > MAX_ROWS) throw new UnusableFileError('tooManyRows');
      if ((done += 1) % ROWS_PER_STEP === 0) await pace(done / total);
    }
  }
  job.notes.oddDate = onOddDates(found);
  job.notes.usualTime = found.filter(({ hasTime }) => !hasTime);
  return { found, notes: job.notes };
}
