import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/FormScreen';
import { useProfileTargetForm } from '@/hooks/profiles/use-target-form';
import type { Profile } from '@/src/validators/records';

import { TargetFields } from './TargetFields';

export function TargetEditor({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const form = useProfileTargetForm(profile);
  return (
    <FormScreen title={t('settings.target.title')} form={form}>
      <TargetFields form={form} whose={profile.name} />
    </FormScreen>
  );
}
