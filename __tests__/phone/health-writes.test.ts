import { Platform } from 'react-native';

import { turnOff, turnOn } from '@/services/health/access';
import { importSamples } from '@/services/health/import';
import { openHealthStore } from '@/services/health/open';
import { HealthWriter } from '@/services/health/writer';
import { healthLink, updateHealthLink } from '@/src/db/health/link';
import { deleteProfile } from '@/src/db/profiles/profiles';
import { updateReading } from '@/src/db/readings/readings';
import { loadStore } from '@/src/db/storage/open';
import type { Store } from '@/src/db/store';

import { importInto } from '../support/csv';
import { fakeHealth } from '../support/fake-health';
import { anEntry, anId, aReading, PROFILE, storeWithProfile } from '../support/records';

const RELATIVE = { ...PROFILE, id: anId(), name: 'Relative' };
const amounts = (kind) => fakeHealth.ours(kind).map(({ amount }) => amount);

function follow(store: Store) {
  const writer = new HealthWriter(store, openHealthStore);
  store.subscribe(({ readings, entries }) => void writer.notice([...readings, ...entries]));
  return writer;
}

async function phone() {
  const { store, storage } = await storeWithProfile();
  await store.save({ profiles: [RELATIVE] });
  const health = (await openHealthStore())!;
  await turnOn(store, health, PROFILE.id, 'write');
  const writer = follow(store);
  const save = async (...readings) => store.save({ readings }).then(() => writer.flush());
  return { store, storage, health, writer, save };
}

beforeEach(() => fakeHealth.reset());

test('a saved reading is written in explicit units, and edits, deletes and undo follow', async () => {
  const { save } = await phone();
  const reading = aReading('2026-03-14 14:05', { glucoseMgdl: 126, weightKg: 81.5, period: 'after_lunch' });
  expect(await save(reading)).toBe('done');
  expect(fakeHealth.ours('glucose')).toMatchObject([{ amount: 126, time: reading.takenAt, side: 'after' }]);
  expect(amounts('weight')).toEqual([81.5]);

  await save({ ...reading, glucoseMgdl: 131, weightKg: null });
  expect([amounts('glucose'), amounts('weight')]).toEqual([[131], []]);
  expect(await save({ ...reading, deleted: true })).toBe('done');
  expect(fakeHealth.held.size).toBe(0);
  await save(reading);
  expect([amounts('glucose'), amounts('weight')]).toEqual([[126], [81.5]]);
});

test('a HI is not written, though its weight is, and a number corrected to HI is taken out', async () => {
  const { save } = await phone();
  const high = aReading('2026-03-14 14:05', { glucoseMgdl: 600, offScale: 'high', weightKg: 81.5 });
  await save(high);
  expect([amounts('glucose'), amounts('weight')]).toEqual([[], [81.5]]);
  await save({ ...high, glucoseMgdl: 580, offScale: null });
  expect(amounts('glucose')).toEqual([580]);
  await save(high);
  expect(amounts('glucose')).toEqual([]);
});

test('a relative’s readings, imported ones and those saved while it is off never enter', async () => {
  const { store, save } = await phone();
  await save(
    aReading('2026-03-14 08:00', { profileId: RELATIVE.id }),
    aReading('2026-03-14 09:00', { source: 'csv' }),
    aReading('2026-03-14 10:00', { source: 'health', healthSampleId: 'A' }),
  );
  await turnOff(store, PROFILE.id, 'write');
  await save(aReading('2026-03-14 11:00'));
  expect(fakeHealth.calls).toEqual([]);
});

test('history that arrives by sync is not written, nor a version that sync repeats', async () => {
  const { store, writer, save } = await phone();
  const reading = aReading('2026-03-14 08:00');
  await save(reading);
  expect(writer.notice([aReading('2020-01-01 08:00'), ...(await store.readings.live(PROFILE.id))])).toBe(false);
});

test('two phones that share a health store leave one sample', async () => {
  const [first, second] = [await phone(), await phone()];
  const reading = aReading('2026-03-14 08:00');
  await first.save(reading);
  await second.save(reading);
  expect(amounts('glucose')).toEqual([100]);
});

test('a failed write keeps the reading, and is made good after a restart', async () => {
  const { storage, writer, save } = await phone();
  fakeHealth.failsOn = () => true;
  expect(await save(aReading('2026-03-14 08:00'))).toBe('failed');
  expect(writer.waiting.get()).toBe(1);

  fakeHealth.failsOn = () => false;
  const restarted = await loadStore(storage);
  expect(await restarted.readings.live(PROFILE.id)).toHaveLength(1);
  expect(await follow(restarted).flush()).toBe('done');
  expect(amounts('glucose')).toEqual([100]);
});

