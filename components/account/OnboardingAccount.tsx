import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAccount, useSignOut } from '@/hooks/account/use-account';

/** With no profile there is no logbook to ask about, so signing out leaves nothing of the account behind. */
export function OnboardingAccount(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const signOut = useSignOut();
  if (account?.session !== 'active') {
    return (
      <Button kind="secondary" label={t('profiles.onboarding.signIn')} onPress={() => router.navigate('/sign-in')} />
    );
  }
  return (
    <>
      <Text>{t('account.safekeeping.signOut.signedInAs', { email: account.email })}</Text>
      <Button kind="secondary" label={t('account.signOut')} onPress={() => void signOut.run('remove')} />
    </>
  );
}
