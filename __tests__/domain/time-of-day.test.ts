import * as fc from 'fast-check';

import { comparedOf, endsOf } from '@/src/domain/charts/comparison';
import { timeOfDayOf } from '@/src/domain/charts/time-of-day';
import { dayFromText, dayToText, minuteToText } from '@/src/domain/time/wall-clock';

import { aReading, PROFILE } from '../support/records';
import { sensorReadings } from '../support/sensor';

const FIRST = dayFromText('2026-01-01');
// Values as a meter shows them, in whole steps of its last digit.
const UNITS = {
  mgdl: { steps: [20, 600], toMgdl: 1, veryLow: 54, veryHigh: 250, low: 70, high: 180 },
  mmol: { steps: [11, 333], toMgdl: 1.8016, veryLow: 30, veryHigh: 139, low: 39, high: 100 },
};

function histories({ steps: [min, max], veryLow, veryHigh }, lastMinute) {
  const edges = [veryLow - 1, veryLow, veryHigh, veryHigh + 1];
  const row = fc.record({
    day: fc.nat(44),
    minute: fc.nat(lastMinute),
    shown: fc.oneof(fc.integer({ min, max }), fc.constantFrom(...edges)),
    period: fc.constantFrom('before_breakfast', 'other'),
  });
  return fc
    .array(row, { minLength: 1, maxLength: 300, size: 'max' })
    .map((rows) => rows.sort((a, b) => a.day - b.day || a.minute - b.minute));
}

describe.each(Object.entries(UNITS))('in %s', (glucoseUnit, unit) => {
  const profile = { ...PROFILE, glucoseUnit };
  const readingsOf = (rows) =>
    rows.map(({ day, minute, shown, period }) =>
      aReading(`${dayToText(FIRST + day)} ${minuteToText(minute)}`, { glucoseMgdl: shown * unit.toMgdl, period }),
    );

  /** Walks the sorted values, each of which stands at an equal step from 0 to 100%. */
  function naivePercentile(values, percent) {
    const sorted = [...values].sort((a, b) => a - b);
    const step = 100 / (sorted.length - 1);
    const above = sorted.findIndex((_, index) => index * step > percent);
    return sorted[above] - ((above * step - percent) / step) * (sorted[above] - sorted[above - 1]);
  }

  test('percentiles equal a naive version, and every reading outside them is drawn', () => {
    let hoursChecked = 0;
    const property = fc.property(histories(unit, 299), (rows) => {
      const { runs, dots } = timeOfDayOf(readingsOf(rows), false, profile);
      const inHour = (hour) => rows.filter(({ minute }) => minute >= hour * 60 && minute < hour * 60 + 60);
      const isDense = (hour) => inHour(hour).length >= 24;
      const inRun = [0, 1, 2, 3, 4].filter((hour) =>
        [-2, -1, 0].some((from) => [0, 1, 2].every((at) => isDense(hour + from + at))),
      );
      expect(runs.flat().map(({ hour }) => hour)).toEqual(inRun);
      for (const { hour, percentiles } of runs.flat()) {
        hoursChecked += 1;
        const values = inHour(hour).map(({ shown }) => shown);
        for (const percent of [5, 25, 50, 75, 95]) {
          expect(percentiles[percent] / unit.toMgdl).toBeCloseTo(naivePercentile(values, percent), 6);
        }
      }
      const undrawn = rows.filter(({ minute, shown }) => {
        const mgdl = shown * unit.toMgdl;
        const band = runs.flat().find(({ hour }) => hour === Math.floor(minute / 60))?.percentiles;
        if (band && mgdl >= band[5] && mgdl <= band[95]) return false;
        return !dots.some((dot) => Math.abs(dot.minute - minute) < 8 && Math.abs(dot.glucoseMgdl - mgdl) < 3);
      });
      expect(undrawn).toEqual([]);
    });
    fc.assert(property, { seed: 28, numRuns: 60 });
    expect(hoursChecked).toBeGreaterThan(50);
  });

  function expectFigures(compared, rows) {
    if (rows.length === 0) return expect(compared).toBeUndefined();
    const count = (test) => rows.filter(({ shown }) => test(shown)).length;
    const mean = (some) => (unit.toMgdl * some.reduce((sum, { shown }) => sum + shown, 0)) / some.length;
    expect(compared.stats).toMatchObject({
      count: rows.length,
      meanMgdl: expect.closeTo(mean(rows), 6),
      bandCounts: { low: count((shown) => shown < unit.low), high: count((shown) => shown > unit.high) },
      extremeCounts: {
        veryLow: count((shown) => shown < unit.veryLow),
        veryHigh: count((shown) => shown > unit.veryHigh),
      },
    });
    const fasting = rows.filter(({ period }) => period === 'before_breakfast');
    expect(compared.byPeriod.before_breakfast.meanMgdl ?? 0).toBeCloseTo(fasting.length ? mean(fasting) : 0, 6);
  }

  test('a compared range, and the first and last 14 days, equal a naive version', () => {
    let endsChecked = 0;
    const property = fc.property(histories(unit, 1439), fc.nat(44), (rows, start) => {
      const readings = readingsOf(rows);
      const between = (first, last) => rows.filter(({ day }) => day >= first && day <= last);
      const week = { firstDay: FIRST + start, lastDay: FIRST + start + 6 };
      expectFigures(comparedOf(readings, week, profile), between(start, start + 6));

      const [first, last] = [rows[0].day, rows.at(-1).day];
      const ends = endsOf(readings, profile);
      if (first + 13 >= last - 13) return expect(ends).toBeUndefined();
      endsChecked += 1;
      expectFigures(ends.first, between(first, first + 13));
      expectFigures(ends.last, between(last - 13, last));
    });
    fc.assert(property, { seed: 25, numRuns: 60 });
    expect(endsChecked).toBeGreaterThan(30);
  });
});

test('a day’s curve breaks where the sensor paused, and a meter’s reading stays a dot', () => {
  const day = sensorReadings('2026-03-14', 1, 150).filter((_, step) => step < 100 || step >= 120);
  const meter = aReading('2026-03-14 23:58', { glucoseMgdl: 400, period: 'bedtime' });
  const { curves, dots, runs } = timeOfDayOf([...day, meter], true, PROFILE);
  expect(curves.map((curve) => curve.length)).toEqual([100, 168]);
  expect([dots, runs]).toEqual([[{ minute: 1438, glucoseMgdl: 400, band: 'high' }], []]);
});
