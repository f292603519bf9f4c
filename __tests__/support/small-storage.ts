import { MemoryStorage } from '@/src/db/engine/memory-storage';

const sizeOf = (key: string, value?: string) => (value === undefined ? 0 : key.length + value.length);

/** Storage that refuses, whole, any write that would take it past its capacity. Keys take room too. */
export class SmallStorage extends MemoryStorage {
  capacity = Infinity;
  /** The most that it has held. */
  peak = 0;

  get used() {
    let used = 0;
    for (const [key, value] of this.values) used += sizeOf(key, value);
    return used;
  }

  async setMany(entries: Record<string, string>) {
    let { used } = this;
    for (const key in entries) used += sizeOf(key, entries[key]) - sizeOf(key, this.values.get(key));
    if (used > this.capacity) throw new Error('database or disk is full');
    this.peak = Math.max(this.peak, used);
    return super.setMany(entries);
  }
}
