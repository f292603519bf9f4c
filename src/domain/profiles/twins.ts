import { isSame } from '@/src/domain/sync/content';
import { nextVersion, wasEdited } from '@/src/domain/sync/edits';
import { partsOf } from '@/src/domain/sync/parts';
import { blanked, recordKinds } from '@/src/validators/record-kinds';
import { ownerOf } from '@/src/validators/record-sets';
import type { AnyRecord, Profile, RecordKind } from '@/src/validators/records';

const joinedNotes = (own: string, other: string): string =>
  `\n${own}\n`.includes(`\n${other}\n`) ? own : `${own}\n${other}`;

/** The next version of `kept`, with what only its twin says. Null when one record cannot hold both. */
function combined(kind: RecordKind, kept: AnyRecord, twin: AnyRecord): AnyRecord | null {
  const { schema, twins } = recordKinds[kind];
  const compared: readonly string[] = twins?.compared ?? [];
  const blank = blanked(kind, kept);
  let both = kept;
  for (const part of partsOf(kind)) {
    const [own, other, none] = [kept, twin, blank].map(part.valueIn);
    if (part.isQuiet || compared.includes(part.name) || isSame(other, own) || isSame(other, none)) continue;
    if (isSame(own, none)) both = part.setIn(both, other);
    else if (part.name === 'note') both = part.setIn(both, { note: joinedNotes(`${own.note}`, `${other.note}`) });
    else return null;
  }
  if (!schema.safeParse(both).success) return null;
  // It stands for the twin from now on, so it counts as moved by a person: what a device that knows nothing of the merge
  // does to `kept` must not take the twin with it. Every device that merges these two versions makes the same edit.
  const id = `twin-${twin.updatedAt}-${kept.updatedAt}`;
  return nextVersion(kind, both, { ...kept, profileId: ownerOf(twin) }, twin.updatedAt, { id });
}

/** What becomes of one profile's live records of a kind when they join another's: what both have is kept once. */
export function withoutTwins(
  kind: RecordKind,
  moving: readonly AnyRecord[],
  staying: readonly AnyRecord[],
  profile: Profile | undefined,
): AnyRecord[] {
  const twins = recordKinds[kind].twins as (typeof recordKinds)['profiles']['twins'];
  if (!twins || !profile) return [...moving];
  const keysOf = (record: AnyRecord): (string | null | undefined)[] => [
    twins.keyOf(record as Profile, profile),
    twins.rowOf?.(record as Profile),
  ];
  const [byKey, byRow] = [0, 1].map((at) => new Map(staying.map((record) => [keysOf(record)[at], record])));
  const paired = new Set<string>();
  const unpaired = (record?: AnyRecord): AnyRecord | undefined =>
    record && !paired.has(record.id) ? record : undefined;

  return moving.flatMap((record) => {
    const [key, row] = keysOf(record);
    const sameRow = unpaired(row ? byRow.get(row) : undefined);
    // Of one file's row in both profiles, the one that a person corrected counts.
    if (sameRow && wasEdited(sameRow) !== wasEdited(record)) {
      paired.add(sameRow.id);
      return wasEdited(sameRow) ? { ...record, deleted: true } : [record, { ...sameRow, deleted: true }];
    }
    const twin = unpaired(key ? byKey.get(key) : undefined);
    const both = twin && combined(kind, twin, record);
    if (!both) return record;
    paired.add(both.id);
    return [both, { ...record, deleted: true }];
  });
}
