import { eq } from 'drizzle-orm';

import { DAY_MS } from '@/src/domain/wall-clock';
import type { Session } from '@/src/validators/api';

import type { Db } from '../database';
import { Refusal } from '../refusal';
import { accounts, sessions } from '../schema';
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
}

export const signedOut = (): Refusal => new Refusal('signedOut', 'Sign in, and send the token as a bearer header');

export async function startSession(db: Db, accountId: string): Promise<Session> {
  const token = newToken();
  await db.insert(sessions).values({ tokenHash: digestOf(token), accountId, expiresAt: Date.now() + SESSION_MS });
  return { token, accountId };
}

export async function identifyCaller(db: Db, authorization = ''): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!token) throw signedOut();
  const tokenHash = digestOf(token);
  const isThisSession = eq(sessions.tokenHash, tokenHash);
  const { id: accountId, email, head, headTag } = accounts;
  const [found] = await db
    .select({ accountId, email, head, headTag, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(accounts, eq(accountId, sessions.accountId))
    .where(isThisSession);
  const now = Date.now();
  if (!found || found.expiresAt <= now) throw signedOut();
  // Extended once a day, so that polling writes nothing.
  const expiresAt = now + SESSION_MS;
  if (expiresAt - found.expiresAt > DAY_MS) await db.update(sessions).set({ expiresAt }).where(isThisSession);
  return { ...found, tokenHash };
}
