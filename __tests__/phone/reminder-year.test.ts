import { seededRandom } from '@/scripts/made-up-readings';
import { MemoryStorage } from '@/src/db/engine/memory-storage';
import { Store } from '@/src/db/store';

import { phone } from '../support/fake-notifications';
import { notifierOn } from '../support/notifier';
import { aReminder, PROFILE } from '../support/records';
import { zoneNamed } from '../support/zones';

const MINUTE = 60_000;
const QUARTER = 15 * MINUTE;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const ZONES = ['America/New_York', 'Europe/London', 'Australia/Lord_Howe'].map(zoneNamed);
const isoOf = (wallTime: number) => new Date(wallTime).toISOString();

function isDue(reminder, wallTime: number) {
  const iso = isoOf(wallTime);
  const isTheDay = reminder.date
    ? iso.startsWith(reminder.date)
    : reminder.repeatDays.includes(new Date(wallTime).getUTCDay());
  return reminder.enabled && iso.slice(11, 16) === reminder.time && isTheDay;
}

/** Watches a clock tick by quarters of an hour. Each wall time fires when the clock first reaches or passes it. */
function bruteForce({ reminders, snoozes, zone, now }, shownIds: Set<string>) {
  const wallAt = (instant: number) => instant + zone(instant) * MINUTE;
  const start = Math.floor(now / QUARTER) * QUARTER;
  let reached = Math.max(...[0, 1, 2, 3, 4, 5].map((back) => wallAt(start - back * QUARTER)));
  const expected = [];
  for (const id of phone.pending.keys()) {
    const [reminderId, minute] = id.split('@');
    const reminder = reminders.get(reminderId);
    if (reminder && minute * MINUTE <= reached && isDue(reminder, minute * MINUTE))
      expected.push({ id, at: now, wall: minute * MINUTE });
  }
  for (const [reminderId, at] of snoozes) {
    if (at > now && reminders.get(reminderId)?.enabled)
      expected.push({ id: `${reminderId}@snooze-${at}`, at, wall: wallAt(at) });
  }
  const byQuarter = Array.from({ length: 96 }, () => []);
  for (const each of reminders.values()) byQuarter[Date.parse(`1970-01-01T${each.time}Z`) / QUARTER].push(each);
  for (let at = start + QUARTER; expected.length < 70 || at < now + HOUR; at += QUARTER) {
    for (; reached < wallAt(at);) {
      reached += QUARTER;
      for (const reminder of byQuarter[(reached % DAY) / QUARTER]) {
        const id = `${reminder.id}@${reached / MINUTE}`;
        if (isDue(reminder, reached) && !shownIds.has(id)) expected.push({ id, at, wall: reached });
      }
    }
  }
  return expected.sort((a, b) => a.at - b.at || a.wall - b.wall || (a.id < b.id ? -1 : 1)).slice(0, 60);
}

