// The time of each cell in a row.
import {
  dayOf,
  isInFuture,
  MINUTE_MS,
  minuteOfDay,
  MINUTES_IN_DAY,
  momentAtWallTime,
  wallTimeAt,
  wallTimeFrom,
  type Zone,
} from '@/src/domain/time/wall-clock';

import { isBlank } from '../cells/amounts';
import { isPeriod, isSide, periodOf, readTag, slotOfCell, usualMinute } from '../cells/slots';
import { type Clock, looseClock, readClock, type WhenReader } from '../cells/when';
import { remembering } from '../cells/words';
import { type Column, positionsOf, type Recipe, type Slot } from '../recipe';
import type { Notes, Timed } from './found';

export interface Job {
  recipe: Recipe;
  whenOf: WhenReader;
  notes: Notes;
  zone: Zone;
  now: number;
}

/** One row, as far as it has been read. */
export interface Row {
  table: number;
  row: number;
  cells: readonly string[];
  day: number;
  /** The time in the date's cell. */
  stamp: Clock | null;
  isDateFromAbove: boolean;
  isLastOfDay: boolean;
  slot: Slot | undefined;
}

const HALF_DAY = MINUTES_IN_DAY / 2;
const SMALL_HOURS_END = 7 * 60;
export const EVENING = 18 * 60;
export const DAWN = 6 * 60;
export const isMorning = (minute: number): boolean => minute >= DAWN && minute < HALF_DAY;
const NUMBERED_HOURS = [7, 12, 18, 22];

/** The time given to a day's first test, its second, and so on. */
export const numberedMinute = (nth: number): number =>
  Math.min((NUMBERED_HOURS[nth - 1] ?? 22 + (nth - NUMBERED_HOURS.length) / 6) * 60, MINUTES_IN_DAY - 1) | 0;

export function minutesApart(a: number, b: number): number {
  const distance = Math.abs(a - b) % MINUTES_IN_DAY;
  return Math.min(distance, MINUTES_IN_DAY - distance);
}

export const lacksHalfDay = ({ spelling }: Clock): boolean => spelling === 'oneDigit' || spelling === 'twoDigits';
export const tellsTimeOfDay = (slot: Slot | undefined): slot is Slot => !!slot && slot !== 'other' && !isSide(slot);

export class Times {
  private readonly rowTime: number;
  private readonly ownTime: number[];
  private readonly minutes: number;
  private readonly meridiem: number;
  private readonly testNumber: number;
  /** The glucose columns of different parts of the day that have only the row's time. */
  private readonly sharing: number[];
  private readonly today: number;
  private readonly clockOf = remembering((text) => this.job.whenOf(text).clock ?? looseClock(text));
  private last = { day: NaN, minute: 0, isPastMidnight: false };

  constructor(
    private readonly columns: readonly Column[],
    private readonly job: Job,
  ) {
    const times = positionsOf(columns, 'time');
    this.rowTime = times.find((at) => columns[at].of === undefined) ?? -1;
    this.ownTime = columns.map((_, at) => times.find((time) => columns[time].of === at) ?? -1);
    [this.minutes = -1] = positionsOf(columns, 'minute');
    [this.meridiem = -1] = positionsOf(columns, 'meridiem');
    [this.testNumber = -1] = positionsOf(columns, 'testNumber');
    const sharing = positionsOf(columns, 'glucose').filter(
      (at) => this.ownTime[at] < 0 && tellsTimeOfDay(columns[at].slot),
    );
    this.sharing = sharing.length > 1 ? sharing : [];
    this.today = dayOf(wallTimeAt(job.now, job.zone));
  }

