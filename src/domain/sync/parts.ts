import { synced } from '@/src/validators/record-fields';
import { recordKinds } from '@/src/validators/record-kinds';
import type { AnyRecord, RecordKind } from '@/src/validators/records';

type Fields = Record<string, unknown>;

/** What is merged as one: a field, fields that belong together, or one key of a field. Edits call it by `name`. */
export interface Part {
  name: string;
  /** The app's own bookkeeping: a conflict in it is nothing that a person could judge. */
  isQuiet: boolean;
  /** A value without its quiet fields. */
  shownOf(value: Fields): Fields;
  valueIn(record: AnyRecord): Fields;
  setIn<Held extends AnyRecord>(record: Held, value: Fields): Held;
}

const present = (entries: [string, unknown][]): Fields =>
  Object.fromEntries(entries.filter(([, value]) => value !== undefined));

const picked = (from: object, names: readonly string[]): Fields =>
  present(names.map((name) => [name, (from as Fields)[name]]));

const replaced = (within: object, names: readonly string[], value: Fields): Fields =>
  present([...Object.entries(within).filter(([name]) => !names.includes(name)), ...Object.entries(value)]);

const fieldsPart = (names: readonly string[], quiet: readonly string[]): Part => ({
  name: names[0],
  isQuiet: quiet.includes(names[0]),
  shownOf: (value) => replaced(value, quiet, {}),
  valueIn: (record) => picked(record, names),
  setIn: (record, value) => replaced(record, names, picked(value, names)) as typeof record,
});

function keyPart(field: string, key: string): Part {
  const keysOf = (record: AnyRecord): object => (record as Fields)[field] ?? {};
  return {
    name: `${field}.${key}`,
    isQuiet: false,
    shownOf: (value) => value,
    valueIn: (record) => picked(keysOf(record), [key]),
    setIn: (record, value) => ({ ...record, [field]: replaced(keysOf(record), [key], picked(value, [key])) }),
  };
}

function listParts(kind: RecordKind): Part[] {
  const { schema, merging = {} } = recordKinds[kind];
  const together: readonly (readonly string[])[] = merging.together ?? [];
  const quiet: readonly string[] = ['profileId', ...(merging.quiet ?? [])];
  const byKey: Record<string, readonly string[] | undefined> = merging.byKey ?? {};
  return Object.keys(schema.shape).flatMap((field) => {
    const group = together.find((fields) => fields.includes(field)) ?? [field];
    if (field in synced || field !== group[0]) return [];
    return byKey[field]?.map((key) => keyPart(field, key)) ?? fieldsPart(group, quiet);
  });
}

const listed = new Map<RecordKind, Part[]>();

/** Taken from the schema, so a new field is merged without a line of code. */
export function partsOf(kind: RecordKind): Part[] {
  if (!listed.has(kind)) listed.set(kind, listParts(kind));
  return listed.get(kind)!;
}
