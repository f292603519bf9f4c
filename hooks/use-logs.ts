import { useState } from 'react';

import { dayOf, wallTimeOf } from '@/src/domain/wall-clock';
import type { Reading } from '@/src/validators/records';

import { type Loaded, useStoreQuery } from './use-store-query';

export type LogItem = { kind: 'day'; day: number } | { kind: 'reading'; reading: Reading };

interface Logs {
  items: LogItem[];
  loadMore?: () => void;
}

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
export function useLogs(profileId: string): Loaded<Logs> {
  const [wanted, setWanted] = useState(FIRST_ROWS);
  return useStoreQuery({
    kinds: ['readings'],
    subject: ['logs', profileId],
    view: [wanted],
    async load(store) {
      const { records: readings, hasMore } = await store.readings.latest(profileId, wanted);
      return {
        items: withDayHeadings(readings),
        loadMore: hasMore ? () => setWanted(readings.length + MORE_ROWS) : undefined,
      };
    },
  });
}
