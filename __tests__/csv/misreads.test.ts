import { EVERYONE } from '@/src/domain/csv/answers';
import type { Choices } from '@/src/domain/csv/read-file';

import { imported, newStore, preview } from '../support/csv';

/** Rows that start with a day of May 2026. */
const csv = (...rows: string[]) => rows.map((row) => row.replace(/^(?=\d\d,)/, '2026-05-')).join('\n');
const inMay = (...readings: string[]) => readings.map((reading) => `2026-05-${reading}`);

/** Answers that all numbers which may be readings are readings. */
async function confirmedColumns(file: string): Promise<Choices> {
  const first = await preview(await newStore(), file);
  if (first.status !== 'question') return {};
  return {
    columns: Object.fromEntries(
      first.tables.map(({ key, columns }) => [
        key,
        columns.map(({ role, mayBeReadings }) => ({ role: mayBeReadings ? ('glucose' as const) : role })),
      ]),
    ),
  };
}

describe('two people', () => {
  const BOTH = ['14,101,201', '15,102,202'];
  const [ANNAS, BOBS] = [
    ['14,101', '15,102'],
    ['14,201', '15,202'],
  ];
  test.each([
    ['names alone', csv('Date,Anna,Bob', ...BOTH)],
    ['names beside glucose', csv('Date,Time,Glucose Anna,Glucose Bob', '14,07:00,101,201', '15,07:00,102,202')],
    ['a name that spells "after"', csv('Date,Glucose Lena,Glucose Bob', ...BOTH)],
    ['one without a name', csv('Date,Glucose,Bob (mg/dL)', ...BOTH)],
    ['different units', csv('Date,Anna’s glucose (mmol/L),Bob’s glucose (mg/dL)', '14,5.5,201', '15,5.6,202')],
    ['taking turns', csv('Date,Glucose Anna (mg/dL),Glucose Bob (mg/dL)', '13,101,', '14,,201', '15,,202')],
    ['names above periods', csv(',Anna,,Bob,', 'Date,Fasting,Bedtime,Fasting,Bedtime', '14,101,102,201,202')],
    [
      'tables side by side',
      csv('Anna,,,Bob,', 'Date,Glucose,,Date,Glucose', '14,101,,2026-05-14,201', '15,102,,2026-05-15,202'),
    ],
    ['names in stacked headers', csv('Date,Glucose Anna', ...ANNAS, 'Date,Glucose Bob', ...BOBS)],
    ['titles over different headers', csv('Anna', 'Date,Glucose', ...ANNAS, 'Bob', 'Date,Blood sugar', ...BOBS)],
  ])('are asked about: %s', async (_, file) => {
    const choices = await confirmedColumns(file);
    expect(await preview(await newStore(), file, choices)).toMatchObject({ about: 'person' });
    const { readings, passedOver } = await imported(file, { ...choices, person: 'Bob' });
    expect(readings.map(({ glucoseMgdl }) => glucoseMgdl)).toEqual([201, 202]);
    expect(passedOver.otherPerson).toBeDefined();
  });

  test('may turn out to be one', async () => {
    const file = csv('Date,Contour,Libre', ...BOTH);
    expect((await imported(file, { ...(await confirmedColumns(file)), person: EVERYONE })).lines).toHaveLength(4);
  });

  test('do not share a weight', async () => {
    const file = csv('Date,Glucose Anna,Anna kg,Glucose Bob', '14,101,61,201');
    const choices = await confirmedColumns(file);
    const weightOf = async (person: string) => (await imported(file, { ...choices, person })).readings[0].weightKg;
    expect([await weightOf('Anna'), await weightOf('Bob')]).toEqual([61, null]);
  });

  test('are not seen in a log that goes on under a new title and header', async () => {
    const file = csv('Old meter', 'Date,Glucose', ...ANNAS, 'New meter', 'Date,Blood sugar', '15,120', '16,121');
    expect((await imported(file)).lines).toHaveLength(4);
  });
});

describe('meals', () => {
  test.each([
    csv('Date,Meal,Before,After', '14,B,100,', '14,L,,150', '14,D,100,'),
    csv('Date,,Before,After', '14,b,100,', '14,l,,150', '14,d,100,'),
    csv('Date,Meal,Timing,Glucose', '14,B,before,100', '14,L,after,150', '14,D,before,100'),
    csv('Date,Period,Glucose', '14,Before B,100', '14,After L,150', '14,Before D,100'),
  ])('are read from initials in %j', async (file) => {
    expect((await imported(file)).lines).toEqual(
      inMay('14 07:00 before_breakfast 100', '14 14:30 after_lunch 150', '14 18:00 before_dinner 100'),
    );
  });

  test.each([
    csv('Date,Meal,Before,After', '14,Kiamsha,100,150', '14,Chajio,100,'),
    csv('Date,Meal,Before,After', '14,Kiamsha,100,150', '15,Chajio,100,'),
    csv('Date,Meal,Before,After', '14,D,100,150', '14,C,100,'),
    csv('Date,Meal,Before,After', '14,Snack,100,150', '15,Night,100,'),
    csv('Date,Meal,Timing,Glucose', '14,Kiamsha,before,100', '14,Kiamsha,after,150', '15,Chajio,before,100'),
    csv('Date,Before,After,Before,After', '14,100,150,100,'),
  ])('that are not known do not become lunch in %j', async (file) => {
    const { readings, remarks } = await imported(file);
    expect(readings.map(({ period }) => period)).toEqual(['other', 'other', 'other']);
    expect(remarks.unknownMeal).toHaveLength(3);
  });
});

test('one test before and one after a meal each day keep their sides', async () => {
  const { readings } = await imported(csv('Date,Wd,Before meal,After meal', '14,Thu,100,150', '15,Fri,101,'));
  expect(readings.map(({ period }) => period)).toEqual(['before_lunch', 'after_lunch', 'before_lunch']);
});

describe('a day of bare times that never go backwards', () => {
  const rows = ['14,7:00,100', '14,9:30,150', '15,7:10,101', '15,10:00,151'];
  test.each([
    ['oldest first', csv('Date,Time,Glucose', ...rows)],
    ['newest first', csv('Date,Time,Glucose', ...[...rows].reverse())],
  ])('is asked about, %s', async (_, file) => {
    expect(await preview(await newStore(), file)).toMatchObject({ about: 'clock' });
    const timesOn = async (clock: Choices['clock']) =>
      (await imported(file, { clock })).lines.map((line) => line.split(' ')[1]);
    expect(await timesOn('evening')).toEqual(['07:00', '21:30', '07:10', '22:00']);
    expect(await timesOn('12')).toEqual(['07:00', '09:30', '07:10', '10:00']);
    expect(await timesOn('24')).toEqual(['07:00', '09:30', '07:10', '10:00']);
  });

  test.each([
    csv('Date,Time,Period,Glucose', '14,7:00,Fasting,100', '14,9:30,After breakfast,150'),
    csv('Date,Time,Glucose', '14,7:00,100', '15,9:30,150'),
  ])('is not asked about in %j', async (file) => {
    expect(await preview(await newStore(), file)).toMatchObject({ status: 'ready' });
  });
});
