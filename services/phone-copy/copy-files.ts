import { type Directory, File } from 'expo-file-system';
import { gunzipSync, gzipSync, strFromU8, strToU8 } from 'fflate';

import { replaceFile } from '@/services/files/write-file';
import { backupOf } from '@/src/db/backup/backups';
import { BACKUP_VERSION, BackupError, type BackupFile, parseBackup } from '@/src/validators/backup/backup';
import { byKind, countRecords, RECORD_KINDS, recordsBy } from '@/src/validators/record-sets';
import type { AnyRecord, Profile, RecordKind, Records } from '@/src/validators/records';

// A copy is a backup file taken apart, so that a saved reading rewrites a 256th of it. The head has the version,
// the time and the profiles. Each part has the other records whose ids end in its name.
const HEAD = 'head.json.gz';
const PART = /^[0-9a-f]{2}\.json\.gz$/;
const partOf = ({ id }: AnyRecord): string => `${id.slice(-2)}.json.gz`;

type CopyHead = Pick<BackupFile, 'version' | 'exportedAt' | 'profiles'>;
type Part = Partial<Records>;

async function read<Value>(folder: Directory, name: string): Promise<Value | undefined> {
  const file = new File(folder, name);
  if (!file.exists) return undefined;
  const bytes = await file.bytes();
  try {
    return JSON.parse(strFromU8(gunzipSync(bytes))) as Value;
  } catch (error) {
    throw new BackupError('damaged', error);
  }
}

const write = (folder: Directory, name: string, value: CopyHead | Part): Promise<void> =>
  replaceFile(new File(folder, name), gzipSync(strToU8(JSON.stringify(value))));

const partsIn = (folder: Directory): string[] => folder.list().flatMap(({ name }) => (PART.test(name) ? name : []));

function byPart(changes: readonly Records[]): Map<string, Record<RecordKind, AnyRecord[]>> {
  const parts = new Map<string, Record<RecordKind, AnyRecord[]>>();
  for (const kind of RECORD_KINDS.filter((each) => each !== 'profiles')) {
    for (const record of changes.flatMap<AnyRecord>((records) => records[kind])) {
      const part = parts.get(partOf(record)) ?? byKind<AnyRecord[]>(() => []);
      parts.set(partOf(record), part);
      part[kind].push(record);
    }
  }
  return parts;
}

interface Update {
  profiles: readonly Profile[];
  /** Oldest first. */
  changes: readonly Records[];
  /** The changes are the whole logbook, and replace what the copy holds. */
  isWhole: boolean;
}

export async function updateCopy(folder: Directory, { profiles, changes, isWhole }: Update): Promise<void> {
  const now = Date.now();
  const parts = byPart(changes);
  for (const name of new Set([...parts.keys(), ...(isWhole ? partsIn(folder) : [])])) {
    const held = isWhole ? undefined : await read<Part>(folder, name);
    const newest = recordsBy((kind) => {
      const versions = [...(held?.[kind] ?? []), ...(parts.get(name)?.[kind] ?? [])];
      return [...new Map(versions.map((record) => [record.id, record])).values()];
    });
    const kept = backupOf({ ...newest, profiles }, now);
    const part = recordsBy((kind) => (kind === 'profiles' ? [] : kept[kind]));
    if (countRecords(part) > 0) await write(folder, name, part);
    else if (new File(folder, name).exists) new File(folder, name).delete();
  }
  await write(folder, HEAD, { version: BACKUP_VERSION, exportedAt: now, profiles });
}

/** Undefined while the first version of a copy is being written. */
export const readHead = (folder: Directory): Promise<CopyHead | undefined> => read(folder, HEAD);

/** Checks the copy as it would any backup file. */
export async function readCopy(folder: Directory): Promise<BackupFile> {
  const head = await readHead(folder);
  if (!head) throw new BackupError('notFound');
  const parts: (Part | undefined)[] = [head];
  for (const name of partsIn(folder)) parts.push(await read<Part>(folder, name));
  const records = recordsBy((kind) => parts.flatMap<AnyRecord>((part) => part?.[kind] ?? []));
  return parseBackup(JSON.stringify({ ...backupOf(records, head.exportedAt), version: head.version }));
}
