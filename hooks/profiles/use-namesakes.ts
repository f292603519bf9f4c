import * as z from 'zod';

import { useAction } from '@/hooks/storage/use-action';
import { useStore, useStoreValue } from '@/hooks/storage/use-store';
import { useToast } from '@/hooks/ui/use-toast';
import { deviceKey } from '@/src/db/engine/device-values';
import { mergeProfiles } from '@/src/db/profiles/merge';
import { type Namesakes, namesakesAmong } from '@/src/domain/profiles/namesakes';
import { t } from '@/src/i18n';

import { useProfiles } from './use-profiles';

const keptApartKey = deviceKey('profilesKeptApart', z.array(z.string()), []);
const nameOf = ({ older, newer }: Namesakes): string => `${older.id} ${newer.id}`;

export interface MergeOffer extends Namesakes {
  merge(): void;
  keepApart(): void;
}

/** Two profiles of one name, until the user has merged them or said that they are different people. */
export function useMergeOffer(): MergeOffer | null {
  const store = useStore();
  const toast = useToast();
  const keptApart = useStoreValue(({ device }) => device.get(keptApartKey));
  const pair = namesakesAmong(useProfiles()).find((each) => !keptApart.includes(nameOf(each)));
  const action = useAction((work: () => Promise<void>) => work());
  if (!pair) return null;
  const done = (): void => toast.show({ message: t('account.safekeeping.namesakes.done'), stays: true });
  return {
    ...pair,
    merge: () => void action.run(() => mergeProfiles(store, pair).then(done)),
    keepApart: () => void action.run(() => store.setDeviceValue(keptApartKey, [...keptApart, nameOf(pair)])),
  };
}
