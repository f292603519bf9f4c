import { addToGroup } from '@/src/domain/groups';
import { dosesOf, type TimelineRow } from '@/src/domain/logs/timeline';
import { insulinByDay, type InsulinTotal } from '@/src/domain/medicines/amounts';
import type { TakenDose } from '@/src/domain/medicines/doses';
import { dayOf, wallTimeFrom } from '@/src/domain/time/wall-clock';

/** A day's last line in the log: what was taken without a reading, and all of its insulin. */
export interface DoseDay {
  kind: 'doseDay';
  wallTime: number;
  doses: readonly TakenDose[];
  total?: InsulinTotal | null;
}

/** A sensor's day has its insulin in its own row, and the list of medicines counts its tablets taken as planned. */
export function doseDays(timeline: readonly TimelineRow[]): DoseDay[] {
  const sensorDays = new Set(timeline.filter(({ kind }) => kind === 'sensor').map(({ wallTime }) => dayOf(wallTime)));
  const totals = insulinByDay(timeline.flatMap(dosesOf).filter(({ wallTime }) => !sensorDays.has(dayOf(wallTime))));
  const byDay = new Map<number, TakenDose[]>([...totals.keys()].map((day) => [day, []]));
  for (const dose of timeline.filter(({ kind }) => kind === 'dose').flatMap(dosesOf)) {
    const isCounted = dose.isInsulin || (dose.dueWallTime !== null && dose.amount === null);
    if (!isCounted || !sensorDays.has(dayOf(dose.wallTime))) addToGroup(byDay, dayOf(dose.wallTime), dose);
  }
  return [...byDay]
    .map(([day, doses]): DoseDay => ({
      kind: 'doseDay',
      wallTime: wallTimeFrom(day + 1, 0) - 1,
      doses,
      total: totals.get(day),
    }))
    .filter(({ doses, total }) => doses.length > 0 || total);
}
