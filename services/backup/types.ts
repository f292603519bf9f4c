import type { BackupSummary } from '@/src/validators/api';

export interface BackupPlace {
  /** Null when the user cancelled. */
  read(): Promise<string | null>;
  /** "offered" means that the user was shown where to save it, and may have cancelled. */
  write(text: string): Promise<'stored' | 'offered' | 'downloaded'>;
}

export interface ReplacingPlace extends BackupPlace {
  /** The backup that a write would replace, if any. */
  held(): Promise<BackupSummary | null>;
}

export interface PlatformCloud extends BackupPlace {
  name: 'icloud' | 'android';
}
