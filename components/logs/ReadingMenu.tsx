import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { ReadingActions } from '@/hooks/readings/use-reading-actions';
import type { Reading } from '@/src/validators/records';

interface Props {
  reading: Reading;
  actions: ReadingActions;
  onClose(): void;
}

export function ReadingMenu({ reading, actions, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={actions.textToShare(reading)} onClose={onClose}>
      {/* iOS presents the share sheet on this dialog, so the dialog must outlast it. */}
      <Button
        kind="secondary"
        glyph={Share2}
        label={t('common.share')}
        onPress={() => void actions.share(reading).then(onClose)}
      />
      <Button
        kind="danger"
        glyph={Trash}
        label={t('common.delete')}
        onPress={() => {
          onClose();
          actions.remove(reading);
        }}
      />
    </Dialog>
  );
}
