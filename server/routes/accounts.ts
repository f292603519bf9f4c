import { eq } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { accountDeletionSchema, type Credentials, loginSchema, signUpSchema } from '@/src/validators/api';

import { ATTEMPTS_PER_ADDRESS, ATTEMPTS_PER_EMAIL, countAttempt, forgetAttempts } from '../auth/attempts';
import { hashPassword, isPasswordRight } from '../auth/secrets';
import { startSession } from '../auth/sessions';
import { Refusal } from '../refusal';
import { accounts, sessions } from '../schema';

/** The account's id, or null when the credentials are wrong. */
async function checkCredentials({ db, ip }: FastifyRequest, { email, password }: Credentials): Promise<string | null> {
  await countAttempt(db, ip, ATTEMPTS_PER_ADDRESS);
  await countAttempt(db, email, ATTEMPTS_PER_EMAIL);
  const [account] = await db.select().from(accounts).where(eq(accounts.email, email));
  if (!(await isPasswordRight(password, account?.passwordHash))) return null;
  await forgetAttempts(db, email);
  return account.id;
}

export function signInRoutes(api: FastifyInstance, isSignUpOpen: boolean): void {
  api.post('/auth/signup', async ({ db, ip, body }, reply) => {
    if (!isSignUpOpen) throw new Refusal('signUpClosed', 'This server takes no new accounts');
    const { email, password } = signUpSchema.parse(body);
    await countAttempt(db, ip, ATTEMPTS_PER_ADDRESS);
    const passwordHash = await hashPassword(password);
    const [account] = await db.insert(accounts).values({ email, passwordHash }).onConflictDoNothing().returning();
    if (!account) throw new Refusal('emailTaken', 'This e-mail address already has an account');
    return reply.status(201).send(await startSession(db, account.id));
  });

  api.post('/auth/login', async (request) => {
    const accountId = await checkCredentials(request, loginSchema.parse(request.body));
    if (!accountId) throw new Refusal('wrongCredentials', 'The e-mail address or password is wrong');
    return startSession(request.db, accountId);
  });
}

export function accountRoutes(api: FastifyInstance): void {
  api.post('/auth/logout', async ({ db, caller }, reply) => {
    await db.delete(sessions).where(eq(sessions.tokenHash, caller.tokenHash));
    return reply.status(204).send();
  });

  api.post('/auth/delete', async (request, reply) => {
    const { password } = accountDeletionSchema.parse(request.body);
    const accountId = await checkCredentials(request, { email: request.caller.email, password });
    if (!accountId) throw new Refusal('wrongPassword', 'The password is wrong');
    await request.db.delete(accounts).where(eq(accounts.id, accountId));
    return reply.status(204).send();
  });
}
