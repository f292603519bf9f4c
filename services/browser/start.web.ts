import { storeStatus } from '@/services/storage/open-store';
import { syncStatus } from '@/services/sync/runner';

import { noteIfErasable } from './safeguards';
import { installPrompt, mayEraseStorage } from './state';
import { keepAppOffline } from './updates';

const ANSWER_WAIT_MS = 1000;

async function askToKeepStorage(): Promise<void> {
  const { storage } = navigator as Partial<Navigator>;
  if (await storage?.persisted?.()) return mayEraseStorage.set(false);
  // Firefox asks the person, who may never answer.
  const unanswered = setTimeout(() => mayEraseStorage.set(true), ANSWER_WAIT_MS);
  const isKept = await storage?.persist?.();
  clearTimeout(unanswered);
  mayEraseStorage.set(!isKept);
}

const askOrAssumeTheWorst = (): void => void askToKeepStorage().catch(() => mayEraseStorage.set(true));

export function startInBrowser(): void {
  storeStatus.subscribe(() => storeStatus.get().status === 'open' && askOrAssumeTheWorst());
  syncStatus.subscribe(() => {
    const opening = storeStatus.get();
    if (opening.status === 'open' && syncStatus.get().state === 'idle') noteIfErasable(opening.store, 'synced');
  });
  // Browsers keep the storage of an installed app.
  addEventListener('appinstalled', askOrAssumeTheWorst);
  addEventListener('beforeinstallprompt', (event) =>
    installPrompt.set(() => {
      // Each event can prompt once.
      installPrompt.set(null);
      void (event as Event & { prompt(): Promise<unknown> }).prompt();
    }),
  );
  // Where a browser has no service workers or refuses one, the app still works online.
  if (!__DEV__) addEventListener('load', () => void keepAppOffline().catch(() => undefined));
}