test('one failing sample holds up no other, and a store that is down is not hammered', async () => {
  const { writer, save } = await phone();
  const many = () => Array.from({ length: 50 }, () => aReading('2026-03-14 08:00'));
  fakeHealth.failsOn = () => fakeHealth.calls.length === 1;
  await save(...many());
  expect([amounts('glucose').length, writer.waiting.get()]).toEqual([49, 1]);

  fakeHealth.calls = [];
  fakeHealth.failsOn = () => true;
  await save(...many());
  expect([fakeHealth.calls.length, writer.waiting.get()]).toEqual([5, 51]);
});

test('what waited for one profile is dropped when another is linked', async () => {
  const { store, health, writer, save } = await phone();
  fakeHealth.failsOn = () => true;
  await save(aReading('2026-03-14 08:00'));
  fakeHealth.failsOn = () => false;
  await updateHealthLink(store, RELATIVE.id);
  expect(healthLink(store)).toMatchObject({ writesSince: null, reads: false });
  await turnOn(store, health, RELATIVE.id, 'write');
  await writer.flush();
  expect([fakeHealth.held.size, writer.waiting.get()]).toEqual([0, 0]);
});

test('access withdrawn later turns writing off, and refusing only weight still writes glucose', async () => {
  const { store, save } = await phone();
  fakeHealth.agreesTo.delete('write weight');
  expect(await save(aReading('2026-03-14 08:00', { weightKg: 80 }))).toBe('done');
  expect([amounts('glucose'), amounts('weight')]).toEqual([[100], []]);

  fakeHealth.agreesTo.clear();
  expect(await save(aReading('2026-03-14 09:00'))).toBe('denied');
  expect(healthLink(store)).toMatchObject({ writesSince: null, denied: 'write' });
});

test('deleting the profile ends the link and leaves the health store as it is', async () => {
  const { store, writer, save } = await phone();
  await save(aReading('2026-03-14 08:00'));
  await deleteProfile(store, PROFILE.id);
  await writer.flush();
  expect([healthLink(store), amounts('glucose')]).toEqual([null, [100]]);
});

test('a typed weight is written and its deletion follows, but one from the health store is not written back', async () => {
  const { store, health, writer } = await phone();
  fakeHealth.add({ kind: 'weight', amount: 80, time: Date.parse('2026-03-14T08:00Z') });
  await turnOn(store, health, PROFILE.id, 'read');
  expect((await importSamples(store, health, () => 0))?.counts).toMatchObject({ weights: 1 });
  const typed = anEntry('2026-03-15 08:00', { weightKg: 79 });
  await store.save({ entries: [typed, anEntry('2026-03-15 09:00', { note: 'Ill' })] });
  expect(await writer.flush()).toBe('done');
  expect([amounts('glucose'), amounts('weight')]).toEqual([[], [79]]);
  await store.save({ entries: [{ ...typed, deleted: true }] });
  await writer.flush();
  expect(amounts('weight')).toEqual([]);
});

test('a weight that an earlier import joined to a reading is not written until it is changed', async () => {
  const { store, writer, save } = await phone();
  const reading = aReading('2026-03-14 12:00', { weightKg: 80, joinedWeightKg: 80 });
  await save(reading);
  expect(amounts('weight')).toEqual([]);
  await updateReading(store, (await store.readings.live(PROFILE.id))[0], { weightKg: 79 });
  await writer.flush();
  expect(amounts('weight')).toEqual([79]);
});

test('a weight from a CSV file is not written', async () => {
  const { store, writer, save } = await phone();
  await save(aReading('2026-03-14 08:00'));
  expect(await importInto(store, 'date,time,glucose,weight (kg)\n2026-03-14,07:00,,80')).toMatchObject({ entries: 1 });
  await writer.flush();
  expect([amounts('glucose'), amounts('weight')]).toEqual([[100], []]);
});

test('turning on either direction leaves the other working', async () => {
  const { store, health, save } = await phone();
  await turnOn(store, health, PROFILE.id, 'read');
  expect(await save(aReading('2026-03-14 08:00'))).toBe('done');
  await turnOn(store, health, PROFILE.id, 'write');
  fakeHealth.add({ kind: 'glucose', amount: 90, time: Date.parse('2026-03-15T08:00Z') });
  expect((await importSamples(store, health))?.counts.imported).toBe(1);
});

test('a reading a few minutes ahead of the clock is written', async () => {
  const { save } = await phone();
  const soon = new Date(Date.now() + 4 * 60_000).toISOString().slice(0, 16).replace('T', ' ');
  expect(await save(aReading(soon, { glucoseMgdl: 126 }))).toBe('done');
  expect(amounts('glucose')).toEqual([126]);
});

if (Platform.OS === 'android') {
  test('a deletion that meets the rate limit waits, and is done later', async () => {
    const { save, writer } = await phone();
    const reading = aReading('2026-03-14 08:00');
    await save(reading);
    fakeHealth.isRateLimited = true;
    expect(await save({ ...reading, deleted: true })).toBe('failed');
    fakeHealth.isRateLimited = false;
    expect(await writer.flush()).toBe('done');
    expect(fakeHealth.held.size).toBe(0);
  });
}
