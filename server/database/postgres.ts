import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

import { migrate } from './migrate';
import type { Database, Tables } from './tables';

export async function openPostgres(url: string): Promise<Database> {
  // Every bigint here is an instant, a position or a size, and fits a number.
  const numbers = new TypeOverrides();
  numbers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({ connectionString: url, connectionTimeoutMillis: 10_000, types: numbers });
  // A dropped connection fails its query and is replaced. Unheard, the event would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
  await migrate(db, 'postgres');
  return { db, compact: async () => undefined, close: () => db.destroy() };
}
