import { type Batch, type Disk, ERASED } from './storage';

// Device-only text of any length, read on demand. It is cut into parts that Android can read back.
const PART_CHARACTERS = 200_000;
const prefixOf = (name: string): string => `file/${name}/`;

export async function readDeviceFile(disk: Disk, name: string): Promise<string | null> {
  const keys = disk.keysUnder(prefixOf(name)).map((_, index) => prefixOf(name) + index);
  const parts = await disk.read(keys);
  return parts.size > 0 ? keys.map((key) => JSON.parse(parts.get(key) ?? '""') as string).join('') : null;
}

/** Parts are JSON strings, because a cut can split an emoji and SQLite would mangle the bare halves. */
export function deviceFileBatch(disk: Disk, name: string, text: string | null): Batch {
  const batch: Batch = Object.fromEntries(disk.keysUnder(prefixOf(name)).map((key) => [key, ERASED]));
  for (let start = 0; text !== null && start < text.length; start += PART_CHARACTERS) {
    batch[prefixOf(name) + start / PART_CHARACTERS] = JSON.stringify(text.slice(start, start + PART_CHARACTERS));
  }
  return batch;
}
