import * as z from 'zod';

import type { Pace } from '@/src/domain/csv/pace';
import { idSchema, instantSchema } from '@/src/validators/records';

import { type DeviceKey, deviceKey } from './device-values';
import type { Store } from './store';
import type { Transaction } from './transaction';

const summarySchema = z.object({ fileName: z.string(), day: z.int(), imported: z.int(), skipped: z.int() });
export type ImportSummary = z.infer<typeof summarySchema>;

const lastImportSchema = summarySchema
  .extend({ version: z.literal(1), pills: z.array(z.object({ id: idSchema, updatedAt: instantSchema })) })
  .nullable();

/** A profile's latest import that added anything, until it is undone. */
export const lastImportKey = (profileId: string): DeviceKey<z.infer<typeof lastImportSchema>> =>
  deviceKey(`lastImport/${profileId}`, lastImportSchema, null);

/** The ids of the readings it added: a line for each step of the write, with spaces between ids. */
const idsFile = (profileId: string): string => `lastImport/${profileId}`;

export function rememberImport(
  transaction: Transaction,
  profileId: string,
  summary: ImportSummary,
  idsByStep: readonly string[],
): void {
  const pills = transaction.pills.changed.map(({ id, updatedAt }) => ({ id, updatedAt }));
  transaction.setDeviceValue(lastImportKey(profileId), { ...summary, version: 1, pills });
  transaction.setDeviceFile(idsFile(profileId), idsByStep.join('\n'));
}

/** Deletes the readings that the last import added, and its pills unless edited since. Gives the number of readings. */
export function undoLastImport(store: Store, profileId: string, pace: Pace): Promise<number> {
  return store.write(async (transaction) => {
    const last = store.device.get(lastImportKey(profileId));
    if (!last) return 0;
    const steps = (await store.readDeviceFile(idsFile(profileId)))?.split('\n') ?? [];
    for (const [step, ids] of steps.entries()) {
      const held = [...(await store.readings.find(profileId, ids.split(' '))).values()];
      await transaction.save({
        readings: held.flatMap((reading) => (reading.deleted ? [] : { ...reading, deleted: true })),
      });
      transaction.readings.prepare();
      await pace((step + 1) / (steps.length + 1));
    }
    const untouched = store.pills.live.filter((pill) =>
      last.pills.some(({ id, updatedAt }) => id === pill.id && updatedAt === pill.updatedAt),
    );
    await transaction.save({ pills: untouched.map((pill) => ({ ...pill, deleted: true })) });
    transaction.setDeviceValue(lastImportKey(profileId), null);
    transaction.setDeviceFile(idsFile(profileId), null);
    return transaction.readings.changed.length;
  });
}
