import { withSession } from '@/services/account/session';
import { failedWith } from '@/services/api/request';
import { pickFile } from '@/services/files/pick-file';
import { sendFile } from '@/services/files/send-file';
import { deviceZone } from '@/services/time-zone';
import type { Store } from '@/src/db/store';
import { dayOf, dayToText, wallTimeAt } from '@/src/domain/time/wall-clock';
import type { BackupSummary } from '@/src/validators/api';
import {
  BackupError,
  type BackupFailure,
  type BackupFile,
  MAX_BACKUP_BYTES,
  parseBackup,
} from '@/src/validators/backup/backup';
import { countLive } from '@/src/validators/record-sets';

import type { BackupPlace, ReplacingPlace } from './types';

export const summaryOf = (backup: BackupFile): BackupSummary => ({
  exportedAt: backup.exportedAt,
  counts: countLive(backup),
});

export const accountPlace = (store: Store, signal: AbortSignal): ReplacingPlace => ({
  write: (text) => withSession(store, (api) => api.putBackup(text), signal).then(() => 'stored'),
  read: () => withSession(store, (api) => api.getBackup(), signal),
  held: () =>
    withSession(store, (api) => api.backupSummary(), signal).catch((error: unknown) =>
      failedWith(error, 'noBackup') ? null : Promise.reject(error),
    ),
});

/** What could never be restored is no backup, and may be replaced unasked. */
const NOTHING_TO_LOSE: BackupFailure[] = ['notFound', 'notABackup', 'cutOff', 'damaged'];

export const cloudPlace = (cloud: BackupPlace): ReplacingPlace => ({
  ...cloud,
  async held() {
    try {
      return summaryOf(parseBackup((await cloud.read()) ?? ''));
    } catch (error) {
      if (error instanceof BackupError && error.failure === 'cloudUnseen') return 'unseen';
      if (error instanceof BackupError && NOTHING_TO_LOSE.includes(error.failure)) return null;
      throw error;
    }
  },
});

export const filePlace: ReplacingPlace = {
  held: async () => null,
  async write(text) {
    const content = new TextEncoder().encode(text);
    // A file that restore would refuse is no backup.
    if (content.length > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
    const today = dayToText(dayOf(wallTimeAt(Date.now(), deviceZone)));
    return sendFile({ name: `glucose-log-backup-${today}.json`, mimeType: 'application/json', content });
  },
  async read() {
    const file = await pickFile(MAX_BACKUP_BYTES);
    if (!file) return null;
    if (file.size > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
    return new TextDecoder().decode(await file.bytes());
  },
};
