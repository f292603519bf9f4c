import { pillSchema, profileSchema, type Records, reminderSchema } from '@/src/validators/records';

import { readDeviceFile } from './device-files';
import { type DeviceKey, DeviceValues } from './device-values';
import { bringUpToDate, MIGRATIONS } from './format';
import { ReadingTable } from './reading-table';
import { SmallTable } from './small-table';
import { Disk, type KeyValueStorage } from './storage';
import { type Edits, Transaction } from './transaction';

/** Called after each write, with the records it changed: none when it set only device values. */
export type StoreListener = (changed: Records) => void;

/** Everything the app keeps on the device. Memory only ever shows what is already on disk. */
export class Store {
  readonly profiles = new SmallTable('profiles/', profileSchema);
  readonly pills = new SmallTable('pills/', pillSchema);
  readonly reminders = new SmallTable('reminders/', reminderSchema);
  readonly readings: ReadingTable;
  /** Rises whenever a reading changes. */
  readingsVersion = 0;
  private readonly listeners = new Set<StoreListener>();
  private lastWrite: Promise<unknown> = Promise.resolve();

  private constructor(
    readonly disk: Disk,
    readonly device: DeviceValues,
    readonly now: () => number,
  ) {
    this.readings = new ReadingTable(disk);
  }

  static async open(storage: KeyValueStorage, now = (): number => Date.now()): Promise<Store> {
    const disk = await Disk.open(storage);
    await bringUpToDate(disk, MIGRATIONS);
    const store = new Store(disk, await DeviceValues.load(disk), now);
    await Promise.all([store.profiles.load(disk), store.pills.load(disk), store.reminders.load(disk)]);
    return store;
  }

  /** Runs `work` alone, after earlier writes, then stores its changes in one batch. If it throws, nothing is stored. */
  write<Result>(work: (transaction: Transaction) => Result | Promise<Result>): Promise<Result> {
    const written = this.lastWrite.then(async () => {
      const transaction = new Transaction(this);
      const result = await work(transaction);
      const changed = await transaction.commit();
      if (changed) this.announce(changed);
      return result;
    });
    this.lastWrite = written.catch(() => undefined);
    return written;
  }

  save(edits: Edits): Promise<void> {
    return this.write((transaction) => transaction.save(edits));
  }

  setDeviceValue<Value>(key: DeviceKey<Value>, value: Value): Promise<void> {
    return this.write((transaction) => transaction.setDeviceValue(key, value));
  }

  readDeviceFile(name: string): Promise<string | null> {
    return readDeviceFile(this.disk, name);
  }

  readonly subscribe = (listener: StoreListener): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  private announce(changed: Records): void {
    if (changed.readings.length > 0) this.readingsVersion += 1;
    // Each in its own promise: a listener that throws must not make a stored write look failed.
    for (const listener of this.listeners) void Promise.resolve(changed).then(listener);
  }
}
