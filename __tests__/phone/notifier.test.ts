import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';

import { madeUpProfile } from '@/scripts/made-up-readings';
import { deviceSystem } from '@/services/reminders/device-system';
import { setRetest } from '@/services/reminders/retest';
import { readDoses } from '@/src/db/medicines/doses';
import * as pills from '@/src/db/medicines/pills';
import { deleteProfile } from '@/src/db/profiles/profiles';
import { showProfiles } from '@/src/db/profiles/shown-profiles';
import { saveReading } from '@/src/db/readings/readings';
import { snoozesKey } from '@/src/db/reminders/reminders';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/src/domain/time/wall-clock';

import { FailingStorage } from '../support/failing-storage';
import { phone } from '../support/fake-notifications';
import { editAsInForm } from '../support/medicines';
import { notifierOn } from '../support/notifier';
import { anId, aPill, aReading, aReminder, PROFILE, storeWithProfile } from '../support/records';
import { zoneNamed } from '../support/zones';

const [LONDON, NEW_YORK] = ['Europe/London', 'America/New_York'].map(zoneNamed);
const RELATIVE = madeUpProfile({ name: 'Ana' }, 2);
const pending = () => [...phone.pending.values()].sort((a, b) => a.at - b.at);
const dueOf = ({ request }) => request.content.data.due;
const addPill = async (store, fields) => pills.addPill(store, aPill({ times: ['08:00'], ...fields }), LONDON);
const hourly = (count: number, fields = {}) =>
  Array.from({ length: count }, (_, index) =>
    aReminder({ time: `${String(index % 24).padStart(2, '0')}:30`, ...fields }),
  );

async function setUp(start = '2026-01-14T06:00Z') {
  const world = { now: Date.parse(start), zone: LONDON };
  phone.reset();
  phone.now = () => world.now;
  const storage = new FailingStorage();
  const { store } = await storeWithProfile(() => world.now, storage);
  const wait = (ms: number) => phone.deliver((world.now += ms));
  return { world, store, storage, wait, notifier: notifierOn(store, (instant) => world.zone(instant)) };
}

test('acceptance 8: a measure reminder two minutes ahead arrives then, with its title', async () => {
  const { notifier, wait } = await setUp();
  await notifier.schedule(aReminder({ title: 'Check sugar', time: '06:02', repeatDays: [], date: '2026-01-14' }));
  wait(2 * MINUTE_MS - 1);
  expect(phone.shown).toEqual([]);
  wait(1);
  expect(phone.shown).toMatchObject([{ request: { content: { title: 'Check sugar' } } }]);

  const { trigger, content } = phone.shown[0].request;
  expect(phone.channels.has(trigger.channelId)).toBe(Platform.OS === 'android');
  expect(phone.categories.get(content.categoryIdentifier)).toMatchObject([
    { options: { opensAppToForeground: Platform.OS === 'ios' } },
  ]);
});

test('twelve a day last five days, and only the last three say to open the app', async () => {
  const { store, notifier } = await setUp();
  await store.save({ reminders: hourly(12) });
  await notifier.refill();
  expect(pending().map(({ request }) => request.content.body.includes('Open Glucose Log'))).toEqual([
    ...Array(57).fill(false),
    ...Array(3).fill(true),
  ]);
  expect(notifier.status.get().through).toBe(Date.parse('2026-01-19T05:30Z'));
});

test('the text names the pill and dose, and the person once there are several', async () => {
  const { store, notifier } = await setUp();
  await addPill(store, {});
  await notifier.refill();
  expect(pending()[0].request.content).toMatchObject({ title: 'Metformin', body: 'Metformin 500 mg' });
  await store.save({ profiles: [RELATIVE] });
  await notifier.refill();
  expect(pending()[0].request.content.body).toBe('Sample: Metformin 500 mg');
});

test('deleting a pill or a profile frees its places for the others', async () => {
  const { store, notifier } = await setUp();
  const pill = aPill({ times: ['08:00', '20:00'] });
  await store.save({
    profiles: [RELATIVE],
    reminders: [aReminder({ title: 'Mine' }), ...hourly(5, { profileId: RELATIVE.id, title: 'Hers' })],
  });
  await addPill(store, pill);
  const titlesAfterRefill = async () => {
    await notifier.refill();
    expect(phone.pending.size).toBe(60);
    return [...new Set(pending().map(({ request }) => request.content.title))].sort();
  };
  expect(await titlesAfterRefill()).toEqual(['Hers', 'Metformin', 'Mine']);
  await pills.deletePill(store, pill.id, LONDON);
  expect(await titlesAfterRefill()).toEqual(['Hers', 'Mine']);
  await deleteProfile(store, RELATIVE.id);
  expect(await titlesAfterRefill()).toEqual(['Mine']);
  expect(store.reminders.live.map(({ profileId }) => profileId)).toEqual([PROFILE.id]);
});

