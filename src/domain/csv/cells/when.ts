import { DAY_MS, dayOf, minuteOfDay, MINUTES_IN_DAY } from '@/src/domain/time/wall-clock';

import { knownDate, readDate, type WrittenDate } from './dates';
import { MIDNIGHT_WORDS } from './vocabulary';
import { oneOf, remembering } from './words';

export interface Clock {
  /** 1440 for "24:00" and "midnight", which end the day. */
  minute: number;
  /** Minutes east of UTC when written beside the time. A time in 'utc' does not say what the wall clock showed. */
  offset: number | 'utc' | null;
  /** "7:05" and "07:05" would be written the same in the evening on a 12-hour clock. "19:05" and "0:05" are `fullDay`. */
  spelling: 'withHalfDay' | 'fullDay' | 'oneDigit' | 'twoDigits';
}

/** A date cell, a time cell, or one that holds both. With neither, the cell was not understood. */
export interface When {
  date: WrittenDate | null;
  clock: Clock | null;
}

const NOT_UNDERSTOOD: When = { date: null, clock: null };

const CLOCK =
  /^(\d\d?)(?:\s?[:.,h点时]\s?(\d\d)(?:[:.]\d\d)?(?:[.,]\d+)?|(\d\d))?\s*(?:([ap])\.?\s?(?:m\.?)?|h|hs|hrs|uhr|min|分)?\s*(?:(z|utc|gmt)|(?:utc|gmt)?\s?([+-])(\d\d?):?(\d\d)?|[a-z]{1,3}[sde]t)?(?: \(.*\))?$/i;
const CLOCK_AT_END = /^(.*\d.*?[\sT])(\d\d?(?:[.h]\d\d(?:\.\d\d)?(?:\s?[ap]\.?m\.?)?|\s?[ap]\.?m\.?))$/i;
// As Chinese, Japanese, Korean and Greek spreadsheets write AM and PM.
const HALF_DAY_BEFORE = /(?:(上午|早上|凌晨|午前|오전)|下午|晚上|中午|午後|오후) ?(\d\d?:[\d:]+)/;
const HALF_DAY_AFTER = /(?:(π)|μ)\.?μ\.?/;
const withAmOrPm = (text: string): string =>
  text
    .replace(HALF_DAY_BEFORE, (_, morning, time) => ` ${time} ${morning ? 'am' : 'pm'}`)
    .replace(HALF_DAY_AFTER, (_, morning) => (morning ? 'am' : 'pm'));

const isMidnight = oneOf(MIDNIGHT_WORDS);
const MAX_OFFSET_MINUTES = 14 * 60;
const MAX_CELL_LENGTH = 100;
const SPREADSHEET_DAY_OF_1970 = 25_569;

export function readClock(text: string): Clock | null {
  const match = CLOCK.exec(text);
  if (!match) return isMidnight(text) ? readClock('24:00') : null;
  const [, hours, minutes, compactMinutes, halfDay, utc, sign, offsetHours, offsetMinutes] = match;
  const minute = +(minutes ?? compactMinutes ?? 0);
  let hour = +hours;
  // A bare "8" could be morning or evening.
  if (hour * 60 + minute > MINUTES_IN_DAY || minute > 59 || !(minutes || compactMinutes || halfDay)) return null;
  if (halfDay) {
    const isAfternoon = halfDay.toLowerCase() === 'p';
    if (isAfternoon ? hour === 0 : hour > 12) return null;
    hour = (hour % 12) + (isAfternoon ? 12 : 0);
  }
  const east = sign ? +offsetHours * 60 + +(offsetMinutes ?? 0) : null;
  if (east !== null && east > MAX_OFFSET_MINUTES) return null;
  const offset = utc ? 'utc' : east !== null && sign === '-' ? 0 - east : east;
  const isFullDay = hour === 0 || hour > 12 || offset !== null;
  // "8h05" and "8.05 Uhr" are as usual on a 24-hour clock as "08:05".
  const isOneDigit = hours.length === 1 && !/\d\s*u?h/i.test(text);
  const spelling = halfDay ? 'withHalfDay' : isFullDay ? 'fullDay' : isOneDigit ? 'oneDigit' : 'twoDigits';
  return { minute: hour * 60 + minute, offset, spelling };
}

