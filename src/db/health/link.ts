import * as z from 'zod';

import { deviceKey } from '@/src/db/engine/device-values';
import type { Store } from '@/src/db/store';
import { SAMPLE_KINDS } from '@/src/domain/health/samples';
import { idSchema, instantSchema } from '@/src/validators/records';

const linkSchema = z.object({
  profileId: idSchema,
  /** When writing was turned on; null while it is off. */
  writesSince: instantSchema.nullable(),
  reads: z.boolean(),
  /** The access that the health store last refused, kept until the user has been able to read why. */
  denied: z.enum(['read', 'write']).nullable(),
  /** Where the last import stopped, in the health store's own terms. */
  cursors: z.partialRecord(z.enum(SAMPLE_KINDS), z.string()),
});

export type HealthLink = z.infer<typeof linkSchema>;
export const healthLinkKey = deviceKey('healthLink', linkSchema.nullable(), null);

/** The link to the one profile that the health store describes. Deleting that profile ends it. */
export function healthLink(store: Store): HealthLink | null {
  const link = store.device.get(healthLinkKey);
  return link && store.profiles.get(link.profileId)?.deleted === false ? link : null;
}

/** Naming another profile starts afresh, with both directions off. */
export function updateHealthLink(store: Store, profileId: string, fields: Partial<HealthLink> = {}): Promise<void> {
  return store.write((transaction) => {
    const held = healthLink(store);
    const fresh = { profileId, writesSince: null, reads: false, denied: null, cursors: {} };
    transaction.setDeviceValue(healthLinkKey, { ...(held?.profileId === profileId ? held : fresh), ...fields });
  });
}

/** Turns off what the health store has refused, on whichever profile is linked by then. */
export function noteHealthDenial(store: Store, denied: 'read' | 'write'): Promise<void> {
  return store.write((transaction) => {
    const link = healthLink(store);
    const turnedOff = denied === 'read' ? { reads: false } : { writesSince: null };
    if (link) transaction.setDeviceValue(healthLinkKey, { ...link, ...turnedOff, denied });
  });
}
