// Turns an edit into dated records. The editor shows the effect of the very records that Save then stores.

import { v5 as uuidFromName } from 'uuid';

import { contentOf } from '@/src/domain/sync/content';
import { dayFromText, dayOf, wallTimeFrom } from '@/src/domain/time/wall-clock';
import type { Dosage, Pill, PillChange, PillSchedule, Unstamped } from '@/src/validators/records';

import { awaitingAnswer } from './agenda';
import type { DoseStatus } from './doses';
import { type Aspect, changesOf, type Medicine, medicinesById, stateAt } from './medicine';
import { type LastDose, nextDoses } from './next-dose';
import { duePeriods, isDueAt, lastDueTime, nextDueTime } from './timetable';

const ID_SPACE = '0f8f6a52-6d1c-4c8e-9a43-5b7f1c2d9e60';

/** Only what the person changed, so that an edit undoes nothing that another device did meanwhile. */
export interface PillEdit {
  /** What has no history. */
  settings?: Partial<Pick<Pill, 'followUp' | 'labelRef' | 'isInsulin' | 'silentTimes' | 'isSecondEntry'>>;
  name?: string;
  dosage?: Dosage;
  schedule?: PillSchedule;
  active?: boolean;
  /** A day, or `correction`: what it replaces was never right. Now, unless given. */
  start?: number | 'correction';
  /** The first dose that it reaches, where it is not the likely one. */
  firstDue?: number;
}

export const changeId = (pillId: string, name: string): string => uuidFromName(`${pillId}/${name}`, ID_SPACE);

export function pillOf({ changes: _changes, merged: _merged, ...pill }: Medicine): Pill {
  return pill;
}

/** Adds a change, in place of any of its aspect that would start later. */
export function withChange(medicine: Medicine, from: number, change: PillChange['change']): Medicine {
  const { id: pillId, profileId } = medicine;
  const isReplaced = (each: PillChange): boolean =>
    each.change.of === change.of && (each.from >= from || change.of === 'start');
  const kept = medicine.changes.filter((each) => !isReplaced(each));
  // Named after the change that it follows: two devices that change the same thing write one record, and see a conflict.
  let id = changeId(pillId, kept.findLast((each) => each.change.of === change.of)?.id ?? change.of);
  while (kept.some((each) => each.id === id)) id = changeId(pillId, id);
  const added = { id, profileId, pillId, from: Math.max(0, from), change, updatedAt: 0, deleted: false };
  return { ...medicinesById([pillOf(medicine)], [...kept, added]).get(pillId)!, merged: medicine.merged };
}

const startOfDate = (date: string): number => wallTimeFrom(dayFromText(date), 0) - 1;

/** A new pill is due from now on, or from a first date that has gone by, so that those days can be filled in. */
export function newMedicine(pill: Unstamped<Pill>, wallNow: number): Medicine {
  const { firstDate } = pill;
  const from = firstDate !== null && dayFromText(firstDate) < dayOf(wallNow) ? startOfDate(firstDate) : wallNow;
  return withChange({ ...pill, updatedAt: 0, changes: [], merged: [] }, from, { of: 'start' });
}

export interface EditContext {
  wallNow: number;
  /** The medicine's own, for the days around now, in time order. */
  statuses: readonly DoseStatus[];
}

function lastDoseBy(medicine: Medicine, wallTime: number, statuses: readonly DoseStatus[]): LastDose | undefined {
  const due = lastDueTime(duePeriods(medicine), wallTime);
  const answered = statuses.findLast(({ answer }) => answer !== null);
  if (answered && answered.wallTime >= (due ?? 0))
    return { dueAt: answered.wallTime, takenAt: answered.record?.wallTime ?? answered.wallTime };
  return due === undefined ? undefined : { dueAt: due, takenAt: due };
}

function rescheduled(
  medicine: Medicine,
  schedule: PillSchedule,
  at: number,
  last?: LastDose,
  chosen?: number,
): [Medicine, number[]] {
  // A dose that was taken early stays where it was.
  const after = Math.max(at, last?.dueAt ?? 0);
  const { options, likely } = nextDoses(schedule, duePeriods(medicine), after, last);
  const firstDue = (chosen !== undefined && options.includes(chosen) ? chosen : likely) ?? null;
  const ended = schedule.lastDate === null ? Infinity : wallTimeFrom(dayFromText(schedule.lastDate) + 1, 0) - 1;
  const from = Math.min(after, ended, (firstDue ?? Infinity) - 1);
  const all = likely === undefined || options.includes(likely) ? options : [...options, likely];
  return [withChange(medicine, from, { of: 'schedule', ...schedule, firstDue }), all];
}

const without = (medicine: Medicine, of: Aspect): Medicine => {
  const latest = changesOf(medicine, of).at(-1);
  return { ...medicine, changes: medicine.changes.filter((each) => each !== latest) };
};

