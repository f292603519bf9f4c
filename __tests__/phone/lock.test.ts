import { Lock } from '@/services/lock/lock';
import { wasAwayTooLong } from '@/src/domain/lock/lock';

function keychain() {
  const values = new Map<string, string>();
  return {
    values,
    get: jest.fn(async (name: string) => values.get(name) ?? null),
    set: jest.fn(async (name: string, value: string) => void values.set(name, value)),
    remove: async (name: string) => void values.delete(name),
  };
}

async function launch(secrets) {
  const lock = new Lock(secrets);
  await lock.load();
  return lock;
}

async function withPasscode() {
  const secrets = keychain();
  await (await launch(secrets)).createPasscode('2468');
  return { secrets, lock: await launch(secrets) };
}

beforeEach(() => void jest.useFakeTimers());

test.each([
  [59_999, 59_999, false],
  [60_000, 60_000, true],
  [3_600_000, 1000, true],
  [1000, 60_000, true],
  [-1, 1000, true],
])('away for %i ms by the wall clock and %i ms by the steady one locks: %s', (wall, steady, locks) => {
  expect(wasAwayTooLong({ wall: 0, steady: 0 }, { wall, steady })).toBe(locks);
});

test('the same passcode is stored with a different salt and hash each time', async () => {
  const stored = async () => JSON.parse((await withPasscode()).secrets.values.get('passcode')!).passcode;
  const [first, second] = [await stored(), await stored()];
  expect(Object.keys(first)).toEqual(['cost', 'salt', 'hash']);
  expect(first.hash).not.toBe(second.hash);
});

test('a stored passcode opens at whatever cost it was hashed', async () => {
  const cost = { N: 16, r: 1, p: 2 };
  const hash = require('node:crypto').scryptSync('2468', Buffer.from('00ff', 'hex'), 32, cost).toString('hex');
  const secrets = keychain();
  const stored = { version: 1, passcode: { cost, salt: '00ff', hash }, usesBiometrics: false, wrongTries: 0 };
  secrets.values.set('passcode', JSON.stringify(stored));
  expect(await (await launch(secrets)).check('2468')).not.toBeNull();
});

test('during the wait neither the right passcode nor a fingerprint opens', async () => {
  const { lock } = await withPasscode();
  await (await lock.check('2468'))!.allowBiometrics();
  for (let wrong = 0; wrong < 5; wrong += 1) await lock.check('0000');
  await jest.advanceTimersByTimeAsync(29_900);
  await lock.unlockWithBiometrics(async () => true);
  expect([await lock.check('2468'), lock.state.get().isLocked]).toEqual([null, true]);

  await jest.advanceTimersByTimeAsync(100);
  expect(lock.state.get()).toMatchObject({ waitSeconds: 0, triesLeft: 5 });
  expect(await lock.check('2468')).not.toBeNull();
});

test('the right passcode on the fifth try opens', async () => {
  const { lock } = await withPasscode();
  for (let wrong = 0; wrong < 4; wrong += 1) await lock.check('0000');
  (await lock.check('2468'))!.unlock();
  expect(lock.state.get()).toMatchObject({ isLocked: false, waitSeconds: 0, triesLeft: 5 });
});

test('storage that cannot be written still counts tries and lets the owner in, but changes nothing', async () => {
  const { secrets, lock } = await withPasscode();
  secrets.set.mockRejectedValue(new Error('disk full'));
  await lock.check('0000');
  expect(lock.state.get().triesLeft).toBe(4);
  await expect((await lock.check('2468'))!.replacePasscode('1111')).rejects.toThrow('disk full');
  expect(await lock.check('2468')).not.toBeNull();
});

test('storage that cannot be read leaves the app locked, and no new passcode can be set over it', async () => {
  const { secrets } = await withPasscode();
  secrets.get.mockRejectedValueOnce(new Error('locked keychain'));
  const lock = await launch(secrets);
  expect(lock.state.get()).toMatchObject({ status: 'failed', isLocked: true });
  await expect(lock.createPasscode('1111')).rejects.toThrow();
  await lock.load();
  expect(lock.state.get()).toMatchObject({ status: 'ready', isLocked: true });
});
