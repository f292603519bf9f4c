import { readTakenDoses } from '@/src/db/medicines/doses';
import { EMPTY_ENTRY } from '@/src/domain/entries/entry';
import { DOSE_DEFAULTS } from '@/src/domain/medicines/doses';
import { loadLanguage, switchTextTo } from '@/src/i18n';

import { imported, importInto, newStore, otherExportOf, preview } from '../support/csv';
import { aPill, aReading, PROFILE } from '../support/records';

const READINGS = ['2026-05-14 07:00 before_breakfast 6.1', '2026-05-14 22:00 bedtime 9.4'];
const dosesOf = (morning = 'Insulin', evening = morning) => [
  `2026-05-14 07:00 before_breakfast ${morning} 2`,
  `2026-05-14 22:00 bedtime ${evening} 18`,
];
const BY_PERIOD = dosesOf('Fasting (U)', 'Bedtime (U)');

test.each([
  ['right of each reading', 'Date,Fasting,Insulin,Bedtime,Insulin\n2026-05-14,6.1,2,9.4,18', dosesOf()],
  ['left of each reading', 'Date,Units,Fasting,Units,Bedtime\n2026-05-14,2,6.1,18,9.4', dosesOf('Units')],
  [
    'under names of their own',
    'Date,Fasting,Bedtime,Insulin at bedtime,Breakfast dose (u)\n2026-05-14,6.1,9.4,18,2',
    dosesOf('Dose (u)', 'Insulin'),
  ],
  ['in the readings’ cells', 'Date,Fasting,Bedtime\n2026-05-14,6.1 (2u),9.4 / 18 units', BY_PERIOD],
  ['in a row of their own', 'Date,,Fasting,Bedtime\n2026-05-14,Glucose,6.1,9.4\n,Insulin,2,18', dosesOf()],
  ['as a sum', 'Date,Period,Glucose,Insulin\n2026-05-14,Fasting,6.1,1+1\n2026-05-14,Bedtime,9.4,18u', dosesOf()],
])('doses %s need no question, and count as insulin', async (_, file, expected) => {
  const { store, lines, doses } = await imported(file);
  expect({ lines, doses }).toEqual({ lines: READINGS, doses: expected });
  expect((await readTakenDoses(store, PROFILE.id)).map(({ units }) => units)).toEqual([2, 18]);
  expect(await importInto(store, file)).toMatchObject({ imported: 0, changed: 0, skipped: 4 });
});

test.each([
  ['repeated', 'Date,Fasting,Bedtime,,Fasting,Bedtime\n2026-05-14,6.1,9.4,,2,18', BY_PERIOD],
  [
    'doseOrReading',
    'Date,Fasting,Bedtime,Breakfast,At bedtime\n2026-05-14,6.1,9.4,2,18',
    dosesOf('Breakfast (U)', 'At bedtime (U)'),
  ],
  ['belongs', 'Date,Fasting,Insulin,Bedtime,Insulin,Night\n2026-05-14,6.1,2,9.4,18,', dosesOf()],
])('doses are marked as %s, and proposed as doses', async (doubt, file, doses) => {
  expect((await preview(await newStore(), file)).unsureColumns).toMatchObject([{ doubt }, { doubt }]);
  expect(await imported(file, { confirms: true })).toMatchObject({ lines: READINGS, doses });
});

test('doses without a name are the same records whatever the device’s language', async () => {
  const file = 'Fecha;Ayunas;;Al acostarse;\n;Glucosa;Unidades;Glucosa;Unidades\n2026-05-14;110;6;140;22';
  const english = await imported(file);
  try {
    await loadLanguage('zh-Hans');
    switchTextTo('zh-Hans');
    const chinese = await imported(file);
    expect(await chinese.store.doses.live(PROFILE.id)).toEqual(await english.store.doses.live(PROFILE.id));
    expect(await importInto(english.store, file)).toMatchObject({ imported: 0, changed: 0 });
    expect(chinese.store.pills.live).toMatchObject([{ name: 'Unidades', isInsulin: true }]);
  } finally {
    switchTextTo('en');
  }
});

test.each([
  ['in milligrams', 'Date,Fasting,Dose (mg)\n2026-05-14,6.1,500'],
  ['under a tablet’s name', 'Date,Medication,Dose\n2026-05-14,Metformin,500\n2026-05-15,,500'],
])('a dose without a name %s is not called or counted as insulin', async (_, file) => {
  const last = (await readTakenDoses((await imported(file)).store, PROFILE.id)).at(-1);
  expect(last).toMatchObject({ name: expect.stringMatching(/^Dose/), isInsulin: false });
});

