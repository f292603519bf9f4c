import { lastLabResults } from '@/src/db/entries/entries';
import { chartDataOf } from '@/src/domain/charts/chart-data';
import { chartWindow } from '@/src/domain/charts/chart-range';
import { a1cIn } from '@/src/domain/entries/a1c';
import { dayFromText, dayToText } from '@/src/domain/time/wall-clock';
import { entryFormSchema } from '@/src/validators/entries/entry-form';

import { anEntry, aReading, PROFILE, storeWithProfile } from '../support/records';

test.each([
  [4, 20],
  [5, 31],
  [5.7, 39],
  [6, 42],
  [6.5, 48],
  [7, 53],
  [8, 64],
  [9, 75],
  [10, 86],
  [11, 97],
  [12, 108],
])('%d%% is %d mmol/mol, as in the NGSP–IFCC table', (percent, mmolMol) => {
  expect(a1cIn({ value: percent, unit: 'percent' }, 'mmolMol').value).toBe(mmolMol);
  expect(a1cIn({ value: mmolMol, unit: 'mmolMol' }, 'percent').value).toBe(percent);
});

const NOW = Date.parse('2026-03-14T08:40:30Z');
const parse = (typed) =>
  entryFormSchema({ weightSystem: 'us', now: () => NOW, zone: () => 0 }).safeParse({
    ...{ weight: '', a1c: '', a1cUnit: 'percent', note: '' },
    ...typed,
  });
const problemOf = (typed) => parse(typed).error.issues.map(({ path, message }) => `${path} ${message}`);

test('an A1c is kept as typed, and one under the wrong unit is refused', () => {
  expect(parse({ a1c: '7,2' }).data).toMatchObject({ a1c: { value: 7.2, unit: 'percent' }, takenAt: NOW });
  expect(parse({ a1c: '55', a1cUnit: 'mmolMol' }).data.a1c).toEqual({ value: 55, unit: 'mmolMol' });
  expect(problemOf({ a1c: '72' })).toEqual(['a1c entries.problem.otherUnit']);
  expect(problemOf({ a1c: '9', a1cUnit: 'mmolMol' })).toEqual(['a1c entries.problem.otherUnit']);
});

test('an entry needs something in it, and a date that has come', () => {
  expect(problemOf({ note: '  ' })).toEqual(['weight entries.problem.empty']);
  expect(problemOf({ note: 'Ill', date: '2026-03-15' })).toEqual(['date readings.entry.problem.futureDate']);
  expect(parse({ weight: '176.4' }).data.weightKg).toBeCloseTo(80.01, 2);
});

test('the weight line holds the weights of readings and of entries, in order', () => {
  const readings = [aReading('2026-03-12 08:00', { weightKg: 80 }), aReading('2026-03-13 08:00')];
  const entries = [
    anEntry('2026-03-10 07:00', { weightKg: 82 }),
    anEntry('2026-03-12 07:00', { weightKg: 81 }),
    anEntry('2026-03-14 07:00', { note: 'No weight' }),
  ];
  const { weight } = chartDataOf({ readings, entries }, chartWindow('week', dayFromText('2026-03-14'), 0), PROFILE);
  expect(weight.map(({ value }) => value)).toEqual([82, 80.5]);
});

test('the last lab results are found behind years of weights, and none after the day asked for', async () => {
  const { store } = await storeWithProfile();
  const result = (date, value, more?) => anEntry(`${date} 09:00`, { a1c: { value, unit: 'percent' }, ...more });
  const weights = Array.from({ length: 700 }, (_, day) =>
    anEntry(`${dayToText(19_700 + day)} 07:00`, { weightKg: 80 }),
  );
  const results = [result('2020-01-01', 9), result('2023-01-01', 8), result('2026-01-01', 7), result('2026-06-01', 6)];
  await store.save({ entries: [...weights, ...results, result('2026-02-01', 5, { deleted: true })] });
  const found = await lastLabResults(store, PROFILE.id, dayFromText('2026-03-14'), 2);
  expect(found.map(({ a1c }) => a1c.value)).toEqual([7, 8]);
});
