import { useEffect } from 'react';

import { useStore } from '@/hooks/storage/use-store';
import { type Loaded, useStoreQuery } from '@/hooks/storage/use-store-query';
import { useToday } from '@/hooks/ui/use-clock';
import type { Store } from '@/src/db/store';
import { type ChartData, chartDataOf } from '@/src/domain/charts/chart-data';
import { type ChartRange, chartWindow, stepsBackTo } from '@/src/domain/charts/chart-range';
import { comparedOf } from '@/src/domain/charts/comparison';
import { HABIT_READINGS } from '@/src/domain/readings/habit';
import { SERIES, seriesOfPeriod } from '@/src/domain/readings/periods';
import { dayOfMoment } from '@/src/domain/time/wall-clock';
import type { Profile } from '@/src/validators/records';

import type { ChartDay } from './use-chart-view';

export interface ChartPage extends ChartData {
  /** A day in the window before this one, and in the one after it, where there is one to see. */
  earlier?: ChartDay;
  later?: ChartDay;
}

const MAX_DAYS_BETWEEN_ZONES = 2;
const DAYS_PER_READ_AHEAD = 15;
const RECENT_ENTRIES = 10;

/** A reading taken further east can be dated after today here; the newest window stretches to hold it. */
async function newestDay(store: Store, profileId: string, today: number): Promise<number> {
  const ahead = await store.readings.live(profileId, { firstDay: today + 1, lastDay: today + MAX_DAYS_BETWEEN_ZONES });
  return ahead.length > 0 ? dayOfMoment(ahead[ahead.length - 1]) : today;
}

/** Reads the last year, and the one that it is compared with, in small steps while the first chart is being looked at, so that every range opens at once. */
function useReadAhead(profileId: string, today: number, isReady: boolean): void {
  const store = useStore();
  useEffect(() => {
    let isWanted = isReady;
    const { firstDay } = chartWindow('year', today, 1);
    void (async () => {
      for (let lastDay = today; isWanted && lastDay >= firstDay; lastDay -= DAYS_PER_READ_AHEAD) {
        const days = { firstDay: lastDay - DAYS_PER_READ_AHEAD + 1, lastDay };
        await Promise.all([store.readings.live(profileId, days), store.entries.live(profileId, days)]);
      }
      // A day that cannot be read is reported when a chart asks for it.
    })().catch(() => undefined);
    return () => {
      isWanted = false;
    };
  }, [store, profileId, today, isReady]);
}

export function useCharts(profile: Profile, range: ChartRange, day: ChartDay): Loaded<ChartPage> {
  const today = useToday();
  const page = useStoreQuery({
    kinds: ['readings', 'entries'],
    subject: ['charts', profile.id],
    view: [profile, range, day, today],
    async load(store): Promise<ChartPage> {
      const newest = await newestDay(store, profile.id, today);
      const stepsBack = day === 'newest' ? 0 : stepsBackTo(day, range, newest);
      const window = chartWindow(range, newest, stepsBack);
      const next = stepsBack === 1 ? 'newest' : chartWindow(range, newest, stepsBack - 1).lastDay;
      const windowBefore = chartWindow(range, newest, stepsBack + 1);
      const [readings, entries, readingsBefore, { records: lately }, { records: lateEntries }] = await Promise.all([
        store.readings.live(profile.id, window),
        store.entries.live(profile.id, window),
        store.readings.live(profile.id, windowBefore),
        store.readings.latest(profile.id, HABIT_READINGS),
        store.entries.latest(profile.id, RECENT_ENTRIES),
      ]);
      const data = chartDataOf({ readings, entries }, window, profile);
      const inUse = new Set([...data.series, ...lately.map(({ period }) => seriesOfPeriod[period])]);
      const hasEarlier = [store.readings, store.entries].some((table) => table.days(profile.id)[0] < window.firstDay);
      return {
        ...data,
        // Before the first reading, the names show what the chart will hold.
        series: lately.length === 0 ? SERIES : SERIES.filter((name) => inUse.has(name)),
        showsWeight: data.showsWeight || [...lately, ...lateEntries].some(({ weightKg }) => weightKg !== null),
        before: comparedOf(readingsBefore, windowBefore, profile),
        earlier: hasEarlier ? window.firstDay - 1 : undefined,
        later: stepsBack > 0 ? next : undefined,
      };
    },
  });
  useReadAhead(profile.id, today, page.status === 'ready');
  return page;
}
