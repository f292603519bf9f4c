import { updateReading } from '@/src/db/readings/readings';
import { PERIODS } from '@/src/domain/readings/periods';

import { imported, importInto, newStore } from '../support/csv';
import { PROFILE } from '../support/records';

test('rows get the ids that release 0.2.0 gave them', async () => {
  const rows = PERIODS.map((period, at) => `2026-05-01,${at * 3}:${at % 6}9,${period},${at % 2 ? '6.3 mmol/L' : 113}`);
  const { readings } = await imported(['date,time,period,glucose', ...rows].join('\n'));
  const grid = await imported('Date,Night,Fasting,Before Bed\n2026-05-02,70,100,140');
  // Printed by that release's importer.
  expect([...readings, ...grid.readings].map(({ id }) => id)).toEqual([
    '0000505e-0048-86c8-885e-f4dca6b72c24',
    '0000505e-0639-86c8-885e-f4dca6b72c56',
    '0000505e-0c2a-86c8-885e-f4dca6b72c24',
    '0000505e-121b-86c8-885e-f4dca6b72c56',
    '0000505e-180c-86c8-885e-f4dca6b72c24',
    '0000505e-1dfd-86c8-885e-f4dca6b72c56',
    '0000505e-220e-86c8-885e-f4dca6b72c24',
    '0000505e-27ff-86c8-885e-f4dca6b72c56',
    '0000505f-05a7-86c8-885e-f4dca6b71b58',
    '0000505f-0d20-86c8-885e-f4dca6b72710',
    '0000505f-2946-86c8-885e-f4dca6b736b0',
  ]);
});

describe('the same value at 01:30 before and after the clocks go back', () => {
  const [first, second] = ['2025-11-02T01:30-04:00,100', '2025-11-02T01:30-05:00,100'];
  const fileOf = (...rows: string[]) => ['timestamp,glucose', ...rows].join('\n');

  test.each([[[[first, second]]], [[[second], [first, second]]], [[[first], [second]]]])(
    'is two readings from %j',
    async (files) => {
      const store = await newStore();
      for (const rows of files) await importInto(store, fileOf(...rows));
      const readings = await store.readings.live(PROFILE.id);
      expect(readings.map(({ utcOffsetMinutes }) => utcOffsetMinutes).sort()).toEqual([-240, -300]);
      for (const reading of readings) await updateReading(store, reading, { glucoseMgdl: 140 });
      expect(await importInto(store, fileOf(first, second))).toMatchObject({ imported: 0, skipped: 2 });
    },
  );

  test('is one reading by day, when two offsets only mean travel', async () => {
    const { skipped } = await imported(fileOf('2025-11-02T13:30-04:00,100', '2025-11-02T13:30-05:00,100'));
    expect(skipped).toEqual({ duplicate: [3] });
  });
});
