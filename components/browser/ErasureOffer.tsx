import Shield from 'lucide-react-native/icons/shield';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QuietLine } from '@/components/ui/QuietLine';
import { useMayEraseStorage, useUnprotectedLogbook } from '@/hooks/browser/use-erasure-risk';

import { AppleInstallDialog } from './AppleInstallDialog';
import { SafeguardsDialog } from './SafeguardsDialog';

function Offer(): ReactNode {
  const { t } = useTranslation();
  const unprotected = useUnprotectedLogbook();
  const [dialog, setDialog] = useState<'safeguards' | 'appleInstall' | null>(null);
  const close = (): void => setDialog(null);
  return (
    <>
      {unprotected && (
        <QuietLine glyph={Shield} text={t('browser.erasure.line')} onPress={() => setDialog('safeguards')} />
      )}
      {unprotected && dialog === 'safeguards' && (
        <SafeguardsDialog
          onAppleInstall={() => setDialog('appleInstall')}
          onDecline={unprotected.decline}
          onClose={close}
        />
      )}
      {dialog === 'appleInstall' && <AppleInstallDialog onClose={close} />}
    </>
  );
}

/** Shows while the only copy of the logbook is in a browser that may erase it. */
export function ErasureOffer(): ReactNode {
  return useMayEraseStorage() ? <Offer /> : null;
}
