import { useAccount } from '@/hooks/account/use-account';
import { useAction } from '@/hooks/storage/use-action';
import { useStore, useStoreValue } from '@/hooks/storage/use-store';
import { accountFailureText } from '@/services/account/failure-text';
import { addCopyToLogbook, type Copy, copiesKey, eraseCopy, ownCopies } from '@/src/db/backup/copies';

export type { Copy };

/** The copies kept on this device for its present owner. */
export function useCopies(): { copies: Copy[]; erase(copy: Copy): void; add(copy: Copy): void } {
  const store = useStore();
  // What `ownCopies` reads.
  useAccount();
  useStoreValue(({ device }) => device.get(copiesKey));
  const erasing = useAction((copy: Copy) => store.write((transaction) => eraseCopy(transaction, copy)));
  const adding = useAction((copy: Copy) => addCopyToLogbook(store, copy), { describeFailure: accountFailureText });
  return { copies: ownCopies(store), erase: (copy) => void erasing.run(copy), add: (copy) => void adding.run(copy) };
}
