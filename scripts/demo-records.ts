import type { Edits } from '@/src/db/transaction';
import { EMPTY_ENTRY } from '@/src/domain/entries/entry';
import { PILL_DEFAULTS } from '@/src/domain/medicines/pill-history';
import { readingId } from '@/src/domain/readings/reading-id';
import { DAY_MS, dayOfMoment, momentAt, runtimeZone } from '@/src/domain/time/wall-clock';
import type { Pill } from '@/src/validators/records';

import { demoInsulin } from './demo-insulin';
import { madeUpId, madeUpProfile, madeUpReadings, seededRandom } from './made-up-readings';

/** A year of invented readings for two invented people. */
export function demoRecords(now = Date.now()): Edits {
  const sample = madeUpProfile({ name: 'Sample' }, 1);
  const relative = madeUpProfile({ name: 'Sample relative', glucoseUnit: 'mmol' }, 2);
  const pill: Pill = {
    ...PILL_DEFAULTS,
    id: madeUpId(seededRandom(3)),
    profileId: sample.id,
    name: 'Metformin',
    dose: '500 mg',
    updatedAt: now,
    deleted: false,
  };
  const insulin = demoInsulin(sample.id, now);
  return {
    ...insulin,
    profiles: [sample, relative],
    pills: [pill, ...insulin.pills],
    readings: [
      ...madeUpReadings({ profileId: sample.id, count: 365 * 5, perDay: 5, pillIds: [pill.id], now }),
      ...madeUpReadings({ profileId: relative.id, count: 365 * 2, perDay: 2, seed: 2, now }),
    ],
    entries: [8.1, 7.4].map((value, index) => {
      const moment = momentAt(now - (93 - 91 * index) * DAY_MS, runtimeZone);
      const id = readingId(dayOfMoment(moment), madeUpId(seededRandom(4 + index)));
      return { ...EMPTY_ENTRY, ...moment, id, profileId: sample.id, a1c: { value, unit: 'percent' } };
    }),
  };
}
