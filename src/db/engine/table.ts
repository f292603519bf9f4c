import type { Batch } from './storage';

export interface Stored {
  id: string;
  updatedAt: number;
  deleted: boolean;
}

/** A record as this device holds it. `queued` means that the server has not yet acknowledged this version. */
export interface Entry<Held> {
  record: Held;
  queued: boolean;
}

/** Decides what to hold when a record is written over `held`. Null leaves it as it is; "erase" leaves no trace of it. */
export type Resolve<Incoming, Held> = (
  incoming: Incoming,
  held: Entry<Held> | undefined,
) => Entry<Held> | 'erase' | null;

/** How listeners hear of a record that was erased. */
export const asErased = <Held extends Stored>(record: Held): Held => ({ ...record, deleted: true, updatedAt: 0 });

export interface Table<Held extends Stored> {
  /** Rises whenever a record changes. */
  readonly version: number;
  /** Reads what must be in memory before the table is used. */
  open(): Promise<void>;
  /** Deleted records too, of one profile or of all. */
  entries(profileId?: string): Promise<Entry<Held>[]>;
  /** The held version of each id that is known, deleted or not. */
  find(profileId: string, ids: readonly string[]): Promise<Map<string, Held>>;
  /** Every profile that records are stored for, whether or not the profile itself is. */
  profileIds(): string[];
  /** Costs no read, and may say yes for records that were sent a moment ago. */
  readonly mayHaveQueued: boolean;
  queued(limit: number): Promise<Held[]>;
  stage(): Writes<Held>;
}

/** One transaction's changes to a table. `apply` shows them in memory, and runs only once they are on disk. */
export interface Writes<Held extends Stored> {
  /** Leaves out records of which only `queued` changed. */
  readonly changed: Held[];
  put<Incoming extends Omit<Held, 'updatedAt'>>(
    records: readonly Incoming[],
    resolve: Resolve<Incoming, Held>,
  ): Promise<void>;
  /** Does the encoding so far. A long write calls this between its steps, to leave little for the commit. */
  prepare(): void;
  /** Forgets where queued records were, once they have been sent. */
  tidyOutbox(): Promise<void>;
  writeTo(batch: Batch): void;
  apply(): void;
}
