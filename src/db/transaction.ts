import { withoutContent } from '@/src/validators/record-kinds';
import { isLiveRecord, RECORD_KINDS, recordsBy } from '@/src/validators/record-sets';
import type { AnyRecord, RecordKind, RecordOf, Records, Unstamped } from '@/src/validators/records';

import { type DeviceKey, FILE_PREFIX } from './engine/device-values';
import { StoreError } from './engine/errors';
import { type Batch, ERASED, erasing } from './engine/storage';
import type { Writes } from './engine/table';
import { asEdit, type ResolveAny } from './sync/stamps';
import type { Tables } from './tables';

export type Edits = { [Kind in RecordKind]?: readonly Unstamped<RecordOf<Kind>>[] };

/** Collects changes, which reach the disk together or not at all. Reads from the store do not see them yet. */
export class Transaction {
  private readonly writes = new Map<RecordKind, Writes<AnyRecord>>();
  private readonly deviceTexts = new Map<string, string>();
  private readonly rawValues: Batch = {};

  constructor(private readonly store: Tables) {}

  /** Adds or replaces records as edits made on this device: stamped, and queued for sync. */
  async save(edits: Edits, stamp = asEdit(this.store.now())): Promise<void> {
    await this.put(edits as Partial<Records>, (incoming, held, kind) => {
      if (!('profileId' in incoming) || incoming.deleted) return stamp(incoming, held, kind);
      const profileId = this.ownerFor(incoming.profileId);
      return stamp(profileId === incoming.profileId ? incoming : { ...incoming, profileId }, held, kind);
    });
  }

  /** Writes what `resolve` decides for each record. A deletion is stored without its content. */
  async put(records: Partial<Records>, resolve: ResolveAny): Promise<void> {
    for (const kind of RECORD_KINDS) {
      const list: readonly AnyRecord[] | undefined = records[kind];
      if (!list?.length) continue;
      await this.writesTo(kind).put(list, (incoming, held) => {
        const entry = resolve(incoming, held, kind);
        if (!entry || entry === 'erase' || !entry.record.deleted || entry.record === held?.record) return entry;
        return { record: withoutContent(kind, entry.record), queued: entry.queued };
      });
    }
  }

  /** Queues or unqueues those records that are still held in this version. Listeners hear of no change. */
  setQueued(records: Records, queued: boolean): Promise<void> {
    return this.put(records, (incoming, held) =>
      held?.record.updatedAt !== incoming.updatedAt || held.queued === queued ? null : { record: held.record, queued },
    );
  }

  /** Leaves no trace of these records on this device, and tells no other. */
  erase(records: Partial<Records>): Promise<void> {
    return this.put(records, () => 'erase');
  }

  /** The records changed so far, as they will be stored. */
  get changed(): Records {
    return recordsBy((kind) => this.writes.get(kind)?.changed ?? []);
  }

  /** Does the encoding so far. A long write calls this between its steps, to leave little for the commit. */
  prepare(): void {
    for (const writes of this.writes.values()) writes.prepare();
  }

  async tidyOutbox(): Promise<void> {
    for (const kind of RECORD_KINDS) await this.writesTo(kind).tidyOutbox();
  }

  /** Unlike the store, sees what this transaction has set. */
  deviceValue<Value>(key: DeviceKey<Value>): Value {
    const text = this.deviceTexts.get(key.key);
    return text === undefined ? this.store.device.get(key) : key.schema.parse(JSON.parse(text));
  }

  setDeviceValue<Value>({ key, schema }: DeviceKey<Value>, value: Value): void {
    if (!schema.safeParse(value).success) throw new StoreError('invalidRecord', key);
    this.deviceTexts.set(key, JSON.stringify(value));
  }

  /** Device-only text of any length, read on demand. Null removes the file. */
  setDeviceFile(name: string, text: string | null): void {
    this.rawValues[FILE_PREFIX + name] = text ?? ERASED;
  }

  eraseFolder(prefix: string): void {
    Object.assign(this.rawValues, erasing(this.store.disk.keys.keysUnder(prefix)));
  }

  /** Gives the records that changed, or null when there was nothing to write. */
  async commit(): Promise<Records | null> {
    const { disk, device } = this.store;
    const { damage } = disk;
    const batch = { ...damage.batchFor(this.store.now()), ...this.rawValues, ...Object.fromEntries(this.deviceTexts) };
    for (const writes of this.writes.values()) writes.writeTo(batch);
    if (Object.keys(batch).length === 0) return null;

    await disk.write(batch);
    damage.forgetWritten(batch);
    for (const writes of this.writes.values()) writes.apply();
    for (const [key, text] of this.deviceTexts) device.accept(key, text);
    return this.changed;
  }

  private writesTo(kind: RecordKind): Writes<AnyRecord> {
    let writes = this.writes.get(kind);
    if (!writes) this.writes.set(kind, (writes = this.store.table(kind).stage()));
    return writes;
  }

  /** What is saved to a deleted or merged profile would be on no screen. */
  private ownerFor(profileId: string): string {
    const stored = this.store.profiles.get(profileId);
    if (!stored || isLiveRecord(stored)) return profileId;
    const id = this.store.ownerAfterMerges(profileId);
    if (this.store.profiles.get(id)?.deleted) throw new StoreError('profileGone', id);
    return id;
  }
}
