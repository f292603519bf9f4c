import type { AnyRecord, RecordKind } from '@/src/validators/records';

import { partsOf } from './parts';

/** A value that lost to an edit made without knowing of it. Its part is `DELETED` for a deletion that was outlasted. */
export interface Outvoted {
  editId: string;
  part: string;
}

export const outvotedIn = ({ edits = [] }: AnyRecord): Outvoted[] =>
  edits.flatMap(({ id, outvoted = {} }) => Object.keys(outvoted).map((part) => ({ editId: id, part })));

/** The record as it would be had that value won. Undefined once an edit has replaced both. */
export function withOutvotedValue<Held extends AnyRecord>(
  kind: RecordKind,
  record: Held,
  { editId, part }: Outvoted,
): Held | undefined {
  const value = record.edits?.find(({ id }) => id === editId)?.outvoted?.[part];
  return (
    value &&
    partsOf(kind)
      .find(({ name }) => name === part)
      ?.setIn(record, value)
  );
}
