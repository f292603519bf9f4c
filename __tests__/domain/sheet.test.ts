import * as fc from 'fast-check';

import { PERIODS } from '@/src/domain/readings/periods';
import { cellOf, nextEmptyCell, periodsInUse, SHEET_PERIODS } from '@/src/domain/sheet/cells';
import { sheetOf } from '@/src/domain/sheet/sheet';
import { dayFromText, dayToText, minuteToText } from '@/src/domain/time/wall-clock';

import { aReading, PROFILE } from '../support/records';

const FOUR = ['before_breakfast', 'after_breakfast', 'after_lunch', 'after_dinner'];
const onDays = (days, periods) =>
  days.flatMap((day) => periods.map((period) => aReading(`2026-03-${day} 12:00`, { period })));

test('the columns are the periods in repeated use, and the common four until there is enough to go by', () => {
  const common = ['before_breakfast', 'before_lunch', 'before_dinner', 'bedtime'];
  expect(periodsInUse([])).toEqual(common);
  expect(periodsInUse(onDays([10], ['before_breakfast']))).toEqual(common);
  expect(periodsInUse(onDays([10, 11], ['after_dinner']))).toEqual([...common.slice(0, 3), 'after_dinner', 'bedtime']);
  expect(periodsInUse([...onDays([10, 11, 12], [...FOUR, 'other']), ...onDays([11], ['bedtime'])])).toEqual(FOUR);
});

describe('the next empty cell', () => {
  const next = (after, readings = [], periods = FOUR) => {
    const cell = nextEmptyCell(after, { periods, habit: [], readings, now: Date.parse('2026-03-14T15:00Z') });
    return cell && `${dayToText(cell.day).slice(8)} ${cell.period}`;
  };
  const cell = (day, period) => ({ day: dayFromText(`2026-03-${day}`), period });

  test('goes along the row, on to the next day, and past filled cells', () => {
    expect(next(cell(10, 'after_breakfast'))).toBe('10 after_lunch');
    expect(next(cell(10, 'before_lunch'))).toBe('10 after_lunch');
    expect(next(cell(10, 'after_dinner'))).toBe('11 before_breakfast');
    expect(next(cell(10, 'after_dinner'), onDays([11], FOUR.slice(0, 2)))).toBe('11 after_lunch');
  });

  test('after a bedtime at 00:20 is that same morning', () => {
    const late = aReading('2026-03-11 00:20', { period: 'bedtime' });
    const periods = ['before_breakfast', 'bedtime'];
    expect(next(cellOf(late), [late], periods)).toBe('11 before_breakfast');
    expect(next(cell(10, 'before_breakfast'), [late], periods)).toBe('11 before_breakfast');
  });

  test('is none at the present hour, nor beyond a full week', () => {
    expect(next(cell(14, 'after_breakfast'))).toBe('14 after_lunch');
    expect(next(cell(14, 'after_lunch'))).toBeNull();
    expect(next(cell('01', 'after_dinner'), onDays(['02', '03', '04', '05', '06', '07', '08'], FOUR))).toBeNull();
  });
});

test('every reading of the days is in exactly one cell, and each column has its own average', () => {
  const FIRST = dayFromText('2026-03-02');
  const taken = fc.record({
    day: fc.integer({ min: -1, max: 7 }),
    minute: fc.integer({ min: 0, max: 1439 }),
    period: fc.constantFrom(...PERIODS),
    glucoseMgdl: fc.integer({ min: 20, max: 600 }),
  });
  const property = fc.property(
    fc.array(taken, { maxLength: 60, size: 'max' }),
    fc.subarray([...SHEET_PERIODS]),
    (all, periods) => {
      const readings = all.map(({ day, minute, ...fields }) =>
        aReading(`${dayToText(FIRST + day)} ${minuteToText(minute)}`, fields),
      );
      const expected = all
        .map(({ day, minute, period, glucoseMgdl }, at) => ({
          id: readings[at].id,
          row: minute < 240 && /bedtime|after_dinner/.test(period) ? day - 1 : day,
          column: periods.includes(period) ? period : 'other',
          glucoseMgdl,
        }))
        .filter(({ row }) => row >= 0 && row < 7);
      const days = [0, 1, 2, 3, 4, 5, 6].map((row) => FIRST + row);
      const { rows, columns } = sheetOf({ readings, entries: [], taken: [] }, days, periods, PROFILE);

      const placed = rows.flatMap(({ cells }, row) =>
        cells.flatMap((cell, at) => cell.readings.map(({ id }) => `${id} ${row} ${columns[at].period}`)),
      );
      expect(placed.sort()).toEqual(expected.map(({ id, row, column }) => `${id} ${row} ${column}`).sort());
      for (const { period, stats } of columns) {
        const values = expected.filter(({ column }) => column === period).map(({ glucoseMgdl }) => glucoseMgdl);
        expect(stats.meanMgdl ?? 0).toBeCloseTo(values.reduce((sum, value) => sum + value / values.length, 0));
      }
    },
  );
  fc.assert(property, { seed: 26 });
});
