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

/** SQLite before Android 12 binds no more variables in a statement, and `setMany` reads back what it wrote. */
export const MAX_KEYS_PER_CALL = 999;
/** Android cannot read back a larger row. */
export const MAX_VALUE_BYTES = 2_000_000;

export function inCalls(keys: readonly string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS_PER_CALL) }, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );
}

/** The value of each key in turn, `ERASED` where it has none. */
export async function getAll(storage: KeyValueStorage, keys: readonly string[]): Promise<string[]> {
  const values: string[] = [];
  for (const call of inCalls(keys)) {
    const found = await storage.getMany(call);
    for (const key of call) values.push(found[key] ?? ERASED);
  }
  return values;
}

/** Not atomic beyond one call's keys. */
export async function setAll(storage: KeyValueStorage, batch: Batch): Promise<void> {
  for (const call of inCalls(Object.keys(batch))) {
    await storage.setMany(Object.fromEntries(call.map((key) => [key, batch[key]])));
  }
}

/** Only tidying, so it never fails: an erased key that stays behind still reads as absent. */
export async function removeErased(storage: KeyValueStorage, batch: Batch): Promise<void> {
  const erased = Object.keys(batch).filter((key) => batch[key] === ERASED);
  for (const call of inCalls(erased)) await storage.removeMany(call).catch(() => undefined);
}

export const erasing = (keys: readonly string[]): Batch => Object.fromEntries(keys.map((key) => [key, ERASED]));
