import { seededRandom } from '@/scripts/made-up-readings';
import { allRecords } from '@/src/db/all-records';
import { answerDoses } from '@/src/db/medicines/answers';
import { readDay, readDosesOf, readTakenDoses } from '@/src/db/medicines/doses';
import { medicineById } from '@/src/db/medicines/medicines';
import { addPill } from '@/src/db/medicines/pills';
import { tickChoices } from '@/src/db/medicines/ticks';
import { saveReading } from '@/src/db/readings/readings';
import { labelAt } from '@/src/domain/medicines/medicine';
import { mergedVersions } from '@/src/domain/sync/merge';
import { DAY_MS, dayOf, MINUTE_MS, wallTimeAt } from '@/src/domain/time/wall-clock';

import { newStore } from '../support/devices';
import { phone } from '../support/fake-notifications';
import { editAsInForm } from '../support/medicines';
import { notifierOn } from '../support/notifier';
import { aPill, aReading, PROFILE } from '../support/records';
import { zoneNamed } from '../support/zones';

const zone = zoneNamed('Europe/London');
const TIMES = ['00:00', '07:00', '08:00', '13:00', '19:00', '20:00', '23:00'];

async function send(from, to) {
  const unsent = await allRecords(from, ({ queued }) => queued);
  await to.write((transaction) =>
    transaction.put(unsent, (record, held, kind) => ({
      record: held ? mergedVersions(kind, held.record, record) : record,
      queued: held?.queued ?? false,
    })),
  );
  await from.write((transaction) => transaction.setQueued(unsent, false));
}

jest.setTimeout(15 * MINUTE_MS);

test('a year of ticks, changes and corrections on two devices, with the phone’s app closed for three months', async () => {
  const random = seededRandom(24);
  const below = (limit: number) => Math.floor(random() * limit);
  const pick = (items) => items[below(items.length)];
  let now = Date.parse('2028-01-01T00:07Z');
  const [closesAt, end] = [now + 150 * DAY_MS, now + 366 * DAY_MS];
  const wallNow = () => wallTimeAt(now, zone);
  phone.reset();
  phone.now = () => now;
  const [own, carers] = [await newStore(() => now), await newStore(() => now)];
  const notifier = notifierOn(own, zone);
  const sync = () => send(own, carers).then(() => send(carers, own));
  const pills = [{ times: ['22:00'] }, { times: ['08:00', '20:00'] }, { times: ['09:00'], repeatDays: [1] }].map(
    (fields, index) => aPill({ name: `Pill ${index}`, dose: '1 mg', ...fields }),
  );
  await own.save({ profiles: [PROFILE] });
  for (const pill of pills) await addPill(own, pill, zone);
  await sync();

  const dueIn = (held) => held.flatMap(({ request }) => request.content.data.due);
  const keyOf = ({ sourceId, wallTime }) => `${sourceId} ${wallTime}`;
  /** What the people did, kept apart from the app. */
  const diary = { taken: 0, answered: new Set(), doses: new Map(pills.map(({ id }) => [id, '1 mg'])) };
  const tally = { announced: 0, corrections: 0, ticks: 0, presses: 0, compared: 0, wasClosed: false };

  async function change(store, { id }) {
    const { repeatDays, times } = medicineById(store)(id);
    const schedule =
      repeatDays.length === 1 ? { repeatDays: [below(7)] } : { times: [...new Set(times.map(() => pick(TIMES)))] };
    const dose = `${2 + below(50)} mg`;
    const typed = pick([schedule, schedule, { dose }, { ...schedule, dose }]);
    const start = pick(['now', 'now', 'now', 'correction']);
    const { edit, next } = await editAsInForm(store, id, { ...typed, start }, zone);
    if (typed.dose) diary.doses.set(id, dose);
    tally.corrections += Number(start === 'correction');
    return edit.schedule || edit.dosage ? { id, next } : undefined;
  }

  async function tick(store, { id }) {
    const reading = aReading(new Date(wallNow()).toISOString().slice(0, 16), {
      pillIds: [id],
      utcOffsetMinutes: zone(now),
    });
    const { likely } = await tickChoices(store, medicineById(store)(id), wallNow());
    await saveReading(store, reading);
    if (likely) diary.answered.add(keyOf(likely));
    diary.taken += Number(likely?.answer !== 'taken');
    tally.ticks += 1;
  }

  async function pressTaken() {
    const writes = await answerDoses(own, dueIn(phone.shown.slice(-1)), 'taken', zone);
    for (const { after } of writes) diary.answered.add(`${after.pillId} ${after.dueWallTime}`);
    diary.taken += writes.length;
    tally.presses += 1;
  }

  while (now < end) {
    const [chance, store, pill] = [random(), pick([own, carers]), pick(pills)];
    let announced;
    if (chance < 0.3) announced = await change(store, pill);
    else if (chance < 0.6) await tick(store, pill);
    else if (chance < 0.9 && phone.shown.at(-1)?.at > now - DAY_MS / 2) await pressTaken();
    // Meanwhile the other device, which has heard nothing of it, changes another pill.
    if (random() < 0.15) await change(store === own ? carers : own, pick(pills.filter((each) => each !== pill)));
    await sync();
    phone.presented.clear();
    await notifier.refill();

    const pending = dueIn([...phone.pending.values()].sort((a, b) => a.at - b.at));
    expect(pending.filter((due) => diary.answered.has(keyOf(due)))).toEqual([]);
    if (announced?.next > wallNow()) {
      expect(pending.find(({ sourceId }) => sourceId === announced.id).wallTime).toBe(announced.next);
      tally.announced += 1;
    }
    for (const { id } of pills)
      expect(pending.findLast(({ sourceId }) => sourceId === id).dose).toBe(diary.doses.get(id));
    for (const due of pending.slice(0, 3)) {
      const day = dayOf(due.wallTime);
      const screens = [
        (await readDay(own, day, zone)).due,
        await readDosesOf(carers, PROFILE.id, { firstDay: day, lastDay: day }),
      ];
      const shown = screens.map((statuses) => statuses.find((each) => keyOf(each) === keyOf(due)).dose);
      expect([...shown, labelAt(medicineById(own)(due.sourceId), due.wallTime).dose]).toEqual(Array(3).fill(due.dose));
      tally.compared += 1;
    }
    const lastAt = Math.max(...[...phone.pending.values()].map(({ at }) => at));
    expect([phone.pending.size, Math.min(...[...phone.repeating.values()].map(({ at }) => at)) > lastAt]).toEqual([
      60,
      true,
    ]);

    const closes = now > closesAt && !tally.wasClosed;
    now += closes ? 92 * DAY_MS : MINUTE_MS * (1 + below(pick([60, 900, 4000])));
    phone.deliver();
    expect(phone.pending.size + phone.repeating.size).toBeGreaterThan(0);
    expect(phone.noticesShownAt.length > 0).toBe(closes || tally.wasClosed);
    if (closes)
      expect([phone.pending.size, Math.min(...phone.noticesShownAt) - lastAt < DAY_MS / 24]).toEqual([0, true]);
    tally.wasClosed ||= closes;
  }

  const rang = dueIn(phone.shown).map(keyOf);
  expect(new Set(rang).size).toBe(rang.length);
  for (const store of [own, carers]) expect(await readTakenDoses(store, PROFILE.id)).toHaveLength(diary.taken);
  expect(Math.min(tally.announced, tally.corrections, tally.ticks, tally.presses, tally.compared)).toBeGreaterThan(20);
  expect(tally.wasClosed).toBe(true);
});
