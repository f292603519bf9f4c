import { dayOf, deviceZone, minuteOfDay, wallTimeAt } from '@/src/domain/wall-clock';
import type { Formatter } from '@/src/i18n/formatter';

/** "14 Mar 2026, 08:05", on the clock where the device is now. */
export function momentText(instant: number, format: Formatter): string {
  const wallTime = wallTimeAt(instant, deviceZone);
  return `${format.date(dayOf(wallTime))}, ${format.time(minuteOfDay(wallTime))}`;
}
