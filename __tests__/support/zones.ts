import { MINUTE_MS, type Zone } from '@/src/domain/time/wall-clock';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** A real zone from the platform's database, whatever zone the tests run in. */
export function zoneNamed(timeZone: string): Zone {
  const intl = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  // Offsets change only on a quarter hour.
  const known = new Map<number, number>();
  return (instant) => {
    const quarter = Math.floor(instant / QUARTER_HOUR_MS);
    if (!known.has(quarter)) {
      const [, sign, hours = 0, minutes = 0] = /GMT(?:([+-])(\d\d):(\d\d))?/.exec(intl.format(instant))!;
      known.set(quarter, (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)));
    }
    return known.get(quarter)!;
  };
}
