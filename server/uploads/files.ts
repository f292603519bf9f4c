// Backups and reports are stored and read a chunk at a time, so that none is ever whole in memory.
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { MINUTE_MS } from '@/src/domain/time/wall-clock';

import { withAccountLocked } from '../account/accounts';
import { requireRoom } from '../account/quota';
import type { Caller } from '../account/sessions';
import type { Db } from '../database';

export const SLOWEST_UPLOAD_MS = 10 * MINUTE_MS;
const CHUNK_BYTES = 1_000_000;

export interface StoredFile {
  id: string;
  size: number;
}

interface Upload {
  content(): AsyncIterable<Buffer>;
  expiresAt: number | null;
  /** Makes the whole file a backup or a report, with the account locked. If it throws, nothing is kept. */
  attach(tx: Db, file: StoredFile): Promise<void>;
}

async function* inChunks(content: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let [parts, size]: [Buffer[], number] = [[], 0];
  for await (const part of content) {
    parts.push(part);
    size += part.length;
    if (size < CHUNK_BYTES) continue;
    yield Buffer.concat(parts);
    [parts, size] = [[], 0];
  }
  if (size > 0) yield Buffer.concat(parts);
}

/** Each chunk counts against the quota as it arrives, so uploads that run together cannot pass it. */
export async function storeFile(db: Db, { accountId, quotaBytes }: Caller, upload: Upload): Promise<StoredFile> {
  const id = randomUUID();
  let size = 0;
  // An unfinished file expires by itself, should the process die or the disk be too full to delete it.
  const unfinished = { id, accountId, size, expiresAt: Date.now() + 2 * SLOWEST_UPLOAD_MS };
  await withAccountLocked(db, accountId, (tx) => tx.insertInto('files').values(unfinished).execute());
  try {
    for await (const bytes of inChunks(upload.content())) {
      await withAccountLocked(db, accountId, async (tx, account) => {
        await requireRoom(tx, account, bytes.length, quotaBytes);
        await tx.insertInto('chunks').values({ fileId: id, start: size, bytes }).execute();
        size += bytes.length;
        await tx.updateTable('files').set({ size }).where('id', '=', id).execute();
      });
      await setImmediate();
    }
    await withAccountLocked(db, accountId, async (tx) => {
      await upload.attach(tx, { id, size });
      await tx.updateTable('files').set({ expiresAt: upload.expiresAt }).where('id', '=', id).execute();
    });
    return { id, size };
  } catch (error) {
    const discard = db.deleteFrom('files').where('id', '=', id);
    await discard.execute().catch(() => undefined);
    throw error;
  }
}

async function* chunksOf(db: Db, { id, size }: StoredFile): AsyncGenerator<Buffer> {
  for (let start = 0; start < size;) {
    // If the file is deleted meanwhile, the download fails rather than ending short.
    const { bytes } = await db
      .selectFrom('chunks')
      .select('bytes')
      .where('fileId', '=', id)
      .where('start', '=', start)
      .executeTakeFirstOrThrow();
    start += bytes.byteLength;
    yield Buffer.from(bytes);
    await setImmediate();
  }
}

export const readFile = (db: Db, file: StoredFile): Readable =>
  Readable.from(chunksOf(db, file), { objectMode: false });
