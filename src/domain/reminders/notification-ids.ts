// A notification's id is its owner and a wall time, so it is the same in every zone.

import { MINUTE_MS } from '@/src/domain/time/wall-clock';

import type { Alarm } from './alarms';

/** Alarms with one owner share a notification at one minute: a person owns their medicines. */
export const ownerIdOf = (alarm: Alarm): string => (alarm.type === 'medicine' ? alarm.profileId : alarm.id);

export const notificationId = (ownerId: string, wallTime: number): string => `${ownerId}@${wallTime / MINUTE_MS}`;
export const snoozeId = (ownerId: string, at: number): string => `${ownerId}@snooze-${at}`;
export const followUpId = (firstId: string): string => `${firstId}-again`;

/** `wallTime` is NaN for a snooze or a follow-up. */
export function readNotificationId(id: string): { ownerId: string; wallTime: number } {
  const [ownerId, when] = id.split('@');
  return { ownerId, wallTime: Number(when) * MINUTE_MS };
}
