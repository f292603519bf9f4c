import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { openEntryEditor, openReadingEditor } from '@/hooks/logs/open-editors';
import { useIsTextLarge } from '@/hooks/ui/use-large-text';
import type { Profile } from '@/src/validators/records';

export function AddButtons({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const addEntry = (): void => openEntryEditor({ profileId: profile.id });
  const isTextLarge = useIsTextLarge();
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Button
          glyph={isTextLarge ? undefined : Plus}
          label={t('readings.add')}
          onPress={() => openReadingEditor({ profile })}
        />
      </View>
      {isTextLarge ? (
        <IconButton glyph={NotebookPen} tone="secondary" label={t('entries.addSpoken')} onPress={addEntry} />
      ) : (
        <Button kind="secondary" label={t('entries.add')} spokenLabel={t('entries.addSpoken')} onPress={addEntry} />
      )}
    </View>
  );
}
