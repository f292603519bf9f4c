import { ENGINES, newDatabaseUrl, signUp } from '../support/server';
import { preloading, processesForTests } from '../support/server-processes';

const processes = processesForTests();

describe('where libsql has no binary', () => {
  const launcher = preloading('no-libsql-binary.js');

  test('the embedded database says what to use instead', async () => {
    await expect(processes.start(undefined, launcher)).rejects.toThrow(/could not be loaded.*Set DATABASE_URL/);
  });

  (ENGINES.includes('PostgreSQL') ? test : test.skip)('PostgreSQL serves', async () => {
    const { origin } = await processes.start(await newDatabaseUrl('PostgreSQL'), launcher);
    expect(await (await signUp(origin)).api.listLinks()).toEqual([]);
  });
});
