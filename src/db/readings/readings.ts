import { StoreError } from '@/src/db/engine/errors';
import type { Store } from '@/src/db/store';
import type { Reading } from '@/src/validators/records';

/**
 * Changes only the given fields, on the newest version of the reading, and gives the result.
 * A reading that has been deleted meanwhile comes back as `reading` has it, since a deletion keeps no content.
 */
export function updateReading(store: Store, reading: Reading, fields: Partial<Reading>): Promise<Reading> {
  return store.write(async (transaction) => {
    const { id, profileId } = reading;
    if (store.profiles.get(profileId)?.deleted !== false) throw new StoreError('profileGone', profileId);
    const newest = (await store.readings.find(profileId, [id])).get(id);
    await transaction.save({ readings: [{ ...(newest?.deleted === false ? newest : reading), ...fields }] });
    return transaction.changed.readings[0];
  });
}
