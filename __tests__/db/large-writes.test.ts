import * as fc from 'fast-check';

import { madeUpReadings } from '@/scripts/made-up-readings';
import { replaceEverywhere } from '@/src/db/backup/replace-logbook';
import { Disk } from '@/src/db/engine/disk';
import { MemoryStorage } from '@/src/db/engine/memory-storage';
import { ERASED } from '@/src/db/engine/storage';
import { deleteProfile } from '@/src/db/profiles/profiles';
import { loadStore } from '@/src/db/storage/open';
import type { Store } from '@/src/db/store';
import { NO_RECORDS } from '@/src/validators/record-sets';

import { importInto, NOW } from '../support/csv';
import { FailingStorage } from '../support/failing-storage';
import { PROFILE, storeWithProfile } from '../support/records';

const tenYears = (seed: number) =>
  madeUpReadings({ profileId: PROFILE.id, count: 3650, perDay: 1, now: NOW, zone: () => 0, seed });
const shown = (readings) => readings.map(({ takenAt, glucoseMgdl }) => `${takenAt} ${glucoseMgdl}`).join();
const shownIn = async (store: Store) => shown(await store.readings.live(PROFILE.id));
const csvOf = (readings) =>
  [
    'timestamp,glucose (mg/dL)',
    ...readings.map((each) => `${new Date(each.takenAt).toISOString()},${each.glucoseMgdl}`),
  ].join('\n');

test('the storage of tests and scripts refuses what Android refuses', async () => {
  const storage = new MemoryStorage();
  const keys = Array.from({ length: 1000 }, (_, index) => `key${index}`);
  await expect(storage.setMany(Object.fromEntries(keys.map((key) => [key, '1'])))).rejects.toThrow();
  await expect(storage.getMany(keys)).rejects.toThrow();
  await expect(storage.removeMany(keys)).rejects.toThrow();
  await expect(storage.setMany({ long: '朝'.repeat(700_000) })).rejects.toThrow();
  expect(storage.values.size).toBe(0);
});

describe.each([
  ['an import', [], (store) => importInto(store, csvOf(tenYears(1))), tenYears(1)],
  [
    'a restore',
    tenYears(1),
    (store) =>
      store.write((tx) => replaceEverywhere(store, tx, { ...NO_RECORDS, profiles: [PROFILE], readings: tenYears(2) })),
    tenYears(2),
  ],
  ['a profile delete', tenYears(1), (store) => deleteProfile(store, PROFILE.id), []],
])('%s of ten years', (_name, before, act, after) => {
  test.each(['one fault', 'the app being killed'])(
    'leaves all or nothing after %s at each storage call',
    async (fault) => {
      const seed = await storeWithProfile(() => NOW);
      await seed.store.save({ readings: before });
      let refusals = 0;
      for (let nth = 1; ; nth += 1) {
        const storage = new FailingStorage(seed.storage.values);
        const store = await loadStore(storage, () => NOW);
        storage.failCall(nth, fault === 'one fault' ? 1 : Infinity);
        const isDone = await act(store).then(
          () => true,
          () => false,
        );
        const expected = shown(isDone ? after : before);
        expect(await shownIn(await loadStore(new MemoryStorage(storage.values)))).toBe(expected);
        if (fault === 'one fault' && storage.hasFailed) expect(await shownIn(store)).toBe(expected);
        if (!isDone) refusals += 1;
        if (!storage.hasFailed) break;
      }
      expect(refusals).toBeGreaterThan(5);
    },
  );
});

test('after any writes and faults, also while rolling back, the disk holds exactly the writes that succeeded', async () => {
  const write = fc.record({
    first: fc.nat(1500),
    count: fc.constantFrom(1, 999, 1000, 2100),
    value: fc.constantFrom('1', '2', ERASED),
    long: fc.option(fc.constantFrom(ERASED, '3', '🙂'.repeat(700_000), `x${'🙂'.repeat(400_000)}`)),
    fault: fc.option(fc.tuple(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 1, max: 4 }))),
    reopens: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(write, { maxLength: 5 }), async (writes) => {
      const storage = new FailingStorage();
      let disk = await Disk.open(storage);
      const model = new Map();
      const keys = ['long', ...Array.from({ length: 3600 }, (_, index) => `a/${index}`)];
      for (const { first, count, value, long, fault, reopens } of writes) {
        const batch = Object.fromEntries(Array.from({ length: count }, (_, index) => [`a/${first + index}`, value]));
        if (long !== null) batch.long = long;
        if (fault) storage.failCall(...fault);
        await disk.write(batch).then(
          () => Object.entries(batch).forEach(([key, text]) => (text ? model.set(key, text) : model.delete(key))),
          () => undefined,
        );
        storage.failCall(Infinity);
        if (reopens) disk = await Disk.open(storage);
        const held = await disk.read(keys);
        expect(keys.filter((key) => held.get(key) !== model.get(key))).toEqual([]);
        expect([...storage.values.values()].every((text) => text.isWellFormed())).toBe(true);
      }
    }),
    { seed: 5, numRuns: 40 },
  );
});

test('a write is taken back also where a removal reports success and does not last, as in a browser', async () => {
  const storage = new FailingStorage();
  storage.removeMany = async () => undefined;
  const disk = await Disk.open(storage);
  const keys = Array.from({ length: 1500 }, (_, index) => `a/${index}`);
  storage.failCall(3);
  await expect(disk.write(Object.fromEntries(keys.map((key) => [key, '1'])))).rejects.toThrow();
  expect(storage.values.has(keys[0])).toBe(true);
  expect((await (await Disk.open(storage)).read(keys)).size).toBe(0);
});
