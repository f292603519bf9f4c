import * as fc from 'fast-check';

import { receiveFromWatch } from '@/services/watch/receipt';
import { watchSnapshot } from '@/services/watch/snapshot';
import { activeProfileKey, deleteProfile, updateProfile } from '@/src/db/profiles/profiles';
import { updateReading } from '@/src/db/readings/readings';
import { loadStore } from '@/src/db/storage/open';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/src/domain/time/wall-clock';
import { createFormatter } from '@/src/i18n/formatter';
import entry from '@/targets/watch/examples/entry.json';
import receipt from '@/targets/watch/examples/receipt.json';
import snapshot from '@/targets/watch/examples/snapshot.json';

import { FailingStorage } from '../support/failing-storage';
import { anId, aReading, PROFILE } from '../support/records';

const WEARER = { ...PROFILE, id: entry.profileId, name: 'Sample', glucoseUnit: 'mmol' } as const;
const NOW = entry.takenAt + 30 * DAY_MS;

async function phone() {
  const storage = new FailingStorage();
  const store = await loadStore(storage, () => NOW);
  await store.save({ profiles: [WEARER] });
  return {
    store,
    storage,
    send: (fields = {}) => receiveFromWatch(store, JSON.stringify({ ...entry, ...fields })),
    live: () => store.readings.live(WEARER.id),
    shown: () => watchSnapshot(store, createFormatter('en-GB', true)),
  };
}

test('the example entry gets the example receipt and leads to the example snapshot', async () => {
  const { send, live, shown } = await phone();
  expect(await send()).toEqual(receipt);
  expect(await live()).toMatchObject([{ glucoseMgdl: 5.6 * 18.016, source: 'watch', takenAt: entry.takenAt }]);
  expect(await shown()).toEqual(snapshot);
});

test('entries that repeat, overlap and come in any order are stored once, and the last five show', async () => {
  const entries = Array.from({ length: 7 }, (_, index) => ({
    id: anId(),
    value: `${index + 4}.0`,
    takenAt: entry.takenAt + index * 9 * HOUR_MS,
  }));
  const deliveries = fc.shuffledSubarray([...entries, ...entries, ...entries], { minLength: 21 });
  await fc.assert(
    fc.asyncProperty(deliveries, async (order) => {
      const { send, live, shown } = await phone();
      expect(await Promise.all(order.map(send))).toEqual(order.map(({ id }) => ({ id, refusal: null })));
      expect(await live()).toHaveLength(7);
      expect((await shown()).readings.map(({ value }) => parseFloat(value))).toEqual([10, 9, 8, 7, 6]);
    }),
    { seed: 7, numRuns: 25 },
  );
});

test('the watch shows each reading against its own period’s target, and a HI as the word', async () => {
  const { store, shown } = await phone();
  await updateProfile(store, store.profiles.get(WEARER.id), {
    mealTargets: { beforeMeal: { targetLowMgdl: 70, targetHighMgdl: 95 } },
  });
  const readings = [
    aReading('2026-03-02 07:00', { glucoseMgdl: 104 }),
    aReading('2026-03-02 09:00', { glucoseMgdl: 104, period: 'after_breakfast' }),
    aReading('2026-03-02 22:00', { glucoseMgdl: 600, offScale: 'high', period: 'bedtime' }),
  ];
  await store.save({ readings: readings.map((reading) => ({ ...reading, profileId: WEARER.id })) });
  expect((await shown()).readings.map(({ value, bandLabel }) => `${value} ${bandLabel}`)).toEqual([
    'HI High',
    '5.8 mmol/L In range',
    '5.8 mmol/L High',
  ]);
});

test('a late repeat undoes neither an edit nor a delete', async () => {
  const { store, send, live } = await phone();
  await send();
  const edited = await updateReading(store, (await live())[0], { glucoseMgdl: 150, takenAt: NOW });
  expect([await send(), await live()]).toEqual([receipt, [edited]]);
  await updateReading(store, edited, { deleted: true });
  expect([await send(), await live()]).toEqual([receipt, []]);
});

test('a late entry keeps the profile and the unit that the watch showed', async () => {
  const { store, send, live, shown } = await phone();
  await store.save({ profiles: [PROFILE] });
  await store.setDeviceValue(activeProfileKey, PROFILE.id);
  await updateProfile(store, store.profiles.get(WEARER.id), { glucoseUnit: 'mgdl' });
  await send({ value: '25.0' });
  expect(await live()).toMatchObject([{ glucoseMgdl: 25 * 18.016 }]);
  expect(await shown()).toMatchObject({ profile: { id: PROFILE.id, lowestStep: 20, highestStep: 600 }, readings: [] });
});

test.each([
  [{ value: '33.4' }, /could not accept/],
  [{ value: '5.6', unit: 'mgdl' }, /could not accept/],
  [{ value: 5.6 }, /could not accept/],
  [{ period: 'brunch' }, /could not accept/],
  [{ takenAt: -1 }, /could not accept/],
  [{ takenAt: NOW + 6 * MINUTE_MS }, /ahead of/],
  [{ profileId: PROFILE.id }, /no longer on the phone/],
])('%j is refused with a reason', async (fields, reason) => {
  const { store, send } = await phone();
  expect(await send(fields)).toEqual({ id: entry.id, refusal: expect.stringMatching(reason) });
  expect(store.readings.profileIds()).toEqual([]);
});

test.each([undefined, '', '{', 'null', '[]', '{"version":1}', JSON.stringify({ ...entry, version: 2 })])(
  '%j gets no answer',
  async (json) => {
    const { store, live } = await phone();
    expect([await receiveFromWatch(store, json), await live()]).toEqual([null, []]);
  },
);

test('an entry that could not be stored is not acknowledged, so its resend stores it', async () => {
  const { storage, send, live } = await phone();
  storage.failCall(1);
  expect([await send(), await live()]).toEqual([null, []]);
  expect(await send()).toEqual(receipt);
  expect(await live()).toHaveLength(1);
});

test('a deleted profile leaves the watch, and takes no more entries', async () => {
  const { store, send, shown } = await phone();
  await send();
  await deleteProfile(store, WEARER.id);
  expect(await shown()).toMatchObject({ profile: null, readings: [] });
  expect((await send({ id: anId() }))?.refusal).toMatch(/no longer/);
});
