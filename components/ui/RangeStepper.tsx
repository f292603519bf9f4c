import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/hooks/ui/use-format';
import type { DayRange } from '@/src/domain/time/wall-clock';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  range: DayRange;
  testID: string;
  /** Each is missing where there is nothing to step to. */
  onEarlier?(): void;
  onLater?(): void;
  onToday(): void;
}

/** Names the days shown, between arrows. Once they are past, it also offers the way back. */
export function RangeStepper({ range, testID, onEarlier, onLater, onToday }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="-my-3">
      <View className="flex-row items-center">
        <IconButton
          glyph={ChevronLeft}
          tone="primary"
          label={t('charts.earlier')}
          disabled={!onEarlier}
          onPress={() => onEarlier?.()}
        />
        <Text variant="strong" testID={testID} aria-live="polite" className="flex-1 text-center">
          {format.dayRange(range)}
        </Text>
        <IconButton
          glyph={ChevronRight}
          tone="primary"
          label={t('charts.later')}
          disabled={!onLater}
          onPress={() => onLater?.()}
        />
      </View>
      {onLater && (
        <View className="-mt-2 self-center">
          <Button kind="quiet" label={t('charts.backToToday')} onPress={onToday} />
        </View>
      )}
    </View>
  );
}
