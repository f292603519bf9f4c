import type { ArchivedFile } from './tables';

export const SKIP_REASONS = ['duplicate', 'badDate', 'future', 'outOfRange', 'unreadable'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** Why a row is no reading, and so is neither imported nor skipped. */
export const PASSED_OVER_REASONS = [
  'otherPerson',
  'otherQuantity',
  'controlTest',
  'sensorError',
  'weightOnly',
  'noGlucose',
  'setting',
  'summary',
  'noDateOrGlucose',
  'heading',
] as const;
export type PassedOverReason = (typeof PASSED_OVER_REASONS)[number];

/** What happens to part of a row without costing its reading. */
export const REMARKS = [
  'sensorLimit',
  'dateFromAbove',
  'yearFromRows',
  'usualTime',
  'laterHalfDay',
  'utcTime',
  'unknownTag',
  'unknownMeal',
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

/** Sorts lines, which are numbered on through an archive, into its files. Outside an archive there is one, unnamed. */
export function linesByFile(
  lines: readonly number[],
  archived: readonly ArchivedFile[],
): { name: string; lines: readonly number[] }[] {
  const files = archived.flatMap(({ name, firstLine }) => (firstLine === null ? [] : { name, firstLine }));
  if (files.length === 0) return [{ name: '', lines }];
  return files.flatMap(({ name, firstLine }, nth) => {
    const own = lines.filter((line) => line >= firstLine && line < (files[nth + 1]?.firstLine ?? Infinity));
    return own.length > 0 ? { name, lines: own.map((line) => line - firstLine + 1) } : [];
  });
}
