import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { openPart } from '@/hooks/logs/use-find';
import { useFormat } from '@/hooks/ui/use-format';

import { markText } from './chart-text';
import type { Plotted } from './lines';
import { type Mark, partOf } from './marks';

function MarkLink({ mark, plotted }: { mark: Mark; plotted: Plotted }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Pressable
      role="button"
      onPress={() => openPart(partOf(mark))}
      className="min-h-11 flex-row items-center gap-2 rounded-xl bg-page px-3 py-2 active:opacity-60"
    >
      <View className="flex-1">
        <Text variant="small" className="font-bold">
          {markText(mark, plotted, format)}
        </Text>
        <Text variant="small" tone="secondary">
          {t('charts.openReadings')}
        </Text>
      </View>
      <Icon glyph={ChevronRight} tone="secondary" />
    </Pressable>
  );
}

/** The tapped mark in words, which leads to its readings. */
export function SelectedMark({ mark, plotted }: { mark?: Mark; plotted: Plotted }): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-live="polite">
      {mark ? (
        <MarkLink mark={mark} plotted={plotted} />
      ) : (
        <Text variant="small" tone="muted">
          {t('charts.tapHint')}
        </Text>
      )}
    </View>
  );
}

/** Every mark in words, for those who cannot see or aim at the drawing. */
export function MarkList({ marks, plotted }: { marks: readonly Mark[]; plotted: Plotted }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="gap-1">
      <Button
        kind="quiet"
        label={t(isOpen ? 'charts.hideValues' : 'charts.showValues')}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen &&
        [...marks]
          .sort((a, b) => a.at - b.at)
          .map((mark, index) => <MarkLink key={index} mark={mark} plotted={plotted} />)}
    </View>
  );
}
