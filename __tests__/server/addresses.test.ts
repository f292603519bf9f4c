import { serverForTests } from '../support/server';

const server = serverForTests();

test.each(['abc', 'abc%', '%E0%A4', 'a/b.', 'x'.repeat(500)])(
  'a broken report link gets the page for people, case %#',
  async (token) => {
    const reply = await fetch(`${server.origin}/media/${token}`);
    expect([reply.status, reply.headers.get('referrer-policy')]).toEqual([404, 'no-referrer']);
    expect(await reply.text()).toContain('<h1>This link no longer works</h1>');
  },
);

test('any other address that cannot be decoded gets an error in the form of the API', async () => {
  const reply = await fetch(`${server.origin}/links/abc%`, { method: 'DELETE' });
  expect([reply.status, await reply.json()]).toEqual([400, { error: 'badRequest', message: expect.any(String) }]);
});
