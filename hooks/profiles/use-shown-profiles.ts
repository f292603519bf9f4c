import { useMemo } from 'react';

import { useStore, useStoreValue } from '@/hooks/storage/use-store';
import { useStoreQuery } from '@/hooks/storage/use-store-query';
import { useCurrentMinute } from '@/hooks/ui/use-clock';
import { useToast } from '@/hooks/ui/use-toast';
import { accountKey } from '@/src/db/account/account';
import { oldestFirst } from '@/src/db/profiles/profiles';
import { shownProfiles, shownProfilesKey, showProfiles } from '@/src/db/profiles/shown-profiles';
import { bandOf } from '@/src/domain/readings/bands';
import { DAY_MS, dayOf } from '@/src/domain/time/wall-clock';
import type { Profile, Reading } from '@/src/validators/records';

/** The people whom this device shows and reminds. */
export function useShownProfiles(): Profile[] {
  const store = useStore();
  const live = useStoreValue(({ profiles }) => profiles.live);
  const ids = useStoreValue(() =>
    shownProfiles(store)
      .map(({ id }) => id)
      .join(),
  );
  return useMemo(() => oldestFirst(live.filter(({ id }) => ids.includes(id))), [live, ids]);
}

export interface DeviceChoice {
  /** An account has brought several people, and nobody has said whom this device is for. */
  isToAsk: boolean;
  choose(ids: readonly string[]): void;
}

export function useDeviceChoice(): DeviceChoice {
  const store = useStore();
  const { showFailure } = useToast();
  const isToAsk = useStoreValue(
    ({ device, profiles }) =>
      device.get(shownProfilesKey) === null && device.get(accountKey)?.session === 'active' && profiles.live.length > 1,
  );
  return { isToAsk, choose: (ids) => void showProfiles(store, ids).catch(showFailure) };
}

export function useLatestReadings(profiles: readonly Profile[]): Record<string, Reading | undefined> {
  const ids = profiles.map(({ id }) => id);
  const loaded = useStoreQuery({
    kinds: ['readings'],
    subject: ['latestReadings', ids],
    load: (store) => Promise.all(ids.map(async (id) => [id, (await store.readings.latest(id, 1)).records[0]] as const)),
  });
  return loaded.status === 'ready' ? Object.fromEntries(loaded.data) : {};
}

/** The latest low of the last 24 hours, for each of the others whom this device shows. */
export function useOthersLows(activeId: string): { profile: Profile; reading: Reading }[] {
  const others = useShownProfiles().filter(({ id }) => id !== activeId);
  const now = useCurrentMinute();
  const range = { firstDay: dayOf(now) - 2, lastDay: dayOf(now) + 1 };
  const loaded = useStoreQuery({
    kinds: ['readings'],
    subject: ['othersLows', activeId],
    view: [others, range],
    load: (store) =>
      Promise.all(
        others.map(async (profile) => ({
          profile,
          reading: (await store.readings.live(profile.id, range)).findLast((each) => bandOf(each, profile) === 'low'),
        })),
      ),
  });
  const lows = loaded.status === 'ready' ? loaded.data : [];
  return lows.flatMap(({ profile, reading }) =>
    reading && reading.takenAt > now - DAY_MS ? { profile, reading } : [],
  );
}
