import type { TakenDose } from '@/src/domain/medicines/doses';
import { placedDoses } from '@/src/domain/medicines/placed-doses';
import { splitSensorDays } from '@/src/domain/readings/sensor';
import { wallTimeOf } from '@/src/domain/time/wall-clock';
import type { LogEntry, Reading } from '@/src/validators/records';

/** One person's live records of some days, each list oldest first. */
export interface Logged {
  readings: readonly Reading[];
  entries: readonly LogEntry[];
  taken: readonly TakenDose[];
}

type RowContent =
  | { kind: 'reading'; reading: Reading; doses?: readonly TakenDose[] }
  /** What was taken at one minute, without a reading. */
  | { kind: 'dose'; doses: readonly TakenDose[] }
  | { kind: 'entry'; entry: LogEntry }
  /** A sensor's day, at the time of its last reading. */
  | { kind: 'sensor'; readings: readonly Reading[] };

/** One line of Logs, of a search or of a report's log. */
export type TimelineRow = RowContent & { key: string; wallTime: number };

/** Oldest first. */
export function timelineOf(
  { readings, entries, taken }: Logged,
  sensors: 'folded' | 'unfolded' = 'folded',
): TimelineRow[] {
  const { singles, sensorDays } =
    sensors === 'folded' ? splitSensorDays(readings) : { singles: readings, sensorDays: [] };
  const { ofReading, byMinute } = placedDoses(taken, singles);
  const rows = singles.map((reading): TimelineRow => ({
    kind: 'reading',
    key: reading.id,
    wallTime: wallTimeOf(reading),
    reading,
    doses: ofReading.get(reading.id),
  }));
  for (const [wallTime, doses] of byMinute) rows.push({ kind: 'dose', key: `dose ${doses[0].id}`, wallTime, doses });
  for (const run of sensorDays) {
    rows.push({ kind: 'sensor', key: run[0].id, wallTime: wallTimeOf(run[run.length - 1]), readings: run });
  }
  for (const entry of entries) rows.push({ kind: 'entry', key: entry.id, wallTime: wallTimeOf(entry), entry });
  return rows.length === singles.length ? rows : rows.sort((a, b) => a.wallTime - b.wallTime);
}

export const readingCountOf = (row: TimelineRow): number =>
  row.kind === 'sensor' ? row.readings.length : Number(row.kind === 'reading');

const NO_DOSES: readonly TakenDose[] = [];
export const dosesOf = (row: TimelineRow): readonly TakenDose[] => ('doses' in row && row.doses) || NO_DOSES;
