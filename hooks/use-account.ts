import { useState } from 'react';

import { accountFailureText } from '@/services/account/failure-text';
import {
  acceptGrant,
  declineGrant,
  deleteAccount,
  type Grant,
  needsConsent,
  requestGrant,
  signOut,
} from '@/services/account/session';
import { defaultServer } from '@/services/api/default-server';
import { type Account, accountKey } from '@/src/db/account';
import { passwordFormSchema, signInFormSchema, type SignInValues } from '@/src/validators/account-form';

import { type Form, useForm } from './use-form';
import { useStore, useStoreValue } from './use-store';
import { useToast } from './use-toast';

/** The account that this device last used, whether or not it is still signed in. */
export const useAccount = (): Account | null => useStoreValue((store) => store.device.get(accountKey));
export const useIsSignedIn = (): boolean => useAccount()?.session === 'active';

export interface AccountChange {
  previousEmail: string;
  email: string;
  accept(uploadsLogbook: boolean): void;
  cancel(): void;
}

export function useSignInForm(isNew: boolean): { form: Form<SignInValues>; change: AccountChange | null } {
  const store = useStore();
  const account = useAccount();
  const { showFailure } = useToast();
  const [waiting, setWaiting] = useState<Grant | null>(null);
  const form = useForm({
    initial: { server: account?.server ?? defaultServer(), email: account?.email ?? '', password: '' },
    schema: signInFormSchema(isNew),
    describeFailure: accountFailureText,
    async save(values) {
      const grant = await requestGrant(values, isNew);
      if (needsConsent(store, grant)) setWaiting(grant);
      else await acceptGrant(store, grant);
    },
  });
  const close = (): void => {
    setWaiting(null);
    form.set('password', '');
  };
  if (!waiting || !account) return { form, change: null };
  return {
    form,
    change: {
      previousEmail: account.email,
      email: waiting.email,
      accept(uploadsLogbook) {
        close();
        acceptGrant(store, waiting, uploadsLogbook).catch(showFailure);
      },
      cancel() {
        close();
        declineGrant(waiting);
      },
    },
  };
}

export function useSignOut(): () => void {
  const store = useStore();
  const { showFailure } = useToast();
  return () => void signOut(store).catch(showFailure);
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
