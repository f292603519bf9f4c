import { accountFailureText } from '@/services/account/failure-text';
import { exchangeChanges } from '@/services/sync/exchange';
import { NO_RECORDS } from '@/src/validators/record-sets';
import { SCHEMA_VERSION } from '@/src/validators/records';

import { heldBy, queuedIn } from '../support/devices';
import { aReading, PROFILE, storeWithProfile } from '../support/records';
import { anAccount, serverForTests } from '../support/server';

const server = serverForTests();
const realFetch = globalThis.fetch;
afterEach(() => void (globalThis.fetch = realFetch));

const changingRequests = (change) =>
  (globalThis.fetch = (url, options) =>
    realFetch(url, { ...options, body: JSON.stringify(change(JSON.parse(options.body))) }));

async function deviceWithEdits() {
  const { store } = await storeWithProfile();
  await store.save({ readings: [aReading('2026-03-01 08:00')] });
  return { store, before: await heldBy(store), ...(await anAccount(server)) };
}

async function expectNothingLost({ store, before, api }) {
  globalThis.fetch = realFetch;
  expect([await heldBy(store), await queuedIn(store)]).toEqual([before, Object.values(before)]);
  expect((await api.sync({ lastSyncAt: null, changes: NO_RECORDS })).changes).toEqual(NO_RECORDS);
  await exchangeChanges(store, api);
  expect(await queuedIn(store)).toEqual([]);
}

test.each([
  ['release 0.2.0, which names none', undefined, /Update the app/],
  ['a later release', SCHEMA_VERSION + 1, /server is older/],
])('the server refuses the version of %s, and says which to update', async (_name, schemaVersion, advice) => {
  const device = await deviceWithEdits();
  changingRequests((body) => ({ ...body, schemaVersion }));
  expect(await exchangeChanges(device.store, device.api).catch(accountFailureText)).toMatch(advice);
  await expectNothingLost(device);
});

test.each([
  ['release 0.2.0, which names none', undefined, /server is older/],
  ['a later release', SCHEMA_VERSION + 1, /Update the app/],
])('the app refuses a reply from a server of %s, and says which to update', async (_name, schemaVersion, advice) => {
  const device = await deviceWithEdits();
  const changes = { ...NO_RECORDS, profiles: [{ ...PROFILE, name: 'Changed', updatedAt: Date.now() + 9000 }] };
  globalThis.fetch = async () => Response.json({ schemaVersion, lastSyncAt: '1.1.a', hasMore: false, changes });
  expect(await exchangeChanges(device.store, device.api).catch(accountFailureText)).toMatch(advice);
  await expectNothingLost(device);
});

test.each([
  [
    'field',
    (changes) => ({ ...changes, profiles: changes.profiles.map((profile) => ({ ...profile, colour: 'red' })) }),
  ],
  ['kind', (changes) => ({ ...changes, meals: [] })],
])('an unknown %s is refused, not dropped', async (_name, change) => {
  const device = await deviceWithEdits();
  changingRequests((body) => ({ ...body, changes: change(body.changes) }));
  await expect(exchangeChanges(device.store, device.api)).rejects.toMatchObject({ failure: 'badRequest' });
  await expectNothingLost(device);
});
