import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { AccountCard } from '@/components/sync/AccountCard';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/use-account';
import { t } from '@/src/i18n';

export default function SyncRoute(): ReactNode {
  const account = useAccount();
  return (
    <Screen title={t('account.sync.title')}>
      {account?.session === 'active' ? (
        <>
          <SyncStatusCard />
          <AccountCard email={account.email} server={account.server} />
        </>
      ) : (
        <Notice
          glyph={CloudOff}
          title={t('account.sync.off')}
          body={t(account?.session === 'expired' ? 'account.failure.signedOut' : 'account.signIn.intro')}
          action={{ label: t('account.signIn.title'), run: () => router.navigate('/sign-in') }}
        />
      )}
    </Screen>
  );
}
