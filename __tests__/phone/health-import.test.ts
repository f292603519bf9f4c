import { Platform } from 'react-native';

import { turnOn } from '@/services/health/access';
import { importSamples } from '@/services/health/import';
import { openHealthStore } from '@/services/health/open';
import { NO_COUNTS } from '@/src/db/health/import';
import { healthLink, updateHealthLink } from '@/src/db/health/link';
import { HOUR_MS } from '@/src/domain/time/wall-clock';

import { fakeHealth } from '../support/fake-health';
import { aReading, PROFILE, storeWithProfile } from '../support/records';

const isIos = Platform.OS === 'ios';
const at = (time: string) => Date.parse(`2026-03-14T${time}Z`);
const addGlucose = (amount: number, time: number, more = {}) =>
  fakeHealth.add({ kind: 'glucose', amount, time, ...more });
const addHourly = (count: number, before: number) =>
  Array.from({ length: count }, (_, hour) => addGlucose(100, before - hour * HOUR_MS));

async function phone() {
  const { store } = await storeWithProfile();
  const health = (await openHealthStore())!;
  await turnOn(store, health, PROFILE.id, 'read');
  const run = (offset = 0) => importSamples(store, health, () => offset);
  const counts = async (offset = 0) => (await run(offset))?.counts;
  return { store, run, counts, live: () => store.readings.live(PROFILE.id) };
}

beforeEach(() => fakeHealth.reset());

test('samples arrive in mg/dL and kg with their meal tags, and bad ones are counted', async () => {
  const { store, counts, live } = await phone();
  const first = addGlucose(95, at('07:00'), { side: 'fasting' });
  addGlucose(160, at('14:00'), { side: 'after' });
  addGlucose(110, at('16:00'), { side: 'before', meal: 'lunch' });
  addGlucose(1.1 * 18, at('22:00'));
  for (const amount of [19, 601, NaN]) addGlucose(amount, at('23:00'));
  addGlucose(100, Date.now() + HOUR_MS);
  fakeHealth.add({ kind: 'weight', amount: 81.5, time: at('07:30') });
  fakeHealth.add({ kind: 'weight', amount: 401, time: at('08:30') });
  fakeHealth.add({ kind: 'weight', amount: 82, time: at('07:30') - 24 * HOUR_MS });

  expect(await counts()).toEqual({ imported: 6, known: 0, invalid: 5, weights: 2 });
  expect(await store.entries.live(PROFILE.id)).toMatchObject([
    { weightKg: 82 },
    { weightKg: 81.5, takenAt: at('07:30') },
  ]);
  expect(await live()).toMatchObject([
    { glucoseMgdl: 95, period: 'before_breakfast', weightKg: null, source: 'health', healthSampleId: first.id },
    { glucoseMgdl: 160, period: 'after_lunch' },
    { glucoseMgdl: 110, period: isIos ? 'before_dinner' : 'before_lunch' },
    { glucoseMgdl: 1.1 * 18.016, period: 'other' },
  ]);
});

test('it pages through everything, then reads only what is new, however old its date', async () => {
  const { counts, live } = await phone();
  const samples = addHourly(2500, at('12:00'));
  expect(await counts()).toEqual({ ...NO_COUNTS, imported: 2500 });
  expect(await counts()).toEqual(NO_COUNTS);

  for (const sample of samples.slice(0, 1200)) fakeHealth.delete(sample);
  addHourly(1100, Date.parse('2019-01-01'));
  expect(await counts()).toEqual({ ...NO_COUNTS, imported: 1100 });
  expect(await live()).toHaveLength(3600);
});

test('a known sample is skipped even after an edit, a delete or a change of zone', async () => {
  const { store, counts, live } = await phone();
  for (const time of ['22:00', '22:30', '23:00']) addGlucose(100, at(time));
  await counts();
  const [edited, deleted] = await live();
  await store.save({
    readings: [
      { ...edited, glucoseMgdl: 140, takenAt: at('09:00') - 240 * HOUR_MS },
      { ...deleted, deleted: true },
    ],
  });

  await updateHealthLink(store, PROFILE.id, { cursors: {} });
  expect(await counts(540)).toEqual({ ...NO_COUNTS, known: 3 });
  expect((await live()).map(({ glucoseMgdl }) => glucoseMgdl)).toEqual([140, 100]);
});

test('a weight comes once: not after its entry was deleted, nor when its day has it already', async () => {
  const { store, counts } = await phone();
  await store.save({ readings: [aReading('2026-03-14 08:00', { weightKg: 81.5 })] });
  for (const amount of [81.52, 82]) fakeHealth.add({ kind: 'weight', amount, time: at('07:30') });
  expect(await counts()).toEqual({ ...NO_COUNTS, imported: 1, weights: 1, known: 1 });
  const [entry] = await store.entries.live(PROFILE.id);
  await store.save({ entries: [{ ...entry, deleted: true }] });
  await updateHealthLink(store, PROFILE.id, { cursors: {} });
  expect(await counts()).toEqual({ ...NO_COUNTS, known: 2 });
});

