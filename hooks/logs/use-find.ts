import { router } from 'expo-router';
import { useCallback, useState } from 'react';

import { useStore } from '@/hooks/storage/use-store';
import { type Loaded, useStoreQuery } from '@/hooks/storage/use-store-query';
import { type Found, pillsTextOf, type Search, searchReadings } from '@/services/logs/search';
import { type DayRange, dayToText } from '@/src/domain/time/wall-clock';
import type { Profile, Reading } from '@/src/validators/records';

export type { Search };

/** Shows the active profile's readings of these days, on a page of their own. */
export const openReadings = ({ firstDay, lastDay }: DayRange): void =>
  router.navigate({ pathname: '/find', params: { from: dayToText(firstDay), to: dayToText(lastDay) } });

export interface Results extends Found {
  /** These are still the results of the search before. */
  isOutdated: boolean;
  /** Where "Later readings" leads from a date, unless there are none. */
  laterDay?: number;
  loadMore?: () => void;
}

const DAYS_IN_WEEK = 7;
const SCREENFUL = 12;

/** Gives the first match as soon as it is found. It then goes on until a screen is full. */
export function useSearch(profile: Profile, search: Search): Loaded<Results> {
  const [asked, setAsked] = useState({ search, count: 1 });
  const count = asked.search === search ? asked.count : 1;
  const key = JSON.stringify(search);
  const result = useStoreQuery({
    kinds: ['readings', 'pills'],
    subject: ['search', profile.id],
    view: [profile, key, count],
    async load(store, signal) {
      const { firstDay, lastDay = Infinity } = search;
      const later = firstDay === undefined ? store.readings.days(profile.id).filter((day) => day > lastDay) : [];
      const laterDay = later.slice(0, DAYS_IN_WEEK).at(-1);
      return { key, laterDay, ...(await searchReadings(store, profile, search, count, signal)) };
    },
  });
  if (result.status !== 'ready') return result;
  const { data } = result;
  const isOutdated = data.key !== key;
  // Each search starts again from the newest day, so doubling keeps the total work in step with the result.
  const nextCount = 2 * data.readings.length;
  const loadMore = data.hasMore && !isOutdated ? () => setAsked({ search, count: nextCount }) : undefined;
  if (data.readings.length < SCREENFUL && count < nextCount) loadMore?.();
  return { status: 'ready', data: { ...data, isOutdated, loadMore } };
}

export function usePillsText(): (reading: Reading) => string {
  const store = useStore();
  return useCallback((reading) => pillsTextOf(store, reading), [store]);
}
