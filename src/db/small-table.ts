import * as z from 'zod';

import type { Pill, Profile, Reminder, Unstamped } from '@/src/validators/records';

import type { Entry, Resolve, Staged } from './entry';
import { decodeOrDamaged, StoreError } from './errors';
import type { Batch, Disk } from './storage';

type SmallRecord = Profile | Pill | Reminder;

/** Profiles, pills or reminders: one key each, all held in memory. */
export class SmallTable<Held extends SmallRecord> {
  /** A new array after each change, so it can be compared by identity. */
  live: readonly Held[] = [];
  private readonly byId = new Map<string, Entry<Held>>();

  constructor(
    readonly prefix: string,
    readonly schema: z.ZodType<Held>,
  ) {}

  async load(disk: Disk): Promise<void> {
    const entrySchema = z.object({ record: this.schema, queued: z.boolean() });
    const stored = await disk.read(disk.keysUnder(this.prefix));
    this.accept([...stored].map(([key, text]) => decodeOrDamaged(key, () => entrySchema.parse(JSON.parse(text)))));
  }

  /** Also finds deleted records, whose names old readings still need. */
  get(id: string): Held | undefined {
    return this.byId.get(id)?.record;
  }

  entry(id: string): Entry<Held> | undefined {
    return this.byId.get(id);
  }

  entries(): Entry<Held>[] {
    return [...this.byId.values()];
  }

  /** Takes in what is on disk. */
  accept(entries: readonly Entry<Held>[]): void {
    const hasNews = entries.some(({ record }) => record !== this.get(record.id));
    for (const entry of entries) this.byId.set(entry.record.id, entry);
    if (hasNews) this.live = this.entries().flatMap(({ record }) => (record.deleted ? [] : [record]));
  }
}

/** One transaction's changes to a small table. */
export class SmallWrites<Held extends SmallRecord> implements Staged {
  private readonly byId = new Map<string, Entry<Held>>();
  private readonly changedById = new Map<string, Held>();

  constructor(private readonly table: SmallTable<Held>) {}

  /** Leaves out records of which only the sync mark changed. */
  get changed(): Held[] {
    return [...this.changedById.values()];
  }

  put<Incoming extends Unstamped<Held> & { id: string }>(
    records: readonly Incoming[],
    resolve: Resolve<Incoming, Held>,
  ): void {
    for (const incoming of records) {
      const held = this.byId.get(incoming.id) ?? this.table.entry(incoming.id);
      const entry = resolve(incoming, held);
      if (!entry) continue;
      if (entry.record === held?.record) {
        this.byId.set(incoming.id, entry);
        continue;
      }
      const checked = this.table.schema.safeParse(entry.record);
      if (!checked.success) throw new StoreError('invalidRecord', this.table.prefix + incoming.id);
      this.byId.set(incoming.id, { record: checked.data, queued: entry.queued });
      this.changedById.set(incoming.id, checked.data);
    }
  }

  writeTo(batch: Batch): void {
    for (const [id, entry] of this.byId) batch[this.table.prefix + id] = JSON.stringify(entry);
  }

  apply(): void {
    if (this.byId.size > 0) this.table.accept([...this.byId.values()]);
  }
}
