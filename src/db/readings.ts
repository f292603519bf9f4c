import type { Reading } from '@/src/validators/records';

import type { Store } from './store';

/** Changes only the given fields, on the newest version of the reading, and gives the result. */
export function updateReading(store: Store, reading: Reading, fields: Partial<Reading>): Promise<Reading> {
  return store.write(async (transaction) => {
    const newest = (await store.readings.find(reading.profileId, [reading.id])).get(reading.id) ?? reading;
    await transaction.save({ readings: [{ ...newest, ...fields }] });
    return transaction.readings.changed[0];
  });
}
