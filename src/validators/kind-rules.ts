import type * as z from 'zod';

import type { GlucoseUnit } from '@/src/domain/readings/units';

import type { synced } from './record-fields';

export interface Dated {
  id: string;
  updatedAt: number;
  deleted: boolean;
  profileId: string;
}

/** A column that holds its field's JSON value. */
export const AS_IS = 'asIs';

/**
 * Every other field of a dated record, in the order of its stored row. Stored rows depend on this order and on that
 * of each list of choices, which is stored as a position, so both may only grow at the end.
 */
export type Columns<Held> = {
  [Field in Exclude<keyof Held, keyof Dated>]:
    typeof AS_IS | ([Held[Field]] extends [string] ? readonly Held[Field][] : never);
};

export interface DayPaging<Held> {
  /** Orders the records and puts each on its day. */
  wallTimeOf(record: Omit<Held, 'updatedAt'>): number;
  columns: Columns<Held>;
}

export interface Merging<Held> {
  /** Fields that count as one. Edits name a group by its first field, which must therefore stay first. */
  together?: readonly (readonly (keyof Held & string)[])[];
  /** Fields that hold an object whose keys are merged one by one. */
  byKey?: { [Field in keyof Held]?: readonly string[] };
  /** The app's own bookkeeping, in which a conflict is settled without a word. In a group, it follows the rest. */
  quiet?: readonly (keyof Held & string)[];
  /** Given one field or group. The higher rank wins a conflict, whatever the clocks say. */
  rank?(value: Partial<Held>): number;
  /** Two devices can each make the same id, so even their first versions can conflict. */
  hasDerivedIds?: true;
}

/** How to tell that records of two profiles which are being merged say the same thing. */
export interface Twins<Held> {
  /** Equal for twins. Null for a record that has none. */
  keyOf(record: Held, profile: { glucoseUnit: GlucoseUnit }): string | null;
  /** What the key covers, by first field. Twins may differ slightly in these. */
  compared: readonly (keyof Held & string)[];
  /** Equal for records that were imported from the same row, however they were edited since. */
  rowOf?(record: Held): string | null;
}

/** All that the store, sync, backup and the server need to know of a kind of record. */
export interface KindRules<Held> {
  schema: z.ZodType<Held> & z.ZodObject;
  /** The `SCHEMA_VERSION` that brought the kind. Older backups have no list of it. */
  sinceVersion: number;
  /** What is left of a record once it is deleted: nothing that a person typed or measured. */
  blank(record: Held): Omit<Held, keyof typeof synced>;
  /** Fields that other records still show after a deletion. They stay for as long as the profile does. */
  keptWhenDeleted?: readonly (keyof Held)[];
  /** Rewrites what an earlier release stored in another way. */
  upgrade?(record: Held): Held;
  merging?: Merging<Held>;
  twins?: Twins<Held>;
  /** For a kind that grows with time. The first eight digits of its ids name a day: see `readingId`. */
  paging?: DayPaging<Held>;
}
