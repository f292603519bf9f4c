import { dayOf } from '@/src/domain/time/wall-clock';
import type { Dated } from '@/src/validators/kind-rules';

import type { DayPage, DayPages } from './day-pages';
import { StoreError } from './errors';
import type { MovedDays } from './moved-index';
import { type Batch, ERASED } from './storage';
import { asErased, type Entry, type Resolve, type Writes } from './table';

interface OpenPage<Held> {
  profileId: string;
  day: number;
  entries: Map<string, Entry<Held>>;
}

interface EncodedPage<Held> {
  profileId: string;
  day: number;
  page: DayPage<Held>;
  text: string;
}

/** One transaction's copies of the day pages that it touches. */
export class DayWrites<Held extends Dated> implements Writes<Held> {
  readonly changed: Held[] = [];
  private readonly openByProfile = new Map<string, Map<number, OpenPage<Held>>>();
  private readonly moved = new Map<string, MovedDays>();
  private readonly unprepared = new Set<OpenPage<Held>>();
  private readonly encoded = new Map<OpenPage<Held>, EncodedPage<Held>>();
  private readonly sentBlocks: string[] = [];

  constructor(private readonly table: DayPages<Held>) {}

  async put<Incoming extends Omit<Held, 'updatedAt'>>(
    records: readonly Incoming[],
    resolve: Resolve<Incoming, Held>,
  ): Promise<void> {
    await this.table.moved.load(records.map((record) => record.id));
    const days = new Set<number>();
    const profileIds = new Set([...this.table.profileIds(), ...this.openByProfile.keys()]);
    for (const record of records) {
      days.add(this.dayHolding(record.id)).add(this.dayOf(record));
      profileIds.add(record.profileId);
    }
    // A record keeps its id when two profiles are merged, so it may be held under any of them.
    for (const profileId of profileIds) await this.open(profileId, days);
    const openOfEach = [...this.openByProfile.values()];

    for (const incoming of records) {
      const { id } = incoming;
      const heldDay = this.dayHolding(id);
      const from = openOfEach.find((open) => open.get(heldDay)?.entries.has(id))?.get(heldDay);
      const held = from?.entries.get(id);
      const entry = resolve(incoming, held);
      if (!entry) continue;
      if (entry === 'erase') {
        if (held) this.changed.push(asErased(held.record));
        this.remove(from, id);
        continue;
      }
      if (entry.record !== held?.record) {
        if (!this.table.codec.isValid(entry.record)) throw new StoreError('invalidRecord', `${this.table.name}/${id}`);
        this.changed.push(entry.record);
      }
      const [day, { profileId }] = [this.dayOf(entry.record), entry.record];
      if (day !== heldDay) this.noteMove(id, day);
      const open = this.openPages(profileId);
      if (!open.has(day)) await this.open(profileId, [day]);
      const to = open.get(day) as OpenPage<Held>;
      if (to !== from) this.remove(from, id);
      to.entries.set(id, entry);
      this.unprepared.add(to);
    }
  }

  prepare(): void {
    for (const open of this.unprepared) {
      const page = this.table.pageOf([...open.entries.values()]);
      this.encoded.set(open, { profileId: open.profileId, day: open.day, page, text: this.table.encode(page.entries) });
    }
    this.unprepared.clear();
  }

  /** Blocks are sent in the order listed, so the first that still holds something ends the search. */
  async tidyOutbox(): Promise<void> {
    for (const { key, profileId, range } of this.table.outbox.list()) {
      const days = this.table.days(profileId, range);
      const open = this.openPages(profileId);
      const pages = await this.table.load(profileId, days);
      const entries = days.flatMap((day, at) => [...(open.get(day)?.entries.values() ?? pages[at].entries)]);
      if (entries.some((entry) => entry.queued)) return;
      this.sentBlocks.push(key);
    }
  }

  writeTo(batch: Batch): void {
    this.prepare();
    for (const key of this.sentBlocks) batch[key] = ERASED;
    for (const { profileId, day, page, text } of this.encoded.values()) {
      batch[this.table.pageKey(profileId, day)] = text;
      if (page.entries.some((entry) => entry.queued)) batch[this.table.outbox.keyOf(profileId, day)] = '1';
    }
    for (const [key, days] of this.moved) batch[key] = JSON.stringify(days);
  }

  apply(): void {
    this.table.accept(this.encoded.values(), this.changed.length > 0);
    this.table.moved.accept(this.moved);
  }

  private dayOf(record: Omit<Held, 'updatedAt'>): number {
    return dayOf(this.table.paging.wallTimeOf(record));
  }

  private dayHolding(id: string): number {
    const { moved } = this.table;
    return (this.moved.size > 0 ? this.moved.get(moved.keyOf(id))?.[id] : undefined) ?? moved.dayHolding(id);
  }

  private remove(page: OpenPage<Held> | undefined, id: string): void {
    if (page?.entries.delete(id)) this.unprepared.add(page);
  }

  private noteMove(id: string, day: number): void {
    const key = this.table.moved.keyOf(id);
    const days = this.moved.get(key) ?? { ...this.table.moved.listAt(key) };
    days[id] = day;
    this.moved.set(key, days);
  }

  private openPages(profileId: string): Map<number, OpenPage<Held>> {
    let open = this.openByProfile.get(profileId);
    if (open) return open;
    // It becomes part of a key.
    if (!/^[\w-]+$/.test(profileId)) throw new StoreError('invalidRecord', `profile of ${this.table.name}`);
    this.openByProfile.set(profileId, (open = new Map()));
    return open;
  }

  private async open(profileId: string, wanted: Iterable<number>): Promise<void> {
    const open = this.openPages(profileId);
    const days = [...wanted].filter((day) => !open.has(day));
    (await this.table.load(profileId, days)).forEach((page, index) => {
      const entries = new Map<string, Entry<Held>>();
      for (const entry of page.entries) entries.set(entry.record.id, entry);
      open.set(days[index], { profileId, day: days[index], entries });
    });
  }
}
