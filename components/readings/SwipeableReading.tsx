import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconButton } from '@/components/ui/IconButton';
import type { ReadingActions } from '@/hooks/use-reading-actions';
import { t } from '@/src/i18n';
import type { Profile, Reading } from '@/src/validators/records';

import { ReadingRow } from './ReadingRow';

interface Props {
  reading: Reading;
  profile: Profile;
  actions: ReadingActions;
  onMenu(reading: Reading): void;
}

export const SwipeableReading = memo(function SwipeableReading({ actions, ...row }: Props): ReactNode {
  const { reading } = row;
  const swipeable = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  // The list reuses this row for another reading, which must not appear already swiped.
  useEffect(() => swipeable.current?.close(), [reading.id]);

  const closeAnd = (act: (reading: Reading) => void) => (): void => {
    swipeable.current?.close();
    act(reading);
  };
  const renderActions = (): ReactNode => (
    <View className="w-28 flex-row items-center justify-evenly">
      {isOpen && (
        <IconButton glyph={Share2} tone="secondary" label={t('common.share')} onPress={closeAnd(actions.share)} />
      )}
      {isOpen && <IconButton glyph={Trash} tone="low" label={t('common.delete')} onPress={closeAnd(actions.remove)} />}
    </View>
  );

  return (
    <View className="px-4 pb-2">
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        renderRightActions={renderActions}
        onSwipeableOpenStartDrag={() => setIsOpen(true)}
        onSwipeableClose={() => setIsOpen(false)}
      >
        <ReadingRow {...row} isSwiping={() => isOpen} />
      </Swipeable>
    </View>
  );
});
