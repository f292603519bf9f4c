import * as fc from 'fast-check';

import { anEntry, aPill, aReading, PROFILE, storeWithProfile } from '@/__tests__/support/records';
import { sensorReadings } from '@/__tests__/support/sensor';
import { madeUpReadings } from '@/scripts/made-up-readings';
import { countReadings } from '@/services/reports/count-readings';
import { wallTimeSpan } from '@/src/domain/charts/chart-axes';
import { dayFromText, dayToText } from '@/src/domain/time/wall-clock';
import { createFormatter } from '@/src/i18n/formatter';
import { reportDocument } from '@/src/reports/document';
import { reportOf, type ReportSource } from '@/src/reports/report';

const format = createFormatter('en-GB', true);
const range = (from: string, to: string) => ({ firstDay: dayFromText(from), lastDay: dayFromText(to) });
const aMedicine = (fields) => ({ ...aPill(fields), changes: [], merged: [] });
const report = (fields: Partial<ReportSource>) =>
  reportOf(
    {
      profile: PROFILE,
      range: range('2026-03-01', '2026-03-31'),
      grouping: 'date',
      readings: [aReading('2026-03-02 08:00')],
      entries: [],
      labResults: [],
      isSummaryOnly: false,
      now: Date.UTC(2027, 0, 1),
      taken: [],
      medicines: [],
      doses: [],
      pillById: (name) => aMedicine({ name, dose: '' }),
      ...fields,
    },
    format,
  );
const documentOf = (fields: Partial<ReportSource>) => reportDocument(report(fields), [], format);

