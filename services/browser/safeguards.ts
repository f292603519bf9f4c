import { noteSafeguard, type Safeguard } from '@/src/db/browser/safeguards';
import type { Store } from '@/src/db/store';

import { mayEraseStorage } from './state';

/** If it cannot be noted, the only harm is that the offer comes back sooner. */
export function noteIfErasable(store: Store, safeguard: Safeguard): void {
  if (mayEraseStorage.get()) noteSafeguard(store, safeguard).catch(() => undefined);
}