test('our own samples, and one that was also typed in, are not imported', async () => {
  const { store, counts } = await phone();
  await store.save({ readings: [aReading('2026-03-14 08:00', { glucoseMgdl: 104 })] });
  addGlucose(104, at('08:00:40'));
  addGlucose(150, at('09:00'), { isOurs: true, syncId: 'glucose-log/any/glucose', version: 1 });
  expect(await counts()).toEqual({ ...NO_COUNTS, known: 1 });
});

test('two phones give one sample the same reading id', async () => {
  const [first, second] = [await phone(), await phone()];
  addGlucose(100, at('08:00'));
  await Promise.all([first.run(), second.run()]);
  expect((await first.live())[0].id).toBe((await second.live())[0].id);
});

test('an import that fails midway keeps its pages, and the next one completes it', async () => {
  const { run, live } = await phone();
  addHourly(2500, at('12:00'));
  fakeHealth.failsOn = () => fakeHealth.calls.length === 2;
  expect(await run()).toMatchObject({ counts: { imported: 1000 }, failure: { error: expect.any(Error) } });
  expect((await run())?.counts.imported).toBe(1500);
  expect(await live()).toHaveLength(2500);
});

if (isIos) {
  test('a sample keeps the zone that it names, and so its meal; any other takes the phone’s', async () => {
    const { counts, live } = await phone();
    addGlucose(100, at('02:00'), { side: 'before', zoneName: 'Asia/Kolkata' });
    addGlucose(110, at('13:00'), { zoneName: 'Nowhere/Known' });
    addGlucose(120, at('14:00'));
    await counts(-300);
    expect(await live()).toMatchObject([
      { utcOffsetMinutes: 330, period: 'before_breakfast' },
      { utcOffsetMinutes: -300 },
      { utcOffsetMinutes: -300 },
    ]);
  });

  test('a hidden denial imports nothing, and loses nothing once reading is allowed', async () => {
    fakeHealth.agreesTo.delete('read glucose');
    const { counts } = await phone();
    addGlucose(100, at('08:00'));
    addGlucose(150, at('09:00'), { isOurs: true, syncId: 'glucose-log/any/glucose', version: 1 });
    expect(await counts()).toEqual(NO_COUNTS);
    fakeHealth.agreesTo.add('read glucose');
    expect(await counts()).toEqual({ ...NO_COUNTS, imported: 1 });
  });
} else {
  test('access withdrawn later turns reading off', async () => {
    const { store, run } = await phone();
    fakeHealth.agreesTo.clear();
    expect(await run()).toBeNull();
    expect(healthLink(store)).toMatchObject({ reads: false, denied: 'read' });
  });

  test('access to the history that is granted later brings the older samples, once', async () => {
    fakeHealth.agreesTo.delete('read history');
    const { counts, live } = await phone();
    addGlucose(100, Date.now() - 24 * HOUR_MS);
    addGlucose(110, Date.now() - 2000 * HOUR_MS);
    addGlucose(150, Date.now() - 3000 * HOUR_MS, { isOurs: true, syncId: 'glucose-log/any/glucose', version: 1 });
    expect(await counts()).toEqual({ ...NO_COUNTS, imported: 1 });
    expect(await counts()).toEqual(NO_COUNTS);
    fakeHealth.agreesTo.add('read history');
    expect(await counts()).toEqual({ ...NO_COUNTS, imported: 1 });
    expect(await counts()).toEqual(NO_COUNTS);
    expect((await live()).map(({ glucoseMgdl }) => glucoseMgdl)).toEqual([110, 100]);
  });

  test('the bare token that release 0.3.0 kept leads to a full read', async () => {
    const { store, counts } = await phone();
    addGlucose(100, at('08:00'));
    await updateHealthLink(store, PROFILE.id, { cursors: { glucose: `BloodGlucose:${fakeHealth.log.length}` } });
    expect(await counts()).toEqual({ ...NO_COUNTS, imported: 1 });
  });

  test('an expired token leads to a full read, and a sample keeps its own zone', async () => {
    const { counts, live } = await phone();
    addGlucose(100, at('08:00'));
    await counts();
    addGlucose(120, at('09:00'), { offsetMinutes: 330 });
    fakeHealth.tokensExpired = true;
    expect(await counts()).toEqual({ ...NO_COUNTS, imported: 1, known: 1 });
    expect((await live())[1].utcOffsetMinutes).toBe(330);
  });
}
