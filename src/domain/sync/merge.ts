// The one rule by which the server and every device make one version of a record out of two.
import type { Edit } from '@/src/validators/record-fields';
import { recordKinds } from '@/src/validators/record-kinds';
import type { AnyRecord, RecordKind } from '@/src/validators/records';

import { contentOf, isSame } from './content';
import { asVersion, DELETED, deletionsIn, editsOf, hasSeen, replacedEdit, sourceOf, withOutvoted } from './edits';
import { type Part, partsOf } from './parts';

interface Candidate {
  edit: Edit;
  value: Record<string, unknown>;
}

const compareText = (a: string, b: string): number => (a === b ? 0 : a < b ? -1 : 1);
const isSameEdit = (a: Edit, b: Edit): boolean => a.id === b.id && a.at === b.at;

/** Every edit that either knows of, oldest first. */
function seenByEither(a: readonly Edit[], b: readonly Edit[]): Edit[] {
  const inOrder = [...a, ...b].sort((one, other) => one.at - other.at || compareText(one.id, other.id));
  return inOrder.filter((edit, index) => !hasSeen(inOrder.slice(index + 1), edit));
}

/** The value that a record shows for a part, then those that lost to it and that nobody has replaced since. */
function candidatesIn(record: AnyRecord, part: Part): Candidate[] {
  const edits = editsOf(record);
  return [
    { edit: sourceOf(edits, part.name), value: part.valueIn(record) },
    ...edits.flatMap((edit) => (edit.outvoted?.[part.name] ? { edit, value: edit.outvoted[part.name] } : [])),
  ];
}

/** The values of a part that the other version has not replaced, the winner first. */
function survivors(kind: RecordKind, part: Part, a: AnyRecord, b: AnyRecord): Candidate[] {
  const [inA, inB] = [candidatesIn(a, part), candidatesIn(b, part)];
  const unreplaced = (own: Candidate[], other: AnyRecord, others: Candidate[]): Candidate[] =>
    own.filter(({ edit }) => !hasSeen(editsOf(other), edit) || others.some((each) => isSameEdit(each.edit, edit)));
  const left = [...unreplaced(inA, b, inB), ...unreplaced(inB, a, inA)];
  const rankOf = ({ edit, value }: Candidate): number =>
    edit.automatic ? -1 : (recordKinds[kind].merging?.rank?.(value) ?? 0);
  // Of two imports the first stands, so that its Undo still finds what it added.
  const laterFirst = ({ edit: one }: Candidate, { edit: other }: Candidate): number =>
    one.automatic ? one.at - other.at : other.at - one.at;
  return (left.length > 0 ? left : [...inA, ...inB]).sort(
    (one, other) =>
      rankOf(other) - rankOf(one) ||
      laterFirst(one, other) ||
      compareText(contentOf(one.value), contentOf(other.value)) ||
      compareText(one.edit.id, other.edit.id),
  );
}

function mergedLive(kind: RecordKind, a: AnyRecord, b: AnyRecord): AnyRecord {
  const all = [...editsOf(a), ...editsOf(b)];
  const edits = seenByEither(editsOf(a), editsOf(b)).map((edit) => {
    const wasOutlasted = all.some((each) => each.id === edit.id && each.outvoted?.[DELETED]);
    return withOutvoted(replacedEdit(edit), wasOutlasted ? [[DELETED, {}]] : []);
  });
  const listed = ({ edit }: Candidate): Edit => edits.find(({ id }) => id === edit.id)!;
  let record = a;
  for (const part of partsOf(kind)) {
    const [winner, ...losers] = survivors(kind, part, a, b);
    if (!isSame(winner.value, part.valueIn(record))) record = part.setIn(record, winner.value);
    listed(winner).parts.push(part.name);
    for (const loser of losers) {
      if (part.isQuiet || loser.edit.automatic || loser.edit.id === winner.edit.id) continue;
      if (!isSame(part.shownOf(loser.value), part.shownOf(winner.value)))
        (listed(loser).outvoted ??= {})[part.name] = loser.value;
    }
  }
  return asVersion(record, a.updatedAt, edits);
}

/** The live record, as a version that knows of the deletion and is not taken by it. `isTold` makes devices say so. */
export function outlasting(live: AnyRecord, deletion: AnyRecord, isTold: boolean): AnyRecord {
  const unseen = deletionsIn(deletion)
    .filter((edit) => !hasSeen(editsOf(live), edit))
    .map((edit) => withOutvoted(replacedEdit(edit), isTold && !edit.automatic ? [[DELETED, {}]] : []));
  if (unseen.length === 0) return live;
  return asVersion(live, Math.max(live.updatedAt, deletion.updatedAt) + 1, [...editsOf(live), ...unseen]);
}

/** A deletion takes only what its device knew of, though a person's also takes what imports did meanwhile. */
function mergedWithDeletion(kind: RecordKind, live: AnyRecord, deletion: AnyRecord): AnyRecord {
  // In earlier releases a record came back, by Undo or a restore, with nothing but a later stamp.
  if (!live.edits && !live.automatic && !deletion.edits && live.updatedAt > deletion.updatedAt) return live;
  const deletions = deletionsIn(deletion).filter((edit) => !hasSeen(editsOf(live), edit));
  const isByPerson = deletions.some(({ automatic }) => !automatic);
  const isSpared = ({ edit }: Candidate): boolean =>
    !hasSeen(editsOf(deletion), edit) && !(isByPerson && edit.automatic);
  const isKept = deletions.length === 0 || partsOf(kind).some((part) => candidatesIn(live, part).some(isSpared));
  return isKept ? outlasting(live, deletion, true) : deletion;
}

function mergedDeletions(newer: AnyRecord, older: AnyRecord): AnyRecord {
  if (!newer.edits && !older.edits) return newer;
  const standing = [...deletionsIn(newer), ...deletionsIn(older)];
  const edits = seenByEither(editsOf(newer), editsOf(older)).map((edit) =>
    hasSeen(standing, edit) ? { ...edit, parts: [DELETED] } : edit,
  );
  return asVersion(newer, newer.updatedAt, edits);
}

/** Whether two versions have the same values from the same edits, and know of the same edits by people. */
function isSameVersion(kind: RecordKind, a: AnyRecord, b: AnyRecord): boolean {
  const stateOf = (record: AnyRecord): unknown => [
    seenByEither(editsOf(record), [])
      .filter(({ automatic }) => !automatic)
      .map(({ id, at, outvoted }) => [id, at, outvoted]),
    record.deleted
      ? deletionsIn(record)
          .map(({ id }) => id)
          .sort()
      : partsOf(kind).map(({ name }) => sourceOf(editsOf(record), name).id),
    partsOf(kind).map((part) => part.valueIn(record)),
  ];
  return isSame(stateOf(a), stateOf(b));
}

/** Gives `a` or `b` itself where the other adds nothing to it, and `a` where they are the same. */
export function mergedVersions(kind: RecordKind, a: AnyRecord, b: AnyRecord): AnyRecord {
  if (a.updatedAt === b.updatedAt && isSame(a, b)) return a;
  const order = a.updatedAt - b.updatedAt || compareText(contentOf(a), contentOf(b));
  const [newer, older] = order > 0 ? [a, b] : [b, a];
  if (a.deleted !== b.deleted) return a.deleted ? mergedWithDeletion(kind, b, a) : mergedWithDeletion(kind, a, b);
  const merged = a.deleted ? mergedDeletions(newer, older) : mergedLive(kind, newer, older);
  return (
    [newer, older].find((each) => isSameVersion(kind, each, merged)) ?? { ...merged, updatedAt: newer.updatedAt + 1 }
  );
}
