import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { ReminderList } from '@/components/shell/LaterScreens';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useActiveProfile } from '@/hooks/profiles/use-profiles';

export default function RemindersRoute(): ReactNode {
  const { t } = useTranslation();
  const add = <Button glyph={Plus} label={t('reminders.add')} onPress={() => router.navigate('/reminders/edit')} />;
  return (
    <Screen title={t('reminders.title')} headerEnd={<ProfileSwitcher />} footer={add} holdsList>
      <ReminderList profileId={useActiveProfile().id} />
    </Screen>
  );
}
