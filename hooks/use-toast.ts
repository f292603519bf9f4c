import { currentToast, type Toast } from '@/services/toasts';
import { failureText } from '@/src/i18n/phrases';

import { useSignal } from './use-signal';

const toasts = {
  show: (toast: Toast): void => currentToast.set(toast),
  dismiss: (): void => currentToast.set(null),
  /** For the `catch` of an action that has no form to show its failure in. */
  showFailure: (error: unknown): void => currentToast.set({ message: failureText(error), isError: true }),
};

export const useToast = (): typeof toasts => toasts;
export const useCurrentToast = (): Toast | null => useSignal(currentToast);
