import type {
  AnyRecord,
  Pill,
  Profile,
  Reading,
  RecordKind,
  RecordOf,
  Records,
  Reminder,
  Unstamped,
} from '@/src/validators/records';

import { deviceFileBatch } from './device-files';
import type { DeviceKey } from './device-values';
import { type Entry, localEdit } from './entry';
import { StoreError } from './errors';
import { ReadingWrites } from './reading-writes';
import { SmallWrites } from './small-table';
import type { Batch } from './storage';
import type { Store } from './store';

export type Edits = { [Kind in RecordKind]?: readonly Unstamped<RecordOf<Kind>>[] };

/** A `Resolve` that serves every kind of record. */
export type ResolveAny = <Held extends AnyRecord>(incoming: Held, held: Entry<Held> | undefined) => Entry<Held> | null;

/** Collects changes, which reach the disk together or not at all. Reads from the store do not see them yet. */
export class Transaction {
  readonly profiles: SmallWrites<Profile>;
  readonly pills: SmallWrites<Pill>;
  readonly reminders: SmallWrites<Reminder>;
  readonly readings: ReadingWrites;
  /** Raw keys, for bookkeeping inside src/db. */
  readonly batch: Batch = {};
  private readonly deviceTexts = new Map<string, string>();
  private readonly onlyMarked = new Set<AnyRecord>();

  constructor(private readonly store: Store) {
    this.profiles = new SmallWrites(store.profiles);
    this.pills = new SmallWrites(store.pills);
    this.reminders = new SmallWrites(store.reminders);
    this.readings = new ReadingWrites(store.readings);
  }

  /** Adds or replaces records as edits made on this device: stamped, and queued for sync. */
  async save({ profiles = [], pills = [], reminders = [], readings = [] }: Edits): Promise<void> {
    const now = this.store.now();
    this.profiles.put(profiles, localEdit<Profile>(now));
    this.pills.put(pills, localEdit<Pill>(now));
    this.reminders.put(reminders, localEdit<Reminder>(now));
    await this.readings.put(readings, localEdit<Reading>(now));
  }

  /** Writes records that already have their stamps. */
  async put({ profiles, pills, reminders, readings }: Records, resolve: ResolveAny): Promise<void> {
    this.profiles.put<Profile>(profiles, resolve);
    this.pills.put<Pill>(pills, resolve);
    this.reminders.put<Reminder>(reminders, resolve);
    await this.readings.put<Reading>(readings, resolve);
  }

  /** Sets the sync mark of those records that are still held in this version. Listeners hear of no change. */
  mark(records: Records, queued: boolean): Promise<void> {
    return this.put(records, (incoming, held) => {
      if (held?.record.updatedAt !== incoming.updatedAt || held.queued === queued) return null;
      this.onlyMarked.add(held.record);
      return { record: held.record, queued };
    });
  }

  setDeviceValue<Value>({ key, schema }: DeviceKey<Value>, value: Value): void {
    if (!schema.safeParse(value).success) throw new StoreError('invalidRecord', key);
    this.deviceTexts.set(key, JSON.stringify(value));
  }

  /** Null removes the file. */
  setDeviceFile(name: string, text: string | null): void {
    Object.assign(this.batch, deviceFileBatch(this.store.disk, name, text));
  }

  /** Gives the records that changed, or null when there was nothing to write. */
  async commit(): Promise<Records | null> {
    const { profiles, pills, reminders, readings, batch } = this;
    const tables = [profiles, pills, reminders, readings];
    for (const table of tables) table.writeTo(batch);
    for (const [key, text] of this.deviceTexts) batch[key] = text;
    if (Object.keys(batch).length === 0) return null;

    await this.store.disk.write(batch);
    for (const table of tables) table.apply();
    for (const [key, text] of this.deviceTexts) this.store.device.accept(key, text);
    return {
      profiles: profiles.changed,
      pills: pills.changed,
      reminders: reminders.changed,
      readings:
        this.onlyMarked.size > 0 ? readings.changed.filter((each) => !this.onlyMarked.has(each)) : readings.changed,
    };
  }
}
