import type { Entry, Resolve } from '@/src/db/engine/table';
import { nextVersion } from '@/src/domain/sync/edits';
import type { AnyRecord, RecordKind } from '@/src/validators/records';

/** A `Resolve` that serves every kind of record. */
export type ResolveAny = (
  incoming: AnyRecord,
  held: Entry<AnyRecord> | undefined,
  kind: RecordKind,
) => ReturnType<Resolve<AnyRecord, AnyRecord>>;

export const queued = (record: AnyRecord | null): Entry<AnyRecord> | null => record && { record, queued: true };

/** A change that a person made on this device. */
export const asEdit =
  (now: number): ResolveAny =>
  (record, held, kind) =>
    queued(nextVersion(kind, record, held?.record, now));

/** A change made by an import, its Undo or the app itself. It gives way to what a person did on another device. */
export const asAutomatic =
  (now: number): ResolveAny =>
  (record, held, kind) =>
    queued(nextVersion(kind, record, held?.record, now, { automatic: true }));
