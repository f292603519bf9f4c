import * as z from 'zod';

import type { AddedWeight } from '@/src/domain/csv/lone-weights';
import type { Pace } from '@/src/domain/csv/pace';
import type { Plan } from '@/src/domain/csv/plan';
import { withoutJoinedWeight } from '@/src/domain/join-weights';
import { idSchema, instantSchema } from '@/src/validators/records';

import { parsedJson } from './engine/damage';
import { type DeviceKey, deviceKey } from './engine/device-values';
import type { Store } from './store';
import type { Transaction } from './transaction';

const summarySchema = z.object({
  fileName: z.string(),
  day: z.int(),
  imported: z.int(),
  skipped: z.int(),
  /** Weights added to readings that were already in the logbook. */
  weights: z.int().default(0),
});
export type ImportSummary = z.infer<typeof summarySchema>;

export type Added = Pick<ImportSummary, 'imported' | 'weights'>;
export const addedBy = (plan: Plan): Added => ({ imported: plan.count, weights: plan.addedWeights.length });
export const addsAnything = ({ imported, weights }: Added): boolean => imported + weights > 0;

const lastImportSchema = summarySchema
  .extend({ version: z.literal(1), pills: z.array(z.object({ id: idSchema, updatedAt: instantSchema })) })
  .nullable();

/** A profile's latest import that added anything, until it is undone. */
export const lastImportKey = (profileId: string): DeviceKey<z.infer<typeof lastImportSchema>> =>
  deviceKey(`lastImport/${profileId}`, lastImportSchema, null);

const idsFile = (profileId: string): string => `lastImport/${profileId}`;
const weightsFile = (profileId: string): string => `lastImportWeights/${profileId}`;
const weightsSchema = z.array(z.tuple([idSchema, z.number()]));

/** All that is stored for undoing an import. */
export interface UndoRecord {
  last: z.infer<typeof lastImportSchema>;
  /** Of the readings it added: a line for each step of the write, with spaces between ids. */
  ids: string | null;
  weights: string | null;
}

const NOTHING_TO_UNDO: UndoRecord = { last: null, ids: null, weights: null };

export const undoRecordOf = async (store: Store, profileId: string): Promise<UndoRecord> => ({
  last: store.device.get(lastImportKey(profileId)),
  ids: await store.readDeviceFile(idsFile(profileId)),
  weights: await store.readDeviceFile(weightsFile(profileId)),
});

function setUndoRecord(transaction: Transaction, profileId: string, { last, ids, weights }: UndoRecord): void {
  transaction.setDeviceValue(lastImportKey(profileId), last);
  transaction.setDeviceFile(idsFile(profileId), ids);
  transaction.setDeviceFile(weightsFile(profileId), weights);
}

export function rememberImport(
  transaction: Transaction,
  profileId: string,
  summary: ImportSummary,
  idsByStep: readonly string[],
  weights: readonly AddedWeight[],
): void {
  const pills = transaction.changed.pills.map(({ id, updatedAt }) => ({ id, updatedAt }));
  setUndoRecord(transaction, profileId, {
    last: { ...summary, version: 1, pills },
    ids: idsByStep.join('\n'),
    weights: weights.length > 0 ? JSON.stringify(weights.map(({ id, weightKg }) => [id, weightKg])) : null,
  });
}

/**
 * Deletes the readings that the last import added, and its pills and weights unless edited since.
 * `earlier` becomes what Undo removes next.
 */
export function undoLastImport(store: Store, profileId: string, pace: Pace, earlier = NOTHING_TO_UNDO): Promise<Added> {
  return store.write(async (transaction) => {
    const { last, ids, weights } = await undoRecordOf(store, profileId);
    if (!last) return { imported: 0, weights: 0 };
    const steps = ids?.split('\n') ?? [];
    for (const [step, line] of steps.entries()) {
      const held = [...(await store.readings.find(profileId, line.split(' '))).values()];
      await transaction.save({
        readings: held.flatMap((reading) => (reading.deleted ? [] : { ...reading, deleted: true })),
      });
      transaction.prepare();
      await pace((step + 1) / (steps.length + 1));
    }
    const imported = transaction.changed.readings.length;

    const added = new Map(weightsSchema.safeParse(parsedJson(weights ?? '[]')).data);
    const weighed = [...(await store.readings.find(profileId, [...added.keys()])).values()].filter(
      ({ id, weightKg, deleted }) => !deleted && weightKg === added.get(id),
    );
    const untouched = store.pills.live.filter((pill) =>
      last.pills.some(({ id, updatedAt }) => id === pill.id && updatedAt === pill.updatedAt),
    );
    await transaction.save({
      readings: weighed.map(withoutJoinedWeight),
      pills: untouched.map((pill) => ({ ...pill, deleted: true })),
    });
    setUndoRecord(transaction, profileId, earlier);
    return { imported, weights: weighed.length };
  });
}
