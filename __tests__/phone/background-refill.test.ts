import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { isSignedIn } from '@/services/account/session';
import { turnOn } from '@/services/health/access';
import { openHealthStore } from '@/services/health/open';
import { CopyKeeper } from '@/services/phone-copy/keeper';
import '@/services/reminders/background-refill';
import { openStore } from '@/services/storage/open-store';
import { syncQuietly } from '@/services/sync/runner';
import { answerDoses } from '@/src/db/medicines/doses';
import { savePill } from '@/src/db/reminders/reminders';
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

const [[name, runTask]] = defineTask.mock.calls;

beforeAll(async () => {
  jest.useFakeTimers({ now: new Date(2026, 2, 1, 6), doNotFake: ['nextTick', 'queueMicrotask'] });
  const store = await openStore();
  await store.save({ profiles: [PROFILE] });
  await savePill(store, { pill: aPill({ times: ['08:00'] }) }, runtimeZone);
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
