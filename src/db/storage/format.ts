import type { Disk } from '@/src/db/engine/disk';
import type { Migration } from '@/src/db/engine/migrations';
import type { Batch } from '@/src/db/engine/storage';

import { hasKeysOfVersion2, toVersion3 } from './version-3';

export const DATABASE_NAME = 'glucose-log';

/** The first entry takes version 1 to 2, the next 2 to 3. Adding one raises the format version. */
export const MIGRATIONS: readonly Migration[] = [
  // Version 2 only added a catalog of the keys, which version 3 drops.
  async (): Promise<Batch> => ({}),
  toVersion3,
];

/** For a store whose version number is damaged. A step that is added above needs its case here. */
export const versionByKeys = (disk: Disk): number => (hasKeysOfVersion2(disk) ? 2 : 3);
