import { listImports } from '@/src/db/csv/imports';
import { undoImport } from '@/src/db/csv/undo';
import { updateReading } from '@/src/db/readings/readings';
import { asAutomatic } from '@/src/db/sync/stamps';
import { OLDER_IMPORTS } from '@/src/domain/csv/recipe';

import { imported, importInto, JOB, logbookIn, newStore, NOW, preview, undoLatest } from '../support/csv';
import { aReading, PROFILE } from '../support/records';

const sheet = (...rows: string[]) =>
  ['Date,Fasting,Insulin,Bedtime,Insulin,Notes', ...rows.map((row, at) => `2026-05-1${at + 4},${row}`)].join('\n');
const [TYPO, FIXED] = [sheet('161,4,140,18,', '99,5,,,'), sheet('116,4,140,18,', '99,5,,,')];
const valuesIn = async (store) => (await logbookIn(store)).readings.map(({ glucoseMgdl }) => glucoseMgdl);
const first = async (store) => (await logbookIn(store)).readings[0];

test('a corrected value replaces the old one, and each import can be undone in turn', async () => {
  const { store, readings, doses } = await imported(TYPO);
  expect((await preview(store, FIXED)).plan.changes).toMatchObject([
    { before: { glucoseMgdl: 161 }, after: { glucoseMgdl: 116 } },
  ]);
  expect(await importInto(store, FIXED)).toMatchObject({ imported: 0, changed: 1, skipped: 5 });
  expect(await importInto(store, FIXED)).toMatchObject({ imported: 0, changed: 0, skipped: 6 });
  expect(await valuesIn(store)).toEqual([116, 140, 99]);
  expect(listImports(store, PROFILE.id)).toMatchObject([
    { counts: { changed: 1 } },
    { counts: { readings: 3, doses: 3 } },
  ]);

  expect(await undoLatest(store)).toEqual({ removed: 0, restored: 1, kept: 0 });
  expect(await logbookIn(store)).toMatchObject({
    readings: readings.map(({ id, glucoseMgdl, imported }) => ({ id, glucoseMgdl, imported })),
    doses,
  });
  expect(await undoLatest(store)).toEqual({ removed: 6, restored: 0, kept: 0 });
  expect([await valuesIn(store), store.pills.live, store.imports.live]).toEqual([[], [], []]);
});

test('undoing the earlier import leaves what the later one corrected, and the pill that it names', async () => {
  const { store } = await imported(TYPO);
  await importInto(store, sheet('116,4,140,18,', '99,5,,,', '100,6,,,'));
  await undoImport(store, PROFILE.id, listImports(store, PROFILE.id)[1].id, JOB.pace);
  expect([await valuesIn(store), store.pills.live.length]).toEqual([[116, 100], 1]);
  await undoLatest(store);
  expect([await valuesIn(store), store.pills.live]).toEqual([[], []]);
});

test('both values are kept when asked, also where the old one was corrected before', async () => {
  const { store } = await imported(TYPO);
  await importInto(store, FIXED);
  expect(await importInto(store, TYPO, { keepsBoth: true })).toMatchObject({ imported: 1, changed: 0 });
  expect((await valuesIn(store)).sort()).toEqual([116, 140, 161, 99]);
  expect(await importInto(store, TYPO)).toMatchObject({ imported: 0, changed: 0 });
});

test('added notes and doses come in, a corrected dose is replaced, and a cleared cell removes nothing', async () => {
  const { store } = await imported(sheet('101,4,140,,ok', '99,5,,,'));
  expect(await importInto(store, sheet('101,14,140,18,', '99,5,,,slept badly'))).toMatchObject({
    doses: 1,
    changed: 2,
  });
  const { readings, doses } = await logbookIn(store);
  expect(readings.map(({ note }) => note)).toEqual(['ok', '', 'slept badly']);
  expect(doses.map((dose) => dose.split(' ').pop())).toEqual(['14', '18', '5']);
  expect((await store.doses.live(PROFILE.id)).map(({ readingId }) => readingId)).toEqual(readings.map(({ id }) => id));
});

test('a corrected weight or note without glucose is replaced', async () => {
  const file = (weight, note) => `Date,Weight (kg),Note\n2026-05-14,${weight},\n2026-05-15,,${note}`;
  const { store } = await imported(file(180, 'flue'));
  expect(await importInto(store, file(80, 'flu'))).toMatchObject({ imported: 0, changed: 2 });
  expect((await logbookIn(store)).entries).toEqual(['2026-05-14 15:00 80', '2026-05-15 15:00 flu']);
});

test('an edit made in the app stays, field by field, through a correction and its Undo', async () => {
  const { store } = await imported(sheet('161,,,,old'));
  await updateReading(store, await first(store), { note: '' });
  await importInto(store, sheet('116,,,,new'));
  expect(await first(store)).toMatchObject({ glucoseMgdl: 116, note: '' });
  await updateReading(store, await first(store), { glucoseMgdl: 117 });
  expect(await importInto(store, sheet('118,,,,new'))).toMatchObject({ imported: 0, changed: 0, skipped: 1 });
  await undoLatest(store);
  expect(await undoLatest(store)).toMatchObject({ removed: 0, kept: 1 });
  expect(await first(store)).toMatchObject({ glucoseMgdl: 117, note: '' });
});

