const NO_NAMES: ReadonlySet<string> = new Set();
const folderOf = (key: string): string => key.slice(0, key.lastIndexOf('/') + 1);

/** Which keys exist, by folder: a key's part up to and including its last slash. */
export class KeyIndex {
  private readonly folders = new Map<string, Set<string>>();

  constructor(keys: readonly string[]) {
    for (const key of keys) this.add(key);
  }

  has(key: string): boolean {
    return this.keysIn(folderOf(key)).has(key);
  }

  keysIn(folder: string): ReadonlySet<string> {
    return this.folders.get(folder) ?? NO_NAMES;
  }

  foldersUnder(prefix: string): string[] {
    return [...this.folders.keys()].filter((folder) => folder.startsWith(prefix));
  }

  /** `prefix` is a folder, and its subfolders count. */
  keysUnder(prefix: string): string[] {
    return this.foldersUnder(prefix).flatMap((folder) => [...this.keysIn(folder)]);
  }

  add(key: string): void {
    const folder = folderOf(key);
    const keys = this.folders.get(folder);
    if (keys) keys.add(key);
    else this.folders.set(folder, new Set([key]));
  }

  delete(key: string): void {
    const folder = folderOf(key);
    const keys = this.folders.get(folder);
    if (keys?.delete(key) && keys.size === 0) this.folders.delete(folder);
  }
}
