import * as z from 'zod';

import { idSchema } from '@/src/validators/records';

import { deviceKey } from './engine/device-values';
import type { Transaction } from './transaction';

const accountSchema = z.object({
  server: z.string(),
  accountId: idSchema,
  email: z.string(),
  session: z.enum(['active', 'expired', 'ended']),
});
export type Account = z.infer<typeof accountSchema>;

/** The account that this device's records belong to. It outlasts signing out, so that a different one is noticed. */
export const accountKey = deviceKey('account', accountSchema.nullable(), null);

const syncProgressSchema = z.object({
  /** With none, the next sync starts over: it sends every record and fetches every record. */
  lastSyncAt: z.string().nullable(),
  /**
   * Set from starting over until a whole sync has ended. A "merge" brings in a logbook that did not come from the
   * account as it is now, and none of the account's deletions apply to it.
   */
  catchingUp: z.enum(['resend', 'merge']).optional(),
});
export const syncProgressKey = deviceKey('syncMark', syncProgressSchema, { lastSyncAt: null });

/** A merge that has not ended stays one. */
export function startSyncOver(transaction: Transaction, catchingUp: 'resend' | 'merge' = 'resend'): void {
  const isMerging = transaction.deviceValue(syncProgressKey).catchingUp === 'merge';
  transaction.setDeviceValue(syncProgressKey, { lastSyncAt: null, catchingUp: isMerging ? 'merge' : catchingUp });
}
