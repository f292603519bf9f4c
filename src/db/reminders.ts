import * as z from 'zod';

import { MAX_LATENESS_MS } from '@/src/domain/reminders/occurrences';
import { effectiveReminders, reminderEditsFor } from '@/src/domain/reminders/pill-schedule';
import { idSchema, instantSchema, type Pill, type Reminder, type Unstamped } from '@/src/validators/records';

import { deviceKey } from './engine/device-values';
import type { Store } from './store';

/** The ids of this device's notifications, pending and recently shown, each with the instant it was set for. */
export const notificationIdsKey = deviceKey('notificationIds', z.record(z.string(), instantSchema), {});
export const snoozesKey = deviceKey('snoozes', z.array(z.object({ reminderId: idSchema, at: instantSchema })), []);
export const exactAlarmsVisitedKey = deviceKey('exactAlarmsVisited', z.boolean(), false);

/** Every profile's reminders that should fire. */
export function firingReminders(store: Store): Reminder[] {
  const profileIds = new Set(store.profiles.live.map((profile) => profile.id));
  const activePills = store.pills.live.filter((pill) => pill.active);
  return effectiveReminders(activePills, store.reminders.live).filter(
    (reminder) => reminder.enabled && profileIds.has(reminder.profileId),
  );
}

/** Stores a pill, or its deletion, together with its reminders. */
export function savePill(store: Store, pill: Unstamped<Pill>): Promise<void> {
  return store.write((transaction) =>
    transaction.save({ pills: [pill], reminders: reminderEditsFor(pill, store.reminders.live) }),
  );
}

export function deleteReminders(store: Store, ids: readonly string[]): Promise<void> {
  return store.write((transaction) => {
    const reminders = store.reminders.live.filter((reminder) => ids.includes(reminder.id));
    return transaction.save({ reminders: reminders.map((reminder) => ({ ...reminder, deleted: true })) });
  });
}

/** Replaces any earlier snooze of that reminder. */
export function addSnooze(store: Store, reminderId: string, at: number): Promise<void> {
  return store.write((transaction) => {
    const kept = store.device
      .get(snoozesKey)
      .filter((snooze) => snooze.reminderId !== reminderId && snooze.at > store.now() - MAX_LATENESS_MS);
    transaction.setDeviceValue(snoozesKey, [...kept, { reminderId, at }]);
  });
}
