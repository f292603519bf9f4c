import type { Store } from '@/src/db/store';
import { storeWatchEntry } from '@/src/db/watch/entries';
import { t } from '@/src/i18n';
import { watchEnvelopeSchema, watchPressSchema } from '@/src/validators/watch/watch';

import type { storeWatchPress } from './press';

/** Tells the watch to stop resending. With a refusal, the watch shows its message as not saved. */
export interface Receipt {
  id: string;
  refusal: string | null;
}

/** Null when there is nothing to answer, or storing failed: the watch then sends it again. */
export async function receiveFromWatch(
  store: Store,
  json: unknown,
  storePress: typeof storeWatchPress,
): Promise<Receipt | null> {
  try {
    const message: unknown = JSON.parse(String(json));
    const { id } = watchEnvelopeSchema.parse(message);
    const press = watchPressSchema.safeParse(message).data;
    const outcome = await (press ? storePress(store, press) : storeWatchEntry(store, message));
    return { id, refusal: outcome === 'stored' ? null : t(`device.watch.refused.${outcome}`) };
  } catch {
    return null;
  }
}
