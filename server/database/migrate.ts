import { type Migration, Migrator } from 'kysely';

import { createFirstTables } from './migrations/1-first-tables';
import { addFilesAndQuota } from './migrations/2-files-and-quota';
import { blankDeletions } from './migrations/3-blank-deletions';
import { addMoreMedicines } from './migrations/4-more-medicines';
import { addMedicineRecords } from './migrations/5-medicine-records';
import type { Engine, MigratingDb } from './migrations/support';
import type { Db } from './tables';

/** Fills a new database while it has the tables of release 0.2.0, so that the later migrations apply to those rows. */
export type AfterFirstTables = (db: MigratingDb) => Promise<void>;

/** Runs what is due in one transaction. Processes that start together take turns. */
export async function migrate(db: Db, engine: Engine, afterFirstTables?: AfterFirstTables): Promise<void> {
  const migrations: Record<string, Migration> = {
    '0001': { up: (tx) => createFirstTables(tx, engine).then(() => afterFirstTables?.(tx)) },
    '0002': { up: (tx) => addFilesAndQuota(tx, engine) },
    '0003': { up: blankDeletions },
    '0004': { up: addMoreMedicines },
    '0005': { up: addMedicineRecords },
  };
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db: db.withoutPlugins(), provider }).migrateToLatest();
  if (error) throw error;
}
