import { Redirect, router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { ProfileFields } from '@/components/profiles/ProfileFields';
import { Button } from '@/components/ui/Button';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useProfileForm } from '@/hooks/use-profile-form';
import { useActiveProfileIfAny } from '@/hooks/use-profiles';
import { t } from '@/src/i18n';

export default function OnboardingRoute(): ReactNode {
  const form = useProfileForm();
  const isFocused = useIsFocused();
  if (useActiveProfileIfAny() && isFocused) return <Redirect href="/" />;
  return (
    <Screen
      kind="root"
      title={t('common.appName')}
      footer={<SaveBar form={form} label={t('profiles.onboarding.start')} />}
    >
      <Text variant="figure" heading={2}>
        {t('profiles.onboarding.title')}
      </Text>
      <Text tone="muted">{t('profiles.onboarding.intro')}</Text>
      <ProfileFields form={form} />
      <Button kind="quiet" label={t('profiles.onboarding.signIn')} onPress={() => router.navigate('/sign-in')} />
    </Screen>
  );
}
