import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedOutNotice } from '@/components/account/SignedOutNotice';
import { AccountCard } from '@/components/sync/AccountCard';
import { SignOutButton } from '@/components/sync/SignOutButton';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/use-account';

export default function SyncRoute(): ReactNode {
  const { t } = useTranslation();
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
