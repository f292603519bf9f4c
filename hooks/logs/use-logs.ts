import { useState } from 'react';

import { type Loaded, useStoreQuery } from '@/hooks/storage/use-store-query';
import { useToday } from '@/hooks/ui/use-clock';
import { chartWindow } from '@/src/domain/charts/chart-range';
import { statsOf, type StatsResult } from '@/src/domain/charts/stats';
import { dayOfMoment } from '@/src/domain/time/wall-clock';
import type { Profile, Reading } from '@/src/validators/records';

export interface Logs {
  /** Newest first. */
  readings: Reading[];
  /** The same seven days as on Charts. */
  week: StatsResult;
  loadMore?: () => void;
}

const FIRST_ROWS = 20;
const MORE_ROWS = 200;

/** A profile's readings, read from storage as the user scrolls. */
export function useLogs(profile: Profile): Loaded<Logs> {
  const today = useToday();
  const [wanted, setWanted] = useState(FIRST_ROWS);
  return useStoreQuery({
    kinds: ['readings'],
    subject: ['logs', profile.id],
    view: [profile, today, wanted],
    async load({ readings: table }) {
      const { records: readings, hasMore } = await table.latest(profile.id, wanted);
      // A reading taken further east can be dated after today here.
      const lastDay = readings.length > 0 ? Math.max(today, dayOfMoment(readings[0])) : today;
      return {
        readings,
        week: statsOf(await table.live(profile.id, chartWindow('week', lastDay, 0)), profile),
        loadMore: hasMore ? () => setWanted(readings.length + MORE_ROWS) : undefined,
      };
    },
  });
}
