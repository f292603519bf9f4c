import { type KeyValueStorage, MAX_KEYS_PER_CALL, MAX_VALUE_BYTES } from './storage';

function refuseTooMany(keys: readonly string[]): void {
  if (keys.length > MAX_KEYS_PER_CALL) throw new Error('too many SQL variables');
}

const isTooLarge = (value: string): boolean =>
  value.length * 3 > MAX_VALUE_BYTES && new TextEncoder().encode(value).length > MAX_VALUE_BYTES;

/** Storage for command-line tools, benchmarks and tests. It refuses what Android refuses. */
export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    refuseTooMany(keys);
    const found: Record<string, string | null> = Object.create(null);
    for (const key of keys) found[key] = this.values.get(key) ?? null;
    return found;
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    refuseTooMany(Object.keys(entries));
    if (Object.values(entries).some(isTooLarge)) throw new Error('Row too big to fit into CursorWindow');
    for (const key in entries) this.values.set(key, entries[key]);
  }

  async removeMany(keys: string[]): Promise<void> {
    refuseTooMany(keys);
    for (const key of keys) this.values.delete(key);
  }
}
