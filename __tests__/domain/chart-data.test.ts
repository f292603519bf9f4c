import * as fc from 'fast-check';

import { timeTicks, valueTicks, wallTimeSpan } from '@/src/domain/charts/chart-axes';
import { chartDataOf, glucoseChartsOf } from '@/src/domain/charts/chart-data';
import { CHART_RANGES, chartWindow, stepsBackTo } from '@/src/domain/charts/chart-range';
import { lowsWithin } from '@/src/domain/charts/lows';
import { statsOf } from '@/src/domain/charts/stats';
import { PERIODS } from '@/src/domain/readings/periods';
import { DAY_MS, dayFromText, dayToText, HOUR_MS } from '@/src/domain/time/wall-clock';
import { createFormatter } from '@/src/i18n/formatter';

import { aReading, PROFILE, storeWithProfile } from '../support/records';
import { sensorReadings } from '../support/sensor';
import { zoneNamed } from '../support/zones';

const ZONES = ['America/New_York', 'Europe/London', 'Australia/Lord_Howe', 'Pacific/Kiritimati'].map((name) => ({
  offsetAt: zoneNamed(name),
  clock: new Intl.DateTimeFormat('sv-SE', { timeZone: name, dateStyle: 'short', timeStyle: 'short' }),
}));
// Days of 23, 25, 23.5 and 24.5 hours, a leap day, and ends of months and years.
const TODAYS = [
  '2026-03-08',
  '2026-03-29',
  '2026-04-05',
  '2026-10-04',
  '2026-11-01',
  '2028-02-29',
  '2026-12-31',
  '2027-01-01',
];

const taken = fc.record({
  hoursAgo: fc.oneof(
    fc.integer({ min: -30, max: 60 }),
    fc.integer({ min: 0, max: 1600 }),
    fc.integer({ min: 0, max: 18_000 }),
  ),
  minute: fc.constantFrom(0, 1, 29, 30, 59),
  zone: fc.nat(ZONES.length - 1),
  period: fc.constantFrom(...PERIODS),
  glucoseMgdl: fc.oneof(
    fc.integer({ min: 20, max: 600 }),
    fc.constantFrom(69, 70, 180, 181, 3.9 * 18.016, 10 * 18.016),
  ),
  weightKg: fc.option(fc.integer({ min: 40, max: 150 }), { freq: 2 }),
});

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
const near = (value) => expect.closeTo(value, 8);

/** Works on the text that a clock showed, with no day arithmetic of the app's. */
function naiveWindow(range, today, stepsBack) {
  const [year, month, day] = today.split('-').map(Number);
  const text = (monthIndex, dayOfMonth) => new Date(Date.UTC(year, monthIndex, dayOfMonth)).toISOString().slice(0, 10);
  if (range === 'year') return [text(month - 12 * stepsBack - 12, 1), text(month - 12 * stepsBack, 0)];
  const length = { day: 1, week: 7, month: 30 }[range];
  return [text(month - 1, day - length * (stepsBack + 1) + 1), text(month - 1, day - length * stepsBack)];
}

function naiveLine(rows, range, valueOf) {
  const keyOf = (row) => (range === 'day' ? row.clock + row.id : row.clock.slice(0, range === 'year' ? 7 : 10));
  return [...new Set(rows.map(keyOf))].sort().map((key) => {
    const values = rows.filter((row) => keyOf(row) === key).map(valueOf);
    return { when: key.slice(0, 16), value: near(mean(values)), count: values.length };
  });
}

function naiveStats(rows) {
  const values = rows.map((row) => row.glucoseMgdl);
  if (values.length === 0) return { status: 'notEnoughData' };
  const sd = Math.sqrt(
    (mean(values.map((value) => value ** 2)) - mean(values) ** 2) * (values.length / (values.length - 1)),
  );
  const [low, high] = [values.filter((value) => value < 69.5).length, values.filter((value) => value >= 180.5).length];
  return {
    status: 'ready',
    count: values.length,
    meanMgdl: near(mean(values)),
    lowest: { glucoseMgdl: Math.min(...values), offScale: null },
    highest: { glucoseMgdl: Math.max(...values), offScale: null },
    offScaleCounts: { low: 0, high: 0 },
    bandCounts: { low, inRange: values.length - low - high, high },
    extremeCounts: {
      veryLow: values.filter((value) => value < 53.5).length,
      veryHigh: values.filter((value) => value >= 250.5).length,
    },
    spread:
      values.length < 30
        ? { status: 'notEnoughData' }
        : { status: 'ready', sdMgdl: near(sd), cvPercent: near((100 * sd) / mean(values)) },
  };
}

