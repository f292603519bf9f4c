import { EVERYONE } from '@/src/domain/csv/answers';
import type { Choices } from '@/src/domain/csv/read-file';

import { imported, newStore, preview, zipOf } from '../support/csv';

/** Rows that start with a day of May 2026. */
const csv = (...rows: string[]) => rows.map((row) => row.replace(/^(?=\d\d,)/, '2026-05-')).join('\n');
const inMay = (...readings: string[]) => readings.map((reading) => `2026-05-${reading}`);

/** Answers that all numbers which may be readings are readings. */
async function confirmedColumns(file: string | Uint8Array): Promise<Choices> {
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
  const HEAD = 'Date,Glucose';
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
    ['names on different periods', csv('Date,Anna fasting,Bob bedtime', ...BOTH)],
    ['titles over different dates', csv('Anna', HEAD, '01,101', '02,102', 'Bob', HEAD, ...BOBS)],
    ['labelled names', csv('Patient: Anna', HEAD, '01,101', '02,102', 'Name,Bob', HEAD, ...BOBS)],
    ['titles in a file from Windows', csv('Anna,', HEAD, ...ANNAS, 'Bob,', ...BOBS).replace(/\n/g, '\r\n')],
    ['titles above month titles', csv('anna', 'May 2026', HEAD, ...ANNAS, 'bob', 'May 2026', HEAD, ...BOBS)],
    ['titles that take turns', csv(HEAD, 'Anna', ...ANNAS, 'Bob', ...BOBS, 'Anna', '16,103', '17,104')],
    ['files named after them', zipOf({ 'Anna.csv': csv(HEAD, '01,101'), 'Bob.csv': csv(HEAD, ...BOBS) })],
    [
      'a file each, with a column for the name',
      zipOf({ '1.csv': csv(`${HEAD},Name`, '01,101,anna'), '2.csv': csv(`${HEAD},Name`, '14,201,bob', '15,202,bob') }),
    ],
  ])('are asked about: %s', async (_, file) => {
    const choices = await confirmedColumns(file);
    expect(await preview(await newStore(), file, choices)).toMatchObject({ about: 'person' });
    const { readings, passedOver } = await imported(file, { ...choices, person: 'Bob' });
    expect(readings.map(({ glucoseMgdl }) => glucoseMgdl)).toEqual([201, 202]);
    expect(passedOver.otherPerson).toBeDefined();
  });

  test.each([
    ['under the same header', csv(HEAD, ...ANNAS, HEAD, ...BOBS), ['@1', '@4']],
    ['under different headers', csv(HEAD, ...ANNAS, 'Date,Blood sugar', ...BOBS), ['@1', '@4']],
    ['under the same title', csv('My log', HEAD, ...ANNAS, 'My log', HEAD, ...BOBS), ['@2', '@6']],
    ['with a blank row between them', csv(HEAD, ...ANNAS, '', ...BOBS), ['@1', '@5']],
    ['with day numbers', 'May 2026\nDay,Fasting\n1,101\n2,102\nMay 2026\nDay,Fasting\n1,201\n2,202', ['@2', '@6']],
    ['side by side', csv(`${HEAD},,${HEAD}`, '14,101,,2026-05-14,201', '15,102,,2026-05-15,202'), ['@1:1', '@1:4']],
    ['in one archive', zipOf({ '1.csv': csv(HEAD, ...ANNAS), '2.csv': csv(HEAD, ...BOBS) }), ['1.csv@1', '2.csv@1']],
  ])('without names are offered by their place, %s', async (_, file, names) => {
    expect(await preview(await newStore(), file)).toMatchObject({ about: 'person', person: { names } });
    const valuesOf = async (person: string) => (await imported(file, { person })).readings.map((r) => r.glucoseMgdl);
    expect(await valuesOf(names[0])).toEqual([101, 102]);
    expect(await valuesOf(names[1])).toEqual([201, 202]);
    expect(await valuesOf(EVERYONE)).toHaveLength(4);
  });

  test.each(['Fasting (empty stomach),Bedtime (optional)', 'First thing in the morning,Last thing at night'])(
    'are not seen in the remarks of %s',
    async (names) => {
      const file = csv(`Date,${names}`, ...BOTH);
      expect((await imported(file, await confirmedColumns(file))).lines).toHaveLength(4);
    },
  );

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

  test.each([
    ['a new title and header', csv('Old meter', HEAD, ...ANNAS, 'New meter', 'Date,Blood sugar', '15,120', '16,121')],
    ['a table per month', 'April 2026\nDay,Fasting\n1,101\n2,102\n\nMay 2026\nDay,Fasting,Note\n1,103\n2,104'],
    [
      'a table per month under longer titles',
      `April Log\n${HEAD}\n2026-04-01,99\n2026-04-02,98\n${csv('May Log', HEAD, ...ANNAS)}`,
    ],
    ['the same month of two years', 'May 2025\nDay,Fasting\n1,101\n2,102\nMay 2026\nDay,Fasting\n1,103\n2,104'],
    ['months in the headers', `Date,Glucose April\n2026-04-01,99\n2026-04-02,98\n${csv('Date,Glucose May', ...ANNAS)}`],
    ['months in Greek', `Απρίλιος\n${HEAD}\n2026-04-01,99\n2026-04-02,98\n${csv('Μάιος', HEAD, ...ANNAS)}`],
    ['a remark at the end of a table', csv('Diary', HEAD, '07,99', '08,98', 'Holiday', '', HEAD, ...ANNAS)],
    ['a table per week', csv('Week One', HEAD, '07,99', '08,98', 'Week Two', HEAD, ...ANNAS)],
    ['a table per period', csv('Fasting', 'Date,Fasting', ...ANNAS, 'Bedtime', 'Date,Bedtime', ...BOBS)],
    ['rows sorted by period', csv(`${HEAD},Tag`, '14,101,Fasting', '15,102,Fasting', '', '14,140,Bed', '15,141,Bed')],
    ['a reading added at the end', csv(HEAD, ...ANNAS, '16,103', '', '14,140')],
    [
      'a file per month',
      zipOf({ 'April.csv': `${HEAD}\n2026-04-14,99\n2026-04-15,98`, 'May.csv': csv(HEAD, ...ANNAS) }),
    ],
    ['exports that overlap', zipOf({ '1.csv': csv(HEAD, '13,99', ...ANNAS), '2.csv': csv(HEAD, ...ANNAS, '15,140') })],
    ['a meter and a sensor', zipOf({ 'bg.csv': csv(HEAD, ...ANNAS), 'cgm.csv': csv('Date,CGM Glucose', ...BOBS) })],
  ])('are not seen in %s', async (_, file) => {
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

test('a side with no meal and no time is kept in the note, and no meal is made up', async () => {
  const { readings } = await imported(csv('Date,Before meal,After meal,Note', '14,100,150,tired'));
  expect(readings).toMatchObject([
    { period: 'other', note: 'tired; Before meal' },
    { period: 'other', note: 'After meal' },
  ]);
});

test.each([
  ['9:30', '8:45', ['21:30', '20:45']],
  ['9:30 (home)', '8:45', ['21:30', '20:45']],
  ['10:30', '11:00', ['22:30', '23:00']],
])('one bare time a day, %s and %s, is asked about', async (first, second, times) => {
  const file = csv('Date,Time,Glucose', `14,${first},100`, `15,${second},150`);
  expect(await preview(await newStore(), file)).toMatchObject({ about: 'clock', clock: { kinds: ['24', 'pm'] } });
  expect((await imported(file, { clock: 'pm' })).lines.map((line) => line.split(' ')[1])).toEqual(times);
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
    csv('Date,Time,Glucose', '14,07:00,100', '15,10:30,150'),
    csv('Date,Time,Fasting', '14,7:00,100', '15,9:30,150'),
    csv('date,time,period,glucose', '14,10:30,other,100'),
    csv('date,time,period,glucose', '14,7:30,other,100'),
    'Timestamp,Glucose\n5/14/2026 7:13:22,100\n5/15/2026 7:20:05,150',
  ])('is not asked about in %j', async (file) => {
    expect(await preview(await newStore(), file)).toMatchObject({ status: 'ready' });
  });
});
