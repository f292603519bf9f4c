import * as fc from 'fast-check';

import { type Column, type Slot } from '@/src/domain/csv/recipe';
import { minuteToText } from '@/src/domain/time/wall-clock';

import { type Given, importInto, logbookIn, newStore, preview, undoLatest } from '../support/csv';

const SLOTS: { slot: Slot; minute: number; names: string[] }[] = [
  { slot: 'before_breakfast', minute: 6 * 60 + 30, names: ['Fasting', 'Nüchtern', 'À jeun'] },
  { slot: 'after_lunch', minute: 13 * 60 + 30, names: ['After lunch', 'Nach dem Mittagessen', 'Après déjeuner'] },
  { slot: 'before_dinner', minute: 17 * 60 + 30, names: ['Pre-dinner', 'Vor Abendessen', 'Avant le dîner'] },
  { slot: 'bedtime', minute: 21 * 60 + 30, names: ['Before bed', 'Schlafenszeit', 'Au coucher'] },
  // In a grid, on the row of the evening before.
  { slot: 'night', minute: 26 * 60, names: ['During the night', 'Nachts', 'Nuit'] },
];
const NAMES = {
  date: ['Date', 'Datum', 'Jour'],
  day: ['Day', 'Tag', 'Jour'],
  month: ['Month', 'Monat', 'Mois'],
  year: ['Year', 'Jahr', 'Année'],
  time: ['Time', 'Uhrzeit', 'Heure'],
  glucose: ['Blood sugar', 'Wert', 'Glycémie'],
  period: ['When', 'Zeitpunkt', 'Moment'],
  dose: ['Insulin', 'IE', 'Insuline (UI)'],
  person: ['Who', 'Name', 'Prénom'],
};
const OTHER_NUMBERS = [
  { name: 'Carbs (g)', from: 10, span: 80 },
  { name: 'Steps', from: 2000, span: 9000 },
  { name: 'Pulse', from: 55, span: 40 },
];
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const STRAY_ROWS = ['', 'forgot the meter', 'Start', 'Urlaub', 'new strips from here'];

const oneTest = fc.record({ delay: fc.nat(59), level: fc.nat(120), units: fc.option(fc.integer({ min: 2, max: 20 })) });
const shapes = fc.record({
  firstDay: fc.nat(900),
  // Every day has its first two tests, so that its times show a 12-hour clock for what it is.
  days: fc.array(
    fc.record({
      gap: fc.integer({ min: 1, max: 3 }),
      tests: fc.tuple(oneTest, oneTest, fc.option(oneTest), fc.option(oneTest), fc.option(oneTest, { freq: 2 })),
    }),
    { minLength: 2, maxLength: 14 },
  ),
  unit: fc.constantFrom('mgdl' as const, 'mmol' as const),
  layout: fc.constantFrom('long', 'longWithPeriods', 'grid', 'gridWithTimes'),
  dates: fc.constantFrom('iso', 'dmy', 'mdy', 'words', 'noYear', 'threeColumns'),
  clock: fc.constantFrom('24', 'amPm', '12'),
  /** Where a grid has its doses: beside each reading, or in a block that repeats the periods' names. */
  insulin: fc.constantFrom('none', 'left', 'right', 'block'),
  /** The test whose value is mistyped when the sheet is first imported. */
  typo: fc.nat(),
  isDateOnceADay: fc.boolean(),
  isNewestFirst: fc.boolean(),
  hasSecondPerson: fc.boolean(),
  language: fc.nat(2),
  /** Which of the columns, by position, have a name that nobody knows. */
  unknown: fc.oneof(fc.constant([]), fc.array(fc.boolean(), { minLength: 24, maxLength: 24 })),
  order: fc.array(fc.nat(99), { minLength: 24, maxLength: 24 }),
  others: fc.subarray(OTHER_NUMBERS, { maxLength: 2 }),
  strays: fc.array(fc.tuple(fc.nat(), fc.constantFrom(...STRAY_ROWS)), { maxLength: 3 }),
  delimiter: fc.constantFrom(',', ';', '\t'),
});
type Shape = typeof shapes extends fc.Arbitrary<infer Value> ? Value : never;

