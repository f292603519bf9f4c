// The role of each column that holds no amounts: dates, times, tags and text.
import { isYes, isYesOrNo, readAmounts, readNumber } from '../cells/amounts';
import { readDate, readMonthTitle } from '../cells/dates';
import { medicineIn, mentionsInsulin, mentionsMedicine, readKind } from '../cells/names';
import { LONE_LETTER, mealOf, readTag } from '../cells/slots';
import { splitUnit, weightSystemIn } from '../cells/units';
import { looseClock, type WhenReader } from '../cells/when';
import { type Column, positionsOf, type Role } from '../recipe';
import { type Sample, type SampledColumn, shareOf } from './samples';

export type ColumnDoubt =
  'unknown' | 'repeated' | 'doseOrReading' | 'side' | 'night' | 'morning' | 'belongs' | 'time' | 'kinds';
export type Guess = Column & { doubt?: ColumnDoubt };

const MOST = 0.6;
const NUMBER = /^\d+([.,]\d+)?$/;
const isUpTo =
  (limit: number) =>
  (cell: string): boolean =>
    /^\d\d?\.?$/.test(cell) && parseInt(cell, 10) >= 1 && parseInt(cell, 10) <= limit;

function whenRole({ name, cells }: SampledColumn, whenOf: WhenReader): Guess | undefined {
  const mostly = (test: (cell: string) => unknown): boolean => shareOf(cells, test) >= MOST;
  const { role, quantity } = name;
  const isDayName = role === 'date' || role === 'day';
  if (role === 'note' || role === 'pills') return undefined;
  if (role === 'year' || role === 'minute') return { role };
  if (role === 'month' && !mostly((cell) => whenOf(cell).date?.hasYear)) return { role };
  if (!role && !quantity && mostly((cell) => !/\d/.test(cell) && readMonthTitle(cell))) return { role: 'month' };
  // "Tag" is also the German for a day.
  if (
    (isDayName || role === 'period') &&
    mostly((cell) => isUpTo(31)(cell.replace(/^\D+ |[^\d.]+$/g, '')) && !whenOf(cell).date && !readTag(cell).isKnown)
  )
    return { role: 'day' };
  if ((role === 'time' || role === 'testNumber') && cells.includes('1') && cells.every(isUpTo(8)))
    return { role: 'testNumber' };
  if (
    isDayName
      ? shareOf(cells, (cell) => whenOf(cell).date ?? readDate(cell)) >= 0.2
      : mostly((cell) => whenOf(cell).date && !(NUMBER.test(cell) && role !== 'time'))
  )
    return role === 'time' && mostly((cell) => !whenOf(cell).date?.hasYear)
      ? { role: 'time' }
      : quantity && quantity !== 'other' && role !== 'time' && !isDayName
        ? undefined
        : { role: 'date' };
  if (role === 'time')
    return mostly((cell) => readTag(cell).isKnown && !whenOf(cell).clock) ? { role: 'period' } : { role: 'time' };
  if (quantity === 'other' || !mostly((cell) => whenOf(cell).clock ?? (NUMBER.test(cell) && looseClock(cell))))
    return undefined;
  if (mostly((cell) => !NUMBER.test(cell))) return { role: 'time' };
  return !quantity && !role && mostly((cell) => /^\d\d?[.,][0-5]\d$/.test(cell))
    ? { role: 'time', doubt: 'time' }
    : undefined;
}

function tagRole({ name, cells }: SampledColumn): Guess | undefined {
  const distinct = [...new Set(cells)];
  const letters = [...new Set(distinct.flatMap((cell) => cell.toLowerCase().match(LONE_LETTER) ?? []))];
  // One initial proves nothing: B is also "before", L "left" and D "desayuno".
  if (letters.length >= (name.role === 'period' ? 2 : 3) && letters.every((letter) => 'blds'.includes(letter)))
    return { role: 'period', wording: 'initials' };
  if (shareOf(cells, (cell) => readTag(cell).isKnown) <= (name.role === 'period' || name.role === 'kind' ? 0 : MOST))
    return undefined;
  const namesOtherMeals = distinct.some(
    (cell) =>
      !/comida/i.test(cell) &&
      /^(before_|after_)?(breakfast|dinner)/.test(mealOf(readTag(cell.replace(/ayunas?/i, '')).slot) ?? ''),
  );
  return {
    role: 'period',
    wording: distinct.some((cell) => /comida/i.test(cell)) && !namesOtherMeals ? 'anyMeal' : undefined,
  };
}

