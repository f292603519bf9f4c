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
  const counts = countsText(fresh.counts, format);
  const key = old === 'unseen' ? 'account.safekeeping.overwrite.unseen' : 'account.safekeeping.overwrite';
  const body =
    old === 'unseen'
      ? t('account.safekeeping.overwrite.unseen.body', { fresh: counts })
      : t('account.safekeeping.overwrite.body', {
          when: momentText(old.exportedAt),
          old: countsText(old.counts, format),
          fresh: counts,
        });
  return (
    <ConfirmDialog
      title={t(`${key}.title`)}
      body={body}
      confirmLabel={t(`${key}.confirm`)}
      onConfirm={confirm}
      onClose={cancel}
    />
  );
}
