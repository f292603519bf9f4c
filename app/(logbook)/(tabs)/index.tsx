import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddButtons } from '@/components/logs/AddButtons';
import { LogsView } from '@/components/logs/LogsView';
import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useActiveProfile } from '@/hooks/profiles/use-profiles';

export default function LogsRoute(): ReactNode {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const add = <AddButtons profile={profile} />;
  const controls = (
    <View className="max-w-full flex-row items-center">
      <IconButton glyph={Table} tone="onPrimary" label={t('sheet.open')} onPress={() => router.navigate('/sheet')} />
      <IconButton
        glyph={Search}
        tone="onPrimary"
        label={t('readings.find.title')}
        onPress={() => router.navigate('/find')}
      />
      <View className="shrink pl-2">
        <ProfileSwitcher />
      </View>
    </View>
  );
  return (
    <Screen kind="tab" title={t('common.tabs.logs')} headerEnd={controls} footer={add} holdsList wide>
      <LogsView key={profile.id} profile={profile} />
    </Screen>
  );
}
