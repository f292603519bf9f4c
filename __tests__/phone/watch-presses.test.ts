import { randomUUID } from 'node:crypto';

import { awaitingAmount } from '@/services/reminders/answers';
import { notifierFor } from '@/services/reminders/device-notifier';
import { deviceZone } from '@/services/time-zone';
import { currentToast } from '@/services/ui/toasts';
import { storeWatchPress } from '@/services/watch/press';
import { receiveFromWatch } from '@/services/watch/receipt';
import { readDoseRecords } from '@/src/db/medicines/doses';
import { HOUR_MS, MINUTE_MS, wallTimeAt } from '@/src/domain/time/wall-clock';
import example from '@/targets/watch/examples/press.json';

import { FailingStorage } from '../support/failing-storage';
import { phone } from '../support/fake-notifications';
import { aPill, PROFILE, storeWithProfile } from '../support/records';

let now = Date.parse('2026-03-14T00:00Z');
const storage = new FailingStorage();
let store;

beforeAll(async () => {
  phone.now = () => now;
  ({ store } = await storeWithProfile(() => now, storage));
});

/** Adds a pill, lets its first reminder ring, and gives what the watch sends when `button` is pressed two minutes on. */
async function pressOnWatch(button: string, fields = {}) {
  const pill = aPill({ times: ['09:00'], ...fields });
  await store.save({ pills: [...store.pills.live.map((each) => ({ ...each, deleted: true })), pill] });
  await notifierFor(store).refill();
  const [{ at, request }] = [...phone.pending.values()].sort((a, b) => a.at - b.at);
  now = at + 2 * MINUTE_MS;
  phone.deliver();
  const data = JSON.stringify(request.content.data);
  const press = { ...example, id: randomUUID(), notificationId: request.identifier, button, data, pressedAt: now };
  return {
    press,
    send: () => receiveFromWatch(store, JSON.stringify(press), storeWatchPress),
    doses: async () => (await readDoseRecords(store, PROFILE.id)).filter(({ pillId }) => pillId === pill.id),
  };
}

test('Taken that arrives hours later, and twice, is one dose at the time of the press', async () => {
  const { press, send, doses } = await pressOnWatch('taken');
  now += 3 * HOUR_MS;
  expect(await Promise.all([send(), send()])).toEqual(Array(2).fill({ id: press.id, refusal: null }));
  expect(await doses()).toMatchObject([{ answer: 'taken', takenWallTime: wallTimeAt(press.pressedAt, deviceZone) }]);
});

test('a Skip that was undone on the phone stays undone when the watch sends it again', async () => {
  const { send, doses } = await pressOnWatch('skip');
  await send();
  expect(await doses()).toMatchObject([{ answer: 'skipped' }]);
  currentToast.get()!.action!.run();
  await store.write(() => undefined);
  await send();
  expect(await doses()).toEqual([]);
});

test('Snooze rings again in ten minutes', async () => {
  const { send } = await pressOnWatch('snooze');
  await send();
  expect([...phone.pending.values()].map(({ at }) => at)).toContain(now + 10 * MINUTE_MS);
});

test('a dose whose amount varies is asked for on the phone, and the watch says so', async () => {
  const { send, doses } = await pressOnWatch('taken', { varies: true });
  expect((await send())?.refusal).toMatch(/enter the amount/);
  expect([await doses(), awaitingAmount.get().length]).toEqual([[], 1]);
});

test('a press that cannot be stored gets no receipt, and is stored when it is sent again', async () => {
  const { send, doses } = await pressOnWatch('taken');
  storage.failCall(1, Infinity);
  expect(await send()).toBeNull();
  storage.failCall(Infinity);
  expect(await send()).toMatchObject({ refusal: null });
  expect(await doses()).toHaveLength(1);
});
