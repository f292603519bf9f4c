import { sql } from 'kysely';

import { madeUpReadings } from '@/scripts/made-up-readings';
import { buildServer } from '@/server/app';
import { Api } from '@/services/api/client';
import { DAY_MS } from '@/src/domain/time/wall-clock';
import { withoutContent } from '@/src/validators/record-kinds';
import { NO_RECORDS } from '@/src/validators/record-sets';
import { SCHEMA_VERSION } from '@/src/validators/records';

import { anId, aPill, aReading, aReminder, PROFILE } from '../support/records';
import { anAccount, anEmail, ENGINES, PASSWORD, serverForTests, signUp } from '../support/server';
import { backupOf, everyRow, pull, push, refused, REPORT } from '../support/server-calls';

describe.each(ENGINES)('on %s', (engine) => {
  const server = serverForTests(engine);
  const send = (method, path, token, body, type = 'application/json') =>
    fetch(server.origin + path, { method, body, headers: { authorization: `Bearer ${token}`, 'content-type': type } });

  describe('accounts', () => {
    test('sign-in takes the e-mail in any case, and only the right password', async () => {
      const { email, accountId } = await signUp(server.origin);
      const api = new Api(server.origin);
      expect(await api.signIn({ email: ` ${email.toUpperCase()}`, password: PASSWORD })).toMatchObject({ accountId });
      await refused(api.signIn({ email, password: 'wrong' }), 'wrongCredentials');
      await refused(api.signIn({ email: anEmail(), password: PASSWORD }), 'wrongCredentials');
      await refused(api.signUp({ email, password: 'another one' }), 'emailTaken');
      await refused(api.signUp({ email: anEmail(), password: 'short' }), 'badRequest');
    });

    test('no password, session token or link token is stored', async () => {
      const { api, token, email } = await signUp(server.origin);
      const linkToken = (await api.storeReport(REPORT)).url.split('/').pop();
      const rows = await everyRow(server.database.db);
      expect(rows).toContain(email);
      for (const secret of [PASSWORD, token, linkToken]) expect(rows).not.toContain(secret);
    });

    test('a session ends on sign-out and on expiry, and use extends it', async () => {
      const { db } = server.database;
      const { api, email } = await signUp(server.origin);
      const other = new Api(server.origin, (await api.signIn({ email, password: PASSWORD })).token);
      await api.signOut();
      await refused(pull(api), 'signedOut');

      await db
        .updateTable('sessions')
        .set({ expiresAt: Date.now() + DAY_MS })
        .execute();
      await pull(other);
      await db
        .updateTable('sessions')
        .set({ expiresAt: sql`expires_at - ${2 * DAY_MS}` })
        .execute();
      await pull(other);
      await db
        .updateTable('sessions')
        .set({ expiresAt: Date.now() - 1 })
        .execute();
      await refused(pull(other), 'signedOut');
    });

    test('deleting an account needs its password and leaves nothing of it', async () => {
      const { api, accountId } = await signUp(server.origin);
      await push(api, { profiles: [PROFILE] });
      await api.putBackup(backupOf());
      const { url: link } = await api.storeReport(REPORT);
      await refused(api.deleteAccount('wrong'), 'wrongPassword');
      await api.deleteAccount(PASSWORD);
      expect(await everyRow(server.database.db)).not.toContain(accountId);
      expect((await fetch(link)).status).toBe(404);
      await refused(pull(api), 'signedOut');
    });

    test('sign-up can be closed', async () => {
      const closed = await buildServer({ database: server.database, isSignUpOpen: false });
      const origin = await closed.listen({ port: 0, host: '127.0.0.1' });
      await refused(signUp(origin), 'signUpClosed').finally(() => closed.close());
    });

    test.each([
      'POST /sync',
      'PUT /backup',
      'GET /backup',
      'POST /media',
      'POST /auth/logout',
      'POST /auth/delete',
      'POST /auth/password',
      'GET /backup/summary',
      'GET /links',
      `DELETE /links/${anId()}`,
    ])('%s needs a token', async (route) => {
      const [method, path] = route.split(' ');
      expect((await fetch(server.origin + path, { method })).status).toBe(401);
      expect((await send(method, path, 'made-up')).status).toBe(401);
    });

    test('no route lets one account read or change another’s data', async () => {
      const [owner, other] = [await signUp(server.origin), await signUp(server.origin)];
      const mine = {
        profiles: [PROFILE],
        readings: [aReading('2026-03-01 08:00')],
        pills: [aPill()],
        reminders: [aReminder()],
      };
      const { lastSyncAt } = await push(owner.api, mine);
      await owner.api.putBackup(backupOf());
      const { url: link } = await owner.api.storeReport(REPORT);

      expect((await pull(other.api)).changes).toEqual(NO_RECORDS);
      await refused(pull(other.api, lastSyncAt), 'unknownMark');
      await refused(other.api.getBackup(), 'noBackup');
      await refused(other.api.backupSummary(), 'noBackup');
      expect(await other.api.listLinks()).toEqual([]);
      await other.api.withdrawLink((await owner.api.listLinks())[0].id);
      for (const updatedAt of [0, 99]) {
        const claim = { accountId: owner.accountId, email: owner.email };
        const sameIds = Object.entries(mine).map(([kind, [record]]) => [
          kind,
          [{ ...record, updatedAt, deleted: true }],
        ]);
        const reply = await other.api.sync({ ...claim, lastSyncAt: null, changes: Object.fromEntries(sameIds) });
        expect(reply.changes).toEqual(NO_RECORDS);
      }
      await other.api.putBackup(backupOf({ exportedAt: 6 }));
      await send('POST', '/auth/delete', other.token, JSON.stringify({ email: owner.email, password: PASSWORD }));

      await refused(pull(other.api), 'signedOut');
      expect((await pull(owner.api)).changes).toEqual({ ...NO_RECORDS, ...mine });
      expect(await owner.api.getBackup()).toBe(backupOf());
      expect((await fetch(link)).status).toBe(200);
    });
  });

  describe('sync', () => {
    test('the newer version wins, the loser is told, and a repeat changes nothing', async () => {
      const { api } = await anAccount(server);
      const reading = aReading('2026-03-01 08:00', { updatedAt: 10 });
      const first = await push(api, { readings: [reading] });
      expect(first.changes).toEqual(NO_RECORDS);
      expect((await push(api, { readings: [reading] })).lastSyncAt).toBe(first.lastSyncAt);
      const older = await push(api, { readings: [{ ...reading, updatedAt: 9, note: 'old' }] }, first.lastSyncAt);
      expect(older.changes.readings).toEqual([reading]);

      const deleted = { ...reading, updatedAt: 12, deleted: true };
      await push(api, { readings: [deleted, { ...reading, updatedAt: 11 }] });
      expect((await pull(api, first.lastSyncAt)).changes.readings).toEqual([withoutContent('readings', deleted)]);
    });

    test('a deletion is stored without its content', async () => {
      const { api } = await anAccount(server);
      const reading = aReading('2026-03-01 08:00', { note: 'Not for keeping', deleted: true });
      await push(api, { readings: [reading], reminders: [aReminder({ title: 'Not for keeping', deleted: true })] });
      const rows = await everyRow(server.database.db);
      expect(rows).toContain(reading.id);
      expect(rows).not.toContain('Not for keeping');
    });

    test('a late upload with an old stamp reaches a device that has synced since', async () => {
      const { api } = await anAccount(server);
      const { lastSyncAt } = await push(api, { readings: [aReading('2026-03-01 08:00', { updatedAt: Date.now() })] });
      const late = aReading('2020-01-01 08:00', { updatedAt: 1 });
      await push(api, { readings: [late] });
      expect((await pull(api, lastSyncAt)).changes.readings).toEqual([late]);
    });

    test('changes travel in pages, each record once', async () => {
      const { api } = await anAccount(server);
      const readings = madeUpReadings({ profileId: PROFILE.id, count: 2500 });
      await refused(push(api, { readings }), 'badRequest');
      for (const start of [0, 1000, 2000]) await push(api, { readings: readings.slice(start, start + 1000) });
      const pages = [await pull(api)];
      while (pages.at(-1).hasMore) pages.push(await pull(api, pages.at(-1).lastSyncAt));
      expect(pages.map((page) => page.changes.readings.length)).toEqual([1000, 1000, 500]);
      expect(pages.flatMap((page) => page.changes.readings).sort((a, b) => a.takenAt - b.takenAt)).toEqual(readings);
    });

    test('any text comes back as sent', async () => {
      const { api } = await anAccount(server);
      const odd = aReading('2026-03-01 08:00', { note: `'); --\n"\\\0\ud83d 🍰\u2028`, glucoseMgdl: 7.1 * 18.016 });
      const { lastSyncAt } = await pull(api);
      await push(api, { readings: [odd] });
      expect((await pull(api, lastSyncAt)).changes.readings).toEqual([odd]);
    });

    test('a bad request is named and stores nothing', async () => {
      const { api, token } = await anAccount(server);
      const changes = {
        ...NO_RECORDS,
        profiles: [PROFILE],
        readings: [aReading('2026-03-01 08:00', { glucoseMgdl: 700 })],
      };
      const reply = await send(
        'POST',
        '/sync',
        token,
        JSON.stringify({ schemaVersion: SCHEMA_VERSION, lastSyncAt: null, changes }),
      );
      expect([reply.status, (await reply.json()).message]).toEqual([
        400,
        expect.stringContaining('changes.readings.0.glucoseMgdl'),
      ]);
      for (const body of ['{"lastSyncAt":', 'null', `{"schemaVersion":${SCHEMA_VERSION}}`])
        expect((await send('POST', '/sync', token, body)).status).toBe(400);
      expect((await send('POST', '/sync', token, `[${'{},'.repeat(3_000_000)}0]`)).status).toBe(413);
      expect((await send('POST', '/auth/login', token, `"${'x'.repeat(20_000)}"`)).status).toBe(413);
      await refused(pull(api, '2026-03-01T00:00:00Z'), 'unknownMark');
      expect((await pull(api)).changes).toEqual(NO_RECORDS);
    });

    test('a database fault is logged without the data', async () => {
      const { api } = await anAccount(server);
      const { db } = server.database;
      await sql`alter table records rename column body to text`.execute(db);
      await refused(
        push(api, { readings: [aReading('2026-03-01 08:00', { note: 'Felt shaky', glucoseMgdl: 54 })] }),
        'serverFault',
      ).finally(() => sql`alter table records rename column text to body`.execute(db));
      expect(server.logged).toEqual([expect.stringMatching(/"code":"(42703|SQLITE_ERROR)"/)]);
      expect(server.logged[0]).not.toMatch(/shaky|glucose/i);
    });
  });

  test('drug lookup finds common medicines by the start of any word', async () => {
    const names = async (prefix) => (await new Api(server.origin).findDrugs(prefix)).map((drug) => drug.name);
    expect(await names('MET')).toEqual(['Metformin', 'Metoprolol']);
    expect(await Promise.all(['ozem', 'jard', 'atorva'].map(names))).toEqual([
      ['Ozempic'],
      ['Jardiance'],
      ['Atorvastatin'],
    ]);
    expect(await names('gla')).toEqual(['Insulin glargine']);
    expect(await names('%%%')).toEqual([]);
    await refused(names('m'), 'badRequest');
  });
});
