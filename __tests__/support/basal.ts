import { DOSE_DEFAULTS } from '@/src/domain/medicines/doses';
import { readingId } from '@/src/domain/readings/reading-id';
import { DAY_MS, dayFromText, dayOf, dayToText, HOUR_MS } from '@/src/domain/time/wall-clock';

import { anEntry, anId, aPill, aReading, PROFILE } from './records';

const owned = () => ({ id: anId(), profileId: PROFILE.id, updatedAt: 1, deleted: false });

export const aDose = (pill, wallTime: number, fields = {}) => ({
  ...DOSE_DEFAULTS,
  ...owned(),
  ...{ id: readingId(dayOf(wallTime), anId()), pillId: pill.id, name: pill.name, dose: pill.dose },
  ...{ takenWallTime: wallTime, answeredAt: wallTime },
  ...fields,
});

export const aChange = (pill, from: number, change) => ({ ...owned(), pillId: pill.id, from, change });
export const toDose = (dose: string) => ({ of: 'dose', dose, doseByTime: [], varies: false });

/** The 90 days to 31 December 2026: basal insulin rises from 10 to 34 units, and after two lows goes back to 30. */
export function risingBasal() {
  const first = dayFromText('2026-10-03');
  const at = (day: number, hour: number) => (first + day) * DAY_MS + hour * HOUR_MS;
  const basal = aPill({ name: 'Lantus', dose: '10 units', times: ['22:00'], isInsulin: true });
  const tablet = aPill({ times: ['08:00'] });
  const unitsOn = (day: number) => (day >= 69 ? 30 : Math.min(34, 10 + 2 * Math.floor(day / 5)));
  const days = Array.from({ length: 90 }, (_, day) => day);
  const on = (day: number, time: string, period, glucoseMgdl: number, note = '') =>
    aReading(`${dayToText(first + day)} ${time}`, { period, glucoseMgdl: Math.round(glucoseMgdl), note });
  const fasting = (day: number) => Math.max(118, 197 - 1.35 * day) + ((day * 7) % 15) - 7;
  return {
    profiles: [{ ...PROFILE, reference: 'MRN 4471' }],
    pills: [basal, tablet],
    pillChanges: [
      ...[basal, tablet].map((pill) => aChange(pill, at(-9, 0), { of: 'start' })),
      ...days
        .filter((day) => day > 0 && unitsOn(day) !== unitsOn(day - 1))
        .map((day) => aChange(basal, at(day, 12), toDose(`${unitsOn(day)} units`))),
      aChange(tablet, at(78, 12), toDose('1000 mg')),
    ],
    doses: days.map((day) => aDose(basal, at(day, 22), { dueWallTime: at(day, 22), dose: `${unitsOn(day)} units` })),
    readings: days.flatMap((day) => [
      day === 66 || day === 68
        ? on(day, '07:00', 'before_breakfast', day - 8, 'Shaky')
        : on(day, '07:00', 'before_breakfast', fasting(day)),
      ...(day % 3 === 0
        ? [on(day, '14:00', 'after_lunch', fasting(day) + 60), on(day, '21:50', 'bedtime', fasting(day) + 35)]
        : []),
    ]),
    entries: [
      anEntry('2026-09-21 09:00', { a1c: { value: 9.1, unit: 'percent' } }),
      anEntry('2026-12-21 09:00', { a1c: { value: 7.4, unit: 'percent' } }),
    ],
  };
}
