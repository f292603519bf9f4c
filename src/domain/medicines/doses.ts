import { v5 as uuidFromName } from 'uuid';

import { addToGroup } from '@/src/domain/groups';
import { readingId } from '@/src/domain/readings/reading-id';
import { type DayRange, dayOf, HOUR_MS, MINUTE_MS, wallTimeOf, type Zone } from '@/src/domain/time/wall-clock';
import type { Dose, DueItem, Pill, Reading, Unstamped } from '@/src/validators/records';

import { correctedLabel, type PillById, pillsTakenWith } from './pill-labels';
import { pillTimetable } from './timetable';

const ID_SPACE = '7b1d3c0e-52a4-4f6b-8d17-c94e0a6f3b25';
const TICK_REACH_MS = 2 * HOUR_MS;

type DoseName = Pick<DueItem, 'sourceId' | 'wallTime'>;

export const doseKey = ({ sourceId, wallTime }: DoseName): string => `${sourceId}@${wallTime / MINUTE_MS}`;

/** The same on every device, so that two answers to one dose are one record. */
export function doseId(dose: Pick<Dose, 'profileId' | 'sourceId' | 'dueWallTime'>): string {
  const name = `${dose.profileId}/${dose.sourceId}/${dose.dueWallTime}`;
  return readingId(dayOf(dose.dueWallTime), uuidFromName(name, ID_SPACE));
}

export function doseRecord(due: DueItem, answer: Dose['answer'], answeredAt: number): Unstamped<Dose> {
  const { profileId, sourceId, name, dose, wallTime: dueWallTime } = due;
  const id = doseId({ profileId, sourceId, dueWallTime });
  return { id, profileId, sourceId, name, dose, dueWallTime, answer, answeredAt, deleted: false };
}

export interface DoseStatus extends DueItem {
  /** Null is "not recorded". */
  answer: Dose['answer'] | null;
  answeredAt?: number;
  /** Set when the answer is a tick on this reading, and no record of its own. */
  readingId?: string;
  /** See `DayDose`. */
  otherTimes?: number[];
  /** Its medicine has since been paused or deleted. */
  isStopped?: boolean;
}

/** `readings` and `doses` are live, and reach a day beyond the range on each side. */
export interface DoseSources {
  /** Deleted ones too, and medicine reminders read as pills. */
  pills: readonly Pill[];
  doses: readonly Dose[];
  readings: readonly Reading[];
  pillById: PillById;
  zone: Zone;
}

export const widened = ({ firstDay, lastDay }: DayRange): DayRange => ({
  firstDay: firstDay - 1,
  lastDay: lastDay + 1,
});

/**
 * Which of one pill's doses a tick at `wallTime` stands for: the nearest that is within two hours, or earlier that
 * day. It never reaches further ahead, where it would silence a dose that has not been taken.
 */
export function doseTickedAt<Due extends DoseName>(wallTime: number, doses: readonly Due[]): Due | undefined {
  const distance = (due: Due): number => Math.abs(due.wallTime - wallTime);
  const isEarlierThatDay = (due: Due): boolean => due.wallTime < wallTime && dayOf(due.wallTime) === dayOf(wallTime);
  return doses
    .filter((due) => distance(due) <= TICK_REACH_MS || isEarlierThatDay(due))
    .sort((a, b) => distance(a) - distance(b) || a.wallTime - b.wallTime)[0];
}

function countTicks(statuses: Iterable<DoseStatus>, { readings, pillById }: DoseSources): void {
  const bySourceAndDay = new Map<string, DoseStatus[]>();
  for (const status of statuses) addToGroup(bySourceAndDay, `${status.sourceId}/${dayOf(status.wallTime)}`, status);
  const ticked = readings.filter(({ pillIds }) => pillIds.length > 0).sort((a, b) => a.takenAt - b.takenAt);
  for (const reading of ticked) {
    const wallTime = wallTimeOf(reading);
    for (const { pillId, name, dose } of pillsTakenWith(reading, pillById)) {
      const near = [-1, 0, 1].flatMap((days) => bySourceAndDay.get(`${pillId}/${dayOf(wallTime) + days}`) ?? []);
      const status = doseTickedAt(wallTime, near);
      const wasSkippedSince = status?.answer === 'skipped' && (status.answeredAt ?? 0) > reading.takenAt;
      if (!status || status.answer === 'taken' || wasSkippedSince) continue;
      Object.assign(status, { name, dose, answer: 'taken', answeredAt: reading.takenAt, readingId: reading.id });
    }
  }
}

export const inTimeOrder = (a: DueItem, b: DueItem): number =>
  a.wallTime - b.wallTime || a.profileId.localeCompare(b.profileId) || a.name.localeCompare(b.name);

/** Every dose that was due or answered in the range, in time order. An answer outlasts its schedule and its pill. */
export function doseStatuses(range: DayRange, sources: DoseSources): DoseStatus[] {
  const { pills, doses, pillById, zone } = sources;
  const statuses = new Map<string, DoseStatus>();
  for (const dose of doses) {
    const { sourceId, profileId, dueWallTime: wallTime, answer, answeredAt } = dose;
    const label = correctedLabel(dose, answeredAt, pillById(sourceId));
    const status: DoseStatus = { sourceId, profileId, type: 'medicine', wallTime, answer, answeredAt, ...label };
    statuses.set(doseKey(status), status);
  }
  for (const pill of pills) {
    for (const due of pillTimetable(pill, widened(range), zone)) {
      const times = [due.wallTime, ...due.otherTimes];
      const answered = times.map((wallTime) => statuses.get(doseKey({ ...due, wallTime }))).find(Boolean);
      if (answered) answered.otherTimes = times.filter((time) => time !== answered.wallTime);
      else statuses.set(doseKey(due), { ...due, answer: null, isStopped: pill.deleted || !pill.active });
    }
  }
  countTicks(statuses.values(), sources);

  const inRange = [...statuses.values()].filter(
    ({ wallTime }) => dayOf(wallTime) >= range.firstDay && dayOf(wallTime) <= range.lastDay,
  );
  // A deleted pill with no answers may have been a mistake. One with some must not look as if none was missed.
  const leftOut = new Set(pills.filter(({ deleted }) => deleted).map(({ id }) => id));
  for (const { sourceId, answer } of inRange) if (answer) leftOut.delete(sourceId);
  return inRange.filter(({ sourceId }) => !leftOut.has(sourceId)).sort(inTimeOrder);
}

/** What must not ring: doses that have an answer, and a moved dose at any time but the one that it is due at. */
export const answeredKeys = (statuses: readonly DoseStatus[]): Set<string> =>
  new Set(
    statuses.flatMap(({ sourceId, wallTime, answer, otherTimes = [] }) =>
      (answer ? [wallTime, ...otherTimes] : otherTimes).map((time) => doseKey({ sourceId, wallTime: time })),
    ),
  );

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
