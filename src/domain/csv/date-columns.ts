// Finds the columns that say when.
import { type Column, sampleOf, shareOf } from './column-contents';
import { monthIn, readDate, readMonthTitle } from './dates';
import type { RoleSheet } from './role-sheet';
import type { WhenReader } from './when';

const MOST = 0.6;
const isMostly = (column: Column, test: (cell: string) => unknown): boolean => shareOf(column.cells, test) >= MOST;
const isUpTo = (most: number) => (cell: string) => /^\d\d?\.?$/.test(cell) && +cell >= 1 && +cell <= most;
const holdsDays = (column: Column): boolean =>
  shareOf(
    column.cells.filter((cell) => /\d/.test(cell)),
    isUpTo(31),
  ) >= MOST;
const holdsMonthNames = (column: Column): boolean => isMostly(column, (cell) => !/\d/.test(cell) && monthIn(cell));
const holdsYears = (column: Column): boolean => isMostly(column, (cell) => /^(199|20[0-4])\d$/.test(cell));
const highest = (column: Column): number => Math.max(...column.numbers);
const variety = (column: Column): number => new Set(column.cells).size;
const rankAs = (role: string, { hint }: Column): number => (hint.role === role ? hint.rank : Number.MAX_SAFE_INTEGER);

/** Day and month beside a column of years, where their names are not known. */
function findPartsBeside(year: Column, sheet: RoleSheet): void {
  const pairs = [-2, 1].map((from) => sheet.free().filter(({ index }) => [0, 1].includes(index - year.index - from)));
  const isPart = (column: Column): boolean =>
    column.hint.values === 'unknown' && (holdsDays(column) || holdsMonthNames(column));
  const [pair, rival] = pairs.filter((two) => two.length === 2 && two.every(isPart));
  if (!pair) return;
  const day =
    pair.find((each) => each.hint.role === 'day' || highest(each) > 12) ??
    (pair.some(holdsMonthNames) ? pair.find(holdsDays) : undefined);
  const isYearFirst = year.index < pair[0].index;
  if (rival || (!day && !isYearFirst)) sheet.doubt('dateParts');
  const dayColumn = day ?? pair[isYearFirst ? 1 : 0];
  sheet.give('day', dayColumn);
  sheet.give('month', ...pair.filter((each) => each !== dayColumn));
  sheet.give('year', year);
}

function findDateParts(sheet: RoleSheet, titles: readonly string[]): void {
  const named = (role: string): Column | undefined => sheet.free().find(({ hint }) => hint.role === role);
  const year = named('year') ?? sheet.free().find(holdsYears);
  const month = named('month') ?? sheet.free().find(holdsMonthNames);
  const hasMonthTitles = [...titles, ...sampleOf(sheet.rows).map((cells) => cells[0])].some(readMonthTitle);
  const days = sheet.free().filter((column) => column !== month && column !== year && holdsDays(column));
  // "Tag" is a day in German.
  const namedDays = days.filter(({ hint }) => hint.role === 'day' || hint.role === 'date' || hint.role === 'period');
  const placedDays = days.filter(
    ({ index, hint }) => hint.values === 'unknown' && (month ? Math.abs(index - month.index) === 1 : index === 0),
  );
  const [day, rival] = namedDays.length > 0 ? namedDays : placedDays;
  if (day && (month || hasMonthTitles)) {
    sheet.give('day', day);
    if (month) sheet.give('month', month);
    if (year) sheet.give('year', year);
    if (rival) sheet.doubt('dateParts');
  } else if (year) findPartsBeside(year, sheet);
}

