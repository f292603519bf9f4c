import { Redirect, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrowserWelcome } from '@/components/browser/BrowserWelcome';
import { LanguageChoice } from '@/components/language/LanguageChoice';
import { ReturningUser } from '@/components/onboarding/ReturningUser';
import { ArrivedCopies } from '@/components/phone-copy/ArrivedCopies';
import { ProfileFields } from '@/components/profiles/ProfileFields';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePhoneCopy } from '@/hooks/phone-copy/use-phone-copy';
import { useProfileForm } from '@/hooks/profiles/use-profile-form';
import { useActiveProfileIfAny } from '@/hooks/profiles/use-profiles';

export default function OnboardingRoute(): ReactNode {
  const { t } = useTranslation();
  const form = useProfileForm();
  const phoneCopy = usePhoneCopy();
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
      <LanguageChoice />
      <BrowserWelcome />
      {phoneCopy && <ArrivedCopies phoneCopy={phoneCopy} />}
      <Text tone="muted">{t('profiles.onboarding.intro')}</Text>
      <ProfileFields form={form} />
      <ReturningUser />
    </Screen>
  );
}