const CHARACTERS = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };
const textOf = (html: string) => html.replace(/<[^>]*>/g, '').replace(/&([#\w]+);/g, (_, name) => CHARACTERS[name]);
const matches = (html: string, pattern: RegExp) => [...html.matchAll(pattern)].map((match) => match[1]);
const rowsOf = (html: string) =>
  matches(html, /<tr[^>]*>(.*?)<\/tr>/gs).map((row) => matches(row, /<t[dh][^>]*>(.*?)<\/t[dh]>/gs).map(textOf));
const logRows = (html: string) =>
  rowsOf(html.slice(html.indexOf('list log'))).filter((row) => row.length > 1 && row[0] !== 'Date');

test.each(['date', 'period'] as const)('every reading of a year is in the log once, by %s', (grouping) => {
  const readings = madeUpReadings({ profileId: PROFILE.id, count: 1460, now: Date.UTC(2027, 0, 1), zone: () => 0 }).map(
    (reading, index) => ({ ...reading, note: `${index}` }),
  );
  const rows = logRows(documentOf({ readings, grouping, range: range('2026-01-01', '2026-12-31') }));
  const found = rows
    .map((row) => [Number(row.at(-1)), row[1].padStart(5, '0'), parseInt(row.at(-4))])
    .sort((a, b) => a[0] - b[0]);
  expect(found).toEqual(
    readings.map(({ takenAt, glucoseMgdl }, index) => [
      index,
      new Date(takenAt).toISOString().slice(11, 16),
      glucoseMgdl,
    ]),
  );
});

test('a row shows the wall-clock time, the profile’s units, the band in words, pills and the note', () => {
  const readings = [
    aReading('2026-03-02 23:30', {
      utcOffsetMinutes: -480,
      glucoseMgdl: 69,
      weightKg: 80,
      pillIds: ['A', 'B'],
      note: 'n',
    }),
    aReading('2026-03-03 08:00', { glucoseMgdl: 181, period: 'other' }),
    aReading('2026-03-03 22:00', { glucoseMgdl: 182, period: 'bedtime' }),
  ];
  const html = documentOf({ readings, profile: { ...PROFILE, glucoseUnit: 'mmol', weightSystem: 'us' } });
  expect(logRows(html)).toEqual([
    [expect.stringContaining('2 Mar 2026'), '23:30', 'Before breakfast', '3.8 mmol/L ▼ Low', '176.4 lb', 'A\nB', 'n'],
    [expect.stringContaining('3 Mar 2026'), '8:00', 'Other', '10.0 mmol/L', '', '', ''],
    [expect.stringContaining('3 Mar 2026'), '22:00', 'Bedtime', '10.1 mmol/L ▲ High', '', '', ''],
  ]);
  expect(matches(html, /<dd>(.*?)<\/dd>/g)).toEqual([
    '1 Mar 2026 – 31 Mar 2026',
    'mmol/L',
    '2 of 31',
    '3.9–10.0 mmol/L',
  ]);
});

test('the statistics are overall and for each period, with a spread only from 30 readings', () => {
  const readings = [
    ...Array.from({ length: 30 }, (_, index) => aReading('2026-03-02 08:00', { glucoseMgdl: index % 2 ? 60 : 140 })),
    aReading('2026-03-02 22:00', { glucoseMgdl: 255, period: 'bedtime' }),
  ];
  const rows = Object.fromEntries(rowsOf(documentOf({ readings })).map(([name, ...cells]) => [name, cells.join('|')]));
  expect(rows).toMatchObject({
    Period: 'Readings|Average|Lowest|Highest|SD|CV|Low|In range|High',
    'All readings': '31|105|60|255|49|46%|48% (15)|48% (15)|3% (1)',
    'Before breakfast': '30|100|60|140|41|41%|50% (15)|50% (15)|0% (0)',
    Bedtime: '1|255|255|255|–|–|0% (0)|0% (0)|100% (1)',
  });
  expect(rows).not.toHaveProperty('Other');
  expect(textOf(documentOf({ readings }))).toContain('Under 54 mg/dL 0% (0) Over 250 mg/dL 3% (1)');
});

test('whatever is typed as a name, pill or note comes out as that text and adds no markup', () => {
  const pieces = [
    '<script>',
    '</td>',
    '</title>',
    '<!--',
    '"',
    "'",
    '&amp;',
    '{{range}}',
    '$t(x)',
    '$&',
    '🍰',
    'שלום',
    '\n',
  ];
  const typed = fc.string({ unit: fc.oneof(fc.constantFrom(...pieces), fc.string()), minLength: 1 });
  const documentWith = (text: string) =>
    documentOf({
      profile: { ...PROFILE, name: text, reference: text },
      readings: [aReading('2026-03-02 08:00', { glucoseMgdl: 50, note: text, pillIds: [text] })],
      medicines: [aMedicine({ name: text })],
    });
  const PATIENT = / data-patient="([^"]*)"/g;
  const tagsOf = (html: string) => html.replace(PATIENT, '').match(/<[^>]*>/g);
  const plainTags = tagsOf(documentWith('plain'));
  fc.assert(
    fc.property(typed, (text) => {
      const html = documentWith(text);
      expect(tagsOf(html)).toEqual(plainTags);
      expect(matches(html, PATIENT).map(textOf)).toEqual([text, text]);
      expect(logRows(html)[0].slice(-2)).toEqual([text.trim(), text]);
      expect(lowRows(html)[0].at(-1)).toBe(text);
      expect(matches(html, /<h1>(.*)<\/h1>/gs).map(textOf)).toEqual([`Glucose report: ${text} ${text}`]);
    }),
    { seed: 5 },
  );
});

test.each([
  ['2026-03-30', '2026-03-30', ['03-30'], ['2026-03-30', '2026-03-30', 'reading']],
  ['2026-03-01', '2026-05-31', ['03-30', '04-02'], ['2026-03-01', '2026-05-31', 'day']],
  ['1990-01-01', '2090-01-01', ['03-30', '04-02'], ['2026-03-30', '2026-04-02', 'day']],
  ['2026-03-30', '2026-09-02', ['03-30', '09-02'], ['2026-03-01', '2026-09-30', 'month']],
])('the charts of %s to %s hold all their points', (from, to, days, expected) => {
  const { window, glucose } = report({
    range: range(from, to),
    readings: days.map((day) => aReading(`2026-${day} 08:00`)),
  }).data;
  expect([dayToText(window.firstDay), dayToText(window.lastDay), window.bucket]).toEqual(expected);
  const [start, end] = wallTimeSpan(window);
  expect(glucose.beforeMeal.filter(({ at }) => at >= start && at < end)).toHaveLength(days.length);
});

const lowRows = (html: string) =>
  rowsOf(html.slice(html.indexOf('list lows'), html.indexOf('list log')))
    .slice(2)
    .map((row) => row.slice(1));

test('every low is listed with its note, by its own period’s target, and a sensor’s run takes one row', () => {
  const run = [66, 58, 52, 61].map((glucoseMgdl, index) =>
    aReading(`2026-03-05 03:${10 + 15 * index}`, { glucoseMgdl, period: 'other', note: index === 3 ? 'Juice' : '' }),
  );
  const readings = [
    aReading('2026-03-02 08:00', { glucoseMgdl: 85, note: 'In range' }),
    aReading('2026-03-02 22:00', { glucoseMgdl: 85, period: 'bedtime', note: 'Shaky' }),
    ...run,
    aReading('2026-03-05 07:00', { glucoseMgdl: 20, offScale: 'low' }),
  ];
  const profile = { ...PROFILE, mealTargets: { bedtime: { targetLowMgdl: 90, targetHighMgdl: 150 } } };
  const html = documentOf({ readings, profile });
  expect(lowRows(html)).toEqual([
    ['22:00', 'Bedtime', '85 mg/dL', 'Shaky'],
    ['3:10', 'Other', '52 mg/dL', 'Lowest of 4 readings until 3:55. Juice'],
    ['7:00', 'Before breakfast', 'LO', ''],
  ]);
  expect(textOf(html)).toContain('Lows 6 readings');
  expect(textOf(documentOf({}))).toContain('No reading in this range is below its target.');
});

test('a HI is the word in the log and the statistics, and each average that includes it says so', () => {
  const hi = aReading('2026-03-02 22:00', { glucoseMgdl: 600, offScale: 'high', period: 'bedtime' });
  const html = documentOf({ readings: [aReading('2026-03-02 08:00'), hi] });
  const rows = Object.fromEntries(rowsOf(html).map(([name, ...cells]) => [name, cells.slice(1, 4).join('|')]));
  expect(rows).toMatchObject({
    'All readings': '350*|100|HI',
    'Before breakfast': '100|100|100',
    Bedtime: '600*|HI|HI',
  });
  expect(textOf(html)).toContain('* Includes 1 HI counted as 600 mg/dL.');
  expect(logRows(html)[1][3]).toBe('HI ▲ High');
});

test('counting takes in both ends of the range, skips deleted readings, and stops soon after the limit', async () => {
  const { store } = await storeWithProfile();
  const edges = ['02-28 23:59', '03-01 00:00', '03-31 23:59', '04-01 00:00'].map((when) => aReading(`2026-${when}`));
  const earlier = madeUpReadings({ profileId: PROFILE.id, count: 2000, now: Date.UTC(2026, 0, 1) });
  await store.save({ readings: [...earlier, ...edges, aReading('2026-03-05 08:00', { deleted: true })] });

  const count = (from, to) => countReadings(store, PROFILE.id, range(from, to), { rows: 100, readings: 1000 });
  expect(await count('2026-03-01', '2026-03-31')).toEqual({ readings: 2, isTooLarge: false });
  const capped = await count('2000-01-01', '2026-12-31');
  expect(capped.isTooLarge).toBe(true);
  expect(capped.readings).toBeLessThan(500);

  await store.save({ readings: sensorReadings('2026-06-04', 4, 150) });
  expect(await count('2026-06-01', '2026-06-03')).toEqual({ readings: 864, isTooLarge: false });
  expect(await count('2026-06-01', '2026-06-04')).toMatchObject({ isTooLarge: true });
});

test.each([
  ['', 30],
  ['A long note. '.repeat(38), 6],
])('for WebKit, every row of the lows and the log is in a run of half a page that names the patient', (note, most) => {
  const readings = madeUpReadings({ profileId: PROFILE.id, count: 100, now: Date.UTC(2026, 2, 31), zone: () => 0 }).map(
    (reading) => ({ ...reading, glucoseMgdl: 60, note }),
  );
  const html = documentOf({ readings, profile: { ...PROFILE, name: 'Ana "Mum"' } });
  const runs = matches(html, /<tbody data-patient="Ana &quot;Mum&quot;">(.*?)<\/tbody>/gs).map(rowsOf);
  expect(runs.flat()).toHaveLength(200);
  expect(Math.max(...runs.map((run) => run.length))).toBeLessThanOrEqual(most);
});

test('the statistics show a fall between the first and the last 14 days', () => {
  const readings = Array.from({ length: 90 }, (_, day) =>
    aReading(`${dayToText(dayFromText('2026-01-01') + day)} 07:00`, {
      glucoseMgdl: day < 14 ? 188 : day < 76 ? 127 : 118,
    }),
  );
  const html = documentOf({ readings, range: range('2026-01-01', '2026-03-31') });
  expect(
    rowsOf(html)
      .slice(0, 3)
      .map((row) => row.slice(0, 5)),
  ).toEqual([
    ['Period', 'Readings', 'Average', 'First 14 days', 'Last 14 days'],
    ['All readings', '90', '135', '188', '118'],
    ['Before breakfast', '90', '135', '188', '118'],
  ]);
  expect(textOf(html)).toContain('Last 14 days 18 Mar – 31 Mar: 100% in range');
});

test('the sheet holds readings, weights, lab results and notes, and a summary has no list at all', () => {
  const source = {
    grouping: 'sheet',
    readings: [
      aReading('2026-03-02 08:00', { note: '<b>Late</b>' }),
      aReading('2026-03-03 00:20', { period: 'bedtime', glucoseMgdl: 200 }),
      ...sensorReadings('2026-03-05', 1, 150),
    ],
    entries: [anEntry('2026-03-04 09:00', { weightKg: 80, a1c: { value: 7.2, unit: 'percent' } })],
  };
  const html = documentOf(source);
  expect(rowsOf(html.slice(html.indexOf('list sheet'), html.indexOf('list sensor'))).slice(1)).toEqual([
    ['Date', 'Before breakfast', 'Bedtime', 'Notes'],
    [expect.stringContaining('2 Mar'), '100', '200 ▲', '8:00 <b>Late</b>'],
    [expect.stringContaining('4 Mar'), '', '', 'Weight 80.0 kg\nA1c 7.2%'],
    ['Average', '100', '200', ''],
  ]);
  expect(rowsOf(html).at(-1).slice(0, 2)).toEqual([expect.stringContaining('5 Mar'), '288']);
  expect(documentOf({ ...source, isSummaryOnly: true })).not.toMatch(/class="list (log|sheet|sensor)/);
});
