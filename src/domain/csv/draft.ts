import type { Period } from '@/src/domain/readings/periods';

import type { GlucoseColumn } from './layout';
import type { RowDate } from './row-dates';
import type { Tag } from './tags';
import type { UnitEvidence } from './unit-finding';
import type { Clock } from './when';

/** A row's date and time, before the file's date order and year are known. */
export interface Dated {
  line: number;
  date: RowDate;
  clock: Clock | null;
}

/** A reading as its row gives it. */
export interface Draft extends Dated {
  column: GlucoseColumn;
  /** It has no time, in a table where most readings have one. */
  lacksTime: boolean;
  isInGrid: boolean;
  value: number;
  offScale: 'high' | 'low' | null;
  evidence: UnitEvidence;
  tag: Tag;
  weightKg: number | null;
  pills: readonly string[];
  note: string;
  // These four are set once the file's dates and unit are known, which spares a second object for each row.
  minute: number;
  /** Null when the file gives none, and the device's zone applies. */
  utcOffsetMinutes: number | null;
  period: Period;
  glucoseMgdl: number;
}

/** The time is the name of its column, such as "3 AM". */
export const isClockFromName = ({ clock, column }: Draft): boolean => clock === column.clock;

/** A weight on a row that has no glucose. */
export type Weighing = Dated & { weightKg: number };
