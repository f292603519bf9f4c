import { router } from 'expo-router';
import { useCallback, useState } from 'react';

import { useStore } from '@/hooks/storage/use-store';
import { type Loaded, useStoreQuery } from '@/hooks/storage/use-store-query';
import { type Found, isOneDay, type PillsRow, pillsTextOf, type Search, searchTimeline } from '@/services/logs/search';
import { loggedDays, TIMELINE_KINDS } from '@/src/db/logs/logged';
import type { Part } from '@/src/domain/logs/filter';
import { dayOf, dayToText } from '@/src/domain/time/wall-clock';
import type { Profile } from '@/src/validators/records';

export { isOneDay, type Search };

/** Shows all that the active profile logged on a day, on a page of its own. */
export const openDay = (day: number): void =>
  router.navigate({ pathname: '/find', params: { from: dayToText(day), to: dayToText(day) } });

/** The same for just the rows behind a chart's mark or a sheet's cell. */
export function openPart({ name, firstAt, lastAt }: Part): void {
  const [from, to] = [firstAt, lastAt].map((at) => dayToText(dayOf(at)));
  router.navigate({ pathname: '/find', params: { from, to, part: name, firstAt, lastAt } });
}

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
    kinds: TIMELINE_KINDS,
    subject: ['search', profile.id],
    view: [profile, key, count],
    async load(store, signal) {
      const { firstDay, lastDay = Infinity } = search;
      const later = firstDay === undefined ? loggedDays(store, profile.id).filter((day) => day > lastDay) : [];
      const laterDay = later.slice(0, DAYS_IN_WEEK).at(-1);
      return { key, laterDay, ...(await searchTimeline(store, profile, search, count, signal)) };
    },
  });
  if (result.status !== 'ready') return result;
  const { data } = result;
  const isOutdated = data.key !== key;
  // Each search starts again from the newest day, so doubling keeps the total work in step with the result.
  const nextCount = 2 * data.rows.length;
  const loadMore = data.hasMore && !isOutdated ? () => setAsked({ search, count: nextCount }) : undefined;
  if (data.rows.length < SCREENFUL && count < nextCount) loadMore?.();
  return { status: 'ready', data: { ...data, isOutdated, loadMore } };
}

export function usePillsText(): (row: PillsRow) => string {
  const store = useStore();
  return useCallback((row) => pillsTextOf(store, row), [store]);
}
