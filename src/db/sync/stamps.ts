import type { Entry, Resolve } from '@/src/db/engine/table';
import type { AnyRecord, RecordKind } from '@/src/validators/records';

/** A `Resolve` that serves every kind of record. */
export type ResolveAny = (
  incoming: AnyRecord,
  held: Entry<AnyRecord> | undefined,
  kind: RecordKind,
) => ReturnType<Resolve<AnyRecord, AnyRecord>>;

/** The record as a new version that waits to be sent. A deletion names the version that it takes. */
export function stamped(record: AnyRecord, updatedAt: number, held: Entry<AnyRecord> | undefined): Entry<AnyRecord> {
  const next = { ...record, updatedAt };
  if (!record.deleted) {
    if (next.deletedVersion !== undefined) delete next.deletedVersion;
  } else if (held && !held.record.deleted) next.deletedVersion = held.record.deletedVersion ?? held.record.updatedAt;
  return { record: next, queued: true };
}

/** A change made on this device: newer than the version it replaces, even when the clock is behind. */
export const asEdit =
  (now: number): ResolveAny =>
  (record, held) =>
    stamped(record, held ? Math.max(now, held.record.updatedAt + 1) : now, held);

// What an import adds is stamped below any time that a clock shows, so it never outranks a person's edit or deletion.
// An earlier import gets the higher stamp: a file imported on two devices belongs to the first, whose Undo removes it.
const LAST_IMPORT_SECOND = 4e9;
/** Undoing an import and repeating it count up within these. */
const STAMPS_PER_IMPORT = 100;
const isImportStamp = (stamp: number): boolean => stamp < LAST_IMPORT_SECOND * STAMPS_PER_IMPORT;
const importOf = (stamp: number): number => Math.floor(stamp / STAMPS_PER_IMPORT);

/** A change made by an import or its Undo: only just newer than the version it replaces. */
export function asImport(now: number): ResolveAny {
  const first = Math.max(1, LAST_IMPORT_SECOND - Math.ceil(now / 1000)) * STAMPS_PER_IMPORT;
  return (record, held) => {
    const entry = stamped(record, held?.record.updatedAt ? held.record.updatedAt + 1 : first, held);
    // To outrank a person's deletion it needs a recent stamp, but it knows no more than that deletion did.
    const known = held?.record.deleted && wasTyped(held.record) ? held.record.deletedVersion : undefined;
    if (known !== undefined) entry.record.deletedVersion = known;
    return entry;
  };
}

export const wasTyped = ({ updatedAt, deleted, deletedVersion }: AnyRecord): boolean =>
  !isImportStamp(updatedAt) && (deleted || deletedVersion === undefined);

/** Whether `held` has a change, or comes from an import, that the device which deleted the record did not know of. */
export function isUnknownTo(incoming: AnyRecord, held: AnyRecord): boolean {
  const known = incoming.deletedVersion;
  if (known === undefined) return false;
  if (wasTyped(held)) return held.updatedAt > known;
  return isImportStamp(incoming.updatedAt) && importOf(held.updatedAt) !== importOf(known);
}

/** The record as a version just after `beaten`. Every device that does this gets the same result. */
export function broughtBack(record: AnyRecord, beaten: AnyRecord): Entry<AnyRecord> {
  // Clear of an import that puts the deleted row back, and of its Undo.
  const updatedAt = beaten.updatedAt + STAMPS_PER_IMPORT;
  return stamped('profileId' in record ? record : { ...record, revivedAt: updatedAt }, updatedAt, undefined);
}

/** A deletion that loses to any version in the account, which then comes back to this device. */
export const withdrawn: ResolveAny = ({ deletedVersion: _, ...record }) => ({
  record: { ...record, updatedAt: 0 },
  queued: true,
});
