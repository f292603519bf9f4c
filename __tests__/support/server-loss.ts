import { eq } from 'drizzle-orm';

import type { Db } from '@/server/database';
import { accounts, commits, records } from '@/server/schema';

/** Gives a function that puts the account back as it is now, as restoring the server's database would. */
export async function snapshotAccount(db: Db, accountId: string) {
  const [account] = await db.select().from(accounts).where(eq(accounts.id, accountId));
  const tables = [records, commits];
  const rows = await Promise.all(tables.map((table) => db.select().from(table).where(eq(table.accountId, accountId))));
  return async () => {
    await db.update(accounts).set(account).where(eq(accounts.id, accountId));
    for (const [index, table] of tables.entries()) {
      await db.delete(table).where(eq(table.accountId, accountId));
      if (rows[index].length > 0) await db.insert(table).values(rows[index]);
    }
  };
}
