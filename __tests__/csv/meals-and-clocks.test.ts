import { imported, newStore, preview } from '../support/csv';

/** Rows that start with a day of May 2026. */
const csv = (...rows: string[]) => rows.map((row) => row.replace(/^(?=\d\d,)/, '2026-05-')).join('\n');
const inMay = (...readings: string[]) => readings.map((reading) => `2026-05-${reading}`);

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
    csv('Date,Before,After,Before,After', '14,100,150,100,'),
  ])('that are not known are asked about, and do not become lunch, in %j', async (file) => {
    expect((await preview(await newStore(), file)).unsure).toEqual(['columns']);
    const { readings } = await imported(file, { confirms: true });
    expect(new Set(readings.map(({ period }) => period))).toEqual(new Set(['other']));
  });
});

test.each([
  ['9:30', '8:45', ['21:30', '20:45']],
  ['9:30 (home)', '8:45', ['21:30', '20:45']],
  ['10:30', '11:00', ['22:30', '23:00']],
])('one bare time a day, %s and %s, is asked about', async (first, second, times) => {
  const file = csv('Date,Time,Glucose', `14,${first},100`, `15,${second},150`);
  expect(await preview(await newStore(), file)).toMatchObject({ unsure: ['clock'] });
  expect((await imported(file, { clock: 'pm' })).lines.map((line) => line.split(' ')[1])).toEqual(times);
});

describe('a day of bare times that never go backwards', () => {
  const rows = ['14,7:00,100', '14,9:30,150', '15,7:10,101', '15,10:00,151'];
  test('is asked about', async () => {
    const file = csv('Date,Time,Glucose', ...rows);
    expect(await preview(await newStore(), file)).toMatchObject({ unsure: ['clock'] });
    const timesOn = async (clock) => (await imported(file, { clock })).lines.map((line) => line.split(' ')[1]);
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
    expect(await preview(await newStore(), file)).toMatchObject({ unsure: [] });
  });
});
