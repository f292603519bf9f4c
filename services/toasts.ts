import { createSignal } from './signal';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; run: () => void };
}

export const currentToast = createSignal<Toast | null>(null);
