import { useState } from 'react';

import { type Form, useForm } from '@/hooks/forms/use-form';
import { useStore } from '@/hooks/storage/use-store';
import { format } from '@/services/locale';
import { updateProfile } from '@/src/db/profiles/profiles';
import { glucoseScales } from '@/src/domain/readings/units';
import {
  targetFieldsOf,
  targetFormSchema,
  targetFormValues,
  type TargetFormValues,
  targetsWith,
} from '@/src/validators/profiles/target-form';
import type { Profile } from '@/src/validators/records';

export function useTargetForm(current: Profile): Form<TargetFormValues> & { unit: string } {
  const store = useStore();
  // Typed limits stay in the unit that the form opened with, even if a sync changes the profile's.
  const [profile] = useState(current);
  const scale = glucoseScales[profile.glucoseUnit];
  const initial = targetFormValues(profile, (stored) => format.amount(stored, scale));
  const form = useForm({
    initial,
    schema: targetFormSchema(profile, initial),
    stored: targetFieldsOf(profile),
    save: (_targets, changed) => updateProfile(store, profile, targetsWith(profile, changed)),
  });
  return { ...form, unit: scale.symbol };
}
