import type { ReactNode } from 'react';

import { LazyCharts } from '@/components/charts/LazyCharts';
import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { Screen } from '@/components/ui/Screen';
import { useActiveProfile } from '@/hooks/use-profiles';
import { t } from '@/src/i18n';

export default function ChartsRoute(): ReactNode {
  const profile = useActiveProfile();
  return (
    <Screen kind="tab" title={t('common.tabs.charts')} headerEnd={<ProfileSwitcher />} wide>
      <LazyCharts key={profile.id} profile={profile} />
    </Screen>
  );
}
