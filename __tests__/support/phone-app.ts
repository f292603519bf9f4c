import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { openStore } from '@/services/storage/open-store';
import type { Edits } from '@/src/db/transaction';

/** Renders the whole app at `path`. The store lasts for the test file. */
export async function openApp(records: Edits, path = '/') {
  const store = await openStore();
  const { profiles = [], ...owned } = records;
  // An earlier test may have deleted them, and a deleted profile takes no records.
  await store.save({ profiles });
  await store.save(owned);
  renderRouter('./app', { initialUrl: path });
  await act(async () => undefined);
  return store;
}

/** Presses a button once it is there, and lets whatever needs no timer follow from it. */
export const press = async (name: string | RegExp) => fireEventAsync.press(await screen.findByRole('button', { name }));
