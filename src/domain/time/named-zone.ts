import { DAY_MS, dayOf, MINUTE_MS, type Zone } from './wall-clock';

/** The zone with this IANA name. Intl is slow on phones, so it is asked once per day, and exactly only where the offset changes. */
export function namedZone(timeZone: string): Zone {
  const numeric = 'numeric';
  const intl = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: numeric,
    month: numeric,
    day: numeric,
    hour: numeric,
    minute: numeric,
  });
  const atDayStart = new Map<number, number>();

  function offsetAt(instant: number): number {
    const [month, day, year, hour, minute] = (intl.format(instant).match(/\d+/g) ?? []).map(Number);
    // Some engines write midnight as 24:00.
    return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS - Math.floor(instant / MINUTE_MS);
  }

  function offsetOn(day: number): number {
    if (!atDayStart.has(day)) atDayStart.set(day, offsetAt(day * DAY_MS));
    return atDayStart.get(day) as number;
  }

  return (instant) => {
    const day = dayOf(instant);
    return offsetOn(day) === offsetOn(day + 1) ? offsetOn(day) : offsetAt(instant);
  };
}
