import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { BackupError, MAX_BACKUP_BYTES, parseBackup } from '@/src/validators/backup';

import { Refusal } from '../refusal';
import { backups } from '../schema';

/** A file that could not be restored must not replace one that could. */
function requireRestorable(text: string): void {
  try {
    parseBackup(text);
  } catch (error) {
    if (!(error instanceof BackupError)) throw error;
    throw new Refusal(error.failure === 'newerVersion' ? 'newerBackup' : 'badRequest', `Backup: ${error.failure}`);
  }
}

export async function backupRoutes(api: FastifyInstance): Promise<void> {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  api.put<{ Body?: Buffer }>('/backup', { bodyLimit: MAX_BACKUP_BYTES }, async ({ db, caller, body }, reply) => {
    const text = new TextDecoder().decode(body);
    requireRestorable(text);
    const gzipped = await promisify(gzip)(text);
    await db
      .insert(backups)
      .values({ accountId: caller.accountId, gzipped })
      .onConflictDoUpdate({ target: backups.accountId, set: { gzipped } });
    return reply.status(204).send();
  });

  api.get('/backup', async ({ db, caller, headers }, reply) => {
    const [backup] = await db.select().from(backups).where(eq(backups.accountId, caller.accountId));
    if (!backup) throw new Refusal('noBackup', 'This account has no backup');
    reply.type('application/json');
    if (!headers['accept-encoding']?.includes('gzip')) return reply.send(await promisify(gunzip)(backup.gzipped));
    return reply.header('content-encoding', 'gzip').send(backup.gzipped);
  });
}
