import { statsOf, type StatsResult } from '@/src/domain/charts/stats';
import type { Logged } from '@/src/domain/logs/timeline';
import type { Targets } from '@/src/domain/readings/bands';
import type { Period } from '@/src/domain/readings/periods';
import type { Reading } from '@/src/validators/records';

import { type Cell, cellOf } from './cells';

export interface SheetCell extends Cell {
  readings: Reading[];
}

export interface Sheet {
  columns: { period: Period; stats: StatsResult }[];
  rows: { day: number; cells: SheetCell[] }[];
}

/** A row for each of `days`. What has no column among `periods` goes in a last one, "Other", which is there only then. */
export function sheetOf(logged: Logged, days: readonly number[], periods: readonly Period[], targets: Targets): Sheet {
  const all = [...periods, 'other' as const];
  const byDay = new Map(days.map((day) => [day, all.map((period): SheetCell => ({ day, period, readings: [] }))]));
  const find = ({ day, period }: Cell): SheetCell | undefined => byDay.get(day)?.at(periods.indexOf(period));
  for (const reading of logged.readings) find(cellOf(reading))?.readings.push(reading);

  const rows = [...byDay].map(([day, cells]) => ({ day, cells }));
  const hasOthers = rows.some(({ cells }) => cells[periods.length].readings.length > 0);
  if (!hasOthers) for (const { cells } of rows) cells.pop();
  const readingsIn = (column: number): Reading[] => rows.flatMap(({ cells }) => cells[column].readings);
  return {
    columns: (hasOthers ? all : periods).map((period, at) => ({ period, stats: statsOf(readingsIn(at), targets) })),
    rows,
  };
}
