import * as z from 'zod';

import { type DeviceKey, deviceKey } from '@/src/db/engine/device-values';
import type { Tables } from '@/src/db/tables';
import type { Transaction } from '@/src/db/transaction';
import { idSchema } from '@/src/validators/records';

const accountSchema = z.object({
  server: z.string(),
  accountId: idSchema,
  email: z.string(),
  session: z.enum(['active', 'expired', 'ended']),
});
export type Account = z.infer<typeof accountSchema>;

/** The account that this device's records belong to. It outlasts signing out, so that a different one is noticed. */
export const accountKey = deviceKey('account', accountSchema.nullable(), null);

/**
 * Why sync starts over, each outranking those before it. A "merge" brings in a logbook that did not come from the
 * account as it is now, and none of the account's deletions apply to it. Until its owner has signed in and agreed to
 * that, such a logbook is "alone".
 */
const CATCH_UPS = ['resend', 'merge', 'alone'] as const;
type CatchUp = (typeof CATCH_UPS)[number];

const syncProgressSchema = z.object({
  /** With none, the next sync starts over: it sends every record and fetches every record. */
  lastSyncAt: z.string().nullable(),
  /** Set from starting over until a whole sync has ended. */
  catchingUp: z.enum(CATCH_UPS).optional(),
  /** The account has more to give, so the logbook is not whole yet. */
  hasMore: z.boolean().optional(),
});
export const syncProgressKey: DeviceKey<z.infer<typeof syncProgressSchema>> = {
  ...deviceKey('syncMark', syncProgressSchema, { lastSyncAt: null }),
  // It may have told of a restore, which the account's deletions must not undo.
  ifDamaged: { lastSyncAt: null, catchingUp: 'alone' },
};

export const isStillFetching = ({ device }: Tables): boolean =>
  device.get(accountKey)?.session === 'active' && device.get(syncProgressKey).hasMore === true;

export function startSyncOver(transaction: Transaction, reason: CatchUp = 'resend'): void {
  const { catchingUp: unfinished = reason } = transaction.deviceValue(syncProgressKey);
  const catchingUp = CATCH_UPS.indexOf(unfinished) > CATCH_UPS.indexOf(reason) ? unfinished : reason;
  transaction.setDeviceValue(syncProgressKey, { lastSyncAt: null, catchingUp });
}
