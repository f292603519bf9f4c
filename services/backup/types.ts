/** Somewhere a backup can be read from. */
export interface BackupSource {
  /** Null when the user cancelled. */
  read(): Promise<string | null>;
}

export interface BackupPlace extends BackupSource {
  /** "offered" means that the user was shown where to save it, and may have cancelled. */
  write(text: string): Promise<'stored' | 'offered' | 'downloaded'>;
}

export interface PlatformCloud extends BackupPlace {
  name: 'icloud' | 'android';
}
