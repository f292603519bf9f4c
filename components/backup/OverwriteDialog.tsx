import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/Dialog';
import type { Backups } from '@/hooks/backup/use-backup';
import { useFormat } from '@/hooks/ui/use-format';
import { useMomentText } from '@/hooks/ui/use-moment-text';
import { countsText } from '@/src/i18n/count-text';

export function OverwriteDialog({ old, fresh, confirm, cancel }: NonNullable<Backups['overwriting']>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const momentText = useMomentText();
  const facts = {
    when: momentText(old.exportedAt),
    old: countsText(old.counts, format),
    fresh: countsText(fresh.counts, format),
  };
  return (
    <ConfirmDialog
      title={t('account.safekeeping.overwrite.title')}
      body={t('account.safekeeping.overwrite.body', facts)}
      confirmLabel={t('account.safekeeping.overwrite.confirm')}
      onConfirm={confirm}
      onClose={cancel}
    />
  );
}