test.each([
  ['a file with another header', 'Date,Time,Sensor glucose\n2026-05-14,08:00,105'],
  ['a file that still has the old value', 'Date,Time,Glucose\n2026-05-14,08:00,105\n2026-05-14,08:00,101'],
])('another value from %s is a second reading', async (_, file) => {
  const { store } = await imported('Date,Time,Glucose\n2026-05-14,08:00,101');
  expect(await importInto(store, file)).toMatchObject({ imported: 1, changed: 0 });
});

test('a pill that was deleted is not brought back by rows that are skipped', async () => {
  const { store } = await imported(sheet('101,4,,,'));
  await store.save({ pills: store.pills.live.map((pill) => ({ ...pill, deleted: true })) });
  expect(await importInto(store, sheet('101,4,,,', '99,,,,'))).toMatchObject({ imported: 1, skipped: 2 });
  expect(store.pills.live).toEqual([]);
});

test('a sheet is warned of doubling when its columns were renamed, and another source is not', async () => {
  const { store } = await imported(TYPO);
  const renamed = TYPO.replace('Insulin', 'Humalog').replace('Insulin', 'Lantus');
  expect(await preview(store, renamed)).toMatchObject({ mayDouble: true, counts: { doses: 3 } });
  const sensor = 'Date,Time,Sensor glucose\n2026-05-14,07:00,161\n2026-05-15,07:05,150';
  expect(await preview(store, sensor)).toMatchObject({ mayDouble: false, counts: { readings: 1 } });
});

test('a typed reading is never changed', async () => {
  const store = await newStore();
  await store.save({ readings: [aReading('2026-05-14 07:00', { glucoseMgdl: 101 })] });
  expect(await importInto(store, sheet('101,,,,a note'))).toMatchObject({ imported: 0, changed: 0, skipped: 1 });
});

describe('a confirmed recipe', () => {
  const FILE = 'Who;Date;Breakfast;Jab\nAnn;2/5;25;4\nBo;3/5;26;5';
  const ANSWERS = {
    roles: { 3: { role: 'dose', of: 2 } },
    confirms: true,
    person: 'Ann',
    dateOrder: 'dmy',
    year: 2025,
    unit: 'mmol',
  } as const;

  test('is remembered for its header, until its import is undone', async () => {
    const { store } = await imported(FILE, ANSWERS);
    expect(await preview(store, `${FILE}\nAnn;4/5;27;6`)).toMatchObject({
      unsure: [],
      counts: { readings: 1, doses: 1 },
      skipped: 2,
    });
    await undoLatest(store);
    expect((await preview(store, FILE)).unsure).toEqual(
      expect.arrayContaining(['columns', 'person', 'dateOrder', 'year']),
    );
  });

  test('gives way to what another file shows, and its year is not taken for another sheet’s', async () => {
    const { store } = await imported(FILE, ANSWERS);
    const { unsure, recipe } = await preview(store, 'Who;Date;Breakfast;Jab\nAnn;5/14;140;4\nAnn;5/15;150;4');
    expect([unsure, recipe.dateOrder, recipe.unit]).toEqual([['year'], 'mdy', 'mgdl']);
  });
});

test('a file takes the place of an import that was read wrongly, but for what was edited', async () => {
  const file = 'Date,Breakfast,Jab\n2026-05-14,6.1,4\n2026-05-15,6.2,5';
  const { store, readings } = await imported(file, { roles: { 2: { role: 'glucose' } }, confirms: true });
  await updateReading(store, readings[0], { note: 'checked' });
  const roles = { 2: { role: 'dose', of: 1 } };
  expect(await preview(store, file, { roles })).toMatchObject({ mayDouble: true });
  const replaces = [listImports(store, PROFILE.id)[0].id];
  expect(await importInto(store, file, { roles, replaces })).toMatchObject({ readings: 1, doses: 2, skipped: 1 });
  expect(await logbookIn(store, 'mmol')).toMatchObject({
    lines: ['2026-05-14 07:00 before_breakfast 6.1', '2026-05-15 07:00 before_breakfast 6.2'],
    readings: [{ note: 'checked' }, {}],
    doses: { length: 2 },
  });
  expect(listImports(store, PROFILE.id)).toMatchObject([{ hasReplaced: true }]);
});

test.each([
  ['0.2.0, which stamped them like edits', undefined],
  ['0.3.0', asAutomatic(NOW)],
])('readings imported by release %s are recognised, and those read differently can be replaced', async (_, stamp) => {
  // Those releases put a night on its row's date, and noted a row only in its reading's id.
  const asBefore = (await imported('Date,Night,Fasting,Bedtime\n2026-05-14,60,101,140\n2026-05-15,61,102,141'))
    .readings;
  const store = await newStore();
  const older = asBefore.map(({ imported: _imported, automatic: _automatic, ...reading }) => reading);
  await store.write((transaction) => transaction.save({ readings: older }, stamp));
  await updateReading(store, (await logbookIn(store)).readings[1], { glucoseMgdl: 110 });

  const file = 'Date,Fasting,Bedtime,Night\n2026-05-14,101,140,60\n2026-05-15,102,141,61';
  expect(await preview(store, file)).toMatchObject({ mayDouble: true, counts: { readings: 2 }, skipped: 4 });
  await importInto(store, file, { replaces: [OLDER_IMPORTS] });
  expect(await valuesIn(store)).toEqual([110, 140, 60, 102, 141, 61]);
});
