import { CloudStorage, CloudStorageScope } from 'react-native-cloud-storage';

import { BackupError } from '@/src/validators/backup/backup';

import type { PlatformCloud } from './types';

const PATH = '/glucose-log-backup.json';
// The hidden part of the app's container, which the Files app does not show.
const SCOPE = CloudStorageScope.AppData;

async function requireICloud(): Promise<void> {
  if (!(await CloudStorage.isCloudAvailable())) throw new BackupError('cloudOff');
}

export const platformCloud: PlatformCloud | null = {
  name: 'icloud',
  async write(text) {
    await requireICloud();
    await CloudStorage.writeFile(PATH, text, SCOPE);
    return 'stored';
  },
  async read() {
    await requireICloud();
    // This only starts a download, and fails for a file that this phone has not discovered yet, as for none.
    const isKnown = await CloudStorage.triggerSync(PATH, SCOPE).then(
      () => true,
      () => false,
    );
    if (!(await CloudStorage.exists(PATH, SCOPE))) throw new BackupError(isKnown ? 'cloudPending' : 'cloudUnseen');
    return CloudStorage.readFile(PATH, SCOPE);
  },
};
