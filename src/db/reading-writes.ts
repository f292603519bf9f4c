import { dayOf, wallTimeOf } from '@/src/domain/wall-clock';
import { idSchema, type Reading, type Unstamped } from '@/src/validators/records';

import { type DayPage, encodePage, isValidReading, pageOf } from './day-page';
import type { Entry, Resolve, Staged } from './entry';
import { StoreError } from './errors';
import { outboxKey } from './outbox-keys';
import { type MovedDays, movedKey, pageKey, type ReadingTable } from './reading-table';
import { type Batch, ERASED } from './storage';

interface OpenPage {
  profileId: string;
  day: number;
  entries: Map<string, Entry<Reading>>;
  /** While readings have only been added, the text that they can be appended to. */
  growth: { text: string; added: Entry<Reading>[] } | null;
}

const dayOfReading = (reading: Unstamped<Reading>): number => dayOf(wallTimeOf(reading));

/** One transaction's copies of the day pages that it touches. */
export class ReadingWrites implements Staged {
  readonly changed: Reading[] = [];
  private readonly openByProfile = new Map<string, Map<number, OpenPage>>();
  private readonly moved = new Map<string, MovedDays>();
  private readonly unprepared = new Set<OpenPage>();
  private readonly finished = new Map<OpenPage, { profileId: string; day: number; page: DayPage }>();

  constructor(private readonly table: ReadingTable) {}

  async put<Incoming extends Unstamped<Reading>>(
    readings: readonly Incoming[],
    resolve: Resolve<Incoming, Reading>,
  ): Promise<void> {
    await this.table.loadMoved(readings.map((reading) => reading.id));
    for (const incoming of readings) {
      const heldDay = this.dayHolding(incoming.id);
      const open = this.openPages(incoming.profileId);
      if (!open.has(heldDay)) await this.openAll(incoming.profileId, readings);
      const from = open.get(heldDay) as OpenPage;
      const held = from.entries.get(incoming.id);
      const entry = resolve(incoming, held);
      if (!entry) continue;
      if (!isValidReading(entry.record)) throw new StoreError('invalidRecord', `reading ${incoming.id}`);

      if (held) from.growth = null;
      const day = dayOfReading(entry.record);
      if (day !== heldDay) {
        if (from.entries.delete(incoming.id)) this.unprepared.add(from);
        if (!open.has(day)) await this.openAll(incoming.profileId, readings);
        this.noteMove(incoming.id, day);
      }
      const to = open.get(day) as OpenPage;
      to.entries.set(incoming.id, entry);
      to.growth?.added.push(entry);
      this.unprepared.add(to);
      this.changed.push(entry.record);
    }
  }

  /** Encodes the pages changed so far. A long write calls this between its steps, to leave little for the commit. */
  prepare(): void {
    for (const open of this.unprepared) {
      const { profileId, day, growth } = open;
      const entries = [...open.entries.values()];
      const text = encodePage(pageKey(profileId, day), growth?.added ?? entries, growth?.text);
      this.finished.set(open, { profileId, day, page: pageOf(entries, text) });
    }
    this.unprepared.clear();
  }

  writeTo(batch: Batch): void {
    this.prepare();
    for (const { profileId, day, page } of this.finished.values()) {
      batch[pageKey(profileId, day)] = page.text;
      if (page.entries.some((entry) => entry.queued)) batch[outboxKey(profileId, day)] = '1';
    }
    for (const [key, days] of this.moved) batch[key] = JSON.stringify(days);
  }

  apply(): void {
    this.table.accept([...this.finished.values()], this.moved);
  }

  private dayHolding(id: string): number {
    return (this.moved.size > 0 ? this.moved.get(movedKey(id))?.[id] : undefined) ?? this.table.dayHolding(id);
  }

  private noteMove(id: string, day: number): void {
    const key = movedKey(id);
    const days = this.moved.get(key) ?? { ...this.table.movedDays(key) };
    days[id] = day;
    this.moved.set(key, days);
  }

  private openPages(profileId: string): Map<number, OpenPage> {
    let open = this.openByProfile.get(profileId);
    if (open) return open;
    if (!idSchema.safeParse(profileId).success) throw new StoreError('invalidRecord', 'profile of a reading');
    this.openByProfile.set(profileId, (open = new Map()));
    return open;
  }

  /** Opens, in one read, every page that this profile's readings may leave or enter. */
  private async openAll(profileId: string, readings: readonly Unstamped<Reading>[]): Promise<void> {
    const open = this.openPages(profileId);
    const touched = new Set<number>();
    for (const reading of readings) {
      if (reading.profileId === profileId) touched.add(this.dayHolding(reading.id)).add(dayOfReading(reading));
    }
    const days = [...touched].filter((day) => !open.has(day));
    (await this.table.load(profileId, days)).forEach((page, index) => {
      const entries = new Map<string, Entry<Reading>>();
      for (const entry of page.entries) entries.set(entry.record.id, entry);
      const text = entries.size > 0 ? page.text : ERASED;
      open.set(days[index], { profileId, day: days[index], entries, growth: { text, added: [] } });
    });
  }
}
