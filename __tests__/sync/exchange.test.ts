import { madeUpReadings } from '@/scripts/made-up-readings';
import { exchangeChanges } from '@/services/sync/exchange';
import { updateReading } from '@/src/db/readings/readings';
import { loadStore } from '@/src/db/storage/open';
import { countRecords, NO_RECORDS } from '@/src/validators/record-sets';

import { heldBy, newStore, queuedIn } from '../support/devices';
import { FailingStorage } from '../support/failing-storage';
import { aPill, aReading, aReminder, PROFILE, storeWithProfile } from '../support/records';
import { serverForTests, signUp } from '../support/server';
import { snapshotAccount } from '../support/server-loss';

const server = serverForTests();
const READING = aReading('2026-03-01 08:00');

async function syncedDevice(storage?) {
  const { api, accountId } = await signUp(server.origin);
  const device = await storeWithProfile(undefined, storage);
  await device.store.save({ readings: [READING], pills: [aPill()], reminders: [aReminder()] });
  await exchangeChanges(device.store, api);
  return { ...device, api, accountId };
}

async function freshDevice(api) {
  const store = await newStore();
  await exchangeChanges(store, api);
  return store;
}

test('a history of several pages reaches a second device, and is not sent back to the first', async () => {
  const { store, api } = await syncedDevice();
  await store.save({ readings: madeUpReadings({ profileId: PROFILE.id, count: 2300 }) });
  const replies = [];
  await exchangeChanges(store, { sync: async (page) => (replies[replies.length] = await api.sync(page)) });
  expect(replies.map((reply) => countRecords(reply.changes))).toEqual([0, 0, 0]);
  expect(await heldBy(await freshDevice(api))).toEqual(await heldBy(store));
  expect([await queuedIn(store), store.disk.keys.keysUnder('outbox/')]).toEqual([[], []]);
});

test('an acknowledgement reloads no screen, and a sync with nothing new touches no storage', async () => {
  const { store, storage, api } = await syncedDevice(new FailingStorage());
  await store.save({ profiles: [{ ...PROFILE, name: 'Other' }], readings: [{ ...READING, note: 'changed' }] });
  const [version, profiles, heard] = [store.readings.version, store.profiles.live, []];
  store.subscribe((changed) => heard.push(changed));
  await exchangeChanges(store, api);
  expect([store.readings.version, store.profiles.live === profiles, heard]).toEqual([version, true, [NO_RECORDS]]);

  const calls = storage.calls;
  await exchangeChanges(store, api);
  expect(storage.calls).toBe(calls);
});

test('an edit made during a sync stays queued, also after a restart', async () => {
  const { store, storage, api } = await syncedDevice();
  await updateReading(store, READING, { note: 'sent' });
  await exchangeChanges(store, {
    sync: (page) => api.sync(page).finally(() => updateReading(store, READING, { note: 'during' })),
  });
  const reopened = await loadStore(storage);
  expect(await queuedIn(reopened)).toMatchObject([{ note: 'during' }]);
  await exchangeChanges(reopened, api);
  expect(await (await freshDevice(api)).readings.live(PROFILE.id)).toMatchObject([{ note: 'during' }]);
});

test('a page that cannot be stored is fetched again', async () => {
  const { store, storage, api } = await syncedDevice(new FailingStorage());
  const other = await freshDevice(api);
  await updateReading(other, READING, { note: 'elsewhere' });
  await exchangeChanges(other, api);
  storage.failCall(1);
  await expect(exchangeChanges(store, api)).rejects.toMatchObject({ failure: 'writeFailed' });
  await exchangeChanges(store, api);
  expect(await heldBy(store)).toEqual(await heldBy(other));
});

test('a server that lost recent data gets it back, even once its history has grown past the loss', async () => {
  const { store, api, accountId } = await syncedDevice();
  const other = await freshDevice(api);
  const loseRecentData = await snapshotAccount(server.database.db, accountId);
  await store.save({ readings: [aReading('2026-03-02 08:00')] });
  await exchangeChanges(store, api);
  await loseRecentData();
  await other.save({ readings: [aReading('2026-03-03 08:00')] });
  for (const device of [other, store, other]) await exchangeChanges(device, api);
  expect(await other.readings.live(PROFILE.id)).toHaveLength(3);
  expect(await heldBy(store)).toEqual(await heldBy(other));
});
