import type { Disk } from './disk';
import { StoreError } from './errors';
import type { Batch } from './storage';

const FORMAT_KEY = 'format';

/** Gives the writes that take stored data one version up. */
export type Migration = (disk: Disk) => Promise<Batch>;

/** Each step is written together with its version number, so an interrupted upgrade resumes where it stopped. */
export async function bringUpToDate(disk: Disk, migrations: readonly Migration[]): Promise<void> {
  const latest = migrations.length + 1;
  if (disk.keys.foldersUnder('').length === 0) return disk.write({ [FORMAT_KEY]: String(latest) });

  const stored = Number((await disk.read([FORMAT_KEY])).get(FORMAT_KEY));
  if (!Number.isInteger(stored) || stored < 1) throw new StoreError('damaged', FORMAT_KEY);
  if (stored > latest) throw new StoreError('newerVersion', `version ${stored}`);
  for (let version = stored; version < latest; version += 1) {
    await disk.write({ ...(await migrations[version - 1](disk)), [FORMAT_KEY]: String(version + 1) });
  }
}
