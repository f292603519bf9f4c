import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Toggle } from '@/components/ui/Toggle';
import { useReminders } from '@/hooks/reminders/use-reminders';
import { useRetestSwitch } from '@/hooks/reminders/use-retest';
import { useToday } from '@/hooks/ui/use-clock';

import { ReminderRow } from './ReminderRow';
import { ScheduleBanners } from './ScheduleBanners';

export function ReminderList({ profileId }: { profileId: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const retestOffers = useRetestSwitch();
  return (
    <List
      data={useReminders(profileId)}
      keyExtractor={({ key }) => key}
      renderItem={({ item: { key: _key, ...item } }) => <ReminderRow {...item} today={today} />}
      ListHeaderComponent={
        <View className="gap-2 px-4 py-3">
          <ScheduleBanners />
        </View>
      }
      ListFooterComponent={
        <View className="px-4 pb-4 pt-2">
          <Toggle label={t('reminders.retest.switch')} hint={t('reminders.retest.switchHint')} {...retestOffers} />
        </View>
      }
      ListEmptyComponent={<Notice glyph={Bell} title={t('reminders.empty.title')} body={t('reminders.empty.body')} />}
    />
  );
}
