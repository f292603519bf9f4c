import { addToGroup } from '@/src/domain/groups';
import { doseKey } from '@/src/domain/medicines/doses';
import {
  DAY_MS,
  dayOf,
  HOUR_MS,
  MINUTE_MS,
  minuteFromText,
  minuteOfDay,
  wallTimeAt,
  wallTimeFrom,
  type Zone,
} from '@/src/domain/time/wall-clock';
import type { Reminder } from '@/src/validators/records';

import { firingInstant } from './firing-time';
import { followUpId, notificationId, ownerIdOf, readNotificationId, snoozeId, sourceIdOf } from './notification-ids';
import { isDueOn } from './recurrence';
import { upcomingTimes } from './upcoming';

/** iOS holds 64 pending notifications, and overflowing it can silence them all. */
export const MAX_PENDING = 60;
export const SNOOZE_MS = 10 * MINUTE_MS;
const FOLLOW_UP_MS = 30 * MINUTE_MS;
/** A notification that the system still holds this long after its time is no longer worth showing. */
export const MAX_LATENESS_MS = 12 * HOUR_MS;

export interface DueReminder {
  reminder: Reminder;
  wallTime: number;
}

/** One notification. */
export interface Occurrence {
  id: string;
  /** `late`: its wall time went by without it being shown, after a flight east or a delay by the system. */
  kind: 'onTime' | 'late' | 'snooze' | 'followUp';
  at: number;
  /** One reminder, or one person's unanswered medicines. */
  due: DueReminder[];
}

export interface Snooze {
  sourceId: string;
  at: number;
  /** When the snoozed reminder was due. Null in a snooze that 0.2.0 stored. */
  wallTime: number | null;
}

/** Notification ids, with the instant that each was set for. */
type SetFor = ReadonlyMap<string, number>;

export interface PlanInput {
  /** Only those that should fire. */
  reminders: readonly Reminder[];
  now: number;
  zone: Zone;
  snoozes?: readonly Snooze[];
  /** The `doseKey` of each dose that needs no notification. */
  answered?: ReadonlySet<string>;
  /** Already shown, so not to be shown again when a flight west repeats the hour. */
  delivered?: SetFor;
  /** What the system holds and has not shown. */
  waiting?: SetFor;
}

type Input = Required<PlanInput>;

const inFiringOrder = (a: Occurrence, b: Occurrence): number =>
  a.at - b.at || a.due[0].wallTime - b.due[0].wallTime || (a.id < b.id ? -1 : 1);

const isOpen = ({ reminder, wallTime }: DueReminder, { answered }: Input): boolean =>
  !answered.has(doseKey({ sourceId: sourceIdOf(reminder), wallTime }));

const isStillToShow = (id: string, at: number, { now, waiting }: Input): boolean =>
  at > now || (waiting.has(id) && at > now - MAX_LATENESS_MS);

/** The reminders that these ids name, as their own, their pill's or their owner's. */
function remindersNamed(ids: readonly string[], reminders: readonly Reminder[]): Map<string, Reminder[]> {
  const named = new Map<string, Reminder[]>(ids.map((id) => [id, []]));
  if (named.size === 0) return named;
  for (const reminder of reminders) {
    named.get(reminder.id)?.push(reminder);
    if (reminder.pillId !== null) named.get(reminder.pillId)?.push(reminder);
    if (reminder.type === 'medicine') named.get(reminder.profileId)?.push(reminder);
  }
  return named;
}

/** A notification keeps its past when its owner changes: a reminder became a medicine, or 0.2.0 scheduled it. */
function underCurrentOwners(setFor: SetFor, named: Map<string, Reminder[]>): SetFor {
  return new Map(
    [...setFor].map(([id, at]) => {
      const { ownerId, when } = readNotificationId(id);
      const reminder = named.get(ownerId)?.[0];
      return [reminder ? `${ownerIdOf(reminder)}@${when}` : id, at];
    }),
  );
}

function upcoming(input: Input): Occurrence[] {
  const found: Occurrence[] = [];
  for (const { wallTime, at, reminders } of upcomingTimes(input.reminders, input.now, input.zone)) {
    if (found.length > MAX_PENDING) break;
    const byId = new Map<string, DueReminder[]>();
    for (const reminder of reminders) {
      const id = notificationId(ownerIdOf(reminder), wallTime);
      const due = { reminder, wallTime };
      if (!input.delivered.has(id) && isOpen(due, input)) addToGroup(byId, id, due);
    }
    for (const [id, due] of byId) found.push({ id, kind: 'onTime', at, due });
  }
  return found;
}

