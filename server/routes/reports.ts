import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { DAY_MS } from '@/src/domain/time/wall-clock';
import {
  type ListedLink,
  MAX_REPORT_BYTES,
  MAX_REPORT_LINKS,
  REPORT_LINK_DAYS,
  type ReportLink,
} from '@/src/validators/api';
import { idSchema } from '@/src/validators/records';

import { digestOf, newToken } from '../account/secrets';
import type { Db } from '../database';
import { HttpError } from '../errors';
import { sendEndedLinkPage } from './ended-link-page';
import { liveReports } from '../reports/links';
import { readBody, streamBodiesOf } from '../uploads/body';
import { readFile, storeFile } from '../uploads/files';

const MIME_TYPES = ['application/pdf', 'text/csv', 'text/html'];
const uploadQuerySchema = z.object({
  // The extension is what a computer goes by when the download is opened.
  name: z.string().regex(/^[^\p{Cc}\p{Cs}/\\]{1,200}\.(pdf|csv|html)$/u),
  profileId: idSchema.nullable().default(null),
});

/** RFC 8187, which also escapes four characters that encodeURIComponent leaves. */
const headerEncoded = (name: string): string =>
  encodeURIComponent(name).replace(/['()*]/g, (character) => `%${character.charCodeAt(0).toString(16)}`);

function linksOf(db: Db, accountId: string): Promise<ListedLink[]> {
  return liveReports(db)
    .select(['id', 'name', 'profileId', 'expiresAt'])
    .where('accountId', '=', accountId)
    .orderBy('expiresAt', 'desc')
    .$narrowType<{ expiresAt: number }>()
    .execute();
}

async function requireLinkAllowed(db: Db, accountId: string, profileId: string | null): Promise<void> {
  if ((await linksOf(db, accountId)).length >= MAX_REPORT_LINKS) {
    throw new HttpError('tooManyLinks', `An account can have ${MAX_REPORT_LINKS} links at a time`);
  }
  const profile = await db
    .selectFrom('records')
    .select('body')
    .where((where) => where.and({ accountId, kind: 'profiles', id: profileId ?? '' }))
    .executeTakeFirst();
  if (profile && JSON.parse(profile.body).deleted)
    throw new HttpError('profileDeleted', 'That profile has been deleted');
}

export async function reportLinkRoutes(api: FastifyInstance): Promise<void> {
  streamBodiesOf(api, MIME_TYPES);

  api.post<{ Body?: string }>('/media', async (request, reply) => {
    const { db, caller, query, body: mimeType } = request;
    const { name, profileId } = uploadQuerySchema.parse(query);
    // Checked now to save a wasted upload, and again under the lock, where uploads that run together are counted.
    await requireLinkAllowed(db, caller.accountId, profileId);
    const token = newToken();
    const expiresAt = Date.now() + REPORT_LINK_DAYS * DAY_MS;
    const { id } = await storeFile(db, caller, {
      content: () => readBody(request, MAX_REPORT_BYTES),
      expiresAt,
      async attach(tx, file) {
        if (!mimeType || file.size === 0) throw new HttpError('badRequest', 'The report is empty');
        await requireLinkAllowed(tx, caller.accountId, profileId);
        const report = { fileId: file.id, tokenHash: digestOf(token), profileId, name, mimeType };
        await tx.insertInto('reports').values(report).execute();
      },
    });
    return reply.status(201).send({ id, url: `/media/${token}`, expiresAt } satisfies ReportLink);
  });

  api.get('/links', async ({ db, caller }) => ({ links: await linksOf(db, caller.accountId) }));

  api.delete('/links/:id', async ({ db, withSpareRoom, caller, params }, reply) => {
    const { id } = z.object({ id: idSchema }).parse(params);
    const own = liveReports(db).select('id').where('id', '=', id).where('accountId', '=', caller.accountId);
    await withSpareRoom(() => db.deleteFrom('files').where('id', 'in', own).execute());
    return reply.status(204).send();
  });
}

export function reportDownloadRoutes(api: FastifyInstance): void {
  api.get<{ Params: { '*': string } }>('/media/*', async ({ db, params }, reply) => {
    const report = await liveReports(db)
      .select(['id', 'size', 'name', 'mimeType'])
      .where('tokenHash', '=', digestOf(params['*']))
      .executeTakeFirst();
    if (!report) return sendEndedLinkPage(reply);
    // Uploaded HTML must never run on this origin, where the web app keeps a logbook.
    return reply
      .type(report.mimeType)
      .header('x-robots-tag', 'noindex')
      .header('content-disposition', `attachment; filename*=UTF-8''${headerEncoded(report.name)}`)
      .header('content-security-policy', "sandbox; default-src 'none'")
      .header('content-length', report.size)
      .send(readFile(db, report));
  });
}
