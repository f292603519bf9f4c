import { useCallback, useState } from 'react';

import { FIRST_ROWS, firstRows } from '@/services/storage/first-rows';
import type { Latest } from '@/src/db/reading-table';
import type { Store } from '@/src/db/store';
import { dayOf, wallTimeOf } from '@/src/domain/wall-clock';
import type { Reading } from '@/src/validators/records';

import { type Loaded, useReadingsQuery } from './use-readings-query';

export type LogItem = { kind: 'day'; day: number } | { kind: 'reading'; reading: Reading };

interface Logs {
  items: LogItem[];
  loadMore?: () => void;
}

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

const logsOf = ({ readings, hasMore }: Latest, setWanted: (count: number) => void): Logs => ({
  items: withDayHeadings(readings),
  loadMore: hasMore ? () => setWanted(readings.length + MORE_ROWS) : undefined,
});

/** A profile's readings, newest first under day headings, read from storage as the user scrolls. */
export function useLogs(profileId: string): Loaded<Logs> {
  const [wanted, setWanted] = useState(FIRST_ROWS);
  const load = useCallback(
    async (store: Store) => logsOf(await store.readings.latest(profileId, wanted), setWanted),
    [profileId, wanted],
  );
  return useReadingsQuery(profileId, load, (store) => {
    const rows = firstRows(store, profileId);
    return rows && logsOf(rows, setWanted);
  });
}
