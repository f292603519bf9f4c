import { MINUTE_MS, momentAtWallTime, wallTimeAt, type Zone } from '@/src/domain/time/wall-clock';

/** A time that daylight saving repeats is the first; one that it skips is the moment of the jump. */
export function firingInstant(wallTime: number, zone: Zone): number {
  let at = momentAtWallTime(wallTime, zone).takenAt;
  while (wallTimeAt(at - MINUTE_MS, zone) >= wallTime) at -= MINUTE_MS;
  return at;
}

/** What the clock shows when `wallTime` fires: later than it, where daylight saving skips it. */
export const firingWallTime = (wallTime: number, zone: Zone): number => wallTimeAt(firingInstant(wallTime, zone), zone);
