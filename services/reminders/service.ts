import { AppState } from 'react-native';

import { onEachMinute } from '@/services/clock';
import { appLanguage } from '@/services/language';
import { deviceZone } from '@/services/time-zone';
import { allMedicines } from '@/src/db/medicines/medicines';
import { shownProfilesKey } from '@/src/db/profiles/shown-profiles';
import type { Store } from '@/src/db/store';
import type { Records } from '@/src/validators/records';

import { notifierFor } from './device-notifier';
import { deviceSystem } from './device-system';
import { handleNotificationEvent } from './events';

/** Refills now and at everything that can change what should be pending, until the result is called. */
export function startReminders(store: Store): () => void {
  const refill = (): void => void notifierFor(store).refill();
  let offset = deviceZone(Date.now());
  let shown = store.device.get(shownProfilesKey);

  function refillIfAffected({ profiles, pills, pillChanges, reminders, doses, readings }: Records): void {
    const shownBefore = shown;
    shown = store.device.get(shownProfilesKey);
    // A tick goes with its reading, and a deleted one no longer says whether it had any.
    const mayHaveTicks = readings.length > 0 && allMedicines(store).length > 0;
    if (shown !== shownBefore || [profiles, pills, pillChanges, reminders, doses].some(({ length }) => length > 0))
      refill();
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
    appLanguage.subscribe(refill),
    deviceSystem.listen((event) => handleNotificationEvent(store, event)),
    onEachMinute(refillIfUnsettled),
  ];
  refill();
  return () => stops.forEach((stop) => stop());
}
