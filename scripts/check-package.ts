// Installs the package outside the checkout, from a tarball and from the committed HEAD, and tries each copy.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { lstatSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { Api } from '@/services/api/client';
import { NO_RECORDS } from '@/src/validators/record-sets';

import { madeUpProfile } from './made-up-readings';
import { releasedAccounts, unpackReleasedFolder } from './released-server-data';
import { startServerProcess } from './server-process';

const MAX_INSTALLED_MB = 100;

const output = (program: string, args: string[], cwd?: string): string =>
  execFileSync(program, args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }).trim();

async function withServer(command: string[], check: (origin: string) => Promise<void>): Promise<void> {
  const server = await startServerProcess(command);
  await check(server.origin).finally(() => server.stop());
}

/** Blocks on disk, as `du` counts them. */
function megabytesIn(folder: string): number {
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  return names.reduce((sum, name) => sum + lstatSync(join(folder, name)).blocks * 512, 0) / 1e6;
}

async function checkUpgrade(program: string, data: string): Promise<void> {
  mkdirSync(data);
  unpackReleasedFolder('0.2.0', data);
  const [{ token, backup, pages }] = releasedAccounts('0.2.0');
  await withServer([program, '--data', data], async (origin) => {
    const api = new Api(origin, token);
    const { changes } = await api.sync({ lastSyncAt: null, changes: NO_RECORDS });
    assert.equal(changes.readings.length, pages.flatMap((page) => page.readings).length);
    assert.equal(await api.getBackup(), backup);
  });
}

/** One listed file that the package lacks would keep the service worker from installing. */
async function checkOfflineFiles(origin: string, page: string): Promise<void> {
  const worker = await fetch(`${origin}/service-worker.js`);
  assert.equal(worker.headers.get('cache-control'), 'no-cache');
  const kept = [...(await worker.text()).matchAll(/\burl:"([^"]+)"/g)].map(([, file]) => `/${file}`);
  for (const [, file] of page.matchAll(/(?:src|href)="([^"]+)"/g))
    assert.ok(kept.includes(file), `${file} is not kept`);
  for (const file of kept) assert.ok((await fetch(origin + file, { method: 'HEAD' })).ok, `${file} is missing`);
  assert.equal((await fetch(`${origin}/sync`)).status, 404);
}

/** Gives the installed size. */
async function checkInstall(folder: string, source: string): Promise<number> {
  writeFileSync(join(folder, 'package.json'), '{}');
  output('npm', ['install', '--no-audit', '--no-fund', '--loglevel', 'error', source], folder);
  const megabytes = megabytesIn(join(folder, 'node_modules'));
  assert.ok(megabytes < MAX_INSTALLED_MB, `It installs ${megabytes} MB. The app's packages belong in devDependencies.`);
  const program = join(folder, 'node_modules/.bin/glucose-log');
  const command = [program, '--data', join(folder, 'data')];
  const credentials = { email: 'sample@example.org', password: 'correct horse' };
  const changes = { ...NO_RECORDS, profiles: [madeUpProfile()] };

  await withServer(command, async (origin) => {
    const page = await (await fetch(`${origin}/settings/sync`)).text();
    const { headers } = await fetch(origin + /<script src="([^"]+)"/.exec(page)?.[1], { method: 'HEAD' });
    assert.match(`${headers.get('content-type')} ${headers.get('cache-control')}`, /javascript.*immutable/);
    assert.equal(headers.get('content-encoding'), 'gzip');
    await checkOfflineFiles(origin, page);
    await new Api(origin, (await new Api(origin).signUp(credentials)).token).sync({ lastSyncAt: null, changes });
  });
  await withServer(command, async (origin) => {
    const api = new Api(origin, (await new Api(origin).signIn(credentials)).token);
    assert.deepEqual((await api.sync({ lastSyncAt: null, changes: NO_RECORDS })).changes, changes);
  });
  await checkUpgrade(program, join(folder, 'released'));
  return megabytes;
}

const SOURCES: Record<string, (folder: string) => string> = {
  tarball: (folder) => join(folder, output('npm', ['pack', '--silent', '--pack-destination', folder])),
  git: () => `git+${pathToFileURL(process.cwd())}#${output('git', ['rev-parse', 'HEAD'])}`,
};

async function checkAll(): Promise<void> {
  for (const [name, sourceIn] of Object.entries(SOURCES)) {
    const folder = mkdtempSync(join(tmpdir(), 'glucose-log-'));
    try {
      const megabytes = await checkInstall(folder, sourceIn(folder));
      console.log(`ok   installed from ${name}: ${megabytes.toFixed(0)} MB`);
    } finally {
      rmSync(folder, { recursive: true });
    }
  }
}

void checkAll();
