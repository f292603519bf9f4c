import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask, getTaskOptionsAsync } from 'expo-task-manager';

import { isSignedIn } from '@/services/account/session';
import { healthWriter } from '@/services/health';
import { phoneCopyOf } from '@/services/phone-copy';
import { openStore } from '@/services/storage/open-store';
import { syncQuietly } from '@/services/sync/runner';

import { notifierFor } from './device-notifier';

const TASK = 'refill-reminders';
/** As long as a follow-up waits, so that an answer given elsewhere can arrive before it. */
const INTERVAL_MINUTES = 30;
/** The system may end the task at any time, and a slow server must not cost the refill. */
const SYNC_WAIT_MS = 15_000;

// At module level, because the system may start the app for this task alone, with no screen.
defineTask(TASK, async () => {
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
});

/** The library ignores the options of a task that is already registered. */
async function register(): Promise<void> {
  const options = await getTaskOptionsAsync<{ minimumInterval?: number } | null>(TASK).catch(() => null);
  if (options && options.minimumInterval !== INTERVAL_MINUTES) await unregisterTaskAsync(TASK);
  await registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
}

// Best effort: a phone that refuses background work still refills whenever the app opens.
register().catch(() => undefined);
