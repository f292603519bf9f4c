import { addToGroup } from '@/src/domain/groups';
import { dayOfMoment } from '@/src/domain/time/wall-clock';
import type { Reading } from '@/src/validators/records';

/** More than anyone pricks a finger in a day, and six hours of the slowest sensor. */
export const MIN_SENSOR_READINGS = 24;

export const isTyped = ({ source }: { source: string }): boolean => source === 'manual' || source === 'watch';

/** Imported with nothing but a value. Whatever a person typed or added to stays in sight. */
const isBare = (reading: Reading): boolean =>
  reading.period === 'other' &&
  !isTyped(reading) &&
  reading.note === '' &&
  reading.weightKg === null &&
  reading.pillIds.length === 0;

export interface SplitReadings {
  /** Each day's run of a sensor's readings. */
  sensorDays: Reading[][];
  singles: readonly Reading[];
}

/** Both parts keep the order given. */
export function splitSensorDays(readings: readonly Reading[]): SplitReadings {
  const bareByDay = new Map<number, Reading[]>();
  for (const reading of readings) if (isBare(reading)) addToGroup(bareByDay, dayOfMoment(reading), reading);
  for (const [day, bare] of bareByDay) if (bare.length < MIN_SENSOR_READINGS) bareByDay.delete(day);
  if (bareByDay.size === 0) return { sensorDays: [], singles: readings };
  return {
    sensorDays: [...bareByDay.values()],
    singles: readings.filter((reading) => !isBare(reading) || !bareByDay.has(dayOfMoment(reading))),
  };
}
