import { madeUpProfile } from '@/scripts/made-up-readings';
import { noteFirstRun } from '@/src/db/medicines/dose-log-start';
import { answerDoses, readDoses } from '@/src/db/medicines/doses';
import { mergeProfiles } from '@/src/db/profiles/merge';
import { deleteReminders, firingReminders, savePill, saveReminder } from '@/src/db/reminders/reminders';
import { answeredKeys } from '@/src/domain/medicines/doses';
import { nextOccurrences } from '@/src/domain/reminders/occurrences';
import { dayOf } from '@/src/domain/time/wall-clock';

import { aPill, aReminder, PROFILE, storeWithProfile } from '../support/records';

const UTC = () => 0;
const instant = (text: string) => Date.parse(`2026-03-${text.replace(' ', 'T')}Z`);
const timeOf = (wallTime: number) => new Date(wallTime).toISOString().slice(8, 16).replace('T', ' ');

async function setUp() {
  let now = instant('01 00:01');
  const { store } = await storeWithProfile(() => now);
  const doses = (first: string, last = first) =>
    readDoses(store, { firstDay: dayOf(instant(`${first} 00:00`)), lastDay: dayOf(instant(`${last} 00:00`)) }, UTC);
  return {
    store,
    doses,
    at: (text: string) => void (now = instant(text)),
    listed: async (first: string, last = first) =>
      (await doses(first, last)).map(({ wallTime, name, answer }) => `${timeOf(wallTime)} ${name} ${answer}`),
    ringsOn: async (day: string) =>
      nextOccurrences({ reminders: firingReminders(store), now, zone: UTC, answered: answeredKeys(await doses(day)) })
        .occurrences.filter(({ at }) => dayOf(at) === dayOf(instant(`${day} 00:00`)))
        .map(({ at }) => timeOf(at).slice(3)),
  };
}

const split = (times: string) => times.split(' ').filter(Boolean);

test.each([
  // The times, their changes on one day, what is due that day, and what still rings.
  ['08:00', { '08:30': '09:00' }, '08:00', ''],
  ['08:00', { '07:30': '09:00' }, '09:00', '09:00'],
  ['08:00', { '08:30': '09:00', '08:40': '10:00' }, '08:00', ''],
  ['08:00', { '08:30': '', '08:31': '09:00' }, '08:00', ''],
  ['08:00', { '08:30': '07:00' }, '08:00', ''],
  ['08:00', { '08:30': '08:00 20:00' }, '08:00 20:00', '20:00'],
  ['08:00', { '08:30': '07:00 08:00' }, '08:00', ''],
  ['08:00 20:00', { '08:30': '09:00 21:00' }, '08:00 21:00', '21:00'],
  ['08:00 20:00', { '08:30': '07:00 19:00' }, '08:00 19:00', '19:00'],
  ['20:00', { '19:30': '19:00' }, '19:00', ''],
  ['20:00', { '15:00': '09:00', '15:01': '21:00' }, '21:00', '21:00'],
  ['20:00', { '15:00': '', '21:00': '20:00' }, '', ''],
])('a pill of %s, changed %j, is due at "%s" and rings at "%s"', async (times, changes, due, rings) => {
  const { store, at, doses, ringsOn } = await setUp();
  const pill = aPill({ times: split(times) });
  await savePill(store, { pill }, UTC);
  for (const [time, changed] of Object.entries(changes)) {
    at(`02 ${time}`);
    await savePill(store, { pill, changes: { times: split(changed) } }, UTC);
  }
  expect((await doses('02')).map(({ wallTime }) => timeOf(wallTime).slice(3))).toEqual(split(due));
  expect(await ringsOn('02')).toEqual(split(rings));
  expect(await ringsOn('03')).toEqual(split(Object.values(changes).at(-1)));
});

test.each(['01 23:00', '02 07:00'])('an answer to the old time counts for one that was moved at %s', async (when) => {
  const { store, at, doses, listed, ringsOn } = await setUp();
  const pill = aPill({ times: ['08:00', '20:00'] });
  await savePill(store, { pill }, UTC);
  const [onOtherDevice] = await doses('02');
  at(when);
  await savePill(store, { pill, changes: { times: ['09:00', '20:00'] } }, UTC);
  at('02 08:05');
  await answerDoses(store, [onOtherDevice], 'taken', UTC);
  expect(await listed('02')).toEqual(['02 08:00 Metformin taken', '02 20:00 Metformin null']);
  expect(await ringsOn('02')).toEqual(['20:00']);
});

