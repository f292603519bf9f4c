import { unzipSync, zipSync } from 'fflate';

import { longWorkbook, workbookOf } from '@/scripts/made-up-workbook';
import { Cancelled } from '@/services/csv/pacer';
import { MAX_COLUMNS } from '@/src/domain/csv/file/limits';

import { imported, JOB, newStore, preview } from '../support/csv';

const day = (text: string) => new Date(`${text}Z`);

test.each([false, true])('date and time cells keep their minute (counted from 1904: %s)', async (isFrom1904) => {
  const times = Array.from({ length: 1440 }, (_, minute) => new Date(Date.UTC(2026, 4, 14, 0, minute)));
  const expected = times.map((time) => `${time.toISOString().slice(0, 16).replace('T', ' ')} other 101`);
  const together = [['When', 'Glucose'], ...times.map((time) => [time, 101])];
  const apart = [['Date', 'Time', 'Glucose'], ...times.map((_, time) => [times[0], { time }, 101])];
  for (const rows of [together, apart])
    expect((await imported(workbookOf({ Log: rows }, { isFrom1904 }))).lines).toEqual(expected);
});

test('a sheet per month, with day numbers under merged headers', async () => {
  const header = [
    ['Day', 'Breakfast', null, 'Dinner', null, 'Bedtime', 'HbA1c', 'Notes'],
    [null, 'Before', 'After', 'Before', 'After'],
  ];
  const ranges = ['A1:A2', 'B1:C1', 'D1:E1', 'F1:F2', 'G1:G2', 'H1:H2'];
  const workbook = workbookOf(
    {
      'December 2025': [...header, [31, 5.5, 8.100000000000001, null, 9.2, 7.1, null, 'R&D <party>']],
      January: [...header, [1, 6.1, null, 6.6, null, null, { percent: 7.6 }], ['Average', 6.1]],
      Sheet3: [],
    },
    { merged: { 'December 2025': ranges, January: ranges } },
  );
  expect(await imported(workbook)).toMatchObject({
    lines: [
      '2025-12-31 07:00 before_breakfast 5.5',
      '2025-12-31 09:30 after_breakfast 8.1',
      '2025-12-31 20:30 after_dinner 9.2',
      '2025-12-31 22:00 bedtime 7.1',
      '2026-01-01 07:00 before_breakfast 6.1',
      '2026-01-01 18:00 before_dinner 6.6',
    ],
    readings: [{ note: 'R&D <party>' }, {}, {}, {}, {}, {}],
    entries: ['2026-01-01 07:00 7.6'],
    skipped: {},
    passedOver: { summary: [4] },
  });
});

test('a date or a meal merged over rows holds for each, and a reading only once', async () => {
  const rows = [
    ['Date', 'Meal', 'Timing', 'Glucose'],
    [day('2026-05-14T00:00'), 'Lunch', 'Before', 101],
    [null, null, 'After', 150],
    [null, 'Dinner', 'After', null],
  ];
  const { lines } = await imported(workbookOf({ Log: rows }, { merged: { Log: ['A2:A4', 'B2:B3', 'D3:D4'] } }));
  expect(lines).toEqual(['2026-05-14 12:00 before_lunch 101', '2026-05-14 14:30 after_lunch 150']);
});

function withSheet(xml: string) {
  return zipSync({ ...unzipSync(workbookOf({ Log: [] })), 'xl/worksheets/sheet0.xml': Buffer.from(xml) });
}

test.each([
  ['empty', workbookOf({ Log: [] })],
  ['tooManyColumns', workbookOf({ Log: [[...Array(MAX_COLUMNS).fill(null), 'far']] })],
  ['tooManyColumns', withSheet('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>')],
  ['tooManyRows', withSheet('<row><c><v>1</v></c></row>'.repeat(500_001))],
  ['damagedArchive', withSheet('<worksheet><row><c></row>')],
  ['damagedArchive', longWorkbook(100).slice(0, 900)],
])('a workbook is refused as %s', async (problem, workbook) => {
  await expect(preview(await newStore(), workbook)).rejects.toMatchObject({ problem });
});

test('a long workbook reports its progress as it is read, and stops when told to', async () => {
  let steps = 0;
  const pace = () => {
    if ((steps += 1) > 25) throw new Cancelled();
  };
  await expect(preview(await newStore(), longWorkbook(10_000), {}, { ...JOB, pace })).rejects.toBeInstanceOf(Cancelled);
});
