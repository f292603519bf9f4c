import * as z from 'zod';

import { type DeviceKey, deviceKey } from '@/src/db/engine/device-values';
import type { Store } from '@/src/db/store';
import { asAutomatic } from '@/src/db/sync/stamps';
import type { Transaction } from '@/src/db/transaction';
import type { AddedWeight } from '@/src/domain/csv/lone-weights';
import { type Pace, ROWS_PER_STEP } from '@/src/domain/csv/pace';
import type { Plan } from '@/src/domain/csv/plan';
import { parsedJson } from '@/src/domain/parsed-json';
import { withoutJoinedWeight } from '@/src/domain/readings/join-weights';
import { idSchema, instantSchema, type Reading } from '@/src/validators/records';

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
interface UndoRecord {
  last: z.infer<typeof lastImportSchema>;
  /** Of the readings it added, in lines of one stamp each: `stamp:id id id`. Release 0.2.0 left the stamp out. */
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

export const forgetImport = (transaction: Transaction, profileId: string): void =>
  setUndoRecord(transaction, profileId, NOTHING_TO_UNDO);

type Version = Pick<Reading, 'id' | 'updatedAt'>;

function idLines(readings: readonly Version[]): string {
  const lines: string[] = [];
  for (let start = 0, end = 1; start < readings.length; end += 1) {
    const { updatedAt } = readings[start];
    if (readings[end]?.updatedAt === updatedAt && end - start < ROWS_PER_STEP) continue;
    lines.push(
      `${updatedAt}:${readings
        .slice(start, end)
        .map(({ id }) => id)
        .join(' ')}`,
    );
    start = end;
  }
  return lines.join('\n');
}

function readIdLine(line: string): { ids: string[]; stamp: number } {
  const [ids, stamp = 0] = line.split(':').reverse();
  return { ids: ids.split(' '), stamp: Number(stamp) };
}

/** Notes what the transaction has added. The readings that only got a weight must have been saved first. */
export function rememberImport(
  transaction: Transaction,
  profileId: string,
  summary: ImportSummary,
  weights: readonly AddedWeight[],
): void {
  const { pills, readings } = transaction.changed;
  setUndoRecord(transaction, profileId, {
    last: { ...summary, version: 1, pills: pills.map(({ id, updatedAt }) => ({ id, updatedAt })) },
    ids: idLines(readings.slice(readings.length - summary.imported)),
    weights: weights.length > 0 ? JSON.stringify(weights.map(({ id, weightKg }) => [id, weightKg])) : null,
  });
}

export interface Undone extends Added {
  /** Readings that were changed since, or that another device imported first. */
  kept: number;
}

/** The live readings on one line of the Undo record: those that are as the import left them, and how many are not. */
async function importedOn(
  store: Store,
  profileId: string,
  line: string,
): Promise<{ untouched: Reading[]; kept: number }> {
  const { ids, stamp } = readIdLine(line);
  const held = [...(await store.readings.find(profileId, ids)).values()];
  const importedAt = stamp || Math.min(...held.map(({ updatedAt }) => updatedAt));
  const live = held.filter(({ deleted }) => !deleted);
  const untouched = live.filter(({ updatedAt }) => updatedAt === importedAt);
  return { untouched, kept: live.length - untouched.length };
}

/** The record, told that each of these readings has had a weight joined and is now losing it, which is no change. */
function overlookingWeights(record: UndoRecord, weighed: readonly Version[]): UndoRecord {
  if (!record.ids || weighed.length === 0) return record;
  const joinedAt = new Map(weighed.map(({ id, updatedAt }) => [id, updatedAt]));
  const lines = record.ids.split('\n').map((line) => {
    const { ids, stamp } = readIdLine(line);
    if (!stamp) return line;
    return idLines(ids.map((id) => ({ id, updatedAt: joinedAt.get(id) === stamp + 1 ? stamp + 2 : stamp })));
  });
  return { ...record, ids: lines.join('\n') };
}

/** Takes out what the last import added and nobody has changed since. `earlier` becomes what Undo removes next. */
export function undoLastImport(
  store: Store,
  profileId: string,
  pace: Pace,
  earlier = NOTHING_TO_UNDO,
): Promise<Undone> {
  return store.write(async (transaction) => {
    const undone = { imported: 0, weights: 0, kept: 0 };
    const { last, ids, weights } = await undoRecordOf(store, profileId);
    if (!last) return undone;
    const stamp = asAutomatic(store.now());
    const lines = ids?.split('\n') ?? [];
    for (const [step, line] of lines.entries()) {
      const { untouched, kept } = await importedOn(store, profileId, line);
      await transaction.save({ readings: untouched.map((reading) => ({ ...reading, deleted: true })) }, stamp);
      undone.imported += untouched.length;
      undone.kept += kept;
      await pace((step + 1) / (lines.length + 1));
    }

    const added = new Map(weightsSchema.safeParse(parsedJson(weights ?? '[]')).data);
    const weighed = [...(await store.readings.find(profileId, [...added.keys()])).values()].filter(
      ({ id, weightKg, deleted }) => !deleted && weightKg === added.get(id),
    );
    const pills = store.pills.live.filter((pill) =>
      last.pills.some(({ id, updatedAt }) => id === pill.id && updatedAt === pill.updatedAt),
    );
    await transaction.save(
      { readings: weighed.map(withoutJoinedWeight), pills: pills.map((pill) => ({ ...pill, deleted: true })) },
      stamp,
    );
    setUndoRecord(transaction, profileId, overlookingWeights(earlier, weighed));
    return { ...undone, weights: weighed.length };
  });
}
