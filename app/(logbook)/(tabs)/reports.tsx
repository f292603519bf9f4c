import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { ReportsView } from '@/components/shell/LaterScreens';
import { FetchingNotice } from '@/components/sync/FetchingNotice';
import { Screen } from '@/components/ui/Screen';
import { useActiveProfile } from '@/hooks/profiles/use-profiles';

export default function ReportsRoute(): ReactNode {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  return (
    <Screen kind="tab" title={t('common.tabs.reports')} headerEnd={<ProfileSwitcher />}>
      <FetchingNotice />
      <ReportsView key={profile.id} profile={profile} />
    </Screen>
  );
}
