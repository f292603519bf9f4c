import { exchangeChanges } from '@/services/sync/exchange';
import { allMedicines } from '@/src/db/medicines/medicines';
import { settleNamesakes } from '@/src/db/medicines/pills';
import { readConflicts, takeOtherValue } from '@/src/db/sync/conflicts';
import { noticesKey } from '@/src/db/sync/notices';
import { labelAt } from '@/src/domain/medicines/medicine';
import { pillNamesakes } from '@/src/domain/medicines/pill-merge';

import { at, Patient, UTC } from '../support/medicines';
import { anAccount, serverForTests } from '../support/server';

const server = serverForTests();

async function pairTaking(fields) {
  const { api } = await anAccount(server);
  const a = await Patient.taking(fields);
  const b = Object.assign(await new Patient(a.clock).open(), { pillId: a.pillId });
  async function sync() {
    for (const { store } of [a, b, a, b]) await exchangeChanges(store, api);
  }
  await sync();
  const onBoth = async (read) => {
    await sync();
    const [first, second] = [await read(a), await read(b)];
    expect(second).toEqual(first);
    return first;
  };
  return { a, b, sync, onBoth };
}

const noticesOn = ({ store }: Patient) => store.device.get(noticesKey).map(({ about }) => about);

test('A moves a time and takes the dose while B changes the amount: both hold, and nothing rings again', async () => {
  const { a, b, onBoth } = await pairTaking({ times: ['20:00'] });
  await a.on('01 18:00').edit({ times: ['19:00'] });
  await a.on('01 19:00').answer('01 19:00');
  await b.on('01 19:30').edit({ dose: '12 units' });
  expect(await onBoth((each) => each.rings(1))).toEqual(['02 19:00']);
  expect(await onBoth((each) => labelAt(each.medicine, at('02 19:00')).dose)).toBe('12 units');
  expect(await onBoth(noticesOn)).toEqual([]);
});

test('a dose changed on a device whose clock is fast is the same wherever it is read', async () => {
  const { a, b, onBoth } = await pairTaking({ times: ['08:00'] });
  await b.on('01 07:00').answer('01 08:00');
  await b.on('01 09:00').edit({ dose: '12 units' });
  a.on('01 07:30');
  expect(await onBoth(async (each) => (await each.statuses()).slice(0, 2).map(({ dose }) => dose))).toEqual([
    '10 units',
    '12 units',
  ]);
});

test('an answer to the old time, from a device that had not synced, counts for the new one', async () => {
  const { a, b, onBoth } = await pairTaking({ times: ['20:00'] });
  await a.on('01 12:00').edit({ times: ['22:00'] });
  await b.on('01 20:00').answer('01 20:00');
  expect(await onBoth(async (each) => [await each.history(), await each.rings(1)])).toEqual([
    ['01 22:00 taken'],
    ['02 22:00'],
  ]);
});

test('Taken outranks a later Skip from a device that had not seen it', async () => {
  const { a, b, onBoth } = await pairTaking({ times: ['08:00'] });
  await a.on('01 08:05').answer('01 08:00');
  await b.on('01 09:00').answer('01 08:00', 'skipped');
  expect(await onBoth((each) => each.taken())).toEqual(['01 08:05 Lantus 10 units']);
});

test('two changes of one dose are shown on both devices, and a pause undoes neither', async () => {
  const { a, b, onBoth } = await pairTaking({ times: ['08:00'] });
  await a.on('01 06:00').edit({ dose: '8 units', active: false });
  await b.on('01 07:00').edit({ dose: '12 units' });
  expect(await onBoth((each) => [noticesOn(each).length, labelAt(each.medicine, at('02 08:00')).dose])).toEqual([
    1,
    '12 units',
  ]);
  expect(await a.rings()).toEqual([]);
});

test('one pill added on two devices merges into one, which keeps the doses of both and of a device that was behind', async () => {
  const { a, b, sync, onBoth } = await pairTaking({ name: 'Other', times: [] });
  a.pillId = await a.add({ times: ['08:00'] });
  b.pillId = await b.add({ times: ['08:00', '20:00'], name: 'lantus ' });
  await a.on('01 08:00').answer('01 08:00');
  await b.answer('01 08:00');
  await sync();

  const pair = pillNamesakes(allMedicines(a.store));
  await settleNamesakes(a.on('01 21:00').store, pair, true, UTC);
  b.pillId = pair.going.id;
  await b.on('02 08:01').answer('02 08:00');
  expect(await onBoth((each) => each.history())).toEqual(['01 08:00 taken', '01 20:00 -', '02 08:00 taken']);
  expect(await onBoth((each) => each.rings())).toEqual(['02 20:00', '03 08:00']);
  expect(await onBoth(async (each) => (await each.taken()).length)).toBe(2);
  expect(await onBoth(({ store }) => [pillNamesakes(allMedicines(store)), store.pills.live.length])).toEqual([
    undefined,
    2,
  ]);
});

test('two of one name that are kept apart are not asked about on any device', async () => {
  const { a, onBoth } = await pairTaking({});
  await a.add({ dose: '20 units' });
  await settleNamesakes(a.store, pillNamesakes(allMedicines(a.store)), false, UTC);
  expect(await onBoth(({ store }) => [pillNamesakes(allMedicines(store)), store.pills.live.length])).toEqual([
    undefined,
    2,
  ]);
});

test('taking the other device’s dose also takes its start', async () => {
  const { a, b, sync, onBoth } = await pairTaking({ times: ['08:00'] });
  await a.on('01 06:00').edit({ dose: '8 units' });
  await b.on('01 07:00').edit({ dose: '12 units', start: 'date', startDate: '2026-03-20' });
  await sync();
  await takeOtherValue(a.store, (await readConflicts(a.store))[0]);
  expect(await onBoth((each) => [noticesOn(each), labelAt(each.medicine, at('02 08:00')).dose])).toEqual([
    [],
    '8 units',
  ]);
});

test('the same change on both devices, an hour apart, is no conflict', async () => {
  const { a, b, onBoth } = await pairTaking({ times: ['08:00'] });
  await a.on('01 06:00').edit({ dose: '8 units' });
  await b.on('01 07:00').edit({ dose: '8 units' });
  expect(await onBoth(noticesOn)).toEqual([]);
});

test('doses that were waiting when two pills were merged keep their own amounts', async () => {
  const { a, onBoth } = await pairTaking({ times: ['08:00'] });
  await a.add({ times: ['20:00'], dose: '14 units' });
  await settleNamesakes(a.on('01 20:05').store, pillNamesakes(allMedicines(a.store)), true, UTC);
  const amounts = await onBoth(async (each) => (await each.statuses()).slice(0, 4).map(({ dose }) => dose));
  expect(amounts).toEqual(['10 units', '14 units', '10 units', '14 units']);
});
