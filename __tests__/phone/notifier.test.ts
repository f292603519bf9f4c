import { madeUpProfile } from '@/scripts/made-up-readings';
import { deleteProfile } from '@/src/db/profiles';
import { savePill } from '@/src/db/reminders';
import { HOUR_MS, MINUTE_MS } from '@/src/domain/wall-clock';

import { FailingStorage } from '../support/failing-storage';
import { phone } from '../support/fake-notifications';
import { notifierOn } from '../support/notifier';
import { aPill, aReminder, PROFILE, storeWithProfile } from '../support/records';
import { zoneNamed } from '../support/zones';

const [LONDON, NEW_YORK] = ['Europe/London', 'America/New_York'].map(zoneNamed);
const RELATIVE = madeUpProfile({ name: 'Ana' }, 2);
const pending = () => [...phone.pending.values()].sort((a, b) => a.at - b.at);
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
  expect(phone.channels).toContain(trigger.channelId);
  expect(phone.categories.get(content.categoryIdentifier)).toMatchObject([{ options: { opensAppToForeground: true } }]);
});

test('twelve a day last five days, and only the last three say to open the app', async () => {
  const { store, notifier } = await setUp();
  await store.save({ reminders: hourly(12) });
  await notifier.refill();
  expect(pending().map(({ request }) => request.content.body.includes('Open Glucose Log'))).toEqual([
    ...Array(57).fill(false),
    ...Array(3).fill(true),
  ]);
  expect(notifier.status.get().through.at).toBe(Date.parse('2026-01-19T05:30Z'));
});

test('the text names the pill and dose, and the person once there are several', async () => {
  const { store, notifier } = await setUp();
  await savePill(store, aPill({ times: ['08:00'] }));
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
  await savePill(store, pill);
  const titlesAfterRefill = async () => {
    await notifier.refill();
    expect(phone.pending.size).toBe(60);
    return [...new Set(pending().map(({ request }) => request.content.title))].sort();
  };
  expect(await titlesAfterRefill()).toEqual(['Hers', 'Metformin', 'Mine']);
  await savePill(store, { ...pill, deleted: true });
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
  await notifier.snooze(reminder.id);
  expect(phone.mostPending).toBe(60);
  wait(10 * MINUTE_MS);
  await notifier.refill();
  wait(HOUR_MS);
  expect(phone.shown.map(({ at }) => at)).toEqual([Date.parse('2026-01-14T06:10Z')]);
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
