import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/hooks/account/use-account';

/** Stands in for a screen that needs an account. */
export function SignedOutNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      glyph={CloudOff}
      title={t('account.sync.off')}
      body={t(useAccount()?.session === 'expired' ? 'account.failure.signedOut' : 'account.signIn.intro')}
      action={{ label: t('account.signIn.title'), run: () => router.navigate('/sign-in') }}
    />
  );
}
