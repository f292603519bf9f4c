import { failedWith } from '@/services/api/request';
import { storeStatus } from '@/services/storage/open-store';
import { syncStatus } from '@/services/sync/runner';
import { HOUR_MS } from '@/src/domain/time/wall-clock';

import { readyUpdate } from './state';

export function isTooOldToSync(): boolean {
  const status = syncStatus.get();
  return status.state === 'error' && failedWith(status.error, 'appOutdated');
}

const reload = (): void => location.reload();

function offerWhenWaiting(registration: ServiceWorkerRegistration): void {
  // The old build's files go as the new one takes over, so the page must follow at once.
  function update(): void {
    const { waiting } = registration;
    if (!waiting) return reload();
    waiting.addEventListener('statechange', reload, { once: true });
    waiting.postMessage({ type: 'SKIP_WAITING' });
  }
  function offer(): void {
    if (registration.waiting && registration.active) readyUpdate.set(update);
  }
  const watch = (): void => registration.installing?.addEventListener('statechange', offer);
  registration.addEventListener('updatefound', watch);
  watch();
  offer();
}

function lookForUpdates(registration: ServiceWorkerRegistration): void {
  // Without a network, the next look serves.
  const look = (): void => void registration.update().catch(() => undefined);
  setInterval(look, HOUR_MS);
  document.addEventListener('visibilitychange', () => document.hidden || look());
  syncStatus.subscribe(() => isTooOldToSync() && !readyUpdate.get() && look());
}

/** A page that shows no logbook has nothing to lose, and nowhere to offer an update. */
function updateBlockedPage(): void {
  // The logbook may have failed to open because a newer build has written to it.
  const updateIfFailed = (): void => void (storeStatus.get().status === 'failed' && readyUpdate.get()?.());
  storeStatus.subscribe(updateIfFailed);
  readyUpdate.subscribe(updateIfFailed);
  // A second tab would otherwise take over the logbook with the old build, while the first one reloads.
  navigator.serviceWorker.addEventListener(
    'controllerchange',
    () => storeStatus.get().status === 'otherTab' && reload(),
  );
}

/** Has the service worker keep the app for use offline, and sets `readyUpdate` when it has fetched a newer one. */
export async function keepAppOffline(): Promise<void> {
  const registration = await navigator.serviceWorker.register('/service-worker.js');
  offerWhenWaiting(registration);
  lookForUpdates(registration);
  updateBlockedPage();
  // A page that was loading as the worker started, or was reloaded past it, has none until it asks.
  const { active } = await navigator.serviceWorker.ready;
  if (!navigator.serviceWorker.controller) active?.postMessage({ type: 'CLAIM' });
}
