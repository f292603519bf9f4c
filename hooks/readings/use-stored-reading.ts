import { useState } from 'react';

import { type Loaded, useStoreQuery } from '@/hooks/storage/use-store-query';
import type { Reading } from '@/src/validators/records';

/** Undefined if there is no such reading. Once found it stays, so that a deletion elsewhere cannot take a draft away. */
export function useStoredReading(profileId: string, id: string): Loaded<Reading | undefined> {
  const query = useStoreQuery({
    kinds: ['readings'],
    subject: ['reading', profileId, id],
    load: async (store) => (await store.readings.find(profileId, [id])).get(id),
  });
  const [lastLive, setLastLive] = useState<Reading>();
  const live = query.status === 'ready' && query.data?.deleted === false ? query.data : lastLive;
  if (live !== lastLive) setLastLive(live);
  return live || query.status === 'ready' ? { status: 'ready', data: live } : query;
}
