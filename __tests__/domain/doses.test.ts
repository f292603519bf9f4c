import { madeUpProfile } from '@/scripts/made-up-readings';
import { answerDoses, clearAnswer, readDay, readDoses, undoDoseChanges } from '@/src/db/medicines/doses';
import { deleteProfile } from '@/src/db/profiles/profiles';
import { deletePill, savePill } from '@/src/db/reminders/reminders';
import { awaitingAnswer } from '@/src/domain/medicines/agenda';
import { pillsTakenWith } from '@/src/domain/medicines/pill-labels';
import { dayFromText } from '@/src/domain/time/wall-clock';
import { pillText } from '@/src/i18n/phrases';
import { MAX_PILL_CHANGES } from '@/src/validators/records';

import { exportOf, importInto } from '../support/csv';
import { aPill, aReading, aReminder, PROFILE, storeWithProfile } from '../support/records';

const UTC = () => 0;
const instant = (text: string) => Date.parse(`2026-03-${text.replace(' ', 'T')}Z`);
const MARCH = { firstDay: dayFromText('2026-03-01'), lastDay: dayFromText('2026-03-31') };

/** A pill that was added on 1 March, before its first dose. */
async function setUp(fields = {}) {
  let now = instant('01 07:00');
  const { store } = await storeWithProfile(() => now);
  const pill = aPill({ times: ['08:00', '20:00'], ...fields });
  await savePill(store, { pill }, UTC);
  const doses = async (lastDay: string) =>
    readDoses(store, { ...MARCH, lastDay: dayFromText(`2026-03-${lastDay}`) }, UTC);
  const describe = (dose) =>
    `${new Date(dose.wallTime).toISOString().slice(8, 16).replace('T', ' ')} ${pillText(dose)} ${dose.answer}`;
  return {
    store,
    pill,
    doses,
    at: (text: string) => void (now = instant(text)),
    edit: (changes, isCorrection = false) => savePill(store, { pill, changes, isCorrection }, UTC),
    listed: async (lastDay: string) => (await doses(lastDay)).map(describe),
    namesOn: (reading) => pillsTakenWith(reading, (id) => store.pills.get(id)).map(pillText),
  };
}

test('earlier days keep the schedule and dose that they had, through a change, a pause and a deletion', async () => {
  const { store, pill, at, edit, doses, listed } = await setUp();
  at('01 08:05');
  await answerDoses(store, [(await doses('01'))[0]], 'taken', UTC);
  at('02 12:00');
  await edit({ dose: '1000 mg', times: ['21:00'] });
  at('03 06:00');
  await edit({ active: false });
  at('05 06:00');
  await edit({ active: true });
  expect(await listed('05')).toEqual([
    '01 08:00 Metformin 500 mg taken',
    '01 20:00 Metformin 500 mg null',
    '02 08:00 Metformin 500 mg null',
    '02 21:00 Metformin 1000 mg null',
    '05 21:00 Metformin 1000 mg null',
  ]);
  await deletePill(store, pill.id);
  expect(await listed('31')).toHaveLength(4);
  expect(awaitingAnswer(await doses('02'), instant('02 22:00'))).toEqual([]);
});

test('a pill that is deleted with no answers leaves nothing', async () => {
  const { store, pill, at, listed } = await setUp();
  at('02 12:00');
  await deletePill(store, pill.id);
  expect(await listed('05')).toEqual([]);
});

test('a pill is not due before it was added, unless its first date says so', async () => {
  const { store, at, listed } = await setUp({ times: [] });
  at('10 12:00');
  await savePill(store, { pill: aPill({ name: 'New', times: ['08:00', '20:00'] }) }, UTC);
  await savePill(store, { pill: aPill({ name: 'Begun', times: ['09:00'], firstDate: '2026-03-09' }) }, UTC);
  expect(await listed('10')).toEqual([
    '09 09:00 Begun 500 mg null',
    '10 09:00 Begun 500 mg null',
    '10 20:00 New 500 mg null',
  ]);
});

