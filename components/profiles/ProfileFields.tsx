import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import type { Form } from '@/hooks/forms/use-form';
import type { ProfileFormValues } from '@/src/validators/profiles/profile-form';

import { UnitFields } from './UnitFields';

export function ProfileFields({ form }: { form: Form<ProfileFormValues> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <TextField
        label={t('profiles.name')}
        autoCapitalize="words"
        value={form.values.name}
        error={form.errors.name}
        onChangeText={(name) => form.set('name', name)}
      />
      <UnitFields
        units={form.values}
        onGlucoseUnit={(unit) => form.set('glucoseUnit', unit)}
        onWeightSystem={(system) => form.set('weightSystem', system)}
      />
    </Card>
  );
}
