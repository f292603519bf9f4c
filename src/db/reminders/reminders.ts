import * as z from 'zod';

import { deviceKey } from '@/src/db/engine/device-values';
import { allMedicines, medicineById } from '@/src/db/medicines/medicines';
import { shownProfiles } from '@/src/db/profiles/shown-profiles';
import type { Store } from '@/src/db/store';
import { saveChange } from '@/src/db/sync/change';
import { isActiveAt, stateAt } from '@/src/domain/medicines/medicine';
import { type Alarm, alarmsOf } from '@/src/domain/reminders/alarms';
import { MAX_LATENESS_MS, type Snooze } from '@/src/domain/reminders/occurrences';
import { RETEST_MINUTES } from '@/src/domain/reminders/retest';
import { DAY_MS } from '@/src/domain/time/wall-clock';
import { idSchema, instantSchema, type Reminder, type Unstamped } from '@/src/validators/records';

/** The ids of this device's notifications, pending and recently shown, each with the instant it was set for. */
export const notificationIdsKey = deviceKey('notificationIds', z.record(z.string(), instantSchema), {});
export const snoozesKey = deviceKey<Snooze[]>(
  'snoozes',
  z.array(z.object({ sourceId: idSchema, at: instantSchema, wallTime: instantSchema })),
  [],
);
/** What Android answered when its page was last opened from the app. */
export const exactAlarmsAllowedKey = deviceKey('exactAlarmsAllowed', z.boolean(), false);
/** The wait that each profile last chose for a retest after a meal. */
export const retestChoicesKey = deviceKey('retestChoices', z.record(idSchema, z.literal(RETEST_MINUTES)), {});
export const retestOffersKey = deviceKey('retestOffers', z.boolean(), true);

/** What should ring on this device. */
export function firingAlarms(store: Store, wallNow: number): Alarm[] {
  const profileIds = new Set(shownProfiles(store).map(({ id }) => id));
  const alarms: Alarm[] = store.reminders.live.filter(({ enabled, profileId }) => enabled && profileIds.has(profileId));
  for (const medicine of allMedicines(store)) {
    if (medicine.deleted || !profileIds.has(medicine.profileId)) continue;
    // A time that has gone by may still ring late, or once more, unless its pill has been paused.
    alarms.push(...alarmsOf(medicine, isActiveAt(medicine, wallNow + 1) ? wallNow - DAY_MS : wallNow));
  }
  return alarms;
}

/** What a snooze would ring for. Nothing, once that is paused, switched off or deleted, or is not shown here. */
export function snoozedAlarm(store: Store, sourceId: string, wallNow: number): Alarm | undefined {
  const [medicine, reminder] = [medicineById(store)(sourceId), store.reminders.get(sourceId)];
  const state = medicine?.deleted === false ? stateAt(medicine, wallNow + 1) : undefined;
  const alarm: Alarm | false | undefined = state
    ? state.active && { ...state, type: 'medicine', title: state.name, time: '' }
    : reminder?.enabled && reminder;
  return alarm && shownProfiles(store).some(({ id }) => id === alarm.profileId) ? alarm : undefined;
}

export const recentSnoozes = (store: Store): Snooze[] =>
  store.device.get(snoozesKey).filter(({ at }) => at > store.now() - MAX_LATENESS_MS);

/** With `changes`, `reminder` is the stored one as the person saw it. */
export function saveReminder(
  store: Store,
  reminder: Unstamped<Reminder>,
  changes?: Partial<Reminder>,
): Promise<unknown> {
  if (!changes) return store.save({ reminders: [reminder] });
  return store.write((transaction) => saveChange(store, transaction, 'reminders', reminder as Reminder, changes));
}

/** An edited retest becomes a reminder of its own, since the next retest, on any device, reuses the old id. */
export function replaceRetest(store: Store, retest: Reminder, reminder: Unstamped<Reminder>): Promise<void> {
  return store.save({ reminders: [{ ...retest, deleted: true }, reminder] });
}

export function deleteReminders(store: Store, ids: readonly string[]): Promise<void> {
  return store.write((transaction) => {
    const reminders = store.reminders.live.filter(({ id }) => ids.includes(id));
    return transaction.save({ reminders: reminders.map((reminder) => ({ ...reminder, deleted: true })) });
  });
}

/** Replaces any earlier snooze of the same dose or reminder. */
export function addSnoozes(store: Store, snoozes: readonly Snooze[]): Promise<void> {
  const isReplaced = ({ sourceId, wallTime }: Snooze): boolean =>
    snoozes.some((snooze) => snooze.sourceId === sourceId && snooze.wallTime === wallTime);
  return store.write((transaction) =>
    transaction.setDeviceValue(snoozesKey, [
      ...recentSnoozes(store).filter((snooze) => !isReplaced(snooze)),
      ...snoozes,
    ]),
  );
}
