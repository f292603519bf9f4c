import { StoreError } from './errors';

/** The part of AsyncStorage 3 that the store uses. `setMany` must be atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Values to write in one step. Only writes are atomic, so a key is removed by writing `ERASED` to it. */
export type Batch = Record<string, string>;
export const ERASED = '';

// Android's SQLite binds at most 999 variables in one statement.
const KEYS_PER_CALL = 500;

function inChunks(keys: readonly string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / KEYS_PER_CALL) }, (_, index) =>
    keys.slice(index * KEYS_PER_CALL, (index + 1) * KEYS_PER_CALL),
  );
}

/** The storage together with its list of keys, so that asking for an absent key costs nothing. */
export class Disk {
  private constructor(
    private readonly storage: KeyValueStorage,
    readonly keys: Set<string>,
  ) {}

  static async open(storage: KeyValueStorage): Promise<Disk> {
    try {
      return new Disk(storage, new Set(await storage.getAllKeys()));
    } catch (cause) {
      throw new StoreError('readFailed', 'list of keys', cause);
    }
  }

  keysUnder(prefix: string): string[] {
    return [...this.keys].filter((key) => key.startsWith(prefix));
  }

  /** Absent and erased keys are left out of the result. */
  async read(keys: readonly string[]): Promise<Map<string, string>> {
    const values = new Map<string, string>();
    for (const chunk of inChunks(keys.filter((key) => this.keys.has(key)))) {
      const found = await this.storage.getMany(chunk).catch((cause: unknown) => {
        throw new StoreError('readFailed', chunk[0], cause);
      });
      for (const key of chunk) {
        const value = found[key];
        if (value) values.set(key, value);
      }
    }
    return values;
  }

  async write(batch: Batch): Promise<void> {
    await this.storage.setMany(batch).catch((cause: unknown) => {
      throw new StoreError('writeFailed', 'batch', cause);
    });
    const erased: string[] = [];
    for (const key in batch) {
      if (batch[key] === ERASED) {
        this.keys.delete(key);
        erased.push(key);
      } else this.keys.add(key);
    }
    // Only tidying: an erased key that stays behind still reads as absent.
    for (const chunk of inChunks(erased)) await this.storage.removeMany(chunk).catch(() => undefined);
  }
}
