import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';

import { DocumentView } from './DocumentView';

export function ReportPreview({ html, onClose }: { html: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  return (
    <Overlay label={t('reports.previewTitle')} onClose={onClose}>
      <View className="bg-primary" style={{ ...sides, paddingTop: top }}>
        <View className="min-h-14 flex-row items-center gap-2 py-1 pl-4 pr-2">
          <Text variant="title" tone="onPrimary" heading={1} className="flex-1">
            {t('reports.previewTitle')}
          </Text>
          <IconButton label={t('common.close')} glyph={X} tone="onPrimary" onPress={onClose} />
        </View>
      </View>
      <View className="flex-1 bg-card" style={{ ...sides, paddingBottom: bottom }}>
        <DocumentView label={t('reports.document.title')} html={html} />
      </View>
    </Overlay>
  );
}
