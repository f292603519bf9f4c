// A record follows its row from one import to the next, and back, except where a person has changed it.
import { wasEdited } from '@/src/domain/sync/edits';
import { type Imported, type ImportedRow, MAX_EARLIER_ROWS } from '@/src/validators/csv/import';

import type { Held } from './held';
import { importedRowOf } from './ids';
import { FIELD_GROUPS, isBlankIn, isSameIn, valuesIn } from './same';
import type { Found } from '../apply/found';

/**
 * The record with what its row says now, or null when nothing changes. A blank cell clears nothing, and only a file
 * with the same header may replace what a row said before. With `keepsValue`, the row's value is taken to be the same.
 */
export function corrected<Record extends Held>(
  kind: Found['kind'],
  record: Record,
  row: ImportedRow,
  isSameHeader: boolean,
  keepsValue: boolean,
): Record | null {
  const { earlier = [], ...before }: Imported = importedRowOf(record) as Imported;
  // What an older release's row held beside its value is not known, so a blank there may be a person's doing.
  if (!record.imported && wasEdited(record)) return null;
  const groups = FIELD_GROUPS[kind].filter(
    (group, at) =>
      !(keepsValue && at === 0 && kind !== 'entries') &&
      !isBlankIn(group, row) &&
      !isSameIn(group, row, before) &&
      isSameIn(group, record, before) &&
      (isSameHeader || isBlankIn(group, before)),
  );
  if (groups.length === 0) return null;
  const fields = groups.flat();
  const rows = [...earlier, before];
  if (rows.length > MAX_EARLIER_ROWS) rows.splice(1, 1);
  const changed = [['importId', row.importId], ['header', row.header], ...fields.map((field) => [field, row[field]])];
  const imported = Object.fromEntries(
    Object.entries({ ...before, ...Object.fromEntries(changed), earlier: rows }).filter(
      ([, value]) => value !== undefined,
    ),
  );
  return { ...record, ...valuesIn(row, fields), imported };
}

/** The record once an import is undone: as it is, as an earlier row had it, or deleted. */
export function withoutImport<Record extends Held>(kind: Found['kind'], record: Record, importId: string): Record {
  if (!record.imported) return record;
  const { earlier = [], ...latest } = record.imported;
  const left = [...earlier, latest].filter((row) => row.importId !== importId);
  if (left.length > earlier.length) return record;
  const last = left.pop();
  if (!last) return wasEdited(record) ? record : { ...record, deleted: true };
  const groups = FIELD_GROUPS[kind].filter(
    (group) => !isSameIn(group, latest, last) && isSameIn(group, record, latest),
  );
  const { imported: _, ...rest } = record;
  const imported = last.importId ? { imported: left.length > 0 ? { ...last, earlier: left } : last } : {};
  return { ...rest, ...valuesIn(last, groups.flat()), ...imported } as Record;
}

/** Of readings that older releases imported, those that nobody has changed. */
export function untouchedOlder<Record extends Held>(records: readonly Record[]): Record[] {
  // Release 0.2.0 stamped an import like an edit, but with one stamp for all its readings.
  const counts = new Map<number, number>();
  for (const { updatedAt } of records) counts.set(updatedAt, (counts.get(updatedAt) ?? 0) + 1);
  return records.filter(
    (record) => !record.imported && (!wasEdited(record) || (!record.edits && counts.get(record.updatedAt) !== 1)),
  );
}
