import { execFileSync, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'kysely';

import { madeUpReadings, seededRandom } from '@/scripts/made-up-readings';
import { unpackReleasedFolder } from '@/scripts/released-server-data';
import { closeAccount, createAccount } from '@/server/account/accounts';
import { openDatabase } from '@/server/database';
import { Api } from '@/services/api/client';
import { MAX_REPORT_LINKS } from '@/src/validators/api';

import { aReading, PROFILE } from '../support/records';
import { PASSWORD, signUp } from '../support/server';
import { aPdf, backupOf, pull, push, refused } from '../support/server-calls';
import { onSmallDisk, processesForTests, testIfRuns, testIfSmallDisk } from '../support/server-processes';

const processes = processesForTests();
const occurrences = (text) => processes.textOnDisk().split(text).length - 1;

test('the embedded database waits for the disk at each commit, and only its owner can read it', async () => {
  const { db, close } = await openDatabase({ folder: processes.folder });
  const FULL = 2;
  expect((await sql`pragma synchronous`.execute(db)).rows).toEqual([{ synchronous: FULL }]);
  expect(readdirSync(processes.folder).map((name) => statSync(join(processes.folder, name)).mode & 0o077)).toEqual([
    0, 0, 0, 0,
  ]);
  await close();
});

describe('a deleted account', () => {
  test('leaves none of its text in the files, while the server runs', async () => {
    const { origin } = await processes.start();
    const [leaving, staying] = [await signUp(origin), await signUp(origin)];
    // Edits of all sizes, in turns, make SQLite move rows between pages and leave copies behind.
    const random = seededRandom(1);
    const readings = madeUpReadings({ profileId: PROFILE.id, count: 1000 });
    for (let updatedAt = 1; updatedAt <= 8; updatedAt += 1) {
      for (const [{ api }, word] of [
        [leaving, 'Leaving '],
        [staying, 'Staying '],
      ]) {
        const edited = readings.filter(() => random() < 0.5);
        await push(api, { readings: edited.map((each) => ({ ...each, updatedAt, note: word.repeat(random() * 60) })) });
      }
    }
    await leaving.api.storeReport({ ...aPdf('Leaving '.repeat(200_000)), name: 'Leaving .pdf' });
    await leaving.api.putBackup(backupOf());
    const before = await pull(staying.api);
    const texts = ['Leaving', leaving.email, '\x1f\x8b\x08\0\0\0\0\0'];
    expect(texts.map(occurrences)).not.toContain(0);

    await leaving.api.deleteAccount(PASSWORD);
    expect(texts.map(occurrences)).toEqual([0, 0, 0]);
    expect(await pull(staying.api)).toEqual(before);
  });

  test('is erased at the next start if the server stopped midway', async () => {
    const { db, close } = await openDatabase({ folder: processes.folder });
    const accountId = await createAccount(db, 'leaving@example.org', '');
    await db.updateTable('accounts').set({ head: 1 }).execute();
    await db
      .insertInto('records')
      .values({ accountId, kind: 'profiles', id: PROFILE.id, position: 1, body: 'Leaving' })
      .execute();
    await closeAccount(db, accountId);
    await close();
    expect(occurrences('Leaving')).toBeGreaterThan(0);
    await processes.start();
    expect(['Leaving', 'leaving@'].map(occurrences)).toEqual([0, 0]);
  });
});

describe('a full disk', () => {
  /** `fill` leaves too little room for a few megabytes, and `free` gives it back. */
  async function expectRecovery(server, failure, fill, free) {
    const { api, email } = await signUp(server.origin);
    const acknowledged = [aReading('2026-03-01 08:00')];
    await push(api, { readings: acknowledged });
    await api.putBackup(backupOf());
    const { url: link } = await api.storeReport(aPdf('kept'));
    const page = (seed) => madeUpReadings({ profileId: PROFILE.id, count: 1000, seed });

    fill();
    await refused(api.storeReport(aPdf(randomBytes(5_000_000))), failure);
    const pushUntilRefused = async () => {
      for (let seed = 1; seed < 20; seed += 1)
        await push(api, { readings: page(seed) }).then(() => acknowledged.push(...page(seed)));
    };
    await refused(pushUntilRefused(), failure);
    expect((await pull(api)).changes.readings).toContainEqual(acknowledged[0]);
    expect([await api.getBackup(), await (await fetch(link)).text()]).toEqual([backupOf(), 'kept']);

    free();
    await push(api, { readings: page(99) });
    acknowledged.push(...page(99));
    await api.storeReport(aPdf(randomBytes(5_000_000)));
    const fresh = new Api(server.origin, (await api.signIn({ email, password: PASSWORD })).token);
    const pages = [await pull(fresh)];
    while (pages.at(-1).hasMore) pages.push(await pull(fresh, pages.at(-1).lastSyncAt));
    expect(pages.flatMap(({ changes }) => changes.readings.map(({ id }) => id)).sort()).toEqual(
      acknowledged.map(({ id }) => id).sort(),
    );
    expect(await api.listLinks()).toHaveLength(2);
  }

  testIfSmallDisk()('is an error that says so, and the server recovers when there is space', async () => {
    const server = await processes.start(undefined, onSmallDisk(processes.folder, 48));
    const ballast = `/proc/${server.pid}/root${processes.folder}/ballast`;
    await expectRecovery(
      server,
      'diskFull',
      () => writeFileSync(ballast, Buffer.alloc(31_500_000)),
      () => rmSync(ballast),
    );
  });

  const FILL_THEN_RUN = 'cat /dev/zero > "$0/ballast" 2> /dev/null; exec "$@"';
  const onFullDisk = () => [...onSmallDisk(processes.folder, 32), 'sh', '-c', FILL_THEN_RUN, processes.folder];

  async function withMostLinks(origin) {
    const { api, token } = await signUp(origin);
    const links = [];
    for (let count = 0; count < MAX_REPORT_LINKS; count += 1)
      links.push(new URL((await api.storeReport(aPdf(randomBytes(count === 0 ? 3_000_000 : 50_000)))).url).pathname);
    return { token, links };
  }

  async function expectToWithdrawAll(origin, { token, links }) {
    const api = new Api(origin, token);
    const statuses = async () => new Set(await Promise.all(links.map(async (link) => (await fetch(origin + link)).ok)));
    expect(await statuses()).toEqual(new Set([true]));
    for (const { id } of await api.listLinks()) await api.withdrawLink(id);
    expect(await statuses()).toEqual(new Set([false]));
    await api.signOut();
    await refused(api.listLinks(), 'signedOut');
  }

  testIfSmallDisk()('still lets a person withdraw every link and sign out', async () => {
    const { origin, pid } = await processes.start(undefined, onSmallDisk(processes.folder, 48));
    const account = await withMostLinks(origin);
    const other = await signUp(origin);
    spawnSync('sh', ['-c', 'cat /dev/zero > "$0"', `/proc/${pid}/root${processes.folder}/ballast`]);
    const page = (seed) => madeUpReadings({ profileId: PROFILE.id, count: 20, seed });
    await refused(
      (async () => {
        for (let seed = 1; seed < 5000; seed += 1) await push(other.api, { readings: page(seed) });
      })(),
      'diskFull',
    );
    await expectToWithdrawAll(origin, account);
  });

  testIfSmallDisk()('does not keep the server from starting, or links from being withdrawn then', async () => {
    const earlier = await processes.start();
    const account = await withMostLinks(earlier.origin);
    await earlier.stop();
    await expectToWithdrawAll((await processes.start(undefined, onFullDisk())).origin, account);
  });

  testIfSmallDisk().each(['a new folder', 'a folder of release 0.3.0'])(
    'with no room held back, in %s, is named at the start with what to do',
    async (folder) => {
      if (folder !== 'a new folder') unpackReleasedFolder('0.3.0', processes.folder);
      await expect(processes.start(undefined, onFullDisk())).rejects.toThrow(/disk that holds .* is full.*Free some/);
    },
  );

  testIfRuns(['prlimit', '--fsize=unlimited:', 'true'])('as a limit on file size is survived too', async () => {
    const server = await processes.start();
    const limit = (size) => execFileSync('prlimit', ['--pid', String(server.pid), `--fsize=${size}:`]);
    await expectRecovery(
      server,
      'serverFault',
      () => limit(2_000_000),
      () => limit('unlimited'),
    );
  });
});
