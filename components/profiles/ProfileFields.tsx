import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import type { Form } from '@/hooks/forms/use-form';
import type { ProfileFormValues } from '@/src/validators/profiles/profile-form';

import { TargetLine } from './TargetLine';
import { UnitFields } from './UnitFields';

export function ProfileFields({ form }: { form: Form<ProfileFormValues> }): ReactNode {
  const { t } = useTranslation();
  // Only a new profile has them in this form, and is spared the question about reports.
  const { targets, glucoseUnit } = form.values;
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
      {targets ? (
        <TargetLine targets={{ ...targets, glucoseUnit }} onChange={(changed) => form.set('targets', changed)} />
      ) : (
        <TextField
          label={t('profiles.reference')}
          hint={t('profiles.referenceHint')}
          value={form.values.reference}
          error={form.errors.reference}
          onChangeText={(text) => form.set('reference', text)}
        />
      )}
    </Card>
  );
}
