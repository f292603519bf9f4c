import { useState } from 'react';

import { type Form, useForm } from '@/hooks/forms/use-form';
import { useStore } from '@/hooks/storage/use-store';
import { format } from '@/services/locale';
import { updateProfile } from '@/src/db/profiles/profiles';
import type { Targets } from '@/src/domain/readings/bands';
import { SERIES } from '@/src/domain/readings/periods';
import { glucoseScales } from '@/src/domain/readings/units';
import {
  LIMITS,
  targetFieldsOf,
  targetFormSchema,
  targetFormValues,
  type TargetFormValues,
  targetsWith,
} from '@/src/validators/profiles/target-form';
import type { Profile } from '@/src/validators/records';

export interface TargetForm extends Form<TargetFormValues> {
  unit: string;
}

export function useTargetForm<Held extends Targets>(
  current: Held,
  save: (opened: Held, targets: Omit<Targets, 'glucoseUnit'>) => Promise<unknown>,
): TargetForm {
  // Typed limits stay in the unit that the form opened with, even if a sync changes the profile's.
  const [opened] = useState(current);
  const scale = glucoseScales[opened.glucoseUnit];
  const initial = targetFormValues(opened, (stored) => format.amount(stored, scale));
  const form = useForm({
    initial,
    schema: targetFormSchema(opened, initial),
    stored: targetFieldsOf(opened),
    save: (_targets, changed) => save(opened, targetsWith(opened, changed)),
  });
  return {
    ...form,
    unit: scale.symbol,
    set(field, value) {
      form.set(field, value);
      const series = SERIES.find((name) => name === field);
      if (!series || !value || opened.mealTargets?.[series]) return;
      // A meal's own range starts from the general limits as they are typed now, unless it has been typed in itself.
      for (const limit of LIMITS) {
        const own = `${series}${limit}` as const;
        if (form.values[own] === initial[own]) form.set(own, form.values[`general${limit}`]);
      }
    },
  };
}

export function useProfileTargetForm(profile: Profile): TargetForm {
  const store = useStore();
  return useTargetForm(profile, (opened, targets) => updateProfile(store, opened, targets));
}
