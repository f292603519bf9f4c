import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';

import { MINUTE_MS } from '@/src/domain/time/wall-clock';

import type { Db } from '../database';
import { HttpError } from '../errors';
import { digestOf } from './secrets';

const WINDOW_MINUTES = 15;
/** For one account from one network. A limit for the account as a whole would let a stranger lock its owner out. */
export const GUESSES_PER_ACCOUNT = 10;
export const ATTEMPTS_PER_NETWORK = 60;
/** All who come through a proxy that the server's owner has not named get the tries of this many networks. */
export const NETWORKS_PER_UNNAMED_PROXY = 10;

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

/**
 * Counts a try against the sender's network. A proxy that nobody has vouched for may pass on whatever address the
 * sender claims, so it has a count too. That comes second: a network that is refused uses up no more of it.
 */
async function countFromSender(request: FastifyRequest, subject: string, limit: number): Promise<void> {
  await countAttempt(request.db, networkOf(request.ip) + subject, limit);
  if (request.server.isProxyNamed || request.ip === request.socket.remoteAddress) return;
  await countAttempt(request.db, `proxy${subject}`, limit * NETWORKS_PER_UNNAMED_PROXY);
}

/** Counts a request that costs a password hash. */
export const countTry = (request: FastifyRequest): Promise<void> => countFromSender(request, '', ATTEMPTS_PER_NETWORK);

/** Counts a guess at one account's password, and gives the function that forgets the network's once one is right. */
export async function countGuess(
  request: FastifyRequest,
  email: string,
  passwordHash = '',
): Promise<(tx: Db) => Promise<unknown>> {
  // With the hash in it, a new password starts a new count.
  const subject = ` ${email} ${passwordHash}`;
  const subjectHash = digestOf(networkOf(request.ip) + subject);
  await countFromSender(request, subject, GUESSES_PER_ACCOUNT);
  return (tx) => tx.deleteFrom('attempts').where('subjectHash', '=', subjectHash).execute();
}
