import { Catalog, type Name } from './catalog';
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

/** The value of each key in turn: undefined where it is absent or erased. */
async function valuesOf(storage: KeyValueStorage, keys: readonly string[]): Promise<(string | undefined)[]> {
  const values: (string | undefined)[] = [];
  for (const chunk of inChunks(keys)) {
    const found = await storage.getMany(chunk).catch((cause: unknown) => {
      throw new StoreError('readFailed', chunk[0], cause);
    });
    values.push(...chunk.map((key) => found[key] || undefined));
  }
  return values;
}

/** The storage together with the catalog of its keys, so that asking for an absent key costs nothing. */
export class Disk {
  private constructor(
    private readonly storage: KeyValueStorage,
    private current: Catalog,
    private stored: Catalog,
  ) {}

  /** Without a readable catalog the keys are listed, and the next write stores a new one. */
  static async open(storage: KeyValueStorage): Promise<Disk> {
    const stored = await Catalog.load((keys) => valuesOf(storage, keys)).catch(() => undefined);
    if (stored) return new Disk(storage, stored, stored);
    const keys = await storage.getAllKeys().catch((cause: unknown) => {
      throw new StoreError('readFailed', 'list of keys', cause);
    });
    return new Disk(storage, Catalog.of(keys), Catalog.EMPTY);
  }

  get catalog(): Catalog {
    return this.current;
  }

  keysUnder(prefix: string): string[] {
    return this.current.keysUnder(prefix);
  }

  /** Absent and erased keys are left out of the result. */
  async read(keys: readonly string[]): Promise<Map<string, string>> {
    const present = keys.filter((key) => this.current.has(key));
    const found = new Map<string, string>();
    (await valuesOf(this.storage, present)).forEach((value, at) => value && found.set(present[at], value));
    return found;
  }

  /** The value of each name in turn, if it has one. Cheaper than `read` for many keys of one folder. */
  async readIn(folder: string, names: readonly Name[]): Promise<(string | undefined)[]> {
    const present = this.current.namesIn(folder);
    const keys = names.filter((name) => present.has(name)).map((name) => folder + name);
    const values = await valuesOf(this.storage, keys);
    let next = 0;
    return keys.length === names.length
      ? values
      : names.map((name) => (present.has(name) ? values[next++] : undefined));
  }

  /** Adds the catalog's changes to `batch`. Writes must not overlap. */
  async write(batch: Batch): Promise<void> {
    const keys = Object.keys(batch);
    const next = this.current.with(keys, (key) => batch[key] !== ERASED);
    await this.storage.setMany(Object.assign(batch, next.changesSince(this.stored))).catch((cause: unknown) => {
      throw new StoreError('writeFailed', 'batch', cause);
    });
    this.current = this.stored = next;
    // Only tidying: an erased key that stays behind still reads as absent.
    const erased = keys.filter((key) => batch[key] === ERASED);
    for (const chunk of inChunks(erased)) await this.storage.removeMany(chunk).catch(() => undefined);
  }
}
