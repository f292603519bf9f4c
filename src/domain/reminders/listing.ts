import { doseKey } from '@/src/domain/medicines/doses';
import { effectiveReminders } from '@/src/domain/medicines/pill-schedule';
import { minuteFromText, minuteOfDay, wallTimeAt } from '@/src/domain/time/wall-clock';
import type { Pill, Reminder } from '@/src/validators/records';

import { notificationId, ownerIdOf, sourceIdOf } from './notification-ids';
import type { PlanInput } from './occurrences';
import { upcomingTimes } from './upcoming';

export interface ListedReminder {
  reminder: Reminder;
  pill?: Pill;
  /** What the clock will show when it next fires. Undefined once its last date has passed. */
  nextWallTime?: number;
  /** What the clock will show when its snooze ends. */
  snoozeWallTime?: number;
}

type Input = Required<Omit<PlanInput, 'waiting'>>;

function nextWallTimeOf(reminder: Reminder, { now, zone, delivered, answered }: Input): number | undefined {
  for (const { wallTime, at } of upcomingTimes([reminder], now, zone)) {
    const isAnswered = answered.has(doseKey({ sourceId: sourceIdOf(reminder), wallTime }));
    if (!isAnswered && !delivered.has(notificationId(ownerIdOf(reminder), wallTime))) return wallTimeAt(at, zone);
  }
  return undefined;
}

/** A snooze shows on the reminder whose time it is or, once that time has been edited, on the pill's first. */
function snoozeEnds(reminders: readonly Reminder[], { snoozes, answered, now, zone }: Input): Map<string, number> {
  const ends = new Map<string, number>();
  for (const { sourceId, wallTime, at } of snoozes) {
    if (at <= now || (wallTime !== null && answered.has(doseKey({ sourceId, wallTime })))) continue;
    const own = reminders.filter(({ id, pillId, enabled }) => enabled && (id === sourceId || pillId === sourceId));
    const reminder = own.find(({ time }) => minuteFromText(time) === minuteOfDay(wallTime ?? NaN)) ?? own[0];
    if (reminder) ends.set(reminder.id, wallTimeAt(at, zone));
  }
  return ends;
}

/** One person's reminders by time of day, with those that have passed last. */
export function listReminders(pills: readonly Pill[], input: Input): ListedReminder[] {
  const reminders = effectiveReminders(pills, input.reminders);
  const pillsById = new Map<string | null, Pill>(pills.map((pill) => [pill.id, pill]));
  const snoozed = snoozeEnds(reminders, input);
  const hasPassed = (item: ListedReminder): number => Number((item.nextWallTime ?? item.snoozeWallTime) === undefined);
  const minuteOf = (item: ListedReminder): number => minuteFromText(item.reminder.time);
  return reminders
    .map((reminder) => ({
      reminder,
      pill: pillsById.get(reminder.pillId),
      nextWallTime: nextWallTimeOf(reminder, input),
      snoozeWallTime: snoozed.get(reminder.id),
    }))
    .sort((a, b) => hasPassed(a) - hasPassed(b) || minuteOf(a) - minuteOf(b));
}
