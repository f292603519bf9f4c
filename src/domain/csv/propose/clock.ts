import { lacksHalfDay, minutesApart, tellsTimeOfDay } from '../apply/times';
import { readTag, usualMinute } from '../cells/slots';
import { looseClock, type WhenReader } from '../cells/when';
import { type Column, positionsOf, type Recipe } from '../recipe';
import type { Sample } from './samples';

export interface ClockFinding {
  likely: Recipe['clock'];
  isSure: boolean;
  /** A time without AM or PM, where the file has no time that shows a 24-hour clock. */
  example: string | null;
}

const MAX_MINUTES_FROM_USUAL = 6 * 60;
/** "07:05", "7h05" and "7 Uhr" are the ways of a 24-hour clock. */
const PADDED = /^0\d|\d ?(u?h|点|时)/i;

export function findClock(
  tables: readonly { sample: Sample; columns: readonly Column[] }[],
  isNewestFirst: boolean,
  whenOf: WhenReader,
): ClockFinding {
  let [isPadded, goesBack, contradictsColumn, contradictsTag, isUnplaced] = [false, false, false, false, false];
  let isByProgram = true;
  let example: string | null = null;
  for (const { sample, columns } of tables) {
    if (positionsOf(columns, 'meridiem').length > 0) continue;
    const [date] = positionsOf(columns, 'date', 'day');
    const [times, tags, glucose] = [
      positionsOf(columns, 'time'),
      positionsOf(columns, 'period'),
      positionsOf(columns, 'glucose'),
    ];
    let last = { day: '', minute: 0 };
    for (const cells of sample.rows) {
      const day = cells[date] ? (whenOf(cells[date]).date?.text ?? cells[date]) : last.day;
      for (const at of times.length > 0 ? times : [date]) {
        const text = cells[at] ?? '';
        if (at === date && columns[at]?.ignoresTimes) continue;
        const clock =
          at === date && !whenOf(text).date ? null : (whenOf(text).clock ?? (at === date ? null : looseClock(text)));
        if (clock?.spelling === 'fullDay') return { likely: '24', isSure: true, example: null };
        if (!clock || !lacksHalfDay(clock)) continue;
        example ??= text;
        // Programs write a time in the date's own cell, or one beside an ISO date and a tag, on a 24-hour clock.
        isPadded ||= at === date || PADDED.test(text);
        isByProgram &&= clock.spelling === 'twoDigits' && /^\d{4}-/.test(day) && tags.length > 0;
        goesBack ||=
          day === last.day && clock.minute < last.minute && at !== date && !(isNewestFirst && PADDED.test(text));
        last = { day, minute: clock.minute };
        const ofColumn = columns[columns[at]?.of ?? (glucose.length === 1 ? glucose[0] : -1)]?.slot;
        const slot = ofColumn ?? readTag(tags.map((tag) => cells[tag]).join()).slot;
        // Either clock has noon at 12:30.
        if (!tellsTimeOfDay(slot)) isUnplaced ||= slot !== 'other' && clock.minute < 12 * 60;
        else if (minutesApart(clock.minute, usualMinute(slot)) > MAX_MINUTES_FROM_USUAL)
          [contradictsColumn, contradictsTag] = [contradictsColumn || !!ofColumn, true];
      }
    }
  }
  isPadded ||= isByProgram;
  const isHalfDay = (goesBack && isUnplaced) || contradictsColumn || (contradictsTag && !isPadded);
  return { likely: isHalfDay ? '12' : '24', isSure: !isHalfDay && (isPadded || !isUnplaced), example };
}
