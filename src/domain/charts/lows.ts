import { MINUTE_MS, wallTimeOf } from '@/src/domain/time/wall-clock';
import type { Reading } from '@/src/validators/records';

/** Low readings that are shown as one, oldest first. */
export interface LowGroup {
  readings: Reading[];
  lowest: Reading;
}

/** A little over the quarter of an hour between the readings of the slowest sensors. */
export const LONGEST_SENSOR_PAUSE_MS = 16 * MINUTE_MS;

export const depthOf = (low: Reading): number => (low.offScale === 'low' ? 0 : low.glucoseMgdl);

function grouped(lows: readonly Reading[], belongs: (low: Reading, group: Reading[]) => boolean): LowGroup[] {
  const groups: LowGroup[] = [];
  for (const low of lows) {
    const group = groups[groups.length - 1];
    if (group && belongs(low, group.readings)) {
      group.readings.push(low);
      if (depthOf(low) < depthOf(group.lowest)) group.lowest = low;
    } else groups.push({ readings: [low], lowest: low });
  }
  return groups;
}

/** Unbroken runs, as a sensor records one spell of low glucose. */
export const lowEpisodes = (lows: readonly Reading[]): LowGroup[] =>
  grouped(lows, (low, run) => wallTimeOf(low) - wallTimeOf(run[run.length - 1]) <= LONGEST_SENSOR_PAUSE_MS);

/** Groups that each last less than `spanMs`, the time that a chart cannot draw apart. */
export const lowsWithin = (lows: readonly Reading[], spanMs: number): LowGroup[] =>
  grouped(lows, (low, [first]) => wallTimeOf(low) - wallTimeOf(first) < spanMs);
