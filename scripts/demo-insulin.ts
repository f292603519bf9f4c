import type { Edits } from '@/src/db/transaction';
import { doseRecord } from '@/src/domain/medicines/doses';
import { newMedicine, pillOf, withChange } from '@/src/domain/medicines/pill-edit';
import { PILL_DEFAULTS } from '@/src/domain/medicines/pill-history';
import { dueItemAt } from '@/src/domain/medicines/timetable';
import { DAY_MS, dayOf, HOUR_MS, runtimeZone, wallTimeAt } from '@/src/domain/time/wall-clock';

import { madeUpId, seededRandom } from './made-up-readings';

const DAYS = 90;
const DUE_HOUR = 22;
/** Days ago, and the dose since. */
const RAISES = [
  [60, 14],
  [24, 16],
  [10, 18],
];

/** An invented evening insulin that was raised three times, and taken each day up to yesterday. */
export function demoInsulin(profileId: string, now: number): Required<Pick<Edits, 'pills' | 'pillChanges' | 'doses'>> {
  const midnight = (daysAgo: number): number => (dayOf(wallTimeAt(now, runtimeZone)) - daysAgo) * DAY_MS;
  const pill = { ...PILL_DEFAULTS, id: madeUpId(seededRandom(9)), profileId, deleted: false };
  const first = { name: 'Glargine', dose: '12 U', times: [`${DUE_HOUR}:00`], isInsulin: true };
  let medicine = newMedicine({ ...pill, ...first }, midnight(DAYS));
  for (const [daysAgo, units] of RAISES) {
    medicine = withChange(medicine, midnight(daysAgo), {
      of: 'dose',
      dose: `${units} U`,
      doseByTime: [],
      varies: false,
    });
  }
  const doses = Array.from({ length: DAYS }, (_, index) => {
    const due = midnight(index + 1) + DUE_HOUR * HOUR_MS;
    return doseRecord(dueItemAt(medicine, due), 'taken', due - (wallTimeAt(now, runtimeZone) - now));
  });
  return { pills: [pillOf(medicine)], pillChanges: medicine.changes, doses };
}
