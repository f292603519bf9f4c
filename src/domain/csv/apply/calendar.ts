// The day of each row.
import { DAY_MS } from '@/src/domain/time/wall-clock';

import { calendarDay, monthIn, readDate, readMonthTitle, yearFrom } from '../cells/dates';
import type { WhenReader } from '../cells/when';
import type { Recipe } from '../recipe';

/** A row may be this many days out of order. Any other step follows the file's direction, into the next year if need be. */
const MAX_STEP_BACK = 120;

/** Follows the dates and month titles down a file, since a date may lack its year and a day number its month. */
export class Calendar {
  private last = NaN;
  private month = NaN;
  private year = NaN;

  constructor(
    private readonly recipe: Recipe,
    private readonly whenOf: WhenReader,
  ) {}

  /** False when the text is no month title. */
  takeTitle(text: string): boolean {
    const title = readMonthTitle(text);
    if (!title) return false;
    this.month = title.month;
    if (title.year) this.last = calendarDay(title.year, title.month, 15);
    return true;
  }

  /** NaN when the cell holds no date. */
  dayOfDate(cell: string): number {
    // "28.02" is a time anywhere but in a column of dates.
    const date = this.whenOf(cell).date ?? readDate(cell);
    const day = date ? date[this.recipe.dateOrder] : NaN;
    if (!(day > 0)) return NaN;
    if (date?.hasYear) return (this.last = day);
    const standIn = new Date(day * DAY_MS);
    return this.following(standIn.getUTCMonth() + 1, standIn.getUTCDate());
  }

  /** A blank month or year is the one above. */
  dayOfParts(day: string, month: string, year: string): number {
    if (month) this.month = monthIn(month) ?? parseInt(month, 10);
    if (year) this.year = yearFrom(year.replace(/\D/g, ''));
    const dayOfMonth = Number(/^\D*(\d\d?)\D*$/.exec(day)?.[1]);
    return this.year ? calendarDay(this.year, this.month, dayOfMonth) : this.following(this.month, dayOfMonth);
  }

  private following(month: number, dayOfMonth: number): number {
    const { last, recipe } = this;
    const direction = recipe.isNewestFirst ? -1 : 1;
    const year = new Date(last * DAY_MS).getUTCFullYear();
    const day = Number.isNaN(last)
      ? calendarDay(recipe.year, month, dayOfMonth)
      : ([year - direction, year, year + direction]
          .map((each) => calendarDay(each, month, dayOfMonth))
          .find((each) => Math.abs(direction * (each - last) + MAX_STEP_BACK - 183) <= 183) ?? NaN);
    if (day > 0) this.last = day;
    return day;
  }
}
