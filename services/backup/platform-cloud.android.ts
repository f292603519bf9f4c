import { File } from 'expo-file-system';

import { replaceFile } from '@/services/files/write-file';
import { ANDROID_QUOTA_BYTES, backedUpFolder } from '@/services/phone-copy/folder';
import { BackupError } from '@/src/validators/backup/backup';

import type { PlatformCloud } from './types';

// Android uploads the folder on its own schedule.
const snapshot = (): File => new File(backedUpFolder(), 'glucose-log-backup.json');
const roomLeft = (): number =>
  ANDROID_QUOTA_BYTES - (backedUpFolder().size ?? 0) + (snapshot().exists ? snapshot().size : 0);

export const platformCloud: PlatformCloud | null = {
  name: 'android',
  async write(text) {
    backedUpFolder().create({ idempotent: true });
    const content = new TextEncoder().encode(text);
    if (content.length > roomLeft()) throw new BackupError('overQuota');
    await replaceFile(snapshot(), content);
    return 'stored';
  },
  async read() {
    if (!snapshot().exists) throw new BackupError('notFound');
    return snapshot().text();
  },
};
