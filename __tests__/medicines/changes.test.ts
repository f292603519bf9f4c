import { deletePill, setTimeRinging } from '@/src/db/medicines/pills';
import { doseChangesIn, labelAt, stateAt } from '@/src/domain/medicines/medicine';

import { at, editAsInForm, Patient, UTC } from '../support/medicines';

const MONDAYS = { times: ['09:00'], repeatDays: [1] };

test.each([
  ['23:00', '04 20:00', '00:00', 'Last dose Tue 23:00. Next Thu 0:00, 25 hours later.', '05 00:00'],
  ['23:00', '04 23:10', '00:00', 'Last dose today 23:00. Next Fri 0:00, 25 hours later.', '06 00:00'],
  ['00:00', '04 20:00', '23:00', 'Last dose today 0:00. Next today 23:00, 23 hours later.', '04 23:00'],
  ['08:00', '04 08:30', '09:00', 'Last dose today 8:00. Next Thu 9:00, 25 hours later.', '05 09:00'],
  ['08:00', '04 07:00', '09:00', 'Last dose Tue 8:00. Next today 9:00, 25 hours later.', '04 09:00'],
  [
    '08:00 20:00',
    '04 12:00',
    '08:00 13:00 20:00',
    'Last dose today 8:00. Next today 13:00, 5 hours later.',
    '04 13:00',
  ],
  [
    '08:00 20:00',
    '04 15:00',
    '08:00 13:00 20:00',
    'Last dose today 8:00. Next today 20:00, 12 hours later.',
    '04 20:00',
  ],
  ['08:00 20:00', '04 07:00', '08:00 22:00', 'Last dose Tue 20:00. Next today 8:00, 12 hours later.', '04 08:00'],
])('%s, changed on the %s to %s, says "%s" and rings then', async (before, when, after, announced, ring) => {
  const patient = await Patient.taking({ times: before.split(' ') });
  const history = await patient.on(when).history();
  expect((await patient.edit({ times: after.split(' ') })).replace(/\b0(\d:)/g, '$1')).toBe(announced);
  expect(await patient.rings(1)).toEqual([ring]);
  expect(await patient.history()).toEqual(history);
});

test('a dose that is moved to a time gone by is due at once, and once', async () => {
  const patient = await Patient.taking({ times: ['20:00'] });
  expect(await patient.on('02 19:30').edit({ times: ['19:00'] })).toMatch(/23 hours later. It is due now.$/);
  expect([await patient.history(), await patient.rings(1)]).toEqual([['01 20:00 -', '02 19:00 -'], ['03 19:00']]);
});

test('a dose that was taken early is not asked for at its new time', async () => {
  const patient = await Patient.taking({ times: ['20:00'] });
  await patient.on('01 17:45').answer('01 20:00');
  await patient.edit({ times: ['21:00'] });
  expect([await patient.history(), await patient.rings(1)]).toEqual([['01 20:00 taken'], ['02 21:00']]);
});

test('Monday’s injection, moved to Tuesdays once taken, waits eight days unless the person chooses otherwise', async () => {
  for (const [firstDue, gap, ring] of [
    [null, '8 days', '10 09:00'],
    [at('03 09:00'), '24 hours', '03 09:00'],
  ]) {
    const patient = await Patient.taking(MONDAYS);
    await patient.on('02 09:05').answer('02 09:00');
    expect(await patient.edit({ repeatDays: [2], firstDue })).toContain(`${gap} later`);
    expect(await patient.rings(1)).toEqual([ring]);
  }
});

test('a change that starts on a date leaves the days before it alone, and a later edit replaces it', async () => {
  const patient = await Patient.taking({ times: ['08:00'] });
  await patient.on('02 12:00').edit({ times: ['10:00'], dose: '12 units', start: 'date', startDate: '2026-03-04' });
  expect(await patient.rings()).toEqual(['03 08:00', '04 10:00']);
  const doses = () => ['03 08:00', '04 10:00'].map((when) => labelAt(patient.medicine, at(when)).dose);
  expect(doses()).toEqual(['10 units', '12 units']);
  await patient.edit({ dose: '14 units' });
  expect(doses()).toEqual(['14 units', '14 units']);
  expect(doseChangesIn(patient.medicine, { firstDay: 0, lastDay: Infinity })).toHaveLength(1);
});

test('a new dose reaches the one that is waiting, and none that was answered', async () => {
  const patient = await Patient.taking({ times: ['08:00'] });
  await patient.on('01 08:00').answer('01 08:00');
  expect(await patient.on('02 08:05').edit({ dose: '8 units' })).toMatch(/It is due now. It is 8 units.$/);
  expect((await patient.statuses()).slice(0, 3).map(({ dose }) => dose)).toEqual(['10 units', '8 units', '8 units']);
});

test('each time keeps its own amount when it is moved', async () => {
  const doseByTime = [
    { time: '08:00', dose: '10 units' },
    { time: '20:00', dose: '14 units' },
  ];
  const patient = await Patient.taking({ times: ['08:00', '20:00'], dose: '', doseByTime });
  await patient.edit({ times: ['08:00', '09:00'] });
  expect((await patient.statuses()).slice(0, 2).map(({ dose }) => dose)).toEqual(['10 units', '14 units']);
});

