import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import Tablets from 'lucide-react-native/icons/tablets';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export default function MoreRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t('common.tabs.more')} headerEnd={<ProfileSwitcher />}>
      <Card flush>
        <Row glyph={CalendarCheck} title={t('doses.today')} onPress={() => router.navigate('/today')} />
        <Row glyph={Bell} title={t('settings.links.reminders')} onPress={() => router.navigate('/reminders')} />
        <Row glyph={Tablets} title={t('settings.links.pills')} onPress={() => router.navigate('/pills')} />
        <Row glyph={Users} title={t('profiles.title')} onPress={() => router.navigate('/profiles')} />
        <Row glyph={Settings} title={t('settings.title')} onPress={() => router.navigate('/settings')} />
        <Row glyph={Shield} title={t('settings.links.privacy')} onPress={() => router.navigate('/privacy')} />
      </Card>
      <Text variant="small" tone="muted" className="text-center">
        {t('settings.disclaimer')}
      </Text>
    </Screen>
  );
}
