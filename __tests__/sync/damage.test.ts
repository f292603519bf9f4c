import { madeUpReadings } from '@/scripts/made-up-readings';
import { MemoryStorage } from '@/src/db/engine/memory-storage';
import { DAY_MS } from '@/src/domain/time/wall-clock';

import { liveIn } from '../support/devices';
import { Device } from '../support/people';
import { aPill, aReminder, PROFILE } from '../support/records';
import { anAccount, serverForTests } from '../support/server';

jest.mock('@/services/secrets', () => require('../support/device-secrets'));

const server = serverForTests();
const TORN = '{"torn';
const newAccount = async () => ({ ...(await anAccount(server)), origin: server.origin });

async function logbook() {
  const account = await newAccount();
  const device = await Device.with(PROFILE);
  await device.store.save({ pills: [aPill()], reminders: [aReminder()] });
  await device.log('first');
  const moved = await device.log('moved', PROFILE.id, '2026-03-05 08:00');
  await device.edit('moved', { takenAt: moved.takenAt + DAY_MS });
  await device.import(['row']);
  await device.signIn(account);
  await device.sync();
  return { device, account };
}

async function damage(device: Device, key: string, text = TORN) {
  device.storage.values.set(key, text);
  await device.restart();
}

test('whichever stored value is damaged, it is kept, the rest works, and sync brings it back', async () => {
  const keys = [...(await logbook()).device.storage.values.keys()];
  const folders = new Set(keys.map((key) => key.split('/')[0]));
  expect([...folders].sort()).toEqual([
    'device',
    'format',
    'imports',
    'moved',
    'pills',
    'profiles',
    'readings',
    'reminders',
    'schema',
  ]);

  for (let index = 0; index < keys.length; index += 1) {
    const { device, account } = await logbook();
    const before = await liveIn(device.store);
    const key = [...device.storage.values.keys()][index];
    await damage(device, key);

    expect((await device.backUp()).readings.length).toBeGreaterThanOrEqual(2);
    if (key === 'device/account') await device.signIn(account);
    await device.sync();
    for (const note of await device.notes())
      await device.store.readings.find(PROFILE.id, [(await device.find(note)).id]);
    await device.sync();
    expect([key, await liveIn((await device.restart()).store)]).toEqual([key, before]);
    if (/^(format|profiles|pills|reminders|readings|moved)\//.test(key)) {
      expect([key, device.notices()]).toEqual([key, [{ about: 'damage' }]]);
      expect([...device.storage.values].find(([, text]) => text === TORN)[0]).toContain(`damaged/${key}`);
    }

    await device.undoImport();
    await device.import(['row', 'another']);
    await device.edit('moved', { note: 'found' });
    expect(await device.notes()).toEqual(['another', 'first', 'found', 'row']);
    await device.restore(await device.backUp());
  }
});

test('without an account, the readings of a damaged profile stay in sight', async () => {
  const device = await Device.with(PROFILE);
  await device.log('first');
  await damage(device, `profiles/${PROFILE.id}`);
  expect([device.store.profiles.live[0].name, await device.notes()]).toEqual(['?', ['first']]);
});

test('one damaged row does not take the rest of its day', async () => {
  const device = await Device.with(PROFILE);
  for (const note of ['first', 'second']) await device.log(note);
  const [key, text] = [...device.storage.values].find(([each]) => each.startsWith('readings/'));
  await damage(device, key, text.replace('"second"', '7'));
  expect(await device.notes()).toEqual(['first']);
  await device.log('third');
  expect([await (await device.restart()).notes(), device.notices()]).toEqual([
    ['first', 'third'],
    [{ about: 'damage' }],
  ]);
});

test('a replaced logbook can still be brought back after the list of copies is damaged', async () => {
  const device = await Device.with(PROFILE);
  const empty = await device.backUp();
  await device.log('first');
  await device.restore(empty);
  await damage(device, 'device/copies');
  await device.copies();
  await device.log('second');
  expect(await device.copies()).toMatchObject([{ readings: [{ note: 'first' }] }]);
});

test.each(['before', 'after'])('a signed-out restore outlasts a sync mark damaged %s signing in', async (when) => {
  const { device, account } = await logbook();
  const backup = await device.backUp();
  await device.delete('first');
  await device.sync();
  await device.signOut();
  await device.restore(backup);
  if (when === 'before') await damage(device, 'device/syncMark');
  expect(await device.signIn(account)).toMatchObject({ about: 'logbook' });
  if (when === 'after') await damage(device, 'device/syncMark');
  await device.sync();
  expect(await device.notes()).toEqual(['first', 'moved', 'row']);
});

describe('a large write that was cut off, and whose journal is damaged', () => {
  const readings = madeUpReadings({ profileId: PROFILE.id, count: 1100, perDay: 1, now: 1.77e12, zone: () => 0 });
  const idsOf = (records) => records.map(({ id }) => id).sort();

  async function synced() {
    const [device, account] = [await Device.with(PROFILE), await newAccount()];
    await device.store.save({ readings });
    await device.signIn(account);
    await device.sync(1000);
    return { device, account };
  }

  /** The device as it would open, had it been switched off after the write's first storage call. */
  async function cutOff(device: Device, act, failingWrite = 0) {
    const { storage } = device;
    const states = [];
    storage.setMany = async (entries) => {
      await MemoryStorage.prototype.setMany.call(storage, entries);
      if (storage.values.get('journal')) states.push(new MemoryStorage(storage.values));
    };
    await act();
    const torn = Object.assign(new Device(states[1]), { secrets: device.secrets });
    let writes = 0;
    torn.storage.setMany = (entries) =>
      (writes += 1) === failingWrite
        ? Promise.reject(new Error('full'))
        : MemoryStorage.prototype.setMany.call(torn.storage, entries);
    if (failingWrite) await expect(damage(torn, 'journal')).rejects.toThrow();
    await (failingWrite ? torn.restart() : damage(torn, 'journal'));
    return torn;
  }

  test.each([0, 1, 2, 5])(
    'leaves each reading once and the replaced copy, if write %i of the repair fails',
    async (nth) => {
      const { device, account } = await synced();
      const backup = await device.backUp();
      const dayEarlier = backup.readings.map((each) => ({ ...each, takenAt: each.takenAt - DAY_MS }));
      const torn = await cutOff(device, () => device.restore({ ...backup, readings: dayEarlier }), nth);

      expect(idsOf(await torn.readings())).toEqual(idsOf(readings));
      expect((await torn.store.readings.find(PROFILE.id, idsOf(readings))).size).toBe(readings.length);
      expect([torn.notices(), (await torn.copies())[0].readings]).toEqual([[{ about: 'damage' }], backup.readings]);
      expect([...torn.storage.values].find(([, text]) => text === TORN)[0]).toContain('damaged/journal');

      const other = await Device.with();
      for (const each of [torn, other]) await each.signIn(account).then(() => each.sync(1000));
      expect(await other.readings()).toEqual(await torn.readings());
    },
  );

  test('sends the next account nothing of the last unasked', async () => {
    const [{ device }, next] = [await synced(), await newAccount()];
    await device.signOut();
    const torn = await cutOff(device, () => device.signIn(next, 'remove'));
    await expect(torn.sync()).rejects.toMatchObject({ failure: 'signedOut' });
    expect(await torn.signIn(next, null)).toMatchObject({ about: 'logbook' });
  });
});