test('readings keep what was taken, and a change to the pill writes none of them', async () => {
  const { store, pill, at, edit, namesOn } = await setUp();
  const pillIds = [pill.id];
  const before = aReading('2026-03-01 08:00', { pillIds });
  const after = aReading('2026-03-03 08:00', { pillIds });
  const notSynced = { ...after, pillLabels: [{ pillId: pill.id, name: 'Metformin', dose: '500 mg' }] };
  await store.save({ readings: [before] });
  const stored = await store.readings.live(PROFILE.id);
  at('02 12:00');
  await edit({ name: 'Gliclazide', dose: '80 mg' });
  const expected = [['Metformin 500 mg'], ['Gliclazide 80 mg'], ['Metformin 500 mg']];
  expect([before, after, notSynced].map(namesOn)).toEqual(expected);
  await deletePill(store, pill.id);
  expect([before, after, notSynced].map(namesOn)).toEqual(expected);
  expect(await store.readings.live(PROFILE.id)).toEqual(stored);
});

test('a CSV keeps the name that each row had, out and in', async () => {
  const { store, pill, at, edit } = await setUp();
  await store.save({ readings: [aReading('2026-03-01 08:00', { pillIds: [pill.id] })] });
  at('03 12:00');
  await edit({ name: 'Gliclazide' });
  await importInto(store, 'date,time,period,glucose,unit,pills\n2026-03-02,22:00,bedtime,120,mg/dL,Gliclazide');
  expect((await exportOf(store)).match(/Metformin|Gliclazide/g)).toEqual(['Metformin', 'Gliclazide']);
});

test('a correction reaches every earlier reading and dose, and not a later, real change to the same words', async () => {
  const { store, pill, at, edit, doses, listed, namesOn } = await setUp({ name: 'Metfromin', times: ['08:00'] });
  const reading = (day: string, dose?: string) =>
    aReading(`2026-03-${day} 05:00`, {
      pillIds: [pill.id],
      pillLabels: dose && [{ pillId: pill.id, name: day < '05' ? 'Metfromin' : 'Metformin', dose }],
    });
  at('01 08:00');
  await answerDoses(store, await doses('01'), 'taken', UTC);
  at('02 12:00');
  await edit({ dose: '1000 mg' });
  at('03 12:00');
  await edit({ name: 'Metformin', dose: '850 mg' }, true);
  at('04 12:00');
  await edit({ dose: '1000 mg' });
  const expected = ['500 mg', '500 mg', '850 mg', '850 mg', '1000 mg'].map((dose) => `Metformin ${dose}`);
  expect(
    [reading('02'), reading('02', '500 mg'), reading('03'), reading('03', '1000 mg'), reading('05', '1000 mg')].flatMap(
      namesOn,
    ),
  ).toEqual(expected);
  expect((await listed('05')).map((line) => line.slice(9).replace(/ \w+$/, ''))).toEqual(expected);
});

test('a pill that is changed more often than it can remember still saves, and keeps its first label', async () => {
  const { store, pill, at, edit, namesOn } = await setUp();
  at('02 12:00');
  for (let units = 0; units < MAX_PILL_CHANGES + 2; units += 1)
    await edit({ dose: `${units} units`, active: units % 2 === 1 });
  expect(store.pills.get(pill.id).formerLabels).toHaveLength(MAX_PILL_CHANGES);
  expect(namesOn(aReading('2026-03-01 08:00', { pillIds: [pill.id] }))).toEqual(['Metformin 500 mg']);
});