function findDate(sheet: RoleSheet, titles: readonly string[], readWhen: WhenReader): void {
  const isUtc = (column: Column): boolean => isMostly(column, (cell) => readWhen(cell).clock?.offset === 'utc');
  const hasOffset = (column: Column): boolean =>
    isMostly(column, (cell) => typeof readWhen(cell).clock?.offset === 'number');
  const isNamed = ({ hint }: Column): boolean => hint.role === 'date' || hint.role === 'day';
  const holdsDates = (column: Column): boolean =>
    column.content === 'date' || (isNamed(column) && isMostly(column, readDate));
  const order = ({ hint }: Column): number => ['date', 'day', 'time', hint.role].indexOf(hint.role);
  const dated = sheet
    .free()
    .filter((column) => holdsDates(column) && column.hint.role !== 'note' && column.hint.role !== 'pills')
    .sort((a, b) => order(a) - order(b) || rankAs('date', a) - rankAs('date', b) || variety(b) - variety(a));
  const [best, second] = dated;
  if (best) {
    if (second && !best.hint.role && variety(second) > 1) sheet.doubt('dates');
    // Nightscout has each moment twice, and only one of them says what the wall clock showed.
    const date = (isUtc(best) && dated.find((column) => isNamed(column) && hasOffset(column))) || best;
    sheet.give('date', date);
    const year = sheet.free().find((column) => column.hint.role === 'year' || holdsYears(column));
    if (year && !isMostly(date, (cell) => readWhen(cell).date?.hasYear)) sheet.give('year', year);
    return;
  }

  findDateParts(sheet, titles);
  if (sheet.has('day')) return;
  // "14.03" is also a number, and a column called "Date" may hold nothing that can be read.
  const [first] = sheet.free();
  const named = sheet.free().find(({ hint }) => hint.role === 'date');
  const fallback = named ?? (first && isMostly(first, readDate) ? first : undefined);
  if (fallback) sheet.give('date', fallback);
  if (fallback?.content !== 'empty') sheet.doubt('dates');
}

/** The columns of times, best first. One of them, or one for each reading of a row, is used. */
function timeCandidates(sheet: RoleSheet, readWhen: WhenReader): Column[] {
  const date = sheet.columnsOf('date')[0];
  const dateHasTimes = date !== undefined && isMostly(date, (cell) => readWhen(cell).clock?.minute);
  return sheet
    .free()
    .filter((column) => {
      const { hint, content, cells } = column;
      if (hint.role !== 'time') {
        return (
          content === 'clock' &&
          !dateHasTimes &&
          hint.values !== 'somethingElse' &&
          hint.role !== 'note' &&
          hint.role !== 'pills'
        );
      }
      if (dateHasTimes) return content === 'clock';
      return content === 'empty' || cells.some((cell) => /\d\d|\d ?[ap]/i.test(cell));
    })
    .sort((a, b) => rankAs('time', a) - rankAs('time', b));
}

/** Gives the date its role, and returns the columns that hold times. */
export function findDateColumns(sheet: RoleSheet, titles: readonly string[], readWhen: WhenReader): Column[] {
  findDate(sheet, titles, readWhen);
  const times = timeCandidates(sheet, readWhen);
  const meridiem = sheet.free().find(({ hint, content }) => hint.role === 'meridiem' || content === 'meridiem');
  const dateHasClock = sheet.columnsOf('date').some((date) => isMostly(date, (cell) => readWhen(cell).clock));
  // With no times to go with, AM and PM are parts of the day.
  if (meridiem && (times.length > 0 || dateHasClock)) sheet.give('meridiem', meridiem);
  const minute = sheet.free().find(({ hint }) => hint.role === 'minute');
  const hour =
    minute &&
    sheet.free().find(({ hint, cells }) => hint.role === 'time' && cells.every((cell) => /^\d\d?$/.test(cell)));
  if (hour) {
    sheet.give('minute', minute);
    return [hour];
  }
  if (times.length > 0) return times;

  // "08.05" and "0805" pass for numbers.
  const isTime = (cell: string): boolean => /^\d\d?\.\d\d$|^\d{4}$/.test(cell) && readWhen(cell).clock !== null;
  const numbers = sheet.free().filter(({ content }) => content === 'number');
  const time = numbers.find(
    (column) => column.hint.values === 'unknown' && !column.hint.role && column.cells.every(isTime),
  );
  if (!time || numbers.length < 2 || dateHasClock) return [];
  sheet.doubt('times');
  return [time];
}
