import type { FastifyReply } from 'fastify';

import { languageFor, LANGUAGES } from '@/src/i18n/languages';
import { REPORT_LINK_DAYS } from '@/src/validators/api';

/** What the doctor sees. It is the same for a wrong, expired or withdrawn link, and says nothing of the sender. */
export async function sendEndedLinkPage(reply: FastifyReply): Promise<FastifyReply> {
  const language = languageFor((reply.request.headers['accept-language'] ?? '').split(','));
  const { title, why, advice } = (await LANGUAGES[language].load()).system.endedLink;
  const page = `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title}</title>
<style>body { font: 1.125rem/1.5 system-ui, sans-serif; max-width: 34rem; margin: 3rem auto; padding: 0 1.25rem } h1 { line-height: 1.2 }</style>
<main>
<h1>${title}</h1>
<p>${why.replace('{{days}}', String(REPORT_LINK_DAYS))}</p>
<p>${advice}</p>
</main>
</html>
`;
  const headers = { 'x-robots-tag': 'noindex', vary: 'accept-language' };
  return reply.status(404).headers(headers).type('text/html; charset=utf-8').send(page);
}
