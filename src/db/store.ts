import { oneAtATime } from '@/src/domain/one-at-a-time';
import { homeDayOf } from '@/src/domain/readings/reading-id';
import type { Dated } from '@/src/validators/kind-rules';
import { recordKinds } from '@/src/validators/record-kinds';
import { RECORD_KINDS } from '@/src/validators/record-sets';
import type { AnyRecord, RecordKind, RecordOf, Records } from '@/src/validators/records';

import { DayTable } from './engine/day-table';
import { type DeviceKey, DeviceValues, FILE_PREFIX } from './engine/device-values';
import { Disk } from './engine/disk';
import { bringUpToDate } from './engine/migrations';
import { SmallTable } from './engine/small-table';
import type { KeyValueStorage } from './engine/storage';
import type { Table } from './engine/table';
import { MIGRATIONS, versionByKeys } from './storage/format';
import { repairAfterDamage, repairHalfWrite } from './storage/repair';
import { type Edits, Transaction } from './transaction';

/** Called after each write, with the records it changed: none when it set only device values. */
export type StoreListener = (changed: Records) => void;

type Tables = { readonly [Kind in RecordKind]: Table<RecordOf<Kind>> };

/** Everything the app keeps on the device. Memory only ever shows what is already on disk. */
export class Store implements Tables {
  readonly profiles: SmallTable<RecordOf<'profiles'>>;
  readonly pills: SmallTable<RecordOf<'pills'>>;
  readonly reminders: SmallTable<RecordOf<'reminders'>>;
  readonly readings: DayTable<RecordOf<'readings'>>;
  readonly doses: DayTable<RecordOf<'doses'>>;
  readonly device: DeviceValues;
  private readonly listeners = new Set<StoreListener>();
  private readonly inTurn = oneAtATime();
  private needsRepair = false;

  private constructor(
    readonly disk: Disk,
    readonly now: () => number,
  ) {
    this.device = new DeviceValues(disk);
    this.profiles = this.smallTable('profiles');
    this.pills = this.smallTable('pills');
    this.reminders = this.smallTable('reminders');
    this.readings = this.dayTable('readings');
    this.doses = this.dayTable('doses');
  }

  static async open(storage: KeyValueStorage, now = (): number => Date.now()): Promise<Store> {
    const disk = await Disk.open(storage);
    await bringUpToDate(disk, MIGRATIONS, versionByKeys);
    const store = new Store(disk, now);
    await Promise.all([store.device.open(), ...RECORD_KINDS.map((kind) => store.table(kind).open())]);
    if (disk.damagedJournal !== undefined) await repairHalfWrite(store, disk.damagedJournal);
    disk.damage.onFound = () => void store.repair();
    if (disk.damage.keys.length > 0) await store.repair();
    return store;
  }

  /** For code that serves every kind. */
  table(kind: RecordKind): Table<AnyRecord> {
    return this[kind] as Table<AnyRecord>;
  }

  /** Runs `work` alone, after earlier writes, then stores its changes in one batch. If it throws, nothing is stored. */
  write<Result>(work: (transaction: Transaction) => Result | Promise<Result>): Promise<Result> {
    return this.inTurn(async () => {
      await this.repairIfNeeded();
      return this.transact(work);
    });
  }

  save(edits: Edits): Promise<void> {
    return this.write((transaction) => transaction.save(edits));
  }

  setDeviceValue<Value>(key: DeviceKey<Value>, value: Value): Promise<void> {
    return this.write((transaction) => transaction.setDeviceValue(key, value));
  }

  async readDeviceFile(name: string): Promise<string | null> {
    return (await this.disk.read([FILE_PREFIX + name])).get(FILE_PREFIX + name) ?? null;
  }

  readonly subscribe = (listener: StoreListener): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  private async transact<Result>(work: (transaction: Transaction) => Result | Promise<Result>): Promise<Result> {
    const transaction = new Transaction(this);
    const result = await work(transaction);
    const changed = await transaction.commit();
    // Each in its own promise: a listener that throws must not make a stored write look failed.
    if (changed) for (const listener of this.listeners) void Promise.resolve(changed).then(listener);
    return result;
  }

  private repair(): Promise<void> {
    this.needsRepair = true;
    return this.inTurn(() => this.repairIfNeeded());
  }

  /** Never rejects. On a full disk the app goes on, and the next write tries again. */
  private async repairIfNeeded(): Promise<void> {
    if (!this.needsRepair) return;
    this.needsRepair = false;
    await this.transact((transaction) => repairAfterDamage(this, transaction)).catch(() => (this.needsRepair = true));
  }

  private smallTable<Kind extends RecordKind>(kind: Kind): SmallTable<RecordOf<Kind>> {
    return new SmallTable<RecordOf<Kind>>(kind, recordKinds[kind].schema, this.disk);
  }

  private dayTable<Kind extends RecordKind, Held extends RecordOf<Kind> & Dated>(kind: Kind): DayTable<Held> {
    const { schema, paging } = recordKinds[kind];
    return new DayTable(kind, schema, paging as DayTable<Held>['paging'], homeDayOf, this.disk);
  }
}
