import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import { madeUpProfile, madeUpReadings } from '@/scripts/made-up-readings';
import { tidy } from '@/server/tidy';
import { MAX_REPORT_BYTES, MAX_REPORT_LINKS } from '@/src/validators/api';
import { BACKUP_VERSION, parseBackup } from '@/src/validators/backup/backup';
import { byKind } from '@/src/validators/record-sets';

import { anId, aPill, aReading, PROFILE } from '../support/records';
import { anAccount, ENGINES, serverForTests } from '../support/server';
import { aPdf, backupOf, push, refused, REPORT } from '../support/server-calls';

const statusOf = async (link) => (await fetch(link)).status;

describe.each(ENGINES)('on %s', (engine) => {
  const server = serverForTests(engine);
  const filesOf = (accountId) =>
    server.database.db.selectFrom('files').select('size').where('accountId', '=', accountId).execute();
  /** A request whose body is still to be written. */
  const begin = (method, path, token, headers) =>
    request(server.origin + path, { method, headers: { authorization: `Bearer ${token}`, ...headers } }).on(
      'error',
      () => undefined,
    );
  const errorOf = async (upload) => json((await once(upload, 'response'))[0]).finally(() => upload.destroy());

  describe('backups', () => {
    const reading = aReading('2026-03-01 08:00');

    test('one comes back as sent, with a summary of its live records', async () => {
      const { api, token, accountId } = await anAccount(server);
      await refused(api.backupSummary(), 'noBackup');
      await api.putBackup(backupOf({ exportedAt: 1 }));
      const readings = madeUpReadings({ profileId: PROFILE.id, count: 5000 }).map((each) => ({
        ...each,
        note: `🍰 ${randomBytes(300).toString('base64')}`,
      }));
      const text = backupOf({ readings, pills: [aPill(), aPill({ deleted: true })] });
      await api.putBackup(text);
      expect((await api.getBackup()) === text).toBe(true);
      const headers = { authorization: `Bearer ${token}`, 'accept-encoding': 'identity' };
      expect((await (await fetch(`${server.origin}/backup`, { headers })).text()) === text).toBe(true);
      const counts = { ...byKind(() => 0), profiles: 1, pills: 1, readings: 5000 };
      expect(await api.backupSummary()).toEqual({ exportedAt: 5, counts });
      expect(await filesOf(accountId)).toHaveLength(1);
    });

    test.each(['0.2.0', '0.3.0'])(
      'a file of release %s is taken, also when indented or in another order',
      async (release) => {
        const { api } = await anAccount(server);
        const text = readFileSync(`__tests__/fixtures/released/${release}/backup.json`, 'utf8');
        const file = JSON.parse(text);
        for (const form of [text, JSON.stringify(Object.fromEntries(Object.entries(file).reverse()), null, 2)]) {
          await api.putBackup(form);
          expect(await api.backupSummary()).toMatchObject({
            exportedAt: file.exportedAt,
            counts: { readings: file.readings.length },
          });
        }
      },
    );

    test.each([
      ['is cut off', backupOf().slice(0, -5)],
      ['has text after its end', `${backupOf()}x`],
      ['is not an object', '5'],
      ['has no date', backupOf({ exportedAt: undefined })],
      ['has an invalid record', backupOf({ readings: [{ ...reading, glucoseMgdl: 700 }] })],
      ['has an id twice', backupOf({ readings: [reading, reading] })],
      ['lacks a profile', backupOf({ readings: [{ ...reading, profileId: anId() }] })],
      ['has an object for a list', backupOf({ readings: { first: reading } })],
      ['names a list again', `${backupOf({ readings: [reading] }).slice(0, -1)},"profiles":[]}`],
      ['has one huge value', backupOf({ readings: [{ ...reading, note: 'x'.repeat(5_000_000) }] })],
      ['nests without end', '['.repeat(5_000_000)],
    ])('a file that %s could not be restored, and replaces nothing', async (_fault, text) => {
      expect(() => parseBackup(text)).toThrow();
      const { api, accountId } = await anAccount(server);
      await api.putBackup(backupOf());
      await refused(api.putBackup(text), 'badRequest');
      expect(await api.getBackup()).toBe(backupOf());
      expect(await filesOf(accountId)).toHaveLength(1);
    });

    test('a newer version is named as such, whatever its records hold', async () => {
      const { api } = await anAccount(server);
      for (const profiles of [[], [{ unknown: 1 }]]) {
        await refused(api.putBackup(backupOf({ version: BACKUP_VERSION + 1, profiles })), 'newerBackup');
      }
    });

    test('the first invalid record is refused before the rest is sent', async () => {
      const { token } = await anAccount(server);
      const upload = begin('PUT', '/backup', token, { 'content-type': 'application/json' });
      upload.write(`{"version":1,"exportedAt":5,"readings":[${JSON.stringify(reading)},{},`);
      expect(await errorOf(upload)).toEqual({ error: 'badRequest', message: expect.stringContaining('readings.1.') });
    });
  });

  describe('report links', () => {
    test('a link downloads as an attachment until it expires, and then shows a page', async () => {
      const { api, accountId } = await anAccount(server);
      const { url: link } = await api.storeReport(REPORT);
      expect(link).toMatch(/\/media\/[\w-]{43}$/);
      const reply = await fetch(link);
      expect(await reply.text()).toBe(REPORT.content);
      expect(Object.fromEntries(reply.headers)).toMatchObject({
        'content-disposition': "attachment; filename*=UTF-8''Zo%C3%AB%E2%80%99s%20%28March%29%20report.html",
        'content-security-policy': expect.stringContaining('sandbox'),
        'x-content-type-options': 'nosniff',
        'cache-control': 'no-store',
      });
      await server.database.db
        .updateTable('files')
        .set({ expiresAt: Date.now() - 1 })
        .where('accountId', '=', accountId)
        .execute();
      for (const dead of [link, link.slice(0, -43), `${link}.`]) {
        const page = await fetch(dead);
        expect([page.status, page.headers.get('content-type')]).toEqual([404, 'text/html; charset=utf-8']);
        expect(await page.text()).toContain('ask the sender for a new link');
      }
      expect(await api.listLinks()).toEqual([]);
      await tidy(server.database, console);
      expect(await filesOf(accountId)).toEqual([]);
    });

    test('only reports are taken, byte for byte', async () => {
      const { api, token } = await anAccount(server);
      await refused(api.storeReport({ ...REPORT, mimeType: 'text/javascript' }), 'badRequest');
      await refused(api.storeReport(aPdf(new Uint8Array())), 'badRequest');
      for (const name of ['a.exe', 'a\r\nb.html', '../a.html'])
        await refused(api.storeReport({ ...REPORT, name }), 'badRequest');
      const headers = { 'content-type': 'text/csv', 'content-length': MAX_REPORT_BYTES + 1 };
      const tooLarge = begin('POST', '/media?name=a.csv', token, headers);
      tooLarge.write('x');
      expect(await errorOf(tooLarge)).toMatchObject({ error: 'tooLarge' });

      const content = randomBytes(2_500_000);
      const reply = await fetch((await api.storeReport(aPdf(content))).url);
      expect(content.equals(Buffer.from(await reply.arrayBuffer()))).toBe(true);
    });

    test('an upload that is cut off leaves nothing', async () => {
      const { token, accountId } = await anAccount(server);
      const upload = begin('POST', '/media?name=a.csv', token, { 'content-type': 'text/csv' });
      upload.write(Buffer.alloc(1_500_000));
      while (!(await filesOf(accountId))[0]?.size) await setTimeout(10);
      upload.destroy();
      while ((await filesOf(accountId)).length > 0) await setTimeout(10);
      expect(server.logged).toEqual([]);
    });

    test('the limit on links holds under simultaneous uploads, and withdrawing one makes room', async () => {
      const { api, accountId } = await anAccount(server);
      const report = { ...REPORT, mimeType: 'text/html; charset=utf-8' };
      const uploads = await Promise.allSettled(
        Array.from({ length: MAX_REPORT_LINKS + 30 }, () => api.storeReport(report)),
      );
      expect(uploads.flatMap(({ reason }) => reason?.failure ?? [])).toEqual(Array(30).fill('tooManyLinks'));
      expect(await filesOf(accountId)).toHaveLength(MAX_REPORT_LINKS);
      await api.withdrawLink((await api.listLinks())[0].id);
      await api.storeReport(report);
    });

    test('a link is listed, and can be withdrawn, twice without harm', async () => {
      const { api } = await anAccount(server);
      const [kept, withdrawn] = [
        (await api.storeReport(REPORT, PROFILE.id)).url,
        (await api.storeReport(aPdf('x'), PROFILE.id)).url,
      ];
      const { id } = (await api.listLinks()).find(({ name }) => name === 'a.pdf');
      await api.withdrawLink(id);
      await api.withdrawLink(id);
      expect([await statusOf(kept), await statusOf(withdrawn)]).toEqual([200, 404]);
      expect(await api.listLinks()).toMatchObject([{ name: REPORT.name, profileId: PROFILE.id }]);
    });

    test('a link that names no profile outlives a deletion that the server had before', async () => {
      const { api } = await anAccount(server);
      const deletion = (updatedAt) => ({ profiles: [{ ...PROFILE, updatedAt, deleted: true }] });
      await push(api, deletion(1));
      const { url: link } = await api.storeReport(REPORT);
      await push(api, deletion(2));
      expect(await statusOf(link)).toBe(200);
    });

    test('links end with their profile, and stay ended if it comes back', async () => {
      const { api } = await anAccount(server);
      const other = { ...madeUpProfile(), id: anId() };
      await push(api, { profiles: [PROFILE, other] });
      const links = await Promise.all(
        [PROFILE.id, undefined, other.id].map(async (id) => (await api.storeReport(REPORT, id)).url),
      );
      const version = (later, deleted) => ({
        profiles: [{ ...PROFILE, updatedAt: PROFILE.updatedAt + later, deleted }],
      });
      await push(api, version(0, true));
      expect(await Promise.all(links.map(statusOf))).toEqual([200, 200, 200]);

      await push(api, version(1, true));
      await refused(api.storeReport(REPORT, PROFILE.id), 'profileDeleted');
      await push(api, version(2, false));
      expect(await Promise.all(links.map(statusOf))).toEqual([404, 404, 200]);
      expect(await statusOf((await api.storeReport(REPORT, PROFILE.id)).url)).toBe(200);
    });
  });
});
