import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { DAY_MS } from '@/src/domain/time/wall-clock';

let opened: { client: QueryClient; restored: Promise<void> } | undefined;

/** Opened when a pill is first named, so that launch does not read it. */
export function drugCache(): NonNullable<typeof opened> {
  if (opened) return opened;
  const client = new QueryClient({
    defaultOptions: { queries: { staleTime: DAY_MS, gcTime: Infinity, retry: false } },
  });
  const [, restored] = persistQueryClient({
    queryClient: client,
    persister: createAsyncStoragePersister({ storage: createAsyncStorage('glucose-log-cache') }),
    maxAge: 365 * DAY_MS,
    // Names from an earlier answer are still worth keeping after a refresh has failed offline.
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  });
  return (opened = { client, restored: restored.catch(() => undefined) });
}
