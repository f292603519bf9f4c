import * as fc from 'fast-check';

import { madeUpReadings } from '@/scripts/made-up-readings';
import { Disk } from '@/src/db/engine/disk';
import { MemoryStorage } from '@/src/db/engine/memory-storage';
import { bringUpToDate } from '@/src/db/engine/migrations';
import { deleteProfile } from '@/src/db/profiles/profiles';
import { updateReading } from '@/src/db/readings/readings';
import { loadStore } from '@/src/db/storage/open';
import type { Store } from '@/src/db/store';
import { DAY_MS } from '@/src/domain/time/wall-clock';
import { withoutContent } from '@/src/validators/record-kinds';
import { RECORD_KINDS } from '@/src/validators/record-sets';

import { FailingStorage } from '../support/failing-storage';
import { anId, aPill, aReading, aReminder, PROFILE, storeWithProfile } from '../support/records';

const now = () => 5000;
const OLD = [aReading('2026-03-13 08:00'), aReading('2026-03-14 08:00')];
const NEW = aReading('2026-03-14 12:00');

afterEach(() => jest.restoreAllMocks());

const contentsOf = (store: Store) => Promise.all(RECORD_KINDS.map((kind) => store.table(kind).entries()));

test.each([
  ['a save', (store) => store.save({ readings: [NEW] })],
  ['a move to another day', (store) => updateReading(store, OLD[0], { takenAt: NEW.takenAt })],
  ['a delete', (store) => updateReading(store, OLD[1], { deleted: true })],
  ['a profile delete', (store) => deleteProfile(store, PROFILE.id)],
])('a fault at any storage call of %s leaves all of it or none', async (_name, act) => {
  // Edits get random ids, and the stores below are compared.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const { store: seeded, storage: seed } = await storeWithProfile(now);
  await seeded.save({ readings: OLD, pills: [aPill()], reminders: [aReminder()] });
  const before = await contentsOf(seeded);
  const healthy = await loadStore(new MemoryStorage(seed.values), now);
  await act(healthy);
  const after = await contentsOf(healthy);
  expect(after).not.toEqual(before);

  let refusals = 0;
  for (let nth = 1; ; nth += 1) {
    const storage = new FailingStorage(seed.values);
    const store = await loadStore(storage, now);
    storage.failCall(nth);
    const isDone = await act(store).then(
      () => true,
      () => false,
    );
    if (!storage.hasFailed) break;
    expect(await contentsOf(store)).toEqual(isDone ? after : before);
    expect(await contentsOf(await loadStore(storage, now))).toEqual(isDone ? after : before);
    if (isDone) continue;
    refusals += 1;
    await act(store);
    expect(await contentsOf(await loadStore(storage, now))).toEqual(after);
  }
  expect(refusals).toBeGreaterThanOrEqual(2);
});

