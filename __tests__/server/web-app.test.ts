import { serverForTests } from '../support/server';

const server = serverForTests('SQLite', { webRoot: `${process.cwd()}/public` });
const isApp = async (path) => (await (await fetch(server.origin + path)).text()).includes('<div id="root">');

test.each(['/', '/charts', '/settings/sync', '/settings/backup?from=sync', '/no-such-page'])(
  '%s is the app',
  async (path) => expect(await isApp(path)).toBe(true),
);

test.each(['/sync', '/sync?page=1', '/auth/login', '/auth', '/backup/old', '/links/1', '/drugs/x', '/missing.js'])(
  '%s is not found, and is never the app',
  async (path) => {
    const reply = await fetch(server.origin + path);
    expect([reply.status, (await reply.json()).error]).toEqual([404, 'notFound']);
  },
);
