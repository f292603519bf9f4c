import type { Db } from '@/server/database';

const TABLES = ['records', 'commits'] as const;

/** Gives a function that puts the account back as it is now, as restoring the server's database would. */
export async function snapshotAccount(db: Db, accountId: string) {
  const account = await db.selectFrom('accounts').selectAll().where('id', '=', accountId).executeTakeFirstOrThrow();
  const rows = await Promise.all(
    TABLES.map((table) => db.selectFrom(table).selectAll().where('accountId', '=', accountId).execute()),
  );
  return async () => {
    await db.updateTable('accounts').set(account).where('id', '=', accountId).execute();
    for (const [index, table] of TABLES.entries()) {
      await db.deleteFrom(table).where('accountId', '=', accountId).execute();
      if (rows[index].length > 0) await db.insertInto(table).values(rows[index]).execute();
    }
  };
}
