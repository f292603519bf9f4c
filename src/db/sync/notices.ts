import * as z from 'zod';

import { deviceKey } from '@/src/db/engine/device-values';
import type { Store } from '@/src/db/store';
import type { Transaction } from '@/src/db/transaction';
import { contentOf } from '@/src/domain/sync/merge';
import { idSchema, readingSchema } from '@/src/validators/records';

const count = z.int().min(1);
const noticeSchema = z.discriminatedUnion('about', [
  z.object({ about: z.literal('damage') }),
  z.object({ about: z.literal('profileBack'), profileId: idSchema }),
  z.object({ about: z.literal('keptFromDeletion'), count }),
  z.object({ about: z.literal('mergedBack'), count }),
  z.object({ about: z.literal('unsentBack'), count }),
  /** `reading` is this device's version, which lost. */
  z.object({ about: z.literal('editReplaced'), reading: readingSchema }),
]);

/** Something that happened to the logbook without the user asking. It stays on Logs until dismissed. */
export type Notice = z.infer<typeof noticeSchema>;
export const noticesKey = deviceKey('notices', z.array(noticeSchema), []);

const isSame = (a: Notice, b: Notice): boolean => contentOf({ ...a, count: 0 }) === contentOf({ ...b, count: 0 });

/** A notice that is already showing is not repeated: its count grows. */
export function addNotice(transaction: Transaction, notice: Notice): void {
  const showing = transaction.deviceValue(noticesKey);
  const twin = showing.find((each) => isSame(each, notice));
  const added = twin && 'count' in twin && 'count' in notice ? { ...notice, count: twin.count + notice.count } : notice;
  transaction.setDeviceValue(noticesKey, [...showing.filter((each) => each !== twin), added]);
}

export function dismissNotice(store: Store, notice: Notice): Promise<void> {
  return store.write((transaction) => {
    const others = store.device.get(noticesKey).filter((each) => !isSame(each, notice));
    transaction.setDeviceValue(noticesKey, others);
  });
}
