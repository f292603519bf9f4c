import { buildServer } from '@/server/app';

import { fillDatabaseScript, storedValuesOf } from './browser-database';
import { demoRecords } from './demo-records';
import { openInBrowser } from './open-app';
import { buildWebIfStale, WEB_ROOT } from './web-build';

// A browser keeps data per origin. This host name is the demo's alone, so filling it cannot touch a real logbook.
const DEMO_HOST = 'glucose-log-demo.localhost';
const DEMO_PORT = 8082;
const FORGET_EARLIER_BUILD = 'navigator.serviceWorker?.getRegistration().then((worker) => worker?.unregister())';

async function startDemo(): Promise<void> {
  buildWebIfStale();
  const server = await buildServer({ webRoot: WEB_ROOT });
  server.get('/demo', async (request, reply) => {
    if (request.hostname !== DEMO_HOST) return reply.redirect(`http://${DEMO_HOST}:${DEMO_PORT}/demo`);
    const fill = fillDatabaseScript(await storedValuesOf(demoRecords()));
    const script = `Promise.all([${fill}, ${FORGET_EARLIER_BUILD}]).then(() => location.replace('/'))`;
    return reply.type('text/html; charset=utf-8').send(`<script>${script}</script>`);
  });
  await server.listen({ port: DEMO_PORT, host: '127.0.0.1' });
  await openInBrowser(`http://${DEMO_HOST}:${DEMO_PORT}/demo`);
}

void startDemo();
