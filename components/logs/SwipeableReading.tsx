import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import type { ReadingActions } from '@/hooks/readings/use-reading-actions';
import { useFormat } from '@/hooks/ui/use-format';
import { useTextScale } from '@/hooks/ui/use-text-scale';
import { bandOf } from '@/src/domain/readings/bands';
import { glucoseAmountText } from '@/src/i18n/glucose-text';
import type { Reading } from '@/src/validators/records';

import { ReadingRow, type ReadingRowProps } from './ReadingRow';

interface Props extends Omit<ReadingRowProps, 'isSwiping'> {
  actions: ReadingActions;
}

const BUTTONS_WIDTH = 112;
const VALUE_WIDTH = 64;

/** The swipe takes the row's value out of sight, so it stands again beside the buttons that act on it. */
function SwipeActions({ reading, profile, actions, close }: Props & { close(): void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const closeAnd = (act: (reading: Reading) => void) => (): void => {
    close();
    act(reading);
  };
  return (
    <View className="flex-1 flex-row items-center gap-2 pb-2 pr-2">
      <Text variant="figure" tone={bandOf(reading, profile)} testID="swiped-value" className="flex-1 text-center">
        {glucoseAmountText(reading, profile.glucoseUnit, format)}
      </Text>
      <IconButton glyph={Share2} tone="secondary" label={t('common.share')} onPress={closeAnd(actions.share)} />
      <IconButton glyph={Trash} tone="low" label={t('common.delete')} onPress={closeAnd(actions.remove)} />
    </View>
  );
}

export const SwipeableReading = memo(function SwipeableReading(props: Props): ReactNode {
  return (
    <SwipeRow
      actionsWidth={BUTTONS_WIDTH + VALUE_WIDTH * useTextScale()}
      renderActions={(close) => <SwipeActions {...props} close={close} />}
    >
      {(isOpen) => <ReadingRow {...props} isSwiping={isOpen} />}
    </SwipeRow>
  );
});
