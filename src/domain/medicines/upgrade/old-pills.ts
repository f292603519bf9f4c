// A pill's past as release 0.3.0 read it.

import { DAILY, isOneOff, recurrenceOf } from '@/src/domain/reminders/recurrence';
import { wallTimeAt, type Zone } from '@/src/domain/time/wall-clock';
import type { PillLabel, PillSchedule } from '@/src/validators/medicines/records';
import type { OldRecord } from '@/src/validators/medicines/version-2';

export type OldPill = OldRecord<'pills'>;
export type OldMedicines = { [Kind in 'pills' | 'reminders' | 'doses' | 'readings']: readonly OldRecord<Kind>[] } & {
  deletedProfileIds: ReadonlySet<string>;
};

/** A medicine reminder that had no pill. One that has become another type of reminder is a deleted pill. */
export function asPill(reminder: OldRecord<'reminders'>): OldPill {
  const { id, profileId, title, time, date, type, enabled, followUp, updatedAt, deletedVersion, history } = reminder;
  const days = isOneOff(reminder) ? { ...DAILY, firstDate: date, lastDate: date } : recurrenceOf(reminder);
  const labels = history?.formerLabels ?? [];
  return {
    id,
    profileId,
    updatedAt,
    deleted: reminder.deleted || type !== 'medicine',
    ...(deletedVersion !== undefined && { deletedVersion }),
    // A deletion's title went into its last former label.
    name: reminder.deleted ? (labels.at(-1)?.name ?? title) : title,
    dose: '',
    ...days,
    times: [time],
    active: enabled,
    followUp,
    labelRef: null,
    formerLabels: labels,
    formerSchedules: history?.formerSchedules ?? [],
  };
}

/** A label that was recorded at the instant `at`, with the corrections that were made to its pill afterwards. */
export function correctedLabel(label: PillLabel, at: number, pill: OldPill): PillLabel {
  let { name, dose } = label;
  pill.formerLabels.forEach((former, index) => {
    if (!former.wasMistake || former.until <= at || former.name !== name) return;
    const right = pill.formerLabels[index + 1] ?? pill;
    name = right.name;
    if (dose === former.dose) dose = right.dose;
  });
  return { name, dose };
}

export const oldLabelAt = (pill: OldPill, at: number): PillLabel =>
  correctedLabel(pill.formerLabels.find(({ until }) => until > at) ?? pill, at, pill);

/** A schedule, and the wall times between which it held. A pause is a schedule without times. */
export interface SchedulePeriod extends PillSchedule {
  after: number;
  until: number;
  /** The instant of `after`, which is the same in every zone. */
  startedAt: number;
}

/** The oldest former schedule only marks where the history begins. A pill with none begins at `unknownStart`. */
export function schedulePeriodsOf(pill: OldPill, unknownStart: number, zone: Zone): SchedulePeriod[] {
  const starts = pill.formerSchedules.length > 0 ? pill.formerSchedules.map(({ until }) => until) : [unknownStart];
  const current = { ...pill, times: pill.active && !pill.deleted ? pill.times : [] };
  return [...pill.formerSchedules.slice(1), current].map((schedule, index) => ({
    times: schedule.times,
    ...recurrenceOf(schedule),
    startedAt: starts[index],
    after: wallTimeAt(starts[index], zone),
    until: index + 1 < starts.length ? wallTimeAt(starts[index + 1], zone) : Infinity,
  }));
}