test('a dose already announced is not announced again after flying west', async () => {
  const { world, notifier, wait } = await setUp();
  await notifier.schedule(aReminder({ time: '08:00' }));
  wait(3 * HOUR_MS);
  world.zone = NEW_YORK;
  await notifier.refill();
  expect(phone.shown).toHaveLength(1);
  expect(pending()[0].at).toBe(Date.parse('2026-01-15T13:00Z'));
});

test('a dose whose time was jumped over by flying east is announced at once', async () => {
  const { world, notifier, wait } = await setUp('2026-01-14T10:00Z');
  world.zone = NEW_YORK;
  await notifier.schedule(aReminder({ time: '08:00' }));
  world.zone = LONDON;
  await notifier.refill();
  wait(5000);
  expect(phone.shown.map(({ request }) => request.content.body)).toEqual([expect.stringMatching(/Was due at 0?8:00/)]);
});

test('opening the app does not cancel an alarm that the system has delayed', async () => {
  const { world, notifier, wait } = await setUp();
  await notifier.schedule(aReminder({ time: '06:10', repeatDays: [], date: '2026-01-14' }));
  world.now += 40 * MINUTE_MS;
  await notifier.refill();
  wait(5000);
  await notifier.refill();
  wait(HOUR_MS);
  expect(phone.shown).toHaveLength(1);
});

test('a snooze takes one of the 60 places and fires ten minutes later', async () => {
  const { notifier, wait } = await setUp();
  const reminder = aReminder();
  await notifier.schedule(reminder);
  await notifier.snooze(dueOf(pending()[0]));
  expect(phone.mostPending).toBe(60);
  wait(10 * MINUTE_MS);
  await notifier.refill();
  wait(HOUR_MS);
  expect(phone.shown.map(({ at }) => at)).toEqual([Date.parse('2026-01-14T06:10Z')]);
});

test('a snooze outlasts a change of its pill’s time, and ends with an answer', async () => {
  const { store, notifier, wait } = await setUp();
  const pill = aPill({ times: ['08:00'] });
  await addPill(store, pill);
  await notifier.refill();
  wait(2 * HOUR_MS);
  await notifier.snooze(dueOf(phone.shown[0]));
  await editAsInForm(store, pill.id, { times: ['07:00'] });
  await notifier.refill();
  expect(pending()[0]).toMatchObject({ at: Date.parse('2026-01-14T08:10Z') });
  await notifier.answer(dueOf(pending()[0]), 'taken');
  await notifier.refill();
  expect(pending()[0].at).toBe(Date.parse('2026-01-15T07:00Z'));
});

test('twelve doses at three times stay scheduled for 20 days, each notification naming its four', async () => {
  const { store, notifier } = await setUp();
  for (const name of 'DCBA') await addPill(store, { name, dose: '5 mg', times: ['08:00', '13:00', '20:00'] });
  await notifier.refill();
  expect(notifier.status.get().through).toBe(Date.parse('2026-02-02T20:00Z'));
  const { content } = pending()[0].request;
  expect(content).toMatchObject({ title: '4 medicines', body: 'A 5 mg, B 5 mg, C 5 mg, D 5 mg' });
  expect(
    phone.categories.get(content.categoryIdentifier).map(({ buttonTitle, options }) => [buttonTitle, options]),
  ).toEqual(
    ['✓ Taken', '✕ Skip', 'Snooze 10 min'].map((title) => [title, { opensAppToForeground: Platform.OS === 'ios' }]),
  );
});

test('medicines and the retest after a low, and only they, are time-sensitive', async () => {
  const { store, notifier } = await setUp();
  await addPill(store, {});
  const retest = { profileId: PROFILE.id, readingId: anId(), takenAt: store.now() };
  await setRetest(store, { ...retest, reason: 'low', minutes: 15 }, LONDON);
  await setRetest(store, { ...retest, reason: 'meal', minutes: 60 }, LONDON);
  await notifier.refill();
  const levels = pending().map(({ request }) => request.content.interruptionLevel);
  expect(levels.slice(0, 3)).toEqual(['timeSensitive', 'active', 'timeSensitive']);
});

test.each(['NONE', 'LOW'])('an Android channel set to %s is reported, and stays filled', async (level) => {
  const { notifier } = await setUp();
  await notifier.schedule(aReminder());
  for (const id of phone.channels.keys()) phone.channels.set(id, AndroidImportance[level]);
  await notifier.refill();
  expect(notifier.status.get().permission).toBe(Platform.OS === 'android' ? 'silenced' : 'granted');
  expect(phone.pending.size).toBe(60);
});