/** A wrong first date is wrong in every schedule that has kept it. */
function withFirstDate(medicine: Medicine, firstDate: string | null): Medicine {
  const wrong = stateAt(medicine, Infinity).firstDate;
  if (firstDate === wrong) return medicine;
  const changes = medicine.changes.map((each) => {
    const { change } = each;
    if (change.of === 'start' && firstDate !== null)
      return { ...each, from: Math.min(each.from, startOfDate(firstDate)) };
    return change.of === 'schedule' && change.firstDate === wrong
      ? { ...each, change: { ...change, firstDate } }
      : each;
  });
  return { ...medicine, changes, firstDate: medicine.firstDate === wrong ? firstDate : medicine.firstDate };
}

function corrected(stored: Medicine, { name = stored.name, dosage, schedule }: PillEdit): Medicine {
  let medicine = { ...stored, name };
  if (dosage) {
    const from = changesOf(medicine, 'dose').at(-1)?.from;
    medicine = from === undefined ? { ...medicine, ...dosage } : withChange(medicine, from, { of: 'dose', ...dosage });
  }
  if (!schedule) return medicine;
  medicine = withFirstDate(medicine, schedule.firstDate);
  const from = changesOf(medicine, 'schedule').at(-1)?.from;
  if (from === undefined) return { ...medicine, ...schedule };
  const earlier = without(medicine, 'schedule');
  return rescheduled(earlier, schedule, from, lastDoseBy(earlier, from, []))[0];
}

/**
 * An unanswered dose may be still to take, or taken and never recorded, so the person chooses between it and the next.
 * A new amount is likely meant for it only soon after its time, and never when the new schedule does not have it.
 */
function waitingDose(
  medicine: Medicine,
  { schedule, firstDue }: PillEdit,
  { wallNow, statuses }: EditContext,
): { options: number[]; isReached: boolean } | undefined {
  const due = awaitingAnswer(statuses, wallNow).at(-1)?.wallTime;
  if (due === undefined || statuses.some(({ answer, wallTime }) => answer && wallTime > due)) return undefined;
  if (schedule && !isDueAt([{ ...schedule, after: 0, until: Infinity }], due)) return undefined;
  const next = nextDueTime(duePeriods(medicine), wallNow);
  const options = next === Infinity ? [due] : [due, next];
  const isChosen = !schedule && firstDue !== undefined && options.includes(firstDue);
  return { options, isReached: isChosen ? firstDue === due : wallNow - due < (next - due) / 4 };
}

export interface EditResult {
  medicine: Medicine;
  last?: LastDose;
  /** The first dose that the edit reaches. Infinity when none will be due. */
  next: number;
  /** What the person may choose as `firstDue`. */
  options: number[];
}

export function edited(stored: Medicine, edit: PillEdit, { wallNow, statuses }: EditContext): EditResult {
  const { name, dosage, schedule, active, start } = edit;
  const at = typeof start === 'number' ? Math.max(wallNow, wallTimeFrom(start, 0) - 1) : wallNow;
  let medicine: Medicine = { ...stored, ...edit.settings };
  if (changesOf(stored, 'start').length === 0 && stored.times.length > 0)
    medicine = withChange(medicine, Math.min(stored.updatedAt, wallNow), { of: 'start' });
  let options: number[] = [];
  let reaches = at;
  if (start === 'correction') medicine = corrected(medicine, edit);
  else {
    if (schedule)
      [medicine, options] = rescheduled(medicine, schedule, at, lastDoseBy(stored, at, statuses), edit.firstDue);
    if (schedule) reaches = Math.min(at, changesOf(medicine, 'schedule').at(-1)!.from);
    const waiting = at === wallNow ? waitingDose(medicine, edit, { wallNow, statuses }) : undefined;
    const from = Math.min(reaches, waiting?.isReached ? waiting.options[0] - 1 : at);
    if (dosage && !schedule && waiting) options = waiting.options;
    if (dosage) medicine = withChange(medicine, from, { of: 'dose', ...dosage });
    if (dosage && !schedule) reaches = from;
    if (name !== undefined) {
      const { name: formerName } = stateAt(stored, from + 1);
      medicine = { ...withChange(medicine, from, { of: 'name', formerName }), name };
    }
  }
  if (active !== undefined) medicine = withChange(medicine, at, { of: 'pause', active });
  const last = lastDoseBy(medicine, reaches, statuses);
  return { medicine, last, options, next: nextDueTime(duePeriods(medicine), Math.max(reaches, last?.dueAt ?? 0)) };
}

/** The records that take the store from `before` to `after`. */
export function recordsBetween(
  before: Medicine | undefined,
  after: Medicine,
): { pills: Pill[]; pillChanges: PillChange[] } {
  const held = new Map(before?.changes.map((each) => [each.id, each]));
  const contentIn = (each?: PillChange): string => contentOf([each?.from, each?.change]);
  const dropped = [...held.values()].filter(({ id }) => !after.changes.some((each) => each.id === id));
  return {
    pills: before && contentOf(pillOf(before)) === contentOf(pillOf(after)) ? [] : [pillOf(after)],
    pillChanges: [
      ...after.changes.filter((each) => contentIn(each) !== contentIn(held.get(each.id))),
      ...dropped.map((each) => ({ ...each, deleted: true })),
    ],
  };
}
