import { zipSync } from 'fflate';

import { openPicked } from '@/services/csv/importer';
import { MAX_FILE_BYTES, MAX_ROWS } from '@/src/domain/csv/file/limits';

import { imported, importInto, JOB, newStore, preview } from '../support/csv';
import { PROFILE } from '../support/records';
import { zoneNamed } from '../support/zones';

const HEADER = 'date,time,period,glucose,unit,weight,weight_unit,pills,note';
const CLEAN = `${HEADER}
2026-05-14,08:05,before_breakfast,6.2,mmol/L,80.5,kg,Metformin,après le café et une crème brûlée
2026-05-15,22:30,bedtime,7.0,mmol/L,,,,
`;
const dates = (spelling: string) => CLEAN.replace(/2026-05-(\d\d)/g, spelling);

test.each<[string, string | Uint8Array]>([
  ['semicolons and decimal commas', CLEAN.replace(/,/g, ';').replace(/\./g, ',')],
  ['tabs in UTF-16', Buffer.from(`\ufeff${CLEAN.replace(/,/g, '\t')}`, 'utf16le')],
  ['CRLF', CLEAN.replace(/\n/g, '\r\n')],
  ['CR', CLEAN.replace(/\n/g, '\r')],
  ['mixed line ends', CLEAN.replace('\n', '\r\n')],
  ['title and blank rows', `sep=,\nMy log,,\n\n${CLEAN.replace(/\n/g, '\n,,,\n')}`],
  [
    'capitals and spaces',
    CLEAN.replace(HEADER, HEADER.toUpperCase()).replace('before_b', 'Before B').replace(/,/g, ' , '),
  ],
  ['reversed columns', CLEAN.replace(/.+/g, (line) => line.split(',').reverse().join())],
  ['every cell quoted', CLEAN.replace(/.+/g, (line) => `"${line.replace(/,/g, '","')}"`)],
  ['a separator ending each row', CLEAN.replace(/\n(2.+)/g, '\n$1,')],
  ['US dates and times', dates('5/$1/26').replace('08:05', '8:05:00 AM').replace('22:30', '10:30 p.m.')],
  ['numbers in other notations', CLEAN.replace('6.2', '6.20E+00').replace('80.5', '８０.５')],
  ['an average under the rows', `${CLEAN}Average,,,6.6,,,,,`],
  ['dotted dates', dates('$1.05.2026')],
  ['dates in words', dates('"Thu, May $1th, 2026"')],
  ['dates with midnight', dates('2026-05-$1 00:00:00')],
  [
    'spreadsheet counts',
    CLEAN.replace('2026-05-14,08:05', '46156,0.336805556').replace('2026-05-15,22:30', '46157,0.9375'),
  ],
])('a file saved with %s reads like the clean one', async (_, file) => {
  const { readings, skipped } = await imported(file);
  expect(readings).toHaveLength(2);
  const content = ({ imported: _, ...rest }) => rest;
  expect(readings.map(content)).toEqual((await imported(CLEAN)).readings.map(content));
  expect(skipped).toEqual({});
});

test.each([
  ['dateOrder', 'date,time,glucose\n02/05/2026,08:00,100'],
  ['dateOrder', 'date,time,glucose\n22/05/2026,08:00,100\n05/23/2026,08:00,100'],
  ['dateOrder', 'date,time,glucose\n26-05-14,08:00,100\n26-05-15,08:00,100'],
  ['unit', 'date,time,glucose\n2026-05-02,08:00,28'],
  ['unit', 'date,time,glucose\n2026-05-02,08:00,5.5\n2026-05-03,08:00,99'],
  ['unit', 'date,time,glucose (mmol/L)\n2026-05-02,08:00,140'],
  ['columns', 'a,b,c,d\n2026-05-02,08:00,100,120'],
  ['columns', 'date,kello,glucose\n2026-05-02,08.00,100'],
  ['columns', 'date,time,glucose,glucose at the clinic\n2026-05-02,08:00,100,120'],
])('asks about %s for %j', async (about, file) => {
  expect(await preview(await newStore(), file)).toMatchObject({ unsure: [about] });
});

