// What the browser has told the app. On a phone, none of it ever changes.
import { createSignal } from '@/services/signal';

/** Set once a newer build has been fetched whole. Calling it reloads the page into that build. */
export const readyUpdate = createSignal<(() => void) | null>(null);

/** Whether the browser has refused to promise that it will keep the logbook. */
export const mayEraseStorage = createSignal(false);

/** Set while the browser is willing to show its own dialog that installs the app. */
export const installPrompt = createSignal<(() => void) | null>(null);

/** Apple's browsers install from the share menu, and the installed app has storage of its own. Only they have this field. */
export function appleInstallState(): 'inBrowser' | 'installed' | null {
  const { standalone } = (globalThis.navigator ?? {}) as { standalone?: boolean };
  if (standalone === undefined) return null;
  return standalone ? 'installed' : 'inBrowser';
}
