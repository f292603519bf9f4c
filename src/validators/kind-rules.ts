import type * as z from 'zod';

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

/** All that the store, sync, backup and the server need to know of a kind of record. */
export interface KindRules<Held> {
  schema: z.ZodType<Held> & z.ZodObject;
  /** The `SCHEMA_VERSION` that brought the kind. Older backups have no list of it. */
  sinceVersion: number;
  /** What is left of a record once it is deleted: nothing that a person typed or measured. */
  blank(record: Held): Omit<Held, 'id' | 'updatedAt' | 'deleted' | 'deletedVersion'>;
  /** Fields that other records still show after a deletion. They stay for as long as the profile does. */
  keptWhenDeleted?: readonly (keyof Held)[];
  /** Rewrites what an earlier release stored in another way. */
  upgrade?(record: Held): Held;
  /** For a kind that grows with time. The first eight digits of its ids name a day: see `readingId`. */
  paging?: DayPaging<Held>;
}
