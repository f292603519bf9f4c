import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { zipSync } from 'fflate';

import { madeUpReadings } from '@/scripts/made-up-readings';
import { readDrugLabels } from '@/server/medicines/drug-labels';
import { Api } from '@/services/api/client';
import { exchangeChanges } from '@/services/sync/exchange';

import { heldBy, newStore, queuedIn } from '../support/devices';
import { anId, PROFILE } from '../support/records';
import { ENGINES, newDatabaseUrl, PASSWORD, signUp } from '../support/server';
import { pull, refused } from '../support/server-calls';
import { processesForTests } from '../support/server-processes';

const processes = processesForTests();
const { start, run } = processes;

test.each(ENGINES)('kill -9 during a sync loses nothing acknowledged, on %s', async (engine) => {
  const url = await newDatabaseUrl(engine);
  let server = await start(url);
  const { token } = await signUp(server.origin);
  const store = await newStore();
  await store.save({ readings: madeUpReadings({ profileId: PROFILE.id, count: 10_000 }) });

  for (const delay of [3, 25]) {
    const api = new Api(server.origin, token);
    let pages = 0;
    const sync = (page) => {
      if ((pages += 1) === 4) setTimeout(() => server.stop('SIGKILL'), delay);
      return api.sync(page);
    };
    await expect(exchangeChanges(store, { sync }, 400)).rejects.toMatchObject({ failure: 'unreachable' });
    server = await start(url);

    const other = await newStore();
    await exchangeChanges(other, new Api(server.origin, token));
    const acknowledged = await heldBy(store, (entry) => !entry.queued);
    const onServer = await heldBy(other);
    expect(Object.keys(acknowledged).length).toBeGreaterThanOrEqual(1200);
    expect(Object.keys(acknowledged).map((key) => onServer[key])).toEqual(Object.values(acknowledged));
  }
});

test.each(ENGINES)('two instances that start and write at once miss nothing, on %s', async (engine) => {
  const url = await newDatabaseUrl(engine);
  const servers = await Promise.all([start(url), start(url)]);
  const { token } = await signUp(servers[0].origin);
  const apis = servers.map(({ origin }) => new Api(origin, token));
  const shared = madeUpReadings({ profileId: PROFILE.id, count: 20 });
  const writers = await Promise.all([0, 1, 2, 3].map(() => newStore()));
  const reader = await newStore();

  let isWriting = true;
  const writing = Promise.all(
    writers.map(async (store, index) => {
      const own = madeUpReadings({ profileId: PROFILE.id, count: 400, seed: index + 2 });
      await store.save({
        profiles: [PROFILE],
        readings: [...own, ...shared.map((reading) => ({ ...reading, note: `From ${index}` }))],
      });
      await exchangeChanges(store, apis[index % 2], 7);
    }),
  ).finally(() => (isWriting = false));
  for (let turn = 0; isWriting; turn += 1) await exchangeChanges(reader, apis[turn % 2]);
  await writing;

  for (const store of [reader, ...writers]) await exchangeChanges(store, apis[0]);
  const held = await heldBy(reader);
  expect(Object.keys(held)).toHaveLength(1621);
  for (const store of writers) expect([await heldBy(store), await queuedIn(store)]).toEqual([held, []]);
});

test.each(ENGINES)('reset-password works beside a running server, on %s', async (engine) => {
  const url = await newDatabaseUrl(engine);
  const { api, email, accountId } = await signUp((await start(url)).origin);
  const password = (await run(['reset-password', email.toUpperCase()], url)).trim().split(' ').pop();
  await refused(pull(api), 'signedOut');
  await refused(api.signIn({ email, password: PASSWORD }), 'wrongCredentials');
  expect(await api.signIn({ email, password })).toMatchObject({ accountId });
  await expect(run(['reset-password', 'nobody@example.org'], url)).rejects.toThrow('There is no account');
});

test.each(ENGINES)('a command makes no database where it finds none, on %s', async (engine) => {
  const url = await newDatabaseUrl(engine);
  const mistyped = ['--data', join(processes.folder, 'mistyped')];
  for (const command of [
    ['reset-password', 'name@example.org'],
    ['load-drugs', 'labels.json'],
  ]) {
    await expect(run([...command, ...mistyped], url)).rejects.toThrow('Found no Glucose Log database');
  }
  expect(readdirSync(processes.folder)).toEqual([]);
});

describe('load-drugs', () => {
  const [older, newer] = [anId(), anId()];
  const label = (set_id, effective_time, openfda) => ({ set_id, effective_time, openfda, warnings: ['Made up'] });
  const download = JSON.stringify({
    meta: { results: { total: 3 } },
    results: [
      label(newer, '20240101', { generic_name: ['METFORMIN'], brand_name: ['Metsample  XR', 'x'.repeat(200)] }),
      label(older, '20200101', { generic_name: ['METFORMIN'], brand_name: ['METSAMPLE'] }),
      label(anId(), '20200101', {}),
    ],
  });
  const zipped = zipSync({ 'drug-label-0001-of-0001.json': Buffer.from(download) });
  const fileOf = (name, content) => (
    writeFileSync(join(processes.folder, name), content),
    join(processes.folder, name)
  );

  test('fills in names and labels from a download', async () => {
    const { origin } = await start();
    expect(await run(['load-drugs', fileOf('labels.json.zip', zipped)])).toBe('Loaded 3 names.\n');
    expect(await new Api(origin).findDrugs('met')).toEqual([
      { name: 'Metformin', labelRef: newer },
      { name: 'Metsample', labelRef: older },
      { name: 'Metoprolol', labelRef: null },
      { name: 'Metsample XR', labelRef: newer },
    ]);
  });

  test('reads an unpacked file too, and refuses a cut-off or foreign one', async () => {
    expect(await readDrugLabels([fileOf('labels.json', download)])).toHaveLength(3);
    await expect(readDrugLabels([fileOf('cut.json', download.slice(0, -20))])).rejects.toThrow('cut off');
    await expect(readDrugLabels([fileOf('cut.zip', zipped.slice(0, 200))])).rejects.toThrow('Nothing was loaded');
    await expect(readDrugLabels([fileOf('other.json', '{"results":[1]}')])).rejects.toThrow('no openFDA drug labels');
  });
});