const dateOf = (day: number) => new Date(Date.UTC(2023, 0, 1 + day)).toISOString().slice(0, 10);

function logbookOf({ firstDay, days, unit, layout, insulin, typo }: Shape, hasTypo = false) {
  let day = firstDay;
  return days.map(({ gap, tests }, nth) => {
    day += gap;
    return tests.flatMap((test, slot) => {
      if (!test || (slot === 4 && layout.startsWith('long'))) return [];
      const level = test.level + (hasTypo && slot === 0 && nth === typo % days.length ? 100 : 0);
      const value = unit === 'mgdl' ? String(60 + level) : (3.5 + level / 10).toFixed(1);
      const [minute, units] = [
        (SLOTS[slot].minute + test.delay) % 1440,
        insulin === 'none' || slot === 4 ? null : test.units,
      ];
      return {
        date: dateOf(day),
        trueDate: dateOf(day + (slot === 4 ? 1 : 0)),
        slot,
        minute,
        value,
        units,
        who: 'Ann',
      };
    });
  });
}
type Row = ReturnType<typeof logbookOf>[number];
type SheetColumn = { name: string; use: Column; of?: SheetColumn; cell(row: Row, nth: number): string };

function dateColumns({ dates, language }: Shape): SheetColumn[] {
  const column = (role: 'date' | 'day' | 'month' | 'year', write: (y: string, m: string, d: string) => string) => ({
    name: NAMES[role][language],
    use: { role, carriesDown: true },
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
  const named = (role: 'time' | 'glucose' | 'period' | 'person' | 'dose', cell: SheetColumn['cell']): SheetColumn => ({
    name: NAMES[role][language],
    use: { role },
    cell,
  });

  // The columns of a group stay side by side.
  const groups = [dateColumns(shape)];
  if (layout.startsWith('long'))
    groups.push([named('time', ([test]) => timeOf(test))], [named('glucose', ([test]) => valueOf(test))]);
  if (layout === 'longWithPeriods') groups.push([named('period', ([{ slot }]) => SLOTS[slot].names[language])]);
  if (layout.startsWith('long') && shape.insulin !== 'none')
    groups.push([named('dose', ([test]) => String(test.units ?? ''))]);
  const block: SheetColumn[] = [];
  const slotGroups = SLOTS.map(({ slot: name, names }, slot): SheetColumn[] => {
    const testIn = (row: Row) => row.find((test) => test.slot === slot);
    const value: SheetColumn = {
      name: names[language],
      use: { role: 'glucose', slot: name },
      cell: (row) => valueOf(testIn(row)),
    };
    const dose = { ...named('dose', (row) => String(testIn(row)?.units ?? '')), of: value };
    const doseOn = (side: Shape['insulin']) => (shape.insulin === side && slot < 4 ? [dose] : []);
    block.push(...doseOn('block').map((each) => ({ ...each, name: value.name })));
    const time = layout === 'grid' ? [] : [{ ...named('time', (row) => timeOf(testIn(row))), of: value }];
    return [...time, ...doseOn('left'), value, ...doseOn('right')];
  });
  if (layout.startsWith('grid')) groups.push([...slotGroups.flat(), ...block]);
  if (shape.hasSecondPerson) groups.push([named('person', ([{ who }]) => who)]);
  for (const { name, from, span } of shape.others) {
    groups.push([
      { name, use: { role: 'unused' }, cell: (_, nth) => String(from + ((nth * 7919 + shape.firstDay) % span)) },
    ]);
  }
  const columns = groups
    .map((group, at) => ({ group, place: shape.order[at] }))
    .sort((a, b) => a.place - b.place)
    .flatMap(({ group }) => group);
  return columns.map(({ name, use, of, cell }, at) => ({
    name: shape.unknown[at] ? `Qx${'bcdfghjklmnpqrstvwxyzaei'[at]}z` : name,
    use: of ? { ...use, of: columns.indexOf(of) } : use,
    cell,
  }));
}

function fileOf(shape: Shape, columns: SheetColumn[], hasTypo: boolean) {
  const days = logbookOf(shape, hasTypo);
  if (shape.isNewestFirst) days.reverse();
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

function trueAnswers(shape: Shape, columns: SheetColumn[]): Record<string, Given> {
  return {
    columns: { roles: columns.map(({ use }) => use) },
    person: { person: 'Ann' },
    dateOrder: { dateOrder: shape.dates === 'mdy' ? 'mdy' : 'dmy' },
    year: {
      year: +logbookOf(shape)
        .at(shape.isNewestFirst ? -1 : 0)[0]
        .date.slice(0, 4),
    },
    clock: { clock: shape.clock === '12' ? '12' : '24' },
    unit: { unit: shape.unit },
  };
}

function trueLogbook(shape: Shape, hasTypo: boolean) {
  const tests = logbookOf(shape, hasTypo)
    .flat()
    .map(({ trueDate, minute, slot, ...rest }) => {
      const time = shape.layout === 'grid' ? ['07:00', '14:30', '18:00', '22:00', '03:00'][slot] : minuteToText(minute);
      return {
        ...rest,
        when: `${trueDate} ${time} ${shape.layout === 'long' || slot === 4 ? 'other' : SLOTS[slot].slot}`,
      };
    });
  return {
    lines: tests.map(({ when, value }) => `${when} ${value}`),
    doses: tests.flatMap(({ when, units }) => (units ? `${when} ${units}` : [])),
  };
}

/** Imports the sheet with its typo, then corrected, then undoes the correction. Gives what was asked. */
async function importTwice(shape: Shape, context: fc.ContextValue, isRecipeGiven: boolean) {
  const columns = columnsOf(shape);
  const [store, answers] = [await newStore(), trueAnswers(shape, columns)];
  const expectLogbook = async (hasTypo: boolean) => {
    const { lines, doses, entries } = await logbookIn(store, shape.unit);
    const unnamed = doses.map((dose) => dose.replace(/^(\S+ \S+ \S+) .+( \d+)$/, '$1$2'));
    expect({ lines, doses: unnamed, entries }).toEqual({ ...trueLogbook(shape, hasTypo), entries: [] });
  };
  const file = fileOf(shape, columns, true);
  context.log(file);
  let given: Given = isRecipeGiven ? Object.assign({}, ...Object.values(answers)) : {};
  const asked: string[] = [];
  for (let about; ([about] = (await preview(store, file, given)).unsure).length > 0;) {
    expect(asked).not.toContain(about);
    asked.push(about);
    given = { ...given, ...answers[about] };
  }
  // A column that is left out is named in the preview, where a person who misses it gives it its role.
  const { recipe } = await preview(store, file, given);
  const isMissed = ({ role }, at: number) =>
    role === 'unused' && shape.unknown[at] && /person|dose/.test(columns[at].use.role);
  if (recipe.headers[0].columns.some(isMissed))
    given = { ...given, ...answers.columns, ...answers.person, ...answers.clock, ...answers.unit };
  expect(await importInto(store, file, given)).toMatchObject({ skipped: 0 });
  await expectLogbook(true);

  expect(await importInto(store, fileOf(shape, columns, false))).toMatchObject({ imported: 0, changed: 1 });
  await expectLogbook(false);
  await undoLatest(store);
  await expectLogbook(true);
  return asked;
}

const SEEDED = { seed: 20_260_514, numRuns: 150 };

test('a sheet gives its true logbook or a question, and once corrected asks nothing again', async () => {
  const askedAbout: string[][] = [];
  await fc.assert(
    fc.asyncProperty(
      shapes,
      fc.context(),
      async (shape, context) => void askedAbout.push(await importTwice(shape, context, false)),
    ),
    SEEDED,
  );
  expect([...new Set(askedAbout.flat())]).toEqual(
    expect.arrayContaining(['clock', 'columns', 'dateOrder', 'person', 'year']),
  );
  expect(askedAbout.filter((asked) => asked.length === 0).length).toBeGreaterThan(10);
});

test('with its true recipe, a sheet always gives its true logbook', () =>
  fc.assert(
    fc.asyncProperty(shapes, fc.context(), async (shape, context) =>
      expect(await importTwice(shape, context, true)).toEqual([]),
    ),
    SEEDED,
  ));