test.each([
  ['pills', aPill({ name: 'Old', times: ['08:00'] })],
  ['reminders', aReminder({ type: 'medicine', title: 'Old' })],
])('%s of an earlier release are due only since doses could be recorded', async (kind, record) => {
  const { store, at, doses, listed } = await setUp();
  await store.save({ [kind]: [record] });
  for (const launch of ['10 12:00', '12 06:00']) {
    at(launch);
    await noteFirstRun(store);
  }
  expect(await listed('01', '12')).toEqual(['11 08:00 Old null', '12 08:00 Old null']);

  // Another device was upgraded earlier.
  at('09 08:05');
  await answerDoses(store, [{ ...(await doses('11'))[0], wallTime: instant('09 08:00') }], 'taken', UTC);
  const expected = ['09 08:00 Old taken', '10 08:00 Old null', '11 08:00 Old null'];
  expect(await listed('01', '11')).toEqual(expected);
  at('12 12:00');
  const changes = { followUp: true };
  await (kind === 'pills'
    ? savePill(store, { pill: record, changes }, UTC)
    : saveReminder(store, record, UTC, changes));
  expect(await listed('01', '11')).toEqual(expected);
});

test('a medicine reminder with no pill keeps its past through edits, a pause and its deletion', async () => {
  const { store, at, doses, listed } = await setUp();
  const reminder = aReminder({ type: 'medicine', title: 'Insulin' });
  await saveReminder(store, reminder, UTC);
  at('01 08:05');
  await answerDoses(store, await doses('01'), 'taken', UTC);
  for (const [time, changes] of [
    ['02 08:30', { time: '09:00', title: 'Lantus' }],
    ['03 12:00', { enabled: false }],
    ['05 06:00', { enabled: true }],
    ['05 12:00', { type: 'other' }],
    ['07 06:00', { type: 'medicine' }],
  ]) {
    at(time);
    await saveReminder(store, reminder, UTC, changes);
  }
  const lantus = ['03', '05', '07'].map((day) => `${day} 09:00 Lantus null`);
  const expected = ['01 08:00 Insulin taken', '02 08:00 Insulin null', ...lantus];
  expect(await listed('01', '07')).toEqual(expected);
  at('07 12:00');
  await deleteReminders(store, [reminder.id], UTC);
  expect(await listed('01', '31')).toEqual(expected);
});

test('a medicine reminder for one date rings when it is set again for later that day', async () => {
  const { store, at, listed, ringsOn } = await setUp();
  const reminder = aReminder({ type: 'medicine', title: 'Once', repeatDays: [], date: '2026-03-01' });
  await saveReminder(store, reminder, UTC);
  at('01 09:00');
  await saveReminder(store, reminder, UTC, { time: '14:00' });
  expect(await listed('01', '31')).toEqual(['01 08:00 Once null', '01 14:00 Once null']);
  expect(await ringsOn('01')).toEqual(['14:00']);
});

test('after a merge, an older notification answers the pill or reminder that stayed', async () => {
  const { store, at, doses, listed } = await setUp();
  const newer = madeUpProfile({ name: PROFILE.name }, 2);
  await store.save({ profiles: [newer] });
  for (const { id: profileId } of [PROFILE, newer]) {
    await savePill(store, { pill: aPill({ profileId, times: ['08:00'] }) }, UTC);
    await saveReminder(store, aReminder({ profileId, type: 'medicine', title: 'Insulin' }), UTC);
  }
  await savePill(store, { pill: aPill({ profileId: newer.id, name: 'Zinc', times: ['08:00'] }) }, UTC);
  const onNotification = (await doses('01')).filter(({ profileId }) => profileId === newer.id);
  at('01 08:10');
  await mergeProfiles(store, { older: PROFILE, newer });
  await answerDoses(store, onNotification, 'taken', UTC);
  expect(await answerDoses(store, onNotification, 'skipped', UTC)).toEqual([]);
  expect(await listed('01')).toEqual(['Insulin', 'Metformin', 'Zinc'].map((name) => `01 08:00 ${name} taken`));
  expect(await store.doses.live(newer.id)).toEqual([]);
});
