import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/Dialog';
import { useIsSignedIn } from '@/hooks/account/use-account';
import type { Backups } from '@/hooks/backup/use-backup';
import { useActiveProfileIfAny } from '@/hooks/profiles/use-profiles';
import { useFormat } from '@/hooks/ui/use-format';
import { useMomentText } from '@/hooks/ui/use-moment-text';
import { countsText } from '@/src/i18n/count-text';
import { countLive } from '@/src/validators/record-sets';

export function RestoreDialog({ backup, confirm, cancel }: NonNullable<Backups['opened']>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const momentText = useMomentText();
  const isSignedIn = useIsSignedIn();
  const replaces = useActiveProfileIfAny() !== undefined || isSignedIn;
  const counts = countsText(countLive(backup), format);
  const paragraphs = [
    t('account.restore.holds', { when: momentText(backup.exportedAt), counts }),
    ...(replaces
      ? [t(isSignedIn ? 'account.restore.everywhere' : 'account.restore.here'), t('account.restore.copyKept')]
      : []),
  ];
  return (
    <ConfirmDialog
      title={t(replaces ? 'account.restore.title' : 'account.restore.firstTitle')}
      body={paragraphs.join('\n\n')}
      confirmLabel={t(replaces ? 'account.restore.confirm' : 'account.restore.firstConfirm')}
      onConfirm={confirm}
      onClose={cancel}
    />
  );
}
