import { useMemo } from 'react';

import type { Pill } from '@/src/validators/records';

import { useStoreValue } from './use-store';

export function usePills(profileId: string): Pill[] {
  const pills = useStoreValue((store) => store.pills.live);
  return useMemo(
    () => pills.filter((pill) => pill.profileId === profileId).sort((a, b) => a.name.localeCompare(b.name)),
    [pills, profileId],
  );
}
