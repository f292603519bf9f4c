import { addDose, changeDose, removeDose, undoDoseWrites } from '@/src/db/medicines/answers';
import { readTakenDoses } from '@/src/db/medicines/doses';
import { saveReading, updateReading } from '@/src/db/readings/readings';
import { awaitingAnswer } from '@/src/domain/medicines/agenda';
import { insulinTotal, isUnusualAmount, looksLikeInsulin, unitsOf } from '@/src/domain/medicines/amounts';
import { dueChoices } from '@/src/domain/medicines/due-choices';
import { amountField } from '@/src/validators/medicines/dose-form';

import { at, Patient } from '../support/medicines';
import { anId, PROFILE } from '../support/records';

const TWICE = { times: ['08:00', '20:00'] };
const MONDAYS = { times: ['20:00'], repeatDays: [1] };

test('a tick after a skip answers the next dose, and the skip stays', async () => {
  const patient = await Patient.taking(TWICE);
  await patient.on('01 08:00').answer('01 08:00', 'skipped');
  await patient.on('01 17:45').tick();
  expect([await patient.history(), await patient.rings(1)]).toEqual([
    ['01 08:00 skipped', '01 20:00 taken'],
    ['02 08:00'],
  ]);
});

test.each([
  [MONDAYS, '02 07:00', '02 20:00', '09 20:00'],
  [MONDAYS, '03 21:00', '02 20:00', '09 20:00'],
  [MONDAYS, '01 07:00', '02 20:00', '09 20:00'],
  [{ times: ['22:00'] }, '02 00:15', '01 22:00', '02 22:00'],
  [{ times: ['08:00'] }, '01 22:00', '01 08:00', '02 08:00'],
])('of %j, a tick on the %s answers the %s, and the %s rings next', async (pill, when, due, ring) => {
  const patient = await Patient.taking(pill);
  await patient.on(when).tick();
  expect([await patient.history(), await patient.rings(1)]).toEqual([[`${due} taken`], [ring]]);
});

test('the person can choose another dose or an extra one, and change that later', async () => {
  const patient = await Patient.taking(TWICE);
  await patient.on('01 08:00').answer('01 08:00', 'skipped');
  const reading = await patient.on('01 17:45').tick({ dueWallTime: null, amount: 2.5 });
  expect([await patient.history(), await patient.taken()]).toEqual([
    ['01 08:00 skipped'],
    ['01 17:45 Lantus 2.5 units'],
  ]);
  await saveReading(patient.store, reading, {}, { [patient.pillId]: { dueWallTime: at('01 08:00') } });
  expect([await patient.history(), await patient.taken()]).toEqual([['01 08:00 taken'], ['01 17:45 Lantus 2.5 units']]);
  expect(await patient.rings(1)).toEqual(['01 20:00']);
});

test('a tick just after Taken is the same dose, which outlasts the reading', async () => {
  const patient = await Patient.taking(TWICE);
  await patient.on('01 08:02').answer('01 08:00');
  const reading = await patient.on('01 08:10').tick();
  expect([await patient.taken(), await patient.rings(1)]).toEqual([['01 08:02 Lantus 10 units'], ['01 20:00']]);
  await updateReading(patient.store, reading, { deleted: true });
  expect(await patient.history()).toEqual(['01 08:00 taken']);
});

test('a tick follows its reading when that is edited, moved, unticked, deleted or brought back', async () => {
  const patient = await Patient.taking(TWICE);
  const { store } = patient;
  let reading = await patient.on('01 08:10').tick();
  reading = await saveReading(store, reading, { note: 'x', takenAt: at('01 07:50') });
  expect([await patient.history(), await patient.taken()]).toEqual([['01 08:00 taken'], ['01 07:50 Lantus 10 units']]);
  await updateReading(store, reading, { deleted: true });
  expect(await patient.history()).toEqual(['01 08:00 -']);
  reading = await updateReading(store, reading, {});
  expect(await patient.history()).toEqual(['01 08:00 taken']);
  await saveReading(store, reading, { pillIds: [] });
  expect([await patient.history(), await store.doses.live(PROFILE.id)]).toEqual([['01 08:00 -'], []]);
});

test('taking back a dose that was also ticked takes back both, and Undo restores both', async () => {
  const patient = await Patient.taking(TWICE);
  const { store } = patient;
  await patient.on('01 08:02').answer('01 08:00');
  await patient.tick();
  const state = async () => [await patient.history(), (await store.readings.live(PROFILE.id))[0].pillIds];
  const writes = await removeDose(store, (await patient.statuses())[0].record);
  expect(await state()).toEqual([['01 08:00 -'], []]);
  expect(await undoDoseWrites(store, writes)).toBe(true);
  expect(await state()).toEqual([['01 08:00 taken'], [patient.pillId]]);
  expect(await undoDoseWrites(store, writes)).toBe(false);
});

test('an old notification does not overrule an answer', async () => {
  const patient = await Patient.taking(TWICE);
  await patient.on('01 08:00').answer('01 08:00', 'skipped');
  expect(await patient.answer('01 08:00')).toEqual([]);
});

