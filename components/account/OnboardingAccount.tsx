import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAccount, useSignOut, useUnsentCount } from '@/hooks/account/use-account';

import { RemoveLogbookDialog } from './RemoveLogbookDialog';

/** With no profile there is no logbook to keep, so signing out asks only about deletions that were not sent. */
export function OnboardingAccount(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const signOut = useSignOut();
  const unsent = useUnsentCount();
  const [isAsking, setIsAsking] = useState(false);
  function leave(): void {
    setIsAsking(false);
    void signOut.run('remove');
  }
  if (account?.session !== 'active') {
    return (
      <Button kind="secondary" label={t('profiles.onboarding.signIn')} onPress={() => router.navigate('/sign-in')} />
    );
  }
  return (
    <>
      <Text>{t('account.safekeeping.signOut.signedInAs', { email: account.email })}</Text>
      <Button
        kind="secondary"
        label={t('account.signOut')}
        onPress={() => (unsent === 0 ? leave() : setIsAsking(true))}
      />
      {isAsking && <RemoveLogbookDialog onRemove={leave} onClose={() => setIsAsking(false)} />}
    </>
  );
}
