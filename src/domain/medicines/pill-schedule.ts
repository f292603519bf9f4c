import { v5 as uuidFromName } from 'uuid';

import { recurrenceOf } from '@/src/domain/reminders/recurrence';
import type { Pill, Reminder, Unstamped } from '@/src/validators/records';

const ID_SPACE = '0f8f6a52-6d1c-4c8e-9a43-5b7f1c2d9e60';

/** Two devices that make the same reminder give it the same id, so sync leaves one. */
export const derivedReminderId = (ownerId: string, purpose: string): string =>
  uuidFromName(`${ownerId}/${purpose}`, ID_SPACE);

/** One reminder for each of the pill's times. Of a stored one, only the id and the switch are kept. */
function remindersOf(pill: Pill, stored: readonly Reminder[]): Reminder[] {
  return [...new Set(pill.times)].map((time) => {
    const held = stored.find((reminder) => reminder.time === time);
    return {
      id: held?.id ?? derivedReminderId(pill.id, time),
      profileId: pill.profileId,
      type: 'medicine',
      title: pill.name,
      time,
      ...recurrenceOf(pill),
      followUp: pill.followUp,
      date: null,
      enabled: held?.enabled ?? true,
      pillId: pill.id,
      updatedAt: held?.updatedAt ?? pill.updatedAt,
      deleted: false,
    };
  });
}

/** The reminder records to store with a pill, given all live reminders. */
export function reminderEditsFor(pill: Unstamped<Pill>, reminders: readonly Reminder[]): Reminder[] {
  const stored = reminders.filter((reminder) => reminder.pillId === pill.id);
  const wanted = pill.deleted ? [] : remindersOf({ ...pill, updatedAt: 0 }, stored);
  const dropped = stored.filter(({ id }) => !wanted.some((reminder) => reminder.id === id));
  return [...wanted, ...dropped.map((reminder) => ({ ...reminder, deleted: true }))];
}

/**
 * The reminders as they hold, given live records. A pill's times overrule its stored reminders: sync merges each
 * record by itself, and two devices that edited one pill must not end with both schedules, or neither.
 */
export function effectiveReminders(pills: readonly Pill[], reminders: readonly Reminder[]): Reminder[] {
  const byPill = new Map<string, Reminder[]>(pills.map((pill) => [pill.id, []]));
  for (const reminder of reminders) if (reminder.pillId !== null) byPill.get(reminder.pillId)?.push(reminder);
  return [
    ...reminders.filter((reminder) => reminder.pillId === null),
    ...pills.flatMap((pill) => remindersOf(pill, byPill.get(pill.id) ?? [])),
  ];
}
