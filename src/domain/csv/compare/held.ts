// The kinds of record that a file can hold.
import { doseWallTime } from '@/src/domain/medicines/doses';
import { wallTimeOf } from '@/src/domain/time/wall-clock';
import type { Dose, LogEntry, Reading } from '@/src/validators/records';

/** Doses name their readings, and entries take the rest of long notes, so readings come first. */
export const IMPORTED_KINDS = ['readings', 'doses', 'entries'] as const;
export type Held = Reading | Dose | LogEntry;

export const wallTimeOfHeld = (record: Held): number =>
  'takenAt' in record ? wallTimeOf(record) : doseWallTime(record);
