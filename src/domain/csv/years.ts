import { DAY_MS, dayOf } from '@/src/domain/time/wall-clock';

import { calendarDay, type DateOrder, STAND_IN_YEAR } from './dates';
import type { RowDate } from './row-dates';

export interface YearFinding {
  /** The year of the earliest reading; null until the user has chosen it. */
  year: number | null;
  /** The earliest reading's day and month, as a day of the stand-in year. */
  earliest: number;
  /** The last year that leaves no reading in the future. */
  latestYear: number;
}

// A place counts days as if every year had 366, so that a day and month have one before their year is known.
const PLACES_IN_YEAR = 366;
const FIRST_STAND_IN_DAY = calendarDay(STAND_IN_YEAR, 1, 1);
/** A row may be this far out of order. Any other step follows the file's direction, into the next year if need be. */
const MAX_STEP_BACK = 120;

const withinYear = (place: number): number => ((place % PLACES_IN_YEAR) + PLACES_IN_YEAR) % PLACES_IN_YEAR;
const yearAt = (place: number): number => Math.floor(place / PLACES_IN_YEAR);

function placeOf(day: number): number {
  const date = new Date(day * DAY_MS);
  const standIn = dayOf(Date.UTC(STAND_IN_YEAR, date.getUTCMonth(), date.getUTCDate()));
  return date.getUTCFullYear() * PLACES_IN_YEAR + standIn - FIRST_STAND_IN_DAY;
}

function dayAt(place: number): number {
  const date = new Date((FIRST_STAND_IN_DAY + withinYear(place)) * DAY_MS);
  return calendarDay(yearAt(place), date.getUTCMonth() + 1, date.getUTCDate());
}

function following(previous: number, place: number, direction: number): number {
  const step = withinYear(direction * (place - previous) + MAX_STEP_BACK) - MAX_STEP_BACK;
  return previous + direction * step;
}

/** 1 for a list that mostly rises, and -1 for one that mostly falls. */
export const directionOf = (values: readonly number[]): number =>
  values.reduce((sum, value, at) => sum + (at > 0 ? Math.sign(value - values[at - 1]) : 0), 0) < 0 ? -1 : 1;

/**
 * Gives each date, listed in the order of the file, its day. One without a year continues from the date or month title
 * before it. Only where nothing in the file has a year is there a finding, and `chosenYear` needed.
 */
export function settleDays(
  all: readonly RowDate[],
  order: DateOrder,
  chosenYear: number | undefined,
  today: number,
): YearFinding | null {
  for (const date of all) date.day = date.written[order];
  const dates = all.every(({ written }) => written.hasYear) ? [] : all.filter(({ day }) => day > 0);
  if (dates.length === 0) return null;

  const places = dates.map(({ day }) => placeOf(day));
  const direction = directionOf(places.map(withinYear));
  const firstWithYear = dates.findIndex(({ written, titleDay }) => written.hasYear || titleDay !== null);
  const start = Math.max(firstWithYear, 0);
  for (let at = start; at < dates.length; at += 1) {
    const { written, titleDay } = dates[at];
    const previous = titleDay === null ? places[Math.max(at - 1, start)] : placeOf(titleDay);
    if (!written.hasYear) places[at] = following(previous, places[at], direction);
  }
  for (let at = start - 1; at >= 0; at -= 1) places[at] = following(places[at + 1], places[at], -direction);

  const first = places.reduce((a, b) => Math.min(a, b));
  const last = places.reduce((a, b) => Math.max(a, b));
  const shift = firstWithYear < 0 && chosenYear ? chosenYear - yearAt(first) : 0;
  dates.forEach((date, at) => (date.day = dayAt(places[at] + shift * PLACES_IN_YEAR)));
  if (firstWithYear >= 0) return null;
  return {
    year: chosenYear ?? null,
    earliest: FIRST_STAND_IN_DAY + withinYear(first),
    latestYear: yearAt(first) + yearAt(placeOf(today + 1) - last),
  };
}
