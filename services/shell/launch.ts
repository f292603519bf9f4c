import { startInBrowser } from '@/services/browser/start';
import { emptyOutgoingWhenProfileGoes } from '@/services/files/outgoing-folder';
import { healthWriter } from '@/services/health';
import { phoneCopyOf } from '@/services/phone-copy';
import { openStore, storeStatus } from '@/services/storage/open-store';
import type { Store } from '@/src/db/store';

const FOLLOWERS: ((store: Store) => unknown)[] = [phoneCopyOf, healthWriter, emptyOutgoingWhenProfileGoes];

// Before anything can be written, with or without screens. In a promise, so that a fault in one cannot fail the opening.
storeStatus.subscribe(() => {
  const opening = storeStatus.get();
  if (opening.status === 'open') for (const follow of FOLLOWERS) void Promise.resolve(opening.store).then(follow);
});

startInBrowser();

// Storage answers while the screens' code is still loading. A failure is shown through the store's status.
openStore().catch(() => undefined);