test.each([
  ['02 06:00', '02 08:00'],
  ['02 15:00', '02 08:00'],
  ['02 18:00', '02 20:00'],
  ['02 23:30', '02 20:00'],
  ['02 05:00', undefined],
])('a pill ticked on a reading at %s is the dose of %s', async (time, due) => {
  const { store, pill, listed } = await setUp();
  const reading = aReading(`2026-03-${time}`, { pillIds: [pill.id] });
  const taken = async () => (await listed('03')).filter((line) => line.endsWith('taken'));
  await store.save({ readings: [reading] });
  expect(await taken()).toEqual(due ? [`${due} Metformin 500 mg taken`] : []);
  await store.save({ readings: [{ ...reading, deleted: true }] });
  expect(await taken()).toEqual([]);
});

test('a tick reaches across midnight, and overrules an earlier Skip', async () => {
  const { store, pill, at, doses, listed } = await setUp({ times: ['23:30'] });
  at('01 23:31');
  await answerDoses(store, await doses('01'), 'skipped', UTC);
  await store.save({ readings: [aReading('2026-03-02 00:20', { pillIds: [pill.id] })] });
  expect(await listed('01')).toEqual(['01 23:30 Metformin 500 mg taken']);
});

test('an old notification does not overrule an answer, but a screen that shows the answer does', async () => {
  const { store, doses, listed } = await setUp({ times: ['08:00'] });
  const onNotification = await doses('01');
  await answerDoses(store, onNotification, 'taken', UTC);
  expect(await answerDoses(store, onNotification, 'skipped', UTC)).toEqual([]);
  await answerDoses(store, await doses('01'), 'skipped', UTC);
  expect(await listed('01')).toEqual(['01 08:00 Metformin 500 mg skipped']);
  expect(await store.doses.live(PROFILE.id)).toHaveLength(1);
});

test('Undo brings back what was there, unless the dose has been answered again', async () => {
  const { store, at, doses } = await setUp({ times: ['08:00'] });
  const answerNow = async () => (await doses('01'))[0].answer;
  const skip = await answerDoses(store, await doses('01'), 'skipped', UTC);
  at('01 09:00');
  const take = await answerDoses(store, await doses('01'), 'taken', UTC);
  await undoDoseChanges(store, skip);
  expect(await answerNow()).toBe('taken');
  const clear = await clearAnswer(store, (await doses('01'))[0]);
  expect(await answerNow()).toBeNull();
  const answers = [];
  for (const changes of [clear, take, skip]) answers.push(await undoDoseChanges(store, changes).then(answerNow));
  expect(answers).toEqual(['taken', 'skipped', null]);
});

test('a day lists everyone in time order; a deleted person takes their doses along and accepts no more', async () => {
  const { store, doses } = await setUp();
  const ana = madeUpProfile({ name: 'Ana' }, 2);
  const hers = [
    aReminder({ profileId: ana.id, type: 'medicine', title: 'Insulin', time: '12:00' }),
    aReminder({ profileId: ana.id, time: '07:30' }),
  ];
  await store.save({ profiles: [ana], reminders: hers });
  const names = async () => (await readDay(store, MARCH.firstDay, UTC)).map(({ name }) => name);
  expect(await names()).toEqual(['Test glucose', 'Metformin', 'Insulin', 'Metformin']);

  const [first, second] = (await doses('02')).filter(({ name }) => name === 'Insulin');
  await answerDoses(store, [first], 'taken', UTC);
  await deleteProfile(store, ana.id);
  expect(await answerDoses(store, [second], 'taken', UTC)).toEqual([]);
  expect([await names(), await store.doses.live(ana.id)]).toEqual([['Metformin', 'Metformin'], []]);
});

test('a dose waits for its answer all day, and an evening one until the next morning', async () => {
  const all = await (await setUp()).doses('02');
  const waitingAt = (time: string) => awaitingAnswer(all, instant(time)).map((dose) => all.indexOf(dose));
  expect(['01 07:59', '01 08:00', '01 23:00', '02 07:00', '02 08:00'].map(waitingAt)).toEqual([
    [],
    [0],
    [0, 1],
    [1],
    [2],
  ]);
});
