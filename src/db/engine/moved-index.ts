import * as z from 'zod';

import { parsedJson } from '@/src/domain/parsed-json';

import type { Disk } from './disk';

const movedSchema = z.record(z.string(), z.int());
export type MovedDays = z.infer<typeof movedSchema>;

/** Where the records are that are not on the day their id names, listed under the id's last two digits. */
export class MovedIndex {
  private readonly lists = new Map<string, MovedDays>();
  private readonly folder: string;

  constructor(
    tableName: string,
    private readonly disk: Disk,
    private readonly dayNamedBy: (id: string) => number,
    private readonly scanPages: () => Promise<[id: string, day: number][]>,
  ) {
    this.folder = `moved/${tableName}/`;
  }

  keyOf(id: string): string {
    return this.folder + id.slice(-2);
  }

  /** Must come before `dayHolding` and `listAt` for these ids. */
  async load(ids: readonly string[]): Promise<void> {
    if (this.disk.keys.keysIn(this.folder).size === 0) return;
    await this.fill([...new Set(ids.map((id) => this.keyOf(id)))]);
  }

  /** Every record, of any profile, that has ever been given another date. */
  async ids(): Promise<string[]> {
    const keys = [...this.disk.keys.keysIn(this.folder)];
    await this.fill(keys);
    return keys.flatMap((key) => Object.keys(this.listAt(key)));
  }

  dayHolding(id: string): number {
    return (this.lists.size > 0 ? this.lists.get(this.keyOf(id))?.[id] : undefined) ?? this.dayNamedBy(id);
  }

  listAt(key: string): MovedDays {
    return this.lists.get(key) ?? {};
  }

  /** Takes in what a write has put on disk. */
  accept(lists: ReadonlyMap<string, MovedDays>): void {
    for (const [key, days] of lists) this.lists.set(key, days);
  }

  private async fill(keys: readonly string[]): Promise<void> {
    for (const [key, text] of await this.disk.read(keys.filter((each) => !this.lists.has(each)))) {
      const stored = movedSchema.safeParse(parsedJson(text)).data;
      const days = stored ?? (await this.rebuild(key));
      // A write that finished meanwhile has left a newer list.
      if (this.lists.has(key)) continue;
      this.lists.set(key, days);
      if (!stored) this.disk.damage.report(key, text, JSON.stringify(days));
    }
  }

  private async rebuild(key: string): Promise<MovedDays> {
    const held = await this.scanPages();
    return Object.fromEntries(held.filter(([id, day]) => this.keyOf(id) === key && day !== this.dayNamedBy(id)));
  }
}
