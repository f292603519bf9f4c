import { type Copy, copiesKey, eraseCopy, ownCopies } from '@/src/db/copies';

import { useAccount } from './use-account';
import { useAction } from './use-action';
import { useStore, useStoreValue } from './use-store';

export type { Copy };

/** The replaced logbooks kept on this device for its present owner. */
export function useCopies(): { copies: Copy[]; erase(copy: Copy): void } {
  const store = useStore();
  // What `ownCopies` reads.
  useAccount();
  useStoreValue(({ device }) => device.get(copiesKey));
  const erasing = useAction((copy: Copy) => store.write((transaction) => eraseCopy(transaction, copy)));
  return { copies: ownCopies(store), erase: (copy) => void erasing.run(copy) };
}
