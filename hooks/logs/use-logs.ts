import { useState } from 'react';

import { type Loaded, useStoreQuery } from '@/hooks/storage/use-store-query';
import { useToday } from '@/hooks/ui/use-clock';
import { searchTimeline } from '@/services/logs/search';
import { TIMELINE_KINDS } from '@/src/db/logs/logged';
import { chartWindow } from '@/src/domain/charts/chart-range';
import { statsOf, type StatsResult } from '@/src/domain/charts/stats';
import { NO_FILTER } from '@/src/domain/logs/filter';
import type { TimelineRow } from '@/src/domain/logs/timeline';
import { dayOfMoment } from '@/src/domain/time/wall-clock';
import type { Profile, Reading } from '@/src/validators/records';

export interface Logs {
  /** Newest first. */
  rows: TimelineRow[];
  latest?: Reading;
  /** The same seven days as on Charts. */
  week: StatsResult;
  loadMore?: () => void;
}

const FIRST_ROWS = 20;
const MORE_ROWS = 200;

/** A profile's timeline, read from storage as the user scrolls. */
export function useLogs(profile: Profile): Loaded<Logs> {
  const today = useToday();
  const [wanted, setWanted] = useState(FIRST_ROWS);
  return useStoreQuery({
    kinds: TIMELINE_KINDS,
    subject: ['logs', profile.id],
    view: [profile, today, wanted],
    async load(store) {
      const { rows, hasMore } = await searchTimeline(store, profile, NO_FILTER, wanted);
      const latest = (await store.readings.latest(profile.id, 1)).records.at(0);
      // A reading taken further east can be dated after today here.
      const lastDay = latest ? Math.max(today, dayOfMoment(latest)) : today;
      // One row of a sensor's is hundreds of readings to load.
      const more = rows.some(({ kind }) => kind === 'sensor') ? FIRST_ROWS : MORE_ROWS;
      return {
        rows,
        latest,
        week: statsOf(await store.readings.live(profile.id, chartWindow('week', lastDay, 0)), profile),
        loadMore: hasMore ? () => setWanted(rows.length + more) : undefined,
      };
    },
  });
}
