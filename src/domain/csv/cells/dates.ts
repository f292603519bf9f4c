import { DAY_MS } from '@/src/domain/time/wall-clock';

import type { DateOrder } from '../recipe';
import { MONTH_NAMES } from './vocabulary';
import { phrasesOf, squash } from './words';

/** The day that a date stands for in each order; NaN where it has none. "2026-03-14" is the same day in all. */
export interface WrittenDate extends Record<DateOrder, number> {
  text: string;
  /** Without one, the days are those of `STAND_IN_YEAR`. */
  hasYear: boolean;
}

/** A leap year, so that it holds every day and month. */
export const STAND_IN_YEAR = 2000;

const MONTHS = MONTH_NAMES.map(phrasesOf);
const MONTH_LENGTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const THREE_NUMBERS = /^(\d{1,4})[-/.] ?(\d\d?)[-/.] ?(\d{1,4})[ T,.]*$/;
// With room for a weekday on either side.
const TWO_NUMBERS = /^(?:[^\d\s]+ )?(\d\d?)([-/.月월]) ?(\d\d?)[ ,.日일]*(?:\(\D+\)|[^\d\s]{2,3})?$/;
const WORDS = /[A-Za-z\u00c0-\u024f\u0370-\u04ff]{3,}/g;
const EXPONENT = /\de[+-]\d/i;
const MAX_DATE_LENGTH = 60;

/** NaN for a day that the calendar lacks. */
export function calendarDay(year: number, month: number, day: number): number {
  const isReal = day >= 1 && day <= MONTH_LENGTHS[month - 1] && (month !== 2 || day < 29 || year % 4 === 0);
  // A meter whose clock was never set reports the first days of 1970, which the logbook cannot hold.
  return isReal && year > 1970 ? Date.UTC(year, month - 1, day) / DAY_MS : NaN;
}

export const yearFrom = (text: string): number => (text.length === 2 ? +text + (+text < 70 ? 2000 : 1900) : +text);

export const knownDate = (text: string, day: number, hasYear = true): WrittenDate | null =>
  Number.isNaN(day) ? null : { text, hasYear, dmy: day, mdy: day, ymd: day };

function monthNamed(written: string): number {
  const word = squash(written);
  const tests = [
    (name: string) => name === word,
    (name: string) => name.startsWith(word),
    // An ending, as in "марта" or "maaliskuuta".
    (name: string) => name.length > 3 && word.length <= name.length + 2 && word.startsWith(name.replace(/[ьи]$/, '')),
  ];
  return tests.map((test) => MONTHS.findIndex((names) => names.some(test)) + 1).find((month) => month > 0) ?? 0;
}

/** 1 to 12, or undefined. The last one named, because the Spanish and French Tuesday is also "mar". */
export const monthIn = (text: string): number | undefined =>
  (text.match(WORDS) ?? []).map(monthNamed).filter(Boolean).pop();

function fromThreeNumbers(text: string, first: string, second: string, third: string): WrittenDate | null {
  if (first.length === 4) return knownDate(text, calendarDay(+first, +second, +third));
  const dmy = calendarDay(yearFrom(third), +second, +first);
  const mdy = calendarDay(yearFrom(third), +first, +second);
  const ymd = first.length === 2 ? calendarDay(yearFrom(first), +second, +third) : NaN;
  return dmy > 0 || mdy > 0 || ymd > 0 ? { text, hasYear: true, dmy, mdy, ymd } : null;
}

function fromTwoNumbers(text: string): WrittenDate | null {
  const [, first, separator, second] = TWO_NUMBERS.exec(text) ?? [];
  const dmy = calendarDay(STAND_IN_YEAR, +second, +first);
  const mdy = calendarDay(STAND_IN_YEAR, +first, +second);
  if (/[月월]/.test(separator)) return knownDate(text, mdy, false);
  return dmy > 0 || mdy > 0 ? { text, hasYear: false, dmy, mdy, ymd: NaN } : null;
}

// Before a time, these mean morning or afternoon; dropping one as if it were a weekday would shift the reading.
const HALF_DAY_WORDS = /\b[ap]\.?m\b|\d[ap]m|[午오晚夜]/i;

/** Null when the text is no date in any order. Weekdays and words such as "at" are passed over. */
export function readDate(text: string): WrittenDate | null {
  const plain = THREE_NUMBERS.exec(text) ?? /^(\d{4})(\d\d)(\d\d)[ T]*$/.exec(text);
  if (plain) return fromThreeNumbers(text, plain[1], plain[2], plain[3]);
  const numbers =
    text.length > MAX_DATE_LENGTH || HALF_DAY_WORDS.test(text) || EXPONENT.test(text) ? null : text.match(/\d+/g);
  if (!numbers || numbers.length > 3 || numbers.some((digits) => digits.length > 4)) return null;

  const [first, second, third] = numbers;
  const month = monthIn(text);
  if (numbers.length === 3) return month ? null : fromThreeNumbers(text, first, second, third);
  if (numbers.length === 1) {
    const isBare = month && (text.match(WORDS) ?? []).length <= 2;
    return isBare ? knownDate(text, calendarDay(STAND_IN_YEAR, month, +first), false) : null;
  }
  const [year, day] = first.length === 4 ? [first, second] : [second, first];
  return (month && knownDate(text, calendarDay(yearFrom(year), month, +day))) || fromTwoNumbers(text);
}

export interface MonthTitle {
  month: number;
  year: number | null;
}

const MAX_TITLE_WORDS = 4;

/** "March", "Readings for März 2026" or "03/2026". */
export function readMonthTitle(cell: string): MonthTitle | null {
  const text = cell.trim();
  if (text.length > MAX_DATE_LENGTH) return null;
  const numbers = text.match(/\d+/g) ?? [];
  const years = numbers.filter((digits) => /^(19|20)\d\d$/.test(digits));
  const year = years.length === 1 ? +years[0] : null;
  const words = text.match(WORDS) ?? [];
  if (words.length === 0) {
    const month = Number(numbers.find((digits) => digits.length <= 2));
    const isTitle = year ? numbers.length === 2 : /^\d+ ?[月월]份?$/.test(text);
    return isTitle && month >= 1 && month <= 12 ? { month, year } : null;
  }
  const isTitle = numbers.length === years.length && words.length <= (year ? MAX_TITLE_WORDS : 1);
  const month = isTitle ? monthIn(text) : undefined;
  return month ? { month, year } : null;
}
