import { withSession } from '@/services/account/session';
import { pickFile } from '@/services/files/pick-file';
import { sendFile } from '@/services/files/send-file';
import { deviceZone } from '@/services/time-zone';
import { REPLACED_FILE } from '@/src/db/backups';
import type { Store } from '@/src/db/store';
import { dayOf, dayToText, wallTimeAt } from '@/src/domain/wall-clock';
import { BackupError, MAX_BACKUP_BYTES } from '@/src/validators/backup';

import type { BackupPlace, BackupSource } from './types';

export const accountPlace = (store: Store): BackupPlace => ({
  write: (text) => withSession(store, (api) => api.putBackup(text)).then(() => 'stored'),
  read: () => withSession(store, (api) => api.getBackup()),
});

export const filePlace: BackupPlace = {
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

export const replacedCopy = (store: Store): BackupSource => ({ read: () => store.readDeviceFile(REPLACED_FILE) });
