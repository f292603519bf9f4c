import * as z from 'zod';

import { isLiveRecord, ownerOf } from '@/src/validators/record-sets';

import type { Disk } from './disk';
import { StoreError } from './errors';
import { type Batch, ERASED } from './storage';
import { asErased, type Entry, type Resolve, type Stored, type Table, type Writes } from './table';

type Small = Stored & { profileId?: string; mergedInto?: string | null };

export const entrySchemaOf = <Held>(record: z.ZodType<Held>): z.ZodType<Entry<Held>> =>
  z.object({ record, queued: z.boolean() });

/** For kinds with few records: one key each, all held in memory. */
export class SmallTable<Held extends Small> implements Table<Held> {
  /** Neither deleted nor merged into another. A new array after each change, so it can be compared by identity. */
  live: readonly Held[] = [];
  version = 0;
  private readonly byId = new Map<string, Entry<Held>>();

  constructor(
    readonly name: string,
    readonly schema: z.ZodType<Held>,
    private readonly disk: Disk,
  ) {}

  async open(): Promise<void> {
    const entrySchema = entrySchemaOf(this.schema);
    const entries = new Map<string, Entry<Held>>();
    for (const [key, text] of await this.disk.read(this.disk.keys.keysUnder(`${this.name}/`))) {
      const entry = this.disk.damage.decode(key, text, entrySchema);
      if (entry) entries.set(entry.record.id, entry);
    }
    this.accept(entries, true);
  }

  /** Also finds deleted records. */
  get(id: string): Held | undefined {
    return this.byId.get(id)?.record;
  }

  async find(_profileId: string, ids: readonly string[]): Promise<Map<string, Held>> {
    return new Map(this.all.flatMap((record) => (ids.includes(record.id) ? [[record.id, record]] : [])));
  }

  entry(id: string): Entry<Held> | undefined {
    return this.byId.get(id);
  }

  /** Deleted records too. */
  get all(): Held[] {
    return [...this.byId.values()].map((entry) => entry.record);
  }

  async entries(profileId?: string): Promise<Entry<Held>[]> {
    return [...this.byId.values()].filter(({ record }) => profileId === undefined || ownerOf(record) === profileId);
  }

  profileIds(): string[] {
    return [...new Set(this.all.map(ownerOf))];
  }

  get mayHaveQueued(): boolean {
    return [...this.byId.values()].some((entry) => entry.queued);
  }

  async queued(limit: number): Promise<Held[]> {
    return [...this.byId.values()].flatMap(({ record, queued }) => (queued ? [record] : [])).slice(0, limit);
  }

  stage(): Writes<Held> {
    return new SmallWrites(this);
  }

  /** Takes in what is on disk. Undefined stands for an erased record. */
  accept(entries: ReadonlyMap<string, Entry<Held> | undefined>, hasNews: boolean): void {
    for (const [id, entry] of entries) {
      if (entry) this.byId.set(id, entry);
      else this.byId.delete(id);
    }
    if (!hasNews) return;
    this.live = this.all.filter(isLiveRecord);
    this.version += 1;
  }
}

class SmallWrites<Held extends Small> implements Writes<Held> {
  private readonly byId = new Map<string, Entry<Held> | undefined>();
  private readonly changedById = new Map<string, Held>();

  constructor(private readonly table: SmallTable<Held>) {}

  get changed(): Held[] {
    return [...this.changedById.values()];
  }

  async put<Incoming extends Omit<Held, 'updatedAt'>>(
    records: readonly Incoming[],
    resolve: Resolve<Incoming, Held>,
  ): Promise<void> {
    for (const incoming of records) {
      const { id } = incoming;
      const held = this.byId.has(id) ? this.byId.get(id) : this.table.entry(id);
      const entry = resolve(incoming, held);
      if (entry === 'erase') {
        if (held) this.change(asErased(held.record), undefined);
      } else if (entry && entry.record === held?.record) this.byId.set(id, entry);
      else if (entry) {
        const record = this.table.schema.safeParse(entry.record).data;
        if (!record) throw new StoreError('invalidRecord', `${this.table.name}/${id}`);
        this.change(record, { record, queued: entry.queued });
      }
    }
  }

  prepare(): void {}

  async tidyOutbox(): Promise<void> {}

  writeTo(batch: Batch): void {
    for (const [id, entry] of this.byId) batch[`${this.table.name}/${id}`] = entry ? JSON.stringify(entry) : ERASED;
  }

  apply(): void {
    this.table.accept(this.byId, this.changedById.size > 0);
  }

  private change(record: Held, entry: Entry<Held> | undefined): void {
    this.byId.set(record.id, entry);
    this.changedById.set(record.id, record);
  }
}
