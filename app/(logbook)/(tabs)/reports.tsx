import type { ReactNode } from 'react';

import { ReportsView } from '@/components/reports/ReportsView';
import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { Screen } from '@/components/ui/Screen';
import { useActiveProfile } from '@/hooks/use-profiles';
import { t } from '@/src/i18n';

export default function ReportsRoute(): ReactNode {
  const profile = useActiveProfile();
  return (
    <Screen kind="tab" title={t('common.tabs.reports')} headerEnd={<ProfileSwitcher />}>
      <ReportsView key={profile.id} profile={profile} />
    </Screen>
  );
}
