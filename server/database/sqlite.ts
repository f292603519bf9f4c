import { closeSync, existsSync, openSync } from 'node:fs';
import { join } from 'node:path';

import { CamelCasePlugin, Kysely } from 'kysely';
import Libsql from 'libsql';
import BackgroundLibsql from 'libsql/promise';

import { type AfterFirstTables, migrate } from './migrate';
import { LibsqlDialect, LOCK_WAIT_MS } from './sqlite-dialect';
import type { Database, Tables } from './tables';

export const sqliteFileIn = (folder: string): string => join(folder, 'glucose-log.sqlite');

// With these, a commit returns once the disk has it. macOS needs fullfsync for that.
const DURABLE = 'pragma synchronous = full; pragma fullfsync = on';

/** Even secure_delete leaves copies of rows in pages that were rearranged. Only a rewrite removes them all. */
async function compactFile(file: string): Promise<void> {
  // This connection works on another thread, so the server goes on answering reads.
  const background = new BackgroundLibsql(file, { timeout: LOCK_WAIT_MS });
  await background
    .exec(`${DURABLE}; pragma temp_store = file; vacuum; pragma wal_checkpoint(truncate)`)
    .finally(() => background.close());
}

/** Without a folder, the database is in memory. */
export async function openSqlite(folder?: string, afterFirstTables?: AfterFirstTables): Promise<Database> {
  const file = folder === undefined ? undefined : sqliteFileIn(folder);
  // SQLite would let every user of the machine read it. Its other files take this one's mode.
  if (file && !existsSync(file)) closeSync(openSync(file, 'a', 0o600));
  const sqlite = new Libsql(file ?? ':memory:');
  const dialect = new LibsqlDialect(sqlite);
  await dialect.configure(`
    pragma page_size = 16384; pragma journal_mode = wal; ${DURABLE}; pragma journal_size_limit = 20000000;
    pragma foreign_keys = on; pragma secure_delete = fast; pragma cache_size = -16000`);
  const db = new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
  await migrate(db, 'sqlite', afterFirstTables);
  return { db, compact: async () => (file ? compactFile(file) : undefined), close: () => db.destroy() };
}
