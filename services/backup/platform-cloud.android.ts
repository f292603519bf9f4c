import { Directory, File, Paths } from 'expo-file-system';

import { BackupError } from '@/src/validators/backup';

import type { PlatformCloud } from './types';

// The app's backup rules include this folder and nothing else. Android uploads it on its own schedule.
const folder = (): Directory => new Directory(Paths.document, 'backup');
const snapshot = (): File => new File(folder(), 'glucose-log-backup.json');
// Past its quota, Android silently stops backing the app up.
const QUOTA_BYTES = 25_000_000;

export const platformCloud: PlatformCloud | null = {
  name: 'android',
  async write(text) {
    // Written outside the folder first, so that a full disk cannot spoil the last snapshot.
    const draft = new File(Paths.document, 'backup-draft.json');
    try {
      draft.create({ overwrite: true });
      draft.write(text);
      if (draft.size > QUOTA_BYTES) throw new BackupError('overQuota');
    } catch (error) {
      if (draft.exists) draft.delete();
      throw error;
    }
    folder().create({ idempotent: true });
    await draft.move(snapshot(), { overwrite: true });
    return 'stored';
  },
  async read() {
    if (!snapshot().exists) throw new BackupError('notFound');
    return snapshot().text();
  },
};
