import * as z from 'zod';

import { deviceKey } from '@/src/db/engine/device-values';
import { doseLogStartOf } from '@/src/db/medicines/dose-log-start';
import type { Store } from '@/src/db/store';
import type { Edits } from '@/src/db/transaction';
import { type PillChange, withHistory, withNewHistory } from '@/src/domain/medicines/pill-history';
import { effectiveReminders, reminderEditsFor } from '@/src/domain/medicines/pill-schedule';
import { withReminderHistory } from '@/src/domain/medicines/reminder-history';
import { MAX_LATENESS_MS, type Snooze } from '@/src/domain/reminders/occurrences';
import { RETEST_MINUTES } from '@/src/domain/reminders/retest';
import type { Zone } from '@/src/domain/time/wall-clock';
import { idSchema, instantSchema, type Pill, type Reminder, type Unstamped } from '@/src/validators/records';

const snoozeSchema = z.union([
  z.object({ sourceId: idSchema, at: instantSchema, wallTime: instantSchema.nullable() }),
  // As 0.2.0 stored it.
  z
    .object({ reminderId: idSchema, at: instantSchema })
    .transform(({ reminderId, at }) => ({ sourceId: reminderId, at, wallTime: null })),
]);

/** The ids of this device's notifications, pending and recently shown, each with the instant it was set for. */
export const notificationIdsKey = deviceKey('notificationIds', z.record(z.string(), instantSchema), {});
export const snoozesKey = deviceKey<Snooze[]>('snoozes', z.array(snoozeSchema), []);
export const exactAlarmsVisitedKey = deviceKey('exactAlarmsVisited', z.boolean(), false);
/** The wait that each profile last chose for a retest after a meal. */
export const retestChoicesKey = deviceKey('retestChoices', z.record(idSchema, z.literal(RETEST_MINUTES)), {});

/** Every profile's reminders that should fire. */
export function firingReminders(store: Store): Reminder[] {
  const profileIds = new Set(store.profiles.live.map((profile) => profile.id));
  const activePills = store.pills.live.filter((pill) => pill.active);
  return effectiveReminders(activePills, store.reminders.live).filter(
    (reminder) => reminder.enabled && profileIds.has(reminder.profileId),
  );
}

export interface PillEdit {
  /** The pill to store where there is none yet. */
  pill: Unstamped<Pill>;
  /** What to change in a stored one, which may be newer than the editor's. All of `pill` unless given. */
  changes?: Partial<Pill>;
  isCorrection?: boolean;
}

async function changeNow(store: Store, profileId: string): Promise<PillChange> {
  return { now: store.now(), doseLogStart: await doseLogStartOf(store, profileId) };
}

const withItsReminders = (store: Store, pill: Unstamped<Pill>): Edits => ({
  pills: [pill],
  reminders: reminderEditsFor(pill, store.reminders.live),
});

/** Stores a pill together with its history and its reminders. */
export function savePill(store: Store, { pill, changes = pill, isCorrection }: PillEdit, zone: Zone): Promise<void> {
  return store.write(async (transaction) => {
    const stored = store.pills.get(pill.id);
    // A pill that another device has deleted has lost its schedule, so the editor's copy comes back whole.
    const edited = stored && !stored.deleted ? { ...stored, ...changes } : pill;
    const saved = stored
      ? withHistory(edited, stored, { ...(await changeNow(store, edited.profileId)), isCorrection })
      : withNewHistory(edited, store.now(), zone);
    await transaction.save(withItsReminders(store, saved));
  });
}

export function deletePill(store: Store, id: string): Promise<void> {
  return store.write(async (transaction) => {
    const pill = store.pills.live.find((each) => each.id === id);
    if (!pill) return;
    const deleted = withHistory({ ...pill, deleted: true }, pill, await changeNow(store, pill.profileId));
    await transaction.save(withItsReminders(store, deleted));
  });
}

async function remembering(store: Store, reminder: Unstamped<Reminder>, zone: Zone): Promise<Unstamped<Reminder>> {
  return withReminderHistory(
    reminder,
    store.reminders.get(reminder.id),
    await changeNow(store, reminder.profileId),
    zone,
  );
}

/** `changes` go onto the stored reminder, which may be newer than the editor's. */
export function saveReminder(
  store: Store,
  reminder: Unstamped<Reminder>,
  zone: Zone,
  changes: Partial<Reminder> = reminder,
): Promise<void> {
  return store.write(async (transaction) => {
    const stored = store.reminders.get(reminder.id);
    const edited = stored && !stored.deleted ? { ...stored, ...changes } : reminder;
    await transaction.save({ reminders: [await remembering(store, edited, zone)] });
  });
}

/** An edited retest becomes a reminder of its own, since the next retest, on any device, reuses the old id. */
export function replaceRetest(store: Store, retest: Reminder, reminder: Unstamped<Reminder>): Promise<void> {
  return store.save({ reminders: [{ ...retest, deleted: true }, reminder] });
}

export function deleteReminders(store: Store, ids: readonly string[], zone: Zone): Promise<void> {
  return store.write(async (transaction) => {
    for (const reminder of store.reminders.live.filter(({ id }) => ids.includes(id)))
      await transaction.save({ reminders: [await remembering(store, { ...reminder, deleted: true }, zone)] });
  });
}

/** Replaces any earlier snooze of the same dose or reminder. */
export function addSnoozes(store: Store, snoozes: readonly Snooze[]): Promise<void> {
  const isReplaced = ({ sourceId, wallTime }: Snooze): boolean =>
    snoozes.some((snooze) => snooze.sourceId === sourceId && snooze.wallTime === wallTime);
  return store.write((transaction) => {
    const kept = store.device
      .get(snoozesKey)
      .filter((snooze) => !isReplaced(snooze) && snooze.at > store.now() - MAX_LATENESS_MS);
    transaction.setDeviceValue(snoozesKey, [...kept, ...snoozes]);
  });
}
