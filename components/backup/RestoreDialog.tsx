import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/Dialog';
import { useIsSignedIn } from '@/hooks/use-account';
import type { Backups } from '@/hooks/use-backup';
import { useFormat } from '@/hooks/use-format';
import { useMomentText } from '@/hooks/use-moment-text';
import { t } from '@/src/i18n';
import { RECORD_KINDS } from '@/src/validators/record-sets';

export function RestoreDialog({ backup, confirm, cancel }: NonNullable<Backups['opened']>): ReactNode {
  const format = useFormat();
  const momentText = useMomentText();
  const isSignedIn = useIsSignedIn();
  const counts = RECORD_KINDS.map((kind) => {
    const count = backup[kind].filter((record) => !record.deleted).length;
    return t(`account.restore.count.${kind}`, { count, shown: format.number(count) });
  });
  const paragraphs = [
    t('account.restore.holds', { when: momentText(backup.exportedAt), counts: counts.join(', ') }),
    t(isSignedIn ? 'account.restore.everywhere' : 'account.restore.here'),
    t('account.restore.copyKept'),
  ];
  return (
    <ConfirmDialog
      title={t('account.restore.title')}
      body={paragraphs.join('\n\n')}
      confirmLabel={t('account.restore.confirm')}
      onConfirm={confirm}
      onClose={cancel}
    />
  );
}
