import { useIsFocused } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { type ReactNode, useEffect } from 'react';

import { SignOutButton } from '@/components/account/SignOutButton';
import { Notice } from '@/components/ui/Notice';
import { Pending } from '@/components/ui/Pending';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/hooks/forms/use-leave-guard';
import { useActiveProfileIfAny } from '@/hooks/profiles/use-profiles';
import { useSyncNow, useSyncStatus } from '@/hooks/sync/use-sync';
import { useToast } from '@/hooks/ui/use-toast';
import { t } from '@/src/i18n';

/** Holds a new device here until the account's profiles have arrived, so that onboarding does not make another. */
export function FirstSync(): ReactNode {
  const status = useSyncStatus();
  const { run } = useSyncNow();
  const toast = useToast();
  const isFocused = useIsFocused();
  const hasProfile = useActiveProfileIfAny() !== undefined;
  const isDone = isFocused && (hasProfile || status.state === 'idle');

  useEffect(() => {
    if (!isDone) return;
    toast.show({ message: t(hasProfile ? 'account.signIn.done' : 'account.signIn.doneEmpty') });
    goBack();
  }, [isDone, hasProfile, toast]);

  return (
    <Screen title={t('account.signIn.title')}>
      {status.state === 'error' ? (
        <Pending state={{ status: 'error', message: status.message, retry: run }} />
      ) : (
        <Notice glyph={CloudDownload} title={t('account.signIn.fetching')} body={t('account.signIn.fetchingBody')} />
      )}
      {(status.state === 'error' || status.state === 'slow') && <SignOutButton />}
    </Screen>
  );
}
