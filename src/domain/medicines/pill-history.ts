import { firingInstant } from '@/src/domain/reminders/firing-time';
import { DAILY, recurrenceOf } from '@/src/domain/reminders/recurrence';
import { dayFromText, dayOf, wallTimeAt, wallTimeFrom, type Zone } from '@/src/domain/time/wall-clock';
import { MAX_PILL_CHANGES, type Pill, type PillSchedule, type Unstamped } from '@/src/validators/records';

import { isSameLabel } from './pill-labels';

/** The fields of a pill that has nothing but a name. */
export const PILL_DEFAULTS: Omit<Unstamped<Pill>, 'id' | 'profileId' | 'name' | 'deleted'> = {
  ...DAILY,
  dose: '',
  times: [],
  active: true,
  followUp: false,
  labelRef: null,
  formerLabels: [],
  formerSchedules: [],
};

const scheduleOf = (pill: Unstamped<Pill>): PillSchedule => ({
  times: pill.active && !pill.deleted ? pill.times : [],
  ...recurrenceOf(pill),
});

const nothingDueUntil = (until: number): Pill['formerSchedules'] => [{ times: [], ...DAILY, until }];

export const lacksHistory = (pill: Pill): boolean => pill.formerSchedules.length === 0 && pill.times.length > 0;

/** A pill of an earlier release is not due before `doseLogStart`, when no dose could be recorded. */
export const withKnownStart = (pill: Pill, doseLogStart: number): Pill =>
  lacksHistory(pill) ? { ...pill, formerSchedules: nothingDueUntil(Math.max(pill.updatedAt, doseLogStart)) } : pill;

/** Of a pill that has no history, all that is known is its schedule since it was last saved. */
const formerSchedulesOf = (pill: Pill): Pill['formerSchedules'] =>
  pill.formerSchedules.length > 0 ? pill.formerSchedules : nothingDueUntil(pill.updatedAt);

/** A schedule, and the instants between which it held. */
export interface SchedulePeriod extends PillSchedule {
  after: number;
  until: number;
}

/** The oldest former schedule only marks where the history begins. */
export function schedulePeriodsOf(pill: Pill): SchedulePeriod[] {
  const schedules = [...formerSchedulesOf(pill), { ...scheduleOf(pill), until: Infinity }];
  return schedules.slice(1).map((schedule, index) => ({ ...schedule, after: schedules[index].until }));
}

export interface PillChange {
  now: number;
  doseLogStart: number;
  /** The old name or dose was never right, so the past takes the new one too. */
  isCorrection?: boolean;
}

/** A new pill is due from now on, or from a first date that has gone by, so that those days can be filled in. */
function dueAfter({ firstDate }: Unstamped<Pill>, now: number, zone: Zone): number {
  if (firstDate === null || dayFromText(firstDate) >= dayOf(wallTimeAt(now, zone))) return now;
  return Math.max(0, firingInstant(wallTimeFrom(dayFromText(firstDate), 0), zone) - 1);
}

export const withNewHistory = (pill: Unstamped<Pill>, now: number, zone: Zone): Unstamped<Pill> => ({
  ...pill,
  formerSchedules: nothingDueUntil(dueAfter(pill, now, zone)),
});

/** The edited pill, remembering what the stored one was called and when it was due. */
export function withHistory(pill: Unstamped<Pill>, stored: Pill, change: PillChange): Unstamped<Pill> {
  const { now: until, isCorrection: wasMistake = false } = change;
  const labels = [...stored.formerLabels];
  if (!isSameLabel(stored, pill)) labels.push({ name: stored.name, dose: stored.dose, until, wasMistake });
  // The first label stays: readings that carry none of their own depend on it.
  if (labels.length > MAX_PILL_CHANGES) labels.splice(1, 1);

  const schedules = [...formerSchedulesOf(withKnownStart(stored, change.doseLogStart))];
  if (JSON.stringify(scheduleOf(stored)) !== JSON.stringify(scheduleOf(pill)))
    schedules.push({ ...scheduleOf(stored), until: Math.max(until, schedules[schedules.length - 1].until) });
  return { ...pill, formerLabels: labels, formerSchedules: schedules.slice(-MAX_PILL_CHANGES) };
}
