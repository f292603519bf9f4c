import { and, eq, gt } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { DAY_MS } from '@/src/domain/wall-clock';
import { MAX_REPORT_BYTES, REPORT_LINK_DAYS, type ReportLink } from '@/src/validators/api';

import { digestOf, newToken } from '../auth/secrets';
import { Refusal } from '../refusal';
import { reports } from '../schema';

const MIME_TYPES = ['application/pdf', 'text/csv', 'text/html'];
const MAX_LIVE_LINKS = 50;
// The extension is what a computer goes by when the download is opened.
const uploadQuerySchema = z.object({ name: z.string().regex(/^[^\p{Cc}\p{Cs}/\\]{1,200}\.(pdf|csv|html)$/u) });

const isLive = () => gt(reports.expiresAt, Date.now());

/** RFC 8187, which also escapes four characters that encodeURIComponent leaves. */
const headerEncoded = (name: string): string =>
  encodeURIComponent(name).replace(/['()*]/g, (character) => `%${character.charCodeAt(0).toString(16)}`);

export async function reportUploadRoutes(api: FastifyInstance): Promise<void> {
  api.removeAllContentTypeParsers();
  for (const mimeType of MIME_TYPES) {
    api.addContentTypeParser(mimeType, { parseAs: 'buffer' }, (_request, content, done) =>
      done(null, { mimeType, content }),
    );
  }

  type Upload = { Body?: { mimeType: string; content: Buffer } };
  api.post<Upload>('/media', { bodyLimit: MAX_REPORT_BYTES }, async ({ db, caller, query, body }, reply) => {
    const { name } = uploadQuerySchema.parse(query);
    if (!body?.content.length) throw new Refusal('badRequest', 'The report is empty');
    const { accountId } = caller;
    if ((await db.$count(reports, and(eq(reports.accountId, accountId), isLive()))) >= MAX_LIVE_LINKS) {
      throw new Refusal('tooManyLinks', `An account can have ${MAX_LIVE_LINKS} links at a time`);
    }
    const token = newToken();
    const expiresAt = Date.now() + REPORT_LINK_DAYS * DAY_MS;
    await db.insert(reports).values({ tokenHash: digestOf(token), accountId, name, expiresAt, ...body });
    return reply.status(201).send({ url: `/media/${token}`, expiresAt } satisfies ReportLink);
  });
}

export function reportDownloadRoutes(api: FastifyInstance): void {
  api.get<{ Params: { token: string } }>('/media/:token', async ({ db, params }, reply) => {
    const [report] = await db
      .select()
      .from(reports)
      .where(and(eq(reports.tokenHash, digestOf(params.token)), isLive()));
    if (!report) throw new Refusal('linkExpired', 'This link is wrong or has expired. Ask the sender for a new one.');
    // Uploaded HTML must never run on this origin, where the web app keeps a logbook.
    return reply
      .type(report.mimeType)
      .header('content-disposition', `attachment; filename*=UTF-8''${headerEncoded(report.name)}`)
      .header('content-security-policy', "sandbox; default-src 'none'")
      .header('x-robots-tag', 'noindex')
      .send(report.content);
  });
}
