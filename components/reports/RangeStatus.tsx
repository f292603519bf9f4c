import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { ReportForm } from '@/hooks/reports/use-report-form';
import { useFormat } from '@/hooks/ui/use-format';
import { readingCountText } from '@/src/i18n/phrases';
import { DOCUMENT_LIMITS } from '@/src/reports/report';

/** Says what the range holds, which is also why buttons are disabled when they are. */
export function RangeStatus({ form: { options, count, set } }: { form: ReportForm }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!options) return null;
  if (count.status === 'loading') return <Banner message={t('common.loading')} />;
  if (count.status === 'error') {
    return <Banner kind="error" message={count.message} action={{ label: t('common.tryAgain'), run: count.retry }} />;
  }
  if (count.data.readings === 0) return <Banner kind="warning" message={t('reports.empty')} />;
  if (!count.data.isTooLarge) {
    return <Banner message={t('reports.inRange', { readings: readingCountText(count.data.readings, format) })} />;
  }
  const message = t('reports.tooLarge', { max: format.number(DOCUMENT_LIMITS.rows) });
  if (options.fileFormat === 'csv') return <Banner message={message} />;
  const action = { label: t('reports.useCsv'), run: () => set('fileFormat', 'csv') };
  return <Banner kind="warning" message={message} action={action} />;
}
