import { statsOf, type StatsResult } from '@/src/domain/charts/stats';
import type { Logged } from '@/src/domain/logs/timeline';
import type { TakenDose } from '@/src/domain/medicines/doses';
import type { Targets } from '@/src/domain/readings/bands';
import { habitOf, usualMinute } from '@/src/domain/readings/habit';
import type { Period } from '@/src/domain/readings/periods';
import { dayOf, HOUR_MS, wallTimeFrom } from '@/src/domain/time/wall-clock';
import type { Reading } from '@/src/validators/records';

import { type Cell, cellAt, cellOf } from './cells';

export interface SheetCell extends Cell {
  readings: Reading[];
  insulin: TakenDose[];
}

export const isEmpty = ({ readings, insulin }: SheetCell): boolean => readings.length + insulin.length === 0;

export interface Sheet {
  columns: { period: Period; stats: StatsResult }[];
  rows: { day: number; cells: SheetCell[] }[];
}

type OnSheet = Pick<Logged, 'readings' | 'taken'>;

const DOSE_REACH_MS = 2 * HOUR_MS;

/** A dose stands with its reading, or under the period that it names, or in the column whose usual time is near it. */
function placedInsulin({ readings, taken }: OnSheet, periods: readonly Period[]): [Cell, TakenDose][] {
  const insulin = taken.filter(({ isInsulin }) => isInsulin);
  if (insulin.length === 0) return [];
  const byId = new Map(readings.map((reading) => [reading.id, reading]));
  const habit = habitOf(readings);
  const minutes = periods.map((period) => usualMinute(habit, period));

  function nearestCell(wallTime: number): Cell {
    let nearest = { cell: cellAt(wallTime, 'other'), apart: DOSE_REACH_MS + 1 };
    for (const day of [dayOf(wallTime) - 1, dayOf(wallTime)]) {
      periods.forEach((period, at) => {
        const apart = Math.abs(wallTimeFrom(day, minutes[at]) - wallTime);
        if (apart < nearest.apart) nearest = { cell: { day, period }, apart };
      });
    }
    return nearest.cell;
  }

  return insulin.map((dose) => {
    const reading = byId.get(dose.readingId ?? '');
    if (reading) return [cellOf(reading), dose];
    return [
      dose.period && dose.period !== 'other' ? cellAt(dose.wallTime, dose.period) : nearestCell(dose.wallTime),
      dose,
    ];
  });
}

/**
 * A row for each of `days`. Other days that have something get one up to `addedUntil`.
 * What has no column among `periods` goes in a last one, "Other", which is there only then.
 */
export function sheetOf(
  logged: OnSheet,
  days: readonly number[],
  periods: readonly Period[],
  targets: Targets,
  addedUntil = -Infinity,
): Sheet {
  const all = [...periods, 'other' as const];
  const emptyRow = (day: number): SheetCell[] => all.map((period) => ({ day, period, readings: [], insulin: [] }));
  const byDay = new Map(days.map((day) => [day, emptyRow(day)]));
  function find({ day, period }: Cell): SheetCell | undefined {
    if (day <= addedUntil && !byDay.has(day)) byDay.set(day, emptyRow(day));
    // A period without a column is at -1, which is the last.
    return byDay.get(day)?.at(periods.indexOf(period));
  }
  for (const reading of logged.readings) find(cellOf(reading))?.readings.push(reading);
  for (const [cell, dose] of placedInsulin(logged, periods)) find(cell)?.insulin.push(dose);

  const rows = [...byDay].map(([day, cells]) => ({ day, cells })).sort((a, b) => a.day - b.day);
  const hasOthers = rows.some(({ cells }) => !isEmpty(cells[periods.length]));
  if (!hasOthers) for (const { cells } of rows) cells.pop();
  const readingsIn = (column: number): Reading[] => rows.flatMap(({ cells }) => cells[column].readings);
  return {
    columns: (hasOthers ? all : periods).map((period, at) => ({ period, stats: statsOf(readingsIn(at), targets) })),
    rows,
  };
}