test('statistics and buckets read from the store equal a naive version', async () => {
  const scenario = fc.tuple(fc.constantFrom(...TODAYS), fc.array(taken, { maxLength: 150, size: 'max' }), fc.nat(1));
  await fc.assert(
    fc.asyncProperty(scenario, async ([today, drawn, stepsBack]) => {
      const rows = drawn.map(({ hoursAgo, minute, zone, ...fields }) => {
        const takenAt = Date.parse(`${today}T12:00Z`) - hoursAgo * HOUR_MS + minute * 60_000;
        const clock = ZONES[zone].clock.format(takenAt);
        return { ...aReading(clock, { ...fields, utcOffsetMinutes: ZONES[zone].offsetAt(takenAt) }), clock };
      });
      const { store } = await storeWithProfile();
      await store.save({ readings: rows });

      for (const range of CHART_RANGES) {
        const window = chartWindow(range, dayFromText(today), stepsBack);
        const data = chartDataOf(
          { readings: await store.readings.live(PROFILE.id, window), entries: [] },
          window,
          PROFILE,
        );
        const [first, last] = naiveWindow(range, today, stepsBack);
        const inside = rows.filter(({ clock }) => clock.slice(0, 10) >= first && clock.slice(0, 10) <= last);
        const length = { day: 16, week: 10, month: 10, year: 7 }[range];
        const drawnAs = (points) =>
          points.map(({ at, value, count }) => ({
            when: new Date(at).toISOString().replace('T', ' ').slice(0, length),
            value,
            count,
          }));

        expect([dayToText(window.firstDay), dayToText(window.lastDay)]).toEqual([first, last]);
        expect(data.stats).toEqual(naiveStats(inside));
        const idsOf = (readings) => readings.map(({ id }) => id).sort();
        expect(idsOf(data.lows)).toEqual(idsOf(inside.filter((row) => row.glucoseMgdl < 69.5)));
        for (const period of PERIODS)
          expect(data.byPeriod[period]).toEqual(naiveStats(inside.filter((row) => row.period === period)));
        for (const [series, prefix] of Object.entries({
          beforeMeal: 'before_',
          afterMeal: 'after_',
          bedtime: 'bedtime',
        })) {
          const own = inside.filter((row) => row.period.startsWith(prefix));
          expect(drawnAs(data.glucose[series])).toEqual(naiveLine(own, range, (row) => row.glucoseMgdl));
        }
        expect(drawnAs(data.weight)).toEqual(
          naiveLine(
            inside.filter((row) => row.weightKg),
            range,
            (row) => row.weightKg,
          ),
        );
      }
    }),
    { seed: 20260314, numRuns: 80 },
  );
});

test('spread appears at the thirtieth reading', () => {
  const readings = Array.from({ length: 30 }, (_, index) => aReading('2026-03-14 08:00', { glucoseMgdl: 101 + index }));
  expect(statsOf(readings.slice(1), PROFILE).spread).toEqual({ status: 'notEnoughData' });
  expect(statsOf(readings, PROFILE).spread.sdMgdl).toBeCloseTo(Math.sqrt(77.5));
});

test('a HI or a LO counts at the limit, is the extreme, and is known to the point that averages it', () => {
  const readings = [
    aReading('2026-03-14 07:00', { glucoseMgdl: 20, offScale: 'low' }),
    aReading('2026-03-14 08:00', { glucoseMgdl: 100 }),
    aReading('2026-03-14 09:00', { glucoseMgdl: 600, offScale: 'high' }),
  ];
  const widest = { ...PROFILE, targetLowMgdl: 20, targetHighMgdl: 600 };
  const data = chartDataOf({ readings, entries: [] }, chartWindow('week', dayFromText('2026-03-14'), 0), widest);
  const offScaleCounts = { low: 1, high: 1 };
  expect(data).toMatchObject({
    stats: {
      meanMgdl: 240,
      lowest: { offScale: 'low' },
      highest: { offScale: 'high' },
      bandCounts: { low: 1, inRange: 1, high: 1 },
      offScaleCounts,
    },
    glucose: { beforeMeal: [{ value: 240, offScaleCounts }] },
    lows: [readings[0]],
  });
  expect(statsOf(readings.slice(2), widest).lowest.offScale).toBe('high');
});

