import { restore } from '@/services/backup/restore';
import { currentBackup } from '@/src/db/backups';
import type { SignInChoice } from '@/src/db/ownership';
import type { Store } from '@/src/db/store';

import { type NewSession, takeUpSession } from './session';

export type SignInAnswer = SignInChoice | 'replaceAccount';

/** Should replacing the account's logbook fail, the two stay merged. */
export async function finishSignIn(store: Store, session: NewSession, answer: SignInAnswer): Promise<void> {
  if (answer !== 'replaceAccount') return takeUpSession(store, session, answer);
  const own = await currentBackup(store);
  await takeUpSession(store, session, 'keep');
  await restore(store, own);
}
