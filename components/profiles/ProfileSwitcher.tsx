import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useActiveProfile } from '@/hooks/profiles/use-profiles';

import { ProfileChoices } from './ProfileChoices';

/** For a screen's header: names the active profile and switches to another. */
export function ProfileSwitcher(): ReactNode {
  const { t } = useTranslation();
  const { name } = useActiveProfile();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('profiles.switchFrom', { name })}
        onPress={() => setIsOpen(true)}
        className="min-h-11 max-w-full flex-row items-center gap-1 rounded-full border border-onPrimary pl-4 pr-2 active:opacity-70"
      >
        <Text variant="strong" tone="onPrimary" numberOfLines={1} className="shrink">
          {name}
        </Text>
        <Icon glyph={ChevronDown} tone="onPrimary" />
      </Pressable>
      {isOpen && (
        <Dialog title={t('profiles.switch')} onClose={close}>
          <View className="-mx-4">
            <ProfileChoices onChosen={close} />
          </View>
          <Button
            kind="secondary"
            label={t('profiles.manage')}
            onPress={() => {
              close();
              router.navigate('/profiles');
            }}
          />
        </Dialog>
      )}
    </>
  );
}
