import type { Reminder } from '@/src/validators/records';

import {
  DAY_MS,
  dayFromText,
  dayOf,
  HOUR_MS,
  MINUTE_MS,
  minuteFromText,
  minuteOfDay,
  momentAtWallTime,
  wallTimeAt,
  wallTimeFrom,
  weekdayOf,
  type Zone,
} from '../wall-clock';

/** iOS holds 64 pending notifications, and overflowing it can silence them all. */
export const MAX_PENDING = 60;
export const SNOOZE_MS = 10 * MINUTE_MS;
/** A notification that the system still holds this long after its time is no longer worth showing. */
export const MAX_LATENESS_MS = 12 * HOUR_MS;

export interface Occurrence {
  /** The notification's identifier. It names a wall time, so it is the same in every zone. */
  id: string;
  reminder: Reminder;
  wallTime: number;
  at: number;
  /** Its wall time has gone by without it being shown, after a flight east or a delay by the system. */
  isLate: boolean;
}

export interface Snooze {
  reminderId: string;
  at: number;
}

export interface Situation {
  /** Only those that should fire. */
  reminders: readonly Reminder[];
  now: number;
  zone: Zone;
  snoozes?: readonly Snooze[];
  /** Already shown, so not to be shown again when a flight west repeats the hour. */
  delivered?: ReadonlySet<string>;
  /** What the system holds and has not shown, with the instant that each is set for. */
  waiting?: ReadonlyMap<string, number>;
}

const occurrenceId = (reminder: Reminder, wallTime: number): string => `${reminder.id}@${wallTime / MINUTE_MS}`;
export const reminderIdOf = (notificationId: string): string => notificationId.split('@')[0];

/** A time that daylight saving repeats is the first; one that it skips is the moment of the jump. */
export function firingInstant(wallTime: number, zone: Zone): number {
  let at = momentAtWallTime(wallTime, zone).takenAt;
  while (wallTimeAt(at - MINUTE_MS, zone) >= wallTime) at -= MINUTE_MS;
  return at;
}

function isSetFor(reminder: Reminder, wallTime: number): boolean {
  if (minuteFromText(reminder.time) !== minuteOfDay(wallTime)) return false;
  if (reminder.repeatDays.length > 0) return reminder.repeatDays.includes(weekdayOf(dayOf(wallTime)));
  return reminder.date !== null && dayFromText(reminder.date) === dayOf(wallTime);
}

const inFiringOrder = (a: Occurrence, b: Occurrence): number =>
  a.at - b.at || a.wallTime - b.wallTime || (a.id < b.id ? -1 : 1);

/** The first `count` occurrences still to come, in one pass over the reminders for each day that is needed. */
function upcoming({ reminders, now, zone, delivered }: Situation, count: number): Occurrence[] {
  const wallNow = wallTimeAt(now, zone);
  const soonest: Occurrence[] = [];

  function consider(reminder: Reminder, day: number): void {
    const wallTime = wallTimeFrom(day, minuteFromText(reminder.time));
    const last = soonest[count - 1];
    if (wallTime <= wallNow || (last && wallTime > last.wallTime)) return;
    if (last && wallTime === last.wallTime && reminder.id > last.reminder.id) return;
    const occurrence = {
      id: occurrenceId(reminder, wallTime),
      reminder,
      wallTime,
      at: firingInstant(wallTime, zone),
      isLate: false,
    };
    if (occurrence.at <= now || delivered?.has(occurrence.id)) return;
    let index = soonest.length;
    while (index > 0 && inFiringOrder(occurrence, soonest[index - 1]) < 0) index -= 1;
    soonest.splice(index, 0, occurrence);
    if (soonest.length > count) soonest.pop();
  }

  const repeating = reminders.filter((reminder) => reminder.repeatDays.length > 0);
  const needs = (day: number): boolean => soonest.length < count || day * DAY_MS <= soonest[count - 1].wallTime;
  for (let day = dayOf(wallNow); repeating.length > 0 && needs(day); day += 1) {
    const weekday = weekdayOf(day);
    for (const reminder of repeating) if (reminder.repeatDays.includes(weekday)) consider(reminder, day);
  }
  for (const reminder of reminders) {
    if (reminder.repeatDays.length === 0 && reminder.date !== null) consider(reminder, dayFromText(reminder.date));
  }
  return soonest;
}

/** Snoozes, and whatever the system was given but has not shown although its wall time is past. */
function owed({ reminders, now, zone, snoozes = [], waiting = new Map() }: Situation): Occurrence[] {
  const named = new Set([...[...waiting.keys()].map(reminderIdOf), ...snoozes.map((snooze) => snooze.reminderId)]);
  const byId = new Map(reminders.filter(({ id }) => named.has(id)).map((reminder) => [reminder.id, reminder]));
  const found: Occurrence[] = [];
  for (const { reminderId, at } of snoozes) {
    const reminder = byId.get(reminderId);
    const id = `${reminderId}@snooze-${at}`;
    const isOwed = at > now || (waiting.has(id) && at > now - MAX_LATENESS_MS);
    if (reminder && isOwed) found.push({ id, reminder, wallTime: wallTimeAt(at, zone), at, isLate: false });
  }
  for (const [id, setFor] of waiting) {
    const reminder = byId.get(reminderIdOf(id));
    const wallTime = Number(id.split('@')[1]) * MINUTE_MS;
    if (!reminder || !isSetFor(reminder, wallTime) || setFor <= now - MAX_LATENESS_MS) continue;
    if (firingInstant(wallTime, zone) <= now)
      found.push({ id, reminder, wallTime, at: Math.min(setFor, now), isLate: true });
  }
  return found;
}

/** What the system should hold: the next 60 occurrences over all reminders, soonest first. */
export function nextOccurrences(situation: Situation): { occurrences: Occurrence[]; hasMore: boolean } {
  const all = [...owed(situation), ...upcoming(situation, MAX_PENDING + 1)].sort(inFiringOrder);
  return { occurrences: all.slice(0, MAX_PENDING), hasMore: all.length > MAX_PENDING };
}

/** When one reminder next fires; undefined for a one-off whose time has passed. */
export function nextWallTime(reminder: Reminder, situation: Omit<Situation, 'reminders'>): number | undefined {
  return upcoming({ ...situation, reminders: [reminder] }, 1)[0]?.wallTime;
}
