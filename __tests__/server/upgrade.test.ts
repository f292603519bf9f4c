import { existsSync, mkdirSync, readdirSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { Client } from 'pg';
import { lock } from 'proper-lockfile';

import {
  releasedAccounts,
  releasedPostgresDump,
  SERVER_RELEASES,
  unpackReleasedFolder,
} from '@/scripts/released-server-data';
import { openDatabase } from '@/server/database';
import { openSqlite } from '@/server/database/sqlite';
import { Api } from '@/services/api/client';
import { byKind, NO_RECORDS, RECORD_KINDS } from '@/src/validators/record-sets';

import { isMadeByUpgrade, keptByUpgrade } from '../support/released';
import { ENGINES, newDatabaseUrl } from '../support/server';
import { everyRow, pull, push } from '../support/server-calls';
import { onSmallDisk, preloading, processesForTests, testIfRuns, testIfSmallDisk } from '../support/server-processes';

const processes = processesForTests();
const inFolder = (name) => join(processes.folder, name);
const otherThanSqlite = () => readdirSync(processes.folder).filter((name) => !name.startsWith('glucose-log.sqlite'));
const SCRATCH = 'pglite-to-sqlite';
const AS_ON_WINDOWS = preloading('windows-open-files.js');
const byId = (a, b) => a.id.localeCompare(b.id);

/** Holds the server against what was sent to a release. There, whatever should be erased says "ERASED". */
async function expectWhole(origin, accounts) {
  for (const { email, password, token, accountId, pages, cursors, backup, report } of accounts) {
    const api = new Api(origin, token);
    expect(await api.signIn({ email, password })).toMatchObject({ accountId });
    const { changes } = await pull(api);
    for (const kind of RECORD_KINDS) {
      const sent = keptByUpgrade(
        kind,
        pages.flatMap((page) => page[kind] ?? []),
      ).sort(byId);
      const expected = sent.map((record) => {
        const { id, updatedAt, deleted, name, dose } = record;
        if (!deleted) return record;
        return { id, updatedAt, deleted, ...(kind === 'pills' && !name.includes('ERASED') && { name, dose }) };
      });
      const isChecked = (record) => !isMadeByUpgrade(record) || sent.some(({ id }) => id === record.id);
      expect(changes[kind].filter(isChecked).sort(byId)).toMatchObject(expected);
    }
    expect(JSON.stringify(changes)).not.toContain('ERASED');
    // A device goes on from where it was, and what it sends again in the new form changes nothing.
    const since = await pull(api, cursors.at(-1));
    expect(
      Object.values(since.changes)
        .flat()
        .filter((record) => !isMadeByUpgrade(record)),
    ).toEqual([]);
    expect(await push(api, changes, since.lastSyncAt)).toMatchObject({
      lastSyncAt: since.lastSyncAt,
      changes: NO_RECORDS,
    });
    if (!backup) continue;
    expect((await pull(api, cursors[0])).changes.readings).toHaveLength(pages[1].readings.length);
    expect(await api.getBackup()).toBe(backup);
    const file = JSON.parse(backup);
    const counts = byKind((kind) => file[kind]?.filter(({ deleted }) => !deleted).length ?? 0);
    expect(await api.backupSummary()).toEqual({ exportedAt: file.exportedAt, counts });
    expect(await (await fetch(origin + report.path)).text()).toBe(report.content);
    expect(await api.listLinks()).toMatchObject([{ name: report.name, profileId: report.profileId ?? null }]);
  }
  const labelRef = '00000000-0000-4000-8000-000000000009';
  expect(await new Api(origin).findDrugs('met')).toEqual([
    { name: 'Metformin', labelRef },
    { name: 'Metsample', labelRef },
    { name: 'Metoprolol', labelRef: null },
  ]);
}

describe('a PGlite folder of release 0.2.0', () => {
  beforeEach(() => unpackReleasedFolder('0.2.0', processes.folder));

  test('is moved over whole, once that release has let go of it', async () => {
    expect(processes.textOnDisk().includes('ERASED')).toBe(true);
    const release = await lock(processes.folder, { lockfilePath: inFolder('in-use'), update: 1000 });
    await expect(processes.start()).rejects.toThrow('Another Glucose Log process is using');
    await release();

    const { origin } = await processes.start();
    expect(otherThanSqlite()).toEqual([]);
    expect(processes.textOnDisk().includes('ERASED')).toBe(false);
    await expectWhole(origin, releasedAccounts('0.2.0'));
  });

  testIfRuns(['test', '-d', '/proc/self/fd'])(
    'is moved where an open file cannot be removed, as on Windows',
    async () => {
      const first = await processes.start(undefined, AS_ON_WINDOWS);
      expect(readdirSync(inFolder(SCRATCH))).toContain('glucose-log.sqlite');
      expect(statSync(inFolder(`${SCRATCH}/glucose-log.sqlite`)).size).toBe(0);
      expect(processes.textOnDisk().includes('ERASED')).toBe(false);
      await first.stop();

      await expectWhole((await processes.start(undefined, AS_ON_WINDOWS)).origin, releasedAccounts('0.2.0'));
      expect(otherThanSqlite()).toEqual([]);
    },
  );

  test('is still whole after kill -9 while it is read, and again once it is copied', async () => {
    const sizeOf = (name) => statSync(inFolder(name), { throwIfNoEntry: false })?.size ?? 0;
    // Each stays true once the move is over, so a moment that is missed cannot hang the test.
    const isOver = () => existsSync(inFolder('glucose-log.sqlite'));
    const isBeingRead = () => existsSync(inFolder('database/postmaster.pid')) || isOver();
    const isCopied = () => sizeOf(`${SCRATCH}/glucose-log.sqlite-wal`) > 300_000 || isOver();
    for (const isTime of [isBeingRead, isCopied]) {
      let failure;
      processes.start().catch((error) => (failure = error));
      while (!isTime() && !failure) await setTimeout(5);
      expect(failure).toBeUndefined();
      await processes.killAll();
      const wholeOnes = ['database/PG_VERSION', `${SCRATCH}/whole.sqlite`, 'glucose-log.sqlite'];
      expect(wholeOnes.map(inFolder).some(existsSync)).toBe(true);
      // Saves the wait for the dead process's lock to go stale.
      rmSync(inFolder('in-use'), { recursive: true, force: true });
    }
    await expectWhole((await processes.start()).origin, releasedAccounts('0.2.0'));
    expect(otherThanSqlite()).toEqual([]);
  });

  testIfSmallDisk()('is not begun on a nearly full disk', async () => {
    const start = processes.start(undefined, onSmallDisk(processes.folder, 60));
    await expect(start).rejects.toThrow(/needs \d+ MB of free disk/);
  });

  test('stays in place for that release when the move fails, and is moved at the next start', async () => {
    renameSync(inFolder('database/PG_VERSION'), inFolder('database/aside'));
    await expect(processes.start()).rejects.toThrow('left it in place');
    expect(readdirSync(processes.folder)).toEqual(['database']);
    renameSync(inFolder('database/aside'), inFolder('database/PG_VERSION'));
    await expectWhole((await processes.start()).origin, releasedAccounts('0.2.0'));
  });

  test('is left alone beside a newer database', async () => {
    writeFileSync(inFolder('glucose-log.sqlite'), '');
    await expect(processes.start()).rejects.toThrow('Both');
    expect(existsSync(inFolder('database/PG_VERSION'))).toBe(true);
  });
});

test.each(['0.3.0', '0.4.0'])('a folder of release %s opens whole', async (release) => {
  unpackReleasedFolder(release, processes.folder);
  await expectWhole((await processes.start()).origin, releasedAccounts(release));
});

test.each([`${SCRATCH}/whole.sqlite`, 'glucose-log.sqlite'])(
  'a move that stopped with its copy at %s is finished',
  async (copy) => {
    unpackReleasedFolder('0.3.0', processes.folder);
    mkdirSync(inFolder(`${SCRATCH}/database`), { recursive: true });
    renameSync(inFolder('glucose-log.sqlite'), inFolder(copy));
    await expectWhole((await processes.start()).origin, releasedAccounts('0.3.0'));
    expect(otherThanSqlite()).toEqual([]);
  },
);

(ENGINES.includes('PostgreSQL') ? describe : describe.skip)('a PostgreSQL database', () => {
  async function restored(dump) {
    const url = await newDatabaseUrl('PostgreSQL');
    const client = new Client(url);
    await client.connect();
    await client.query(dump).finally(() => client.end());
    return url;
  }

  test.each(SERVER_RELEASES)('of release %s opens whole', async (release) => {
    const url = await restored(releasedPostgresDump(release));
    await expectWhole((await processes.start(url)).origin, releasedAccounts(release, 'postgres'));
    const { db, close } = await openDatabase({ url });
    expect(await everyRow(db).finally(close)).not.toContain('ERASED');
  });
});

test('a link of release 0.2.0 is given its account’s profile, if there is only one', async () => {
  const profilesOf = { alone: ['a'], family: ['b', 'c'] };
  const { db, close } = await openSqlite(undefined, async (old) => {
    const insert = (table, row) => old.insertInto(table).values(row).execute();
    for (const [name, ids] of Object.entries(profilesOf)) {
      const owner = { account_id: name };
      await insert('accounts', { id: name, email: name, password_hash: '' });
      for (const id of ids) await insert('records', { ...owner, kind: 'profiles', id, position: 1, body: '{}' });
      await insert('records', { ...owner, kind: 'pills', id: 'd', position: 1, body: '{}' });
      await insert('reports', { ...owner, token_hash: name, name, mime_type: '', content: 'x', expires_at: 1 });
    }
  });
  expect(await db.selectFrom('reports').select(['name', 'profileId']).orderBy('name').execute().finally(close)).toEqual(
    [
      { name: 'alone', profileId: 'a' },
      { name: 'family', profileId: null },
    ],
  );
});
