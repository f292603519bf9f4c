import type { FastifyReply } from 'fastify';

import { REPORT_LINK_DAYS } from '@/src/validators/api';

/** What the doctor sees. It is the same for a wrong, expired or withdrawn link, and says nothing of the sender. */
const ENDED_LINK_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>This link no longer works</title>
<style>body { font: 1.125rem/1.5 system-ui, sans-serif; max-width: 34rem; margin: 3rem auto; padding: 0 1.25rem } h1 { line-height: 1.2 }</style>
<main>
<h1>This link no longer works</h1>
<p>A link to a Glucose Log report lasts ${REPORT_LINK_DAYS} days, and its sender can withdraw it sooner.</p>
<p>Check that you have the whole address, or ask the sender for a new link.</p>
</main>
</html>
`;

export const sendEndedLinkPage = (reply: FastifyReply): FastifyReply =>
  reply.status(404).header('x-robots-tag', 'noindex').type('text/html; charset=utf-8').send(ENDED_LINK_PAGE);
