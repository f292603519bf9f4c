import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Secrets } from './types';

const database = createAsyncStorage('glucose-log-secrets');

/** Unencrypted, and removed together with the app or the site's data. */
export const appDatabase: Secrets = {
  get: async (name) => (await database.getMany([name]))[name] ?? null,
  set: (name, value) => database.setMany({ [name]: value }),
  remove: (name) => database.removeMany([name]),
};
