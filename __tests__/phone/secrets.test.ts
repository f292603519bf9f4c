import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { secrets } from '@/services/secrets';

test('a secret is kept in secure storage until it is removed', async () => {
  await secrets.set('token', 'abc');
  expect([await secrets.get('token'), await getItemAsync('token')]).toEqual(['abc', 'abc']);
  await secrets.remove('token');
  expect([await secrets.get('token'), await getItemAsync('token')]).toEqual([null, null]);
});

test('a secret left by an earlier installation is wiped', async () => {
  await setItemAsync('leftOver', 'old');
  expect([await secrets.get('leftOver'), await getItemAsync('leftOver')]).toEqual([null, null]);
});

test('a read during the first write does not wipe it', async () => {
  await Promise.all([secrets.set('first', 'new'), secrets.get('first')]);
  expect(await secrets.get('first')).toBe('new');
});
