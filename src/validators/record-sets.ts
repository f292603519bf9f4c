import * as z from 'zod';

import { outvotedIn, withOutvotedValue } from '@/src/domain/sync/conflicts';

import { inCurrentForm } from './record-kinds';
import { type AnyRecord, type RecordKind, type RecordOf, type Records, recordSchemas } from './records';

/** Owners come before what they own. */
export const RECORD_KINDS = Object.keys(recordSchemas) as readonly RecordKind[];

export const ownerOf = (record: { id: string; profileId?: string }): string => record.profileId ?? record.id;

export function byKind<Value>(valueOf: (kind: RecordKind) => Value): Record<RecordKind, Value> {
  return Object.fromEntries(RECORD_KINDS.map((kind) => [kind, valueOf(kind)])) as Record<RecordKind, Value>;
}

/** `listOf` must give records of the kind that it is asked for. */
export const recordsBy = (listOf: (kind: RecordKind) => readonly AnyRecord[]): Records => byKind(listOf) as Records;

export async function loadRecordsBy(listOf: (kind: RecordKind) => Promise<readonly AnyRecord[]>): Promise<Records> {
  const lists = new Map<RecordKind, readonly AnyRecord[]>();
  for (const kind of RECORD_KINDS) lists.set(kind, await listOf(kind));
  return recordsBy((kind) => lists.get(kind) ?? []);
}

export const filterRecords = (records: Records, test: (record: AnyRecord, kind: RecordKind) => boolean): Records =>
  recordsBy((kind) => records[kind].filter((record) => test(record, kind)));

export const NO_RECORDS = recordsBy(() => []);

export const countRecords = (records: Records): number =>
  RECORD_KINDS.reduce((count, kind) => count + records[kind].length, 0);

/** Neither deleted nor merged into another. */
export const isLiveRecord = (record: { deleted: boolean; mergedInto?: string | null }): boolean =>
  !record.deleted && !record.mergedInto;

export const countLive = (records: Records): Record<RecordKind, number> =>
  byKind((kind) => records[kind].filter(isLiveRecord).length);

const compiled = new Map<RecordKind, z.ZodType>();

function strictSchemaOf(kind: RecordKind): z.ZodType {
  if (!compiled.has(kind)) compiled.set(kind, z.compile(recordSchemas[kind].strict()));
  return compiled.get(kind)!;
}

/** Checks a record from outside, and gives it in its current form. An unknown field is refused, never dropped. */
export function parseRecord<Kind extends RecordKind>(kind: Kind, value: unknown): z.ZodSafeParseResult<RecordOf<Kind>> {
  const parse = (given: unknown) => strictSchemaOf(kind).safeParse(given) as z.ZodSafeParseResult<RecordOf<Kind>>;
  const parsed = parse(value);
  if (!parsed.success) return parsed;
  // A value that lost a conflict can still be taken, so it must be as valid as the one that won.
  for (const outvoted of parsed.data.edits ? outvotedIn(parsed.data) : []) {
    const other = parse(withOutvotedValue(kind, parsed.data, outvoted) ?? parsed.data);
    if (!other.success) return other;
  }
  return { success: true, data: inCurrentForm(kind, parsed.data) };
}

/** Stops at the first bad record: listing every fault of a large input would take far more memory than the input. */
function listOf(kind: RecordKind): z.ZodType<readonly AnyRecord[]> {
  return z
    .custom<unknown[]>(Array.isArray, 'Expected an array')
    .default([])
    .transform((items, context) => {
      const records: AnyRecord[] = [];
      for (const item of items) {
        const parsed = parseRecord(kind, item);
        if (!parsed.success) {
          const { message, path } = parsed.error.issues[0];
          context.addIssue({ code: 'custom', message, path: [records.length, ...path] });
          return z.NEVER;
        }
        records.push(parsed.data);
      }
      return records;
    });
}

/** A kind may be absent, as in what was written before it existed. An unknown one is refused. */
export const recordSetSchema = z.strictObject(byKind(listOf) as { [Kind in RecordKind]: z.ZodType<Records[Kind]> });
