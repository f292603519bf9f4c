import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { buttonState, TaskState } from '@/components/backup/TaskState';
import { Button } from '@/components/ui/Button';
import { useBackups } from '@/hooks/backup/use-backup';

export function SaveBackupButton(): ReactNode {
  const { t } = useTranslation();
  const backups = useBackups();
  return (
    <>
      <Button
        kind="secondary"
        label={t('browser.erasure.backUp')}
        {...buttonState(backups, 'file', 'backUp')}
        onPress={() => backups.backUp('file')}
      />
      <TaskState backups={backups} at="file" />
    </>
  );
}
