import { AppState } from 'react-native';

import { onEachMinute } from '@/services/clock';
import { deviceZone } from '@/services/time-zone';
import { noteFirstRun } from '@/src/db/medicines/dose-log-start';
import type { Store } from '@/src/db/store';
import type { Records } from '@/src/validators/records';

import { notifierFor } from './device-notifier';
import { deviceSystem } from './device-system';
import { handleNotificationEvent } from './events';

/** Refills now and at everything that can change what should be pending, until the result is called. */
export function startReminders(store: Store): () => void {
  const refill = (): void => void notifierFor(store).refill();
  let offset = deviceZone(Date.now());

  function refillIfAffected({ profiles, pills, reminders, doses, readings }: Records): void {
    // A reading's ticks answer doses, and an edited or deleted one no longer says whether it had any.
    const mayHaveTicks = readings.length > 0 && store.pills.live.some(({ times }) => times.length > 0);
    if (profiles.length + pills.length + reminders.length + doses.length > 0) refill();
    else if (mayHaveTicks) void notifierFor(store).refillIfAnswersChanged();
  }

  // Nothing tells an open app of a new zone or of a permission granted in the browser's menu, so it looks.
  function refillIfUnsettled(): void {
    const status = notifierFor(store).status.get();
    const previousOffset = offset;
    offset = deviceZone(Date.now());
    const lacksPermission = status?.isNeeded && ['undetermined', 'denied'].includes(status.permission);
    if (offset !== previousOffset || status?.hasFailed || lacksPermission) refill();
  }

  const foreground = AppState.addEventListener('change', (state) => state === 'active' && refill());
  const stops = [
    () => foreground.remove(),
    store.subscribe(refillIfAffected),
    deviceSystem.listen((event) => handleNotificationEvent(store, event)),
    onEachMinute(refillIfUnsettled),
  ];
  // After a failure, the next launch notes it.
  noteFirstRun(store).catch(() => undefined);
  refill();
  return () => stops.forEach((stop) => stop());
}
