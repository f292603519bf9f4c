import { useCallback, useState } from 'react';

import type { Store } from '@/src/db/store';
import { dayOf, wallTimeOf } from '@/src/domain/wall-clock';
import type { Reading } from '@/src/validators/records';

import { type Loaded, useReadingsQuery } from './use-readings-query';

export type LogItem = { kind: 'day'; day: number } | { kind: 'reading'; reading: Reading };

const FIRST_ROWS = 40;
const MORE_ROWS = 200;

function withDayHeadings(newestFirst: readonly Reading[]): LogItem[] {
  const items: LogItem[] = [];
  let currentDay: number | undefined;
  for (const reading of newestFirst) {
    const day = dayOf(wallTimeOf(reading));
    if (day !== currentDay) items.push({ kind: 'day', day });
    items.push({ kind: 'reading', reading });
    currentDay = day;
  }
  return items;
}

/** A profile's readings, newest first under day headings, read from storage as the user scrolls. */
export function useLogs(profileId: string): Loaded<{ items: LogItem[]; loadMore?: () => void }> {
  const [wanted, setWanted] = useState(FIRST_ROWS);
  const load = useCallback(
    async (store: Store) => {
      const { readings, hasMore } = await store.readings.latest(profileId, wanted);
      const loadMore = (): void => setWanted(readings.length + MORE_ROWS);
      return { items: withDayHeadings(readings), loadMore: hasMore ? loadMore : undefined };
    },
    [profileId, wanted],
  );
  return useReadingsQuery(profileId, load);
}
