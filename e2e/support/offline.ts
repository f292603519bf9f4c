import { execFile } from 'node:child_process';
import {
  appendFileSync,
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import type { Page } from '@playwright/test';

import { WEB_ROOT } from '@/scripts/web-build';
import { buildServer } from '@/server/app';
import { openDatabase } from '@/server/database';

import { test as base, expect } from './app';

/** A server of the test's own, on a copy of the build. */
async function openSite() {
  const root = mkdtempSync(join(tmpdir(), 'glucose-log-'));
  cpSync(WEB_ROOT, root, { recursive: true, filter: (path) => !path.endsWith('.gz') });
  const database = await openDatabase();
  let server;
  const site = {
    origin: '',
    root,
    refusesOldApps: false,
    async start() {
      server = await buildServer({ webRoot: root, database });
      server.addHook('preHandler', async ({ url }, reply) => {
        if (url === '/sync' && site.refusesOldApps)
          return reply.status(409).send({ error: 'appOutdated', message: '' });
      });
      site.origin = await server.listen({
        port: site.origin ? Number(new URL(site.origin).port) : 0,
        host: '127.0.0.1',
      });
    },
    stop: () => server.close(),
    /** Replaces the build with one whose scripts all have new names, and which sets `window.build`. */
    async deploy(build: number) {
      const folder = join(root, '_expo/static/js/web');
      const renamed = (text) =>
        text.replace(/(-[0-9a-f]{24})[0-9a-f]{8}\.js/g, `$1${String(build).padStart(8, '0')}.js`);
      const scripts = readdirSync(folder).map((name) => join(folder, name));
      for (const file of [join(root, 'index.html'), ...scripts])
        writeFileSync(file, renamed(readFileSync(file, 'utf8')));
      for (const file of scripts) {
        appendFileSync(file, `\n;window.build = ${build};`);
        renameSync(file, renamed(file));
      }
      await promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/offline-app.ts', root]);
    },
    async remove() {
      await site.stop();
      await database.close();
      rmSync(root, { recursive: true });
    },
  };
  await site.start();
  return site;
}

export const test = base.extend<{ site: Awaited<ReturnType<typeof openSite>> }>({
  serviceWorkers: 'allow',
  async site({}, use) {
    const site = await openSite();
    await use(site);
    await site.remove();
  },
  baseURL: ({ site }, use) => use(site.origin),
});

export const waitForWorker = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe('activated');

export const runningBuild = (page: Page) => page.evaluate(() => window.build ?? 1).catch(() => 'reloading');

/** As when the person comes back to the tab. */
export const returnTo = (page: Page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

export const waitForNewBuild = (page: Page) =>
  expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state), { timeout: 60_000 })
    .toBe('installed');
