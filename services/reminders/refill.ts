import { readDoses } from '@/src/db/medicines/doses';
import { medicineById } from '@/src/db/medicines/medicines';
import { firingAlarms, notificationIdsKey, recentSnoozes, snoozedAlarm } from '@/src/db/reminders/reminders';
import type { Store } from '@/src/db/store';
import { ANSWER_REACH_DAYS, answeredKeys, doseKey } from '@/src/domain/medicines/doses';
import { labelAt } from '@/src/domain/medicines/medicine';
import { MAX_PENDING, nextOccurrences, type Plan } from '@/src/domain/reminders/occurrences';
import { DAY_MS, dayOf, MINUTE_MS, wallTimeAt, type Zone } from '@/src/domain/time/wall-clock';
import type { Formatter } from '@/src/i18n/formatter';
import type { DueItem } from '@/src/validators/records';

import { isRunOutId, runOutNotices } from './run-out';
import type { NotificationSystem, Permission, ShownNotification } from './system';
import { notificationFor } from './wording';

export interface NotifierDependencies {
  store: Store;
  system: NotificationSystem;
  zone: Zone;
  format: Formatter;
}

export interface ScheduleStatus extends Omit<Plan, 'occurrences'> {
  permission: Permission;
  /** Whether any reminder is still to come. */
  isNeeded: boolean;
  hasFailed: boolean;
}

const LAST_CALLS = 3;
/** A date that passes while the call is under way is dropped by Android and refused by iOS. */
const MIN_LEAD_MS = 3000;
/** Longer than any flight can set the wall clock back. */
const REMEMBER_MS = 3 * DAY_MS;

const succeeds = (call: Promise<unknown>): Promise<boolean> =>
  call.then(
    () => true,
    () => false,
  );

/** The doses that can have both an answer and a notification. Null when they cannot be read. */
export function readAnswered({ store, zone }: NotifierDependencies): Promise<Set<string> | null> {
  const today = dayOf(wallTimeAt(store.now(), zone));
  const around = { firstDay: today - 1, lastDay: today + ANSWER_REACH_DAYS };
  const earlier = new Set(
    recentSnoozes(store)
      .map(({ wallTime }) => dayOf(wallTime))
      .filter((day) => day < around.firstDay),
  );
  const ranges = [around, ...[...earlier].map((day) => ({ firstDay: day, lastDay: day }))];
  return Promise.all(ranges.map((range) => readDoses(store, range))).then(
    (lists) => answeredKeys(lists.flat()),
    () => null,
  );
}

/** Takes down what no longer holds, and gives the ids of those that named an amount which has been changed since. */
async function dismissOutdated(
  { store, system }: NotifierDependencies,
  answered: ReadonlySet<string> | null,
): Promise<string[]> {
  const isOpen = (item: DueItem): boolean => !answered?.has(doseKey(item));
  const hasChanged = (item: DueItem): boolean => {
    const medicine = item.type === 'medicine' && medicineById(store)(item.sourceId);
    return medicine ? isOpen(item) && labelAt(medicine, item.wallTime).dose !== item.dose : false;
  };
  const isOutdated = ({ id, due }: ShownNotification): boolean =>
    isRunOutId(id) || due.some(hasChanged) || (due.length > 0 && !due.some(isOpen));
  const outdated = (await system.shown()).filter(isOutdated);
  for (const { id } of outdated) await system.dismiss(id);
  return outdated.filter(({ due }) => due.some(hasChanged)).map(({ id }) => id);
}

/** Resolves to whether each call succeeded. */
async function setRunOut(
  { store, system }: NotifierDependencies,
  heldIds: readonly string[],
  lastAt?: number,
): Promise<boolean[]> {
  const notices = lastAt !== undefined && system.armRepeating ? runOutNotices(lastAt, store.now()) : [];
  const outcomes = [];
  for (const id of notices.length > 0 ? [] : heldIds) outcomes.push(await succeeds(system.disarm(id)));
  for (const notice of notices) outcomes.push(await succeeds(system.armRepeating!(notice)));
  return outcomes;
}

