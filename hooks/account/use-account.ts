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
} from '@/services/account/session';
import { beginSignIn, finishSignIn, type SignInAnswer } from '@/services/account/sign-in';
import { defaultServer } from '@/services/api/default-server';
import { type Account, accountKey, syncProgressKey } from '@/src/db/account/account';
import { type SignInQuestion, countUnsent } from '@/src/db/account/ownership';
import { mayHaveQueued } from '@/src/db/sync/outbox';
import { passwordFormSchema, signInFormSchema, type SignInValues } from '@/src/validators/account/account-form';
import { RECORD_KINDS } from '@/src/validators/record-sets';

/** The account that this device last used, whether or not it is still signed in. */
export const useAccount = (): Account | null => useStoreValue((store) => store.device.get(accountKey));
export const useIsSignedIn = (): boolean => useAccount()?.session === 'active';

/** A sign-in that the server has accepted, and that waits for an answer about the logbook on this device. */
export interface WaitingSignIn {
  question: SignInQuestion;
  email: string;
  isNew: boolean;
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
      const question = await beginSignIn(store, session);
      if (question) setAsked({ session, question });
      else await finishSignIn(store, session, 'keep');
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
      isNew,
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

/** How many changes only this device has. Undefined until that is known. */
export function useUnsentCount(): number | undefined {
  const syncedAt = useStoreValue(({ device }) => device.get(syncProgressKey).lastSyncAt);
  const hasQueued = useStoreValue(mayHaveQueued);
  const unsent = useStoreQuery({
    kinds: RECORD_KINDS,
    subject: ['unsent'],
    view: [syncedAt, hasQueued],
    load: countUnsent,
  });
  return unsent.status === 'ready' ? unsent.data : undefined;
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