test('overlapping edits, moves and deletes leave one copy of each reading, also after reopening', async () => {
  const readings = [...OLD, NEW, aReading('2026-03-14 09:00', { id: anId() })];
  const edit = fc.record({
    index: fc.nat(3),
    days: fc.nat(3),
    deleted: fc.boolean(),
    glucoseMgdl: fc.integer({ min: 20, max: 600 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(edit, { maxLength: 3 }), { maxLength: 12 }), async (batches) => {
      const { store, storage } = await storeWithProfile();
      const model = new Map();
      await Promise.all(
        batches.map((batch) => {
          const edited = batch.map(({ index, days, ...fields }) => ({
            ...readings[index],
            ...fields,
            takenAt: OLD[0].takenAt + days * DAY_MS + index,
          }));
          for (const reading of edited) {
            const stored = { ...withoutContent('readings', reading), updatedAt: expect.any(Number) };
            model.set(reading.id, stored);
          }
          return store.save({ readings: edited });
        }),
      );
      const live = [...model.values()].filter(({ deleted }) => deleted === false).sort((a, b) => a.takenAt - b.takenAt);
      for (const each of [store, await loadStore(storage)]) {
        const found = await each.readings.find(
          PROFILE.id,
          readings.map(({ id }) => id),
        );
        expect([...found.keys()].sort()).toEqual([...model.keys()].sort());
        expect(Object.fromEntries(found)).toMatchObject(Object.fromEntries(model));
        expect(await each.readings.live(PROFILE.id)).toMatchObject(live);
        expect((await each.readings.latest(PROFILE.id, 99)).records).toMatchObject([...live].reverse());
      }
    }),
    { seed: 3, numRuns: 150 },
  );
});

test('a write is queued for sync and is newer than the last, even when the clock goes back', async () => {
  let clock = 9000;
  const { store } = await storeWithProfile(() => clock);
  await store.save({ readings: [NEW] });
  clock = 100;
  await updateReading(store, (await store.readings.live(PROFILE.id))[0], { note: 'later' });
  expect(await store.readings.entries(PROFILE.id)).toMatchObject([{ queued: true, record: { updatedAt: 9001 } }]);
});

test('a launch and a save move as many bytes of values after ten years as after one', async () => {
  async function bytesMoved(count: number) {
    const { store: seeded, storage } = await storeWithProfile(now);
    await seeded.save({ readings: madeUpReadings({ profileId: PROFILE.id, count, now: NEW.takenAt, zone: () => 0 }) });
    const reads = jest.spyOn(storage, 'getMany');
    const written = jest.spyOn(storage, 'setMany');
    const store = await loadStore(storage, now);
    await store.readings.latest(PROFILE.id, 40);
    await store.save({ readings: [NEW] });
    const read = await Promise.all(reads.mock.results.map(({ value }) => value));
    return JSON.stringify([read, written.mock.calls]).length;
  }
  expect(await bytesMoved(15_000)).toBe(await bytesMoved(1500));
});

test('a store of a newer version is refused, and nothing is overwritten', async () => {
  const { storage } = await storeWithProfile();
  storage.values.set('format', '2000');
  const before = new Map(storage.values);
  await expect(loadStore(storage)).rejects.toMatchObject({ failure: 'newerVersion' });
  expect(storage.values).toEqual(before);
});

test('a batch with one invalid record stores nothing', async () => {
  const { store, storage } = await storeWithProfile();
  const before = new Map(storage.values);
  await expect(store.save({ readings: [NEW, { ...OLD[0], glucoseMgdl: NaN }] })).rejects.toMatchObject({
    failure: 'invalidRecord',
  });
  await expect(store.save({ readings: [{ ...NEW, profileId: 'a/b' }] })).rejects.toMatchObject({
    failure: 'invalidRecord',
  });
  expect(storage.values).toEqual(before);
});

test('an interrupted migration resumes without repeating a step', async () => {
  const append = (text: string) => async (disk: Disk) => ({
    trail: ((await disk.read(['trail'])).get('trail') ?? '') + text,
  });
  for (let nth = 1; nth <= 4; nth += 1) {
    const storage = new FailingStorage([['format', '1']]);
    const disk = await Disk.open(storage);
    storage.failCall(nth);
    await expect(bringUpToDate(disk, { migrations: [append('a'), append('b')], schemaVersion: 1 })).rejects.toThrow();
    await bringUpToDate(await Disk.open(storage), { migrations: [append('a'), append('b')], schemaVersion: 1 });
    expect(Object.fromEntries(storage.values)).toEqual({ format: '3', schema: '1', trail: 'ab' });
  }
});

test('a day of any size is stored, reopened and emptied', async () => {
  const { store, storage } = await storeWithProfile();
  const crowd = Array.from({ length: 6000 }, () => aReading('2026-03-14 08:00', { note: '🙂朝'.repeat(100) }));
  await store.save({ readings: crowd });
  const reopened = await loadStore(storage);
  expect((await reopened.readings.live(PROFILE.id)).map(({ id, note }) => id + note)).toEqual(
    crowd.map(({ id, note }) => id + note).sort(),
  );
  await deleteProfile(reopened, PROFILE.id);
  expect([...storage.values.values()].join()).not.toContain('朝');
});

test('nothing can be saved to a deleted profile, not even by Undo', async () => {
  const { store } = await storeWithProfile();
  await store.save({ readings: OLD });
  await updateReading(store, OLD[0], { deleted: true });
  await deleteProfile(store, PROFILE.id);
  await expect(updateReading(store, OLD[0], { deleted: false })).rejects.toMatchObject({ failure: 'profileGone' });
  await expect(store.save({ pills: [aPill()] })).rejects.toMatchObject({ failure: 'profileGone' });
  expect(await store.readings.live(PROFILE.id)).toEqual([]);
});
