export const SKIP_REASONS = ['duplicate', 'badDate', 'future', 'outOfRange', 'unreadable'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** What happens to part of a row without costing its reading. */
export const REMARKS = [
  'sensorLimit',
  'usualTime',
  'utcTime',
  'badWeight',
  'weightUnitAssumed',
  'weightAdded',
  'weightLeftOut',
  'noteCut',
  'pillsLeftOut',
] as const;
export type Remark = (typeof REMARKS)[number];

/** What a sensor's Low and High are stored as. */
export const SENSOR_LIMITS_MGDL = { belowSensor: 40, aboveSensor: 400 };

/** The lines of the file that each key applies to, one entry per reading, in no particular order. */
export type Lines<Key extends string> = Record<Key, number[]>;

export const noLines = <Key extends string>(keys: readonly Key[]): Lines<Key> =>
  Object.fromEntries(keys.map((key) => [key, [] as number[]])) as Lines<Key>;

export const countOf = (lines: Lines<string>): number =>
  Object.values(lines).reduce((sum, each) => sum + each.length, 0);

/** The first runs of consecutive lines, and how many lines come after them. */
export function lineRuns(lines: readonly number[], maxRuns: number): { runs: [number, number][]; more: number } {
  const runs: [number, number][] = [];
  let more = 0;
  let previous = -1;
  for (const line of Int32Array.from(lines).sort()) {
    if (line === previous) continue;
    if (more === 0 && line === previous + 1) runs[runs.length - 1][1] = line;
    else if (runs.length < maxRuns) runs.push([line, line]);
    else more += 1;
    previous = line;
  }
  return { runs, more };
}
