import type { WrittenDate } from '../cells/dates';
import { DATE_ORDERS, type DateOrder } from '../recipe';

export interface DateOrderFinding {
  /** Null when the file does not settle it. */
  order: DateOrder | null;
  /** The orders worth offering, with a date that they read differently. Null when every date speaks for itself. */
  choice: { orders: DateOrder[]; example: WrittenDate } | null;
}

/** Up to this share of a file's dates may be slips. */
const SLIP_SHARE = 0.1;

function spanOf(dates: readonly WrittenDate[], order: DateOrder): number {
  const days = dates.map((date) => date[order]).filter((day) => day > 0);
  return days.reduce((a, b) => Math.max(a, b), 0) - days.reduce((a, b) => Math.min(a, b), Infinity);
}

/** The order that only some dates allow, unless those are so few, and the rest so scattered, that they look mistyped. */
function provenOrder(dates: readonly WrittenDate[], order: 'dmy' | 'mdy'): DateOrder | null {
  const other = order === 'dmy' ? 'mdy' : 'dmy';
  const open = dates.filter((date) => date[other] > 0);
  const mayBeSlips = dates.length - open.length <= Math.max(1, dates.length * SLIP_SHARE);
  return mayBeSlips && spanOf(open, other) < spanOf(open, order) ? null : order;
}

/** One order for the whole file: the only one that reads every date, if there is one. */
export function findDateOrder(distinctDates: readonly WrittenDate[]): DateOrderFinding {
  const dates = distinctDates.filter((date) => date.dmy !== date.mdy || (date.ymd > 0 && date.ymd !== date.dmy));
  if (dates.length === 0) return { order: 'dmy', choice: null };

  const dayFirst = dates.some((date) => date.dmy > 0 && !(date.mdy > 0));
  const monthFirst = dates.some((date) => date.mdy > 0 && !(date.dmy > 0));
  const isAlike = dates.every((date) => date.dmy === date.mdy);
  const usual = dayFirst !== monthFirst ? provenOrder(distinctDates, dayFirst ? 'dmy' : 'mdy') : isAlike ? 'dmy' : null;
  // Nearly any 14/03/26 could be 26 March 2014. That is taken seriously when it brings the dates closer together.
  const mayBeYearFirst = dates.every((date) => date.ymd > 0);
  const isYearFirstCloser = mayBeYearFirst && spanOf(dates, 'ymd') < spanOf(dates, usual ?? 'dmy');

  const orders = DATE_ORDERS.filter((order) => order !== 'ymd' || mayBeYearFirst);
  const example = dates.find((date) => date.dmy > 0 && date.mdy > 0 && date.dmy !== date.mdy) ?? dates[0];
  return { order: isYearFirstCloser ? null : usual, choice: { orders, example } };
}
