// Finds the column that says whose reading each row is.
import { cellsOf, type Column, shareOf } from './column-contents';
import { readName } from './column-names';
import { monthIn, withoutTime } from './dates';
import type { RoleSheet } from './role-sheet';
import { WEEKDAY_NAMES } from './vocabulary';
import { phrasesOf, squash, wordsOf } from './words';

const MAX_UNNAMED_PEOPLE = 6;
const MIN_FILLED_SHARE = 0.8;
const MAX_NAME_WORDS = 3;
// Capitalised, or in a script without capitals.
const PERSON_NAME = /^[^\sa-z\u00df-\u00ff\u0430-\u045f\d][^\s\d,;:]*( [^\s,;:]+){0,2}$/;
const WEEKDAYS = phrasesOf(WEEKDAY_NAMES);

export const isCapitalised = (name: string): boolean => PERSON_NAME.test(name);

export const isCalendarWord = (cell: string): boolean =>
  monthIn(cell) !== undefined || (cell.length > 1 && WEEKDAYS.some((weekday) => weekday.startsWith(squash(cell))));

/** Whether two names share a date, or one has several. Neither holds for the weekdays of a short log. */
function cutsAcrossDates({ index }: Column, sheet: RoleSheet): boolean {
  const dateColumns = (['date', 'day', 'month'] as const).flatMap((role) => sheet.columnsOf(role));
  const nameOn = new Map<string, string>();
  const dateOf = new Map<string, string>();
  let date = '';
  return sheet.rows.some((cells) => {
    date = dateColumns.map((column) => withoutTime(cells[column.index] ?? '').trim()).join('') || date;
    const name = cells[index]?.trim();
    if (!name) return false;
    if ((nameOn.get(date) ?? name) !== name || (dateOf.get(name) ?? date) !== date) return true;
    nameOn.set(date, name);
    dateOf.set(name, date);
    return false;
  });
}

/** Where a grid without times has several rows for each date, any words that tell them apart call for a choice. */
function hasRowsPerDate(sheet: RoleSheet): boolean {
  const isTimelessGrid =
    sheet.columnsOf('glucose').length > 1 && !sheet.has('time') && !sheet.has('period') && !sheet.has('kind');
  return isTimelessGrid && sheet.columnsOf('date').some(({ cells }) => new Set(cells).size * 2 <= cells.length);
}

/** A few recurring words that are written as names are, or that stand under a name such as "Who tested". */
function looksLikePeople(column: Column, sheet: RoleSheet): boolean {
  const { cells, content, filledShare } = column;
  const names = [...new Set(cells)];
  const isFew = names.length > 1 && names.length <= MAX_UNNAMED_PEOPLE;
  if (content !== 'text' || !isFew || filledShare < MIN_FILLED_SHARE || shareOf(names, isCalendarWord) === 1)
    return false;
  if (wordsOf(column.name).some((word) => readName(word).role === 'person')) {
    return names.every((name) => wordsOf(name).length <= MAX_NAME_WORDS);
  }
  const mayBeNames = names.every(isCapitalised) || hasRowsPerDate(sheet);
  return names.length < cells.length && mayBeNames && cutsAcrossDates(column, sheet);
}

export function findPersonColumn(sheet: RoleSheet, unnamed: readonly Column[]): void {
  const tellsApart = ({ index, filledShare }: Column): boolean => {
    const { size } = new Set(cellsOf(sheet.rows, index).map((name) => name.toLowerCase()));
    // Rows without a name may be someone else's.
    return size > 1 || (size === 1 && filledShare < 1);
  };
  const named = sheet.free().filter((column) => column.hint.role === 'person' && tellsApart(column));
  const person = named[0] ?? unnamed.find((column) => looksLikePeople(column, sheet));
  if (person) sheet.give('person', person);
}
