import { v5 as uuidFromName } from 'uuid';

import { readingId } from '@/src/domain/readings/reading-id';
import { DAY_MS, type DayRange, dayOf, MINUTE_MS } from '@/src/domain/time/wall-clock';
import type { Dose, DueItem, Unstamped } from '@/src/validators/records';

import { labelAt, type Medicine, stateAt } from './medicine';
import { dueItemAt, duePeriods, dueTimes, isDueAt, skipsDays, spanOf } from './timetable';

const ID_SPACE = '7b1d3c0e-52a4-4f6b-8d17-c94e0a6f3b25';
/** A dose is taken within this many days of the time that it answers, which bounds the pages to read. */
export const ANSWER_REACH_DAYS = 7;

export const DOSE_DEFAULTS = {
  dose: '',
  amount: null,
  dueWallTime: null,
  answer: 'taken',
  takenWallTime: null,
  readingId: null,
  period: null,
  source: 'manual',
} as const satisfies Partial<Dose>;

/** Where it stands in the logbook. */
export const doseWallTime = (dose: Pick<Dose, 'takenWallTime' | 'dueWallTime'>): number =>
  dose.takenWallTime ?? dose.dueWallTime ?? 0;

export const doseKey = ({ sourceId, wallTime }: Pick<DueItem, 'sourceId' | 'wallTime'>): string =>
  `${sourceId}@${wallTime / MINUTE_MS}`;

/** The same on every device, so that two devices which record one thing end with one record. */
export const derivedDoseId = (wallTime: number, name: string): string =>
  readingId(dayOf(wallTime), uuidFromName(name, ID_SPACE));

export function doseRecord(due: DueItem, answer: Dose['answer'], answeredAt: number): Unstamped<Dose> {
  const { profileId, sourceId: pillId, name, dose, wallTime: dueWallTime } = due;
  const id = derivedDoseId(dueWallTime, `${profileId}/${pillId}/${dueWallTime}`);
  return { ...DOSE_DEFAULTS, id, profileId, pillId, name, dose, dueWallTime, answer, answeredAt, deleted: false };
}

export function extraDose(id: string, medicine: Medicine, takenWallTime: number, answeredAt: number): Unstamped<Dose> {
  const { name, dose } = labelAt(medicine, takenWallTime);
  const { id: pillId, profileId } = medicine;
  return { ...DOSE_DEFAULTS, id, profileId, pillId, name, dose, takenWallTime, answeredAt, deleted: false };
}

/** A record as screens read it. `pillId` names the pill that has it since any merge. */
export interface LoggedDose extends Dose {
  wallTime: number;
  isInsulin: boolean;
  /** Null for other medicines, and for insulin whose amount is not known. */
  units: number | null;
  /** Other records that answer the same due time. They count as this one. */
  twins?: Dose[];
}
export type TakenDose = LoggedDose;

/** Taken outranks a skip, and what a person entered outranks a tick or an import. */
const outranking = (a: Dose, b: Dose): number =>
  Number(b.answer === 'taken') - Number(a.answer === 'taken') ||
  Number(b.source === 'manual') - Number(a.source === 'manual') ||
  a.answeredAt - b.answeredAt ||
  (a.id < b.id ? -1 : 1);

/** One dose for each due time, in time order. */
export function eachOnce(doses: readonly LoggedDose[]): LoggedDose[] {
  const kept = new Map<string, LoggedDose>();
  for (const dose of [...doses].sort(outranking)) {
    const key = dose.dueWallTime === null ? dose.id : doseKey({ sourceId: dose.pillId, wallTime: dose.dueWallTime });
    const first = kept.get(key);
    if (!first) kept.set(key, dose);
    else {
      const isAlike = first.name === dose.name && first.dose === dose.dose;
      kept.set(key, {
        ...first,
        readingId: first.readingId ?? (isAlike ? dose.readingId : null),
        twins: [...(first.twins ?? []), dose],
      });
    }
  }
  return [...kept.values()].sort((a, b) => a.wallTime - b.wallTime || a.name.localeCompare(b.name));
}

/** A due time and what became of it. */
export interface DoseStatus extends DueItem {
  /** Null is "not recorded". */
  answer: Dose['answer'] | null;
  record?: LoggedDose;
  /** Its medicine has since been paused or deleted. */
  isStopped?: boolean;
}

