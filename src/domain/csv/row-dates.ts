import { isBlank } from './amounts';
import {
  calendarDay,
  knownDate,
  monthIn,
  type MonthTitle,
  readDate,
  readMonthTitle,
  STAND_IN_YEAR,
  withoutTime,
  type WrittenDate,
  yearFrom,
} from './dates';
import type { Layout } from './layout';
import type { Table } from './tables';
import type { Clock, WhenReader } from './when';
import { remembering } from './words';

/** The date of one or more rows in succession. */
export interface RowDate {
  written: WrittenDate;
  /** For the first date under a title such as "March 2026": a day in that month. */
  titleDay: number | null;
  /** Set once the file's date order and year are known. NaN when there is no such day. */
  day: number;
}

const DOTTED_TIME = /^(\d\d?)\.(\d\d)\.\d\d\s*$/;
const BARE_HOUR = /^\s*(0?[1-9]|[12]\d) ?(?:h|uhr)?\s*$/i;
const DITTO = /^\s*(-*["”″〃]+-*|'{2}|,,|ditto|same)\s*$/i;
const MIN_MINUTES_APART = 60;
/** A date is left out on purpose when that happens at least once in so many dates. */
const DATES_PER_BLANK = 5;

/** In a column of times, the Nordic "12.05.10" is one, and so is the "7" that a spreadsheet made of "7.00". */
const withMinutes = (cell: string): string => cell.replace(DOTTED_TIME, '$1:$2').replace(BARE_HOUR, '$1:00');

const isOmitted = (cell: string): boolean => isBlank(cell) || DITTO.test(cell);

/** Reads the dates and times of one table's rows, from the top down. */
export class RowDates {
  private title: MonthTitle | null = null;
  private isTitleNew = false;
  private lastCell = '';
  private lastWritten: WrittenDate | null = null;
  /** The time that stands in the date's own cell. */
  private stampClock: Clock | null = null;
  private above: RowDate | null = null;
  private minuteAbove = NaN;
  private month = '';
  private year = '';
  private pattern?: { blanks: number; repeats: number; dates: number };
  private readonly dateIn = remembering(readDate);
  private readonly clockOf = remembering((cell) => this.readWhen(withMinutes(cell)).clock);
  private readonly dateFromParts = remembering((text) => {
    const [day, month, year] = text.split('\n');
    const calendar = calendarDay(
      year ? yearFrom(year) : STAND_IN_YEAR,
      +month || (monthIn(month) ?? 0),
      parseInt(day, 10),
    );
    return knownDate(text.replace(/\n/g, ' ').trim(), /^\d\d?\D{0,2}$/.test(day) ? calendar : NaN, year !== '');
  });

  constructor(
    private readonly table: Table,
    private readonly layout: Layout,
    private readonly readWhen: WhenReader,
  ) {
    this.readTitle(table.titles);
  }

  /** Takes note of a row that names a month, and says whether it does. */
  readTitle(cells: readonly string[]): boolean {
    const title = cells.map(readMonthTitle).filter(Boolean).pop();
    if (!title) return false;
    this.title = title;
    this.isTitleNew = true;
    this.above = null;
    return true;
  }

  dateCell(cells: readonly string[]): string {
    return cells[this.layout.date < 0 ? this.layout.day : this.layout.date] ?? '';
  }

  /** The row's own date, if it has one that can be read. */
  ownDate(cells: readonly string[]): RowDate | null {
    const written = this.writtenDate(cells);
    if (!written) return null;
    if (written !== this.above?.written) {
      const { title } = this;
      const titleDay = this.isTitleNew && title?.year ? calendarDay(title.year, title.month, 15) : null;
      this.above = { written, titleDay, day: NaN };
    }
    return this.above;
  }

  /** To be called for each reading, so that the rows below can follow on from it. */
  noteReading(clock: Clock | null): void {
    this.isTitleNew = false;
    this.minuteAbove = clock ? clock.minute : NaN;
  }

  /** The date above, where the table writes each date once and this row leaves it out. */
  dateFromAbove(cells: readonly string[], clock: Clock | null): RowDate | null {
    const hasOnlyTime = this.stampClock !== null;
    if (!hasOnlyTime && !isOmitted(this.dateCell(cells))) return (this.above = null);
    const { blanks, repeats, dates } = (this.pattern ??= this.countBlanks());
    // A lone undated row without a time may be the table's averages.
    const isUsual = blanks >= repeats && blanks * DATES_PER_BLANK >= dates && (clock !== null || blanks > 1);
    const isLaterThatDay = repeats === 0 && clock !== null && clock.minute >= this.minuteAbove + MIN_MINUTES_APART;
    return isUsual || isLaterThatDay || this.isDitto(cells) ? this.above : null;
  }

  isDitto(cells: readonly string[]): boolean {
    return DITTO.test(this.dateCell(cells));
  }

  /** The time in a column, or else the one beside the date. Undefined when the cell is filled and is no time. */
  clockIn(cells: readonly string[], column: number): Clock | null | undefined {
    const { minute, meridiem, isUtc, isGrid } = this.layout;
    const cell = column < 0 ? '' : (cells[column] ?? '');
    // A spreadsheet adds midnight to a grid's dates.
    let clock = isGrid && this.stampClock?.minute === 0 ? null : this.stampClock;
    if (cell !== '') {
      const text = minute < 0 ? cell : `${cell.trim()}:${(cells[minute] ?? '').trim().padStart(2, '0')}`;
      const written = this.clockOf(meridiem < 0 ? text : withMinutes(text) + (cells[meridiem] ?? ''));
      if (written) clock = written;
      else if (!isBlank(cell)) return undefined;
    }
    return isUtc && clock?.offset === null ? { ...clock, offset: 'utc', spelling: 'fullDay' } : clock;
  }

  private writtenDate(cells: readonly string[]): WrittenDate | null {
    const { date, year, time, meridiem } = this.layout;
    if (year >= 0) this.year = cells[year]?.trim() || this.year;
    if (date < 0) return this.writtenInParts(cells);
    const cell = time < 0 && meridiem >= 0 ? this.dateCell(cells) + (cells[meridiem] ?? '') : this.dateCell(cells);
    if (cell !== this.lastCell) {
      const when = this.readWhen((this.lastCell = cell));
      // Here, "14.03" is a date.
      this.lastWritten = when.date ?? this.dateIn(cell.trim());
      this.stampClock = when.date || !this.lastWritten ? when.clock : null;
    }
    const written = this.lastWritten;
    return written && !written.hasYear && this.year ? this.dateIn(`${written.text} ${this.year}`) : written;
  }

  /** A month or year that is written once holds for the rows below. */
  private writtenInParts(cells: readonly string[]): WrittenDate | null {
    const { day, month } = this.layout;
    this.month = month < 0 ? String(this.title?.month ?? '') : cells[month]?.trim() || this.month;
    return this.dateFromParts([cells[day]?.trim() ?? '', this.month, this.year].join('\n'));
  }

  private countBlanks(): NonNullable<RowDates['pattern']> {
    const pattern = { blanks: 0, repeats: 0, dates: 0 };
    let above = '';
    for (const cells of this.table.rows) {
      if (!this.layout.glucose.some(({ index }) => /\d/.test(cells[index] ?? ''))) continue;
      const date = withoutTime(this.dateCell(cells));
      if (isOmitted(date)) pattern.blanks += 1;
      else pattern[date === above ? 'repeats' : 'dates'] += 1;
      if (!isOmitted(date)) above = date;
    }
    return pattern;
  }
}
