import { DAY_MS } from '@/src/domain/time/wall-clock';
import type { Session } from '@/src/validators/api';

import type { Db } from '../database';
import { signedOut } from '../errors';
import { digestOf, newToken } from './secrets';

/** A session ends after this long without use. */
const SESSION_MS = 60 * DAY_MS;

/** Who a request is from, and where that account's history stood when it arrived. */
export interface Caller {
  accountId: string;
  email: string;
  tokenHash: string;
  head: number;
  headTag: string;
  quotaBytes: number;
}

export async function startSession(db: Db, accountId: string): Promise<Session> {
  const token = newToken();
  const session = { tokenHash: digestOf(token), accountId, expiresAt: Date.now() + SESSION_MS };
  await db.insertInto('sessions').values(session).execute();
  return { token, accountId };
}

export async function identifyCaller(db: Db, authorization = ''): Promise<Omit<Caller, 'quotaBytes'>> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!token) throw signedOut();
  const tokenHash = digestOf(token);
  const found = await db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
    .select(['accountId', 'email', 'head', 'headTag', 'expiresAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  const now = Date.now();
  if (!found || found.expiresAt <= now) throw signedOut();
  // Extended once a day, so that polling writes nothing. On a full disk the request goes on, and a later one extends it.
  const expiresAt = now + SESSION_MS;
  if (expiresAt - found.expiresAt > DAY_MS) {
    const extend = db.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash);
    await extend.execute().catch(() => undefined);
  }
  return { ...found, tokenHash };
}
