import { DAY_MS } from '@/src/domain/wall-clock';

import { liveIn } from '../support/devices';
import { Device } from '../support/people';
import { aPill, aReminder, PROFILE } from '../support/records';
import { anAccount, serverForTests } from '../support/server';

jest.mock('@/services/secrets', () => require('../support/device-secrets'));

const server = serverForTests();
const TORN = '{"torn';

async function logbook() {
  const account = { ...(await anAccount(server)), origin: server.origin };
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
  const keys = [...(await logbook()).device.storage.values.keys()].filter((key) => key !== 'format');
  const folders = new Set(keys.map((key) => key.split('/')[0]));
  expect([...folders].sort()).toEqual(['device', 'file', 'moved', 'pills', 'profiles', 'readings', 'reminders']);

  for (let index = 0; index < keys.length; index += 1) {
    const { device, account } = await logbook();
    const before = await liveIn(device.store);
    const key = [...device.storage.values.keys()].filter((each) => each !== 'format')[index];
    await damage(device, key);

    expect((await device.backUp()).readings.length).toBeGreaterThanOrEqual(2);
    if (key === 'device/account') await device.signIn(account);
    await device.sync();
    for (const note of await device.notes())
      await device.store.readings.find(PROFILE.id, [(await device.find(note)).id]);
    await device.sync();
    expect([key, await liveIn((await device.restart()).store)]).toEqual([key, before]);
    if (/^(profiles|pills|reminders|readings|moved)\//.test(key)) {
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
  expect([device.store.profiles.live[0].name, await device.notes()]).toEqual(['Recovered profile', ['first']]);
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