function textRole(column: SampledColumn, hasTime: boolean): Guess | undefined {
  const { written, name, cells } = column;
  const { role, slot } = name;
  const isTicks = cells.every(isYesOrNo) && (cells.some((cell) => !NUMBER.test(cell)) || !!slot || name.isControlTest);
  if (role === 'note' || role === 'person' || role === 'medicine' || role === 'weightUnit' || role === 'a1cUnit')
    return { role };
  if (role === 'meridiem') return { role: hasTime ? role : 'period' };
  if (isTicks && (mentionsMedicine(written) || mentionsInsulin(written)) && name.quantity === 'dose')
    return { role: 'pills', medicine: medicineIn(written) };
  if (role === 'pills')
    return { role: written !== role && shareOf(cells, (cell) => NUMBER.test(cell)) >= MOST ? 'labelledNote' : role };
  if (isTicks) return (slot || name.isControlTest) && cells.some(isYes) ? { role: 'flag', slot } : { role: 'unused' };
  if (
    shareOf(
      cells,
      (cell) =>
        readAmounts(cell).some(({ value }) => value >= 0) || (readNumber(cell).value >= 0 && !readTag(cell).isKnown),
    ) >= MOST
  )
    return undefined;
  if (cells.every((cell) => !/\d/.test(cell) && weightSystemIn(cell))) return { role: 'weightUnit' };
  if (
    role === 'unit' ||
    shareOf(cells, (cell) => !/^\d/.test(cell) && cell.length < 30 && splitUnit(cell).unit) >= MOST
  )
    return { role: 'unit' };
  const isKind = (cell: string): boolean =>
    !/^\d/.test(cell) && ['glucose', 'dose', 'weight', 'a1c'].includes(readKind(cell));
  if (
    role === 'kind'
      ? cells.some((cell) => isKind(cell) || readKind(cell) === 'other')
      : !name.quantity && shareOf(cells, isKind) >= 0.3
  )
    return { role: 'kind' };
  return name.quantity === 'glucose' || name.quantity === 'other' ? undefined : tagRole(column);
}

/** Keeps the best-named column of a role, with those that repeat its name. */
function keepBest(
  guesses: (Guess | undefined)[],
  { columns }: Sample,
  role: Role,
  rankOf: (at: number) => number,
): number[] {
  const all = guesses.flatMap((guess, at) => (guess?.role === role ? at : []));
  const [best] = [...all].sort((a, b) => rankOf(a) - rankOf(b));
  const losers = all.filter(
    (at) => at !== best && (columns[at].written !== columns[best].written || !columns[at].written),
  );
  for (const at of losers) guesses[at] = { role: 'unused' };
  return losers;
}

/** Undefined for the columns that are left: those that may hold amounts. */
export function guessRoles(sample: Sample, whenOf: WhenReader): (Guess | undefined)[] {
  const { columns, opening } = sample;
  const guesses = columns.map((column) => (column.cells.length > 0 ? whenRole(column, whenOf) : undefined));
  const has = (role: Role): boolean => guesses.some((guess) => guess?.role === role);
  const isStamp = (at: number): boolean => shareOf(columns[at].cells, (cell) => whenOf(cell).clock) >= MOST;
  // A count, such as a Unix time, does not say what the wall clock showed.
  const losers = keepBest(
    guesses,
    sample,
    'date',
    (at) =>
      columns[at].name.rank +
      (NUMBER.test(columns[at].cells[0]) ? 1000 : 0) +
      (columns[at].name.role === 'date' ? 0 : 500),
  );
  const dates = guesses.flatMap((guess, at) => (guess?.role === 'date' ? at : []));
  const stamp = losers.find(isStamp);
  if (stamp !== undefined && !isStamp(dates[0]) && !has('time')) guesses[stamp] = { role: 'time' };
  const isDatePart = (guess?: Guess): boolean =>
    guess?.role === 'day' || guess?.role === 'month' || guess?.role === 'year';
  const hasDate = has('date');
  const hasTime = has('time');
  const settled = columns.map((column, at): Guess | undefined => {
    if (hasDate && isDatePart(guesses[at])) return { role: 'unused' };
    if (column.cells.length > 0) return guesses[at] ?? textRole(column, hasTime);
    // An empty column keeps the role of its name, for the day that it is filled.
    const { role } = column.name;
    return role === 'time' || role === 'note' || role === 'pills' || role === 'unit' || role === 'weightUnit'
      ? { role }
      : undefined;
  });

  const roles = settled.map((guess) => guess ?? { role: 'unused' as const });
  const hasRowsInDay = positionsOf(roles, 'time', 'period', 'kind', 'person', 'testNumber', 'flag').length > 0;
  for (const at of positionsOf(roles, 'date', 'day')) {
    const isOnceADay =
      shareOf(opening, (cells) => !cells[at]) >= 0.15 &&
      !opening.some((cells, row) => cells[at] && cells[at] === opening[row - 1]?.[at] && at === dates[0]);
    roles[at].carriesDown =
      isOnceADay &&
      (hasRowsInDay || settled.filter((guess, other) => !guess && columns[other].cells.length > 0).length < 2);
  }
  for (const at of dates) {
    const clocks = columns[at].cells.flatMap((cell) => whenOf(cell).clock ?? []);
    if (shareOf(clocks, ({ minute, offset }) => minute === 0 && offset === null) === 1) roles[at].ignoresTimes = true;
  }
  // Beside a type of row, "Name" is that of the medicine.
  if (positionsOf(roles, 'kind').length > 0)
    for (const at of positionsOf(roles, 'person'))
      if (/^name$/i.test(columns[at].written) && columns[at].cells.length < sample.rows.length)
        roles[at].role = 'medicine';
  return settled;
}
