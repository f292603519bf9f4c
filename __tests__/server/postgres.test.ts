import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { sql } from 'kysely';

import { createAccount, withAccountLocked } from '@/server/account/accounts';
import { openPostgres } from '@/server/database/postgres';

import { anEmail, ENGINES, newDatabaseUrl } from '../support/server';

const SILENCE_LIMIT_MS = 4000;
const POOL_SIZE = 10;

/** A way to the database on which the open connections can go silent, with neither end being told. */
async function unreliableRoute(url: string) {
  const target = new URL(url);
  const pairs = [];
  const relay = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect({ host: target.hostname, port: Number(target.port), allowHalfOpen: true });
    for (const socket of [near, far]) socket.on('error', () => undefined);
    near.pipe(far).pipe(near);
    pairs.push([near, far]);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  return {
    url: Object.assign(new URL(url), { host: `127.0.0.1:${relay.address().port}` }).href,
    goSilent: () => pairs.flat().forEach((socket) => socket.unpipe()),
    close() {
      for (const socket of pairs.flat()) socket.destroy();
      relay.close();
    },
  };
}

(ENGINES.includes('PostgreSQL') ? describe : describe.skip)('PostgreSQL', () => {
  let url, route, database;
  beforeEach(async () => {
    url = await newDatabaseUrl('PostgreSQL');
    route = await unreliableRoute(url);
    database = await openPostgres(route.url, SILENCE_LIMIT_MS);
  });
  afterEach(async () => {
    route.close();
    await database.close();
  });

  const raiseHead = (tx, { id, head }) =>
    tx
      .updateTable('accounts')
      .set({ head: head + 1 })
      .where('id', '=', id)
      .execute();
  const heads = (db) => db.selectFrom('accounts').select('head').execute();

  test('a connection lost in silence fails its request, stores nothing and frees the account', async () => {
    const { db } = database;
    const accountId = await createAccount(db, anEmail(), '');
    let waiting;
    const lost = withAccountLocked(db, accountId, async (tx, account) => {
      await raiseHead(tx, account);
      route.goSilent();
      waiting = withAccountLocked(db, accountId, raiseHead);
      await heads(tx);
    });
    await expect(lost).rejects.toThrow();
    await waiting;
    expect(await heads(db)).toEqual([{ head: 1 }]);
  });

  test('a pool whose connections were all lost in silence replaces them', async () => {
    const { db } = database;
    const useWholePool = () =>
      Promise.allSettled(Array.from({ length: POOL_SIZE }, () => sql`select pg_sleep(0.3)`.execute(db)));
    await useWholePool();
    route.goSilent();
    expect((await useWholePool()).map(({ status }) => status)).toEqual(Array(POOL_SIZE).fill('rejected'));
    expect((await useWholePool()).map(({ status }) => status)).toEqual(Array(POOL_SIZE).fill('fulfilled'));
  });

  test('writers take turns on a database whose default is serializable', async () => {
    const name = sql.id(new URL(url).pathname.slice(1));
    await sql`alter database ${name} set default_transaction_isolation = serializable`.execute(database.db);
    const { db, close } = await openPostgres(url);
    const accountId = await createAccount(db, anEmail(), '');
    const write = () =>
      withAccountLocked(db, accountId, (tx, account) => setTimeout(50).then(() => raiseHead(tx, account)));
    await Promise.allSettled([write(), write(), write(), write()]);
    expect(await heads(db).finally(close)).toEqual([{ head: 4 }]);
  });
});
