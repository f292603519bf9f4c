import { type Kysely, sql } from 'kysely';

import { ROW_OVERHEAD_BYTES } from '../tables';

export type Engine = 'sqlite' | 'postgres';

/** A migration knows the tables of its own time, by their names in SQL. */
export type MigratingDb = Kysely<Record<string, Record<string, unknown>>>;

export const COLUMN_TYPES = {
  sqlite: { uuid: 'text', bytes: 'blob' },
  postgres: { uuid: 'uuid', bytes: 'bytea' },
} as const;

export async function runEach(db: MigratingDb, statements: readonly string[]): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(db);
}

/** `names` are separated by commas. */
export async function addMedicines(db: MigratingDb, names: string): Promise<void> {
  await db
    .insertInto('drugs')
    .values(names.split(/,\s+/).map((name) => ({ key: name.toLowerCase(), name })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Counts each account's records afresh, for the quota. */
export async function countRecordBytes(db: MigratingDb): Promise<void> {
  await sql`
    update accounts set record_bytes = (
      select coalesce(sum(octet_length(body) + ${sql.lit(ROW_OVERHEAD_BYTES)}), 0) from records where account_id = accounts.id
    )`.execute(db);
}