test('one follow-up names what is still unanswered, and a full answer takes the notifications off the screen', async () => {
  const { store, notifier, wait } = await setUp();
  for (const name of 'AB') await addPill(store, { name, followUp: true });
  await addPill(store, { name: 'C' });
  await notifier.refill();
  wait(2 * HOUR_MS);
  const [a, ...others] = dueOf(phone.shown[0]);
  await notifier.answer([a], 'taken');
  await notifier.refill();
  wait(3 * HOUR_MS);
  await notifier.refill();
  expect(
    phone.shown.map(({ at, request }) => [new Date(at).toISOString().slice(11, 16), request.content.title]),
  ).toEqual([
    ['08:00', '3 medicines'],
    ['08:30', 'Not recorded yet: B'],
  ]);
  expect(phone.presented.size).toBe(2);
  await notifier.answer(others, 'skipped');
  await notifier.refill();
  expect(phone.presented.size).toBe(0);
});

test('a pill ticked on a reading does not ring', async () => {
  const { store, notifier } = await setUp('2026-01-14T07:45Z');
  const pill = aPill({ times: ['08:00'] });
  await addPill(store, pill);
  await saveReading(store, aReading('2026-01-14 07:45', { pillIds: [pill.id] }));
  await notifier.refill();
  expect(pending()[0].at).toBe(Date.parse('2026-01-15T08:00Z'));
});

test('a reading costs calls to the system only when it ticks a dose or takes a tick back', async () => {
  const { store, notifier } = await setUp('2026-01-14T07:45Z');
  const pill = aPill({ times: ['08:00'] });
  await addPill(store, pill);
  await notifier.refill();
  const arm = jest.spyOn(deviceSystem, 'arm');
  const reading = aReading('2026-01-14 07:45');
  const nextRingAfterSaving = async (pillIds) => {
    await saveReading(store, { ...reading, pillIds });
    await notifier.refillIfAnswersChanged();
    return pending()[0].at;
  };

  expect(await nextRingAfterSaving([])).toBe(Date.parse('2026-01-14T08:00Z'));
  expect(arm).not.toHaveBeenCalled();
  expect(await nextRingAfterSaving([pill.id])).toBe(Date.parse('2026-01-15T08:00Z'));
  expect(arm).toHaveBeenCalled();
  expect(await nextRingAfterSaving([])).toBe(Date.parse('2026-01-14T08:00Z'));
  arm.mockRestore();
});

test.each(['allowsSound', 'allowsAlert'])('iOS with %s off is reported, and stays filled', async (setting) => {
  const { notifier } = await setUp();
  phone.permission.ios = { allowsSound: true, allowsAlert: null, [setting]: false };
  await notifier.schedule(aReminder());
  expect([notifier.status.get().permission, phone.pending.size]).toEqual(['silenced', 60]);
});

test('notices to open the app follow the 60th notification and repeat, and go once everything fits', async () => {
  const { notifier, wait } = await setUp();
  const reminder = aReminder();
  await notifier.schedule(reminder);
  const lastAt = pending().at(-1).at;
  wait(200 * DAY_MS);
  expect([phone.shown.length, phone.noticesShownAt.length]).toEqual([60, 6]);
  expect(Math.min(...phone.noticesShownAt)).toBe(lastAt + 10 * MINUTE_MS);
  await notifier.schedule({ ...reminder, lastDate: '2026-08-10' });
  expect([phone.repeating.size, [...phone.presented.values()].filter(({ everyMs }) => everyMs)]).toEqual([0, []]);
});

test('a dose that is changed during a snooze has the new amount on the notification and on Today', async () => {
  const { store, notifier, wait } = await setUp();
  const pill = aPill({ times: ['08:00'] });
  await addPill(store, pill);
  await notifier.refill();
  wait(2 * HOUR_MS);
  await notifier.snooze(dueOf(phone.shown[0]));
  phone.presented.clear();
  await editAsInForm(store, pill.id, { dose: '250 mg' });
  await notifier.refill();
  const day = Math.floor(store.now() / DAY_MS);
  expect([dueOf(pending()[0]), await readDoses(store, { firstDay: day, lastDay: day })]).toMatchObject(
    Array(2).fill([{ dose: '250 mg', wallTime: Date.parse('2026-01-14T08:00Z') }]),
  );
});

