import * as z from 'zod';

import { useStore, useStoreValue } from '@/hooks/storage/use-store';
import { useToast } from '@/hooks/ui/use-toast';
import { deviceKey } from '@/src/db/engine/device-values';
import { mergeProfiles } from '@/src/db/profiles/merge';
import { type ProfilePair, namesakesAmong } from '@/src/domain/profiles/namesakes';
import { t } from '@/src/i18n';

import { useProfiles } from './use-profiles';

const keptApartKey = deviceKey('profilesKeptApart', z.array(z.string()), []);
const nameOf = ({ older, newer }: ProfilePair): string => `${older.id} ${newer.id}`;

/** Two profiles of one name, until the user has merged them or said that they are different people. */
export function useNamesakes(): (ProfilePair & { keepApart(): void }) | undefined {
  const store = useStore();
  const { showFailure } = useToast();
  const keptApart = useStoreValue(({ device }) => device.get(keptApartKey));
  const pair = namesakesAmong(useProfiles()).find((each) => !keptApart.includes(nameOf(each)));
  return (
    pair && {
      ...pair,
      keepApart: () => void store.setDeviceValue(keptApartKey, [...keptApart, nameOf(pair)]).catch(showFailure),
    }
  );
}

export function useProfileMerge(): (pair: ProfilePair, name: string) => void {
  const store = useStore();
  const { show, showFailure } = useToast();
  const done = (): void => show({ message: t('profiles.merge.done'), stays: true });
  return (pair, name) => void mergeProfiles(store, pair, name).then(done, showFailure);
}
