import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/FormScreen';
import { goBack } from '@/hooks/forms/use-leave-guard';
import { useProfileForm } from '@/hooks/profiles/use-profile-form';
import { useProfileActions } from '@/hooks/profiles/use-profiles';
import type { Profile } from '@/src/validators/records';

import { MergeButton } from './MergeDialog';
import { ProfileFields } from './ProfileFields';

export function ProfileEditor({ profile }: { profile?: Profile }): ReactNode {
  const { t } = useTranslation();
  const form = useProfileForm(profile);
  const { remove } = useProfileActions();
  const deletion = profile && {
    label: t('profiles.delete'),
    title: t('profiles.deleteTitle', { name: profile.name }),
    body: t('profiles.deleteBody'),
    run: () => remove(profile.id),
  };
  return (
    <FormScreen title={t(profile ? 'profiles.edit' : 'profiles.add')} form={form} deletion={deletion}>
      <ProfileFields form={form} />
      {profile && !form.isDirty && <MergeButton profile={profile} onMerging={goBack} />}
    </FormScreen>
  );
}
