import type { Store } from '@/src/db/store';

import { CopyKeeper } from './keeper';
import type { PhoneCopy } from './types';

const keepers = new WeakMap<Store, PhoneCopy>();

/** The first call starts keeping the copy. */
export function phoneCopyOf(store: Store): PhoneCopy | null {
  if (!keepers.has(store)) keepers.set(store, new CopyKeeper(store));
  return keepers.get(store) ?? null;
}
