import type { Disk } from './disk';
import { StoreError } from './errors';
import { type Batch, ERASED } from './storage';

const FORMAT_KEY = 'format';
const SCHEMA_KEY = 'schema';

/** Gives the writes that take stored data one version up. It must be safe to repeat on what it has written. */
export type Migration = (disk: Disk, now: number) => Promise<Batch>;

export interface Format {
  /** The first takes version 1 to 2, the next 2 to 3. */
  migrations: readonly Migration[];
  /** Asked only when the stored version number is damaged. */
  versionByKeys(disk: Disk): number;
  /** Of the records' fields. An app must not rewrite rows that hold fields it does not know. */
  schemaVersion: number;
}

/** Each step is written together with its version number, so an interrupted upgrade resumes where it stopped. */
export async function bringUpToDate(
  disk: Disk,
  { migrations, versionByKeys, schemaVersion }: Format,
  now: number,
): Promise<void> {
  const latest = migrations.length + 1;
  const schemaKey = { [SCHEMA_KEY]: String(schemaVersion) };
  if (disk.keys.foldersUnder('').length === 0) return disk.write({ [FORMAT_KEY]: String(latest), ...schemaKey });

  const versions = await disk.read([FORMAT_KEY, SCHEMA_KEY]);
  const storedSchema = Number(versions.get(SCHEMA_KEY));
  if (storedSchema > schemaVersion) throw new StoreError('newerVersion', `schema ${storedSchema}`);
  const text = versions.get(FORMAT_KEY) ?? ERASED;
  const isDamaged = !/^[1-9]\d*$/.test(text);
  if (isDamaged) disk.damage.report(FORMAT_KEY, text, String(latest));
  const stored = isDamaged ? versionByKeys(disk) : Number(text);
  if (stored > latest) throw new StoreError('newerVersion', `version ${stored}`);
  for (let version = stored; version < latest; version += 1) {
    await disk.write({ ...(await migrations[version - 1](disk, now)), [FORMAT_KEY]: String(version + 1) });
  }
  if (storedSchema !== schemaVersion) await disk.write(schemaKey);
}
