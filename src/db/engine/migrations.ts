import type { Disk } from './disk';
import { StoreError } from './errors';
import { type Batch, ERASED } from './storage';

const FORMAT_KEY = 'format';

/** Gives the writes that take stored data one version up. It must be safe to repeat on what it has written. */
export type Migration = (disk: Disk) => Promise<Batch>;

/**
 * Each step is written together with its version number, so an interrupted upgrade resumes where it stopped.
 * `versionByKeys` is asked only when that number is damaged.
 */
export async function bringUpToDate(
  disk: Disk,
  migrations: readonly Migration[],
  versionByKeys: (disk: Disk) => number,
): Promise<void> {
  const latest = migrations.length + 1;
  if (disk.keys.foldersUnder('').length === 0) return disk.write({ [FORMAT_KEY]: String(latest) });

  const text = (await disk.read([FORMAT_KEY])).get(FORMAT_KEY) ?? ERASED;
  const isDamaged = !/^[1-9]\d*$/.test(text);
  if (isDamaged) disk.damage.report(FORMAT_KEY, text, String(latest));
  const stored = isDamaged ? versionByKeys(disk) : Number(text);
  if (stored > latest) throw new StoreError('newerVersion', `version ${stored}`);
  for (let version = stored; version < latest; version += 1) {
    await disk.write({ ...(await migrations[version - 1](disk)), [FORMAT_KEY]: String(version + 1) });
  }
}
