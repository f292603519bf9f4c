import { useSyncExternalStore } from 'react';

import { onEachMinute } from '@/services/clock';
import { deviceZone } from '@/services/time-zone';
import { dayOf, MINUTE_MS, wallTimeAt } from '@/src/domain/time/wall-clock';

/** The wall-clock day here; changes at midnight. */
export const useToday = (): number =>
  useSyncExternalStore(onEachMinute, () => dayOf(wallTimeAt(Date.now(), deviceZone)));

/** The instant at which the current minute began. */
export const useCurrentMinute = (): number =>
  useSyncExternalStore(onEachMinute, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);

export const useWallNow = (): number => wallTimeAt(useCurrentMinute(), deviceZone);
