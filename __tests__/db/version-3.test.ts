// Stores of version 2 in states that the released fixtures do not hold, made by changing the 0.2.0 one.
import { readFileSync } from 'node:fs';

import { accountKey } from '@/src/db/account/account';
import { ownCopies, readCopy } from '@/src/db/backup/copies';
import { MemoryStorage } from '@/src/db/engine/memory-storage';
import { loadStore } from '@/src/db/storage/open';
import { parseBackup } from '@/src/validators/backup/backup';

import { anId } from '../support/records';

const textOf = (name: string) => readFileSync(`__tests__/fixtures/released/0.2.0/${name}.json`, 'utf8');
const [, SECOND] = JSON.parse(textOf('records')).profiles;
const PAGE = `readings/${SECOND.id}/20526`;
const ROW = JSON.parse(JSON.parse(textOf('store'))[PAGE])[0];
const entry = (record) => JSON.stringify({ record, queued: false });
const anAccount = () => ({
  server: 'https://example.org',
  accountId: anId(),
  email: 'a@example.org',
  session: 'active',
});

async function upgraded(changes) {
  const storage = new MemoryStorage(Object.entries({ ...JSON.parse(textOf('store')), ...changes }));
  return { store: await loadStore(storage), stored: () => [...storage.values.values()].join() };
}

test('a joined weight gets its own field, in a store and in a backup', async () => {
  const { store } = await upgraded({ [PAGE]: JSON.stringify([ROW.with(11, 'weight:72.5')]) });
  const backup = parseBackup(textOf('backup').replace('"sample-1"', '"weight:72.5"'));
  for (const readings of [await store.readings.live(SECOND.id), backup.readings]) {
    expect(readings).toContainEqual(expect.objectContaining({ healthSampleId: null, joinedWeightKg: 72.5 }));
  }
});

test.each([
  ['deleted', 7],
  ['removed from the device', 0],
])('what was %s loses its content', async (_how, updatedAt) => {
  const { store, stored } = await upgraded({
    [PAGE]: JSON.stringify([ROW.with(1, updatedAt).with(2, 1)]),
    [`profiles/${SECOND.id}`]: entry({ ...SECOND, deleted: true, updatedAt }),
  });
  expect(stored()).not.toMatch(/café|Åsa/);
  expect(await store.readings.entries(SECOND.id)).toHaveLength(updatedAt ? 1 : 0);
});

test('a deleted profile that still has readings is back under its own name', async () => {
  const { store } = await upgraded({ [`profiles/${SECOND.id}`]: entry({ ...SECOND, deleted: true }) });
  expect(store.profiles.entry(SECOND.id)).toMatchObject({
    record: { name: SECOND.name, deleted: false },
    queued: true,
  });
});

describe('the replaced logbook', () => {
  const keptAs = (text: string) => ({
    'file/replaced-logbook/0': JSON.stringify(text.slice(0, 500)),
    'file/replaced-logbook/1': JSON.stringify(text.slice(500)),
    'device/replacedAt': '5',
  });

  test.each([
    ['without an account', {}],
    ['with one', { 'device/account': JSON.stringify(anAccount()) }],
  ])('becomes a dated copy, %s', async (_name, account) => {
    const { store } = await upgraded({ ...keptAs(textOf('backup')), ...account });
    // An old pill is due from when its file is read.
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    expect(await readCopy(store, ownCopies(store)[0])).toEqual(parseBackup(textOf('backup')));
    clock.mockRestore();
  });

  test('of an earlier account is hidden from this one, until its profiles are back', async () => {
    const stranger = { ...SECOND, id: anId() };
    const backup = { version: 1, exportedAt: 5, profiles: [stranger], pills: [], reminders: [], readings: [] };
    const { store } = await upgraded({
      ...keptAs(JSON.stringify(backup)),
      [accountKey.key]: JSON.stringify(anAccount()),
    });
    expect(ownCopies(store)).toEqual([]);
    await store.save({ profiles: [stranger] });
    expect(ownCopies(store)).toHaveLength(1);
  });
});

test('an upgrade that is repeated leaves the keys and files that it has already changed', async () => {
  const storage = new MemoryStorage(Object.entries(JSON.parse(textOf('store'))));
  await loadStore(storage);
  const once = new Map(storage.values);
  storage.values.set('format', '2');
  await loadStore(storage);
  expect(storage.values).toEqual(once);
});
