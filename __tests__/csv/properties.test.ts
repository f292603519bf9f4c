import * as fc from 'fast-check';

import { storeImport } from '@/services/csv/importer';
import { loadStore } from '@/src/db/storage/open';
import type { Store } from '@/src/db/store';
import { isBlank, isYesOrNo } from '@/src/domain/csv/cells/amounts';
import { UnusableFileError } from '@/src/domain/csv/file/limits';
import { PERIODS } from '@/src/domain/readings/periods';
import { GLUCOSE_UNITS, OFF_SCALE, WEIGHT_SYSTEMS } from '@/src/domain/readings/units';
import { readingSchema } from '@/src/validators/records';

import { exportOf, importInto, JOB, lineOf, newStore, NOW, preview, readyPreview } from '../support/csv';
import { FailingStorage } from '../support/failing-storage';
import { aPill, aReading, PROFILE, storeWithProfile } from '../support/records';
import { zoneNamed } from '../support/zones';

const SEEDED = { seed: 20_260_514, numRuns: 100 };
const awkward = fc.constantFrom(...`=+-@'",;\\|\n\r\t 5`);
// Trimmed, as the editors store them.
const text = (maxLength: number) =>
  fc
    .string({ unit: fc.oneof(awkward, fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })), maxLength })
    .map((each) => each.trim());
const row = fc.record({
  // Crowded into a few minutes, or spread over a night on which the clocks change.
  minute: fc.oneof(fc.nat(2), fc.nat(4000)),
  period: fc.constantFrom(...PERIODS),
  glucoseMgdl: fc.integer({ min: 20, max: 600 }),
  offScale: fc.constantFrom(null, null, null, 'high' as const, 'low' as const),
  weightKg: fc.option(fc.integer({ min: 20, max: 4000 }).map((tenths) => tenths / 10)),
  note: text(30),
  pillCount: fc.nat(2),
});
const logbook = fc.record({
  rows: fc.uniqueArray(row, { minLength: 1, maxLength: 25, selector: ({ minute, period }) => `${minute} ${period}` }),
  names: fc.uniqueArray(
    text(8).filter((name) => !isBlank(name) && !isYesOrNo(name)),
    {
      minLength: 2,
      maxLength: 2,
      selector: (name) => name.toLowerCase(),
    },
  ),
});

async function storeOf({ rows, names }: typeof logbook extends fc.Arbitrary<infer Value> ? Value : never) {
  const store = await newStore();
  const pills = names.map((name) => aPill({ name }));
  const readings = rows.map(({ minute, pillCount, ...fields }) =>
    aReading(new Date(Date.UTC(2026, 2, 7, 0, minute)).toISOString().slice(0, 16), {
      ...fields,
      ...(fields.offScale && { glucoseMgdl: OFF_SCALE[fields.offScale].glucoseMgdl }),
      pillIds: pills.slice(0, pillCount).map(({ id }) => id),
    }),
  );
  await store.save({ pills, readings });
  return store;
}

const contentOf = async (store: Store) =>
  (await store.readings.live(PROFILE.id))
    .map((each) =>
      JSON.stringify([lineOf(each), each.weightKg, each.note, each.pillIds.map((id) => store.pills.get(id)?.name)]),
    )
    .sort();

test('export then import restores any readings, in another zone too, and a second import adds nothing', () =>
  fc.assert(
    fc.asyncProperty(logbook, async (given) => {
      const [source, target] = [await storeOf(given), await newStore()];
      const file = await exportOf(source);
      await importInto(target, file, {}, { ...JOB, zone: zoneNamed('America/New_York') });
      expect(await contentOf(target)).toEqual(await contentOf(source));
      expect(await importInto(target, file)).toMatchObject({ imported: 0, skipped: given.rows.length });
    }),
    SEEDED,
  ));

test('an export in any units adds nothing to its own logbook, and everything to an empty one', () =>
  fc.assert(
    fc.asyncProperty(
      logbook,
      fc.constantFrom(...GLUCOSE_UNITS),
      fc.constantFrom(...WEIGHT_SYSTEMS),
      async (given, glucoseUnit, weightSystem) => {
        const [source, target] = [await storeOf(given), await newStore()];
        const profile = { ...PROFILE, glucoseUnit, weightSystem };
        const file = await exportOf(source, profile);
        expect(await importInto(source, file)).toMatchObject({ imported: 0 });
        await importInto(target, file);
        expect((await exportOf(target, profile)).split('\r\n').sort()).toEqual(file.split('\r\n').sort());
      },
    ),
    SEEDED,
  ));

test('overlapping files give the same set in either order', () =>
  fc.assert(
    fc.asyncProperty(logbook, fc.nat(25), fc.nat(25), async (given, from, overlap) => {
      const parts = [given.rows.slice(0, from + overlap), given.rows.slice(from)].filter((rows) => rows.length > 0);
      const files = await Promise.all(parts.map(async (rows) => exportOf(await storeOf({ ...given, rows }))));
      for (const order of [files, [...files].reverse()]) {
        const store = await newStore();
        for (const file of order) await importInto(store, file);
        expect(await contentOf(store)).toEqual(await contentOf(await storeOf(given)));
      }
    }),
    SEEDED,
  ));

test('mangled bytes are refused, asked about or stored as valid readings', () => {
  const byte = fc.oneof(
    fc.nat(255),
    awkward.map((character) => character.charCodeAt(0)),
  );
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(6), fc.array(byte, { maxLength: 3 })), {
    minLength: 1,
    maxLength: 8,
  });
  return fc.assert(
    fc.asyncProperty(logbook, damage, async (given, splices) => {
      const bytes = [...Buffer.from(await exportOf(await storeOf(given)))];
      for (const [at, removed, added] of splices) bytes.splice((at * 7919) % bytes.length, removed, ...added);
      const store = await newStore();
      const result = await preview(store, Uint8Array.from(bytes)).catch((error) =>
        expect(error).toBeInstanceOf(UnusableFileError),
      );
      if (!result || result.unsure.length > 0) return;
      await storeImport(store, result, 'a.csv', JOB);
      const readings = await store.readings.live(PROFILE.id);
      expect(readings).toHaveLength(result.counts.readings);
      for (const reading of readings) expect(readingSchema.parse(reading).takenAt).toBeLessThan(NOW + 300_001);
    }),
    { ...SEEDED, numRuns: 400 },
  );
});

test('a fault during the write stores nothing, and the import can be tried again', () =>
  fc.assert(
    fc.asyncProperty(logbook, async (given) => {
      const source = await storeOf(given);
      const storage = new FailingStorage();
      const { store } = await storeWithProfile(() => NOW, storage);
      const ready = await readyPreview(store, await exportOf(source));
      const before = new Map(storage.values);
      storage.failCall(1);
      await expect(storeImport(store, ready, 'a.csv', JOB)).rejects.toMatchObject({ failure: 'writeFailed' });
      expect([storage.values, await contentOf(store), store.pills.live]).toEqual([before, [], []]);
      await storeImport(store, ready, 'a.csv', JOB);
      expect(await contentOf(await loadStore(storage))).toEqual(await contentOf(source));
    }),
    { ...SEEDED, numRuns: 30 },
  ));
