import * as z from 'zod';

import type { Outline } from '@/src/domain/csv/duplicates';
import { homeDayOf } from '@/src/domain/reading-id';
import type { DayRange } from '@/src/domain/wall-clock';
import type { Reading } from '@/src/validators/records';

import { type Name, numbersAmong } from './catalog';
import { type DayPage, decodeOutlines, decodePage } from './day-page';
import type { Entry } from './entry';
import { decodeOrDamaged } from './errors';
import { type Disk, ERASED } from './storage';

const PAGE_PREFIX = 'readings/';
const MOVED_PREFIX = 'moved/';
const pageFolder = (profileId: string): string => `${PAGE_PREFIX}${profileId}/`;
export const pageKey = (profileId: string, day: number): string => pageFolder(profileId) + day;

/** Readings that are not on the day their id names are listed under the id's last two digits. */
export const movedKey = (id: string): string => MOVED_PREFIX + id.slice(-2);
const movedSchema = z.record(z.string(), z.int());
export type MovedDays = z.infer<typeof movedSchema>;
const decodeMoved = (text: string): MovedDays => movedSchema.parse(JSON.parse(text));

export const EMPTY_PAGE: DayPage = { entries: [], live: [], text: ERASED };
const PAGES_PER_STEP = 32;

export interface Latest {
  readings: Reading[];
  hasMore: boolean;
}

/** Reads readings a day at a time, so that the cost of a screen follows what it shows and not the history. */
export class ReadingTable {
  private readonly pagesByProfile = new Map<string, Map<number, DayPage>>();
  private readonly moved = new Map<string, MovedDays>();
  private readonly sortedDays = new WeakMap<ReadonlySet<Name>, number[]>();

  constructor(private readonly disk: Disk) {}

  /** Every profile that has stored readings, whether or not the profile itself has arrived. */
  profileIds(): string[] {
    return this.disk.catalog.foldersUnder(PAGE_PREFIX).map((folder) => folder.slice(PAGE_PREFIX.length, -1));
  }

  /** The days that have a page, ascending. A page may hold only deleted readings. */
  days(profileId: string): readonly number[] {
    const names = this.disk.catalog.namesIn(pageFolder(profileId));
    const days = this.sortedDays.get(names) ?? numbersAmong(names);
    this.sortedDays.set(names, days);
    return days;
  }

  /** Live readings, oldest first; all of them when no range is given. */
  async live(profileId: string, range?: DayRange): Promise<Reading[]> {
    const readings: Reading[] = [];
    for (const page of await this.load(profileId, this.daysIn(profileId, range))) {
      for (const reading of page.live) readings.push(reading);
    }
    return readings;
  }

  /** Like `live`, with the deleted ones and the sync marks. */
  async entries(profileId: string, range?: DayRange): Promise<Entry<Reading>[]> {
    return (await this.load(profileId, this.daysIn(profileId, range))).flatMap((page) => page.entries);
  }

  /** Live readings, newest first, in whole days until there are at least `count`. */
  async latest(profileId: string, count: number): Promise<Latest> {
    const days = this.days(profileId);
    const readings: Reading[] = [];
    let unread = days.length;
    for (let step = 4; unread > 0 && readings.length < count; step = Math.min(step * 4, PAGES_PER_STEP)) {
      const pages = await this.load(profileId, days.slice(Math.max(0, unread - step), unread));
      for (let page = pages.pop(); page && readings.length < count; page = pages.pop()) {
        for (let index = page.live.length - 1; index >= 0; index -= 1) readings.push(page.live[index]);
        unread -= 1;
      }
    }
    return { readings, hasMore: unread > 0 };
  }

  /** The held version of each id that is known, deleted or not. */
  async find(profileId: string, ids: readonly string[]): Promise<Map<string, Reading>> {
    await this.loadMoved(ids);
    const wanted = new Set(ids);
    const found = new Map<string, Reading>();
    for (const page of await this.load(profileId, [...new Set(ids.map((id) => this.dayHolding(id)))])) {
      for (const { record } of page.entries) if (wanted.has(record.id)) found.set(record.id, record);
    }
    return found;
  }

  async load(profileId: string, days: readonly number[]): Promise<DayPage[]> {
    const pages = this.pagesOf(profileId);
    const missing = days.filter((day) => !pages.has(day));
    (await this.disk.readIn(pageFolder(profileId), missing)).forEach((text, at) => {
      const day = missing[at];
      // A write that finished during this read has left a newer page.
      if (text && !pages.has(day))
        pages.set(
          day,
          decodeOrDamaged(pageKey(profileId, day), () => decodePage(text, profileId)),
        );
    });
    return days.map((day) => pages.get(day) ?? EMPTY_PAGE);
  }

  /** Enough of each day's live readings to compare them, oldest first. Much cheaper than `load`, and keeps nothing. */
  async outlines(profileId: string, days: readonly number[]): Promise<Outline[][]> {
    const texts = await this.disk.readIn(pageFolder(profileId), days);
    return decodeOrDamaged(pageFolder(profileId), () =>
      texts.map((text, at) => (text ? decodeOutlines(text, days[at]) : [])),
    );
  }

  /** Must come before `dayHolding` and `movedDays` for these ids. */
  async loadMoved(ids: readonly string[]): Promise<void> {
    if (this.disk.catalog.namesIn(MOVED_PREFIX).size === 0) return;
    const oneIdPerKey = new Map(ids.map((id) => [id.slice(-2), id]));
    await this.fillMoved([...oneIdPerKey.values()].map(movedKey));
  }

  /** Every reading, of any profile, that has ever been given another date. */
  async movedIds(): Promise<string[]> {
    const keys = this.disk.keysUnder(MOVED_PREFIX);
    await this.fillMoved(keys);
    return keys.flatMap((key) => Object.keys(this.movedDays(key)));
  }

  dayHolding(id: string): number {
    return (this.moved.size > 0 ? this.moved.get(movedKey(id))?.[id] : undefined) ?? homeDayOf(id);
  }

  movedDays(key: string): MovedDays {
    return this.moved.get(key) ?? {};
  }

  /** Takes in what a write has put on disk. */
  accept(pages: readonly { profileId: string; day: number; page: DayPage }[], moved: Map<string, MovedDays>): void {
    for (const { profileId, day, page } of pages) this.pagesOf(profileId).set(day, page);
    for (const [key, days] of moved) this.moved.set(key, days);
  }

  private pagesOf(profileId: string): Map<number, DayPage> {
    let pages = this.pagesByProfile.get(profileId);
    if (!pages) this.pagesByProfile.set(profileId, (pages = new Map()));
    return pages;
  }

  private async fillMoved(keys: readonly string[]): Promise<void> {
    for (const [key, text] of await this.disk.read(keys.filter((each) => !this.moved.has(each)))) {
      if (!this.moved.has(key))
        this.moved.set(
          key,
          decodeOrDamaged(key, () => decodeMoved(text)),
        );
    }
  }

  private daysIn(profileId: string, range?: DayRange): readonly number[] {
    const days = this.days(profileId);
    return range ? days.filter((day) => day >= range.firstDay && day <= range.lastDay) : days;
  }
}
