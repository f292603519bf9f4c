import { restore } from '@/services/backup/restore';
import { accountKey } from '@/src/db/account/account';
import { type SignInChoice, signInQuestion, type SignInQuestion, unlinkAccount } from '@/src/db/account/ownership';
import { currentBackup } from '@/src/db/backup/backups';
import type { Store } from '@/src/db/store';

import { type NewSession, takeUpSession } from './session';

export type SignInAnswer = SignInChoice | 'replaceAccount';

/** Gives what must be asked before `finishSignIn`. */
export async function beginSignIn(store: Store, session: NewSession): Promise<SignInQuestion | null> {
  const previous = store.device.get(accountKey);
  const hasSameAddress = previous?.server === session.server && previous.email === session.email;
  // A server has one account for an address, so the previous one was deleted and this device may hold all that is left.
  const isDeleted = hasSameAddress && previous.accountId !== session.accountId;
  if (isDeleted && store.profiles.live.length > 0) await unlinkAccount(store);
  return signInQuestion(store, session.accountId);
}

/** Should replacing the account's logbook fail, the two stay merged. */
export async function finishSignIn(store: Store, session: NewSession, answer: SignInAnswer): Promise<void> {
  if (answer !== 'replaceAccount') return takeUpSession(store, session, answer);
  const own = await currentBackup(store);
  await takeUpSession(store, session, 'keep');
  await restore(store, own);
}
