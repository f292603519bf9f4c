import { addToGroup } from '@/src/domain/groups';
import { doseKey } from '@/src/domain/medicines/doses';
import {
  dayOf,
  HOUR_MS,
  MINUTE_MS,
  minuteFromText,
  minuteOfDay,
  wallTimeAt,
  type Zone,
} from '@/src/domain/time/wall-clock';

import { type Alarm, holdsAt } from './alarms';
import { firingInstant } from './firing-time';
import { followUpId, notificationId, ownerIdOf, readNotificationId, snoozeId } from './notification-ids';
import { isDueOn } from './recurrence';
import { upcomingTimes } from './upcoming';

/** iOS holds 64 pending notifications, and overflowing it can silence them all. */
export const MAX_PENDING = 60;
export const SNOOZE_MS = 10 * MINUTE_MS;
const FOLLOW_UP_MS = 30 * MINUTE_MS;
/** A notification that the system still holds this long after its time is no longer worth showing. */
export const MAX_LATENESS_MS = 12 * HOUR_MS;

export interface DueAlarm {
  alarm: Alarm;
  wallTime: number;
}

/** One notification. */
export interface Occurrence {
  id: string;
  /** `late`: its wall time went by without it being shown, after a flight east or a delay by the system. */
  kind: 'onTime' | 'late' | 'snooze' | 'followUp';
  at: number;
  /** One reminder, or one person's unanswered medicines. */
  due: DueAlarm[];
}

export interface Snooze {
  sourceId: string;
  at: number;
  /** When the snoozed dose or reminder was due. */
  wallTime: number;
}

/** Notification ids, with the instant that each was set for. */
type SetFor = ReadonlyMap<string, number>;

export interface PlanInput {
  /** Only those that should fire. */
  alarms: readonly Alarm[];
  now: number;
  zone: Zone;
  /** Each with what it is for. A time that is switched off still rings when it was snoozed. */
  snoozes?: readonly (Snooze & { alarm?: Alarm })[];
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

const isOpen = ({ alarm, wallTime }: DueAlarm, { answered }: Input): boolean =>
  !answered.has(doseKey({ sourceId: alarm.id, wallTime }));

const isStillToShow = (id: string, at: number, { now, waiting }: Input): boolean =>
  at > now || (waiting.has(id) && at > now - MAX_LATENESS_MS);

/** Merged pills can both have been due at one time. */
const eachOnce = (due: readonly DueAlarm[]): DueAlarm[] =>
  due.length < 2 ? [...due] : [...new Map(due.map((each) => [`${each.alarm.id} ${each.wallTime}`, each])).values()];

function upcoming(input: Input): Occurrence[] {
  const found: Occurrence[] = [];
  const repeating = input.alarms.filter(({ retest }) => !retest);
  for (const { wallTime, at, alarms } of upcomingTimes(repeating, input.now, input.zone)) {
    if (found.length > MAX_PENDING) break;
    const byId = new Map<string, DueAlarm[]>();
    for (const alarm of alarms) {
      const id = notificationId(ownerIdOf(alarm), wallTime);
      const due = { alarm, wallTime };
      if (!input.delivered.has(id) && isOpen(due, input)) addToGroup(byId, id, due);
    }
    for (const [id, due] of byId) found.push({ id, kind: 'onTime', at, due: eachOnce(due) });
  }
  return found;
}

/** A retest follows its reading by so many minutes, whatever the clocks do meanwhile. */
function retests(input: Input): Occurrence[] {
  return input.alarms.flatMap((alarm): Occurrence[] => {
    if (!alarm.retest) return [];
    const { at } = alarm.retest;
    const id = snoozeId(alarm.id, at);
    return isStillToShow(id, at, input)
      ? [{ id, kind: 'onTime', at, due: [{ alarm, wallTime: wallTimeAt(at, input.zone) }] }]
      : [];
  });
}

/** Those of the given first notifications that still stand for something. */
function stillOpen(setFor: SetFor, input: Input): Occurrence[] {
  if (setFor.size === 0) return [];
  const byOwner = new Map<string, Alarm[]>([...setFor.keys()].map((id) => [readNotificationId(id).ownerId, []]));
  for (const alarm of input.alarms) byOwner.get(ownerIdOf(alarm))?.push(alarm);
  return [...setFor].flatMap(([id, at]): Occurrence[] => {
    const { ownerId, wallTime } = readNotificationId(id);
    const due = (byOwner.get(ownerId) ?? [])
      .filter((alarm) => minuteFromText(alarm.time) === minuteOfDay(wallTime) && holdsAt(alarm, wallTime))
      .map((alarm) => ({ alarm, wallTime }))
      .filter((each) => isDueOn(each.alarm, dayOf(wallTime)) && isOpen(each, input));
    return due.length > 0 ? [{ id, kind: 'late', at: Math.min(at, input.now), due: eachOnce(due) }] : [];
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

function snoozed(input: Input): Occurrence[] {
  const byId = new Map<string, Occurrence>();
  for (const { alarm, at, wallTime } of input.snoozes) {
    if (!alarm) continue;
    const id = snoozeId(ownerIdOf(alarm), at);
    const due = { alarm, wallTime };
    if (isStillToShow(id, at, input) && isOpen(due, input))
      byId.set(id, { id, kind: 'snooze', at, due: eachOnce([...(byId.get(id)?.due ?? []), due]) });
  }
  return [...byId.values()];
}

function followUpTo(first: Occurrence, rangAt: number, input: Input): Occurrence[] {
  const id = followUpId(first.id);
  const at = rangAt + FOLLOW_UP_MS;
  // A snooze that ends about then, or later, takes the follow-up's place.
  const isSnoozed = ({ alarm, wallTime }: DueAlarm): boolean =>
    input.snoozes.some((each) => each.alarm?.id === alarm.id && each.wallTime === wallTime && each.at > at - SNOOZE_MS);
  const due = first.due.filter((each) => each.alarm.followUp && !isSnoozed(each));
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
  const input: Input = { ...given, snoozes, answered, delivered, waiting };
  const firsts = [...late(input), ...upcoming(input)];
  const shown = stillOpen(delivered, input).filter(({ id }) => !firsts.some((first) => first.id === id));
  const all = [
    ...firsts,
    ...retests(input),
    ...snoozed(input),
    ...firsts.flatMap((first) => followUpTo(first, Math.max(first.at, input.now), input)),
    ...shown.flatMap((first) => followUpTo(first, first.at, input)),
  ].sort(inFiringOrder);

  const occurrences = all.slice(0, MAX_PENDING);
  if (all.length <= MAX_PENDING) return { occurrences, hasMore: false };
  const last = occurrences.findLast(({ at }) => at < all[MAX_PENDING].at);
  return { occurrences, hasMore: true, through: last && wallTimeAt(last.at, input.zone) };
}
