import * as fc from 'fast-check';

import type { Choices, Question } from '@/src/domain/csv/read-file';
import type { ColumnUse } from '@/src/domain/csv/roles';
import type { Period } from '@/src/domain/readings/periods';
import { minuteToText } from '@/src/domain/time/wall-clock';

import { imported, newStore, preview } from '../support/csv';

const SLOTS: { period: Period; minute: number; names: string[] }[] = [
  { period: 'before_breakfast', minute: 6 * 60 + 30, names: ['Fasting', 'Nüchtern', 'À jeun'] },
  { period: 'after_lunch', minute: 13 * 60 + 30, names: ['After lunch', 'Nach dem Mittagessen', 'Après déjeuner'] },
  { period: 'before_dinner', minute: 17 * 60 + 30, names: ['Pre-dinner', 'Vor Abendessen', 'Avant le dîner'] },
  { period: 'bedtime', minute: 21 * 60 + 30, names: ['Before bed', 'Schlafenszeit', 'Au coucher'] },
];
const NAMES = {
  date: ['Date', 'Datum', 'Jour'],
  day: ['Day', 'Tag', 'Jour'],
  month: ['Month', 'Monat', 'Mois'],
  year: ['Year', 'Jahr', 'Année'],
  time: ['Time', 'Uhrzeit', 'Heure'],
  glucose: ['Blood sugar', 'Wert', 'Glycémie'],
  period: ['When', 'Zeitpunkt', 'Moment'],
  person: ['Who', 'Name', 'Prénom'],
};
const OTHER_NUMBERS = [
  { name: 'Insulin', from: 2, span: 20 },
  { name: 'Carbs (g)', from: 10, span: 80 },
  { name: 'Steps', from: 2000, span: 9000 },
  { name: 'Pulse', from: 55, span: 40 },
];
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const STRAY_ROWS = ['', 'forgot the meter', 'Start', 'Urlaub', 'new strips from here'];

const oneTest = fc.record({ delay: fc.nat(59), level: fc.nat(120) });
const shapes = fc.record({
  firstDay: fc.nat(900),
  // Every day has its first two tests, so that its times show a 12-hour clock for what it is.
  days: fc.array(
    fc.record({
      gap: fc.integer({ min: 1, max: 3 }),
      tests: fc.tuple(oneTest, oneTest, fc.option(oneTest), fc.option(oneTest)),
    }),
    { minLength: 2, maxLength: 14 },
  ),
  unit: fc.constantFrom('mgdl' as const, 'mmol' as const),
  layout: fc.constantFrom('long', 'longWithPeriods', 'grid', 'gridWithTimes'),
  dates: fc.constantFrom('iso', 'dmy', 'mdy', 'words', 'noYear', 'threeColumns'),
  clock: fc.constantFrom('24', 'amPm', '12'),
  isDateOnceADay: fc.boolean(),
  isNewestFirst: fc.boolean(),
  hasSecondPerson: fc.boolean(),
  language: fc.nat(2),
  /** Which of the columns, by position, have a name that nobody knows. */
  unknown: fc.oneof(fc.constant([]), fc.array(fc.boolean(), { minLength: 16, maxLength: 16 })),
  order: fc.array(fc.nat(99), { minLength: 16, maxLength: 16 }),
  others: fc.subarray(OTHER_NUMBERS, { maxLength: 2 }),
  strays: fc.array(fc.tuple(fc.nat(), fc.constantFrom(...STRAY_ROWS)), { maxLength: 3 }),
  delimiter: fc.constantFrom(',', ';', '\t'),
});
type Shape = typeof shapes extends fc.Arbitrary<infer Value> ? Value : never;

function logbookOf({ firstDay, days, unit }: Shape) {
  let day = firstDay;
  return days.map(({ gap, tests }) => {
    const date = new Date(Date.UTC(2023, 0, 1 + (day += gap))).toISOString().slice(0, 10);
    return tests.flatMap((test, slot) => {
      if (!test) return [];
      const value = unit === 'mgdl' ? String(60 + test.level) : (3.5 + test.level / 10).toFixed(1);
      return { date, slot, minute: SLOTS[slot].minute + test.delay, value, who: 'Ann' };
    });
  });
}
type Row = ReturnType<typeof logbookOf>[number];
type SheetColumn = { name: string; use: ColumnUse; cell(row: Row, nth: number): string };

function dateColumns({ dates, language }: Shape): SheetColumn[] {
  const column = (role: 'date' | 'day' | 'month' | 'year', write: (y: string, m: string, d: string) => string) => ({
    name: NAMES[role][language],
    use: { role },
    cell: ([{ date }]: Row) => write(...(date.split('-') as [string, string, string])),
  });
  if (dates === 'threeColumns') {
    return [column('day', (_y, _m, d) => `${+d}`), column('month', (_y, m) => `${+m}`), column('year', (y) => y)];
  }
  return [
    column('date', (y, m, d) => {
      const words = `${+d} ${MONTHS[+m - 1]}`;
      return {
        iso: `${y}-${m}-${d}`,
        dmy: `${d}.${m}.${y}`,
        mdy: `${+m}/${+d}/${y}`,
        words: `${words} ${y}`,
        noYear: words,
      }[dates];
    }),
  ];
}

