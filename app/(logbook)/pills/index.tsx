import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { ReminderWarning } from '@/components/reminders/ScheduleBanners';
import { PillList } from '@/components/shell/LaterScreens';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useActiveProfile } from '@/hooks/profiles/use-profiles';

export default function PillsRoute(): ReactNode {
  const { t } = useTranslation();
  const add = <Button glyph={Plus} label={t('pills.add')} onPress={() => router.navigate('/pills/edit')} />;
  return (
    <Screen title={t('pills.title')} headerEnd={<ProfileSwitcher />} footer={add}>
      <ReminderWarning className="" />
      <PillList profileId={useActiveProfile().id} />
    </Screen>
  );
}
