import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { SwipeRow } from '@/components/ui/SwipeRow';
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
  const [isOpen, setIsOpen] = useState(false);

  const closeAnd = (act: (reading: Reading) => void) => (): void => {
    setIsOpen(false);
    act(reading);
  };
  const buttons = isOpen && (
    <>
      <IconButton glyph={Share2} tone="secondary" label={t('common.share')} onPress={closeAnd(actions.share)} />
      <IconButton glyph={Trash} tone="low" label={t('common.delete')} onPress={closeAnd(actions.remove)} />
    </>
  );

  return (
    <SwipeRow isOpen={isOpen} onOpenChange={setIsOpen} actions={buttons}>
      <ReadingRow {...row} isSwiping={isOpen} />
    </SwipeRow>
  );
});