function columnsOf(shape: Shape): SheetColumn[] {
  const { layout, language, clock, delimiter } = shape;
  const timeOf = (test?: Row[number]) => {
    if (!test || clock === '24') return test ? minuteToText(test.minute) : '';
    const onDial = `${Math.floor(test.minute / 60) % 12}${minuteToText(test.minute).slice(2)}`;
    return clock === '12' ? onDial : `${onDial} ${test.minute < 720 ? 'AM' : 'PM'}`;
  };
  const valueOf = (test?: Row[number]) => test?.value.replace('.', delimiter === ';' ? ',' : '.') ?? '';
  const named = (role: 'time' | 'glucose' | 'period' | 'person', cell: SheetColumn['cell']): SheetColumn => ({
    name: NAMES[role][language],
    use: { role },
    cell,
  });

  // The columns of a group stay side by side.
  const groups = [dateColumns(shape)];
  if (layout.startsWith('long'))
    groups.push([named('time', ([test]) => timeOf(test))], [named('glucose', ([test]) => valueOf(test))]);
  if (layout === 'longWithPeriods') groups.push([named('period', ([{ slot }]) => SLOTS[slot].names[language])]);
  const slotGroups = SLOTS.map(({ period, names }, slot): SheetColumn[] => {
    const testIn = (row: Row) => row.find((test) => test.slot === slot);
    const value: SheetColumn = {
      name: names[language],
      use: { role: 'glucose', period },
      cell: (row) => valueOf(testIn(row)),
    };
    return layout === 'grid' ? [value] : [named('time', (row) => timeOf(testIn(row))), value];
  });
  if (layout.startsWith('grid')) groups.push(...(clock === '12' ? [slotGroups.flat()] : slotGroups));
  if (shape.hasSecondPerson) groups.push([named('person', ([{ who }]) => who)]);
  for (const { name, from, span } of shape.others) {
    groups.push([
      { name, use: { role: 'unused' }, cell: (_, nth) => String(from + ((nth * 7919 + shape.firstDay) % span)) },
    ]);
  }
  return groups
    .map((group, at) => ({ group, place: shape.order[at] }))
    .sort((a, b) => a.place - b.place)
    .flatMap(({ group }) => group)
    .map((column, at) => (shape.unknown[at] ? { ...column, name: `Qx${'bcdfghjklmnpqrst'[at]}z` } : column));
}

function fileOf(shape: Shape, columns: SheetColumn[]) {
  const days = shape.isNewestFirst ? logbookOf(shape).reverse() : logbookOf(shape);
  const rows = days
    .flatMap((tests) => (shape.layout.startsWith('long') ? tests.map((test) => [test]) : [tests]))
    .flatMap((row) =>
      shape.hasSecondPerson
        ? [row, row.map((test) => ({ ...test, who: 'Bo', value: `1${test.value.slice(-2)}` }))]
        : [row],
    );
  const lines = rows.map((row, nth) => {
    const isRepeat = shape.isDateOnceADay && rows[nth - 1]?.[0].date === row[0].date;
    return columns.map(({ use, cell }) => (isRepeat && /date|day|month|year/.test(use.role) ? '' : cell(row, nth)));
  });
  for (const [at, text] of shape.strays)
    lines.splice(
      at % lines.length,
      0,
      columns.map((_, index) => (index === 0 ? text : '')),
    );
  return [columns.map(({ name }) => name), ...lines].map((cells) => cells.join(shape.delimiter)).join('\r\n');
}

function rightAnswer({ about, tables }: Question, shape: Shape, columns: SheetColumn[]): Choices {
  return {
    columns: { columns: { [tables[0].key]: columns.map(({ use }) => use) } },
    person: { person: 'Ann' },
    dateOrder: { dateOrder: shape.dates === 'mdy' ? ('mdy' as const) : ('dmy' as const) },
    year: { year: +logbookOf(shape)[0][0].date.slice(0, 4) },
    clock: { clock: shape.clock === '12' ? ('12' as const) : ('24' as const) },
    unit: { unit: shape.unit },
  }[about];
}

test('a logbook in any shape comes in as that logbook, at once or after questions that are answered truly', async () => {
  const store = await newStore();
  const askedAbout = new Set<string>();
  let unasked = 0;
  await fc.assert(
    fc.asyncProperty(shapes, fc.context(), async (shape, context) => {
      const columns = columnsOf(shape);
      const file = fileOf(shape, columns);
      context.log(file);
      let choices: Choices = {};
      const asked: string[] = [];
      for (let result; (result = await preview(store, file, choices)).status === 'question';) {
        expect(asked).not.toContain(result.about);
        asked.push(result.about);
        askedAbout.add(result.about);
        choices = { ...choices, ...rightAnswer(result, shape, columns) };
      }
      if (asked.length === 0) unasked += 1;

      const { lines, skipped } = await imported(file, choices);
      const expected = logbookOf(shape)
        .flat()
        .map(({ date, minute, slot, value }) => {
          const time = shape.layout === 'grid' ? ['07:00', '14:30', '18:00', '22:00'][slot] : minuteToText(minute);
          return `${date} ${time} ${shape.layout === 'long' ? 'other' : SLOTS[slot].period} ${value}`;
        });
      expect({ lines, skipped }).toEqual({ lines: expected, skipped: {} });
    }),
    { seed: 20_260_514, numRuns: 300 },
  );
  expect([...askedAbout].sort()).toEqual(['clock', 'columns', 'dateOrder', 'person', 'year']);
  expect(unasked).toBeGreaterThan(30);
});