test('a notification on the screen whose amount has been changed is shown again with the new one', async () => {
  const { store, notifier, wait } = await setUp();
  const pill = aPill({ times: ['08:00'] });
  await addPill(store, pill);
  await notifier.refill();
  wait(3 * HOUR_MS);
  await editAsInForm(store, pill.id, { dose: '250 mg' });
  await notifier.refill();
  wait(5000);
  await notifier.refill();
  expect([...phone.presented.values()].flatMap(dueOf)).toMatchObject([{ dose: '250 mg' }]);
});

test('a snooze that ends with the follow-up rings in its place', async () => {
  const { store, notifier, wait } = await setUp();
  await addPill(store, { followUp: true });
  await notifier.refill();
  wait(2 * HOUR_MS + 20 * MINUTE_MS);
  await notifier.snooze(dueOf(phone.shown[0]));
  wait(HOUR_MS);
  expect(phone.shown).toHaveLength(2);
});

test('a snooze says whether it will ring: it does for a switched-off time, and not for an answered dose', async () => {
  const { store, notifier, wait } = await setUp();
  const pill = aPill({ times: ['08:00'] });
  await addPill(store, pill);
  await notifier.refill();
  wait(2 * HOUR_MS);
  await pills.setTimeRinging(store, pill.id, '08:00', false);
  expect([await notifier.snooze(dueOf(phone.shown[0])), phone.pending.size]).toEqual([true, 1]);
  await notifier.answer(dueOf(phone.shown[0]), 'taken');
  expect([await notifier.snooze(dueOf(phone.shown[0])), phone.pending.size]).toEqual([false, 0]);
});

test('an old snooze makes a refill read no more days', async () => {
  const { store, notifier } = await setUp();
  await addPill(store, {});
  const long = store.now() - 300 * DAY_MS;
  await store.setDeviceValue(snoozesKey, [{ sourceId: store.pills.live[0].id, at: long, wallTime: long }]);
  const read = jest.spyOn(store.doses, 'live');
  await notifier.refill();
  expect(read.mock.calls.map(([, { firstDay, lastDay }]) => lastDay - firstDay < 30)).toEqual([true]);
});

test('a phone that is set to one person rings for that person alone, without naming them', async () => {
  const { store, notifier } = await setUp();
  await store.save({ profiles: [RELATIVE], reminders: [aReminder()] });
  await addPill(store, { name: 'Mine' });
  await addPill(store, { name: 'Hers', profileId: RELATIVE.id });
  await showProfiles(store, [RELATIVE.id]);
  await notifier.refill();
  expect(pending()[0].request.content.body).toBe('Hers 500 mg');
  expect(
    new Set(
      pending()
        .flatMap(dueOf)
        .map(({ name }) => name),
    ),
  ).toEqual(new Set(['Hers']));
});

test('Taken on an amount that varies opens the app on every phone', async () => {
  const { store, notifier } = await setUp();
  await addPill(store, { varies: true, dose: '' });
  await notifier.refill();
  const buttons = phone.categories.get(pending()[0].request.content.categoryIdentifier);
  expect(buttons.map(({ options }) => options.opensAppToForeground)).toEqual([
    true,
    ...Array(2).fill(Platform.OS === 'ios'),
  ]);
});

test.each(['permission', 'list', 'cancel', 'channel', 'schedule'])(
  'a failing %s call is reported, and the next refill repairs it',
  async (name) => {
    const { notifier } = await setUp();
    const reminder = aReminder();
    await notifier.schedule(reminder);
    phone.beforeCall = (called) => called === name && Promise.reject(new Error('refused'));
    await notifier.schedule({ ...reminder, time: '09:00' });
    expect(notifier.status.get().hasFailed).toBe(true);
    phone.beforeCall = () => undefined;
    await notifier.refill();
    expect(notifier.status.get().hasFailed).toBe(false);
    expect(
      pending()
        .map(({ at }) => new Date(at).getUTCHours())
        .slice(0, 60),
    ).toEqual(Array(60).fill(9));
    expect(phone.mostPending).toBe(60);
  },
);

test('a full disk does not stop notifications from being scheduled', async () => {
  const { store, storage, notifier } = await setUp();
  await store.save({ reminders: [aReminder()] });
  storage.failCall(1);
  await notifier.refill();
  expect(storage.hasFailed).toBe(true);
  expect(phone.pending.size).toBe(60);
});

test('replacing all 60 of 1,000 reminders takes at most 130 system calls, however many refills are asked for', async () => {
  const { store, notifier } = await setUp();
  await store.save({ reminders: hourly(1000) });
  await notifier.refill();
  await store.save({ reminders: hourly(60, { time: '06:05' }) });
  phone.calls = 0;
  await Promise.all([notifier.refill(), notifier.refill(), notifier.refill()]);
  expect(phone.calls).toBeGreaterThanOrEqual(120);
  expect(phone.calls).toBeLessThanOrEqual(130);
});
