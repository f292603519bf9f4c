import type { SendOutcome } from '@/services/files/types';
import type { BackupSummary } from '@/src/validators/api';

export interface BackupPlace {
  /** Null when the user cancelled. */
  read(): Promise<string | null>;
  /** "offered" means that the user was shown where to save it, and may have cancelled. */
  write(text: string): Promise<'stored' | SendOutcome>;
}

export interface ReplacingPlace extends BackupPlace {
  /** The backup that a write would replace, if any. "unseen" means that there may be one which does not show yet. */
  held(): Promise<BackupSummary | 'unseen' | null>;
}

export interface PlatformCloud extends BackupPlace {
  name: 'icloud' | 'android';
}
