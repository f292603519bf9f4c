import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhoneCopyCards } from '@/components/phone-copy/PhoneCopyCards';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBackups } from '@/hooks/backup/use-backup';

import { BackupCard } from './BackupCard';
import { CopiesCard } from './CopiesCard';
import { OverwriteDialog } from './OverwriteDialog';
import { RestoreDialog } from './RestoreDialog';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const backups = useBackups();
  return (
    <Screen title={t('account.backup.title')}>
      <Text tone="muted">{t('account.backup.intro')}</Text>
      <PhoneCopyCards />
      {backups.places.map((name) => (
        <BackupCard key={name} name={name} backups={backups} />
      ))}
      <CopiesCard backups={backups} />
      {backups.overwriting && <OverwriteDialog {...backups.overwriting} />}
      {backups.opened && <RestoreDialog {...backups.opened} />}
    </Screen>
  );
}
