import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useProfileActions } from '@/hooks/profiles/use-profiles';
import { useOthersLows } from '@/hooks/profiles/use-shown-profiles';
import { useToday } from '@/hooks/ui/use-clock';
import { useFormat } from '@/hooks/ui/use-format';
import { wallTimeOf } from '@/src/domain/time/wall-clock';
import { glucoseText } from '@/src/i18n/glucose-text';
import { whenText } from '@/src/i18n/medicines/dose-text';

/** A carer who is looking at one person should not miss another's low. A tap switches to them. */
export function OthersLows({ activeId }: { activeId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { activate } = useProfileActions();
  return useOthersLows(activeId).map(({ profile, reading }) => {
    const value = glucoseText(reading, profile.glucoseUnit, format);
    const text = t('profiles.hadLow', {
      name: profile.name,
      value,
      when: whenText(wallTimeOf(reading), today, format),
    });
    return (
      <Pressable
        key={profile.id}
        role="button"
        aria-label={text}
        onPress={() => activate(profile.id)}
        className="min-h-11 flex-row items-center gap-2 rounded-xl border border-low bg-lowTint px-3 py-2 active:opacity-60"
      >
        <Icon glyph={TriangleAlert} tone="low" size={20} />
        <Text variant="small" className="flex-1">
          {text}
        </Text>
      </Pressable>
    );
  });
}
