import { seededRandom } from '@/scripts/made-up-readings';
import { dayFromText, dayToText, minuteToText } from '@/src/domain/time/wall-clock';

import { aReading } from './records';

/** An imported reading every five minutes, in waves around `average`, oldest first. */
export function sensorReadings(lastDate: string, days: number, average: number) {
  const random = seededRandom(7);
  return Array.from({ length: days }, (_, index) => {
    const date = dayToText(dayFromText(lastDate) - days + 1 + index);
    const [shift, phase] = [(random() - 0.5) * 0.6, random() * 6];
    return Array.from({ length: 288 }, (_, step) => {
      const wave = 0.16 * Math.sin(step / 13) + 0.14 * Math.sin(step / 21 + phase);
      const glucoseMgdl = Math.round(average * (1 + shift + wave) + random() * 6);
      return aReading(`${date} ${minuteToText(step * 5)}`, { glucoseMgdl, period: 'other', source: 'csv' });
    });
  }).flat();
}
