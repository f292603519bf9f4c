import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useTargetForm } from '@/hooks/use-profile-form';
import { useActiveProfile } from '@/hooks/use-profiles';
import { glucoseScales } from '@/src/domain/units';
import { t } from '@/src/i18n';

export default function TargetRoute(): ReactNode {
  const profile = useActiveProfile();
  const form = useTargetForm(profile);
  const unit = glucoseScales[profile.glucoseUnit].symbol;
  return (
    <FormScreen title={t('settings.target.title')} form={form}>
      <Text tone="muted">{t('settings.target.intro')}</Text>
      <Card title={profile.name}>
        {(['low', 'high'] as const).map((limit) => (
          <TextField
            key={limit}
            label={t(`settings.target.${limit}`, { unit })}
            inputMode="decimal"
            value={form.values[limit]}
            error={form.errors[limit]}
            onChangeText={(text) => form.set(limit, text)}
          />
        ))}
      </Card>
    </FormScreen>
  );
}
