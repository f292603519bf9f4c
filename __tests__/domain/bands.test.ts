import * as fc from 'fast-check';

import { bandOf, DEFAULT_TARGETS } from '@/src/domain/readings/bands';
import { PERIODS } from '@/src/domain/readings/periods';
import { GLUCOSE_UNITS, OFF_SCALE } from '@/src/domain/readings/units';
import { createFormatter } from '@/src/i18n/formatter';
import { glucoseAmountText, glucoseText, limitsText, offScaleNote } from '@/src/i18n/glucose-text';

const format = createFormatter('en-US');
const range = (targetLowMgdl, targetHighMgdl) => ({ targetLowMgdl, targetHighMgdl });
const at = (glucoseMgdl, period = 'other') => ({ glucoseMgdl, period });
/** Every value that can be typed, in either unit, as stored. */
const TYPED = [
  ...Array.from({ length: 581 }, (_, index) => 20 + index),
  ...Array.from({ length: 323 }, (_, index) => ((11 + index) / 10) * 18.016),
];

describe.each(GLUCOSE_UNITS)('shown in %s', (glucoseUnit) => {
  const read = (glucoseMgdl) => Number(glucoseAmountText({ glucoseMgdl }, glucoseUnit, format));
  const bandAsRead = (value, low, high) => (value < low ? 'low' : value > high ? 'high' : 'inRange');

  test('every value against every limit has the band that the shown numbers give', () => {
    const values = TYPED.map((stored) => ({ reading: at(stored), shown: read(stored) }));
    const wrong = [];
    for (const limit of TYPED) {
      const targets = { ...range(limit, limit), glucoseUnit };
      const [low, high] = limitsText(targets, glucoseUnit, format).split('–').map(Number);
      for (const { reading, shown } of values) {
        if (bandOf(reading, targets) !== bandAsRead(shown, low, high)) wrong.push([reading.glucoseMgdl, limit]);
      }
    }
    expect(wrong.slice(0, 5)).toEqual([]);
  });

  test('a period takes its own range, or else the general one, whatever the stored decimals', () => {
    const stored = fc.oneof(
      fc.constantFrom(...TYPED),
      fc.integer({ min: 20_000, max: 600_000 }).map((n) => n / 1000),
    );
    const anyRange = fc.tuple(stored, stored).map(([a, b]) => range(Math.min(a, b), Math.max(a, b)));
    const byMeal = fc.record({ beforeMeal: anyRange, afterMeal: anyRange, bedtime: anyRange }, { requiredKeys: [] });
    fc.assert(
      fc.property(stored, fc.constantFrom(...PERIODS), anyRange, byMeal, (value, period, general, mealTargets) => {
        const name = { before: 'beforeMeal', after: 'afterMeal', bedtime: 'bedtime' }[period.split('_')[0]];
        const own = mealTargets[name] ?? general;
        expect(bandOf(at(value, period), { ...general, mealTargets, glucoseUnit })).toBe(
          bandAsRead(read(value), read(own.targetLowMgdl), read(own.targetHighMgdl)),
        );
      }),
      { seed: 15, numRuns: 1000 },
    );
  });

  test('HI and LO are shown as the word, and are out of even the widest range', () => {
    const widest = { ...range(20, 600), glucoseUnit };
    const marked = ['high', 'low'].map((offScale) => ({ ...at(OFF_SCALE[offScale].glucoseMgdl), offScale }));
    expect(marked.map((reading) => [glucoseText(reading, glucoseUnit, format), bandOf(reading, widest)])).toEqual([
      ['HI', 'high'],
      ['LO', 'low'],
    ]);
  });
});

test('with 80–140 mg/dL shown as 4.4–7.8, both ends are in range', () => {
  const targets = { ...range(80, 140), glucoseUnit: 'mmol' };
  const bands = [4.3, 4.4, 7.8, 7.9].map((mmol) => bandOf(at(mmol * 18.016), targets));
  expect(bands).toEqual(['low', 'inRange', 'inRange', 'high']);
});

test('the default range is 70–180', () => {
  const bands = [69, 70, 180, 181].map((mgdl) => bandOf(at(mgdl), { ...DEFAULT_TARGETS, glucoseUnit: 'mgdl' }));
  expect(bands).toEqual(['low', 'inRange', 'inRange', 'high']);
});

test('an average says which marks it includes, and at what value', () => {
  expect(offScaleNote({ high: 0, low: 0 }, 'mgdl', format)).toBeUndefined();
  expect(offScaleNote({ high: 2, low: 0 }, 'mgdl', format)).toBe('Includes 2 HI counted as 600 mg/dL.');
  expect(offScaleNote({ high: 1, low: 1 }, 'mmol', format)).toBe(
    'Includes 1 HI counted as 33.3 mmol/L and 1 LO counted as 1.1 mmol/L.',
  );
});
