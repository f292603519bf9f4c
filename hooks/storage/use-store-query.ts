import { hashKey, useQuery } from '@tanstack/react-query';
import { useNavigation, useNavigationContainerRef } from 'expo-router';
import { useEffect, useRef } from 'react';

import { refreshOutdated, storeQueries } from '@/services/storage/queries';
import type { Store } from '@/src/db/store';
import { failureText } from '@/src/i18n/phrases';
import type { Records } from '@/src/validators/records';

import { useStore } from './use-store';

export type Loaded<Data> =
  { status: 'loading' } | { status: 'error'; message: string; retry: () => void } | { status: 'ready'; data: Data };

interface StoreQuery<Data> {
  /** A change to any record of these kinds loads it again. */
  kinds: readonly (keyof Records)[];
  /** A name, then whose data it is. Another subject's result never shows while this one loads. */
  subject: readonly unknown[];
  /** Whatever else `load` depends on. The last result stays up when this changes. */
  view?: readonly unknown[];
  load(store: Store, signal: AbortSignal): Promise<Data>;
}

/** Asked when needed: `useIsFocused` would draw the screen again each time that it is covered or uncovered. */
function useIsInView(): () => boolean {
  const navigation = useNavigation();
  const root = useNavigationContainerRef();
  // The editor closes before its route does, and must uncover what it saved.
  const isUnderEditor = useRef(false);
  useEffect(() => {
    const inFront = (): { name: string } | undefined => root.getCurrentRoute();
    return navigation.addListener('blur', () => (isUnderEditor.current = inFront()?.name === 'reading'));
  }, [navigation, root]);
  useEffect(() => navigation.addListener('focus', refreshOutdated), [navigation]);
  return () => navigation.isFocused() || isUnderEditor.current;
}

/** Reads from storage, and keeps the result up to date while the screen is in view. */
export function useStoreQuery<Data>(query: StoreQuery<Data>): Loaded<Data> {
  const { kinds, subject, view = [], load } = query;
  const store = useStore();
  const isInView = useIsInView();
  const { data, error, refetch } = useQuery<{ loaded: Data }>(
    {
      queryKey: [subject, view],
      queryFn: async ({ signal }) => ({ loaded: await load(store, signal) }),
      meta: { kinds },
      // A screen that opens behind a sheet still needs something to show.
      enabled: ({ state }) => isInView() || state.data === undefined,
      placeholderData: (last, lastQuery) =>
        hashKey([lastQuery?.queryKey[0]]) === hashKey([subject]) ? last : undefined,
    },
    storeQueries,
  );
  if (error) return { status: 'error', message: failureText(error), retry: () => void refetch() };
  return data ? { status: 'ready', data: data.loaded } : { status: 'loading' };
}