test('a cell may name its insulins, and what is no dose is listed', async () => {
  const cells = ['Lantus 18u', '4 Humalog + 2 Humalog + 16 IU Lantus', '4/18', '-3'];
  const { doses, skipped } = await imported(
    ['Date,Insulin', ...cells.map((cell, at) => `2026-05-1${at},${cell}`)].join('\n'),
  );
  expect(doses).toEqual(['2026-05-10 15:00 Lantus 18', '2026-05-11 15:00 Humalog 6', '2026-05-11 15:00 Lantus 16']);
  expect(skipped).toEqual({ unreadable: [4, 5] });
});

test('two insulins beside each reading keep their names, and a dose takes that of the medicine before it', async () => {
  const { doses } = await imported('Data;Jejum;NPH;Regular;Antes do jantar;NPH;Regular\n2026-05-14;110;12;4;140;8;6');
  expect(doses.map((dose) => dose.slice(11))).toEqual([
    '07:00 before_breakfast NPH 12',
    '07:00 before_breakfast Regular 4',
    '18:00 before_dinner NPH 8',
    '18:00 before_dinner Regular 6',
  ]);
  const named = await imported(
    'Date,Time,Medication,Dose\n2026-05-14,07:00,Metformin,500 mg\n2026-05-14,22:00,Lantus,18',
  );
  expect(named.doses).toEqual(['2026-05-14 07:00 Metformin 500', '2026-05-14 22:00 Lantus 18']);
});

test('a tablet with a number is a dose in its own unit, and no insulin', async () => {
  const { store } = await imported('Date,Time,Glucose,Metformin (mg)\n2026-05-14,08:00,101,500');
  expect(await readTakenDoses(store, PROFILE.id)).toMatchObject([
    { name: 'Metformin', dose: '500 mg', isInsulin: false },
  ]);
});

test('the second export file reads back whole, and adds nothing to its own logbook', async () => {
  const store = await newStore();
  const [insulin, tablet] = [aPill({ name: 'Pen', isInsulin: true }), aPill({ name: '=Metformin' })];
  const at = (time: string) => Date.parse(`2026-05-14T${time}Z`);
  const dated = (time: string) => {
    const { id, profileId, takenAt, utcOffsetMinutes } = aReading(`2026-05-14 ${time}`);
    return { id, profileId, takenAt, utcOffsetMinutes };
  };
  const dose = ({ id: pillId, name }, time: string, fields) => ({
    ...{ ...DOSE_DEFAULTS, id: dated(time).id, profileId: PROFILE.id, deleted: false },
    ...{ pillId, name, answeredAt: at(time), takenWallTime: at(time), ...fields },
  });
  await store.save({
    pills: [insulin, tablet],
    doses: [
      dose(insulin, '07:05', { amount: 4.5, period: 'before_breakfast' }),
      dose(tablet, '08:10', { dose: '500 mg', dueWallTime: at('08:00') }),
      dose(tablet, '20:00', { dose: '500 mg', dueWallTime: at('20:00'), takenWallTime: null, answer: 'skipped' }),
    ],
    entries: [
      { ...EMPTY_ENTRY, ...dated('09:00'), weightKg: 80.5, a1c: { value: 53, unit: 'mmolMol' }, note: 'clinic,\n=1+1' },
      { ...EMPTY_ENTRY, ...dated('10:00'), a1c: { value: 7.1, unit: 'percent' } },
      { ...EMPTY_ENTRY, ...dated('11:00'), note: '-' },
    ],
  });
  const file = await otherExportOf(store);
  expect(file.split('\r\n')).toEqual([
    '\ufeffdate,time,period,medicine,amount,unit,dose,taken,due,weight,weight_unit,a1c,a1c_unit,note',
    '2026-05-14,07:05,before_breakfast,Pen,4.5,units,,yes,,,,,,',
    "2026-05-14,08:10,,'=Metformin,,,500 mg,yes,2026-05-14 08:00,,,,,",
    '2026-05-14,09:00,,,,,,,,80.5,kg,53,mmol/mol,"clinic,\n\'=1+1"',
    '2026-05-14,10:00,,,,,,,,,,7.1,%,',
    "2026-05-14,11:00,,,,,,,,,,,,'-",
    "2026-05-14,20:00,,'=Metformin,,,500 mg,no,2026-05-14 20:00,,,,,",
    '',
  ]);
  expect(await otherExportOf((await imported(file)).store)).toBe(file);
  for (const weightSystem of ['si', 'us'] as const)
    expect(await importInto(store, await otherExportOf(store, { ...PROFILE, weightSystem }))).toMatchObject({
      imported: 0,
      changed: 0,
      skipped: 6,
    });
});
