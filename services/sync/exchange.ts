import type { Api } from '@/services/api/client';
import { failedWith } from '@/services/api/request';
import { startSyncOver, syncProgressKey } from '@/src/db/account/account';
import { recheckProfiles } from '@/src/db/profiles/recovery';
import type { Store } from '@/src/db/store';
import { takeIn } from '@/src/db/sync/incoming';
import { mayHaveQueued, type OutboxPage, type OutboxPart, queueEverything, readOutbox } from '@/src/db/sync/outbox';
import { RECORDS_PER_PAGE } from '@/src/validators/api';

type SyncApi = Pick<Api, 'sync'>;

/** Sends one page and takes one in. Says whether more remains. */
async function exchangePage(store: Store, api: SyncApi, readPage: () => Promise<OutboxPage>): Promise<boolean> {
  const progress = store.device.get(syncProgressKey);
  if (progress.lastSyncAt === null) await store.write((transaction) => queueEverything(store, transaction));
  const sent = await readPage();
  const { changes, lastSyncAt, hasMore } = await api.sync({ lastSyncAt: progress.lastSyncAt, changes: sent.records });
  return store.write(async (transaction) => {
    // A restore, a repair or another account has started over meanwhile, and this reply belongs to what came before.
    if (store.device.get(syncProgressKey) !== progress) return true;
    await takeIn(store, transaction, changes);
    await transaction.setQueued(sent.records, false);
    await transaction.tidyOutbox();
    const isCaughtUp = !hasMore && !sent.isFull && sent.isWhole;
    if (lastSyncAt !== progress.lastSyncAt || (isCaughtUp && progress.catchingUp)) {
      transaction.setDeviceValue(syncProgressKey, isCaughtUp ? { lastSyncAt } : { ...progress, lastSyncAt, hasMore });
    }
    return hasMore || sent.isFull;
  });
}

/** Exchanges pages until neither side has more. Each page is stored whole, so it can be cut off anywhere. */
export async function exchangeChanges(store: Store, api: SyncApi, pageSize = RECORDS_PER_PAGE): Promise<void> {
  async function exchangeAll(part: OutboxPart = 'all'): Promise<void> {
    while (await exchangePage(store, api, () => readOutbox(store, pageSize, part)));
    await recheckProfiles(store);
  }

  try {
    await exchangeAll();
  } catch (error) {
    // The server has lost something that this device saw, so it gets everything again.
    if (failedWith(error, 'unknownMark')) await store.write((transaction) => startSyncOver(transaction));
    // A full account still takes deletions, which may make room, and still gives what other devices sent.
    else if (failedWith(error, 'accountFull')) await exchangeAll('deletions');
    else if (failedWith(error, 'tooLarge') && pageSize > 1) return exchangeChanges(store, api, Math.ceil(pageSize / 4));
    else if (failedWith(error, 'diskFull')) await exchangeAll('nothing');
    else throw error;
    await exchangeAll();
  }
  // What was kept from a deletion must reach the account before the sync counts as done.
  if (mayHaveQueued(store)) await exchangeAll();
}
