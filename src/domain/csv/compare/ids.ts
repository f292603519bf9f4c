// An imported record's id is made from its row and its profile, so that two devices give one row the same id.
// Stored readings depend on this layout and this namespace:  day - minute and period - profile digits - value.
import { v5 as uuidFromName } from 'uuid';

import { type Period } from '@/src/domain/readings/periods';
import { homeDayOf, readingId } from '@/src/domain/readings/reading-id';
import type { ImportedRow } from '@/src/validators/csv/import';

import { digestOf } from '../cells/words';

const NAMESPACE = '6f1c2b0e-7a54-4d38-9c21-5be0d3a47f96';

/** Never reorder these. */
const PERIOD_CODES: readonly Period[] = [
  'before_breakfast',
  'after_breakfast',
  'before_lunch',
  'after_lunch',
  'before_dinner',
  'after_dinner',
  'bedtime',
  'other',
];
const SLOTS_IN_DAY = 1440 * PERIOD_CODES.length;

/** The precision at which an id holds the value. */
export const hundredths = (glucoseMgdl: number): number => Math.round(glucoseMgdl * 100);

const BYTES = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));
const fourDigits = (value: number): string => BYTES[value >> 8] + BYTES[value & 0xff];

export class ImportedIds {
  private readonly profilePart: string;
  private day = NaN;
  private dayPart = '';

  constructor(private readonly profileId: string) {
    this.profilePart = readingId(0, uuidFromName(profileId, NAMESPACE)).slice(13, 32);
  }

  of(day: number, row: ImportedRow): string {
    if (day !== this.day) this.dayPart = readingId((this.day = day), NAMESPACE).slice(0, 9);
    const start =
      this.dayPart + fourDigits(row.minute * PERIOD_CODES.length + Math.max(0, PERIOD_CODES.indexOf(row.period)));
    if (row.glucoseMgdl !== undefined) return start + this.profilePart + fourDigits(hundredths(row.glucoseMgdl));
    const said = [row.name?.toLowerCase(), row.amount, row.dose, row.weightKg, row.a1c?.value, row.note];
    return start + this.profilePart.slice(0, -4) + digestOf(said.join());
  }

  /** For a pill or an import. */
  named(name: string): string {
    return uuidFromName(`${this.profileId}/${name}`, NAMESPACE);
  }

  /** For a row whose id is taken: by the second pass of an hour, or by a record that has been corrected. */
  after(id: string): string {
    return readingId(homeDayOf(id), this.named(id));
  }
}

interface Sourced {
  id: string;
  source: string;
  imported?: ImportedRow;
}

/** The row that a record was imported from. Releases before 0.4 noted it only in a reading's id. */
export function importedRowOf({ id, source, imported }: Sourced): ImportedRow | undefined {
  if (imported || source !== 'csv') return imported;
  const slot = parseInt(id.slice(9, 13), 16) % SLOTS_IN_DAY;
  const minute = Math.floor(slot / PERIOD_CODES.length);
  return { minute, period: PERIOD_CODES[slot % PERIOD_CODES.length], glucoseMgdl: parseInt(id.slice(32), 16) / 100 };
}

/** Equal for records, of any profile, that were imported from the same row. */
export function rowKeyOf(record: Sourced): string | null {
  const row = importedRowOf(record);
  if (!row) return null;
  const value = row.glucoseMgdl
    ? hundredths(row.glucoseMgdl)
    : [row.name, row.amount, row.weightKg, row.a1c?.value, row.note];
  return [homeDayOf(record.id), row.minute, row.period, value].join();
}
