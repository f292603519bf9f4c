import { addToGroup } from '@/src/domain/groups';
import { recurrenceOf } from '@/src/domain/reminders/recurrence';
import { contentOf } from '@/src/domain/sync/content';
import { type DayRange, dayOf, minuteFromText, minuteOfDay, MINUTES_IN_DAY } from '@/src/domain/time/wall-clock';
import type { Dosage, Pill, PillChange, PillLabel, PillSchedule } from '@/src/validators/medicines/records';

/** A pill with all that has happened to it. */
export interface Medicine extends Pill {
  /** Oldest first. */
  changes: readonly PillChange[];
  /** The pills that were merged into it, as deleted ones. */
  merged: readonly Medicine[];
}

export type Aspect = PillChange['change']['of'];
export type ChangeOf<Of extends Aspect> = PillChange & { change: { of: Of } };

export const changesOf = <Of extends Aspect>({ changes }: Medicine, of: Of): ChangeOf<Of>[] =>
  changes.filter((each): each is ChangeOf<Of> => each.change.of === of);

export const dosageOf = ({ dose, doseByTime, varies }: Dosage): Dosage => ({ dose, doseByTime, varies });
export const scheduleOf = (schedule: PillSchedule): PillSchedule => ({
  times: schedule.times,
  ...recurrenceOf(schedule),
});

/** Each pill's medicine by the pill's id. A merged pill's id gives the one that it went into. */
export function medicinesById(pills: readonly Pill[], liveChanges: readonly PillChange[]): Map<string, Medicine> {
  const changes = new Map<string, PillChange[]>();
  for (const change of [...liveChanges].sort((a, b) => a.from - b.from || (a.id < b.id ? -1 : 1)))
    addToGroup(changes, change.pillId, change);
  const own = new Map(
    pills.map((pill) => [pill.id, { ...pill, changes: changes.get(pill.id) ?? [], merged: [] as Medicine[] }]),
  );
  const byId = new Map<string, Medicine>();
  for (const medicine of own.values()) {
    const chain = [medicine];
    let next = own.get(medicine.mergedInto ?? '');
    for (; next && !chain.includes(next); next = own.get(next.mergedInto ?? '')) chain.push(next);
    // Pills are merged into the lower id, so only a record from elsewhere can close a circle.
    const survivor = next ? medicine : chain[chain.length - 1];
    if (survivor !== medicine) survivor.merged.push({ ...medicine, deleted: true, merged: [] });
    byId.set(medicine.id, survivor);
  }
  return byId;
}

/** The medicine with the name, dosage, schedule and pause that held at a wall time. Infinity gives the latest. */
export function stateAt(medicine: Medicine, wallTime: number): Medicine {
  if (medicine.changes.length === 0) return medicine;
  const state = { ...medicine };
  let formerName: string | undefined;
  for (const { from, change } of medicine.changes) {
    if (from >= wallTime) {
      if (change.of === 'name') formerName ??= change.formerName;
    } else if (change.of === 'dose') Object.assign(state, dosageOf(change));
    else if (change.of === 'schedule') Object.assign(state, scheduleOf(change));
    else if (change.of === 'pause') state.active = change.active;
  }
  state.name = formerName ?? state.name;
  return state;
}

export const isActiveAt = (medicine: Medicine, wallTime: number): boolean =>
  changesOf(medicine, 'pause').findLast(({ from }) => from < wallTime)?.change.active ?? medicine.active;

export function doseAtMinute({ dose, doseByTime }: Dosage, minute: number): string {
  const distance = ({ time }: { time: string }): number => {
    const apart = Math.abs(minuteFromText(time) - minute);
    return Math.min(apart, MINUTES_IN_DAY - apart);
  };
  return [...doseByTime].sort((a, b) => distance(a) - distance(b))[0]?.dose ?? dose;
}

/** Until a merge, a time that only the other pill had has that pill's amount. */
function dosageAt(state: Medicine, wallTime: number): Dosage {
  if (state.merged.length === 0) return state;
  const names = ({ active, times }: Medicine): boolean =>
    active && times.some((time) => minuteFromText(time) === minuteOfDay(wallTime));
  const others = state.merged.filter((other) => wallTime <= (changesOf(other, 'end').at(-1)?.from ?? 0));
  return [state, ...others.map((other) => stateAt(other, wallTime))].find(names) ?? state;
}

/** The name and dose for a dose at that wall time. */
export function labelAt(medicine: Medicine, wallTime: number): PillLabel & { asksAmount?: true } {
  const state = stateAt(medicine, wallTime);
  const dosage = dosageAt(state, wallTime);
  return {
    name: state.name,
    dose: doseAtMinute(dosage, minuteOfDay(wallTime)),
    ...(dosage.varies && { asksAmount: true }),
  };
}

export interface DoseChange {
  wallTime: number;
  before: Dosage;
  after: Dosage;
}

export function doseChangesIn(medicine: Medicine, { firstDay, lastDay }: DayRange): DoseChange[] {
  return changesOf(medicine, 'dose')
    .map(({ from, change }) => ({
      wallTime: from + 1,
      before: dosageOf(stateAt(medicine, from)),
      after: dosageOf(change),
    }))
    .filter(({ wallTime }) => dayOf(wallTime) >= firstDay && dayOf(wallTime) <= lastDay)
    .filter(({ before, after }) => contentOf(before) !== contentOf(after));
}
