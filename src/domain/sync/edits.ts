// A record lists the edits that it was made from. An edit missing from another version's list is one that the
// other device had not seen, whatever the clocks say.
import { type Edit, MAX_EDITS } from '@/src/validators/record-fields';
import { recordKinds } from '@/src/validators/record-kinds';
import type { AnyRecord, RecordKind } from '@/src/validators/records';

import { isSame } from './content';
import { partsOf } from './parts';

/** The part that a deletion sets. */
export const DELETED = 'deleted';
/** A version from before any edit. Of two, the later was made from the earlier: that is how earlier releases edited. */
const FIRST = 'first';
/** Release 0.3.0 stamped what an import did with a time before 1983. */
const LAST_IMPORT_STAMP = 4e11;

const isAutomatic = (stamp: number): { automatic?: true } => (stamp < LAST_IMPORT_STAMP ? { automatic: true } : {});

/** Oldest first. The first also gives every part that no other names. */
export function editsOf({ edits, updatedAt, deleted, automatic, deletedVersion }: AnyRecord): readonly Edit[] {
  if (edits) return edits;
  const at = updatedAt;
  if (deleted) {
    const deletion = { id: `deleted-${at}`, at, parts: [DELETED], ...isAutomatic(at) };
    return [{ id: FIRST, at: deletedVersion ?? Math.max(0, at - 1), parts: [] }, deletion];
  }
  if (automatic) return [{ id: `automatic-${at}`, at, parts: [], automatic }];
  return [{ id: FIRST, at, parts: [], ...isAutomatic(deletedVersion === undefined ? at : 0) }];
}

export const hasSeen = (edits: readonly Edit[], edit: Edit): boolean =>
  edits.some(({ id, at }) => id === edit.id && at >= edit.at);

export const deletionsIn = (record: AnyRecord): Edit[] =>
  editsOf(record).filter(({ parts }) => parts.includes(DELETED));

/** The edit that a live record has a part's value from. */
export const sourceOf = (edits: readonly Edit[], part: string): Edit =>
  edits.find(({ parts }) => parts.includes(part)) ?? edits[0];

/** Whether a person made the record as it is, changed it or deleted it. */
export function wasEdited(record: AnyRecord): boolean {
  if (record.deleted) return deletionsIn(record).some(({ automatic }) => !automatic);
  const edits = editsOf(record);
  return edits.some(({ automatic, parts }, index) => !automatic && (parts.length > 0 || index === 0));
}

/** The edit as one that is known of, and gives no value. */
export const replacedEdit = ({ id, at, automatic }: Edit): Edit => ({
  id,
  at,
  parts: [],
  ...(automatic && { automatic }),
});

export function withOutvoted({ outvoted: _, ...edit }: Edit, values: [string, Record<string, unknown>][]): Edit {
  return values.length > 0 ? { ...edit, outvoted: Object.fromEntries(values) } : edit;
}

/** Forgetting an edit is safe: should it turn up again, it counts as unseen, and is shown as a conflict. */
function newestEdits(edits: readonly Edit[]): Edit[] {
  let excess = edits.length - MAX_EDITS / 2;
  const givesValue = ({ parts, outvoted = {} }: Edit): boolean =>
    parts.length > 0 || Object.keys(outvoted).some((part) => part !== DELETED);
  return edits.filter((edit, index) => index === 0 || givesValue(edit) || (excess -= 1) < 0);
}

export function asVersion(record: AnyRecord, updatedAt: number, edits?: readonly Edit[]): AnyRecord {
  const { edits: _edits, automatic: _automatic, deletedVersion: _deletedVersion, ...content } = record;
  return edits ? { ...content, updatedAt, edits: newestEdits(edits) } : { ...content, updatedAt };
}

/** A person's unsent change from an earlier release, as an edit that no other device can have seen. */
export function asUnseenEdit(record: AnyRecord): AnyRecord {
  if (record.edits || !wasEdited(record)) return record;
  const at = record.updatedAt;
  return asVersion(record, at, record.deleted ? editsOf(record) : [{ id: `unsent-${at}`, at, parts: [] }]);
}

/**
 * `record` as the version after `held`, which it is newer than even when the clock is behind. Null for no change.
 * Devices that give the same `id` and time have made one and the same edit.
 */
export function nextVersion(
  kind: RecordKind,
  record: AnyRecord,
  held: AnyRecord | undefined,
  now: number,
  { automatic, id }: Partial<Edit> = {},
): AnyRecord | null {
  const at = held ? Math.max(now, held.updatedAt + 1) : now;
  const editOf = (parts: string[]): Edit[] => [
    { id: id ?? Math.random().toString(36).slice(2, 10), at, parts, ...(automatic && { automatic }) },
  ];
  const before = held ? editsOf(held) : [];
  if (record.deleted) {
    return asVersion(record, at, held?.deleted ? before : [...before.map(replacedEdit), ...editOf([DELETED])]);
  }
  if (!held) {
    if (!automatic) return asVersion(record, at, recordKinds[kind].merging?.hasDerivedIds ? editOf([]) : undefined);
    const first = record.edits || record.deletedVersion !== undefined ? asVersion(record, at) : record;
    return { ...first, updatedAt: at, automatic };
  }
  // The edit that brings a record back gives all of it, so it goes first.
  if (held.deleted) return asVersion(record, at, [...editOf([]), ...before.map(replacedEdit)]);

  const changed = partsOf(kind).filter((part) => !isSame(part.valueIn(record), part.valueIn(held)));
  if (changed.length === 0) return null;
  const names = changed.map(({ name }) => name);
  // A new value settles all that had lost. Taking one of those settles only that one: the rest may not have been seen.
  const isSettled = ([name, lost]: [string, unknown]): boolean => {
    const value = changed.find((part) => part.name === name)?.valueIn(record);
    return !!value && (isSame(lost, value) || !before.some(({ outvoted }) => isSame(outvoted?.[name], value)));
  };
  const kept = before.map((edit) =>
    withOutvoted(
      { ...edit, parts: edit.parts.filter((part) => !names.includes(part)) },
      Object.entries(edit.outvoted ?? {}).filter((lost) => !isSettled(lost)),
    ),
  );
  return asVersion(record, at, [...kept, ...editOf(names)]);
}
