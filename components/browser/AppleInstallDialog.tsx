import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';

import { SaveBackupButton } from './SaveBackupButton';

export function AppleInstallDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={t('browser.appleInstall.title')} closeLabel={t('browser.erasure.close')} onClose={onClose}>
      <Text tone="muted">{t('browser.appleInstall.intro')}</Text>
      <Text>{t('browser.appleInstall.save')}</Text>
      <SaveBackupButton />
      <Text>{t('browser.appleInstall.add')}</Text>
      <Text>{t('browser.appleInstall.restore')}</Text>
    </Dialog>
  );
}
