import { createAccount } from '@/server/account/accounts';
import {
  ATTEMPTS_PER_NETWORK,
  countAttempt,
  GUESSES_PER_ACCOUNT,
  networkOf,
  NETWORKS_PER_UNNAMED_PROXY,
} from '@/server/account/attempts';
import { hashPassword } from '@/server/account/secrets';
import { buildServer } from '@/server/app';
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
  const signInTrusting = async (trustProxy, ...signIn) => {
    const another = await buildServer({ database: server.database, trustProxy });
    const origin = await another.listen({ port: 0, host: '127.0.0.1' });
    return signInThroughProxy(...signIn, origin).finally(() => another.close());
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
    expect(await signInTrusting('192.0.2.1', OWNER, anEmail(), PASSWORD)).toBe(429);
  });

  describe('through a proxy that was not named', () => {
    const email = anEmail();
    const MOST_GUESSES = GUESSES_PER_ACCOUNT * NETWORKS_PER_UNNAMED_PROXY;
    beforeAll(async () =>
      createAccount(server.database.db, email, await hashPassword(PASSWORD, { N: 16, r: 1, p: 1 })),
    );
    const countWrong = async (addresses) => {
      let count = 0;
      for (const address of addresses) if ((await signInThroughProxy(address, email, 'guess')) === 401) count += 1;
      return count;
    };

    test('claiming a new address each time gives a limited number of guesses', async () => {
      const claimed = Array.from({ length: MOST_GUESSES + 5 }, (_, index) => `203.0.113.${index}`);
      expect(await countWrong(claimed)).toBe(MOST_GUESSES);
      expect(await signInThroughProxy(OWNER, anEmail(), PASSWORD)).toBe(401);
      expect(await signInTrusting('127.0.0.1', OWNER, email, PASSWORD)).toBe(200);
    });

    test('one address cannot use up everyone’s tries', async () => {
      const tries = ATTEMPTS_PER_NETWORK * NETWORKS_PER_UNNAMED_PROXY + 1;
      expect(await countWrong(Array(tries).fill(STRANGER))).toBe(GUESSES_PER_ACCOUNT);
      expect(await signInThroughProxy(OWNER, email, PASSWORD)).toBe(200);
    });
  });
});

test('an IPv6 subscriber’s addresses count as one', () => {
  expect(networkOf('2001:db8:0:1::5')).toBe(networkOf('2001:DB8::1:a:b:c:d'));
  expect(networkOf('2001:db8:0:1::5')).not.toBe(networkOf('2001:db8:0:2::5'));
  expect(networkOf(`::ffff:${OWNER}`)).toBe(OWNER);
});
