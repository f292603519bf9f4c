import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedOutNotice } from '@/components/account/SignedOutNotice';
import { LinkList } from '@/components/shell/LaterScreens';
import { Screen } from '@/components/ui/Screen';
import { useIsSignedIn } from '@/hooks/account/use-account';

export default function LinksRoute(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('account.links.title')}>{useIsSignedIn() ? <LinkList /> : <SignedOutNotice />}</Screen>;
}
