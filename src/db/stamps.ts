import type { AnyRecord } from '@/src/validators/records';

import type { Entry } from './engine/table';
import type { ResolveAny } from './transaction';

/** The record as a new version that waits to be sent. A deletion names the version that it takes. */
export function stamped(record: AnyRecord, updatedAt: number, held: Entry<AnyRecord> | undefined): Entry<AnyRecord> {
  const next = { ...record, updatedAt };
  if (!record.deleted) {
    if (next.deletedVersion !== undefined) delete next.deletedVersion;
  } else if (held && !held.record.deleted) next.deletedVersion = held.record.updatedAt;
  return { record: next, queued: true };
}

/** A change made on this device: newer than the version it replaces, even when the clock is behind. */
export const asEdit =
  (now: number): ResolveAny =>
  (record, held) =>
    stamped(record, held ? Math.max(now, held.record.updatedAt + 1) : now, held);
