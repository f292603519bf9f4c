import { useAccount } from '@/hooks/account/use-account';
import { useAction } from '@/hooks/storage/use-action';
import { useStore, useStoreValue } from '@/hooks/storage/use-store';
import { type Copy, copiesKey, eraseCopy, ownCopies } from '@/src/db/backup/copies';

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
