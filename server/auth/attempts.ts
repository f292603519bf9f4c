import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';

import { MINUTE_MS } from '@/src/domain/wall-clock';

import type { Db } from '../database';
import { HttpError } from '../errors';
import { digestOf } from './secrets';

const WINDOW_MINUTES = 15;
/** For one account from one network. A limit for the account as a whole would let a stranger lock its owner out. */
export const GUESSES_PER_ACCOUNT = 10;
export const ATTEMPTS_PER_NETWORK = 60;

/** An IPv4 address, or an IPv6 address's /64, all of which one subscriber holds. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

/** Counted in the database, so that the limit holds across instances and restarts. */
export async function countAttempt(db: Db, subject: string, limit: number): Promise<void> {
  const now = Date.now();
  const expiresAt = now + WINDOW_MINUTES * MINUTE_MS;
  const isOver = sql`attempts.expires_at <= ${now}`;
  const { count } = await db
    .insertInto('attempts')
    .values({ subjectHash: digestOf(subject), count: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column('subjectHash').doUpdateSet({
        count: sql`case when ${isOver} then 1 else attempts.count + 1 end`,
        expiresAt: sql`case when ${isOver} then ${expiresAt} else attempts.expires_at end`,
      }),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  if (count > limit) throw new HttpError('tooManyAttempts', `Try again in ${WINDOW_MINUTES} minutes`);
}

export async function forgetAttempts(db: Db, subject: string): Promise<void> {
  await db.deleteFrom('attempts').where('subjectHash', '=', digestOf(subject)).execute();
}
