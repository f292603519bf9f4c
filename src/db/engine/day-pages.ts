import type * as z from 'zod';

import { parsedJson } from '@/src/domain/parsed-json';
import { dayOf, type DayRange } from '@/src/domain/time/wall-clock';
import type { Dated, DayPaging } from '@/src/validators/kind-rules';

import type { Disk } from './disk';
import { MovedIndex } from './moved-index';
import { OutboxBlocks } from './outbox-blocks';
import { RowCodec } from './row-codec';
import { ERASED } from './storage';
import type { Entry } from './table';

/** One profile's records for one wall-clock day, oldest first. */
export interface DayPage<Held> {
  entries: readonly Entry<Held>[];
  live: readonly Held[];
}

export interface Latest<Held> {
  records: Held[];
  hasMore: boolean;
}

const EMPTY_PAGE: DayPage<never> = { entries: [], live: [] };
const FIRST_PAGES = 6;
const PAGES_PER_STEP = 32;

/** Reads a dated kind a day at a time, so that the cost of a screen follows what it shows and not the history. */
export class DayPages<Held extends Dated> {
  version = 0;
  readonly codec: RowCodec<Held>;
  readonly moved: MovedIndex;
  readonly outbox: OutboxBlocks;
  private readonly pagesByProfile = new Map<string, Map<number, DayPage<Held>>>();
  private readonly daysByProfile = new Map<string, number[]>();

  constructor(
    readonly name: string,
    schema: z.ZodObject,
    readonly paging: DayPaging<Held>,
    dayNamedBy: (id: string) => number,
    private readonly disk: Disk,
  ) {
    this.codec = new RowCodec(schema, paging.columns);
    this.outbox = new OutboxBlocks(name, disk.keys);
    this.moved = new MovedIndex(name, disk, dayNamedBy, () => this.daysOfAll());
  }

  async open(): Promise<void> {}

  profileIds(): string[] {
    return this.disk.keys.foldersUnder(`${this.name}/`).map((folder) => folder.split('/')[1]);
  }

  /** The days that have a page, ascending. A page may hold only deleted records. */
  days(profileId: string, range?: DayRange): readonly number[] {
    let days = this.daysByProfile.get(profileId);
    if (!days) {
      const folder = `${this.name}/${profileId}/`;
      days = Array.from(this.disk.keys.keysIn(folder), (key) => Number(key.slice(folder.length))).sort((a, b) => a - b);
      this.daysByProfile.set(profileId, days);
    }
    return range ? days.filter((day) => day >= range.firstDay && day <= range.lastDay) : days;
  }

  /** Live records, oldest first; all of them when no range is given. */
  async live(profileId: string, range?: DayRange): Promise<Held[]> {
    const records: Held[] = [];
    for (const page of await this.load(profileId, this.days(profileId, range))) {
      for (const record of page.live) records.push(record);
    }
    return records;
  }

  async entries(profileId?: string, range?: DayRange): Promise<Entry<Held>[]> {
    const pages: DayPage<Held>[][] = [];
    for (const id of profileId ? [profileId] : this.profileIds()) pages.push(await this.load(id, this.days(id, range)));
    return pages.flat().flatMap((page) => page.entries);
  }

  /** Live records, newest first, in whole days until there are at least `count`. */
  async latest(profileId: string, count: number): Promise<Latest<Held>> {
    const days = this.days(profileId);
    const records: Held[] = [];
    let unread = days.length;
    for (let step = FIRST_PAGES; unread > 0 && records.length < count; step = PAGES_PER_STEP) {
      const pages = await this.load(profileId, days.slice(Math.max(0, unread - step), unread));
      for (let page = pages.pop(); page && records.length < count; page = pages.pop()) {
        for (let index = page.live.length - 1; index >= 0; index -= 1) records.push(page.live[index]);
        unread -= 1;
      }
    }
    return { records, hasMore: unread > 0 };
  }

  /** The held version of each id that is known, deleted or not. */
  async find(profileId: string, ids: readonly string[]): Promise<Map<string, Held>> {
    await this.moved.load(ids);
    const wanted = new Set(ids);
    const found = new Map<string, Held>();
    for (const page of await this.load(profileId, [...new Set(ids.map((id) => this.moved.dayHolding(id)))])) {
      for (const { record } of page.entries) if (wanted.has(record.id)) found.set(record.id, record);
    }
    return found;
  }

  async load(profileId: string, days: readonly number[]): Promise<DayPage<Held>[]> {
    const pages = this.pagesOf(profileId);
    const missing = days.filter((day) => !pages.has(day));
    const keys = missing.map((day) => this.pageKey(profileId, day));
    const texts = await this.disk.read(keys);
    missing.forEach((day, at) => {
      const text = texts.get(keys[at]);
      // A write that finished during this read has left a newer page.
      if (text && !pages.has(day)) pages.set(day, this.decode(keys[at], text, profileId));
    });
    return days.map((day) => pages.get(day) ?? EMPTY_PAGE);
  }

  get mayHaveQueued(): boolean {
    return this.outbox.list().length > 0;
  }

  async queued(limit: number): Promise<Held[]> {
    const records: Held[] = [];
    for (const { profileId, range } of this.outbox.list()) {
      if (records.length >= limit) break;
      for (const { record, queued } of await this.entries(profileId, range)) if (queued) records.push(record);
    }
    return records.slice(0, limit);
  }

  pageKey(profileId: string, day: number): string {
    return `${this.name}/${profileId}/${day}`;
  }

  /** Sorts `entries` in place. */
  pageOf(entries: Entry<Held>[]): DayPage<Held> {
    const { wallTimeOf } = this.paging;
    const byTime = ({ record: a }: Entry<Held>, { record: b }: Entry<Held>): number =>
      wallTimeOf(a) - wallTimeOf(b) || (a.id < b.id ? -1 : 1);
    const live: Held[] = [];
    for (const { record } of entries.sort(byTime)) if (!record.deleted) live.push(record);
    return { entries, live };
  }

  encode(entries: readonly Entry<Held>[]): string {
    return entries.length > 0 ? JSON.stringify(entries.map((entry) => this.codec.encode(entry))) : ERASED;
  }

  /** Takes in what a write has put on disk. */
  accept(pages: Iterable<{ profileId: string; day: number; page: DayPage<Held> }>, hasNews: boolean): void {
    for (const { profileId, day, page } of pages) {
      const held = this.pagesOf(profileId);
      if (!held.get(day)?.entries.length || page.entries.length === 0) this.daysByProfile.delete(profileId);
      held.set(day, page);
    }
    if (hasNews) this.version += 1;
  }

  /** A damaged page keeps the rows that can still be read. */
  private decode(key: string, text: string, profileId: string): DayPage<Held> {
    const rows = parsedJson(text);
    const entries: Entry<Held>[] = [];
    for (const row of Array.isArray(rows) ? rows : []) {
      const entry = this.codec.decode(row, profileId);
      if (entry) entries.push(entry);
    }
    if (!Array.isArray(rows) || entries.length < rows.length) this.disk.damage.report(key, text, this.encode(entries));
    return this.pageOf(entries);
  }

  private async daysOfAll(): Promise<[id: string, day: number][]> {
    return (await this.entries()).map(({ record }) => [record.id, dayOf(this.paging.wallTimeOf(record))]);
  }

  private pagesOf(profileId: string): Map<number, DayPage<Held>> {
    let pages = this.pagesByProfile.get(profileId);
    if (!pages) this.pagesByProfile.set(profileId, (pages = new Map()));
    return pages;
  }
}
