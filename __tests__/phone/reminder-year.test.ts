import { madeUpProfile, seededRandom } from '@/scripts/made-up-readings';
import { MemoryStorage } from '@/src/db/engine/memory-storage';
import { answerDoses, removeDose } from '@/src/db/medicines/answers';
import { medicineById } from '@/src/db/medicines/medicines';
import { addPill, deletePill, editPill } from '@/src/db/medicines/pills';
import { deleteReminders, saveReminder } from '@/src/db/reminders/reminders';
import { loadStore } from '@/src/db/storage/open';
import type { Store } from '@/src/db/store';

import { bruteForce, DAY, isoOf, MINUTE, QUARTER } from '../support/brute-force-reminders';
import { phone } from '../support/fake-notifications';
import { notifierOn } from '../support/notifier';
import { anId, aPill, aReminder, PROFILE } from '../support/records';
import { zoneNamed } from '../support/zones';

const ZONES = ['America/New_York', 'Europe/London', 'Australia/Lord_Howe'].map(zoneNamed);
const PEOPLE = [PROFILE, madeUpProfile({ name: 'Ana' }, 2)];
const WEEK = [0, 1, 2, 3, 4, 5, 6];
const DAILY = { repeatDays: WEEK, interval: null, firstDate: null, lastDate: null, date: null };
const everyMonths = (count: number, firstDate: string) => ({ interval: { count, unit: 'months' }, firstDate });
/** These stay all year: in the hours that daylight saving skips and repeats, on the 31st and on 29 February. */
const FIXED = [
  { times: ['01:30'] },
  { times: ['01:45', '02:15'], type: 'medicine', isPill: true, followUp: true },
  { times: ['09:00'], name: 'Month end', ...everyMonths(1, '2027-12-31') },
  { times: ['09:00'], name: 'Leap day', ...everyMonths(6, '2024-02-29') },
];

const describeExpected = ({ id, at, due }) =>
  `${id} ${Math.floor(at / MINUTE)} ${due.map(({ name, dose }) => `${name} ${dose}`.trim()).sort()}`;

/** From the words that the person would read. */
function describeHeld({ request: { identifier, content }, at }) {
  const isMedicine = content.categoryIdentifier === 'medicine';
  const names = isMedicine ? content.body.split('\n')[0].split(': ')[1].split(', ') : [content.title];
  return `${identifier} ${Math.floor(at / MINUTE)} ${names.sort()}`;
}

// A year is hundreds of full refills, which a slow machine cannot fit in the usual limit.
jest.setTimeout(15 * MINUTE);

