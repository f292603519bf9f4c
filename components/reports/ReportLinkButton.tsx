import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useIsSignedIn } from '@/hooks/account/use-account';
import { useReportLink } from '@/hooks/reports/use-report-link';
import { REPORT_LINK_DAYS } from '@/src/validators/api';

interface Props {
  profileId: string;
  disabled: boolean;
  makeFile: Parameters<typeof useReportLink>[1];
}

export function ReportLinkButton({ profileId, disabled, makeFile }: Props): ReactNode {
  const { t } = useTranslation();
  const { isBusy, link, create } = useReportLink(profileId, makeFile);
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
          <Text>
            {t('account.link.body', { days: REPORT_LINK_DAYS })} {t('account.links.whereToWithdraw')}
          </Text>
          <Text variant="small" tone="secondary" selectable className="web:break-all">
            {link.url}
          </Text>
          <Button label={t('account.link.share')} onPress={link.share} />
        </Dialog>
      )}
    </>
  );
}
