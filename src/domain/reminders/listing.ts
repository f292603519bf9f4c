import { doseKey } from '@/src/domain/medicines/doses';
import { labelAt, type Medicine, scheduleOf, stateAt } from '@/src/domain/medicines/medicine';
import { DAY_MS, minuteFromText, minuteOfDay, wallTimeAt, wallTimeFrom } from '@/src/domain/time/wall-clock';
import type { Reminder } from '@/src/validators/records';

import { type Alarm, alarmsOf } from './alarms';
import { notificationId, ownerIdOf } from './notification-ids';
import type { PlanInput } from './occurrences';
import { upcomingTimes } from './upcoming';

/** A reminder, or one of a pill's times. */
export interface ListedReminder {
  key: string;
  alarm: Alarm;
  /** Of a pill. */
  dose?: string;
  isOn: boolean;
  isPaused?: boolean;
  /** What the clock will show when it next fires. Undefined once its last date has passed. */
  nextWallTime?: number;
  /** What the clock will show when its snooze ends. */
  snoozeWallTime?: number;
}

type Input = Required<Omit<PlanInput, 'waiting' | 'alarms'>>;

function nextWallTimeOf(alarms: readonly Alarm[], { now, zone, delivered, answered }: Input): number | undefined {
  for (const { wallTime, at, alarms: due } of upcomingTimes(alarms, now, zone)) {
    const isAnswered = answered.has(doseKey({ sourceId: due[0].id, wallTime }));
    if (!isAnswered && !delivered.has(notificationId(ownerIdOf(due[0]), wallTime))) return wallTimeAt(at, zone);
  }
  return undefined;
}

function timesOf(medicine: Medicine, input: Input): ListedReminder[] {
  const wallNow = wallTimeAt(input.now, input.zone);
  const latest = stateAt(medicine, Infinity);
  const { id, profileId, name: title, active } = latest;
  const coming = alarmsOf({ ...medicine, silentTimes: [] }, wallNow);
  // A time that a change will replace is listed for as long as it still rings.
  return [...new Set([...latest.times, ...coming.map(({ time }) => time)])].flatMap((time) => {
    const own = coming.filter((alarm) => alarm.time === time);
    const nextWallTime = nextWallTimeOf(own, input);
    const isCurrent = latest.times.includes(time);
    if (!isCurrent && nextWallTime === undefined) return [];
    const alarm: Alarm = isCurrent ? { ...scheduleOf(latest), id, profileId, title, type: 'medicine', time } : own[0];
    const { dose } = labelAt(medicine, nextWallTime ?? wallTimeFrom(Math.ceil(wallNow / DAY_MS), minuteFromText(time)));
    const isPaused = !active && nextWallTime === undefined;
    return { key: `${id} ${time}`, alarm, dose, isOn: !medicine.silentTimes.includes(time), isPaused, nextWallTime };
  });
}

/** One person's, by time of day, with those that have passed last. */
export function listReminders(
  medicines: readonly Medicine[],
  reminders: readonly Reminder[],
  input: Input,
): ListedReminder[] {
  const { snoozes, answered, now, zone } = input;
  const listed: ListedReminder[] = [
    ...reminders.map((alarm) => ({
      key: alarm.id,
      alarm,
      isOn: alarm.enabled,
      nextWallTime: nextWallTimeOf([alarm], input),
    })),
    ...medicines.flatMap((medicine) => timesOf(medicine, input)),
  ];
  // A snooze shows on the time that it is for or, once that has been moved, on the pill's first.
  for (const snooze of snoozes.filter((each) => each.at > now && !answered.has(doseKey(each)))) {
    const own = listed.filter(({ alarm, isPaused }) => alarm.id === snooze.sourceId && !isPaused);
    const row = own.find(({ alarm }) => minuteFromText(alarm.time) === minuteOfDay(snooze.wallTime)) ?? own[0];
    if (row) row.snoozeWallTime = wallTimeAt(snooze.at, zone);
  }
  const hasPassed = (item: ListedReminder): number =>
    Number(!item.isPaused && (item.nextWallTime ?? item.snoozeWallTime) === undefined);
  return listed.sort(
    (a, b) => hasPassed(a) - hasPassed(b) || minuteFromText(a.alarm.time) - minuteFromText(b.alarm.time),
  );
}
