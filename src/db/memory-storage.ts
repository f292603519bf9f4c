import type { KeyValueStorage } from './storage';

/** Storage for command-line tools, benchmarks and tests. */
export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    const found: Record<string, string | null> = Object.create(null);
    for (const key of keys) found[key] = this.values.get(key) ?? null;
    return found;
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    for (const key in entries) this.values.set(key, entries[key]);
  }

  async removeMany(keys: string[]): Promise<void> {
    for (const key of keys) this.values.delete(key);
  }
}
