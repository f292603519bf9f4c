/// <reference lib="webworker" />
// The service worker. The build bundles it by itself, and fills in the two constants.
import { type PrecacheEntry, Serwist } from 'serwist';

import { passOnPress } from './notification-click';

declare const self: ServiceWorkerGlobalScope;
declare const APP_FILES: PrecacheEntry[];
/** The first segment of each screen's address. */
declare const PAGE_SEGMENTS: string[];

// Only the app's own files and screens are answered here. The API and report links go to the network, and are never kept.
const serwist = new Serwist({
  precacheEntries: APP_FILES,
  precacheOptions: {
    cleanupOutdatedCaches: true,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [new RegExp(`^/(${PAGE_SEGMENTS.join('|')})?([/?]|$)`)],
  },
  clientsClaim: true,
});
serwist.addEventListeners();

self.addEventListener('message', (event) => event.data?.type === 'CLAIM' && event.waitUntil(self.clients.claim()));
self.addEventListener('notificationclick', (event) => event.waitUntil(passOnPress(event, self.clients)));
