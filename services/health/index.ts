import { AppState, Platform } from 'react-native';

import { currentToast } from '@/services/ui/toasts';
import type { Store } from '@/src/db/store';
import { t } from '@/src/i18n';

import { openHealthStore } from './open';
import { HealthWriter } from './writer';

export const healthPlatform = Platform.OS === 'ios' ? 'ios' : 'android';
export const healthStoreName = t(`device.health.name.${healthPlatform}`);

let writer: HealthWriter | undefined;

/** The first call starts following the store's changes, for as long as the app runs. */
export function healthWriter(store: Store): HealthWriter {
  if (writer) return writer;
  const started = (writer = new HealthWriter(store, openHealthStore));
  store.subscribe(async ({ readings, entries }) => {
    if (!started.notice([...readings, ...entries])) return;
    const outcome = await started.flush();
    // The return to the app tries again, and would find this toast out of date.
    if (outcome === 'done' || (outcome === 'failed' && AppState.currentState === 'background')) return;
    const key = outcome === 'denied' ? 'device.health.denied.write' : 'device.health.writeFailed';
    // An Undo that is on offer matters more, and the health screen says the same.
    if (!currentToast.get()?.action) currentToast.set({ message: t(key, { store: healthStoreName }), isError: true });
  });
  AppState.addEventListener('change', (state) => state === 'active' && void started.flush());
  void started.flush();
  return started;
}
