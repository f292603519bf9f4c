import { closeSync, existsSync, openSync } from 'node:fs';
import { join } from 'node:path';

import { CamelCasePlugin, Kysely } from 'kysely';
import type Libsql from 'libsql';

import { type AfterFirstTables, migrate } from './migrate';
import { withSpareRoom } from './spare-room';
import { LibsqlDialect, LOCK_WAIT_MS } from './sqlite-dialect';
import type { Database, Tables } from './tables';

export const sqliteFileIn = (folder: string): string => join(folder, 'glucose-log.sqlite');

// With these, a commit returns once the disk has it. macOS needs fullfsync for that.
const DURABLE = 'pragma synchronous = full; pragma fullfsync = on';

/** Loaded only when it is used, so that PostgreSQL serves where libsql has no binary, as on Windows on Arm. */
async function loadLibsql(): Promise<typeof Libsql> {
  const loaded = await import('libsql').catch((cause: unknown) => {
    throw new Error(
      `The embedded database could not be loaded on ${process.platform} ${process.arch}. ` +
        'Set DATABASE_URL to use PostgreSQL. On Windows on Arm, an x64 build of Node.js also serves.',
      { cause },
    );
  });
  return loaded.default;
}

/** Even secure_delete leaves copies of rows in pages that were rearranged. Only a rewrite removes them all. */
async function compactFile(file: string): Promise<void> {
  const { default: BackgroundLibsql } = await import('libsql/promise');
  // This connection works on another thread, so the server goes on answering reads.
  const background = new BackgroundLibsql(file, { timeout: LOCK_WAIT_MS });
  await background
    .exec(`${DURABLE}; pragma temp_store = file; vacuum; pragma wal_checkpoint(truncate)`)
    .finally(() => background.close());
}

/** Without a folder, the database is in memory. */
export async function openSqlite(folder?: string, afterFirstTables?: AfterFirstTables): Promise<Database> {
  const Sqlite = await loadLibsql();
  const file = folder === undefined ? undefined : sqliteFileIn(folder);
  // SQLite would let every user of the machine read it. Its other files take this one's mode.
  if (file && !existsSync(file)) closeSync(openSync(file, 'a', 0o600));
  const sqlite = new Sqlite(file ?? ':memory:');
  const dialect = new LibsqlDialect(sqlite);
  const db = new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
  try {
    await dialect.configure(`
      pragma page_size = 16384; pragma journal_mode = wal; ${DURABLE}; pragma journal_size_limit = 20000000;
      pragma foreign_keys = on; pragma secure_delete = fast; pragma cache_size = -16000`);
    await migrate(db, 'sqlite', afterFirstTables);
  } catch (error) {
    sqlite.close();
    throw error;
  }
  return {
    db,
    compact: async () => (file ? compactFile(file) : undefined),
    withSpareRoom: (work) => (folder === undefined ? work() : withSpareRoom(folder, work)),
    close: () => db.destroy(),
  };
}
