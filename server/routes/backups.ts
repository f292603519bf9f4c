import { pipeline, type Readable } from 'node:stream';
import { createGunzip, createGzip } from 'node:zlib';

import type { FastifyInstance } from 'fastify';

import { MAX_BACKUP_BYTES } from '@/src/validators/backup/backup';

import type { Db } from '../database';
import { HttpError } from '../errors';
import { BackupChecker } from '../uploads/backup-checker';
import { readBody, streamBodiesOf } from '../uploads/body';
import { readFile, type StoredFile, storeFile } from '../uploads/files';

// An error anywhere in a pipeline reaches whoever reads its last stream.
const ignore = (): void => undefined;
const unzipped = (gzipped: Readable): Readable => pipeline(gzipped, createGunzip(), ignore);

async function* checked(content: AsyncIterable<Buffer>, checker: BackupChecker): AsyncGenerator<Buffer> {
  for await (const part of content) {
    checker.write(part);
    yield part;
  }
}

async function findBackup(db: Db, accountId: string): Promise<StoredFile & { summary: string | null }> {
  const backup = await db
    .selectFrom('backups')
    .innerJoin('files', 'files.id', 'backups.fileId')
    .select(['id', 'size', 'summary'])
    .where('backups.accountId', '=', accountId)
    .executeTakeFirst();
  if (!backup) throw new HttpError('noBackup', 'This account has no backup');
  return backup;
}

async function addSummary(db: Db, file: StoredFile): Promise<string> {
  const checker = new BackupChecker();
  for await (const part of unzipped(readFile(db, file))) checker.write(part);
  const summary = JSON.stringify(checker.end());
  await db.updateTable('backups').set({ summary }).where('fileId', '=', file.id).execute();
  return summary;
}

export async function backupRoutes(api: FastifyInstance): Promise<void> {
  streamBodiesOf(api, ['application/json']);

  api.put('/backup', async (request, reply) => {
    const { db, caller } = request;
    const { accountId } = caller;
    // A file that could not be restored must not replace one that could.
    const checker = new BackupChecker();
    await storeFile(db, caller, {
      content: () => pipeline(checked(readBody(request, MAX_BACKUP_BYTES), checker), createGzip(), ignore),
      expiresAt: null,
      async attach(tx, { id }) {
        const summary = JSON.stringify(checker.end());
        const earlier = tx.selectFrom('backups').select('fileId').where('accountId', '=', accountId);
        await tx.deleteFrom('files').where('id', 'in', earlier).execute();
        await tx.insertInto('backups').values({ accountId, fileId: id, summary }).execute();
      },
    });
    return reply.status(204).send();
  });

  api.get('/backup', async ({ db, caller, headers }, reply) => {
    const backup = await findBackup(db, caller.accountId);
    const gzipped = readFile(db, backup);
    reply.type('application/json');
    if (!headers['accept-encoding']?.includes('gzip')) return reply.send(unzipped(gzipped));
    return reply.header('content-encoding', 'gzip').header('content-length', backup.size).send(gzipped);
  });

  api.get('/backup/summary', async ({ db, caller }, reply) => {
    const backup = await findBackup(db, caller.accountId);
    const summary = backup.summary ?? (await addSummary(db, backup));
    return reply.type('application/json').send(summary);
  });
}
