import type { ReactNode } from 'react';

import { BackupCard } from '@/components/backup/BackupCard';
import { RestoreDialog } from '@/components/backup/RestoreDialog';
import { PhoneCopyCards } from '@/components/phone-copy/PhoneCopyCards';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBackups } from '@/hooks/use-backup';
import { useMomentText } from '@/hooks/use-moment-text';
import { t } from '@/src/i18n';

export default function BackupRoute(): ReactNode {
  const backups = useBackups();
  const momentText = useMomentText();
  return (
    <Screen title={t('account.backup.title')}>
      <Text tone="muted">{t('account.backup.intro')}</Text>
      <PhoneCopyCards />
      {backups.places.map((name) => (
        <BackupCard key={name} name={name} about={t(`account.backup.${name}.about`)} backups={backups} />
      ))}
      {backups.replacedAt !== null && (
        <BackupCard
          name="replaced"
          about={t('account.backup.replaced.about', { when: momentText(backups.replacedAt) })}
          backups={backups}
        />
      )}
      {backups.opened && <RestoreDialog {...backups.opened} />}
    </Screen>
  );
}
