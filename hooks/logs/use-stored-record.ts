import { useState } from 'react';

import { type Loaded, useStoreQuery } from '@/hooks/storage/use-store-query';
import type { RecordOf } from '@/src/validators/records';

/** Undefined if there is no such record. Once found it stays, so that a deletion elsewhere cannot take a draft away. */
export function useStoredRecord<Kind extends 'readings' | 'entries'>(
  kind: Kind,
  profileId: string,
  id: string,
): Loaded<RecordOf<Kind> | undefined> {
  const query = useStoreQuery({
    kinds: [kind],
    subject: [kind, profileId, id],
    load: async (store) => (await store[kind].find(profileId, [id])).get(id) as RecordOf<Kind> | undefined,
  });
  const [lastLive, setLastLive] = useState<RecordOf<Kind>>();
  const live = query.status === 'ready' && query.data?.deleted === false ? query.data : lastLive;
  if (live !== lastLive) setLastLive(live);
  return live || query.status === 'ready' ? { status: 'ready', data: live } : query;
}
