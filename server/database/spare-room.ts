// SQLite needs room to open its files and even to delete a row. A file holds some back for when the disk is full.
import { randomBytes } from 'node:crypto';
import { appendFileSync, rmSync, statfsSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Enough to withdraw the most links that an account can have. */
const SPARE_BYTES = 16_000_000;

const spareFileIn = (folder: string): string => join(folder, 'glucose-log.sqlite-spare');

/** Takes what the disk will give, which on a full one is less than it asks. */
function holdBackRoom(folder: string): void {
  const file = spareFileIn(folder);
  const held = statSync(file, { throwIfNoEntry: false })?.size ?? 0;
  try {
    // A disk that compresses would store zeros in no room at all.
    if (held < SPARE_BYTES) appendFileSync(file, randomBytes(SPARE_BYTES - held), { mode: 0o600 });
  } catch {
    // The next use tries again.
  }
}

/** SQLite calls it an I/O error when it is one of its side files that cannot grow. */
function isOutOfRoom(folder: string, error: unknown): boolean {
  const { code = '' } = error as { code?: string };
  if (['SQLITE_FULL', 'ENOSPC', 'EDQUOT'].includes(code)) return true;
  if (!/^SQLITE_(IOERR|CANTOPEN)/.test(code)) return false;
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize < SPARE_BYTES;
}

/** Runs `work`, and once more with the spare room given up if the disk was full. */
export async function withSpareRoom<Result>(folder: string, work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    if (!isOutOfRoom(folder, error)) throw error;
    rmSync(spareFileIn(folder), { force: true });
    return await work();
  } finally {
    holdBackRoom(folder);
  }
}

export function explainedIfFull(folder: string, error: unknown): unknown {
  if (!isOutOfRoom(folder, error)) return error;
  return new Error(
    `The disk that holds ${folder} is full, so the database cannot be opened. No data was lost. ` +
      'Free some space, without deleting any file in that folder, and start again.',
    { cause: error },
  );
}
