import * as z from 'zod';

import type { Outline } from '@/src/domain/csv/duplicates';
import { PERIODS } from '@/src/domain/periods';
import { DAY_MS, MINUTE_MS, MINUTES_IN_DAY, wallTimeOf } from '@/src/domain/wall-clock';
import { type Reading, READING_SOURCES, readingSchema } from '@/src/validators/records';

import type { Entry } from './entry';
import { StoreError } from './errors';
import { ERASED } from './storage';

/** One profile's readings for one wall-clock day, oldest first. */
export interface DayPage {
  entries: readonly Entry<Reading>[];
  live: readonly Reading[];
  /** As stored, where rows may be in any order. */
  text: string;
}

// Android cannot read back a value over 2 MB, and a character takes up to three bytes.
const MAX_PAGE_CHARACTERS = 650_000;
const DELETED = 1;
const QUEUED = 2;

const compiledReading = z.compile(readingSchema.omit({ profileId: true }));
/** Leaves out the profile's id, which is the same for a whole page and is in its key. */
export const isValidReading = (reading: unknown): boolean => z.validate(compiledReading, reading);

function byWallTime({ record: a }: Entry<Reading>, { record: b }: Entry<Reading>): number {
  return wallTimeOf(a) - wallTimeOf(b) || (a.id < b.id ? -1 : 1);
}

export function pageOf(entries: Entry<Reading>[], text: string): DayPage {
  const live: Reading[] = [];
  // Most days are in order already, and finding that out is cheaper than a call to sort.
  if (entries.some((entry, at) => at > 0 && byWallTime(entries[at - 1], entry) > 0)) entries.sort(byWallTime);
  for (const { record } of entries) if (!record.deleted) live.push(record);
  return { entries, live, text };
}

type Row = [
  string,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number | null,
  string[],
  string,
  string | null,
];

/** The text of a page that holds these entries, after those in `earlierText`. */
export function encodePage(key: string, entries: readonly Entry<Reading>[], earlierText = ERASED): string {
  if (entries.length === 0) return earlierText;
  const own = JSON.stringify(
    entries.map(({ record, queued }): Row => [
      record.id,
      record.updatedAt,
      (record.deleted ? DELETED : 0) | (queued ? QUEUED : 0),
      record.takenAt,
      record.utcOffsetMinutes,
      PERIODS.indexOf(record.period),
      record.glucoseMgdl,
      READING_SOURCES.indexOf(record.source),
      record.weightKg,
      record.pillIds,
      record.note,
      record.healthSampleId,
    ]),
  );
  const text = earlierText === ERASED ? own : `${earlierText.slice(0, earlierText.lastIndexOf(']'))},${own.slice(1)}`;
  if (text.length > MAX_PAGE_CHARACTERS) throw new StoreError('dayTooLarge', key);
  return text;
}

export function decodePage(text: string, profileId: string): DayPage {
  return pageOf(
    (JSON.parse(text) as Row[]).map((row) => {
      const record: Reading = {
        id: row[0],
        updatedAt: row[1],
        deleted: (row[2] & DELETED) !== 0,
        profileId,
        takenAt: row[3],
        utcOffsetMinutes: row[4],
        period: PERIODS[row[5]],
        glucoseMgdl: row[6],
        source: READING_SOURCES[row[7]],
        weightKg: row[8],
        pillIds: row[9],
        note: row[10],
        healthSampleId: row[11],
      };
      if (!Number.isInteger(row[2]) || !isValidReading(record)) throw new Error('Not a reading');
      return { record, queued: (row[2] & QUEUED) !== 0 };
    }),
    text,
  );
}

/** Checks only what it gives. Whatever then shows or rewrites the day decodes it in full. */
export function decodeOutlines(text: string, day: number): Outline[] {
  const rows = JSON.parse(text) as Row[];
  if (!Array.isArray(rows)) throw new Error('Not a day');
  const midnight = day * DAY_MS;
  const outlines: Outline[] = [];
  let latest = 0;
  let isInOrder = true;
  for (let at = 0; at < rows.length; at += 1) {
    const row = rows[at];
    if (row[2] & DELETED) continue;
    const minute = Math.floor((row[3] - midnight) / MINUTE_MS) + row[4];
    const period = PERIODS[row[5]];
    if (!(period && minute >= 0 && minute < MINUTES_IN_DAY && row[6] > 0 && typeof row[0] === 'string'))
      throw new Error('Not a reading');
    if (minute < latest) isInOrder = false;
    latest = minute;
    outlines.push({ id: row[0], minute, period, glucoseMgdl: row[6], weightKg: row[8], healthSampleId: row[11] });
  }
  return isInOrder ? outlines : outlines.sort((a, b) => a.minute - b.minute);
}
