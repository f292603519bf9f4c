import { DAY_MS } from '@/src/domain/wall-clock';

import { MONTH_NAMES } from './vocabulary';
import { phrasesOf, squash } from './words';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a date stands for in each order; NaN where it has none. "2026-03-14" is the same day in all. */
export type WrittenDate = Record<DateOrder, number> & { text: string };

const MONTH_STARTS = MONTH_NAMES.map(phrasesOf);
const MONTH_LENGTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const ISO_DATE = /^\d{4}-\d\d-\d\d$/;
const THREE_NUMBERS = /^(\d{1,4})[-/.] ?(\d\d?)[-/.] ?(\d{1,4})[ T,.]*$/;

function dayFrom(yearText: string, month: number, day: number): number {
  const written = +yearText;
  const year = yearText.length === 2 ? written + (written < 70 ? 2000 : 1900) : written;
  const isReal = day >= 1 && day <= MONTH_LENGTHS[month - 1] && (month !== 2 || day < 29 || year % 4 === 0);
  // A meter whose clock was never set reports the first days of 1970, which the logbook cannot hold.
  return isReal && year > 1970 ? Date.UTC(year, month - 1, day) / DAY_MS : NaN;
}

export const knownDate = (text: string, day: number): WrittenDate | null =>
  Number.isNaN(day) ? null : { text, dmy: day, mdy: day, ymd: day };

/** The commonest spelling, for a fraction of what `readDate` costs. Null for any other. */
export const readIsoDate = (text: string): WrittenDate | null =>
  ISO_DATE.test(text) ? knownDate(text, dayFrom(text.slice(0, 4), +text.slice(5, 7), +text.slice(8))) : null;

function fromNumbers(text: string, first: string, second: string, third: string): WrittenDate | null {
  if (first.length === 4) return knownDate(text, dayFrom(first, +second, +third));
  const dmy = dayFrom(third, +second, +first);
  const mdy = dayFrom(third, +first, +second);
  const ymd = first.length === 2 ? dayFrom(first, +second, +third) : NaN;
  return dmy > 0 || mdy > 0 || ymd > 0 ? { text, dmy, mdy, ymd } : null;
}

// Before a time, these mean morning or afternoon; dropping one as if it were a weekday would shift the reading.
const HALF_DAY_WORDS = /\b[ap]\.?m\b|[午오]/i;

/** Null when the text is no date in any order. Weekdays and words such as "at" are passed over. */
export function readDate(text: string): WrittenDate | null {
  const plain = THREE_NUMBERS.exec(text) ?? /^(\d{4})(\d\d)(\d\d)[ T]*$/.exec(text);
  if (plain) return fromNumbers(text, plain[1], plain[2], plain[3]);
  if (text.length > 60 || HALF_DAY_WORDS.test(text)) return null;

  const numbers = text.match(/\d+/g) ?? [];
  if (numbers.some((digits) => digits.length > 4)) return null;
  // The last one, because the Spanish and French Tuesday also starts with "mar".
  const month = (text.match(/[A-Za-z\u00c0-\u024f]{3,}/g) ?? [])
    .map(squash)
    .map((word) => MONTH_STARTS.findIndex((starts) => starts.some((start) => word.startsWith(start))) + 1)
    .filter((found) => found > 0)
    .pop();
  const [first = '', second, third] = numbers;
  if (numbers.length === 3 && !month) return fromNumbers(text, first, second, third);
  if (numbers.length !== 2 || !month) return null;
  return knownDate(text, first.length === 4 ? dayFrom(first, month, +second) : dayFrom(second, month, +first));
}

export interface DateOrderFinding {
  /** Null when the file does not settle it. */
  order: DateOrder | null;
  /** The orders worth offering, with a date that they read differently. Null when every date speaks for itself. */
  doubt: { orders: DateOrder[]; example: WrittenDate } | null;
}

function spanOf(dates: readonly WrittenDate[], order: DateOrder): number {
  const days = dates.map((date) => date[order]).filter((day) => day > 0);
  return days.reduce((a, b) => Math.max(a, b), 0) - days.reduce((a, b) => Math.min(a, b), Infinity);
}

/** One order for the whole file: the only one that reads every date, if there is one. */
export function findDateOrder(allDates: readonly WrittenDate[]): DateOrderFinding {
  const dates = allDates.filter((date) => date.dmy !== date.mdy || (date.ymd > 0 && date.ymd !== date.dmy));
  if (dates.length === 0) return { order: 'dmy', doubt: null };

  const dayFirst = dates.some((date) => date.dmy > 0 && !(date.mdy > 0));
  const monthFirst = dates.some((date) => date.mdy > 0 && !(date.dmy > 0));
  const isAlike = dates.every((date) => date.dmy === date.mdy);
  const usual = dayFirst !== monthFirst ? (dayFirst ? 'dmy' : 'mdy') : isAlike ? 'dmy' : null;
  // Nearly any 14/03/26 could be 26 March 2014. That is taken seriously when it brings the dates closer together.
  const mayBeYearFirst = dates.every((date) => date.ymd > 0);
  const isYearFirstCloser = mayBeYearFirst && spanOf(dates, 'ymd') < spanOf(dates, usual ?? 'dmy');

  const orders = DATE_ORDERS.filter((order) => order !== 'ymd' || mayBeYearFirst);
  const example = dates.find((date) => date.dmy > 0 && date.mdy > 0 && date.dmy !== date.mdy) ?? dates[0];
  return { order: isYearFirstCloser ? null : usual, doubt: { orders, example } };
}
