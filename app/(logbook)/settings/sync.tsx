import type { ReactNode } from 'react';

import { SignedOutNotice } from '@/components/account/SignedOutNotice';
import { AccountCard } from '@/components/sync/AccountCard';
import { SignOutButton } from '@/components/sync/SignOutButton';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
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
        <>
          <SignedOutNotice />
          <SignOutButton />
        </>
      )}
    </Screen>
  );
}
