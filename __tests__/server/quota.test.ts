import { randomBytes } from 'node:crypto';

import { madeUpReadings } from '@/scripts/made-up-readings';
import { exchangeChanges } from '@/services/sync/exchange';

import { heldBy, newStore, queuedIn } from '../support/devices';
import { aReading, PROFILE } from '../support/records';
import { anAccount, ENGINES, serverForTests } from '../support/server';
import { aPdf, backupOf, pull, push, refused } from '../support/server-calls';

const QUOTA_BYTES = 100_000;
const bytes = (count) => aPdf(new Uint8Array(count));

describe.each(ENGINES)('on %s', (engine) => {
  const server = serverForTests(engine, { quotaBytes: QUOTA_BYTES });

  test('records, backup and reports share one quota, which is each account’s own', async () => {
    const [{ api }, other] = [await anAccount(server), await anAccount(server)];
    const readings = madeUpReadings({ profileId: PROFILE.id, count: 100 });
    await api.putBackup(backupOf());
    await api.storeReport(bytes(0.9 * QUOTA_BYTES));
    await refused(push(api, { readings }), 'accountFull');
    const noisy = readings.map((reading) => ({ ...reading, note: randomBytes(300).toString('base64') }));
    await refused(api.putBackup(backupOf({ readings: noisy })), 'accountFull');
    expect((await pull(api)).changes.readings).toEqual([]);
    expect(await api.getBackup()).toBe(backupOf());
    await push(other.api, { readings });

    await api.withdrawLink((await api.listLinks())[0].id);
    await push(api, { readings });
    await refused(api.storeReport(bytes(0.9 * QUOTA_BYTES)), 'accountFull');
  });

  test('it holds under simultaneous uploads', async () => {
    const { api } = await anAccount(server);
    await Promise.allSettled(Array.from({ length: 12 }, () => api.storeReport(bytes(0.3 * QUOTA_BYTES))));
    expect(await api.listLinks()).toHaveLength(3);
  });

  test('editing a record again and again uses no more of it', async () => {
    const { api } = await anAccount(server);
    const readings = madeUpReadings({ profileId: PROFILE.id, count: 100 });
    for (const updatedAt of [1, 2, 3, 4])
      await push(api, { readings: readings.map((each) => ({ ...each, updatedAt })) });
    expect((await pull(api)).changes.readings.map(({ updatedAt }) => updatedAt)).toEqual(Array(100).fill(4));
  });

  test('a full account keeps edits queued, while deletions and downloads go through', async () => {
    const { api, accountId } = await anAccount(server);
    const [store, other] = [await newStore(), await newStore()];
    const [deleted, fromOther] = [aReading('2026-03-20 08:00'), aReading('2026-03-21 08:00')];
    await store.save({ profiles: [PROFILE], readings: [deleted] });
    await exchangeChanges(store, api);
    await other.save({ readings: [fromOther] });
    await exchangeChanges(other, api);
    const account = server.database.db.selectFrom('accounts').select('recordBytes').where('id', '=', accountId);
    await api.storeReport(bytes(QUOTA_BYTES - (await account.executeTakeFirstOrThrow()).recordBytes));

    // With pages of two, edits fill the first pages whichever end of the logbook is sent first.
    const added = ['01', '02', '03', '27', '28', '29'].map((day) => aReading(`2026-03-${day} 08:00`));
    const neverSent = aReading('2026-03-19 08:00');
    await store.save({ readings: [...added, ...[deleted, neverSent].map((each) => ({ ...each, deleted: true }))] });
    await refused(exchangeChanges(store, api, 2), 'accountFull');
    expect((await queuedIn(store)).map(({ id }) => id).sort()).toEqual(added.map(({ id }) => id).sort());
    expect(await heldBy(store)).toHaveProperty([`readings/${fromOther.id}`]);
    await exchangeChanges(other, api);
    expect((await heldBy(other))[`readings/${deleted.id}`].deleted).toBe(true);

    await api.withdrawLink((await api.listLinks())[0].id);
    for (const device of [store, other]) await exchangeChanges(device, api, 2);
    expect([await queuedIn(store), await heldBy(other)]).toEqual([[], await heldBy(store)]);
  });
});
