import * as z from 'zod';

const ROOT_KEY = 'catalog';
const listKey = (folder: string): string => `${ROOT_KEY}/${folder}`;

/** A folder's names as stored. A pair stands for a run of whole numbers, so ten years of days are one entry. */
const listSchema = z.array(z.union([z.string(), z.tuple([z.int().min(0), z.int().max(9_999_999)])]));
type List = z.infer<typeof listSchema>;

/** A key's part after its folder. */
export type Name = string | number;
const WHOLE_NUMBER = /^(0|[1-9]\d{0,6})$/;
const NO_NAMES: ReadonlySet<Name> = new Set();

function partsOf(key: string): { folder: string; name: Name } {
  const cut = key.lastIndexOf('/') + 1;
  const name = key.slice(cut);
  return { folder: key.slice(0, cut), name: WHOLE_NUMBER.test(name) ? Number(name) : name };
}

export const numbersAmong = (names: ReadonlySet<Name>): number[] =>
  [...names].filter((name) => typeof name === 'number').sort((a, b) => a - b);

function listOf(names: ReadonlySet<Name>): List {
  const runs: [number, number][] = [];
  for (const number of numbersAmong(names)) {
    const run = runs[runs.length - 1];
    if (run?.[1] === number - 1) run[1] = number;
    else runs.push([number, number]);
  }
  return [...[...names].filter((name) => typeof name === 'string'), ...runs];
}

function namesOf(list: List): Set<Name> {
  const names = new Set<Name>();
  for (const entry of list) {
    if (typeof entry === 'string') names.add(entry);
    else for (let number = entry[0]; number <= entry[1]; number += 1) names.add(number);
  }
  return names;
}

/**
 * Which keys exist, by folder: a key's part up to and including its last slash. It is stored beside them, because
 * asking the storage for its keys takes longer with every day logged. An instance never changes.
 */
export class Catalog {
  private constructor(private readonly folders: ReadonlyMap<string, ReadonlySet<Name>>) {}

  static readonly EMPTY = new Catalog(new Map());

  /** Throws when any part is missing or damaged. */
  static async load(read: (keys: string[]) => Promise<(string | undefined)[]>): Promise<Catalog> {
    const [root = ''] = await read([ROOT_KEY]);
    const folders = z.array(z.string()).parse(JSON.parse(root));
    const lists = (await read(folders.map(listKey))).map((text = '') => listSchema.parse(JSON.parse(text)));
    return new Catalog(new Map(folders.map((folder, at) => [folder, namesOf(lists[at])])));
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
    const { folder, name } = partsOf(key);
    return this.namesIn(folder).has(name);
  }

  /** The same set until a name comes or goes. */
  namesIn(folder: string): ReadonlySet<Name> {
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
    const changed = new Map<string, Set<Name>>();
    for (const key of keys) {
      const { folder, name } = partsOf(key);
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
