import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useIsSignedIn } from '@/hooks/use-account';
import { useReportLink } from '@/hooks/use-report-link';
import { t } from '@/src/i18n';
import { REPORT_LINK_DAYS } from '@/src/validators/api';

interface Props {
  disabled: boolean;
  makeFile: Parameters<typeof useReportLink>[0];
}

export function ReportLinkButton({ disabled, makeFile }: Props): ReactNode {
  const { isBusy, link, create } = useReportLink(makeFile);
  if (!useIsSignedIn()) return null;
  return (
    <>
      <Button
        kind="secondary"
        glyph={Link}
        label={t('account.link.create')}
        disabled={disabled}
        busy={isBusy}
        onPress={create}
      />
      {link && (
        <Dialog title={t('account.link.title')} closeLabel={t('common.close')} onClose={link.close}>
          <Text>{t('account.link.body', { days: REPORT_LINK_DAYS })}</Text>
          <Text variant="small" tone="secondary" selectable className="web:break-all">
            {link.url}
          </Text>
          <Button label={t('account.link.share')} onPress={link.share} />
        </Dialog>
      )}
    </>
  );
}
