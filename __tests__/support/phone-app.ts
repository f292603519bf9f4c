import { renderRouter } from 'expo-router/testing-library';

import { openStore } from '@/services/storage/open-store';
import type { Edits } from '@/src/db/transaction';

/** Renders the whole app at `path`. The store lasts for the test file. */
export async function openApp(records: Edits, path = '/') {
  const store = await openStore();
  await store.save(records);
  renderRouter('./app', { initialUrl: path });
  return store;
}
