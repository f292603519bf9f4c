// Installs the package outside the checkout, from a tarball and from the committed HEAD, and tries each copy.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { Api } from '@/services/api/client';
import { NO_RECORDS } from '@/src/validators/record-sets';

import { madeUpProfile } from './made-up-readings';
import { startServerProcess } from './server-process';

const output = (program: string, args: string[], cwd?: string): string =>
  execFileSync(program, args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }).trim();

async function withServer(command: string[], check: (origin: string) => Promise<void>): Promise<void> {
  const server = await startServerProcess(command);
  await check(server.origin).finally(() => server.stop());
}

async function checkInstall(folder: string, source: string): Promise<void> {
  writeFileSync(join(folder, 'package.json'), '{}');
  output('npm', ['install', '--no-audit', '--no-fund', '--loglevel', 'error', source], folder);
  const command = [join(folder, 'node_modules/.bin/glucose-log'), '--data', join(folder, 'data')];
  const credentials = { email: 'sample@example.org', password: 'correct horse' };
  const changes = { ...NO_RECORDS, profiles: [madeUpProfile()] };

  await withServer(command, async (origin) => {
    const page = await (await fetch(`${origin}/settings/sync`)).text();
    const { headers } = await fetch(origin + /<script src="([^"]+)"/.exec(page)?.[1], { method: 'HEAD' });
    assert.match(`${headers.get('content-type')} ${headers.get('cache-control')}`, /javascript.*immutable/);
    assert.equal(headers.get('content-encoding'), 'gzip');
    await new Api(origin, (await new Api(origin).signUp(credentials)).token).sync({ lastSyncAt: null, changes });
  });
  await withServer(command, async (origin) => {
    const api = new Api(origin, (await new Api(origin).signIn(credentials)).token);
    assert.deepEqual((await api.sync({ lastSyncAt: null, changes: NO_RECORDS })).changes, changes);
  });
}

const SOURCES: Record<string, (folder: string) => string> = {
  tarball: (folder) => join(folder, output('npm', ['pack', '--silent', '--pack-destination', folder])),
  git: () => `git+${pathToFileURL(process.cwd())}#${output('git', ['rev-parse', 'HEAD'])}`,
};

async function checkAll(): Promise<void> {
  for (const [name, sourceIn] of Object.entries(SOURCES)) {
    const folder = mkdtempSync(join(tmpdir(), 'glucose-log-'));
    try {
      await checkInstall(folder, sourceIn(folder));
      console.log(`ok   installed from ${name}`);
    } finally {
      rmSync(folder, { recursive: true });
    }
  }
}

void checkAll();
