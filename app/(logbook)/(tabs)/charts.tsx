import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LazyCharts } from '@/components/charts/LazyCharts';
import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { FetchingNotice } from '@/components/sync/FetchingNotice';
import { Screen } from '@/components/ui/Screen';
import { useActiveProfile } from '@/hooks/profiles/use-profiles';

export default function ChartsRoute(): ReactNode {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  return (
    <Screen kind="tab" title={t('common.tabs.charts')} headerEnd={<ProfileSwitcher />} wide>
      <FetchingNotice />
      <LazyCharts key={profile.id} profile={profile} />
    </Screen>
  );
}
