import type { FastifyInstance, FastifyRequest } from 'fastify';

import {
  accountDeletionSchema,
  type Credentials,
  loginSchema,
  passwordChangeSchema,
  signUpSchema,
} from '@/src/validators/api';

import { closeAccount, createAccount, findAccount, setPassword, withAccountLocked } from '../account/accounts';
import { countGuess, countTry } from '../account/attempts';
import { hashPassword, isPasswordRight } from '../account/secrets';
import { startSession } from '../account/sessions';
import type { Db } from '../database';
import { HttpError } from '../errors';

/** Checks the credentials, and runs `work` with the account locked and its password still the one that was checked. */
async function withPassword<Result>(
  request: FastifyRequest,
  { email, password }: Credentials,
  whenWrong: HttpError,
  work: (tx: Db, accountId: string) => Promise<Result>,
): Promise<Result> {
  const { db } = request;
  await countTry(request);
  const account = await findAccount(db, email);
  const forgetGuesses = await countGuess(request, email, account?.passwordHash);
  if (!(await isPasswordRight(password, account?.passwordHash)) || !account) throw whenWrong;
  return withAccountLocked(db, account.id, async (tx, { passwordHash }) => {
    if (passwordHash !== account.passwordHash) throw whenWrong;
    await forgetGuesses(tx);
    return work(tx, account.id);
  });
}

export function signInRoutes(api: FastifyInstance, isSignUpOpen: boolean): void {
  api.post('/auth/signup', async (request, reply) => {
    const { db, body } = request;
    if (!isSignUpOpen) throw new HttpError('signUpClosed', 'This server takes no new accounts');
    const { email, password } = signUpSchema.parse(body);
    await countTry(request);
    const accountId = await createAccount(db, email, await hashPassword(password));
    if (!accountId) throw new HttpError('emailTaken', 'This e-mail address already has an account');
    return reply.status(201).send(await startSession(db, accountId));
  });

  api.post('/auth/login', async (request) => {
    const whenWrong = new HttpError('wrongCredentials', 'The e-mail address or password is wrong');
    return withPassword(request, loginSchema.parse(request.body), whenWrong, startSession);
  });
}

export function accountRoutes(api: FastifyInstance, eraseClosedAccounts: () => Promise<void>): void {
  const withOwnPassword = (request: FastifyRequest, password: string, work: Parameters<typeof withPassword>[3]) => {
    const whenWrong = new HttpError('wrongPassword', 'The password is wrong');
    return withPassword(request, { email: request.caller.email, password }, whenWrong, work);
  };

  api.post('/auth/logout', async ({ db, withSpareRoom, caller }, reply) => {
    await withSpareRoom(() => db.deleteFrom('sessions').where('tokenHash', '=', caller.tokenHash).execute());
    return reply.status(204).send();
  });

  api.post('/auth/password', async (request, reply) => {
    const { password, newPassword } = passwordChangeSchema.parse(request.body);
    // Hashing is slow, so it is counted as an attempt and done before the account is locked.
    await countTry(request);
    const newHash = await hashPassword(newPassword);
    await withOwnPassword(request, password, (tx, id) => setPassword(tx, id, newHash, request.caller.tokenHash));
    return reply.status(204).send();
  });

  api.post('/auth/delete', async (request, reply) => {
    await withOwnPassword(request, accountDeletionSchema.parse(request.body).password, closeAccount);
    await eraseClosedAccounts();
    return reply.status(204).send();
  });
}