  /** When the cell at `column` was measured, going by the column at `by`. Null, and noted, where that cannot be stored. */
  of(row: Row, column: number, by: number, inCell?: Clock): Timed | null {
    const { notes, recipe, zone, now } = this.job;
    const { slot: columnSlot, minute: named, isLate } = this.columns[by];
    const own = this.ownTime[by];
    const timeColumn = own >= 0 ? own : this.rowTime;
    const text = timeColumn < 0 ? '' : (row.cells[timeColumn] ?? '');
    let slot = slotOfCell(columnSlot, row.slot);
    let clock = inCell ?? (text ? this.clockIn(text, row.cells) : row.stamp);
    if (!clock && !isBlank(text)) {
      // "Bedtime" in place of a time.
      const said = readTag(text).slot;
      if (!said) return (notes.badDate.push({ table: row.table, row: row.row, column: timeColumn }), null);
      slot = slotOfCell(slot, said);
    }
    const isRowTime = clock !== null && !inCell && own < 0;
    if (clock && isRowTime && (named !== undefined || this.isNearerAnother(row, by, clock))) clock = null;

    const nth = this.testNumber < 0 ? NaN : parseInt(row.cells[this.testNumber], 10);
    let minute = clock
      ? this.placed(clock, slot, row)
      : (named ?? (nth > 0 && !slot ? numberedMinute(nth) : usualMinute(slot)));
    const { last } = this;
    const followsEvening =
      row.isDateFromAbove &&
      !recipe.isNewestFirst &&
      last.day === row.day &&
      (last.minute >= EVENING || last.isPastMidnight);
    const isNextMorning = isLate && isMorning(named ?? usualMinute(columnSlot));
    const isPastMidnight =
      minute < (isNextMorning ? HALF_DAY : SMALL_HOURS_END) &&
      (isLate ? !(clock && isRowTime) : followsEvening && minute < 4 * 60);
    last.day = row.day;
    last.minute = minute;
    last.isPastMidnight = isPastMidnight;

    let day = row.day + (isPastMidnight || minute >= MINUTES_IN_DAY ? 1 : 0);
    minute %= MINUTES_IN_DAY;
    let offset = clock ? clock.offset : null;
    const isUtc = offset === 'utc';
    if (offset === 'utc') {
      const instant = wallTimeFrom(day, minute);
      offset = zone(instant);
      [day, minute] = [dayOf(instant + offset * MINUTE_MS), minuteOfDay(instant + offset * MINUTE_MS)];
    }
    const hasTime = clock !== null || named !== undefined;
    const timed: Timed = {
      table: row.table,
      row: row.row,
      column,
      day,
      minute,
      utcOffsetMinutes: offset,
      period: periodOf(slot, hasTime ? minute : null, recipe.periodsByClock),
      isPeriodStated: isPeriod(slot),
      hasTime,
    };
    if (day >= this.today - 1) {
      const wallTime = wallTimeFrom(day, minute);
      const takenAt = wallTime - (offset ?? momentAtWallTime(wallTime, zone).utcOffsetMinutes) * MINUTE_MS;
      if (isInFuture(takenAt, now)) return (notes.future.push(timed), null);
    }
    if (isPastMidnight) notes.nextDay.push(timed);
    if (isUtc) notes.utcTime.push(timed);
    return timed;
  }

  private clockIn(text: string, cells: readonly string[]): Clock | null {
    if (this.minutes < 0 && this.meridiem < 0) return this.clockOf(text);
    const minutes = this.minutes < 0 ? '' : `:${(cells[this.minutes] ?? '').padStart(2, '0')}`;
    return readClock(`${text}${minutes} ${cells[this.meridiem] ?? ''}`.trim()) ?? this.job.whenOf(text).clock;
  }

  /** One time on a row with a fasting and a bedtime reading is that of only one of them. */
  private isNearerAnother({ cells }: Row, by: number, { minute }: Clock): boolean {
    if (!this.sharing.includes(by)) return false;
    const distance = (at: number): number => minutesApart(usualMinute(this.columns[at].slot), minute);
    return this.sharing.some((at) => !isBlank(cells[at] ?? '') && distance(at) < distance(by));
  }

  private placed(clock: Clock, slot: Slot | undefined, row: Row): number {
    const kind = this.job.recipe.clock;
    if (kind === '24' || !lacksHalfDay(clock)) return clock.minute;
    const early = clock.minute % HALF_DAY;
    const late = early + HALF_DAY;
    if (kind === 'pm') return late;
    if (tellsTimeOfDay(slot))
      return minutesApart(early, usualMinute(slot)) <= minutesApart(late, usualMinute(slot)) ? early : late;
    if (this.last.day !== row.day) return early < 3 * 60 ? late : early;
    if (early >= this.last.minute && !(kind === 'evening' && row.isLastOfDay)) return early;
    return late >= this.last.minute ? late : early;
  }
}
