import { useState } from 'react';

import { type Form, useForm } from '@/hooks/forms/use-form';
import { type Action, useAction } from '@/hooks/storage/use-action';
import { useStore, useStoreValue } from '@/hooks/storage/use-store';
import { useStoreQuery } from '@/hooks/storage/use-store-query';
import { accountFailureText } from '@/services/account/failure-text';
import {
  declineSession,
  deleteAccount,
  type NewSession,
  openSession,
  signOut,
  signOutAndRemove,
  takeUpSession,
} from '@/services/account/session';
import { beginSignIn, finishSignIn, type SignInAnswer } from '@/services/account/sign-in';
import { defaultServer } from '@/services/api/default-server';
import { type Account, accountKey, syncProgressKey } from '@/src/db/account/account';
import { type SignInQuestion, unsentRecords } from '@/src/db/account/ownership';
import { passwordFormSchema, signInFormSchema, type SignInValues } from '@/src/validators/account/account-form';
import { countRecords, RECORD_KINDS } from '@/src/validators/record-sets';

/** The account that this device last used, whether or not it is still signed in. */
export const useAccount = (): Account | null => useStoreValue((store) => store.device.get(accountKey));
export const useIsSignedIn = (): boolean => useAccount()?.session === 'active';

/** A sign-in that the server has accepted, and that waits for an answer about the logbook on this device. */
export interface WaitingSignIn {
  question: SignInQuestion;
  email: string;
  answer(answer: SignInAnswer): void;
  cancel(): void;
}

export function useSignInForm(isNew: boolean): { form: Form<SignInValues>; waiting: WaitingSignIn | null } {
  const store = useStore();
  const account = useAccount();
  const [asked, setAsked] = useState<{ session: NewSession; question: SignInQuestion } | null>(null);
  const finishing = useAction((given: Parameters<typeof finishSignIn>) => finishSignIn(...given), {
    describeFailure: accountFailureText,
  });
  const form = useForm({
    initial: { server: account?.server ?? defaultServer(), email: account?.email ?? '', password: '' },
    schema: signInFormSchema(isNew),
    describeFailure: accountFailureText,
    async save(values) {
      const session = await openSession(values, isNew);
      const question = await beginSignIn(store, session, isNew);
      if (question) setAsked({ session, question });
      else await takeUpSession(store, session);
    },
  });
  if (!asked) return { form, waiting: null };
  const close = (): void => {
    setAsked(null);
    form.set('password', '');
  };
  return {
    form,
    waiting: {
      question: asked.question,
      email: asked.session.email,
      answer(answer) {
        close();
        void finishing.run([store, asked.session, answer]);
      },
      cancel() {
        close();
        declineSession(asked.session);
      },
    },
  };
}

export function useSignOut(): Action<'keep' | 'remove', void> {
  const store = useStore();
  return useAction((logbook) => (logbook === 'keep' ? signOut(store) : signOutAndRemove(store)));
}

/** How many records the account may lack. */
export function useUnsentCount(): number {
  const syncedAt = useStoreValue(({ device }) => device.get(syncProgressKey).lastSyncAt);
  const unsent = useStoreQuery({
    kinds: RECORD_KINDS,
    subject: ['unsent'],
    view: [syncedAt],
    load: async (store) => countRecords(await unsentRecords(store)),
  });
  return unsent.status === 'ready' ? unsent.data : 0;
}

export function useAccountDeletionForm(): Form<{ password: string }> {
  const store = useStore();
  return useForm({
    initial: { password: '' },
    schema: passwordFormSchema,
    describeFailure: accountFailureText,
    save: ({ password }) => deleteAccount(store, password),
  });
}
