import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceChoice } from '@/components/profiles/DeviceChoice';
import { ProfileChoices } from '@/components/profiles/ProfileChoices';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export default function ProfilesRoute(): ReactNode {
  const { t } = useTranslation();
  const add = <Button glyph={Plus} label={t('profiles.add')} onPress={() => router.navigate('/profiles/edit')} />;
  return (
    <Screen title={t('profiles.title')} footer={add}>
      <Text tone="muted">{t('profiles.intro')}</Text>
      <Card flush>
        <ProfileChoices onEdit={(id) => router.navigate({ pathname: '/profiles/edit', params: { id } })} />
      </Card>
      <DeviceChoice />
    </Screen>
  );
}
