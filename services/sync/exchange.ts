import type { Api } from '@/services/api/client';
import { failedWith } from '@/services/api/request';
import { NO_MARK, syncMarkKey } from '@/src/db/account';
import { acknowledge, newerWins, queueEverything, readOutbox } from '@/src/db/outbox';
import type { Store } from '@/src/db/store';
import { RECORDS_PER_PAGE } from '@/src/validators/api';

type SyncApi = Pick<Api, 'sync'>;

/** Sends one page and takes one in. Says whether more remains. */
async function exchangePage(store: Store, api: SyncApi, pageSize: number): Promise<boolean> {
  const mark = store.device.get(syncMarkKey);
  if (mark.lastSyncAt === null) await store.write((transaction) => queueEverything(store, transaction));
  const sent = await readOutbox(store, pageSize);
  const reply = await api.sync({ lastSyncAt: mark.lastSyncAt, changes: sent.records });
  return store.write(async (transaction) => {
    // A restore, a repair or another account has set a new mark meanwhile, and this reply belongs to the old one.
    if (store.device.get(syncMarkKey) !== mark) return true;
    await acknowledge(transaction, sent.records);
    await transaction.put(reply.changes, newerWins);
    if (reply.lastSyncAt !== mark.lastSyncAt) transaction.setDeviceValue(syncMarkKey, { lastSyncAt: reply.lastSyncAt });
    return reply.hasMore || sent.isFull;
  });
}

/** Exchanges pages until neither side has more. Each page is stored whole, so it can be cut off anywhere. */
export async function exchangeChanges(store: Store, api: SyncApi, pageSize = RECORDS_PER_PAGE): Promise<void> {
  const exchangeAll = async (): Promise<void> => {
    while (await exchangePage(store, api, pageSize));
  };
  await exchangeAll().catch(async (error: unknown) => {
    if (!failedWith(error, 'unknownMark')) throw error;
    // The server has lost something that this device saw, so it gets everything again.
    await store.setDeviceValue(syncMarkKey, NO_MARK);
    await exchangeAll();
  });
}
