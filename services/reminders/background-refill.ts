import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { type NotificationTaskPayload, registerTaskAsync as registerAnswerTask } from 'expo-notifications';
import { defineTask, getTaskOptionsAsync } from 'expo-task-manager';
import { Platform } from 'react-native';

import { isSignedIn } from '@/services/account/session';
import { healthWriter } from '@/services/health';
import { phoneCopyOf } from '@/services/phone-copy';
import { openStore } from '@/services/storage/open-store';
import { syncQuietly } from '@/services/sync/runner';

import { notifierFor } from './device-notifier';
import { handleNotificationEvent } from './events';
import { respond } from './responses';

const TASK = 'refill-reminders';
const ANSWER_TASK = 'answer-reminder';
/** As long as a follow-up waits, so that an answer given elsewhere can arrive before it. */
const INTERVAL_MINUTES = 30;
/** The system may end the task at any time, and a slow server must not cost the refill. */
const SYNC_WAIT_MS = 15_000;

async function syncAndRefill(): Promise<BackgroundTaskResult> {
  const store = await openStore();
  const notifier = notifierFor(store);
  // Started before the sync, because they learn of changes only as they happen.
  const followers = [healthWriter(store), phoneCopyOf(store)];
  if (isSignedIn(store)) {
    const early = setTimeout(() => void notifier.refill(), SYNC_WAIT_MS);
    await syncQuietly(store);
    clearTimeout(early);
  }
  await notifier.refill();
  // Timers stand still once the task has ended.
  await Promise.all(followers.map((follower) => follower?.flush()));
  return notifier.status.get()?.hasFailed ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
}

// At module level, because the system may start the app for one of these alone, with no screen.
defineTask(TASK, syncAndRefill);
defineTask<NotificationTaskPayload>(ANSWER_TASK, async ({ data }) => {
  if (!('actionIdentifier' in data)) return;
  const store = await openStore();
  await respond(data, (event) => handleNotificationEvent(store, event));
  // Other devices would ring for the dose until they hear of it.
  await syncAndRefill();
});

/** The library ignores the options of a task that is already registered. */
async function register(): Promise<void> {
  const options = await getTaskOptionsAsync<{ minimumInterval?: number } | null>(TASK).catch(() => null);
  if (options && options.minimumInterval !== INTERVAL_MINUTES) await unregisterTaskAsync(TASK);
  await registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
}

// Best effort: a phone that refuses background work still refills whenever the app opens.
register().catch(() => undefined);
if (Platform.OS === 'android') registerAnswerTask(ANSWER_TASK).catch(() => undefined);
