// What applying a recipe gives: every filled cell is in a found record, or is noted with its place.
import type { A1c } from '@/src/domain/entries/a1c';
import type { Period } from '@/src/domain/readings/periods';
import type { OffScale } from '@/src/domain/readings/units';

import type { FileUnit } from '../recipe';

/** Positions among the recipe's tables, the sheet's rows and the header's columns. `column` is -1 for a whole row. */
export interface Place {
  table: number;
  row: number;
  column: number;
}

export interface Timed extends Place {
  day: number;
  minute: number;
  /** Null when the file gives none, and the device's zone applies. */
  utcOffsetMinutes: number | null;
  period: Period;
  isPeriodStated: boolean;
  hasTime: boolean;
}

interface Stored extends Timed {
  /** Of the record that it becomes or repeats. Empty until that is known. */
  id: string;
}

export interface FoundReading extends Stored {
  kind: 'readings';
  glucoseMgdl: number;
  offScale: OffScale | null;
  unit: FileUnit;
  weightKg: number | null;
  pills: readonly string[];
  note: string;
}

export interface FoundDose extends Stored {
  kind: 'doses';
  name: string;
  amount: number | null;
  /** In words, such as "500 mg". */
  dose: string;
  isInsulin: boolean;
  answer: 'taken' | 'skipped';
  dueWallTime: number | null;
  reading: FoundReading | undefined;
}

export interface FoundEntry extends Stored {
  kind: 'entries';
  weightKg: number | null;
  a1c: A1c | null;
  note: string;
}

export type Found = FoundReading | FoundDose | FoundEntry;

export const SKIP_REASONS = ['unreadable', 'outOfRange', 'badDate', 'future', 'duplicate'] as const;
export const LEFT_OUT_REASONS = [
  'otherPerson',
  'otherKind',
  'controlTest',
  'sensorError',
  'summary',
  'remark',
  'nothing',
] as const;
export const REMARKS = ['oddDate', 'nextDay', 'utcTime', 'usualTime', 'unknownTag', 'longNote', 'manyPills'] as const;
export type Reason = (typeof SKIP_REASONS | typeof LEFT_OUT_REASONS | typeof REMARKS)[number];
export type Notes = Record<Reason, Place[]>;

export const noNotes = (): Notes =>
  Object.fromEntries(
    [...SKIP_REASONS, ...LEFT_OUT_REASONS, ...REMARKS].map((reason) => [reason, [] as Place[]]),
  ) as Notes;

export const countOf = (notes: Notes, reasons: readonly Reason[]): number =>
  reasons.reduce((sum, reason) => sum + notes[reason].length, 0);

export interface Applied {
  /** In the order of the file. */
  found: Found[];
  notes: Notes;
}

export const joinedNotes = (first: string, second: string): string =>
  first.includes(second) ? first : first ? `${first}; ${second}` : second;
