import { startLock } from '@/services/lock';
import { openStore } from '@/services/storage/open-store';

// Storage answers while the screens' code is still loading. Each shows its failure through its own status.
openStore().catch(() => undefined);
startLock();
