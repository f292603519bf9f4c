import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useFormat } from '@/hooks/ui/use-format';
import { amountOf } from '@/src/i18n/count-text';

export function UnsentNote({ count, email }: { count: number; email: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (count === 0) return null;
  return <Banner message={t('account.safekeeping.unsent', { email, changes: amountOf('changes', count, format) })} />;
}
