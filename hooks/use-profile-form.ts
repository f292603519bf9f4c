import { useState } from 'react';

import { newId } from '@/services/ids';
import { format, regionUnits } from '@/services/locale';
import { addProfile, updateProfile } from '@/src/db/profiles';
import { DEFAULT_TARGETS } from '@/src/domain/bands';
import { glucoseScales } from '@/src/domain/units';
import {
  profileFormSchema,
  type ProfileFormValues,
  targetFormSchema,
  type TargetFormValues,
} from '@/src/validators/profile-form';
import type { Profile } from '@/src/validators/records';

import { type Form, useForm } from './use-form';
import { useActiveProfileIfAny, useProfiles } from './use-profiles';
import { useStore } from './use-store';

/** Edits `profile`, or adds one. A relative starts with the active profile's units, since meters are bought locally. */
export function useProfileForm(profile?: Profile): Form<ProfileFormValues> {
  const store = useStore();
  const active = useActiveProfileIfAny();
  const [id] = useState(() => profile?.id ?? newId());
  const { glucoseUnit, weightSystem } = profile ?? active ?? regionUnits;
  const others = useProfiles().filter((other) => other.id !== id && other.name !== profile?.name);
  return useForm({
    initial: { name: profile?.name ?? '', glucoseUnit, weightSystem },
    schema: profileFormSchema(others.map((other) => other.name)),
    stored: profile,
    save: (fields, changed) =>
      profile
        ? updateProfile(store, id, changed)
        : addProfile(store, { id, ...fields, ...DEFAULT_TARGETS, createdAt: Date.now(), deleted: false }),
  });
}

export function useTargetForm(profile: Profile): Form<TargetFormValues> {
  const store = useStore();
  const [low, high] = [profile.targetLowMgdl, profile.targetHighMgdl].map((stored) => ({
    stored,
    text: format.amount(stored, glucoseScales[profile.glucoseUnit]),
  }));
  return useForm({
    initial: { low: low.text, high: high.text },
    schema: targetFormSchema(profile.glucoseUnit, low, high),
    save: (targets) => updateProfile(store, profile.id, targets),
  });
}
