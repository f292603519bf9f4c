import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { ImportResult } from '@/hooks/health/use-health';
import { useFormat } from '@/hooks/ui/use-format';
import { failureText } from '@/src/i18n/phrases';

const DETAILS = ['weights', 'known', 'invalid'] as const;

interface Props {
  result: ImportResult;
  /** The health store answers a refused read as if it were empty. */
  mayBeHidden: boolean;
}

export function ImportSummary({ result: { counts, failure }, mayBeHidden }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const lines: string[] = [
    t('device.health.counts.summary', {
      imported: format.number(counts.imported),
      skipped: format.number(counts.known + counts.invalid),
    }),
    ...DETAILS.filter((name) => counts[name] > 0).map((name) =>
      t(`device.health.counts.${name}`, { shown: format.number(counts[name]) }),
    ),
  ];
  if (failure) lines.push(t('device.health.importFailed'), failureText(failure.error));
  else if (mayBeHidden && counts.imported === 0) {
    lines.push(`${t('device.health.maybeHidden')} ${t('device.health.howToAllow.ios')}`);
  }
  return <Banner kind={failure ? 'error' : 'info'} message={lines.join('\n')} />;
}
