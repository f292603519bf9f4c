import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, type NoticeProps } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { failureText } from '@/src/i18n/phrases';

export function BlockedScreen(notice: NoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen kind="root" title={t('common.appName')}>
      <Notice {...notice} />
    </Screen>
  );
}

export function FailureScreen({ error, retry }: { error: unknown; retry(): void }): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('common.tryAgain'), run: retry };
  return (
    <BlockedScreen glyph={TriangleAlert} title={t('common.failure.title')} body={failureText(error)} action={action} />
  );
}