test.each([
  ['at home in New York', 0, 0],
  ['at home in London', 1, 0],
  ['at home on Lord Howe', 2, 0],
  ['travelling', 1, 0.08],
])('a leap year %s: the pending set is always the next 60, and each fires once', async (_name, home, travelChance) => {
  const random = seededRandom(home + travelChance * 100);
  const below = (limit: number) => Math.floor(random() * limit);
  const pick = (items) => items[below(items.length)];
  const [items, snoozes, answers, rangAt] = [new Map(), new Map(), new Map(), new Map()];
  const world = { now: Date.parse('2028-01-01T00:07Z'), zone: ZONES[home], items, snoozes, answers, rangAt };
  const zone = (instant: number) => world.zone(instant);
  const end = world.now + 366 * DAY;
  phone.reset();
  phone.now = () => world.now;

  let storage = new MemoryStorage();
  let store: Store;
  let notifier: ReturnType<typeof notifierOn>;
  async function launch() {
    storage = new MemoryStorage(storage.values);
    store = await loadStore(storage, () => world.now);
    notifier = notifierOn(store, zone);
  }

  /** A pill's schedule and dose are changed in medicine-year.test.ts. */
  async function save(item) {
    const { isPill, isOn, name, dose, times, type, date, followUp, deleted = false, from: _from, ...shared } = item;
    const wall = world.now + zone(world.now) * MINUTE;
    const isNew = !items.has(item.id);
    if (deleted) items.delete(item.id);
    else
      items.set(item.id, { ...item, from: isPill && !(isNew && item.firstDate < isoOf(wall).slice(0, 10)) ? wall : 0 });
    if (!isPill) {
      const reminder = aReminder({ ...shared, type, title: name, time: times[0], date, enabled: isOn, deleted });
      return deleted ? deleteReminders(store, [item.id]) : saveReminder(store, reminder);
    }
    if (deleted) return deletePill(store, item.id, zone);
    if (isNew) return addPill(store, aPill({ ...shared, name, dose, times, followUp }), zone);
    return editPill(store, medicineById(store)(item.id), { active: isOn }, zone);
  }
  let named = 0;
  function add(fields) {
    const plain = { type: 'measure', name: `Item ${(named += 1)}`, dose: '', isOn: true, followUp: false };
    return save({ id: anId(), profileId: pick(PEOPLE).id, ...DAILY, ...plain, ...fields });
  }
  function randomSchedule(isPill: boolean) {
    const dateIn = (days: number) => isoOf(world.now + days * DAY).slice(0, 10);
    const aTime = () => isoOf(pick([32, 80, below(14), below(96)]) * QUARTER).slice(11, 16);
    const rule = pick([
      {},
      { repeatDays: WEEK.filter((day) => day === 0 || random() < 0.5) },
      { firstDate: dateIn(below(5)), lastDate: dateIn(5 + below(20)) },
      {
        interval: { count: 2 + below(9), unit: 'days' },
        firstDate: dateIn(below(20) - 10),
        lastDate: dateIn(below(60)),
      },
      everyMonths(1 + below(3), dateIn(below(40) - 35)),
      isPill ? {} : { repeatDays: [], date: dateIn(below(6)) },
    ]);
    return { ...DAILY, ...rule, times: [...new Set(Array.from({ length: isPill ? 1 + below(3) : 1 }, aTime))] };
  }

  const tally = { refills: 0, kills: 0, snoozes: 0, answers: 0, undone: 0, late: 0, compared: 0 };
  async function edit() {
    const editable = [...items.values()].slice(FIXED.length);
    if (random() < 0.55 && editable.length < 14) {
      const type = pick(['medicine', 'medicine', 'medicine', 'doctor']);
      const isPill = type === 'medicine';
      const followUp = type === 'medicine' && random() < 0.4;
      return add({ type, isPill, followUp, dose: isPill ? '5 mg' : '', ...randomSchedule(isPill) });
    }
    const item = pick(editable);
    if (!item) return;
    const pause = item.isPill && travelChance > 0 ? [] : [{ isOn: !item.isOn }];
    const change = pick([...(item.isPill ? [] : [randomSchedule(false)]), ...pause, { deleted: true }]);
    // Whether a dose from before a pause, or a pill's first day, still gets its follow-up is left open.
    if (item.isPill) for (const id of rangAt.keys()) if (id.startsWith(item.profileId)) inDoubt.add(id);
    await save({ ...item, ...change });
  }
  async function snooze({ request }) {
    await notifier.snooze(request.content.data.due);
    for (const { sourceId: itemId, wallTime: wall } of request.content.data.due)
      if (items.get(itemId)?.isOn && !answers.has(`${itemId} ${wall}`))
        snoozes.set(`${itemId} ${wall}`, { itemId, wall, at: world.now + 10 * MINUTE });
    tally.snoozes += 1;
  }
  /** Answers some of the medicines of the last notification, or of the next if that is today. */
  async function answer({ request }) {
    const today = isoOf(world.now + zone(world.now) * MINUTE).slice(0, 10);
    for (const due of request.content.data.due) {
      const key = `${due.sourceId} ${due.wallTime}`;
      if (due.type !== 'medicine' || isoOf(due.wallTime).slice(0, 10) > today || random() < 0.2) continue;
      if (answers.delete(key)) {
        const doses = await store.doses.live(due.profileId);
        await removeDose(
          store,
          doses.find((dose) => `${dose.pillId} ${dose.dueWallTime}` === key),
        );
        tally.undone += 1;
      } else {
        answers.set(key, pick(['taken', 'skipped']));
        await answerDoses(store, [due], answers.get(key), zone);
        tally.answers += 1;
      }
    }
  }

  await launch();
  await store.save({ profiles: PEOPLE });
  for (const fields of FIXED) await add(fields);

  // After a kill, the app cannot tell whether these were shown. Either outcome is allowed for them, but never twice.
  const atKill = new Map<string, number>();
  const inDoubt = new Set<string>();
  const isCertain = (id: string) => !inDoubt.has(id) && !inDoubt.has(id.replace(/-again$/, ''));
  while (world.now < end) {
    for (const [id, at] of atKill) if (at <= world.now && rangAt.get(id) !== at) inDoubt.add(id);
    const chance = random();
    const next = [...phone.pending.values()].sort((a, b) => a.at - b.at)[0];
    if (chance < 0.3) await edit();
    else if (chance < 0.4 && phone.shown.length > 0) await snooze(phone.shown.at(-1));
    else if (chance < 0.75 && phone.shown.length > 0) await answer(pick([phone.shown.at(-1), next ?? phone.shown[0]]));
    if (random() < travelChance) world.zone = pick(ZONES);

    const expected = bruteForce(world, [...phone.pending.keys()]);
    let promised = [];
    if (random() < 0.12) {
      const before = [...phone.pending].map(([id, { at }]) => ({ id, at }));
      for (const { id, at } of [...before, ...expected]) atKill.set(id, Math.min(at, atKill.get(id) ?? at));
      const lastCall = phone.calls + 1 + below(60);
      await new Promise<void>((died) => {
        phone.beforeCall = () => phone.calls === lastCall && new Promise(() => died());
        void notifier.refill().then(died);
      });
      phone.beforeCall = () => undefined;
      await launch();
      tally.kills += 1;
    } else {
      atKill.clear();
      const first = notifier.refill();
      if (random() < 0.2) await Promise.resolve().then(() => notifier.refill());
      await first;
      const held = [...phone.pending.values()].filter(({ request }) => isCertain(request.identifier));
      promised = expected.filter(({ id }) => isCertain(id)).slice(0, held.length);
      expect(phone.pending.size).toBe(60);
      expect(held.map(describeHeld).sort()).toEqual(promised.map(describeExpected).sort());
      tally.refills += 1;
      tally.compared += held.length;
      tally.late += promised.filter(({ at }) => at === world.now).length;
    }

    const shownBefore = phone.shown.length;
    world.now += MINUTE * (1 + below(pick([20, 20, 300, 1500, 3000])));
    phone.presented.clear();
    phone.deliver();
    for (const { request, at } of phone.shown.slice(shownBefore)) rangAt.set(request.identifier, at);
    expect(promised.filter(({ id, at }) => at < world.now && !rangAt.has(id))).toEqual([]);
  }

  expect(rangAt.size).toBe(phone.shown.length);
  expect(phone.mostPending).toBe(60);
  const stored = (await Promise.all(PEOPLE.map(({ id }) => store.doses.live(id)))).flat();
  expect(stored.map((dose) => `${dose.pillId} ${dose.dueWallTime} ${dose.answer}`).sort()).toEqual(
    [...answers].map((entry) => entry.join(' ')).sort(),
  );

  // The year did hold what it claims to test.
  const shown = phone.shown.map(({ request }) => request);
  const dates = shown.map(({ content }) => `${content.title} ${isoOf(content.data.due[0].wallTime).slice(5, 10)}`);
  expect(dates).toEqual(expect.arrayContaining(['Month end 02-29', 'Month end 03-31', 'Leap day 02-29']));
  const followUps = shown.filter(({ identifier }) => identifier.endsWith('-again')).length;
  const grouped = shown.filter(({ content }) => content.data.due.length > 1).length;
  expect(Math.min(tally.refills / 10, tally.kills, tally.snoozes, tally.answers, followUps, grouped)).toBeGreaterThan(
    40,
  );
  expect(tally.undone).toBeGreaterThan(0);
  expect(tally.compared / tally.refills).toBeGreaterThan(59);
  expect(tally.late > 0 || travelChance === 0).toBe(true);
});
