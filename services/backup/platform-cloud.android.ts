import { File, Paths } from 'expo-file-system';

import { ANDROID_QUOTA_BYTES, backedUpFolder } from '@/services/phone-copy/folder';
import { BackupError } from '@/src/validators/backup';

import type { PlatformCloud } from './types';

// Android uploads the folder on its own schedule.
const snapshot = (): File => new File(backedUpFolder(), 'glucose-log-backup.json');
const roomLeft = (): number =>
  ANDROID_QUOTA_BYTES - (backedUpFolder().size ?? 0) + (snapshot().exists ? snapshot().size : 0);

export const platformCloud: PlatformCloud | null = {
  name: 'android',
  async write(text) {
    backedUpFolder().create({ idempotent: true });
    // Written outside the folder first, so that a full disk cannot spoil the last snapshot.
    const draft = new File(Paths.document, 'backup-draft.json');
    try {
      draft.create({ overwrite: true });
      draft.write(text);
      if (draft.size > roomLeft()) throw new BackupError('overQuota');
    } catch (error) {
      if (draft.exists) draft.delete();
      throw error;
    }
    await draft.move(snapshot(), { overwrite: true });
    return 'stored';
  },
  async read() {
    if (!snapshot().exists) throw new BackupError('notFound');
    return snapshot().text();
  },
};
