import { eq, sql } from 'drizzle-orm';

import { MINUTE_MS } from '@/src/domain/wall-clock';

import type { Db } from '../database';
import { Refusal } from '../refusal';
import { attempts } from '../schema';
import { digestOf } from './secrets';

const WINDOW_MINUTES = 15;
export const ATTEMPTS_PER_EMAIL = 10;
export const ATTEMPTS_PER_ADDRESS = 60;

/** Counted in the database, so that the limit holds across instances and restarts. */
export async function countAttempt(db: Db, subject: string, limit: number): Promise<void> {
  const now = Date.now();
  const expiresAt = now + WINDOW_MINUTES * MINUTE_MS;
  const isOver = sql`${attempts.expiresAt} <= ${now}`;
  const [{ count }] = await db
    .insert(attempts)
    .values({ subjectHash: digestOf(subject), count: 1, expiresAt })
    .onConflictDoUpdate({
      target: attempts.subjectHash,
      set: {
        count: sql`case when ${isOver} then 1 else ${attempts.count} + 1 end`,
        expiresAt: sql`case when ${isOver} then ${expiresAt} else ${attempts.expiresAt} end`,
      },
    })
    .returning({ count: attempts.count });
  if (count > limit) throw new Refusal('tooManyAttempts', `Try again in ${WINDOW_MINUTES} minutes`);
}

export async function forgetAttempts(db: Db, subject: string): Promise<void> {
  await db.delete(attempts).where(eq(attempts.subjectHash, digestOf(subject)));
}