test('answers settle the columns, the date order, the unit and the periods', async () => {
  const roles = (['date', 'time', 'unused', 'glucose'] as const).map((role) => ({ role }));
  const choices = { roles, dateOrder: 'mdy', unit: 'mmol', periodsByClock: true } as const;
  expect((await imported('a,b,c,d\n02/05/2026,07:00,30,28', choices)).lines).toEqual([
    '2026-02-05 07:00 before_breakfast 28.0',
  ]);
});

test('skipped rows are listed by their line in the file', async () => {
  const { lines, skipped } = await imported(`Title
date,time,glucose,note
2026-05-01,08:00,5.5,"two
lines"
2026-02-29,08:00,5.5,
2026-05-01,soon,5.5,
2026-10-01,12:06,5.5,
2026-05-02,08:00,0.5,
2026-05-02,09:00,High,
2026-05-03,08:00,5,6,
2026-05-04,08:00,5,6
2026-05-05,08:00,6.0,"never closed
2026-05-06,08:00,6.1,"closed"
2026-05-01,08:00,5.5,`);
  expect(skipped).toEqual({ badDate: [5, 6], future: [7], outOfRange: [8, 9], unreadable: [10, 11], duplicate: [14] });
  expect(lines).toEqual(['2026-05-01 08:00 other 5.5', '2026-05-05 08:00 other 6.0', '2026-05-06 08:00 other 6.1']);
});

test('a bad value costs only itself, and is named with its column', async () => {
  const file =
    'Date,Fasting,Bedtime,Weight (kg),Pills,Note\n2026-05-01,5.5,7.1,900,,\n2026-05-02,5,5x,80,Metformin,tired\n2026-05-03,x,,81,Metformin,ill';
  const { readings, doses, entries, skipped } = await imported(file);
  expect(readings).toMatchObject([
    { weightKg: null },
    {},
    { weightKg: 80, note: 'tired', pillIds: [expect.anything()] },
  ]);
  expect({ doses, entries }).toEqual({ doses: ['2026-05-03 15:00 Metformin'], entries: ['2026-05-03 15:00 81 ill'] });
  expect(skipped).toEqual({ outOfRange: [2], unreadable: [3, 4] });
  expect((await preview(await newStore(), file)).plan.notes.unreadable.map(({ column }) => column)).toEqual([2, 1]);
});

test.each(['100', ''])('a long note beside the value %j goes on in entries, whole and once', async (value) => {
  const note = Array.from({ length: 400 }, (_, at) => `word${at}😀`).join(' ');
  const file = `date,time,glucose,note\n2026-05-01,07:00,${value},${note}`;
  const { store, readings, remarks } = await imported(file);
  const pieces = [...readings, ...(await store.entries.live(PROFILE.id))].map((each) => each.note);
  expect([pieces.join(' '), remarks]).toEqual([note, { longNote: [2] }]);
  expect(await importInto(store, file)).toMatchObject({ imported: 0, changed: 0 });
});

test('of two equal rows, the second gives the first its note, weight and pills', async () => {
  const row = '2026-05-01,07:00,other,100,mg/dL';
  const { readings, skipped } = await imported(`${HEADER}\n${row},,,A,dizzy\n${row},80,kg,B,ate a sweet`);
  expect(readings).toMatchObject([{ note: 'dizzy; ate a sweet', weightKg: 80, pillIds: { length: 2 } }]);
  expect(skipped).toEqual({ duplicate: [3] });
});

test('a weight’s unit is found under any name and in any width, and one that is not known is never taken for kg', async () => {
  const { entries, skipped } = await imported('Date,Weight,Einh.\n2026-05-01,180,ｌｂ\n2026-05-02,80,kg');
  expect([entries, skipped]).toEqual([['2026-05-01 15:00 81.6', '2026-05-02 15:00 80'], {}]);
  expect((await imported('Date,Weight,Weight unit\n2026-05-01,12.5,st')).skipped).toEqual({ unreadable: [2] });
});

