import { createSignal } from '@/services/signal';

export interface ToastAction {
  label: string;
  run: () => void;
}

export interface Toast {
  message: string;
  isError?: boolean;
  /** Stays until dismissed, as an error does. Any other toast also goes when another profile becomes active. */
  stays?: boolean;
  action?: ToastAction;
  otherActions?: readonly ToastAction[];
}

export const currentToast = createSignal<Toast | null>(null);
