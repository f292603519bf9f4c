import { format } from '@/services/locale';
import { deviceZone } from '@/services/time-zone';
import { dayOf, minuteOfDay, wallTimeAt } from '@/src/domain/time/wall-clock';

function momentText(instant: number): string {
  const wallTime = wallTimeAt(instant, deviceZone);
  return `${format.date(dayOf(wallTime))}, ${format.time(minuteOfDay(wallTime))}`;
}

/** "14 Mar 2026, 08:05", on the clock where the device is now. */
export const useMomentText = (): typeof momentText => momentText;
