import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { LogList } from '@/components/readings/LogList';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useActiveProfile } from '@/hooks/use-profiles';
import { t } from '@/src/i18n';

export default function LogsRoute(): ReactNode {
  const profile = useActiveProfile();
  const add = <Button glyph={Plus} label={t('readings.add')} onPress={() => router.navigate('/reading')} />;
  return (
    <Screen kind="tab" title={t('common.tabs.logs')} headerEnd={<ProfileSwitcher />} footer={add} holdsList>
      <LogList key={profile.id} profile={profile} />
    </Screen>
  );
}
