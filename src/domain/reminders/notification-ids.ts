// A notification's id is its owner and a wall time, so it is the same in every zone.

import { MINUTE_MS } from '@/src/domain/time/wall-clock';
import type { Reminder } from '@/src/validators/records';

/** The pill, or a reminder that has none. Doses and snoozes name it, because it outlasts a change of time. */
export const sourceIdOf = (reminder: Reminder): string => reminder.pillId ?? reminder.id;

/** Reminders with one owner share a notification at one minute: a person owns their medicines. */
export const ownerIdOf = (reminder: Reminder): string =>
  reminder.type === 'medicine' ? reminder.profileId : reminder.id;

export const notificationId = (ownerId: string, wallTime: number): string => `${ownerId}@${wallTime / MINUTE_MS}`;
export const snoozeId = (ownerId: string, at: number): string => `${ownerId}@snooze-${at}`;
export const followUpId = (firstId: string): string => `${firstId}-again`;

/** `wallTime` is NaN for a snooze or a follow-up. */
export function readNotificationId(id: string): { ownerId: string; when: string; wallTime: number } {
  const [ownerId, when] = id.split('@');
  return { ownerId, when, wallTime: Number(when) * MINUTE_MS };
}
