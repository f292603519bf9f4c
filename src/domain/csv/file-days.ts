import type { LoneWeight } from '@/src/domain/readings/join-weights';
import {
  dayOf,
  isInFuture,
  MINUTE_MS,
  minuteOfDay,
  momentAtWallTime,
  wallTimeFrom,
  type Zone,
} from '@/src/domain/time/wall-clock';

import type { Dated, Draft } from './draft';
import { fileScales } from './file-units';
import { type Pace, ROWS_PER_STEP } from './pace';
import type { RowResults } from './row-results';
import { NO_TAG, periodOf } from './tags';

/** A valid reading from the file, on the day under which it is listed. */
export type FileReading = Readonly<Draft>;

export type FileWeight = LoneWeight & { line: number };

export interface FileDays {
  /** Each day's readings in the order of the file. */
  readingsByDay: Map<number, FileReading[]>;
  /** Weights from rows that have no glucose. */
  weightsByDay: Map<number, FileWeight[]>;
}

export function listOn<Item>(byDay: Map<number, Item[]>, day: number): Item[] {
  let items = byDay.get(day);
  if (!items) byDay.set(day, (items = []));
  return items;
}

/** Once the file's dates and unit are known: lists each reading under its day, or sorts it out as not valid. */
export async function listByDay(
  { drafts, weighings, skipped, remarks }: RowResults,
  periodsByClock: boolean,
  { now, zone, pace }: { now: number; zone: Zone; pace: Pace },
): Promise<FileDays> {
  const readingsByDay = new Map<number, FileReading[]>();
  const weightsByDay = new Map<number, FileWeight[]>();
  const surelyPast = dayOf(now) - 2;
  let listedDay = NaN;
  let listed: FileReading[] = [];

  function localFromUtc({ date, clock }: Dated): { day: number; minute: number; offset: number } {
    const instant = wallTimeFrom(date.day, clock?.minute ?? 0);
    const offset = zone(instant);
    const wallTime = instant + offset * MINUTE_MS;
    return { day: dayOf(wallTime), minute: minuteOfDay(wallTime), offset };
  }

  function isFuture(day: number, minute: number, offset: number | null): boolean {
    const wallTime = wallTimeFrom(day, minute);
    return isInFuture(offset === null ? momentAtWallTime(wallTime, zone).takenAt : wallTime - offset * MINUTE_MS, now);
  }

  function list(draft: Draft): void {
    const { line, clock, tag, value } = draft;
    const scale = fileScales[draft.evidence.unit];
    let { day } = draft.date;
    if (!(day > 0) || draft.lacksTime) return void skipped.badDate.push(line);
    let minute = clock ? clock.minute : tag.usualMinute;
    let offset = clock ? clock.offset : null;
    if (offset === 'utc') ({ day, minute, offset } = localFromUtc(draft));
    if (day > surelyPast && isFuture(day, minute, offset)) return void skipped.future.push(line);
    if (value < scale.min || value > scale.max) return void skipped.outOfRange.push(line);
    if (!clock) remarks.usualTime.push(line);
    else if (clock.offset === 'utc') remarks.utcTime.push(line);
    draft.minute = minute;
    draft.utcOffsetMinutes = offset;
    draft.period = periodOf(tag, minute, periodsByClock);
    draft.glucoseMgdl = scale.toStored(value);
    if (day !== listedDay) listed = listOn(readingsByDay, (listedDay = day));
    listed.push(draft);
  }

  for (let start = 0; start < drafts.length; start += ROWS_PER_STEP) {
    drafts.slice(start, start + ROWS_PER_STEP).forEach(list);
    await pace(start / drafts.length);
  }
  for (const weighing of weighings) {
    const { line, date, clock, weightKg } = weighing;
    const written = { day: date.day, minute: clock?.minute ?? NO_TAG.usualMinute };
    const { day, minute } = clock?.offset === 'utc' ? localFromUtc(weighing) : written;
    if (day > 0) listOn(weightsByDay, day).push({ line, wallTime: wallTimeFrom(day, minute), weightKg });
    else remarks.badWeight.push(line);
  }
  return { readingsByDay, weightsByDay };
}
