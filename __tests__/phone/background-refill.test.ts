import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { isSignedIn } from '@/services/account/session';
import { turnOn } from '@/services/health/access';
import { openHealthStore } from '@/services/health/open';
import { CopyKeeper } from '@/services/phone-copy/keeper';
import '@/services/reminders/background-refill';
import { openStore } from '@/services/storage/open-store';
import { syncQuietly } from '@/services/sync/runner';
import { answerDoses } from '@/src/db/medicines/answers';
import { addPill } from '@/src/db/medicines/pills';
import { runtimeZone } from '@/src/domain/time/wall-clock';

import { newStore } from '../support/devices';
import { fakeHealth } from '../support/fake-health';
import { phone } from '../support/fake-notifications';
import { aPill, aReading, PROFILE } from '../support/records';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  getTaskOptionsAsync: async () => ({ minimumInterval: 360 }),
}));
jest.mock('@/services/account/session', () => ({ isSignedIn: jest.fn() }));
jest.mock('@/services/sync/runner', () => ({ syncQuietly: jest.fn() }));

const [[name, runTask], [answerTask, runAnswerTask]] = defineTask.mock.calls;
const registeredForButtons = phone.taskName;

beforeAll(async () => {
  jest.useFakeTimers({ now: new Date(2026, 2, 1, 6), doNotFake: ['nextTick', 'queueMicrotask'] });
  const store = await openStore();
  await store.save({ profiles: [PROFILE] });
  await addPill(store, aPill({ times: ['08:00'] }), runtimeZone);
});
beforeEach(() => phone.reset());

test('a task that an earlier release registered gets the present interval', () => {
  expect(unregisterTaskAsync).toHaveBeenCalledWith(name);
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 30 });
});

test('the task syncs only when signed in, and withdraws a dose that was answered elsewhere', async () => {
  await runTask();
  expect(syncQuietly).not.toHaveBeenCalled();
  const [[id, { request }]] = phone.pending;

  isSignedIn.mockReturnValue(true);
  syncQuietly.mockImplementation((store) => answerDoses(store, request.content.data.due, 'taken', runtimeZone));
  await runTask();
  expect([phone.pending.has(id), phone.pending.size]).toEqual([false, 60]);
});

test.each([
  ['taken', ['taken'], 0],
  ['skip', ['skipped'], 0],
  ['snooze', [], 1],
])(
  'on Android, %s works with the app closed, once however it is reported, and refills',
  async (button, answers, snoozes) => {
    expect(registeredForButtons).toBe(Platform.OS === 'android' ? answerTask : undefined);
    isSignedIn.mockReturnValue(false);
    await runTask();
    const { at, request } = [...phone.pending.values()].find(
      ({ request: { identifier } }) => !identifier.includes('snooze'),
    );
    jest.setSystemTime(at);
    phone.deliver();
    // As NotificationSerializer.java gives it to a task.
    const { data, ...content } = request.content;
    const notification = {
      date: at,
      request: { ...request, content: { ...content, dataString: JSON.stringify(data) } },
    };
    await Promise.all([1, 2].map(() => runAnswerTask({ data: { actionIdentifier: button, notification } })));

    const doses = await (await openStore()).doses.live(PROFILE.id);
    expect(doses.filter(({ dueWallTime }) => dueWallTime === data.due[0].wallTime).map(({ answer }) => answer)).toEqual(
      answers,
    );
    expect([...phone.pending.keys()].filter((id) => id.includes('snooze'))).toHaveLength(snoozes);
    expect([phone.pending.size, phone.presented.size]).toEqual([60, 0]);
  },
);

test('a reading that the task syncs is in the health store and the copy for a new phone before it ends', async () => {
  await turnOn(await openStore(), await openHealthStore(), PROFILE.id, 'write');
  isSignedIn.mockReturnValue(true);
  syncQuietly.mockImplementation((store) =>
    store.save({ readings: [aReading('2026-02-28 08:00', { glucoseMgdl: 113 })] }),
  );
  await runTask();
  expect(fakeHealth.ours('glucose')).toMatchObject([{ amount: 113 }]);
  const [copy] = await new CopyKeeper(await newStore()).arrived();
  expect((await copy.read()).readings).toMatchObject([{ glucoseMgdl: 113 }]);
});

test('a server that does not answer does not hold back the refill', async () => {
  isSignedIn.mockReturnValue(true);
  syncQuietly.mockReturnValue(new Promise(() => undefined));
  void runTask();
  await jest.advanceTimersByTimeAsync(16_000);
  expect(phone.pending.size).toBe(60);
});
