import { openStore } from '@/services/storage/open-store';

// Storage answers while the screens' code is still loading. A failure is shown through the store's status.
openStore().catch(() => undefined);
