import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

import { migrate } from './migrate';
import type { Database, Db, Tables } from './tables';

function connect(url: string): Db {
  // Every bigint here is an instant, a position or a size, and fits a number.
  const numbers = new TypeOverrides();
  numbers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({ connectionString: url, connectionTimeoutMillis: 10_000, types: numbers });
  // A dropped connection fails its query and is replaced. Unheard, the event would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}

export async function hasPostgresData(url: string): Promise<boolean> {
  const db = connect(url);
  const tables = await db.introspection.getTables().finally(() => db.destroy());
  return ['accounts', 'records', 'commits'].every((name) => tables.some((table) => table.name === name));
}

export async function openPostgres(url: string): Promise<Database> {
  const db = connect(url);
  await migrate(db, 'postgres');
  return { db, compact: async () => undefined, close: () => db.destroy() };
}