test('an earlier day that is filled in gets no time of its own, and an amount and time can be corrected', async () => {
  const patient = await Patient.taking({ ...TWICE, isInsulin: true });
  await patient.on('03 12:00').answer('01 20:00');
  await addDose(patient.store, { medicine: patient.medicine, wallTime: at('01 15:00'), amount: 1.5, uuid: anId() });
  const taken = () => readTakenDoses(patient.store, PROFILE.id);
  expect(insulinTotal(await taken())).toEqual({ units: 11.5, isPartial: false });
  await changeDose(patient.store, (await taken())[1], { amount: 6, takenWallTime: at('02 00:30') });
  expect(await patient.taken()).toEqual(['01 15:00 Lantus 1.5 units', '02 00:30 Lantus 6 units']);
  expect((await patient.history()).slice(0, 3)).toEqual(['01 08:00 -', '01 20:00 taken', '02 08:00 -']);
});

test('a dose waits for its answer all day, and an evening one until the next morning', async () => {
  const patient = await Patient.taking(TWICE);
  const waiting = async (when: string) =>
    awaitingAnswer(await patient.statuses(), at(when)).map(({ wallTime }) => wallTime);
  expect(await waiting('01 23:00')).toEqual([at('01 08:00'), at('01 20:00')]);
  expect(await waiting('02 07:00')).toEqual([at('01 20:00')]);
  expect(await waiting('02 09:00')).toEqual([at('02 08:00')]);
});

test.each([
  ['10 units', 10],
  ['6,5u', 6.5],
  ['12', 12],
  ['100 units/mL', null],
  ['10-12 units', null],
  ['', null],
])('insulin written as "%s" counts as %s units', (dose, units) => expect(unitsOf({ dose, amount: null })).toBe(units));

test('a total says when a dose has no number, and a vitamin is not taken for insulin', () => {
  const doses = [0.1, 0.2, null].map((units) => ({ isInsulin: true, units }));
  expect(insulinTotal(doses)).toEqual({ units: 0.3, isPartial: true });
  expect([
    looksLikeInsulin({ name: 'Vitamin D', dose: '1000 units' }),
    looksLikeInsulin({ name: 'Evening', dose: '12 units' }),
  ]).toEqual([false, true]);
});

test.each([
  [60, [4, 6, 8], true],
  [0.5, [4, 6, 8], true],
  [12, [4, 6, 8], false],
  [60, [...Array(20).fill(6), 60], true],
  [66, [], true],
  [6, [], false],
])('%s units after %j is unusual: %s', (amount, earlier, isUnusual) =>
  expect(isUnusualAmount(amount, earlier, true)).toBe(isUnusual),
);

test.each([
  ['6.5', 6.5],
  ['6,5', 6.5],
  ['.5', 0.5],
  ['0', undefined],
  ['', undefined],
  ['1,000', undefined],
  ['-2', undefined],
  ['1e3', undefined],
])('"%s" as an amount is %s', (text, amount) => expect(amountField(true).safeParse(text).data).toBe(amount));

test('a dose taken early, before a pause, does not count for one that was missed', async () => {
  const patient = await Patient.taking({ times: ['14:00', '16:00'] });
  await patient.on('01 15:00').answer('01 16:00');
  await patient.edit({ active: false });
  expect(await patient.history()).toEqual(['01 14:00 -', '01 16:00 taken']);
});

test('Take now is likely a dose that is waiting or near, and never one that is half a day away', async () => {
  const patient = await Patient.taking(TWICE);
  const likelyAt = async (when: string) =>
    dueChoices(patient.medicine, at(when), await patient.statuses(), false).likely?.wallTime;
  expect(await likelyAt('01 09:00')).toBe(at('01 08:00'));
  await patient.on('01 08:00').answer('01 08:00');
  expect([await likelyAt('01 09:00'), await likelyAt('01 18:00')]).toEqual([undefined, at('01 20:00')]);
});

test.each([
  ['02 00:15', '01 23:50'],
  ['01 23:50', '02 00:15'],
])('a tick whose reading moves from the %s to the %s answers the same dose', async (before, after) => {
  const patient = await Patient.taking({ times: ['22:00'] });
  const reading = await patient.on(before).tick();
  await saveReading(patient.on('02 01:00').store, reading, { takenAt: at(after) });
  expect([await patient.history(), await patient.taken(), await patient.rings(1)]).toEqual([
    ['01 22:00 taken'],
    [`${after} Lantus 10 units`],
    ['02 22:00'],
  ]);
});

test.each(['02 00:30', '02 07:00'])(
  'a tick on the %s, after last night’s dose, leaves tonight’s ringing',
  async (when) => {
    const patient = await Patient.taking({ times: ['22:00'] });
    await patient.on('01 22:00').answer('01 22:00');
    await patient.on(when).tick();
    expect(await patient.rings(1)).toEqual(['02 22:00']);
  },
);