test('correcting the days or the first date removes the doses that were never due', async () => {
  const patient = await Patient.taking({ times: ['09:00'] });
  await patient.on('02 09:00').answer('02 09:00');
  await patient.on('03 09:00').answer('03 09:00', 'skipped');
  await patient.on('10 12:00').edit({ repeat: 'weekdays', repeatDays: [1], start: 'correction' });
  expect(await patient.history()).toEqual(['02 09:00 taken', '09 09:00 -']);

  const late = await Patient.taking({ times: ['09:00'], firstDate: '2026-03-01' });
  await late.on('03 12:00').edit({ times: ['10:00'] });
  await late.on('06 12:00').edit({ firstDate: '2026-03-05', start: 'correction' });
  expect(await late.history()).toEqual(['05 10:00 -', '06 10:00 -']);
});

test('correcting a time or a label reaches earlier doses, and a real change does not', async () => {
  const patient = await Patient.taking({ name: 'Lnatus', times: ['08:00'] });
  await patient.on('01 08:00').answer('01 08:00');
  await patient.on('01 12:00').edit({ name: 'Lantus', dose: '12 units', times: ['09:00'], start: 'correction' });
  await patient.edit({ name: 'Glargine', dose: '14 units' });
  await patient.on('02 09:00').answer('02 09:00');
  expect(await patient.history()).toEqual(['01 09:00 taken', '02 09:00 taken']);
  expect(await patient.taken()).toEqual(['01 08:00 Lantus 12 units', '02 09:00 Glargine 14 units']);
});

test('a pause and a deletion end what is due, and the missed doses before them stay', async () => {
  const patient = await Patient.taking({ times: ['08:00'] });
  expect(await patient.on('01 12:00').edit({ active: false })).toBe('No more doses will be due.');
  expect(await patient.rings()).toEqual([]);
  await patient.on('03 12:00').edit({ active: true });
  await deletePill(patient.on('04 12:00').store, patient.pillId, UTC);
  expect([await patient.on('09 12:00').history(), await patient.rings()]).toEqual([['01 08:00 -', '04 08:00 -'], []]);
});

test('a pill is due from when it was added, or from a first date that has gone by', async () => {
  const clock = { now: at('03 12:00') };
  expect(await (await Patient.taking({ times: ['08:00'] }, clock)).history()).toEqual([]);
  expect(
    await (await Patient.taking({ times: ['08:00'], firstDate: '2026-03-03' }, { now: at('04 12:00') })).history(),
  ).toHaveLength(2);
});

test('a weekly pill that loses its only time is still weekly when it gets another', async () => {
  const patient = await Patient.taking(MONDAYS);
  await patient.edit({ times: [] });
  await patient.edit({ times: ['10:00'] });
  expect(await patient.rings()).toEqual(['02 10:00', '09 10:00']);
});

test('a time that is switched off stays off when it is moved, and stores no reminder', async () => {
  const patient = await Patient.taking({ times: ['08:00', '20:00'] });
  await setTimeRinging(patient.store, patient.pillId, '20:00', false);
  await patient.edit({ times: ['08:00', '21:00'] });
  expect(await patient.rings()).toEqual(['01 08:00', '02 08:00']);
  expect(await patient.on('01 22:00').history()).toEqual(['01 08:00 -', '01 21:00 -']);
  expect(patient.store.reminders.all).toEqual([]);
});

test('a changed interval counts from the last dose', async () => {
  const patient = await Patient.taking({
    times: ['09:00'],
    interval: { count: 3, unit: 'days' },
    firstDate: '2026-03-01',
  });
  await patient.on('08 12:00').edit({ count: '5' });
  expect(await patient.rings()).toEqual(['12 09:00', '17 09:00']);
});

test('a last date that has passed is saved only once confirmed, and nothing after it was due', async () => {
  const patient = (await Patient.taking({ times: ['08:00'] })).on('05 12:00');
  await expect(patient.edit({ lastDate: '2026-03-02' })).rejects.toThrow('lastDatePassed');
  await patient.edit({ lastDate: '2026-03-02', isOver: true });
  expect(await patient.history()).toEqual(['01 08:00 -', '02 08:00 -']);
  expect(stateAt(patient.medicine, Infinity).lastDate).toBe('2026-03-02');
});

test.each([
  [null, 'Next today 22:00, 24 hours later. It is 12 units.', ['10 units', '12 units']],
  [at('01 22:00'), 'It is due now. It is 12 units.', ['12 units', '12 units']],
])('a morning’s new amount is for last night’s unrecorded dose only when chosen', async (firstDue, text, doses) => {
  const patient = await Patient.taking({ times: ['22:00'] });
  const effect = await editAsInForm(patient.on('02 07:00').store, patient.pillId, { dose: '12 units', firstDue });
  expect([effect.text.endsWith(text), effect.options]).toEqual([true, [at('01 22:00'), at('02 22:00')]]);
  expect((await patient.statuses()).slice(0, 2).map(({ dose }) => dose)).toEqual(doses);
});

test('a waiting dose that the new schedule does not have keeps its amount', async () => {
  const patient = await Patient.taking({ times: ['08:00', '20:00'] });
  await patient.on('01 08:05').edit({ times: ['20:00'], dose: '20 units' });
  expect((await patient.statuses()).slice(0, 2).map(({ dose }) => dose)).toEqual(['10 units', '20 units']);
});
