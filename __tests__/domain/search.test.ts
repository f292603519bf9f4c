import * as fc from 'fast-check';

import { searchTimeline } from '@/services/logs/search';
import { MemoryStorage } from '@/src/db/engine/memory-storage';
import { loadStore } from '@/src/db/storage/open';
import { NO_FILTER } from '@/src/domain/logs/filter';
import { PERIODS } from '@/src/domain/readings/periods';
import { dayFromText, dayToText, minuteToText } from '@/src/domain/time/wall-clock';

import { anId, aPill, aReading, PROFILE, storeWithProfile } from '../support/records';

jest.mock('@/services/locale', () => ({ format: require('@/src/i18n/formatter').createFormatter('en-GB') }));

// Each word as it may be written, beside the plain form that the naive scan compares.
const WORDS = [
  ['Dizzy', 'dizzy'],
  ['dizz', 'dizz'],
  ['Café', 'cafe'],
  ['cafe\u0301', 'cafe'],
  ['CAFE', 'cafe'],
  ['didn’t', "didn't"],
  ["didn't", "didn't"],
  ['(.*)', '(.*)'],
  ['散歩', '散歩'],
  ['Süßes', 'susses'],
  ['susses', 'susses'],
  ['Łódź', 'lodz'],
  ['lodz', 'lodz'],
  ['Smørrebrød', 'smorrebrod'],
  ['FORMIN', 'formin'],
  ['500', '500'],
];
const PILLS = [aPill(), aPill({ name: 'Gliclazide', dose: '80 mg', active: false })];
const PLAIN_PILLS = ['metformin 500 mg', 'gliclazide 80 mg'];
const FIRST_DAY = dayFromText('2025-12-01');

const days = fc.integer({ min: FIRST_DAY, max: FIRST_DAY + 60 });
const words = (maxLength) => fc.array(fc.constantFrom(...WORDS), { maxLength });
const entries = fc.uniqueArray(
  fc.record({
    day: days,
    minute: fc.integer({ min: 0, max: 1439 }),
    utcOffsetMinutes: fc.constantFrom(-600, 0, 780),
    glucoseMgdl: fc.constantFrom(40, 69, 70, 120, 180, 181, 400),
    period: fc.constantFrom(...PERIODS),
    words: words(4),
    pills: fc.subarray([0, 1]),
    whose: fc.constantFrom('own', 'own', 'own', 'deleted', 'another'),
  }),
  { maxLength: 80, size: 'max', selector: ({ day, minute }) => day * 1440 + minute },
);
const searches = fc.record({
  words: words(2),
  bands: fc.subarray(['low', 'high']),
  periods: fc.oneof(fc.constant([]), fc.subarray([...PERIODS])),
  firstDay: fc.option(days, { nil: undefined, freq: 2 }),
  lastDay: fc.option(days, { nil: undefined, freq: 2 }),
});

const written = (pairs) => pairs.map(([text]) => text).join(' ');

function naiveScan(logged, { words, bands, periods, firstDay = 0, lastDay = Infinity }) {
  const isInBands = ({ glucoseMgdl }) =>
    (bands.includes('low') && glucoseMgdl < 70) || (bands.includes('high') && glucoseMgdl > 180);
  const plainTexts = (entry) => [...entry.words.map(([, plain]) => plain), ...entry.pills.map((at) => PLAIN_PILLS[at])];
  return logged
    .filter((entry) => entry.whose === 'own' && entry.day >= firstDay && entry.day <= lastDay)
    .filter((entry) => periods.length === 0 || periods.includes(entry.period))
    .filter((entry) => bands.length === 0 || isInBands(entry))
    .filter((entry) => words.every(([, plain]) => plainTexts(entry).some((text) => text.includes(plain))))
    .sort((a, b) => b.day - a.day || b.minute - a.minute)
    .map(({ id }) => id);
}

test('a search finds what a naive scan finds, in the same order, however much is asked for', async () => {
  const anotherId = anId();
  let matchCount = 0;
  const property = fc.asyncProperty(entries, searches, fc.integer({ min: 1, max: 30 }), async (all, asked, count) => {
    const readings = all.map(({ day, minute, words, pills, whose, ...fields }) =>
      aReading(`${dayToText(day)} ${minuteToText(minute)}`, {
        ...fields,
        note: written(words),
        pillIds: pills.map((at) => PILLS[at].id),
        deleted: whose === 'deleted',
        profileId: whose === 'another' ? anotherId : PROFILE.id,
      }),
    );
    const { store: writer, storage } = await storeWithProfile();
    await writer.save({ profiles: [{ ...PROFILE, id: anotherId }], pills: PILLS, readings });
    const store = await loadStore(storage);
    const logged = all.map((entry, at) => ({ ...entry, id: readings[at].id }));
    const expected = naiveScan(logged, asked);
    const search = { ...asked, text: ` ${written(asked.words)}` };
    matchCount += expected.length;

    const first = await searchTimeline(store, PROFILE, search, count);
    const shown = first.hasMore ? Math.max(count, first.rows.length) : Infinity;
    expect(first.rows.map(({ key }) => key)).toEqual(expected.slice(0, shown));
    const whole = await searchTimeline(store, PROFILE, search, Infinity);
    expect([whole.rows.map(({ key }) => key), whole.hasMore]).toEqual([expected, false]);
  });
  await fc.assert(property, { seed: 15, numRuns: 200 });
  expect(matchCount).toBeGreaterThan(300);
});

async function reopenedWithDays(count) {
  const { store, storage } = await storeWithProfile();
  await store.save({
    readings: Array.from({ length: count }, (_, back) => aReading(`${dayToText(FIRST_DAY - back)} 08:00`)),
  });
  const reopened = await loadStore(new MemoryStorage(storage.values));
  const load = jest.spyOn(reopened.readings, 'load');
  return { store: reopened, daysRead: () => load.mock.calls.flatMap(([, read]) => read) };
}

test('going to a date reads only the days around it', async () => {
  const { store, daysRead } = await reopenedWithDays(1000);
  const lastDay = FIRST_DAY - 700;
  await searchTimeline(store, PROFILE, { ...NO_FILTER, lastDay }, 1);
  expect(daysRead()).toEqual([5, 4, 3, 2, 1, 0].map((back) => lastDay - back));
});

test('a search that another has replaced reads no further', async () => {
  const { store, daysRead } = await reopenedWithDays(1000);
  const typing = new AbortController();
  const search = searchTimeline(store, PROFILE, { ...NO_FILTER, text: 'absent' }, 1, typing.signal);
  typing.abort();
  await expect(search).rejects.toThrow('replaced');
  expect(daysRead().length).toBeLessThan(10);
});
