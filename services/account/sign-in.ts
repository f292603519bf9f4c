import { restore } from '@/services/backup/restore';
import { accountKey } from '@/src/db/account/account';
import {
  claimEarlierCopies,
  hasEarlierCopies,
  logbookQuestion,
  type SignInChoice,
  type SignInQuestion,
  unlinkAccount,
} from '@/src/db/account/ownership';
import { currentBackup } from '@/src/db/backup/backups';
import type { Store } from '@/src/db/store';

import { type NewSession, takeUpSession } from './session';

type LogbookAnswer = SignInChoice | 'replaceAccount';
/** `afterClaiming` also says that the earlier account with this address was the user's own. */
export type SignInAnswer = LogbookAnswer | { afterClaiming: LogbookAnswer };

/** Gives what must be asked before `finishSignIn`. */
export async function beginSignIn(store: Store, session: NewSession, isNew: boolean): Promise<SignInQuestion | null> {
  const previous = store.device.get(accountKey);
  const hasSameAddress = previous?.server === session.server && previous.email === session.email;
  // A server has one account for an address, so the previous one was deleted and this device may hold all that is left.
  if (hasSameAddress && previous.accountId !== session.accountId) await unlinkAccount(store);
  const next = await logbookQuestion(store, session.accountId, isNew);
  return hasEarlierCopies(store, session) ? { about: 'earlierAccount', next } : next;
}

/** Should replacing the account's logbook fail, the two stay merged. */
export async function finishSignIn(store: Store, session: NewSession, answer: SignInAnswer): Promise<void> {
  if (typeof answer === 'object') {
    await claimEarlierCopies(store, session);
    return finishSignIn(store, session, answer.afterClaiming);
  }
  if (answer !== 'replaceAccount') return takeUpSession(store, session, answer);
  const own = await currentBackup(store);
  await takeUpSession(store, session, 'keep');
  await restore(store, own);
}
