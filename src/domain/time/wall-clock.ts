// A wall time is what a clock on the wall showed, counted in milliseconds as if that clock were in UTC.
// A day is a wall time in whole days. Both are plain numbers, so per-reading work is arithmetic.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_IN_DAY = 1440;

/** Minutes east of UTC in force at an instant. */
export type Zone = (instant: number) => number;

/** The zone of this JavaScript runtime. The app uses `deviceZone`, which also follows a phone that travels. */
export const runtimeZone: Zone = (instant) => 0 - Math.round(new Date(instant).getTimezoneOffset());

export interface Moment {
  takenAt: number;
  utcOffsetMinutes: number;
}

export interface DayRange {
  firstDay: number;
  lastDay: number;
}

export const wallTimeOf = (moment: Moment): number => moment.takenAt + moment.utcOffsetMinutes * MINUTE_MS;
export const wallTimeAt = (instant: number, zone: Zone): number => instant + zone(instant) * MINUTE_MS;
export const dayOf = (wallTime: number): number => Math.floor(wallTime / DAY_MS);
export const dayOfMoment = (moment: Moment): number => dayOf(wallTimeOf(moment));
export const minuteOfDay = (wallTime: number): number => Math.floor((wallTime - dayOf(wallTime) * DAY_MS) / MINUTE_MS);
export const wallTimeFrom = (day: number, minute: number): number => day * DAY_MS + minute * MINUTE_MS;

/** 0 is Sunday. */
export const weekdayOf = (day: number): number => (((day + 4) % 7) + 7) % 7;

/** Months since January of year 0. */
export function monthOf(day: number): number {
  const date = new Date(day * DAY_MS);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

export const firstDayOfMonth = (month: number): number => dayOf(Date.UTC(Math.floor(month / 12), month % 12, 1));

export const momentAt = (instant: number, zone: Zone): Moment => ({
  takenAt: instant,
  utcOffsetMinutes: zone(instant),
});

/** Keeps the wall time as given. A time that occurs twice is the first; a skipped one keeps the earlier offset. */
export function momentAtWallTime(wallTime: number, zone: Zone): Moment {
  const before = zone(wallTime - DAY_MS);
  const after = zone(wallTime + DAY_MS);
  const isPastChange =
    before !== after && zone(wallTime - before * MINUTE_MS) !== before && zone(wallTime - after * MINUTE_MS) === after;
  const utcOffsetMinutes = isPastChange ? after : before;
  return { takenAt: wallTime - utcOffsetMinutes * MINUTE_MS, utcOffsetMinutes };
}

/** Room for a meter whose clock runs a little fast. */
const FUTURE_ALLOWANCE_MS = 5 * MINUTE_MS;
export const isInFuture = (instant: number, now: number): boolean => instant > now + FUTURE_ALLOWANCE_MS;

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : String(value));

/** YYYY-MM-DD. */
export const dayToText = (day: number): string => new Date(day * DAY_MS).toISOString().slice(0, 10);
export const dayFromText = (text: string): number => dayOf(Date.parse(`${text}T00:00:00Z`));

/** HH:mm. */
export const minuteToText = (minute: number): string =>
  `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;
export const minuteFromText = (text: string): number => Number(text.slice(0, 2)) * 60 + Number(text.slice(3, 5));
