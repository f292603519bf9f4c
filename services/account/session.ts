import { Api } from '@/services/api/client';
import { ApiError, failedWith } from '@/services/api/request';
import { secrets } from '@/services/secrets';
import { type Account, accountKey, NO_MARK, syncMarkKey } from '@/src/db/account';
import { forgetLogbook } from '@/src/db/backups';
import type { Store } from '@/src/db/store';
import type { SignInValues } from '@/src/validators/account-form';

const TOKEN = 'sessionToken';

/** A session that the server has granted, and that this device has not yet taken up. */
export interface Grant extends Omit<Account, 'session'> {
  token: string;
}

export const isSignedIn = (store: Store): boolean => store.device.get(accountKey)?.session === 'active';

export async function requestGrant({ server, ...credentials }: SignInValues, isNew: boolean): Promise<Grant> {
  const api = new Api(server);
  return { server, email: credentials.email, ...(await (isNew ? api.signUp(credentials) : api.signIn(credentials))) };
}

const belongsElsewhere = (store: Store, { accountId }: Grant): boolean =>
  (store.device.get(accountKey)?.accountId ?? accountId) !== accountId;

/** Whether taking up the grant would upload a logbook that was synced with a different account. */
export const needsConsent = (store: Store, grant: Grant): boolean =>
  belongsElsewhere(store, grant) && store.profiles.live.length > 0;

/** Another account's records are removed from this device unless `uploadsLogbook` is set. */
export async function acceptGrant(store: Store, grant: Grant, uploadsLogbook = false): Promise<void> {
  const { token, ...account } = grant;
  await secrets.set(TOKEN, token);
  await store.write(async (transaction) => {
    if (belongsElsewhere(store, grant)) {
      if (!uploadsLogbook) await forgetLogbook(store, transaction);
      transaction.setDeviceValue(syncMarkKey, NO_MARK);
    }
    transaction.setDeviceValue(accountKey, { ...account, session: 'active' });
  });
}

/** Offline, the token is simply forgotten and expires by itself. */
const revoke = (api: Api): void => void api.signOut().catch(() => undefined);
export const declineGrant = ({ server, token }: Grant): void => revoke(new Api(server, token));

async function endSession(store: Store, account: Account, session: 'expired' | 'ended'): Promise<void> {
  // A late refusal of an old session must not end a newer one.
  if (store.device.get(accountKey) !== account) return;
  await store.setDeviceValue(accountKey, { ...account, session });
  await secrets.remove(TOKEN);
}

const apiFor = async (account: Account): Promise<Api> => new Api(account.server, await secrets.get(TOKEN));

/** Runs calls as the signed-in user. A refused token ends the session and keeps every record. */
export async function withSession<Result>(store: Store, work: (api: Api) => Promise<Result>): Promise<Result> {
  const account = store.device.get(accountKey);
  if (account?.session !== 'active') throw new ApiError('signedOut');
  try {
    return await work(await apiFor(account));
  } catch (error) {
    if (failedWith(error, 'signedOut')) await endSession(store, account, 'expired');
    throw error;
  }
}

export async function signOut(store: Store): Promise<void> {
  const account = store.device.get(accountKey);
  if (!account) return;
  const api = await apiFor(account);
  await endSession(store, account, 'ended');
  revoke(api);
}

/** The logbook stays on this device. */
export async function deleteAccount(store: Store, password: string): Promise<void> {
  await withSession(store, (api) => api.deleteAccount(password));
  await signOut(store);
}
