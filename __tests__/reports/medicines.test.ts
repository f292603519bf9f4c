import { readReportSource } from '@/services/reports/report-source';
import { dayFromText, dayToText, dayOf } from '@/src/domain/time/wall-clock';
import { createFormatter } from '@/src/i18n/formatter';
import { medicineList } from '@/src/reports/medicines';
import { reportOf } from '@/src/reports/report';
import { sheetTable } from '@/src/reports/sheet-table';

import { aChange, aDose, risingBasal } from '../support/basal';
import { aPill, aReading, PROFILE, storeWithProfile } from '../support/records';

jest.mock('@/services/time-zone', () => ({ deviceZone: () => 0 }));

const format = createFormatter('en-GB', true);
const at = (when: string) => Date.parse(`2026-${when.replace(' ', 'T')}Z`);
const textsOf = ({ source }, pattern) => [...source.matchAll(pattern)].map(([, html]) => html.replace(/<[^>]*>/g, ''));
const linesOf = (report) => textsOf(medicineList(report, format), /<li>(.*?)<\/li>/g);

async function reportOn(records, from = '2026-10-03', to = '2026-12-31') {
  const { store } = await storeWithProfile(() => at('12-31 23:00'));
  await store.save(records);
  const range = { firstDay: dayFromText(from), lastDay: dayFromText(to) };
  return reportOf(await readReportSource(store, PROFILE, { range, grouping: 'sheet', isSummaryOnly: false }), format);
}

test('a medicine has one line however often its dose changed, and each change is marked on the chart', async () => {
  const report = await reportOn(risingBasal());
  expect(linesOf(report)).toEqual([
    'Lantus · 10 to 34 units; 30 since 11 Dec · 22:00 · Every day · 90 of 90 doses taken',
    'Metformin · 500 to 1,000 mg; 1,000 since 20 Dec · 8:00 · Every day · 0 of 90 doses taken, 90 not recorded',
  ]);
  const { marks, legend } = report.data.events;
  expect(marks.map(({ label }) => label).join()).toBe('12,14,16,18,20,22,24,26,28,30,32,34,30,Metformin 1000 mg');
  expect([dayToText(dayOf(marks[12].at)), legend]).toEqual(['2026-12-11', 'Dose change (numbers: Lantus units)']);
});

test('a report of earlier days gives their doses, and what is taken now', async () => {
  const report = await reportOn(risingBasal(), '2026-10-03', '2026-10-14');
  expect(linesOf(report).map((line) => line.split(' · ')[1])).toEqual([
    '10 to 14 units; 30 since 11 Dec',
    '500 mg at first; 1000 mg since 20 Dec',
  ]);
  expect(report.data.events.marks).toHaveLength(2);
});

test('amounts that vary are summed up, a deleted medicine keeps its line, and the sheet places each dose', async () => {
  const [meal, basal] = ['Humalog', 'Lantus'].map((name) => aPill({ name, dose: '', varies: true, isInsulin: true }));
  const [tablet, unused] = [aPill(), aPill({ name: 'Unused', active: false })];
  const readings = [aReading('2026-12-01 07:00'), aReading('2026-12-01 22:00', { period: 'bedtime' })];
  const report = await reportOn({
    pills: [meal, { ...basal, deleted: true }, tablet, unused],
    pillChanges: [aChange(basal, at('12-05 00:00'), { of: 'end' })],
    readings,
    doses: [
      aDose(meal, at('12-01 11:00'), { amount: 4, readingId: readings[0].id }),
      aDose(meal, at('12-01 15:00'), { amount: 12 }),
      aDose(tablet, at('12-01 07:00')),
      aDose(basal, at('12-02 00:10'), { amount: 20 }),
    ],
  });
  expect(linesOf(report)).toEqual([
    'Humalog · taken: 4 to 12 units · 2 doses',
    'Metformin 500 mg · 1 dose',
    'Lantus · taken: 20 units · 2 Dec 2026 · 1 dose',
  ]);
  expect(textsOf(sheetTable(report, format), /<td class="cell"[^>]*>(.*?)<\/td>/g)).toEqual([
    ...['100Humalog 4 units', '100Lantus 20 units', 'Humalog 12 units 15:00'],
    ...['100', '100', '–'],
  ]);
});

test('the sheet’s last row has a bedtime past midnight with its insulin, and nothing of the next day', async () => {
  const pill = aPill({ name: 'Lantus', dose: '', varies: true, isInsulin: true });
  const readings = [
    aReading('2026-12-10 07:00'),
    aReading('2026-12-11 00:20', { period: 'bedtime', glucoseMgdl: 140 }),
    aReading('2026-12-11 07:00', { glucoseMgdl: 95 }),
  ];
  const doses = ['12-11 00:20', '12-11 12:00'].map((when) => aDose(pill, at(when), { amount: 8 }));
  doses[0].readingId = readings[1].id;
  const report = await reportOn({ readings, pills: [pill], doses }, '2026-12-10', '2026-12-10');
  expect(textsOf(sheetTable(report, format), /<td class="cell".*?>(.*?)<\/td>/g)).toEqual([
    '100',
    '140Lantus 8 units',
    '100',
    '140',
  ]);
});
