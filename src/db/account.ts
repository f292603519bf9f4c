import * as z from 'zod';

import { markSchema } from '@/src/validators/api';
import { idSchema } from '@/src/validators/records';

import { deviceKey } from './engine/device-values';

const accountSchema = z.object({
  server: z.string(),
  accountId: idSchema,
  email: z.string(),
  session: z.enum(['active', 'expired', 'ended']),
});
export type Account = z.infer<typeof accountSchema>;

/** The account that this device's records belong to. It outlasts signing out, so that a different one is noticed. */
export const accountKey = deviceKey('account', accountSchema.nullable(), null);

/** With no mark, the next sync starts over: it sends every record and fetches every record. */
export const syncMarkKey = deviceKey('syncMark', z.object({ lastSyncAt: markSchema.nullable() }), { lastSyncAt: null });
export const NO_MARK = syncMarkKey.initial;
