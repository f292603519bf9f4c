import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeaveGuard } from '@/hooks/forms/use-leave-guard';

import { ConfirmDialog } from './Dialog';

export function DiscardDialog({ guard }: { guard: LeaveGuard }): ReactNode {
  const { t } = useTranslation();
  if (!guard.isAsking) return null;
  return (
    <ConfirmDialog
      title={t('common.discard.title')}
      body={t('common.discard.body')}
      confirmLabel={t('common.discard.confirm')}
      closeLabel={t('common.discard.keep')}
      onConfirm={guard.discard}
      onClose={guard.stay}
    />
  );
}