test('lows that share a mark are all kept, lie close together, and are marked at the lowest', () => {
  const drawn = fc.array(fc.tuple(fc.nat(5000), fc.integer({ min: 20, max: 69 })), { maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(drawn, fc.integer({ min: 1, max: 600 }), (pairs, minutes) => {
      const lows = pairs
        .sort(([a], [b]) => a - b)
        .map(([minute, glucoseMgdl]) => ({ takenAt: minute * 60_000, utcOffsetMinutes: 0, glucoseMgdl }));
      const groups = lowsWithin(lows, minutes * 60_000);
      expect(groups.flatMap(({ readings }) => readings)).toEqual(lows);
      expect(groups.length).toBeLessThanOrEqual(5000 / minutes + 1);
      for (const { readings, lowest } of groups) {
        expect(readings.at(-1).takenAt - readings[0].takenAt).toBeLessThan(minutes * 60_000);
        expect(lowest.glucoseMgdl).toBe(Math.min(...readings.map(({ glucoseMgdl }) => glucoseMgdl)));
      }
    }),
    { seed: 14, numRuns: 40 },
  );
});

test('every range has a window that holds a given past day', () => {
  fc.assert(
    fc.property(fc.constantFrom(...TODAYS), fc.nat(4000), fc.constantFrom(...CHART_RANGES), (text, daysAgo, range) => {
      const today = dayFromText(text);
      const day = today - daysAgo;
      const { firstDay, lastDay } = chartWindow(range, today, stepsBackTo(day, range, today));
      expect(day >= firstDay && day <= lastDay).toBe(true);
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('one low in a thousand is not shown as none', () => {
  const { percent } = createFormatter('en-US');
  expect([percent(1, 1000), percent(999, 1000), percent(0, 5), percent(5, 5)]).toEqual(['<1%', '>99%', '0%', '100%']);
});

test('axes enclose the data and fit their room', () => {
  const value = fc.double({ min: 1.1, max: 881.8, noNaN: true });
  fc.assert(
    fc.property(
      value,
      value,
      fc.constantFrom(...CHART_RANGES),
      fc.integer({ min: 2, max: 20 }),
      (a, b, range, room) => {
        const ticks = valueTicks(Math.min(a, b), Math.max(a, b));
        expect(ticks[0] >= 0 && ticks[0] <= Math.min(a, b) && ticks.at(-1) >= Math.max(a, b) && ticks.length <= 7).toBe(
          true,
        );
        const window = chartWindow(range, Date.parse('2026-03-14') / DAY_MS, 0);
        const [start, end] = wallTimeSpan(window);
        const times = timeTicks(window, room);
        expect(times.length > 0 && times.length <= room && times.every((at) => at > start && at < end)).toBe(true);
      },
    ),
    { seed: 7 },
  );
});

describe('the glucose charts', () => {
  const fasting = ['12', '13', '14'].map((day) => aReading(`2026-03-${day} 07:00`));
  const late = (period) => aReading('2026-03-14 23:58', { period });
  const sensor = [...sensorReadings('2026-03-14', 3, 200), ...fasting].sort((a, b) => a.takenAt - b.takenAt);
  test.each([
    ['a sensor with a finger prick each day', sensor, 'week', ['timeOfDay', 'glucose']],
    ['fasting values and one at another time', [...fasting, late('other')], 'week', ['glucose', 'timeOfDay']],
    ['two periods', [...fasting, late('before_dinner')], 'week', ['glucose', 'timeOfDay']],
    ['fasting values that share a point', fasting, 'year', ['glucose', 'timeOfDay']],
    ['fasting values that each have a point', fasting, 'week', ['glucose']],
  ])('of %s', (_, readings, range, charts) => {
    const window = chartWindow(range, dayFromText('2026-03-14'), 0);
    expect(glucoseChartsOf(chartDataOf({ readings, entries: [] }, window, PROFILE))).toEqual(charts);
  });
});
