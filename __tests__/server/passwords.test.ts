import { buildServer } from '@/server/app';
import { ATTEMPTS_PER_NETWORK, countAttempt, GUESSES_PER_ACCOUNT, networkOf } from '@/server/auth/attempts';
import { Api } from '@/services/api/client';

import { anEmail, ENGINES, PASSWORD, serverForTests, signUp } from '../support/server';
import { pull, refused } from '../support/server-calls';

// Addresses reserved for documentation. Nothing connects to them.
const [STRANGER, OWNER] = ['203.0.113.9', '198.51.100.7'];

describe.each(ENGINES)('on %s', (engine) => {
  const server = serverForTests(engine);
  const signInThroughProxy = async (forwardedFor, email, password, origin = server.origin) => {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor };
    const body = JSON.stringify({ email, password });
    return (await fetch(`${origin}/auth/login`, { method: 'POST', headers, body })).status;
  };

  test('changing the password needs the old one, and signs out only the other devices', async () => {
    const { api, email } = await signUp(server.origin);
    const otherDevice = new Api(server.origin, (await api.signIn({ email, password: PASSWORD })).token);
    const otherAccount = await signUp(server.origin);
    await refused(api.changePassword({ password: 'wrong', newPassword: 'battery staple' }), 'wrongPassword');
    await refused(api.changePassword({ password: PASSWORD, newPassword: 'short' }), 'badRequest');
    await pull(otherDevice);

    await api.changePassword({ password: PASSWORD, newPassword: 'battery staple' });
    await refused(pull(otherDevice), 'signedOut');
    await Promise.all([pull(api), pull(otherAccount.api)]);
    await refused(api.signIn({ email, password: PASSWORD }), 'wrongCredentials');
    await api.signIn({ email, password: 'battery staple' });
  });

  test('of two changes at once, only one succeeds', async () => {
    const { api } = await signUp(server.origin);
    const changes = ['first choice', 'second choice'].map((newPassword) =>
      api.changePassword({ password: PASSWORD, newPassword }),
    );
    expect((await Promise.allSettled(changes)).map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('behind a proxy, with default settings, a stranger’s guesses stop only the stranger', async () => {
    const { email } = await signUp(server.origin);
    const guesses = Array.from({ length: GUESSES_PER_ACCOUNT + 2 }, () => signInThroughProxy(STRANGER, email, 'guess'));
    expect((await Promise.all(guesses)).filter((status) => status === 429)).toHaveLength(2);
    expect(await signInThroughProxy(OWNER, email, PASSWORD)).toBe(200);
    expect(await signInThroughProxy(STRANGER, email, PASSWORD)).toBe(429);
    // A proxy adds the real address after whatever the sender claimed.
    expect(await signInThroughProxy(`${OWNER}, ${STRANGER}`, email, PASSWORD)).toBe(429);

    await server.database.db
      .updateTable('attempts')
      .set({ expiresAt: Date.now() - 1 })
      .execute();
    expect(await signInThroughProxy(STRANGER, email, PASSWORD)).toBe(200);
  });

  test('one address has only so many tries, and only a trusted proxy can name another', async () => {
    for (let count = 0; count < ATTEMPTS_PER_NETWORK; count += 1)
      await countAttempt(server.database.db, '127.0.0.1', 99);
    await refused(signUp(server.origin), 'tooManyAttempts');
    expect(await signInThroughProxy(OWNER, anEmail(), PASSWORD)).toBe(401);

    const trustingAnother = await buildServer({ database: server.database, trustProxy: '192.0.2.1' });
    const origin = await trustingAnother.listen({ port: 0, host: '127.0.0.1' });
    expect(await signInThroughProxy(OWNER, anEmail(), PASSWORD, origin).finally(() => trustingAnother.close())).toBe(
      429,
    );
  });
});

test('an IPv6 subscriber’s addresses count as one', () => {
  expect(networkOf('2001:db8:0:1::5')).toBe(networkOf('2001:DB8::1:a:b:c:d'));
  expect(networkOf('2001:db8:0:1::5')).not.toBe(networkOf('2001:db8:0:2::5'));
  expect(networkOf(`::ffff:${OWNER}`)).toBe(OWNER);
});
