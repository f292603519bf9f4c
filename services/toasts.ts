import { createSignal } from './signal';

export interface Toast {
  message: string;
  isError?: boolean;
  /** Stays until dismissed, as an error does. */
  stays?: boolean;
  action?: { label: string; run: () => void };
}

export const currentToast = createSignal<Toast | null>(null);
