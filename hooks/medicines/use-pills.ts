import { useMemo } from 'react';

import { useShownProfiles } from '@/hooks/profiles/use-shown-profiles';
import { useAction } from '@/hooks/storage/use-action';
import { useStore, useStoreValue } from '@/hooks/storage/use-store';
import { useWallNow } from '@/hooks/ui/use-clock';
import { deviceZone } from '@/services/time-zone';
import { allMedicines, medicineById } from '@/src/db/medicines/medicines';
import { settleNamesakes } from '@/src/db/medicines/pills';
import { type Medicine, stateAt } from '@/src/domain/medicines/medicine';
import { mergedPair, pillNamesakes, type PillPair } from '@/src/domain/medicines/pill-merge';

/** One person's pills, by name. */
export function usePills(profileId: string): Medicine[] {
  const all = useStoreValue(allMedicines);
  return useMemo(() => all.filter((each) => each.profileId === profileId && !each.deleted), [all, profileId]);
}

/** Deleted ones too. */
export const useStoredPill = (id: string | undefined): Medicine | undefined =>
  useStoreValue((store) => (id === undefined ? undefined : medicineById(store)(id)));

export interface PillMergeOffer extends PillPair {
  /** The one pill that merging them leaves. */
  result: Medicine;
  settle(isSame: boolean): void;
}

export function usePillMergeOffer(): PillMergeOffer | null {
  const store = useStore();
  const all = useStoreValue(allMedicines);
  const shown = useShownProfiles();
  const wallNow = useWallNow();
  const pair = useMemo(
    () => pillNamesakes(all.filter(({ profileId }) => shown.some(({ id }) => id === profileId))),
    [all, shown],
  );
  const action = useAction((isSame: boolean) => settleNamesakes(store, pair!, isSame, deviceZone));
  if (!pair) return null;
  return {
    ...pair,
    result: stateAt(mergedPair(pair, wallNow).staying, Infinity),
    settle: (isSame) => void action.run(isSame),
  };
}
