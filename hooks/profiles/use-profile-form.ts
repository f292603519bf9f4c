import { useState } from 'react';

import { type Form, useForm } from '@/hooks/forms/use-form';
import { useStore } from '@/hooks/storage/use-store';
import { newId } from '@/services/ids';
import { regionUnits } from '@/services/locale';
import { addProfile } from '@/src/db/profiles/add';
import { updateProfile } from '@/src/db/profiles/profiles';
import { DEFAULT_TARGETS } from '@/src/domain/readings/bands';
import {
  profileFormSchema,
  type ProfileFormFields,
  type ProfileFormValues,
} from '@/src/validators/profiles/profile-form';
import type { Profile } from '@/src/validators/records';

import { useActiveProfileIfAny, useProfiles } from './use-profiles';

/** Edits `profile`, or adds one. A relative starts with the active profile's units, since meters are bought locally. */
export function useProfileForm(profile?: Profile): Form<ProfileFormValues> {
  const store = useStore();
  const active = useActiveProfileIfAny();
  const [opened] = useState(profile);
  const [id] = useState(() => profile?.id ?? newId());
  const { glucoseUnit, weightSystem } = profile ?? active ?? regionUnits;
  const others = useProfiles().filter((other) => other.id !== id && other.name !== profile?.name);
  return useForm<ProfileFormValues, ProfileFormFields>({
    initial: {
      name: profile?.name ?? '',
      glucoseUnit,
      weightSystem,
      reference: profile?.reference ?? '',
      targets: profile ? undefined : DEFAULT_TARGETS,
    },
    schema: profileFormSchema(others.map((other) => other.name)),
    stored: profile,
    async save({ targets = DEFAULT_TARGETS, reference: _, ...fields }, { targets: _same, ...changed }) {
      if (!opened) return addProfile(store, { id, ...fields, ...targets, createdAt: Date.now(), deleted: false });
      return updateProfile(store, opened, changed);
    },
  });
}
