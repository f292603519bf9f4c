import * as z from 'zod';

const ROOT_KEY = 'catalog';
const listKey = (folder: string): string => `${ROOT_KEY}/${folder}`;

/** A folder's names as stored. A pair stands for a run of whole numbers, so ten years of days are one entry. */
const listSchema = z.array(z.union([z.string(), z.tuple([z.int().min(0), z.int().max(9_999_999)])]));
type List = z.infer<typeof listSchema>;
const WHOLE_NUMBER = /^(0|[1-9]\d{0,6})$/;

function listOf(names: ReadonlySet<string>): List {
  const words: string[] = [];
  const numbers: number[] = [];
  for (const name of names) {
    if (WHOLE_NUMBER.test(name)) numbers.push(Number(name));
    else words.push(name);
  }
  const runs: [number, number][] = [];
  for (const number of Int32Array.from(numbers).sort()) {
    const run = runs[runs.length - 1];
    if (run?.[1] === number - 1) run[1] = number;
    else runs.push([number, number]);
  }
  return [...words, ...runs];
}

function namesOf(list: List): Set<string> {
  const names = new Set<string>();
  for (const entry of list) {
    if (typeof entry === 'string') names.add(entry);
    else for (let number = entry[0]; number <= entry[1]; number += 1) names.add(String(number));
  }
  return names;
}

const NO_NAMES: ReadonlySet<string> = new Set();

/**
 * Which keys exist, by folder: a key's part up to and including its last slash. It is stored beside them, because
 * asking the storage for its keys takes longer with every day logged. An instance never changes.
 */
export class Catalog {
  private constructor(private readonly folders: ReadonlyMap<string, ReadonlySet<string>>) {}

  static readonly EMPTY = new Catalog(new Map());

  /** Throws when any part is missing or damaged. */
  static async load(read: (keys: string[]) => Promise<Map<string, string>>): Promise<Catalog> {
    const folders = z.array(z.string()).parse(JSON.parse((await read([ROOT_KEY])).get(ROOT_KEY) ?? ''));
    const lists = await read(folders.map(listKey));
    const namesIn = (folder: string): Set<string> =>
      namesOf(listSchema.parse(JSON.parse(lists.get(listKey(folder)) ?? '')));
    return new Catalog(new Map(folders.map((folder) => [folder, namesIn(folder)])));
  }

  static of(keys: readonly string[]): Catalog {
    return Catalog.EMPTY.with(
      keys.filter((key) => !key.startsWith(ROOT_KEY)),
      () => true,
    );
  }

  get isEmpty(): boolean {
    return this.folders.size === 0;
  }

  has(key: string): boolean {
    const cut = key.lastIndexOf('/') + 1;
    return this.namesIn(key.slice(0, cut)).has(key.slice(cut));
  }

  /** The same set until a name comes or goes. */
  namesIn(folder: string): ReadonlySet<string> {
    return this.folders.get(folder) ?? NO_NAMES;
  }

  /** Some may be empty. */
  foldersUnder(prefix: string): string[] {
    return [...this.folders.keys()].filter((folder) => folder.startsWith(prefix));
  }

  keysUnder(prefix: string): string[] {
    return this.foldersUnder(prefix).flatMap((folder) => [...this.namesIn(folder)].map((name) => folder + name));
  }

  /** The catalog once each of these keys has been added or removed. */
  with(keys: readonly string[], exists: (key: string) => boolean): Catalog {
    const changed = new Map<string, Set<string>>();
    for (const key of keys) {
      const cut = key.lastIndexOf('/') + 1;
      const folder = key.slice(0, cut);
      const name = key.slice(cut);
      const isWanted = exists(key);
      if (this.namesIn(folder).has(name) === isWanted) continue;
      let names = changed.get(folder);
      if (!names) changed.set(folder, (names = new Set(this.namesIn(folder))));
      if (isWanted) names.add(name);
      else names.delete(name);
    }
    return new Catalog(new Map([...this.folders, ...changed]));
  }

  /** The values to write, given the catalog that the storage holds. */
  changesSince(stored: Catalog): Record<string, string> {
    const values: Record<string, string> = {};
    if (this.folders.size !== stored.folders.size) values[ROOT_KEY] = JSON.stringify([...this.folders.keys()]);
    for (const [folder, names] of this.folders) {
      if (names !== stored.folders.get(folder)) values[listKey(folder)] = JSON.stringify(listOf(names));
    }
    return values;
  }
}
