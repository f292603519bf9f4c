import { madeUpProfile } from '@/scripts/made-up-readings';
import { previewImport, storeImport } from '@/services/csv/importer';
import { Cancelled, createPacer } from '@/services/csv/pacer';
import { undoLastImport, undoRecordOf } from '@/src/db/csv/undo';
import { updateReading } from '@/src/db/readings/readings';
import { loadStore } from '@/src/db/storage/open';
import type { Store } from '@/src/db/store';
import { EVERYONE } from '@/src/domain/csv/answers';
import { DAY_MS } from '@/src/domain/time/wall-clock';

import { exportOf, imported, importInto, JOB, newStore, NOW, readyPreview } from '../support/csv';
import { aPill, aReading, PROFILE, storeWithProfile } from '../support/records';

const FILE = 'date,time,period,glucose,unit,pills\n2026-05-01,08:00,bedtime,113,mg/dL,METFORMIN;Gliclazide';

test('export guards formulas and keeps a semicolon inside a pill name', async () => {
  const store = await newStore();
  const pills = [aPill({ name: '=A;B' }), aPill({ name: '+C' })];
  const reading = aReading('2026-05-01 08:00', { pillIds: pills.map(({ id }) => id), note: '@home', weightKg: 80 });
  await store.save({ pills, readings: [reading] });
  expect(await exportOf(store)).toBe(
    `\ufeffdate,time,period,glucose,unit,weight,weight_unit,pills,note\r\n2026-05-01,08:00,before_breakfast,100,mg/dL,80.0,kg,"'=A\\;B;'+C",'@home\r\n`,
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

describe('a log that is imported again and read another way', () => {
  const LOG = 'Date,Asubuhi,Jioni\n2026-05-14,101,140\n2026-05-15,99,';
  const columns = (first?: 'before_breakfast', second?: 'bedtime') => ({
    person: EVERYONE,
    columns: {
      'Date\nAsubuhi\nJioni': [
        { role: 'date' },
        { role: 'glucose', period: first },
        { role: 'glucose', period: second },
      ] as const,
    },
  });

  test.each([
    ['given periods', columns(), columns('before_breakfast', 'bedtime')],
    ['without its periods', columns('before_breakfast', 'bedtime'), columns()],
  ])('adds only what is new, %s', async (_, earlier, later) => {
    const { store } = await imported(LOG, earlier);
    expect(await importInto(store, `${LOG}150\n2026-05-16,101,`, later)).toMatchObject({ imported: 2, skipped: 3 });
  });

  test('does not double a grid whose times were left out before', async () => {
    const { store } = await imported('Date,Fasting,Bedtime\n2026-05-14,101,140');
    const withTimes = 'Date,Time,Fasting,Time,Bedtime\n2026-05-14,06:45,101,22:30,140';
    expect(await importInto(store, withTimes)).toMatchObject({ imported: 0, skipped: 2 });
  });

  const timed = (...rows: string[]) => ['Date,Time,Glucose', ...rows].join('\n2026-05-');

  test.each([
    ['12', timed('14,7:05,104', '14,12:30,124', '14,6:15,144')],
    ['evening', timed('14,7:05,104', '14,9:30,124')],
    ['pm', timed('14,9:30,104', '15,8:45,124')],
  ] as const)('adds nothing when its clock changes to or from %s', async (clock, file) => {
    for (const [earlier, later] of [
      ['24', clock],
      [clock, '24'],
    ] as const) {
      const { store } = await imported(file, { clock: earlier });
      expect(await importInto(store, file, { clock: later })).toMatchObject({ imported: 0 });
    }
  });

  test.each([
    ['no period', timed('14,07:00,101'), 'Date,Time,Fasting\n2026-05-14,07:00,101'],
    [
      'another meal, also on a day of one reading',
      'Date,Fasting,After lunch\n2026-05-14,101,140\n2026-05-15,,150',
      'Date,Fasting,Post meal\n2026-05-14,101,140\n2026-05-15,,150',
    ],
  ])('adds nothing where it was read with %s', async (_, earlier, later) => {
    expect(await importInto((await imported(earlier)).store, later)).toMatchObject({ imported: 0 });
  });

  test('is told from an evening log that shares an hour and a value with the morning’s', async () => {
    const { store } = await imported(timed('14,07:00,101', '15,07:00,102', '16,07:00,103'));
    const evenings = timed('14,7:00,140', '15,7:00,102', '16,7:00,150');
    expect(await importInto(store, evenings, { clock: 'pm' })).toMatchObject({ imported: 3 });
  });

  test.each([
    ['another period', 'Date,Fasting\n2026-05-14,101'],
    ['another meter', 'Date,Glucose\n2026-05-14 08:00,101\n2026-05-14 09:00,155'],
  ])('is told from a log of %s that shares a value', async (_, earlier) => {
    const { store } = await imported(earlier);
    expect(await importInto(store, 'Date,Bedtime,Night\n2026-05-14,101,80')).toMatchObject({ imported: 2 });
  });
});

test('an edited reading is not imported again, even on another day, but a deleted one is', async () => {
  const { store, readings } = await imported(FILE);
  for (const edit of [{ glucoseMgdl: 140 }, { takenAt: readings[0].takenAt + 40 * DAY_MS }]) {
    await updateReading(store, readings[0], edit);
    expect(await importInto(store, FILE)).toMatchObject({ imported: 0 });
  }
  await updateReading(store, readings[0], { deleted: true });
  await importInto(store, FILE);
  expect(await store.readings.live(PROFILE.id)).toMatchObject([{ takenAt: readings[0].takenAt, glucoseMgdl: 113 }]);
});

test('ids are fixed for a profile and a row, and differ between profiles', async () => {
  const { store, readings } = await imported(FILE);
  expect((await imported(FILE)).readings).toEqual(readings);
  const other = madeUpProfile({}, 2);
  await store.save({ profiles: [other] });
  const ready = await previewImport(store, other, [{ name: '', text: FILE }], {}, JOB);
  if (ready.status === 'ready') await storeImport(store, ready, 'a.csv', JOB);
  const [theirs] = await store.readings.live(other.id);
  expect(theirs.id).not.toBe(readings[0].id);
  expect(theirs.pillIds).not.toEqual(readings[0].pillIds);
});

test('a reading that arrives while the preview is showing is not doubled', async () => {
  const store = await newStore();
  const ready = await readyPreview(store, FILE);
  await store.save({ readings: [aReading('2026-05-01 08:00', { period: 'bedtime', glucoseMgdl: 113 })] });
  expect(await storeImport(store, ready, 'a.csv', JOB)).toMatchObject({ imported: 0, skipped: 1 });
});

test('after a restart, undo removes the readings and pills that the import added and nothing else', async () => {
  const { store, storage } = await storeWithProfile(() => NOW);
  const own = { pills: [aPill()], readings: [aReading('2026-05-01 07:00')] };
  await store.save(own);
  await importInto(store, FILE);
  await importInto(store, FILE);
  expect(store.pills.live).toMatchObject([{ name: 'Metformin' }, { name: 'Gliclazide', active: false }]);

  const restarted = await loadStore(storage);
  expect(await undoLastImport(restarted, PROFILE.id, JOB.pace)).toEqual({ imported: 1, weights: 0, kept: 0 });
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

describe('a weight without glucose', () => {
  const WEIGHTS = 'date,time,glucose,unit,weight,weight_unit\n2026-05-01,19:00,,,80,kg\n2026-05-02,07:00,,,81,kg';
  const own = ['2026-05-01 07:00', '2026-05-01 20:00', '2026-05-02 08:00'].map((when) => aReading(when));
  const weightsIn = async (store: Store) => (await store.readings.live(PROFILE.id)).map(({ weightKg }) => weightKg);

  test('joins the nearest stored reading, once', async () => {
    const store = await newStore();
    await store.save({ readings: own });
    expect((await readyPreview(store, WEIGHTS)).plan.remarks.weightAdded).toEqual([2, 3]);
    expect(await importInto(store, WEIGHTS)).toMatchObject({ imported: 0, weights: 2 });
    expect(await importInto(store, WEIGHTS)).toMatchObject({ imported: 0, weights: 0 });
    expect(await weightsIn(store)).toEqual([null, 80, 81]);
  });

  test.each([
    ['corrected', 78],
    ['cleared', null],
  ])('does not come back after it was %s', async (_how, weightKg) => {
    const store = await newStore();
    await store.save({ readings: own.slice(0, 2) });
    const file = `${WEIGHTS}\n2026-05-02,08:00,140,mg/dL,,`;
    await importInto(store, file);
    for (const reading of await store.readings.live(PROFILE.id)) {
      if (reading.weightKg !== null) await updateReading(store, reading, { weightKg });
    }
    expect(await importInto(store, file)).toMatchObject({ imported: 0, weights: 0 });
    expect(await weightsIn(store)).toEqual([null, weightKg, weightKg]);
  });

  test('that is taken back leaves the import before it to be undone, but for a reading edited in between', async () => {
    const { store, readings } = await imported('date,glucose\n2026-05-01,101\n2026-05-02,102\n2026-05-03,103');
    await updateReading(store, readings[1], { note: 'checked' });
    for (let cancels = 0; cancels < 2; cancels += 1) {
      const earlier = await undoRecordOf(store, PROFILE.id);
      expect(await importInto(store, WEIGHTS)).toMatchObject({ weights: 2 });
      await undoLastImport(store, PROFILE.id, JOB.pace, earlier);
    }
    expect(await undoLastImport(store, PROFILE.id, JOB.pace)).toEqual({ imported: 2, weights: 0, kept: 1 });
    expect(await store.readings.live(PROFILE.id)).toMatchObject([{ note: 'checked', weightKg: null }]);
  });

  test('is taken off by Undo, which keeps the reading and a weight edited since', async () => {
    const { store, storage } = await storeWithProfile(() => NOW);
    await store.save({ readings: own });
    await importInto(store, `${WEIGHTS}\n2026-05-01,12:00,140,mg/dL,,`);
    await updateReading(store, own[2], { weightKg: 79 });
    const restarted = await loadStore(storage);
    expect(await undoLastImport(restarted, PROFILE.id, JOB.pace)).toEqual({ imported: 1, weights: 1, kept: 0 });
    expect(await weightsIn(restarted)).toEqual([null, null, 79]);
  });
});
