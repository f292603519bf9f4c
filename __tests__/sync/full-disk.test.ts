import { readFileSync } from 'node:fs';

import { madeUpReadings } from '@/scripts/made-up-readings';
import { loadStore } from '@/src/db/storage/open';
import { NO_RECORDS } from '@/src/validators/record-sets';

import { importInto } from '../support/csv';
import { liveIn } from '../support/devices';
import { FailingStorage } from '../support/failing-storage';
import { Device } from '../support/people';
import { aPill, aReminder, PROFILE } from '../support/records';
import { anAccount, serverForTests } from '../support/server';
import { SmallStorage } from '../support/small-storage';

jest.mock('@/services/secrets', () => require('../support/device-secrets'));

const server = serverForTests();
const newAccount = async () => ({ ...(await anAccount(server)), origin: server.origin });

test('wherever the disk fills up between two accounts, trying again loses and leaks nothing', async () => {
  for (let nth = 1; ; nth += 1) {
    const [own, next, storage] = [await newAccount(), await newAccount(), new FailingStorage()];
    const device = await new Device(storage).restart();
    await device.store.save({ profiles: [PROFILE], pills: [aPill()], reminders: [aReminder()] });
    await device.log('sent');
    await device.signIn(own);
    await device.sync();
    const before = await liveIn(device.store);
    await device.log('discarded');

    storage.failCall(nth);
    const steps = [
      device.signOut,
      () => device.signIn(next, 'remove'),
      () => device.sync(),
      device.signOutAndRemove,
      () => device.signIn(own),
      () => device.sync(),
    ];
    for (const step of steps) await step().catch(() => device.restart().then(step));
    if (!storage.hasFailed) return expect(nth).toBeGreaterThan(steps.length);

    expect([nth, await liveIn(device.store)]).toEqual([nth, before]);
    const other = await Device.with();
    await other.signIn(next);
    await other.sync();
    expect([nth, await liveIn(other.store)]).toEqual([nth, {}]);
  }
});

/** Of the room that a write needs, the parts that it is given. */
const SHARES = [0, 0.15, 0.3, 0.45, 0.6, 0.8, 0.99];
// A day is a key, so these take more than one storage call.
const threeYears = (seed: number) =>
  madeUpReadings({ profileId: PROFILE.id, count: 1100, perDay: 1, now: Date.UTC(2026, 4, 1), zone: () => 0, seed });
const [OLD, NEW] = [threeYears(1), threeYears(2)];
const lineOf = ({ takenAt, glucoseMgdl }) => `${new Date(takenAt).toISOString()},${glucoseMgdl}`;
const linesOf = (readings) => readings.map(lineOf).sort();

test.each([
  ['a save', OLD, (device) => device.store.save({ readings: [NEW[0]] }), [...OLD, NEW[0]]],
  [
    'an import',
    [OLD[0]],
    (device) => importInto(device.store, ['timestamp,glucose (mg/dL)', ...linesOf(NEW)].join('\n')),
    [OLD[0], ...NEW],
  ],
  ['a restore', OLD, (device) => device.restore({ ...NO_RECORDS, profiles: [PROFILE], readings: NEW }), NEW],
])('when %s runs out of room, the logbook still opens as it was', async (_name, before, act, after) => {
  const seed = await Device.with(PROFILE);
  await seed.store.save({ readings: before });
  const roomy = new SmallStorage(seed.storage.values);
  await act(await new Device(roomy).restart());

  for (const share of SHARES) {
    const storage = new SmallStorage(seed.storage.values);
    storage.capacity = storage.used + share * (roomy.peak - storage.used);
    const device = await new Device(storage).restart();
    await expect(act(device)).rejects.toMatchObject({ failure: 'writeFailed' });
    expect(linesOf(await device.readings())).toEqual(linesOf(before));
    expect(linesOf(await (await device.restart()).readings())).toEqual(linesOf(before));
    expect(Object.fromEntries(storage.values)).toEqual(Object.fromEntries(seed.storage.values));

    storage.capacity = Infinity;
    await act(device);
    expect(linesOf(await (await device.restart()).readings())).toEqual(linesOf(after));
  }
});

test('a first sync that runs out of room goes on once there is some', async () => {
  const [account, first] = [await newAccount(), await Device.with(PROFILE)];
  await first.store.save({ readings: OLD });
  await first.signIn(account);
  await first.sync(1000);

  for (const share of SHARES.slice(0, -1)) {
    const storage = new SmallStorage();
    const device = await new Device(storage).restart();
    await device.signIn(account);
    storage.capacity = storage.used + share * new SmallStorage(first.storage.values).used;
    await expect(device.sync()).rejects.toMatchObject({ failure: 'writeFailed' });
    await device.restart();
    storage.capacity = Infinity;
    await device.sync();
    expect(linesOf(await device.readings())).toEqual(linesOf(OLD));
  }
});

test('an upgrade that runs out of room is refused, and goes through once there is some', async () => {
  const released = Object.entries(JSON.parse(readFileSync('__tests__/fixtures/released/0.1.0/store.json', 'utf8')));
  // Each is renamed, which takes the upgrade past one storage call.
  for (let block = 0; block < 600; block += 1) released.push([`outbox/${PROFILE.id}/${block}`, '1']);
  const now = () => Date.UTC(2027, 0, 1);
  const roomy = new SmallStorage(released);
  await loadStore(roomy, now);

  for (const share of SHARES) {
    const storage = new SmallStorage(released);
    storage.capacity = storage.used + share * (roomy.peak - storage.used);
    await expect(loadStore(storage)).rejects.toMatchObject({ failure: 'writeFailed' });
    expect(Object.fromEntries(storage.values)).toEqual({ ...Object.fromEntries(released), format: '2' });
    storage.capacity = Infinity;
    await loadStore(storage, now);
    expect(Object.fromEntries(storage.values)).toEqual(Object.fromEntries(roomy.values));
  }
});
