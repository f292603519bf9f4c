import { randomUUID } from 'node:crypto';

import type { Db } from '../database';
import { signedOut } from '../errors';

export interface LockedAccount {
  id: string;
  passwordHash: string;
  head: number;
  headTag: string;
  recordBytes: number;
}

/** Runs a transaction in which no other request writes to the account. */
export function withAccountLocked<Result>(
  db: Db,
  accountId: string,
  work: (tx: Db, account: LockedAccount) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (tx) => {
    // An update that changes nothing is the row lock that both databases understand.
    const account = await tx
      .updateTable('accounts')
      .set({ closedAt: null })
      .where('id', '=', accountId)
      .where('closedAt', 'is', null)
      .returning(['id', 'passwordHash', 'head', 'headTag', 'recordBytes'])
      .executeTakeFirst();
    if (!account) throw signedOut();
    return work(tx, account);
  });
}

/** The new account's id, or undefined when the address has one already. */
export async function createAccount(db: Db, email: string, passwordHash: string): Promise<string | undefined> {
  const account = await db
    .insertInto('accounts')
    .values({ id: randomUUID(), email, passwordHash })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return account?.id;
}

export function findAccount(db: Db, email: string): Promise<{ id: string; passwordHash: string } | undefined> {
  return db.selectFrom('accounts').select(['id', 'passwordHash']).where('email', '=', email).executeTakeFirst();
}

/** Ends every session but the one named. Call it with the account locked. */
export async function setPassword(tx: Db, accountId: string, passwordHash: string, keptTokenHash = ''): Promise<void> {
  await tx.updateTable('accounts').set({ passwordHash }).where('id', '=', accountId).execute();
  await tx.deleteFrom('sessions').where('accountId', '=', accountId).where('tokenHash', '!=', keptTokenHash).execute();
}

/** Puts everything of the account out of reach, and frees its address. `tidy` then erases it. Call it locked. */
export async function closeAccount(tx: Db, accountId: string): Promise<void> {
  await setPassword(tx, accountId, '');
  await tx
    .updateTable('accounts')
    .set({ email: accountId, closedAt: Date.now() })
    .where('id', '=', accountId)
    .execute();
  await tx.updateTable('files').set({ expiresAt: 0 }).where('accountId', '=', accountId).execute();
}