/** Those of the given first notifications that still stand for something. */
function stillOpen(setFor: SetFor, input: Input): Occurrence[] {
  const named = remindersNamed(
    [...setFor.keys()].map((id) => readNotificationId(id).ownerId),
    input.reminders,
  );
  return [...setFor].flatMap(([id, at]): Occurrence[] => {
    const { ownerId, wallTime } = readNotificationId(id);
    const due = (named.get(ownerId) ?? [])
      .filter(({ time }) => minuteFromText(time) === minuteOfDay(wallTime))
      .map((reminder) => ({ reminder, wallTime }))
      .filter((each) => isDueOn(each.reminder, dayOf(wallTime)) && isOpen(each, input));
    return due.length > 0 ? [{ id, kind: 'late', at: Math.min(at, input.now), due }] : [];
  });
}

function late(input: Input): Occurrence[] {
  const { now, zone, waiting } = input;
  const passed = [...waiting].filter(([id, at]) => {
    const { wallTime } = readNotificationId(id);
    return !Number.isNaN(wallTime) && at > now - MAX_LATENESS_MS && firingInstant(wallTime, zone) <= now;
  });
  return stillOpen(new Map(passed), input);
}

function snoozed(input: Input, named: Map<string, Reminder[]>): Occurrence[] {
  const byId = new Map<string, Occurrence>();
  for (const { sourceId, at, wallTime } of input.snoozes) {
    const reminder = named.get(sourceId)?.[0];
    if (!reminder) continue;
    const id = snoozeId(ownerIdOf(reminder), at);
    const due = { reminder, wallTime: wallTime ?? lastWallTime(reminder, wallTimeAt(at, input.zone)) };
    if (isStillToShow(id, at, input) && isOpen(due, input))
      byId.set(id, { id, kind: 'snooze', at, due: [...(byId.get(id)?.due ?? []), due] });
  }
  return [...byId.values()];
}

/** When the clock last showed the reminder's time, at or before `wallTime`. */
export function lastWallTime({ time }: Reminder, wallTime: number): number {
  const sameDay = wallTimeFrom(dayOf(wallTime), minuteFromText(time));
  return sameDay <= wallTime ? sameDay : sameDay - DAY_MS;
}

function followUpTo(first: Occurrence, rangAt: number, input: Input): Occurrence[] {
  const id = followUpId(first.id);
  const at = rangAt + FOLLOW_UP_MS;
  const due = first.due.filter(({ reminder }) => reminder.followUp && reminder.type === 'medicine');
  const isWanted = due.length > 0 && !input.delivered.has(id) && isStillToShow(id, at, input);
  return isWanted ? [{ id, kind: 'followUp', at, due }] : [];
}

export interface Plan {
  /** What the system should hold: the next 60 over all reminders, soonest first. */
  occurrences: Occurrence[];
  hasMore: boolean;
  /** With more than fit: the last wall time whose notifications all do. Unset when not even the first one's do. */
  through?: number;
}

export function nextOccurrences(given: PlanInput): Plan {
  const { snoozes = [], answered = new Set(), delivered = new Map(), waiting = new Map() } = given;
  const owners = [...delivered.keys(), ...waiting.keys()].map((id) => readNotificationId(id).ownerId);
  const named = remindersNamed([...owners, ...snoozes.map(({ sourceId }) => sourceId)], given.reminders);
  const input: Input = {
    ...given,
    snoozes,
    answered,
    delivered: underCurrentOwners(delivered, named),
    waiting: underCurrentOwners(waiting, named),
  };
  const firsts = [...late(input), ...upcoming(input)];
  const shown = stillOpen(input.delivered, input).filter(({ id }) => !firsts.some((first) => first.id === id));
  const all = [
    ...firsts,
    ...snoozed(input, named),
    ...firsts.flatMap((first) => followUpTo(first, Math.max(first.at, input.now), input)),
    ...shown.flatMap((first) => followUpTo(first, first.at, input)),
  ].sort(inFiringOrder);

  const occurrences = all.slice(0, MAX_PENDING);
  if (all.length <= MAX_PENDING) return { occurrences, hasMore: false };
  const last = occurrences.findLast(({ at }) => at < all[MAX_PENDING].at);
  return { occurrences, hasMore: true, through: last && wallTimeAt(last.at, input.zone) };
}