export const widened = ({ firstDay, lastDay }: DayRange, days: number): DayRange => ({
  firstDay: firstDay - days,
  lastDay: lastDay + days,
});

export const isWithin = ({ firstDay, lastDay }: DayRange, wallTime: number): boolean =>
  dayOf(wallTime) >= firstDay && dayOf(wallTime) <= lastDay;

export const inTimeOrder = (a: DueItem, b: DueItem): number =>
  a.wallTime - b.wallTime || a.profileId.localeCompare(b.profileId) || a.name.localeCompare(b.name);

/** About half the way from one dose to the next. */
function halfGap(medicine: Medicine, wallTime: number): number {
  const schedule = stateAt(medicine, wallTime);
  return ((skipsDays(schedule) ? 7 : 1) * DAY_MS) / 2 / Math.max(1, schedule.times.length);
}

/**
 * The answers by the due time that each counts for. One to a time that has since been moved, by a correction or on a
 * device that had not synced, counts for the time that took its place: anything else would ask for the dose twice.
 */
function answersByTime(medicine: Medicine, answers: readonly LoggedDose[]): Map<number, LoggedDose> {
  if (answers.length === 0) return new Map();
  const periods = duePeriods(medicine);
  // A dose that was taken just before a pause has not been moved.
  const changes = medicine.changes.filter(({ change }) => change.of !== 'pause');
  const unpaused = duePeriods({ ...medicine, changes, active: true, deleted: false });
  const byTime = new Map(answers.map((dose) => [dose.dueWallTime as number, dose]));
  for (const [time, dose] of [...byTime]) {
    if (dose.isOffSchedule || isDueAt(unpaused, time)) continue;
    const reach = halfGap(medicine, time);
    const [nearest] = dueTimes(periods, { after: time - reach, until: time + reach - 1 }).sort(
      (a, b) => Math.abs(a - time) - Math.abs(b - time),
    );
    if (nearest === undefined || byTime.has(nearest)) continue;
    if (dose.answer === 'skipped' && dayOf(nearest) !== dayOf(time)) continue;
    byTime.delete(time);
    byTime.set(nearest, dose);
  }
  return byTime;
}

/** What was due or answered in the range. `doses` reach `ANSWER_REACH_DAYS` beyond it on each side. */
export function doseStatuses(medicine: Medicine, range: DayRange, doses: readonly LoggedDose[]): DoseStatus[] {
  const own = doses.filter(({ pillId, dueWallTime }) => pillId === medicine.id && dueWallTime !== null);
  const answers = answersByTime(medicine, own);
  const answered = [...answers.keys()].filter((time) => isWithin(range, time));
  const isStopped = medicine.deleted || !stateAt(medicine, spanOf(range).until).active;
  return [...new Set([...dueTimes(duePeriods(medicine), spanOf(range)), ...answered])]
    .sort((a, b) => a - b)
    .map((wallTime) => {
      const [due, record] = [dueItemAt(medicine, wallTime), answers.get(wallTime)];
      return record
        ? { ...due, name: record.name, dose: record.dose, answer: record.answer, record }
        : { ...due, answer: null, isStopped };
    });
}

/** The `doseKey` of what must not ring. */
export const answeredKeys = (statuses: readonly DoseStatus[]): Set<string> =>
  new Set(statuses.filter(({ answer }) => answer !== null).map(doseKey));

export interface DoseCounts {
  taken: number;
  skipped: number;
  due: number;
}

/** Those that have been answered, or whose time has come. */
export const dueBy = (statuses: readonly DoseStatus[], wallNow: number): DoseStatus[] =>
  statuses.filter(({ answer, wallTime }) => answer !== null || wallTime <= wallNow);

export function countDoses(statuses: readonly DoseStatus[]): DoseCounts {
  const countOf = (wanted: Dose['answer']): number => statuses.filter(({ answer }) => answer === wanted).length;
  return { taken: countOf('taken'), skipped: countOf('skipped'), due: statuses.length };
}

/** Those that answer no due time, as lines of a checklist. */
export const extrasAmong = (doses: readonly TakenDose[]): DoseStatus[] =>
  doses
    .filter(({ dueWallTime }) => dueWallTime === null)
    .map((record) => {
      const { pillId: sourceId, profileId, name, dose, wallTime, answer } = record;
      return { sourceId, profileId, type: 'medicine', name, dose, wallTime, answer, record };
    });
