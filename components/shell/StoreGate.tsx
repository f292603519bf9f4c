import AppWindow from 'lucide-react-native/icons/app-window';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasLanguage } from '@/hooks/language/use-language';
import { StoreContext, useStoreOpening } from '@/hooks/storage/use-store';

import { BlockedScreen, FailureScreen } from './BlockedScreen';

/** Shows its children once the logbook is open, or else why it is not. */
export function StoreGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const opening = useStoreOpening();
  if (!useHasLanguage()) return null;
  switch (opening.status) {
    case 'opening':
      return null;
    case 'open':
      return <StoreContext value={opening.store}>{children}</StoreContext>;
    case 'failed':
      return <FailureScreen error={opening.error} retry={opening.retry} />;
    default:
      return (
        <BlockedScreen
          glyph={AppWindow}
          title={t(`common.${opening.status}.title`)}
          body={t(`common.${opening.status}.body`)}
        />
      );
  }
}