test('a lone year among others is remarked on', async () => {
  const rows = ['2026-05-01', '2006-05-02', '2026-05-03', '2026-05-04'].map((date) => `${date},08:00,100`);
  expect((await imported(['Date,Time,Glucose', ...rows].join('\n'))).remarks).toEqual({ oddDate: [3] });
});

test('yes and no are never pills: under a medicine’s name they tick it, and otherwise they are a note', async () => {
  const { store, readings } = await imported(
    'Date,Glucose,Tablets,Metformin\n2026-05-01,100,yes,sí\n2026-05-02,101,No,no',
  );
  expect(store.pills.live.map(({ name }) => name)).toEqual(['Metformin']);
  expect(readings).toMatchObject([
    { note: 'Tablets: yes', pillIds: { length: 1 } },
    { note: 'Tablets: No', pillIds: [] },
  ]);
});

test('a value past a narrower range than a meter’s is that limit, and its note says so', async () => {
  const { lines, readings } = await imported('Datum;Wert\n14.05.2026;<2,2\n15.05.2026;5,5\n16.05.2026;> 27,8');
  expect(lines.map((line) => line.split(' ').pop())).toEqual(['2.2', '5.5', '27.8']);
  expect(readings.map(({ note }) => note)).toEqual(['<2,2', '', '> 27,8']);
});

test('a time in UTC moves to the device zone, and one with an offset stays as written', async () => {
  const file = 'timestamp,glucose\n2026-05-02T02:00:00Z,100\n2026-05-03T02:00:00+05:30,101';
  const { lines, readings } = await imported(file, {}, { ...JOB, zone: zoneNamed('America/New_York') });
  expect(lines).toEqual(['2026-05-01 22:00 other 100', '2026-05-03 02:00 other 101']);
  expect(readings.map((reading) => reading.utcOffsetMinutes)).toEqual([-240, 330]);
});

test.each([
  ['empty', '\ufeff \r\n,,\r\n'],
  ['noHeader', 'My log\n2026-05-01,08:00,100\n2026-05-02,08:00,100'],
  ['datesAcross', ',1/5/2026,2/5/2026,3/5/2026\nFasting,5.6,6.1,5.9\nBedtime,8.3,8.8,9.1'],
  ['damagedArchive', zipSync({ 'bg_data.csv': Buffer.from(CLEAN) }).slice(0, 90)],
  ['otherWorkbook', Buffer.from(zipSync({ '[Content_Types].xml': Buffer.from('<Types/>') }))],
  ['noCsvInArchive', Buffer.from(zipSync({ 'report.pdf': Buffer.from('%PDF') }))],
  ['noReadings', 'Dear doctor, here is my log.\nKind regards, Sam'],
  ['tooManyColumns', `${'a,'.repeat(1000)}date\n${'1,'.repeat(1000)}2026-05-01`],
  ['richText', '{\\rtf1 date,time,glucose}'],
  ['pdf', '%PDF-1.7'],
  ['notText', 'GIF89a\0\0\0'],
])('refuses as %s', async (problem, file) => {
  await expect(preview(await newStore(), file)).rejects.toMatchObject({ problem });
});

test('a file past a limit is refused, and one too large is never read', async () => {
  const tooLong = `date,time,glucose\n${'2026-05-01,08:00,100\n'.repeat(MAX_ROWS + 1)}`;
  await expect(preview(await newStore(), tooLong)).rejects.toMatchObject({ problem: 'tooManyRows' });
  const huge = { name: 'a.csv', size: MAX_FILE_BYTES + 1, bytes: jest.fn() };
  await expect(openPicked(huge, 'en', JOB.pace)).rejects.toMatchObject({ problem: 'tooLarge' });
  expect(huge.bytes).not.toHaveBeenCalled();
});
