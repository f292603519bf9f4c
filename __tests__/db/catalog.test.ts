import * as fc from 'fast-check';

import { MemoryStorage } from '@/src/db/memory-storage';
import { Disk, ERASED } from '@/src/db/storage';
import { Store } from '@/src/db/store';

import { FailingStorage } from '../support/failing-storage';
import { aPill, aReading, PROFILE, storeWithProfile } from '../support/records';

const READINGS = [aReading('2026-03-10 08:00'), aReading('2026-03-13 08:00'), aReading('2026-03-14 08:00')];

test('after any writes, failed ones too, a reopened disk knows exactly its keys without listing them', async () => {
  const name = fc.oneof(fc.nat(8).map(String), fc.constantFrom('07', '1e3', '-1', '12345678', 'a-b'));
  const key = fc.tuple(fc.constantFrom('', 'a/', 'a/b/'), name).map((parts) => parts.join(''));
  const write = fc.record({ batch: fc.dictionary(key, fc.constantFrom('1', ERASED)), fails: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(write), async (writes) => {
      const storage = new FailingStorage();
      const disk = await Disk.open(storage);
      await disk.write({ first: '1' });
      for (const { batch, fails } of writes) {
        if (fails) storage.failCall(1);
        await disk.write({ ...batch }).catch(() => undefined);
      }
      const keys = [...storage.values.keys()].filter((each) => !each.startsWith('catalog')).sort();
      const listing = jest.spyOn(storage, 'getAllKeys');
      for (const each of [disk, await Disk.open(storage)]) expect(each.keysUnder('').sort()).toEqual(keys);
      expect(listing).not.toHaveBeenCalled();
    }),
    { seed: 5, numRuns: 200 },
  );
});

test.each([
  ['catalog', '["read'],
  ['catalog/readings/', ERASED],
  ['catalog/readings/', '[[1,1e12]]'],
  ['catalog/pills/', '{}'],
])('with %s holding "%s" nothing is lost, and the next write mends it', async (prefix, value) => {
  const { store: seeded, storage } = await storeWithProfile();
  await seeded.save({ readings: READINGS, pills: [aPill()] });
  for (const key of storage.values.keys()) if (key.startsWith(prefix)) storage.values.set(key, value);
  await (await Store.open(storage)).save({ readings: [aReading('2026-03-14 12:00')] });

  const listing = jest.spyOn(storage, 'getAllKeys');
  const store = await Store.open(storage);
  expect([(await store.readings.live(PROFILE.id)).length, store.pills.live.length]).toEqual([4, 1]);
  expect(listing).not.toHaveBeenCalled();
});

test('a fault at any storage call of the upgrade from version 1 loses nothing', async () => {
  const { store: seeded, storage: seed } = await storeWithProfile();
  await seeded.save({ readings: READINGS });
  const version1 = new Map([...seed.values].filter(([key]) => !key.startsWith('catalog'))).set('format', '1');
  for (let nth = 1; ; nth += 1) {
    const storage = new FailingStorage(version1);
    storage.failCall(nth);
    await Store.open(storage).catch(() => undefined);
    const again = new MemoryStorage(storage.values);
    expect(await (await Store.open(again)).readings.live(PROFILE.id)).toHaveLength(3);
    expect(again.values).toEqual(seed.values);
    if (!storage.hasFailed) break;
  }
});
