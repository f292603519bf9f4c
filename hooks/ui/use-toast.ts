import { useEffect } from 'react';

import { useSignal } from '@/hooks/storage/use-signal';
import { useStore } from '@/hooks/storage/use-store';
import { currentToast, type Toast } from '@/services/ui/toasts';
import { activeProfile } from '@/src/db/profiles/profiles';
import { failureText } from '@/src/i18n/phrases';

const toasts = {
  show: (toast: Toast): void => currentToast.set(toast),
  dismiss: (): void => currentToast.set(null),
  /** For the `catch` of an action that has no form to show its failure in. */
  showFailure: (error: unknown): void => currentToast.set({ message: failureText(error), isError: true }),
};

export const useToast = (): typeof toasts => toasts;

/** Over another person's logbook, a toast's words and its Undo would seem to be about them. */
export function useCurrentToast(): Toast | null {
  const store = useStore();
  useEffect(() => {
    let profileId = activeProfile(store)?.id;
    return store.subscribe(() => {
      const before = profileId;
      profileId = activeProfile(store)?.id;
      const toast = currentToast.get();
      if (profileId !== before && !toast?.isError && !toast?.stays) toasts.dismiss();
    });
  }, [store]);
  return useSignal(currentToast);
}
