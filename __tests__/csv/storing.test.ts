import { madeUpProfile } from '@/scripts/made-up-readings';
import { storeImport } from '@/services/csv/importer';
import { Cancelled, createPacer } from '@/services/csv/pacer';
import { updateReading } from '@/src/db/readings/readings';
import { loadStore } from '@/src/db/storage/open';
import { DAY_MS } from '@/src/domain/time/wall-clock';

import { exportOf, imported, importInto, JOB, newStore, NOW, readyPreview, undoLatest } from '../support/csv';
import { aPill, aReading, PROFILE, storeWithProfile } from '../support/records';

const FILE = 'date,time,period,glucose,unit,pills\n2026-05-01,08:00,bedtime,113,mg/dL,METFORMIN;Gliclazide';

test('export guards formulas and keeps a semicolon inside a pill name', async () => {
  const store = await newStore();
  const pills = [aPill({ name: '=A;B' }), aPill({ name: '+C' })];
  const reading = aReading('2026-05-01 08:00', {
    pillIds: pills.map(({ id }) => id),
    note: '@home\n=1+1',
    weightKg: 80,
  });
  await store.save({ pills, readings: [reading] });
  expect(await exportOf(store)).toBe(
    `\ufeffdate,time,period,glucose,unit,weight,weight_unit,pills,note\r\n2026-05-01,08:00,before_breakfast,100,mg/dL,80.0,kg,"'=A\\;B;'+C","'@home\n'=1+1"\r\n`,
  );
});

test.each([
  ['the same value in mmol/L', 'period,glucose\n2026-05-01,08:00,bedtime,6.3 mmol/L', 0],
  ['no period', 'glucose\n2026-05-01,08:00,113', 0],
  ['another period', 'period,glucose\n2026-05-01,08:00,other,113', 1],
  ['another value', 'period,glucose\n2026-05-01,08:00,bedtime,114', 1],
  ['another minute', 'period,glucose\n2026-05-01,08:01,bedtime,113', 1],
])('against a typed reading, a row with %s', async (_, rest, count) => {
  const store = await newStore();
  await store.save({ readings: [aReading('2026-05-01 08:00', { period: 'bedtime', glucoseMgdl: 113 })] });
  expect(await importInto(store, `date,time,${rest}`)).toMatchObject({ imported: count, skipped: 1 - count });
});

test.each([
  ['another period', 'Date,Fasting\n2026-05-14,101'],
  ['another time', 'Date,Time,Glucose\n2026-05-14,07:00,101'],
  ['no time', 'Date,Glucose\n2026-05-14,101'],
])('an equal value with %s is no duplicate', async (_, earlier) => {
  const { store } = await imported(earlier);
  expect(await importInto(store, 'Date,Bedtime\n2026-05-14,101')).toMatchObject({ imported: 1, skipped: 0 });
});

test('an edited reading is not imported again, even on another day, but a deleted one is', async () => {
  const { store, readings } = await imported(FILE);
  for (const edit of [{ glucoseMgdl: 140 }, { takenAt: readings[0].takenAt + 40 * DAY_MS }]) {
    await updateReading(store, (await store.readings.live(PROFILE.id))[0], edit);
    expect(await importInto(store, FILE)).toMatchObject({ imported: 0 });
  }
  await updateReading(store, (await store.readings.live(PROFILE.id))[0], { deleted: true });
  await importInto(store, FILE);
  expect(await store.readings.live(PROFILE.id)).toMatchObject([{ takenAt: readings[0].takenAt, glucoseMgdl: 113 }]);
});

test('ids are fixed for a profile and a row, and differ between profiles', async () => {
  const { store, readings } = await imported(FILE);
  expect((await imported(FILE)).readings).toEqual(readings);
  const other = madeUpProfile({}, 2);
  await store.save({ profiles: [other] });
  await importInto(store, FILE, { profile: other });
  const [theirs] = await store.readings.live(other.id);
  expect(theirs.id).not.toBe(readings[0].id);
  expect(theirs.pillIds).not.toEqual(readings[0].pillIds);
});

test('a reading that arrives while the preview is showing is not doubled', async () => {
  const store = await newStore();
  const ready = await readyPreview(store, FILE);
  await store.save({ readings: [aReading('2026-05-01 08:00', { period: 'bedtime', glucoseMgdl: 113 })] });
  expect(await storeImport(store, ready, 'a.csv', JOB)).toMatchObject({ counts: { readings: 0 }, skipped: 1 });
});

test('after a restart, undo removes the readings and pills that the import added and nothing else', async () => {
  const { store, storage } = await storeWithProfile(() => NOW);
  const own = { pills: [aPill()], readings: [aReading('2026-05-01 07:00')] };
  await store.save(own);
  await importInto(store, FILE);
  await importInto(store, FILE);
  expect(store.pills.live).toMatchObject([{ name: 'Metformin' }, { name: 'Gliclazide', active: false }]);

  const restarted = await loadStore(storage);
  expect(await undoLatest(restarted)).toEqual({ removed: 1, restored: 0, kept: 0 });
  expect(await restarted.readings.live(PROFILE.id)).toMatchObject([{ id: own.readings[0].id }]);
  expect(restarted.pills.live).toMatchObject([{ id: own.pills[0].id }]);
});

test('a cancelled import stores nothing', async () => {
  const { store, storage } = await storeWithProfile(() => NOW);
  const before = new Map(storage.values);
  const pacer = createPacer(() => undefined);
  const storing = storeImport(store, await readyPreview(store, FILE), 'a.csv', { ...JOB, pace: pacer.pace });
  pacer.cancel();
  await expect(storing).rejects.toBeInstanceOf(Cancelled);
  expect(storage.values).toEqual(before);
});

test('duplicates are found on a day whose readings were logged out of order', async () => {
  const store = await newStore();
  for (const time of ['20:00', '07:00', '12:00']) await store.save({ readings: [aReading(`2026-05-01 ${time}`)] });
  expect(await importInto(store, await exportOf(store))).toMatchObject({ imported: 0, skipped: 3 });
});
