import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountCard } from '@/components/account/AccountCard';
import { SignedOutNotice } from '@/components/account/SignedOutNotice';
import { SignOutButton } from '@/components/account/SignOutButton';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/account/use-account';

import { SyncStatusCard } from './SyncStatusCard';

export function SyncScreen(): ReactNode {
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