/** A spreadsheet's day count or share of a day, or a Unix time. Undefined when the text is none of them. */
function readCount(text: string): When | undefined {
  const at = (time: number, offset: Clock['offset']): Clock => ({
    minute: minuteOfDay(time),
    offset,
    spelling: 'fullDay',
  });
  if (/^1\d{9}(\d{3})?$/.test(text)) {
    const instant = text.length === 10 ? +text * 1000 : +text;
    return { date: knownDate(text, dayOf(instant)), clock: at(instant, 'utc') };
  }
  const match = /^(0|[3-5]\d{4})([.,]\d+)?$/.exec(text);
  if (!match) return undefined;
  const [, days, fraction] = match;
  // A count is rounded when saved, so 08:05 can come back as 08:04:59.9.
  const time = Math.round(Number(text.replace(',', '.')) * 86_400) * 1000;
  if (days !== '0') {
    return { date: knownDate(text, dayOf(time) - SPREADSHEET_DAY_OF_1970), clock: fraction ? at(time, null) : null };
  }
  // "0.25" is both six in the morning and twenty-five past midnight.
  return fraction?.length === 3 || time >= DAY_MS ? NOT_UNDERSTOOD : { date: null, clock: at(time, null) };
}

const WHOLE_HOUR = /^(?:kl\.? ?)?(\d\d?) ?(?:uhr|h|hs|o'clock|点|时)?$/i;

/** In a column of times, "21" is an hour, and "7,3" is the 7.30 of which a spreadsheet dropped the zero. */
export function looseClock(cell: string): Clock | null {
  const hour = WHOLE_HOUR.exec(cell)?.[1];
  return readClock(hour ? `${hour}:00` : cell.replace(/^\d\d?[.,]\d$/, '$&0'));
}

export type WhenReader = (cell: string) => When;

/** Each reader remembers the spellings that it has met, so one is made for each file. */
export function createWhenReader(): WhenReader {
  const clockOf = remembering((text) => readClock(text.trim()));
  const dateOf = remembering((text) => readDate(text.trim()));

  function both(dateText: string, clockText: string): When {
    const date = dateOf(dateText);
    const clock = clockOf(clockText);
    // A spreadsheet writes a bare time as one on its day zero.
    return clock && (date || /1899|190[04]/.test(dateText)) ? { date, clock } : NOT_UNDERSTOOD;
  }

  const readShort = remembering((cell): When => {
    if (cell.length > MAX_CELL_LENGTH) return NOT_UNDERSTOOD;
    const text = cell.trim().replace(/^'/, '');
    const hasColon = text.includes(':');
    const counted = hasColon ? undefined : readCount(text);
    if (counted) return counted;
    // "08.05.26" is a date more often than it is a time with seconds, and "08.05" a time more often than a date.
    const date = hasColon ? null : readDate(text);
    const clock = date?.hasYear ? null : readClock(text);
    if (clock) return { date: null, clock };
    if (date) return { date, clock: null };
    const parts = CLOCK_AT_END.exec(text) ?? /^(\d{8})T?(\d{4})(?:\d\d)?$/.exec(text);
    return parts ? both(parts[1], parts[2]) : NOT_UNDERSTOOD;
  });

  // Whole timestamps never repeat, but their dates do, and so do their times once the seconds are dropped.
  function read(text: string): When {
    const colon = text.indexOf(':');
    if (colon < 1 || text.length > MAX_CELL_LENGTH) return readShort(text);
    const withoutSeconds = text[colon + 3] === ':' ? text.slice(0, colon + 3) + text.slice(colon + 6) : text;
    const before = text.charCodeAt(colon - 2);
    const start = before >= 48 && before <= 57 ? colon - 2 : colon - 1;
    const dateText = text.slice(0, start);
    return dateText.trim() === '' ? readShort(withoutSeconds) : both(dateText, withoutSeconds.slice(start));
  }

  return (text) => {
    const when = read(text);
    return when === NOT_UNDERSTOOD && /[:：]/.test(text) ? read(withAmOrPm(text.replace(/：/g, ':'))) : when;
  };
}
