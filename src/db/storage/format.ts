import type { Format } from '@/src/db/engine/migrations';
import type { Batch } from '@/src/db/engine/storage';
import { SCHEMA_VERSION } from '@/src/validators/records';

import { hasKeysOfVersion2, toVersion3 } from './version-3';
import { toVersion5 } from './version-5';

export const DATABASE_NAME = 'glucose-log';

export const DEVICE_FORMAT: Format = {
  migrations: [
    // Version 2 only added a catalog of the keys, which version 3 drops.
    async (): Promise<Batch> => ({}),
    toVersion3,
    // Version 4 adds the `schema` key, which earlier releases would not look at.
    async (): Promise<Batch> => ({}),
    toVersion5,
  ],
  // The later steps are safe to repeat.
  versionByKeys: (disk) => (hasKeysOfVersion2(disk) ? 2 : 3),
  schemaVersion: SCHEMA_VERSION,
};
