import { firingReminders, notificationIdsKey, snoozesKey } from '@/src/db/reminders';
import type { Store } from '@/src/db/store';
import { MAX_PENDING, nextOccurrences, type Occurrence } from '@/src/domain/reminders/occurrences';
import { DAY_MS, MINUTE_MS, minuteOfDay, type Zone } from '@/src/domain/wall-clock';
import { t } from '@/src/i18n';
import type { Formatter } from '@/src/i18n/formatter';

import type { NotificationSystem, Permission } from './system';
import { reminderDetail } from './wording';

export interface Surroundings {
  store: Store;
  system: NotificationSystem;
  zone: Zone;
  format: Formatter;
}

export interface ScheduleStatus {
  permission: Permission;
  /** Whether any reminder is still to come. */
  isNeeded: boolean;
  /** Set when more are waiting than fit: the last one that does. */
  through?: { at: number; wallTime: number };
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

function bodyOf(occurrence: Occurrence, isLastCall: boolean, { store, format }: Surroundings): string {
  const wasDue = occurrence.isLate && t('reminders.wasDue', { time: format.time(minuteOfDay(occurrence.wallTime)) });
  return [reminderDetail(store, occurrence.reminder), wasDue, isLastCall && t('reminders.lastCall')]
    .filter(Boolean)
    .join('\n');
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
export async function refill(surroundings: Surroundings): Promise<ScheduleStatus> {
  const { store, system, zone } = surroundings;
  const permission = await system.permission();
  const pendingIds = await system.pendingIds();
  const now = store.now();
  const known = store.device.get(notificationIdsKey);
  const waiting = new Map(pendingIds.map((id) => [id, known[id] ?? now]));
  const delivered = new Map(
    Object.entries(known).filter(([id, at]) => !waiting.has(id) && at <= now && at > now - REMEMBER_MS),
  );

  const plan = nextOccurrences({
    reminders: firingReminders(store),
    snoozes: store.device.get(snoozesKey),
    delivered: new Set(delivered.keys()),
    waiting,
    now,
    zone,
  });
  const wanted = permission === 'granted' ? plan.occurrences : [];

  // Noted first, with the earliest instant each could fire at: if this run dies, the next still knows what was shown.
  const earliest = wanted.map(({ id, at }) => [id, Math.min(at, waiting.get(id) ?? at)] as const);
  const outcomes = [await remember(store, new Map([...delivered, ...waiting, ...earliest]))];

  const held = new Map(waiting);
  for (const id of pendingIds.filter((pendingId) => !wanted.some((occurrence) => occurrence.id === pendingId))) {
    const isGone = await succeeds(system.disarm(id));
    if (isGone) held.delete(id);
    outcomes.push(isGone);
  }

  if (wanted.length > 0) outcomes.push(await succeeds(system.prepare()));
  // Android's list outlives alarms that the system has cancelled, so everything is armed again.
  for (const [index, occurrence] of wanted.entries()) {
    const { id, at, reminder } = occurrence;
    const soonest = store.now() + MIN_LEAD_MS;
    const setFor = id in known ? waiting.get(id) : undefined;
    const isFiringNow = setFor !== undefined && at <= soonest && setFor <= soonest && setFor > now - MINUTE_MS;
    if (isFiringNow || (!held.has(id) && held.size >= MAX_PENDING)) continue;
    const body = bodyOf(occurrence, plan.hasMore && index >= wanted.length - LAST_CALLS, surroundings);
    const notification = { id, at: Math.max(at, soonest), title: reminder.title, body };
    const isArmed = await succeeds(system.arm(notification));
    if (isArmed) held.set(id, notification.at);
    outcomes.push(isArmed);
  }
  outcomes.push(await remember(store, new Map([...delivered, ...held])));

  return {
    permission,
    isNeeded: plan.occurrences.length > 0,
    through: plan.hasMore ? plan.occurrences[MAX_PENDING - 1] : undefined,
    hasFailed: outcomes.includes(false),
  };
}
