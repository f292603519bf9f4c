import type { Signal } from '@/services/signal';
import type { BackupFile } from '@/src/validators/backup/backup';

/** A logbook that another installation left for this one, through the phone's backup or a transfer. */
export interface ArrivedCopy {
  id: string;
  /** Null for a copy that cannot be read. */
  savedAt: number | null;
  names: string[];
  read(): Promise<BackupFile>;
  erase(): void;
}

export type CopyTrouble = 'failed' | 'tooLarge';

/** The copy of the logbook that goes along with the phone's own backup. */
export interface PhoneCopy {
  trouble: Signal<CopyTrouble | null>;
  /** Brings the copy up to date now. Never rejects: a failure shows in `trouble`. */
  flush(): Promise<void>;
  arrived(): Promise<ArrivedCopy[]>;
}
