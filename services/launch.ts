import { phoneCopyOf } from '@/services/phone-copy';
import { openStore, storeStatus } from '@/services/storage/open-store';

// Before anything can be written, with or without screens. In a promise, so that a fault in it cannot fail the opening.
storeStatus.subscribe(() => {
  const opening = storeStatus.get();
  if (opening.status === 'open') void Promise.resolve(opening.store).then(phoneCopyOf);
});

// Storage answers while the screens' code is still loading. A failure is shown through the store's status.
openStore().catch(() => undefined);
