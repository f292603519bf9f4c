import { Api } from '@/services/api/client';
import { ApiError, failedWith } from '@/services/api/request';
import { secrets } from '@/services/secrets';
import { type Account, accountKey } from '@/src/db/account/account';
import { linkAccount, removeLogbook, type SignInChoice, unlinkAccount } from '@/src/db/account/ownership';
import type { Store } from '@/src/db/store';
import type { SignInValues } from '@/src/validators/account/account-form';

const TOKEN = 'sessionToken';

/** A session that the server has opened, and that this device has not yet taken up. */
export type NewSession = Omit<Account, 'session'> & { token: string };

export const isSignedIn = (store: Store): boolean => store.device.get(accountKey)?.session === 'active';

export async function openSession({ server, ...credentials }: SignInValues, isNew: boolean): Promise<NewSession> {
  const api = new Api(server);
  return { server, email: credentials.email, ...(await (isNew ? api.signUp(credentials) : api.signIn(credentials))) };
}

/** `choice` answers the `signInQuestion`, where there is one. */
export async function takeUpSession(store: Store, session: NewSession, choice: SignInChoice): Promise<void> {
  const { token, ...account } = session;
  await secrets.set(TOKEN, token);
  await linkAccount(store, { ...account, session: 'active' }, choice);
}

/** Offline, the token is simply forgotten and expires by itself. */
const revoke = (api: Api): void => void api.signOut().catch(() => undefined);
export const declineSession = ({ server, token }: NewSession): void => revoke(new Api(server, token));

async function endSession(store: Store, account: Account, session: 'expired' | 'ended'): Promise<void> {
  // A late refusal of an old session must not end a newer one.
  if (store.device.get(accountKey) !== account) return;
  await store.setDeviceValue(accountKey, { ...account, session });
  await secrets.remove(TOKEN);
}

const apiFor = async (account: Account, signal?: AbortSignal): Promise<Api> =>
  new Api(account.server, await secrets.get(TOKEN), signal);

/** Runs calls as the signed-in user. A refused token ends the session and keeps every record. */
export async function withSession<Result>(
  store: Store,
  work: (api: Api) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const account = store.device.get(accountKey);
  if (account?.session !== 'active') throw new ApiError('signedOut');
  try {
    return await work(await apiFor(account, signal));
  } catch (error) {
    if (failedWith(error, 'signedOut')) await endSession(store, account, 'expired');
    throw error;
  }
}

/** The logbook stays on this device, and stays the account's. */
export async function signOut(store: Store): Promise<void> {
  const account = store.device.get(accountKey);
  if (!account) return;
  const api = await apiFor(account);
  await endSession(store, account, 'ended');
  if (account.session === 'active') revoke(api);
}

export async function signOutAndRemove(store: Store): Promise<void> {
  await signOut(store);
  await store.write((transaction) => removeLogbook(store, transaction));
}

/** The logbook stays on this device. */
export async function deleteAccount(store: Store, password: string): Promise<void> {
  await withSession(store, (api) => api.deleteAccount(password));
  await unlinkAccount(store);
  await secrets.remove(TOKEN);
}
