import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { Client } from 'pg';
import { lock } from 'proper-lockfile';

import { releasedAccounts, releasedPostgresDump, unpackReleasedFolder } from '@/scripts/released-server-data';
import { FROM_SOURCE } from '@/scripts/server-process';
import { openDatabase } from '@/server/database';
import { Api } from '@/services/api/client';
import { byKind, NO_RECORDS, RECORD_KINDS } from '@/src/validators/record-sets';

import { ENGINES, newDatabaseUrl } from '../support/server';
import { everyRow, pull, push } from '../support/server-calls';
import { processesForTests } from '../support/server-processes';

const processes = processesForTests();
const inFolder = (name) => join(processes.folder, name);
const byId = (a, b) => a.id.localeCompare(b.id);

/** Holds the server against what was sent to release 0.2.0. There, whatever should be erased says "ERASED". */
async function expectWhole(origin, accounts) {
  for (const { email, password, token, accountId, pages, cursors, backup, report } of accounts) {
    const api = new Api(origin, token);
    expect(await api.signIn({ email, password })).toMatchObject({ accountId });
    const { changes } = await pull(api);
    for (const kind of RECORD_KINDS) {
      const sent = pages.flatMap((page) => page[kind] ?? []).sort(byId);
      const expected = sent.map((record) => {
        const { id, updatedAt, deleted, name, dose } = record;
        if (!deleted) return record;
        return { id, updatedAt, deleted, ...(kind === 'pills' && !name.includes('ERASED') && { name, dose }) };
      });
      expect([...changes[kind]].sort(byId)).toMatchObject(expected);
    }
    expect(JSON.stringify(changes)).not.toContain('ERASED');
    // A device goes on from where it was, and what it sends again in the new form changes nothing.
    expect(await push(api, changes, cursors.at(-1))).toMatchObject({ lastSyncAt: cursors.at(-1), changes: NO_RECORDS });
    if (!backup) continue;
    expect((await pull(api, cursors[0])).changes.readings).toHaveLength(pages[1].readings.length);
    expect(await api.getBackup()).toBe(backup);
    const counts = { ...byKind(() => 0), profiles: 1, pills: 1, reminders: 1, readings: 10 };
    expect(await api.backupSummary()).toEqual({ exportedAt: JSON.parse(backup).exportedAt, counts });
    expect(await (await fetch(origin + report.path)).text()).toBe(report.content);
    expect(await api.listLinks()).toMatchObject([{ name: report.name, profileId: null }]);
  }
  const labelRef = '00000000-0000-4000-8000-000000000009';
  expect(await new Api(origin).findDrugs('met')).toEqual([
    { name: 'Metformin', labelRef },
    { name: 'Metsample', labelRef },
    { name: 'Metoprolol', labelRef: null },
  ]);
}

describe('a PGlite folder of release 0.2.0', () => {
  beforeEach(() => unpackReleasedFolder(processes.folder));

  test('is moved over whole, once that release has let go of it', async () => {
    expect(processes.textOnDisk().includes('ERASED')).toBe(true);
    const release = await lock(processes.folder, { lockfilePath: inFolder('in-use'), update: 1000 });
    await expect(processes.start()).rejects.toThrow('Another Glucose Log process is using');
    await release();

    const { origin } = await processes.start();
    expect(readdirSync(processes.folder).filter((name) => !name.startsWith('glucose-log.sqlite'))).toEqual([]);
    expect(processes.textOnDisk().includes('ERASED')).toBe(false);
    await expectWhole(origin, releasedAccounts('pglite'));
  });

  test('is still whole after kill -9 while it is read, and again once it is copied', async () => {
    const sizeOf = (name) => statSync(inFolder(name), { throwIfNoEntry: false })?.size ?? 0;
    // Each stays true once the move is over, so a moment that is missed cannot hang the test.
    const isOver = () => sizeOf('glucose-log.sqlite') > 0 && !existsSync(inFolder('database.moving'));
    const isBeingRead = () => existsSync(inFolder('database.moving/postmaster.pid')) || isOver();
    const isCopied = () => sizeOf('glucose-log.sqlite-wal') > 300_000 || isOver();
    for (const isTime of [isBeingRead, isCopied]) {
      const [program, ...args] = [...FROM_SOURCE, '--data', processes.folder, '--port', '0'];
      const child = spawn(program, args, { env: { ...process.env, DATABASE_URL: '' } });
      while (!isTime() && child.exitCode === null) await setTimeout(5);
      child.kill('SIGKILL');
      expect(await once(child, 'close')).toEqual([null, 'SIGKILL']);
      // Saves the wait for the dead process's lock to go stale.
      rmSync(inFolder('in-use'), { recursive: true, force: true });
    }
    await expectWhole((await processes.start()).origin, releasedAccounts('pglite'));
    expect(existsSync(inFolder('database.moving'))).toBe(false);
  }, 400_000);

  (spawnSync('unshare', ['-rm', 'true']).status === 0 ? test : test.skip)(
    'is not begun on a nearly full disk',
    async () => {
      // The folder is copied into 60 MB of memory, mounted where only the server's own process sees it.
      const onSmallDisk = '(cd "$0" && mount -t tmpfs -o size=60m tmpfs "$0" && cp -r database "$0") && exec "$@"';
      const start = processes.start(undefined, ['unshare', '-rm', 'sh', '-c', onSmallDisk, processes.folder]);
      await expect(start).rejects.toThrow(/needs \d+ MB of free disk/);
    },
  );

  test('is left alone beside a newer database', async () => {
    writeFileSync(inFolder('glucose-log.sqlite'), '');
    await expect(processes.start()).rejects.toThrow('Both');
    expect(existsSync(inFolder('database/PG_VERSION'))).toBe(true);
  });
});

test('a folder that cannot be read stops the start, and is kept', async () => {
  mkdirSync(inFolder('database'));
  writeFileSync(inFolder('database/other'), 'kept');
  for (let start = 0; start < 2; start += 1) await expect(processes.start()).rejects.toThrow('left it in place');
  expect(readdirSync(inFolder('database.moving'))).toEqual(['other']);
});

(ENGINES.includes('PostgreSQL') ? test : test.skip)(
  'a PostgreSQL database of release 0.2.0 migrates in place',
  async () => {
    const url = await newDatabaseUrl('PostgreSQL');
    const client = new Client(url);
    await client.connect();
    await client.query(releasedPostgresDump()).finally(() => client.end());
    await expectWhole((await processes.start(url)).origin, releasedAccounts('postgres'));
    const { db, close } = await openDatabase({ url });
    expect(await everyRow(db).finally(close)).not.toContain('ERASED');
  },
);
