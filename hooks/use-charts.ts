import { useEffect } from 'react';

import type { Store } from '@/src/db/store';
import { type ChartData, chartDataOf } from '@/src/domain/chart-data';
import { type ChartRange, chartWindow } from '@/src/domain/chart-range';
import { dayOf, wallTimeOf } from '@/src/domain/wall-clock';
import type { Profile } from '@/src/validators/records';

import { useToday } from './use-clock';
import { useStore } from './use-store';
import { type Loaded, useStoreQuery } from './use-store-query';

export interface ChartPage extends ChartData {
  hasEarlier: boolean;
}

const MAX_DAYS_BETWEEN_ZONES = 2;
const DAYS_PER_READ_AHEAD = 15;

/** A reading taken further east can be dated after today here; the newest window stretches to hold it. */
async function newestDay(store: Store, profileId: string, today: number): Promise<number> {
  const ahead = await store.readings.live(profileId, { firstDay: today + 1, lastDay: today + MAX_DAYS_BETWEEN_ZONES });
  return ahead.length > 0 ? dayOf(wallTimeOf(ahead[ahead.length - 1])) : today;
}

/** Reads the last year in small steps while the first chart is being looked at, so that every range opens at once. */
function useReadAhead(profileId: string, today: number, isReady: boolean): void {
  const store = useStore();
  useEffect(() => {
    let isWanted = isReady;
    const { firstDay } = chartWindow('year', today, 0);
    void (async () => {
      for (let lastDay = today; isWanted && lastDay >= firstDay; lastDay -= DAYS_PER_READ_AHEAD) {
        await store.readings.live(profileId, { firstDay: lastDay - DAYS_PER_READ_AHEAD + 1, lastDay });
      }
      // A day that cannot be read is reported when a chart asks for it.
    })().catch(() => undefined);
    return () => {
      isWanted = false;
    };
  }, [store, profileId, today, isReady]);
}

export function useCharts(profile: Profile, range: ChartRange, stepsBack: number): Loaded<ChartPage> {
  const today = useToday();
  const page = useStoreQuery({
    kinds: ['readings'],
    subject: ['charts', profile.id],
    view: [profile, range, stepsBack, today],
    async load(store): Promise<ChartPage> {
      const window = chartWindow(range, await newestDay(store, profile.id, today), stepsBack);
      return {
        ...chartDataOf(await store.readings.live(profile.id, window), window, profile),
        hasEarlier: store.readings.days(profile.id)[0] < window.firstDay,
      };
    },
  });
  useReadAhead(profile.id, today, page.status === 'ready');
  return page;
}
