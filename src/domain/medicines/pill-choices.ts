import { firingInstant } from '@/src/domain/reminders/firing-time';
import { hasEnded } from '@/src/domain/reminders/recurrence';
import { dayOf, type Zone } from '@/src/domain/time/wall-clock';
import type { Pill, TakenPill } from '@/src/validators/records';

import { doseTickedAt, widened } from './doses';
import { type PillById, pillsTakenWith } from './pill-labels';
import { pillTimetable } from './timetable';

export interface PillChoice extends TakenPill {
  /** The dose that a tick would stand for. */
  dueWallTime?: number;
}

export interface OpenReading {
  wallTime: number;
  /** The pills that the reading named when it was opened, and the labels that it carried. */
  pillIds: readonly string[];
  pillLabels?: TakenPill[];
}

/** What a reading can tick: the pills in use, those with the nearest dose first, and any others that it names. */
export function pillChoices(pills: readonly Pill[], draft: OpenReading, pillById: PillById, zone: Zone): PillChoice[] {
  const { wallTime, pillLabels } = draft;
  const day = dayOf(wallTime);
  const inUse = pills.filter((pill) => pill.active && !hasEnded(pill, day));
  const pillIds = [...new Set([...inUse.map(({ id }) => id), ...draft.pillIds])];
  const distance = ({ dueWallTime }: PillChoice): number =>
    dueWallTime === undefined ? Number.MAX_SAFE_INTEGER : Math.abs(dueWallTime - wallTime);
  return pillsTakenWith({ pillIds, pillLabels, takenAt: firingInstant(wallTime, zone) }, pillById)
    .map((choice) => {
      const pill = pills.find(({ id }) => id === choice.pillId);
      const doses = pill ? pillTimetable(pill, widened({ firstDay: day, lastDay: day }), zone) : [];
      return { ...choice, dueWallTime: doseTickedAt(wallTime, doses)?.wallTime };
    })
    .sort((a, b) => distance(a) - distance(b));
}
