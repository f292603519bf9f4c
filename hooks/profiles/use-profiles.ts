import { createContext, useContext, useMemo } from 'react';

import { useStore, useStoreValue } from '@/hooks/storage/use-store';
import { useToast } from '@/hooks/ui/use-toast';
import { activeProfile, activeProfileKey, deleteProfile, oldestFirst, updateProfile } from '@/src/db/profiles/profiles';
import type { Profile } from '@/src/validators/records';

export const ActiveProfileContext = createContext<Profile | null>(null);

export const useActiveProfileIfAny = (): Profile | undefined => useStoreValue(activeProfile);

/** For screens past onboarding, where there always is one. */
export function useActiveProfile(): Profile {
  const profile = useContext(ActiveProfileContext);
  if (!profile) throw new Error('No profile is active outside the logbook screens');
  return profile;
}

export function useProfiles(): Profile[] {
  const profiles = useStoreValue((store) => store.profiles.live);
  return useMemo(() => oldestFirst(profiles), [profiles]);
}

interface ProfileActions {
  activate(id: string): void;
  update(profile: Profile, fields: Partial<Profile>): void;
  remove(id: string): Promise<void>;
}

export function useProfileActions(): ProfileActions {
  const store = useStore();
  const { showFailure } = useToast();
  return {
    activate: (id) => void store.setDeviceValue(activeProfileKey, id).catch(showFailure),
    update: (profile, fields) => void updateProfile(store, profile, fields).catch(showFailure),
    remove: (id) => deleteProfile(store, id),
  };
}
