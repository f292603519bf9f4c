import { oneAtATime } from '@/src/domain/one-at-a-time';
import type { Records } from '@/src/validators/records';

import { type DeviceKey, FILE_PREFIX } from './engine/device-values';
import type { Disk } from './engine/disk';
import { Tables } from './tables';
import { type Edits, Transaction } from './transaction';

/** Called after each write, with the records it changed: none when it set only device values. */
export type StoreListener = (changed: Records) => void;

/** The tables, and the one way to write to them. */
export class Store extends Tables {
  private readonly listeners = new Set<StoreListener>();
  private readonly inTurn = oneAtATime();
  private needsRepair = false;

  constructor(
    disk: Disk,
    now: () => number,
    private readonly repairAfterDamage: (store: Store, transaction: Transaction) => Promise<void>,
  ) {
    super(disk, now);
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

  repair(): Promise<void> {
    this.needsRepair = true;
    return this.inTurn(() => this.repairIfNeeded());
  }

  /** Never rejects. On a full disk the app goes on, and the next write tries again. */
  private async repairIfNeeded(): Promise<void> {
    if (!this.needsRepair) return;
    this.needsRepair = false;
    await this.transact((transaction) => this.repairAfterDamage(this, transaction)).catch(
      () => (this.needsRepair = true),
    );
  }
}
