import { type Batch, getAll, type KeyValueStorage } from './storage';

// A value too long for Android is stored in parts, and its own key holds their count. No other value starts this way.
const COUNT_PREFIX = 'parts:';
// A character takes up to three bytes.
const PART_CHARACTERS = 650_000;

export const partsFolder = (key: string): string => `parts/${key}/`;

const isFirstHalfOfPair = (code: number): boolean => code >= 0xd800 && code <= 0xdbff;

/** Puts into `batch` the keys that hold `value`. */
export function addValue(batch: Batch, key: string, value: string): void {
  batch[key] = value;
  if (value.length <= PART_CHARACTERS) return;
  let count = 0;
  for (let start = 0; start < value.length; count += 1) {
    let end = start + PART_CHARACTERS;
    // SQLite would mangle half an emoji.
    if (isFirstHalfOfPair(value.charCodeAt(end - 1))) end -= 1;
    batch[partsFolder(key) + count] = value.slice(start, end);
    start = end;
  }
  batch[key] = COUNT_PREFIX + count;
}

export function partKeys(key: string, stored: string): string[] {
  const count = stored.startsWith(COUNT_PREFIX) ? Number(/^\d{1,3}$/.exec(stored.slice(COUNT_PREFIX.length))) : 0;
  return Array.from({ length: count }, (_, index) => partsFolder(key) + index);
}

/** The whole value of each key in turn. */
export async function getWhole(storage: KeyValueStorage, keys: readonly string[]): Promise<string[]> {
  const values = await getAll(storage, keys);
  for (let at = 0; at < keys.length; at += 1) {
    if (!values[at].startsWith(COUNT_PREFIX)) continue;
    values[at] = (await getAll(storage, partKeys(keys[at], values[at]))).join('');
  }
  return values;
}