test.each([
  ['at home in New York', 0, 0],
  ['at home in London', 1, 0],
  ['at home on Lord Howe', 2, 0],
  ['travelling', 1, 0.08],
])('a year %s: the pending set is always the next 60, and each fires once', async (_name, home, travelChance) => {
  const random = seededRandom(home + travelChance * 100);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const world = { now: Date.parse('2026-01-01T00:07Z'), zone: ZONES[home], reminders: new Map(), snoozes: new Map() };
  const end = world.now + 365 * DAY;
  phone.reset();
  phone.now = () => world.now;

  let storage = new MemoryStorage();
  let store: Store;
  let notifier: ReturnType<typeof notifierOn>;
  async function launch() {
    storage = new MemoryStorage(storage.values);
    store = await Store.open(storage, () => world.now);
    notifier = notifierOn(store, (instant) => world.zone(instant));
  }
  async function save(reminder) {
    await store.save({ reminders: [reminder] });
    if (reminder.deleted) world.reminders.delete(reminder.id);
    else world.reminders.set(reminder.id, reminder);
  }
  function randomSchedule() {
    const time = isoOf(Math.floor(random() * (random() < 0.4 ? 14 : 96)) * QUARTER).slice(11, 16);
    if (random() < 0.25) return { time, repeatDays: [], date: isoOf(world.now + random() * 6 * DAY).slice(0, 10) };
    return { time, date: null, repeatDays: [0, 1, 2, 3, 4, 5, 6].filter((day) => day === 0 || random() < 0.7) };
  }

  await launch();
  await store.save({ profiles: [PROFILE] });
  // These stay all year, in the hours that daylight saving skips and repeats.
  for (const time of ['01:30', '01:45', '02:15']) await save(aReminder({ time }));

  const shownIds = new Set<string>();
  // After a kill, the app cannot tell these from ones that were shown, and rightly prefers not to repeat a dose.
  const inDoubt = new Map<string, number>();
  const tally = { refills: 0, kills: 0, late: 0, snoozes: 0 };
  while (world.now < end) {
    const editable = [...world.reminders.values()].slice(3);
    const chance = random();
    if (chance < 0.15 && editable.length < 14) await save(aReminder(randomSchedule()));
    else if (chance < 0.3 && editable.length > 0) {
      const reminder = pick(editable);
      await save({ ...reminder, ...pick([randomSchedule(), { enabled: !reminder.enabled }, { deleted: true }]) });
    } else if (chance < 0.4 && phone.shown.length > 0) {
      const [reminderId] = phone.shown.at(-1).request.identifier.split('@');
      await notifier.snooze(reminderId);
      world.snoozes.set(reminderId, world.now + 10 * MINUTE);
      tally.snoozes += 1;
    }
    if (random() < travelChance) world.zone = pick(ZONES);

    let promised = [];
    if (random() < 0.15) {
      const before = [...phone.pending].map(([id, { at }]) => ({ id, at }));
      for (const { id, at } of [...before, ...bruteForce(world, shownIds)])
        inDoubt.set(id, Math.min(at, inDoubt.get(id) ?? at));
      const lastCall = phone.calls + 1 + Math.floor(random() * 60);
      await new Promise<void>((died) => {
        phone.beforeCall = () => phone.calls === lastCall && new Promise(() => died());
        void notifier.refill().then(died);
      });
      phone.beforeCall = () => undefined;
      await launch();
      tally.kills += 1;
    } else {
      for (const [id, at] of inDoubt) if (at <= world.now && !phone.pending.has(id)) shownIds.add(id);
      inDoubt.clear();
      promised = bruteForce(world, shownIds);
      const first = notifier.refill();
      if (random() < 0.2) await Promise.resolve().then(() => notifier.refill());
      await first;
      const actual = [...phone.pending].map(([id, { at }]) => `${id} ${Math.floor(at / MINUTE)}`);
      expect(actual.sort()).toEqual(promised.map(({ id, at }) => `${id} ${at / MINUTE}`).sort());
      tally.refills += 1;
      tally.late += promised.filter(({ at }) => at === world.now).length;
    }

    const shownBefore = phone.shown.length;
    world.now += MINUTE * (1 + Math.floor(random() * pick([20, 20, 300, 1500, 3000])));
    phone.deliver();
    const justShown = phone.shown.slice(shownBefore).map(({ request }) => request.identifier);
    expect(promised.filter(({ id, at }) => at <= world.now && !justShown.includes(id))).toEqual([]);
    for (const id of justShown) shownIds.add(id);
  }

  const everShown = phone.shown.map(({ request }) => request.identifier);
  expect(new Set(everShown).size).toBe(everShown.length);
  expect(phone.mostPending).toBe(60);
  expect(Math.min(tally.refills / 10, tally.kills, tally.snoozes)).toBeGreaterThan(40);
  expect(tally.late > 0 || travelChance === 0).toBe(true);
});
