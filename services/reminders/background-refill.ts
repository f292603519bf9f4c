import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { openStore } from '@/services/storage/open-store';

import { notifierFor } from './device-notifier';

const TASK = 'refill-reminders';
const INTERVAL_MINUTES = 6 * 60;

// At module level, because the system may start the app for this task alone, with no screen.
defineTask(TASK, async () => {
  const notifier = notifierFor(await openStore());
  await notifier.refill();
  return notifier.status.get()?.hasFailed ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
});

// Best effort: a phone that refuses background work still refills whenever the app opens.
registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(() => undefined);