function remember(store: Store, setFor: ReadonlyMap<string, number>): Promise<boolean> {
  const held = store.device.get(notificationIdsKey);
  const isSame = Object.keys(held).length === setFor.size && [...setFor].every(([id, at]) => held[id] === at);
  return isSame
    ? Promise.resolve(true)
    : succeeds(store.setDeviceValue(notificationIdsKey, Object.fromEntries(setFor)));
}

/**
 * Makes the system's pending notifications equal to the next 60 occurrences. It starts from what the system really
 * holds, so it repairs whatever an interrupted run left. Runs must not overlap.
 */
export async function refill(
  dependencies: NotifierDependencies,
  answered: ReadonlySet<string> | null,
): Promise<ScheduleStatus> {
  const { store, system, zone } = dependencies;
  const permission = await system.permission();
  // One that stays on the screen does no harm: its buttons leave an answered dose alone.
  const toShowAgain = await dismissOutdated(dependencies, answered).catch(() => []);
  const allPendingIds = await system.pendingIds();
  const pendingIds = allPendingIds.filter((id) => !isRunOutId(id));
  const now = store.now();
  const known = store.device.get(notificationIdsKey);
  const wallNow = wallTimeAt(now, zone);
  const waiting = new Map([...pendingIds, ...toShowAgain].map((id) => [id, known[id] ?? now]));
  const delivered = new Map(
    Object.entries(known).filter(([id, at]) => !waiting.has(id) && at <= now && at > now - REMEMBER_MS),
  );

  const plan = nextOccurrences({
    alarms: firingAlarms(store, wallNow),
    snoozes: recentSnoozes(store).map((each) => ({ ...each, alarm: snoozedAlarm(store, each.sourceId, wallNow) })),
    // Unreadable answers must not silence the reminders.
    answered: answered ?? undefined,
    delivered,
    waiting,
    now,
    zone,
  });
  // A silenced channel is still filled, so that it rings as soon as it is switched back on.
  const wanted = permission === 'granted' || permission === 'silenced' ? plan.occurrences : [];

  // Noted first, with the earliest instant each could fire at: if this run dies, the next still knows what was shown.
  const earliest = wanted.map(({ id, at }) => [id, Math.min(at, waiting.get(id) ?? at)] as const);
  const outcomes = [await remember(store, new Map([...delivered, ...waiting, ...earliest]))];

  const held = new Map([...waiting].filter(([id]) => pendingIds.includes(id)));
  for (const id of pendingIds.filter((pendingId) => !wanted.some((occurrence) => occurrence.id === pendingId))) {
    const isGone = await succeeds(system.disarm(id));
    if (isGone) held.delete(id);
    outcomes.push(isGone);
  }

  if (wanted.length > 0) outcomes.push(await succeeds(system.prepare()));
  // Android's list outlives alarms that the system has cancelled, so everything is armed again.
  for (const [index, occurrence] of wanted.entries()) {
    const { id, at } = occurrence;
    const soonest = store.now() + MIN_LEAD_MS;
    const setFor = id in known ? held.get(id) : undefined;
    const isFiringNow = setFor !== undefined && at <= soonest && setFor <= soonest && setFor > now - MINUTE_MS;
    if (isFiringNow || (!held.has(id) && held.size >= MAX_PENDING)) continue;
    const isLastCall = plan.hasMore && index >= wanted.length - LAST_CALLS;
    const notification = { ...notificationFor(occurrence, isLastCall, dependencies), at: Math.max(at, soonest) };
    const isArmed = await succeeds(system.arm(notification));
    if (isArmed) held.set(id, notification.at);
    outcomes.push(isArmed);
  }
  outcomes.push(await remember(store, new Map([...delivered, ...held])));
  const lastAt = plan.hasMore ? wanted.at(-1)?.at : undefined;
  outcomes.push(...(await setRunOut(dependencies, allPendingIds.filter(isRunOutId), lastAt)));

  return {
    permission,
    isNeeded: plan.occurrences.length > 0,
    hasMore: plan.hasMore,
    through: plan.through,
    hasFailed: outcomes.includes(false),
  };
}
